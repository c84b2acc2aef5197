import { ledgerFaults } from '@wallet/testkit';
import { onBothEngines, Scene } from '@wallet/testkit/vitest';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newId } from '../db/ids';

onBothEngines('the ledger', (engine) => {
  const scene = new Scene({ engine, samples: true });
  const query = (sql, params?) => scene.db.query(sql, params);

  test('the database refuses a negative balance', async () => {
    await expect(query('update accounts set balance_minor = -1')).rejects.toThrow('balance_minor_check');
  });

  test.each([
    'update postings set amount_minor = amount_minor * 2',
    'delete from postings',
    'truncate postings',
  ])('the database refuses "%s"', async (sql) => {
    await expect(query(sql)).rejects.toThrow('append-only');
  });

  test('the database takes an entry only if it sums to zero in each currency', async () => {
    const postAgainstOneDollar = (currency, amountMinor) =>
      query(
        `insert into postings (entry_id, line, house, currency, amount_minor, created_at)
         values ($1, 0, 'bank', 'USD', -100, now()), ($1, 1, 'bank', $2, $3, now())`,
        [newId(), currency, amountMinor],
      );
    await expect(postAgainstOneDollar('USD', 99)).rejects.toThrow('sum to zero');
    await expect(postAgainstOneDollar('MXN', 100)).rejects.toThrow('sum to zero');
    await expect(postAgainstOneDollar('USD', 100)).resolves.toEqual([]);
  });

  test('any mix of concurrent conversions sums to zero and leaves the balances that the quotes promised', async () => {
    const order = fc.record({
      from: fc.nat(),
      to: fc.nat(),
      side: fc.constantFrom('from', 'to'),
      amountMinor: fc.integer({ min: 100, max: 300_00 }),
    });
    const rounds = fc.array(fc.array(order, { minLength: 1, maxLength: 5 }), { minLength: 2, maxLength: 4 });
    const outcomes = new Set();

    async function play(played) {
      const user = await scene.backstage.newUser({ usdMinor: 500_00 });
      const expected = { USD: 500_00 };
      for (const orders of played) {
        const { items } = await user.call('GET /accounts');
        const convert = async ({ from, to, ...amount }) => {
          const account = items[from % items.length];
          const others = ['USD', 'MXN', 'EUR', 'CAD', 'GBP'].filter((code) => code !== account.currency);
          const quote = await user.call('POST /fx/quote', {
            body: { ...amount, fromAccountId: account.id, toCurrency: others[to % others.length] },
          });
          const { outcome } = await user.confirm(quote);
          outcomes.add(outcome);
          if (outcome !== 'OK') return;
          expected[quote.from] -= quote.debitMinor;
          expected[quote.to] = (expected[quote.to] ?? 0) + quote.creditMinor;
        };
        await Promise.all(orders.map(convert));
      }
      expect(await user.balances()).toEqual(expected);
      expect(await ledgerFaults(scene.db)).toEqual([]);
    }

    await fc.assert(fc.asyncProperty(rounds, play), { seed: 1, numRuns: 12, endOnFailure: true });
    expect(outcomes).toEqual(new Set(['OK', 'INSUFFICIENT_FUNDS']));
  });
});
