import { onBothEngines, Scene } from '@wallet/testkit/vitest';
import { beforeAll, expect, test } from 'vitest';
import { newId } from '../db/ids';

onBothEngines("the ledger's references", (engine) => {
  const scene = new Scene({ engine });
  const query = (sql, params?) => scene.db.query(sql, params);
  const [NO_SUCH_ROW, MUST_STAY] = [{ code: '23503' }, { code: '23001' }];
  const nobodys = newId();
  let ana, luis, wageId;

  beforeAll(async () => {
    [ana, luis] = [await scene.backstage.newUser({ usdMinor: 50_00 }), await scene.backstage.newUser()];
    wageId = (await ana.transactions())[0].id;
  });

  /** Writes a good row and then the given one, in one statement, as a list does. */
  const record = (debited, credited) =>
    query(
      `insert into transactions (id, user_id, type, status, debit_account_id, credit_account_id, amount_minor,
         currency, fee_minor, idempotency_key, details, created_at)
       select gen_random_uuid(), $1, 'internal', 'completed', debited, credited, 1, 'USD', 0, 'key', '{}', now()
       from (values ($2::uuid, $2::uuid), ($3, $4)) as given (debited, credited)`,
      [ana.id, ana.mainAccountId, debited, credited],
    );

  test("a transaction cannot name another's account, or nobody's", async () => {
    for (const wrong of [luis.mainAccountId, nobodys]) {
      await expect(record(wrong, null)).rejects.toMatchObject(NO_SUCH_ROW);
      await expect(record(ana.mainAccountId, wrong)).rejects.toMatchObject(NO_SUCH_ROW);
      for (const column of ['debit_account_id', 'credit_account_id'])
        await expect(
          query(`update transactions set ${column} = $1 where id = $2`, [wrong, wageId]),
        ).rejects.toMatchObject(NO_SUCH_ROW);
    }
  });

  test('a posting needs a transaction, and an account in its currency', async () => {
    const post = (accountId, transactionId, currency) =>
      query(
        `insert into postings (entry_id, line, account_id, transaction_id, house, currency, amount_minor, created_at)
         values ($1, 0, null, null, 'bank', $4, -1, now()), ($1, 1, $2, $3, null, $4, 1, now())`,
        [newId(), accountId, transactionId, currency],
      );
    await expect(post(nobodys, wageId, 'USD')).rejects.toMatchObject(NO_SUCH_ROW);
    await expect(post(ana.mainAccountId, nobodys, 'USD')).rejects.toMatchObject(NO_SUCH_ROW);
    await expect(post(ana.mainAccountId, wageId, 'MXN')).rejects.toMatchObject(NO_SUCH_ROW);
  });

  test.each([
    'delete from accounts',
    'truncate accounts cascade',
    'update accounts set id = gen_random_uuid()',
    'update accounts set user_id = gen_random_uuid()',
    `update accounts set currency = 'MXN'`,
    'delete from transactions',
    'truncate transactions cascade',
    'update transactions set id = gen_random_uuid()',
    'update transactions set user_id = gen_random_uuid()',
  ])('what they refer to stays: "%s" is refused', async (sql) => {
    await expect(query(sql)).rejects.toMatchObject(MUST_STAY);
  });
});
