import { expect, test } from 'vitest';
import { planProcesses } from './plan';

test.each([
  ['one core', {}, 1, 40, 1, 20],
  ['four cores', {}, 4, 40, 2, 20],
  ['many cores and a small database', {}, 32, 40, 2, 20],
  ['many cores and a large one', {}, 8, 400, 4, 20],
  ['a pooler', {}, 8, 0, 1, 20],
  ['a budget', { connections: 65 }, 16, 40, 3, 21],
  ['a number of processes', { processes: 3 }, 1, 40, 3, 13],
])('%s', (_name, asked, cores, connectionsOnOffer, processes, connectionsEach) => {
  expect(planProcesses(asked, { cores, connectionsOnOffer })).toEqual({ processes, connectionsEach });
});

test('more processes than the connections can serve are refused', () => {
  expect(() => planProcesses({ processes: 4 }, { cores: 8, connectionsOnOffer: 40 })).toThrow(
    'DATABASE_CONNECTIONS of 48 or more',
  );
});
