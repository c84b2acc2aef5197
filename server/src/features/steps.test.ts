import { newPayer, type Payer } from '@wallet/testkit';
import { onBothEngines, Scene } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { Refusal } from '../refusal';
import { loadPayeeBook } from './bills/payeeBook';
import { payBill } from './bills/steps';
import { exchangeAt } from './fx/pricing';
import { convert } from './fx/steps';

const AT_18 = {
  from: { code: 'USD', decimals: 2 },
  to: { code: 'MXN', decimals: 2 },
  midRate: 18_0000_0000n,
};

onBothEngines('steps chained in one command', (engine) => {
  const scene = new Scene({ engine });

  /** Buys MXN 891.00 and pays the bill from it. `undone` says which steps a refusal takes back. */
  function convertThenPay(payer: Payer, amountMinor: bigint, undone: 'both' | 'the second' | 'the command') {
    const wanted = {
      userId: payer.id,
      payeeId: payer.payee.id,
      amountMinor,
      origin: { idempotencyKey: 'chain' },
    };
    return scene.services.context.money.define({
      load: (tx) => loadPayeeBook(tx, [wanted], scene.now()),
      decide(_command, books, state) {
        const buy = () =>
          convert(books, {
            ...wanted,
            fromAccountId: payer.mainAccountId,
            toAccountId: null,
            exchange: exchangeAt(AT_18, 'from', 50_00n),
          });
        const pay = ({ creditAccountId }) => payBill(books, { ...wanted, accountId: creditAccountId }, state);
        if (undone === 'the command') return pay(buy()).status;
        const bought = undone === 'the second' ? buy() : undefined;
        const outcome = books.attempt(() => pay(bought ?? buy()));
        return outcome instanceof Refusal ? outcome.code : outcome.status;
      },
    })({ actorId: payer.id });
  }

  const rowCounts = () =>
    scene.db
      .query(`select (select count(*) from postings) as postings, (select count(*) from accounts) as accounts,
      (select count(*) from transactions) as transactions, (select count(*) from opening_balances) as openings`);

  test('convert, then pay a bill, in one commit', async () => {
    const payer = await newPayer(scene.backstage);
    await scene.backstage.control('PUT /control/bills', { outcome: 'down' });
    expect((await convertThenPay(payer, 500_00n, 'both')).unwrap()).toBe('pending');

    expect(await payer.balances()).toEqual({ USD: 50_00, MXN: 391_00 });
    const commits = await scene.db.query(
      `select count(distinct postings.xmin::text)::integer from postings join transactions on id = transaction_id
       where user_id = $1 and type in ('fx', 'bill')`,
      [payer.id],
    );
    expect(commits).toEqual([{ count: 1 }]);
  });

  test.each(['both', 'the command'] as const)(
    'a refusal of the bill leaves no trace of the conversion (%s)',
    async (undone) => {
      const payer = await newPayer(scene.backstage);
      const before = await rowCounts();
      expect((await convertThenPay(payer, 900_00n, undone)).body).toContain('INSUFFICIENT_FUNDS');
      expect(await payer.balances()).toEqual({ USD: 100_00 });
      expect(await rowCounts()).toEqual(before);
    },
  );

  test('a refusal that is caught after the conversion keeps it', async () => {
    const payer = await newPayer(scene.backstage);
    expect((await convertThenPay(payer, 900_00n, 'the second')).unwrap()).toBe('INSUFFICIENT_FUNDS');
    expect(await payer.balances()).toEqual({ USD: 50_00, MXN: 891_00 });
  });
});
