import type { Card } from '@wallet/core/contract';
import { defineTable } from '../../db/table';

export const cards = defineTable<Card>('cards', {
  id: 'uuid',
  userId: 'uuid',
  accountId: 'uuid',
  last4: 'text',
  status: 'text',
  issuerRef: 'text',
});
