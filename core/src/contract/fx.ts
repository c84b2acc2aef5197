import { z } from 'zod';
import * as field from './fields';
import { byQuote, read, write, type RouteTable } from './routeSpec';
import { transaction } from './transactions';

export const quote = z.object({
  id: field.id,
  from: field.currencyCode,
  to: field.currencyCode,
  midRate: field.rate,
  clientRate: field.rate,
  expiresAt: field.instant,
  serverTime: field.instant,
  debitMinor: field.minor.describe('Without the fee'),
  creditMinor: field.minor,
  spreadMinor: field.minor.describe('In the receiving currency'),
  feeMinor: field.minor,
  feeUsdMinor: field.minor.optional().describe('The same fee in USD, where it is paid in MXN'),
});

export const ratePoint = z.object({ at: field.instant, midRate: field.rate });

const liveRate = z.object({
  to: field.currencyCode,
  midRate: field.rate,
  clientRate: field.rate,
  averageRate: field.rate
    .optional()
    .describe('The mean client rate of the last 30 days; absent with too little history'),
});

export type LiveRate = z.infer<typeof liveRate>;
export type Quote = z.infer<typeof quote>;
export type RatePoint = z.infer<typeof ratePoint>;

export const fxRoutes = {
  'POST /fx/quote': {
    ...read,
    summary: 'Price a conversion for 30 seconds',
    body: z.object({
      fromAccountId: field.id,
      toAccountId: field.id.optional(),
      toCurrency: field.currencyCode.optional(),
      amountMinor: field.positiveMinor,
      side: z.enum(['from', 'to']).default('from'),
    }),
    reply: quote,
  },
  'POST /fx/confirm': { ...write, summary: 'Convert on a quote', body: byQuote, reply: transaction },
  'GET /fx/rates': {
    ...read,
    summary: 'The present rates from one currency, to look at; one that is down is left out',
    query: z.object({ from: field.currencyCode }),
    reply: field.listOf(liveRate).extend({ asOf: field.instant }),
  },
  'GET /fx/history': {
    ...read,
    summary: 'Recorded mid rates, newest first',
    query: z.object({
      from: field.currencyCode,
      to: field.currencyCode,
      days: z.coerce.number().int().min(1).max(366).default(30),
    }),
    reply: field.listOf(ratePoint).extend({
      low: field.rate.optional().describe('Of every recorded rate in the span, also those not listed'),
      high: field.rate.optional(),
    }),
  },
} as const satisfies RouteTable;
