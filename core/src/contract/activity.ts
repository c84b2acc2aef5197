import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { tidyPasted } from '../pasted';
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
      refunded: z
        .stringbool()
        .optional()
        .describe('`true` for payments that were refunded, and refunds to the card'),
      q: field
        .optionalText(MAX_LENGTH.note)
        .overwrite(tidyPasted)
        .optional()
        .describe('Words of a name or a note, whatever their case and accents, or a whole reference'),
      from: field.calendarDate.optional().describe('The first day, in Chicago'),
      to: field.calendarDate.optional().describe('The last day, in Chicago'),
      payeeId: field.id.optional().describe("Payments to this payee's account at its biller"),
      ...page,
    }),
    reply: field.listOf(transaction),
  },
  'GET /transactions/{id}': { ...read, summary: 'One transaction', params: byId, reply: transaction },
} as const satisfies RouteTable;
