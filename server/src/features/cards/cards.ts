import type { Card, ReplaceReason } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { defineTable, indexBy } from '../../db/table';

export type CardRow = Omit<Card, 'replacing' | 'owedMinor'>;

export const cards = defineTable<CardRow>('cards', {
  id: 'uuid',
  userId: 'uuid',
  accountId: 'uuid',
  last4: 'text',
  status: 'text',
  issuerRef: 'text',
});

export const saveCardStatus = cards.update('id', ['status']);

/** What the issuer must still do about a closed card. Its id becomes that of the new card. */
export interface CardOrder {
  id: string;
  cardId: string;
  userId: string;
  reason: ReplaceReason | 'operator';
  newCard: boolean;
  done: boolean;
  createdAt: Date;
}

export const cardOrders = defineTable<CardOrder>('card_orders', {
  id: 'uuid',
  cardId: 'uuid',
  userId: 'uuid',
  reason: 'text',
  newCard: 'boolean',
  done: 'boolean',
  createdAt: 'timestamptz',
});

export interface CurrentCard extends CardRow {
  /** The order for a new card that is under way. */
  orderId: string | null;
  owedMinor: bigint;
}

/** Each user's latest card, by user. */
export async function currentCards(
  db: Queryable,
  userIds: readonly string[],
): Promise<Map<string, CurrentCard>> {
  const rows = await db.query<CurrentCard>(
    `select distinct on (user_id) ${cards.columns},
       (select id from card_orders where user_id = cards.user_id and new_card and not done) as "orderId",
       (select coalesce(sum(owed_minor), 0)::bigint from card_purchases
        where user_id = cards.user_id and owed_minor > 0) as "owedMinor"
     from cards where user_id = any ($1::uuid[]) order by user_id, seq desc`,
    [userIds],
  );
  return indexBy(rows, ({ userId }) => userId);
}

export async function cardsById(db: Queryable, ids: readonly string[]): Promise<Map<string, CardRow>> {
  const rows = await db.query<CardRow>(`${cards.select} where id = any ($1::uuid[])`, [ids]);
  return indexBy(rows, ({ id }) => id);
}

export function toCard({ orderId, owedMinor, ...card }: CurrentCard): Card {
  return { ...card, replacing: orderId !== null, owedMinor: Number(owedMinor) };
}
