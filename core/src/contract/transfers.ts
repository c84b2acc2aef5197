import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import * as field from './fields';
import { byId, page, read, write, type RouteTable } from './routeSpec';
import { transaction } from './transactions';

export const moneyRequest = z.object({
  id: field.id,
  fromUserId: field.id.describe('Who asks'),
  toUserId: field.id.describe('Who is asked to pay'),
  fromName: z.string(),
  toName: z.string(),
  amountMinor: field.minor,
  currency: field.currencyCode,
  note: z.string().optional(),
  status: field.requestStatus,
  transactionId: field.id.optional().describe("The payer's transaction, once paid"),
  expiresAt: field.instant,
  createdAt: field.instant,
});

export type MoneyRequest = z.infer<typeof moneyRequest>;

const recipient = field.text(MAX_LENGTH.email).describe('A phone number or an e-mail address');
const personToPerson = z.object({
  to: recipient,
  amountMinor: field.positiveMinor,
  currency: field.currencyCode,
  note: field.optionalText(MAX_LENGTH.note).nullish(),
});
const requestAction = { ...write, params: byId, reply: moneyRequest } as const;

export const transferRoutes = {
  'POST /users/lookup': {
    ...read,
    summary: "Another user's masked name",
    body: z.object({ to: recipient }),
    reply: z.object({ maskedName: z.string() }),
  },
  'POST /transfers': {
    ...write,
    summary: 'Send to another user',
    body: personToPerson,
    reply: transaction,
  },
  'GET /requests': {
    ...read,
    summary: 'Requests made and received, newest first',
    query: z.object({ status: field.requestStatus.optional(), ...page }),
    reply: field.listOf(moneyRequest),
  },
  'POST /requests': {
    ...write,
    summary: 'Ask another user for money',
    body: personToPerson,
    reply: moneyRequest,
  },
  'POST /requests/{id}/pay': { ...requestAction, summary: 'Pay a request received' },
  'POST /requests/{id}/decline': { ...requestAction, summary: 'Decline a request received' },
  'POST /requests/{id}/cancel': { ...requestAction, summary: 'Cancel a request made' },
} as const satisfies RouteTable;
