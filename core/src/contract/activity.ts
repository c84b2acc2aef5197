import { z } from 'zod';
import * as field from './fields';
import { byId, page, read, type RouteTable } from './routeSpec';
import { transaction } from './transactions';

export const activityRoutes = {
  'GET /transactions': {
    ...read,
    summary: 'Transactions, newest first',
    query: z.object({
      accountId: field.id.optional(),
      type: field.transactionType.optional(),
      status: field.transactionStatus.optional(),
      ...page,
    }),
    reply: field.listOf(transaction),
  },
  'GET /transactions/{id}': { ...read, summary: 'One transaction', params: byId, reply: transaction },
} as const satisfies RouteTable;
