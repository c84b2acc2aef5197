import type { Card } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { defineTable, indexBy } from '../../db/table';

export const cards = defineTable<Card>('cards', {
  id: 'uuid',
  userId: 'uuid',
  accountId: 'uuid',
  last4: 'text',
  status: 'text',
  issuerRef: 'text',
});

export async function cardsByUser(db: Queryable, actors: { actorId: string }[]): Promise<Map<string, Card>> {
  const rows = await db.query<Card>(`${cards.select} where user_id = any ($1::uuid[])`, [
    actors.map(({ actorId }) => actorId),
  ]);
  return indexBy(rows, ({ userId }) => userId);
}
