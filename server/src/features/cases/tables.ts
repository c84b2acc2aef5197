import type { SupportCase } from '@wallet/core/contract';
import { shortReference } from '@wallet/core/identifiers';
import type { Queryable } from '../../db/database';
import { defineTable, groupBy } from '../../db/table';

export interface CaseRow extends Pick<SupportCase, 'id' | 'reason' | 'status' | 'answerBy'> {
  userId: string;
  transactionId: string | null;
  note: string | null;
  reply: string | null;
  creditedMinor: bigint;
  createdAt: Date;
  closedAt: Date | null;
}

export const cases = defineTable<CaseRow>('cases', {
  id: 'uuid',
  userId: 'uuid',
  transactionId: 'uuid',
  reason: 'text',
  note: 'text',
  status: 'text',
  answerBy: 'date',
  reply: 'text',
  creditedMinor: 'bigint',
  createdAt: 'timestamptz',
  closedAt: 'timestamptz',
});

export async function openCasesOf(db: Queryable, userIds: string[]): Promise<Map<string, CaseRow[]>> {
  const rows = await db.query<CaseRow>(
    `${cases.select} where user_id = any ($1::uuid[]) and status = 'open'`,
    [userIds],
  );
  return groupBy(rows, ({ userId }) => userId);
}

export function toSupportCase(row: CaseRow): SupportCase {
  return {
    id: row.id,
    reference: shortReference(row.id),
    status: row.status,
    reason: row.reason,
    transactionId: row.transactionId ?? undefined,
    note: row.note ?? undefined,
    answerBy: row.answerBy,
    reply: row.reply ?? undefined,
    createdAt: row.createdAt.toISOString(),
    closedAt: row.closedAt?.toISOString(),
  };
}
