import type { LastPayment } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { type TransactionRow, transactions } from '../../ledger/transactions';

const MOST_PEOPLE = 50;

/** The user's latest payment to each person, latest first. One that failed or came back does not count. */
export function lastPayments(
  db: Queryable,
  userId: string,
  type: 'p2p_out' | 'xborder',
): Promise<TransactionRow[]> {
  return db.query(
    `${transactions.select} where id = any (array(
       select id from (
         select distinct on (counterparty_id) id, seq from transactions
         where user_id = $1 and type = $2 and status in ('pending', 'completed') and adjustment is null
         order by counterparty_id, seq desc
       ) as latest order by seq desc limit ${MOST_PEOPLE}
     )) order by seq desc`,
    [userId, type],
  );
}

export function toLastPayment({
  amountMinor,
  currency,
  debitAccountId,
  createdAt,
}: TransactionRow): LastPayment {
  return {
    amountMinor: Number(amountMinor),
    currency,
    accountId: debitAccountId ?? undefined,
    at: createdAt.toISOString(),
  };
}
