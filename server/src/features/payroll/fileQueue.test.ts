import { setImmediate } from 'node:timers/promises';
import { MAX_UPLOAD_BYTES } from '@wallet/core/limits';
import { expect, it, onTestFinished, vi } from 'vitest';
import { FileQueue } from './fileQueue';

const LARGE = Buffer.alloc(100_000);

it("works on two files at a time and on one of each employer, so that another's goes ahead of a pile", async () => {
  const queue = new FileQueue();
  const started: string[] = [];
  const finish: (() => void)[] = [];
  for (const name of ['a1', 'a2', 'a3', 'b1', 'c1'])
    void queue.inTurn(name[0], LARGE, () => new Promise((done) => started.push(name) && finish.push(done)));
  await setImmediate();
  expect(await queue.inTurn('a', Buffer.from('ID,Net'), async () => 'a small one')).toBe('a small one');
  expect(started).toEqual(['a1', 'b1']);
  while (finish.length > 0) await setImmediate(finish.shift()());
  expect(started).toEqual(['a1', 'b1', 'c1', 'a2', 'a3']);
});

it('tells a file to wait rather than keep it waiting without end, and lets the one under way finish', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const queue = new FileQueue();
  const slow = queue.inTurn('a', LARGE, () => new Promise((done) => setTimeout(done, 600_000, 'read')));
  const waiting = queue.inTurn('a', LARGE, async () => 'read').catch(({ code }) => code);
  await vi.runAllTimersAsync();
  expect([await slow, await waiting]).toEqual(['read', 'RATE_LIMITED']);
});

it('has room for so many bytes, and for fewer of one employer', () => {
  const queue = new FileQueue();
  const reserve = (employer: string) => queue.reserve(employer, MAX_UPLOAD_BYTES);
  const [free] = ['a', 'a'].map(reserve);
  expect(() => reserve('a')).toThrow('Send this one again');
  ['b', 'b', 'c'].forEach(reserve);
  expect(() => reserve('d')).toThrow('Send this one again');
  free();
  reserve('d');
});
