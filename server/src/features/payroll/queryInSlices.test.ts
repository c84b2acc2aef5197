import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { queryInSlices } from './queryInSlices';

const ITEMS = Array.from({ length: 9000 }, (_, index) => index);

it('hands slices over in order, even when a later answer comes first', async () => {
  const seen: number[] = [];
  await queryInSlices(
    ITEMS,
    (slice) => sleep(slice[0] === 0 ? 30 : 0, slice),
    (_, answer) => seen.push(...answer),
  );
  expect(seen).toEqual(ITEMS);
});

it.each([0, 4000, 8999])('fails when the query for item %i fails', async (item) => {
  const query = async (slice: number[]) =>
    slice.includes(item) ? Promise.reject(new Error('lost')) : sleep(5);
  await expect(queryInSlices(ITEMS, query)).rejects.toThrow('lost');
});
