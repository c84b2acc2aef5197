import type { Queryable } from '../../db/database';
import { defineTable } from '../../db/table';

/** What the issuer reported, in one shape. */
export interface Report {
  reference: string;
  event: 'settle' | 'void' | 'refund';
  /** Its `settlementId` or `refundId`, or `NO_ID`. */
  eventId: string;
  /** Zero for a void. */
  amountMinor: bigint;
  issuerRef: string | null;
  merchant?: string | undefined;
}

export type ConflictReason =
  'unknownPurchase' | 'otherAmount' | 'voidAfterSettlement' | 'operatorsLoss' | 'maybeBooked';

export interface CardConflict extends Omit<Report, 'merchant'> {
  userId: string | null;
  /** Null if release 1.0.0 listed it. */
  reason: ConflictReason | null;
  receivedAt: Date;
}

export const conflicts = defineTable<CardConflict>('card_conflicts', {
  reference: 'text',
  userId: 'uuid',
  event: 'text',
  eventId: 'text',
  amountMinor: 'bigint',
  issuerRef: 'text',
  reason: 'text',
  receivedAt: 'timestamptz',
});

export const keepConflicts = conflicts.upsert('on conflict do nothing');

/** The issuer's events that the operator has yet to look at. Newest first. */
export function latestCardConflicts(db: Queryable, count: number): Promise<CardConflict[]> {
  return db.query(`${conflicts.select} where not resolved order by received_at desc limit $1`, [count]);
}
