import { expect, test } from 'vitest';
import type { Queryable } from '../../db/database';
import { RushWatch } from './rush';

test('a rush lasts while transactions pour in, and for five minutes at most', async () => {
  let [recorded, nowMs] = [1_000_000, 0];
  const db = { query: async () => [{ recorded: BigInt(recorded) }] } as Queryable;
  const rush = new RushWatch(db, () => nowMs);
  const after = (seconds, perSecond) => {
    nowMs += seconds * 1000;
    recorded += seconds * perSecond;
    return rush.isOn();
  };

  expect(await rush.isOn()).toBe(false);
  expect(await after(1, 99)).toBe(false);
  expect(await after(1, 100)).toBe(true);
  expect(await after(1, 10)).toBe(false);
  expect(await after(299, 3000)).toBe(true);
  expect(await after(1, 3000)).toBe(false);
});
