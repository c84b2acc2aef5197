import { defineTable } from '../db/table';

/** Money has reached a watched account, or a closed wallet. It commits with the credit, and goes once followed. */
export interface Arrival {
  id: string;
  userId: string;
  accountId: string;
  transactionId: string;
  amountMinor: bigint;
  createdAt: Date;
}

export const arrivals = defineTable<Arrival>('arrivals', {
  id: 'uuid',
  userId: 'uuid',
  accountId: 'uuid',
  transactionId: 'uuid',
  amountMinor: 'bigint',
  createdAt: 'timestamptz',
});
