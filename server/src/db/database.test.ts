import { atOnce } from '@wallet/testkit';
import { onBothEngines, Scene } from '@wallet/testkit/vitest';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Throttles } from './throttles';

onBothEngines('the database', (engine) => {
  const scene = new Scene({ engine });

  test('any text, number, time, id or flag in a list reads back as it was written', async () => {
    const awkward = fc.constantFrom('NULL', '"', '\\', '{', '}', ',', ' ', '\n', "'", 'ñ', '😀', '$&');
    const row = fc.record({
      text: fc.option(fc.string({ unit: awkward })),
      amount: fc.option(fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n)),
      at: fc.option(fc.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })),
      id: fc.option(fc.uuid()),
      line: fc.option(fc.integer()),
      flag: fc.option(fc.boolean()),
    });
    const roundTrip = fc.asyncProperty(fc.array(row), async (rows) => {
      const read = await scene.db.query(
        `select * from unnest($1::text[], $2::bigint[], $3::timestamptz[], $4::uuid[], $5::integer[], $6::boolean[])
         as given (text, amount, at, id, line, flag)`,
        ['text', 'amount', 'at', 'id', 'line', 'flag'].map((field) => rows.map((each) => each[field])),
      );
      expect(read).toEqual(rows);
    });
    await fc.assert(roundTrip, { seed: 7, numRuns: 100 });
  });

  test.each([
    ['uuid', 'g123456a-0000-7000-8000-000000000000'],
    ['uuid', '0123456a-0000-7000-8000-0000000000000'],
    ['bigint', 2n ** 63n],
    ['bigint', 1.5],
    ['integer', 2 ** 31],
  ])('a list of %s refuses %s', async (type, value) => {
    await expect(scene.db.query(`select $1::${type}[]`, [[value]])).rejects.toThrow();
  });

  test('a write that leaves with its commit is kept whole, or fails the transaction with its own error', async () => {
    const { db } = scene.sandbox;
    const count = (keys) =>
      db.transaction(async (tx) =>
        tx.writeWithCommit(`insert into throttles select unnest($1::text[]), 1, now() + interval '1 day'`, [
          keys,
        ]),
      );
    await count(['kept']);
    await expect(count(['lost', 'kept'])).rejects.toMatchObject({ code: '23505' });
    expect(await db.query(`select key from throttles where key in ('kept', 'lost')`)).toEqual([
      { key: 'kept' },
    ]);
  });

  test('servers that count ahead share one limit, which opens again with the next window', async () => {
    let now = new Date();
    const servers = [0, 1].map(() => new Throttles(scene.db, { now: () => now }));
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
