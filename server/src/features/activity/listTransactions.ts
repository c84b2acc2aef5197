import type { CheckedInput } from '@wallet/core/contract';
import { idEndingOf } from '@wallet/core/identifiers';
import { addDays, atHour } from '../../calendar';
import type { Queryable } from '../../db/database';
import { type TransactionRow, transactions } from '../../ledger/transactions';
import { seqBefore } from '../paging';

/** No date follows it. */
const LAST_DATE = '9999-12-31';
const FROM_ACCOUNT = 'coalesce(debit_account_id, credit_account_id)';
const TO_ACCOUNT = 'coalesce(credit_account_id, debit_account_id)';
const STREAM = `type, status, ${FROM_ACCOUNT}, ${TO_ACCOUNT}`;
const THIS_STREAM = 'streams.type, streams.status, streams.from_id, streams.to_id';

/**
 * A stream is a user's rows of one type, status and pair of accounts. The query hops through the index from
 * stream to stream, takes the newest rows of those that pass the filters, and merges them. So a page costs the
 * same however long the history and however rare the filter, and each insert pays for one index, not four.
 */
const pageWhere = (condition: string): string => `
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
        ${condition}
      order by seq desc limit $6
    ) as newest
    where ($2::text is null or streams.type = $2)
      and ($3::text is null or streams.status = $3)
      and ($4::uuid is null or $4 in (from_id, to_id))
    order by seq desc limit $6
  )
  ${transactions.select} where id = any (array(select id from page)) order by seq desc`;

const folded = (text: string): string =>
  `lower(regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f]', '', 'g'))`;
const SEARCHED = `concat_ws(' ', details ->> 'counterpartyName', details -> 'bill' ->> 'beneficiaryName', note,
  details ->> 'confirmation')`;

const PLAIN_PAGE = pageWhere('');

/** No index holds these, so a search reads the user's streams from the newest row until its page is full. */
const SEARCHED_PAGE = pageWhere(`
  and ($7::timestamptz is null or created_at >= $7) and ($8::timestamptz is null or created_at < $8)
  and (not $9::boolean or (status in ('failed', 'reversed') and details -> 'refund' is not null)
    or (type = 'card' and debit_account_id is null))
  and ($10::uuid is null or (type = 'bill' and exists (
    select from payouts, payees
    where payouts.id = transactions.id and payees.id = $10 and payees.user_id = $1
      and destination ->> 'billerId' = payees.biller_id and destination ->> 'accountNumber' = payees.account_number)))
  and ($11::text[] is null or right(id::text, 10) = $12 or lower(($11::text[])[1]) in (id::text, lower(external_ref))
    or not exists (select from unnest($11::text[]) as word where strpos(${folded(SEARCHED)}, ${folded('word')}) = 0))`);

/** Newest first, with one row more than `limit` if there is another page. */
export function listTransactions(
  db: Queryable,
  userId: string,
  query: CheckedInput<'GET /transactions'>['query'],
): Promise<TransactionRow[]> {
  const { type, status, accountId, cursor, limit, from, to, refunded = false, payeeId, q } = query;
  const plain = [userId, type ?? null, status ?? null, accountId ?? null, cursor ?? null, limit + 1];
  if (!from && !to && !refunded && !payeeId && !q) return db.query(PLAIN_PAGE, plain);
  return db.query(SEARCHED_PAGE, [
    ...plain,
    from ? atHour(from, 0) : null,
    to && to < LAST_DATE ? atHour(addDays(to, 1), 0) : null,
    refunded,
    payeeId ?? null,
    q ? q.split(/\s+/) : null,
    (q && idEndingOf(q)) || null,
  ]);
}
