import { defineTable } from '../db/table';

/** An account's balance at the start of a month in which it has postings. Statements start from these. */
export const openingBalances = defineTable<{ accountId: string; month: Date; balanceMinor: bigint }>(
  'opening_balances',
  { accountId: 'uuid', month: 'timestamptz', balanceMinor: 'bigint' },
);

export function monthOf(time: Date): Date {
  return new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth()));
}
