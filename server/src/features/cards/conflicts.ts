import type { Queryable } from '../../db/database';
import { defineTable } from '../../db/table';
import type { PurchaseEvent } from '../../providers/protocol';

export interface CardConflict {
  reference: string;
  userId: string | null;
  event: PurchaseEvent['type'];
  /** Zero for a void. */
  amountMinor: bigint;
  receivedAt: Date;
}

const conflicts = defineTable<CardConflict>('card_conflicts', {
  reference: 'text',
  userId: 'uuid',
  event: 'text',
  amountMinor: 'bigint',
  receivedAt: 'timestamptz',
});

export const keepConflicts = conflicts.upsert('on conflict do nothing');

/** What the issuer reported and the wallet did not book, or not in full. Newest first. */
export function latestCardConflicts(db: Queryable, count: number): Promise<CardConflict[]> {
  return db.query(`${conflicts.select} order by received_at desc limit $1`, [count]);
}
