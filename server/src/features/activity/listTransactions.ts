import type { CheckedInput } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { type TransactionRow, transactions } from '../../ledger/transactions';
import { seqBefore } from '../paging';

const FROM_ACCOUNT = 'coalesce(debit_account_id, credit_account_id)';
const TO_ACCOUNT = 'coalesce(credit_account_id, debit_account_id)';
const STREAM = `type, status, ${FROM_ACCOUNT}, ${TO_ACCOUNT}`;
const THIS_STREAM = 'streams.type, streams.status, streams.from_id, streams.to_id';

/**
 * A stream is a user's rows of one type, status and pair of accounts. The query hops through the index from
 * stream to stream, takes the newest rows of those that pass the filters, and merges them. So a page costs the
 * same however long the history and however rare the filter, and each insert pays for one index, not four.
 */
const PAGE = `
  with recursive streams (type, status, from_id, to_id) as (
    (select ${STREAM} from transactions where user_id = $1 order by ${STREAM} limit 1)
    union all
    select following.* from streams, lateral (
      select ${STREAM} from transactions
      where user_id = $1 and (${STREAM}) > (${THIS_STREAM}) order by ${STREAM} limit 1
    ) as following
  ),
  page as (
    select newest.* from streams, lateral (
      select id, seq from transactions
      where user_id = $1 and (${STREAM}) = (${THIS_STREAM})
        and seq < ${seqBefore('$5', 'select seq from transactions where id = $5 and user_id = $1')}
      order by seq desc limit $6
    ) as newest
    where ($2::text is null or streams.type = $2)
      and ($3::text is null or streams.status = $3)
      and ($4::uuid is null or $4 in (from_id, to_id))
    order by seq desc limit $6
  )
  ${transactions.select} where id = any (array(select id from page)) order by seq desc`;

/** Newest first, with one row more than `limit` if there is another page. */
export function listTransactions(
  db: Queryable,
  userId: string,
  { type, status, accountId, cursor, limit }: CheckedInput<'GET /transactions'>['query'],
): Promise<TransactionRow[]> {
  return db.query(PAGE, [userId, type ?? null, status ?? null, accountId ?? null, cursor ?? null, limit + 1]);
}
