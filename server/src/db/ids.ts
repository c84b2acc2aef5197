import { randomFillSync } from 'node:crypto';
import { v7 } from 'uuid';

const ID_BYTES = 16;
const randomPool = new Uint8Array(ID_BYTES * 256);
let used = randomPool.length;

/** A time-ordered id, so that inserts land together at the end of an index. */
export function newId(): string {
  // One call for 256 ids: asking the system for each costs more than the rest of the id.
  if (used === randomPool.length) {
    randomFillSync(randomPool);
    used = 0;
  }
  used += ID_BYTES;
  return v7({ random: randomPool.subarray(used - ID_BYTES, used) });
}
