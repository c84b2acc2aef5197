import type { Account } from '@wallet/core/contract';
import type { Queryable } from '../db/database';
import { anyOf, defineTable } from '../db/table';

export interface AccountRow {
  id: string;
  userId: string;
  kind: Account['kind'];
  name: string;
  currency: string;
  balanceMinor: bigint;
  goalMinor: bigint | null;
  archived: boolean;
  /** Whether something waits for money to reach it; see arrivals.ts. */
  watched: boolean;
  /** Of its latest opening balance. */
  latestMonth: Date | null;
  /** On the USD balance only: its owner's latest day of sending to other users, and that day's worth in USD. */
  sentDay: string | null;
  sentMinor: bigint;
  createdAt: Date;
}

export const accounts = defineTable<AccountRow>('accounts', {
  id: 'uuid',
  userId: 'uuid',
  kind: 'text',
  name: 'text',
  currency: 'text',
  balanceMinor: 'bigint',
  goalMinor: 'bigint',
  archived: 'boolean',
  watched: 'boolean',
  latestMonth: 'timestamptz',
  sentDay: 'date',
  sentMinor: 'bigint',
  createdAt: 'timestamptz',
});

export function openAccountsOf(db: Queryable, userIds: readonly string[]): Promise<AccountRow[]> {
  return db.query(`${accounts.select} where user_id = ${anyOf(1, 'uuid')} and not archived`, [userIds]);
}

export function toAccount({
  watched: _watched,
  latestMonth: _latestMonth,
  sentDay: _sentDay,
  sentMinor: _sentMinor,
  ...row
}: AccountRow): Account {
  return {
    ...row,
    balanceMinor: Number(row.balanceMinor),
    goalMinor: row.goalMinor === null ? undefined : Number(row.goalMinor),
    createdAt: row.createdAt.toISOString(),
  };
}

/** What a receipt keeps of an account's name. Those of balances follow from their currency. */
export function subAccountName({ kind, name }: AccountRow): string | undefined {
  return kind === 'sub' ? name : undefined;
}
