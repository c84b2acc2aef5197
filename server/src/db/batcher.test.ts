import { expect, onTestFinished, test, vi } from 'vitest';
import { batched, UNHURRIED } from './batcher';

test('calls made together share a list, and a bad one fails alone', async () => {
  const lists = [];
  const double = batched(async (items) => {
    lists.push(items);
    if (items.includes(2)) throw new Error('Bad item');
    return items.map((item) => item * 2);
  });
  expect(await Promise.all([1, 2, 3].map((item) => double(item).catch(() => 'failed')))).toEqual([
    2,
    'failed',
    6,
  ]);
  expect(lists[0]).toEqual([1, 2, 3]);
});

test('a list that takes long holds up only the calls that need its resources', async () => {
  const started = [];
  let finishLong;
  const run = batched(
    async (items) => {
      started.push(...items);
      if (items.includes('a long')) await new Promise((resolve) => (finishLong = resolve));
      return items;
    },
    { lanes: 3, resourcesOf: (item) => [item[0]] },
  );
  const long = run('a long');
  await expect.poll(() => started).toEqual(['a long']);
  const behind = run('a short');
  await run('b short');
  expect(started).toEqual(['a long', 'b short']);
  finishLong();
  expect(await Promise.all([long, behind])).toEqual(['a long', 'a short']);
});

test('a list that is stuck gives its lane to the next', async () => {
  const started = [];
  const read = batched(async (items) => {
    started.push(...items);
    return items.includes('stuck') ? new Promise(() => {}) : items;
  });
  void read('stuck');
  await expect.poll(() => started).toEqual(['stuck']);
  expect(await read('next')).toBe('next');
});

test('unhurried calls that follow a list of several wait for each other', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const lists = [];
  const run = batched(async (items) => (lists.push(items), items), UNHURRIED);
  for (const items of [[1], [2, 3], [4], [5]]) {
    items.forEach(run);
    await vi.advanceTimersByTimeAsync(5);
  }
  await vi.advanceTimersByTimeAsync(40);
  expect(lists).toEqual([[1], [2, 3], [4, 5]]);
});
