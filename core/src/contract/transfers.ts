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

export const lastPayment = field.money.extend({ accountId: field.id.optional(), at: field.instant });

const userPaid = z.object({
  to: field.id.describe("The user's id, which serves as `to` from now on"),
  maskedName: z.string(),
  last: lastPayment,
});

export type LastPayment = z.infer<typeof lastPayment>;
export type UserPaid = z.infer<typeof userPaid>;
export type MoneyRequest = z.infer<typeof moneyRequest>;

const recipient = field
  .text(MAX_LENGTH.email)
  .describe('A phone number, an e-mail address, or the id of a user paid before');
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
  'GET /transfers/recipients': {
    ...read,
    summary: 'The users paid before, latest first',
    reply: field.listOf(userPaid),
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
