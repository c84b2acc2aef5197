import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '@wallet/testkit';
import { onBothEngines, scratchStorage } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test } from 'vitest';
import { migrate } from '../../db/migrate';
import { positionsOf } from './payeeBook';

onBothEngines("release 1.0.0's bills", (engine) => {
  test('become proofs of payment, count toward their accounts and are asked about again', async () => {
    const db = await (await scratchStorage('empty', engine)).open();
    onTestFinished(() => db.close());
    const dump = readFileSync(path.join(ROOT, 'proofs/release/dumps/1.0.0.sql'), 'utf8');
    await db.transaction((tx) => tx.script(`${dump};\nset search_path = public`));
    await migrate(db);

    const bills = await db.query(
      `select payouts.user_id, status, details, name, recheck_at is not null as rechecked
       from transactions join payouts using (id) join users on users.id = payouts.user_id
       where biller_account = 'mx-ecogas:0034567' order by seq`,
    );
    expect(bills.map(({ status, rechecked }) => [status, rechecked])).toEqual([
      ['completed', true],
      ['failed', false],
      ['reversed', false],
      ['pending', false],
    ]);
    for (const { details, name } of bills)
      expect(details).toMatchObject({
        payerName: name,
        bill: { accountNumber: '0034567', accountLast4: '4567' },
      });

    const [{ payments }] = await positionsOf(db, bills[0].user_id, new Date('2030-01-01'));
    expect(payments.map(({ status }) => status)).toEqual(['pending', 'completed']);
    const unbooked =
      'select biller_account from payees where not removed except select biller_account from due_lookups';
    expect(await db.query(unbooked)).toEqual([]);
  });
});
