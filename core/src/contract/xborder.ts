import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import * as field from './fields';
import { quote } from './fx';
import { byQuote, read, write, type RouteTable } from './routeSpec';
import { transaction } from './transactions';
import { lastPayment } from './transfers';

export const xborderRecipient = z.object({
  id: field.id,
  userId: field.id,
  phone: z.string(),
  partnerUserRef: z.string(),
  maskedName: z.string(),
});

const xborderRecipientPaid = xborderRecipient.extend({ last: lastPayment });

export type XBorderRecipientPaid = z.infer<typeof xborderRecipientPaid>;
export type XBorderRecipient = z.infer<typeof xborderRecipient>;

export const xborderRoutes = {
  'POST /xborder/lookup': {
    ...read,
    summary: 'Find a partner-app user in Mexico',
    body: z.object({ phone: field.text(MAX_LENGTH.phone) }),
    reply: xborderRecipient,
  },
  'GET /xborder/recipients': {
    ...read,
    summary: 'The people in Mexico paid before, latest first',
    reply: field.listOf(xborderRecipientPaid),
  },
  'POST /xborder/quote': {
    ...read,
    summary: 'Price a transfer to Mexico; an amount in MXN is what the recipient gets',
    body: z.object({
      recipientId: field.id,
      amountMinor: field.positiveMinor,
      currency: z.enum(['USD', 'MXN']),
      accountId: field.id
        .optional()
        .describe('An account in MXN, to pay with no exchange; by default the main account'),
    }),
    reply: quote,
  },
  'POST /xborder/send': {
    ...write,
    summary: 'Send to Mexico on a quote',
    body: byQuote,
    reply: transaction,
  },
} as const satisfies RouteTable;
