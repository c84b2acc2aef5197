import { z } from 'zod';
import * as field from './fields';
import { byId, page, nothing, read, write, type RouteTable } from './routeSpec';
import { transaction } from './transactions';

export const message = z.object({
  id: field.id,
  kind: z.string().describe('Such as `wages`, `billDue`, `paymentFailed` or `planDone`; more may be added'),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  needsAction: z.boolean().describe('True until what it asks for is done, by any route'),
  createdAt: field.instant,
  category: field.billCategory.optional().describe('Of the bill that it is about'),
  transactionId: field.id.optional(),
  payeeId: field.id.optional(),
  planId: field.id.optional(),
  caseId: field.id.optional(),
  requestId: field.id.optional(),
});

export type Message = z.infer<typeof message>;

export const messageRoutes = {
  'GET /messages': {
    ...read,
    summary: "The inbox, newest first, in the user's language unless another is given",
    query: z.object({ ...page, language: field.language.optional() }),
    reply: field.listOf(message).extend({
      unread: z.int().describe('Among the latest 1,000'),
      needingAction: z.array(message).describe('The newest that need action, whatever page they are on'),
    }),
  },
  'POST /messages/read': {
    ...write,
    summary: 'Mark the given messages as read, and with `throughId` also that one and all before it',
    body: z.object({ ids: z.array(field.id).max(200), throughId: field.id.optional() }),
    reply: nothing,
  },
  'GET /alerts': {
    ...read,
    summary: 'Failed and returned payments whose message is unread',
    reply: field.listOf(transaction),
  },
  'DELETE /alerts/{id}': {
    ...write,
    summary: 'Mark the message about a failed payment as read',
    params: byId,
    reply: nothing,
  },
} as const satisfies RouteTable;
