import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import * as field from './fields';
import { page, read, type RouteTable, write } from './routeSpec';

const caseReason = z.enum(['notReceived', 'wrongAmount', 'notMine', 'other', 'closeWallet']);

const supportCase = z.object({
  id: field.id,
  reference: z.string().describe('Short, for people'),
  status: z.enum(['open', 'closed']),
  reason: z
    .enum([...caseReason.options, 'moneyAfterClosing'])
    .describe('The last is opened by the server, when money reaches a closed wallet'),
  transactionId: field.id.optional(),
  note: z.string().optional(),
  answerBy: field.calendarDate,
  reply: z.string().optional(),
  createdAt: field.instant,
  closedAt: field.instant.optional(),
});

export type CaseReason = z.infer<typeof caseReason>;
export type SupportCase = z.infer<typeof supportCase>;

export const caseRoutes = {
  'GET /cases': {
    ...read,
    summary: "The user's cases, newest first",
    query: z.object({ transactionId: field.id.optional(), ...page }),
    reply: field.listOf(supportCase),
  },
  'POST /cases': {
    ...write,
    summary: 'Report a problem with a transaction, or ask to close the wallet',
    body: z.object({
      transactionId: field.id.nullish().describe('Needed unless the reason is `other` or `closeWallet`'),
      reason: caseReason,
      note: field.optionalText(MAX_LENGTH.caseNote).nullish(),
    }),
    reply: supportCase,
  },
} as const satisfies RouteTable;
