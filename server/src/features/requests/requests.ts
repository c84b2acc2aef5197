import type { MoneyRequest } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { defineTable, indexBy } from '../../db/table';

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

const requests = defineTable<RequestRow>('money_requests', {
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
function statusAt(request: RequestRow, now: Date): MoneyRequest['status'] {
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
