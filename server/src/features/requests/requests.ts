import type { CheckedInput, MoneyRequest } from '@wallet/core/contract';
import { MAX_OPEN_REQUESTS } from '@wallet/core/limits';
import type { Queryable } from '../../db/database';
import { defineTable, indexBy } from '../../db/table';
import { seqBefore } from '../paging';

export interface RequestRow {
  id: string;
  fromUserId: string;
  toUserId: string;
  fromName: string;
  toName: string;
  amountMinor: bigint;
  currency: string;
  note: string | null;
  status: Exclude<MoneyRequest['status'], 'expired'>;
  transactionId: string | null;
  expiresAt: Date;
  createdAt: Date;
}

export const requests = defineTable<RequestRow>('money_requests', {
  id: 'uuid',
  fromUserId: 'uuid',
  toUserId: 'uuid',
  fromName: 'text',
  toName: 'text',
  amountMinor: 'bigint',
  currency: 'text',
  note: 'text',
  status: 'text',
  transactionId: 'uuid',
  expiresAt: 'timestamptz',
  createdAt: 'timestamptz',
});

export async function requestsById(db: Queryable, ids: readonly string[]): Promise<Map<string, RequestRow>> {
  return indexBy(
    await db.query<RequestRow>(`${requests.select} where id = any ($1::uuid[])`, [ids]),
    ({ id }) => id,
  );
}

/** Expiry is read from the clock, so no job has to run on time for it. */
export function statusAt(request: RequestRow, now: Date): MoneyRequest['status'] {
  return request.status === 'open' && now >= request.expiresAt ? 'expired' : request.status;
}

export function toMoneyRequest(request: RequestRow, now: Date): MoneyRequest {
  return {
    ...request,
    amountMinor: Number(request.amountMinor),
    note: request.note ?? undefined,
    status: statusAt(request, now),
    transactionId: request.transactionId ?? undefined,
    expiresAt: request.expiresAt.toISOString(),
    createdAt: request.createdAt.toISOString(),
  };
}

const pageOfOneSide = (side: string): string => `(
  select id, seq from money_requests
  where ${side} = $1
    and ($2::text is null or $2 = case when status = 'open' and expires_at <= $3 then 'expired' else status end)
    and seq < ${seqBefore('$4', 'select seq from money_requests where id = $4 and $1 in (from_user_id, to_user_id)')}
  order by seq desc limit $5)`;

/** Those made and those received, newest first, with one row more than `limit` if there is another page. */
export function listRequests(
  db: Queryable,
  userId: string,
  { status, cursor, limit }: CheckedInput<'GET /requests'>['query'],
  now: Date,
): Promise<RequestRow[]> {
  return db.query(
    `${requests.select} join (${pageOfOneSide('from_user_id')} union all ${pageOfOneSide('to_user_id')}) as page
     using (id) order by page.seq desc limit $5`,
    [userId, status ?? null, now, cursor ?? null, limit + 1],
  );
}

/** The users among these who have as many open requests as one may have. */
export async function usersAtRequestLimit(db: Queryable, userIds: string[], now: Date): Promise<Set<string>> {
  const rows = await db.query<{ id: string }>(
    `select from_user_id as id from money_requests
     where from_user_id = any ($1::uuid[]) and status = 'open' and expires_at > $2
     group by from_user_id having count(*) >= ${MAX_OPEN_REQUESTS}`,
    [userIds, now],
  );
  return new Set(rows.map(({ id }) => id));
}
