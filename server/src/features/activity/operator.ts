import type { Queryable } from '../../db/database';
import { type AccountRow, openAccountsOf } from '../../ledger/accounts';
import type { TransactionRow } from '../../ledger/transactions';
import { lockHolder } from '../users/operator';
import type { Holder } from '../users/users';
import { listTransactions } from './listTransactions';

export async function holderActivity(
  db: Queryable,
  who: string,
  limit: number,
): Promise<{ holder: Holder; accounts: AccountRow[]; transactions: TransactionRow[] }> {
  const holder = await lockHolder(db, who);
  const [accounts, latest] = await Promise.all([
    openAccountsOf(db, [holder.id]),
    listTransactions(db, holder.id, { limit }),
  ]);
  return { holder, accounts, transactions: latest.slice(0, limit) };
}
