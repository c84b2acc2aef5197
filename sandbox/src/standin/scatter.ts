import { createHash } from 'node:crypto';

/** A whole number from 0 to `below` - 1 that looks random and is always the same for one seed. */
export function scatter(seed: string, below: number): number {
  return createHash('sha256').update(seed).digest().readUIntBE(0, 6) % below;
}
