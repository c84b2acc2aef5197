import { z } from 'zod';
import * as field from './fields';
import { read, type RouteTable } from './routeSpec';
import { account } from './accounts';
import { transaction } from './transactions';

const signedMinor = z.int();
const signedMoney = z.object({ amountMinor: signedMinor, currency: field.currencyCode });

const statementLine = transaction
  .pick({ type: true, reference: true, counterpartyName: true, adjustment: true, payDate: true })
  .extend({
    at: field.instant,
    date: field.calendarDate.describe('Its day in Chicago'),
    transactionId: field.id,
    amountMinor: signedMinor.describe('Negative for a debit, with its fee'),
    balanceMinor: signedMinor,
    givenBack: z.boolean().describe('Whether it is the refund of a payment, or the release of a hold'),
  });

const statement = z.object({
  from: field.calendarDate,
  to: field.calendarDate,
  accounts: z.array(
    account.pick({ kind: true, name: true, currency: true }).extend({
      accountId: field.id,
      openingMinor: signedMinor,
      closingMinor: signedMinor,
      lines: z.array(statementLine).describe('Oldest first'),
    }),
  ),
  fees: z.array(signedMoney).describe('For each currency, less those refunded in the span'),
  spreads: z.array(signedMoney).describe('For each currency received, less those refunded in the span'),
  wagesMinor: signedMinor.describe(
    'In USD: the sum of the lines of type `payroll`, so less what was taken back',
  ),
});

export type StatementLine = z.infer<typeof statementLine>;
export type Statement = z.infer<typeof statement>;

export const statementRoutes = {
  'GET /statement': {
    ...read,
    summary: "Every account's movements in up to 12 months, by Chicago's days, both included",
    query: z.object({ from: field.calendarDate, to: field.calendarDate }),
    reply: statement,
  },
} as const satisfies RouteTable;
