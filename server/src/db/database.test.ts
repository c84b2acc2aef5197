import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ENGINES } from '../testing/engines';
import { atOnce } from '../testing/races';
import { Scene } from '../testing/scene';
import { Throttles } from './throttles';

describe.each(ENGINES)('the database on %s', (engine) => {
  const scene = new Scene(engine);

  test('any text, number or time in a list reads back as it was written', async () => {
    const awkward = fc.constantFrom('NULL', '"', '\\', '{', '}', ',', ' ', '\n', "'", 'ñ', '😀', '$&');
    const row = fc.record({
      text: fc.option(fc.string({ unit: awkward })),
      amount: fc.option(fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n)),
      at: fc.option(fc.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })),
    });
    const roundTrip = fc.asyncProperty(fc.array(row), async (rows) => {
      const read = await scene.sandbox.db.query(
        'select * from unnest($1::text[], $2::bigint[], $3::timestamptz[]) as given (text, amount, at)',
        ['text', 'amount', 'at'].map((field) => rows.map((each) => each[field])),
      );
      expect(read).toEqual(rows);
    });
    await fc.assert(roundTrip, { seed: 7, numRuns: 100 });
  });

  test('servers that count ahead share one limit, which opens again with the next window', async () => {
    let now = new Date();
    const servers = [0, 1].map(() => new Throttles(scene.sandbox.db, { now: () => now }));
    const rule = { name: 'test', limit: 90, windowMs: 60_000 };
    const admitted = async (calls) => {
      const take = (turn) =>
        servers[turn % 2].takeOften(rule, 'ana').then(
          () => 1,
          () => 0,
        );
      return (await atOnce(calls, take)).reduce((sum, one) => sum + one);
    };
    expect(await admitted(200)).toBe(90);
    now = new Date(now.getTime() + 60_000);
    expect(await admitted(30)).toBe(30);
  });
});
