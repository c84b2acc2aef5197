import { expect, onTestFinished, test, vi } from 'vitest';
import { Jobs } from './jobs';
import { createLog } from './log';

test('a round does not wait for a few stragglers, but does for many, and their failure is still counted', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const [failures, ended] = [[], []];
  const jobs = new Jobs(createLog('silent'), (name) => failures.push(name));
  let fail;
  const stuck = new Promise((_resolve, reject) => (fail = reject));
  void jobs.finishRound('few', [Promise.resolve(), stuck]).then(() => ended.push('few'));
  void jobs.finishRound('many', Array(101).fill(stuck)).then(() => ended.push('many'));
  await vi.advanceTimersByTimeAsync(5000);
  expect(ended).toEqual(['few']);
  fail(new Error('Busy'));
  await jobs.stop();
  expect([ended, failures]).toEqual([
    ['few', 'many'],
    ['few', 'many'],
  ]);
});
