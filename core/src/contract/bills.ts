import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import * as field from './fields';
import { quote } from './fx';
import { byId, nothing, read, write, type RouteTable } from './routeSpec';
import { transaction } from './transactions';

export const biller = z.object({
  id: field.text(64),
  name: field.text(120),
  country: field.regionCode,
  category: field.billCategory,
  currency: field.currencyCode,
  accountPattern: field.text(200).describe('A regular expression for the number without spaces or dashes'),
  accountMask: field.text(80).describe('`#` is a digit, `A` a letter, `*` either; the longest form'),
  accountExample: field.text(80),
  minMinor: field.positiveMinor,
  maxMinor: field.positiveMinor,
  partial: z.boolean().describe('False if only the full amount due is taken'),
  deliveryBusinessDays: z.int().min(0).max(30),
  sample: z.boolean().describe('True for sample data'),
});

export const amountDue = field.money.extend({ dueDate: field.calendarDate.optional() });

/** Most urgent first. `dueSoon` starts three days before Pay by. `planned`: plans will pay what is left in time. */
export const billState = z.enum([
  'overdue',
  'dueSoon',
  'stillShown',
  'due',
  'planned',
  'cancelling',
  'onItsWay',
  'failed',
  'unknown',
  'paid',
  'nothingDue',
]);

const suggestion = z.object({
  amountMinor: field.minor.optional().describe('Left out if the bill cannot be paid here'),
  reason: z
    .enum(['left', 'minimum', 'maximum', 'notPayable'])
    .describe("`minimum`, `maximum`: the biller's limit. `notPayable`: it takes only the full amount"),
});

const plannedPayment = z.object({
  planId: field.id,
  kind: z.enum(['autopay', 'scheduledBill']),
  accountId: field.id,
  date: field.calendarDate,
  amountMinor: field.minor.describe("In the biller's currency"),
});

const billFigures = z.object({
  due: amountDue.nullable().describe('As the network shows it: 0 if nothing is due, null unless `known`'),
  leftMinor: field.minor.nullable().describe('Null with no known bill'),
  payBy: field.calendarDate.optional(),
  daysToPayBy: z.int().optional().describe("By the server's calendar; negative once it has passed"),
});

/** Amounts are in the biller's currency. */
export const standing = billFigures.extend({
  state: billState,
  lookup: z.enum(['known', 'unknown', 'failed']),
  lookedUpAt: field.instant.optional().describe('Left out before the first look-up'),
  lastKnown: billFigures
    .extend({ at: field.instant })
    .optional()
    .describe('After a failed look-up, the figures by the last one that worked; `state` follows these'),
  onItsWayMinor: field.minor.describe('Pending payments, without those being cancelled'),
  cancellingMinor: field.minor.describe('Being cancelled; it lowers what is left until the network agrees'),
  paidMinor: field.minor.describe('Completed payments toward this bill'),
  suggestion: suggestion.optional().describe('What to offer; left out if nothing is known to be left'),
  planned: plannedPayment.optional().describe('The next payment that a plan will make'),
  lastPaid: z.object({ transactionId: field.id, amountMinor: field.minor, at: field.instant }).optional(),
  recentBillsMinor: z.array(field.minor).describe('Up to three bills, newest first'),
});

const comingPayment = field.money.extend({
  payeeId: field.id,
  date: field.calendarDate.optional().describe("Pay by, or the plan's date"),
  plan: plannedPayment
    .pick({ planId: true, kind: true, accountId: true })
    .extend({ covered: z.boolean().nullable().describe('Whether its account can pay; null without a rate') })
    .optional()
    .describe('Left out if it is for the user to pay'),
});

export const billSummary = z.object({
  total: field.money
    .extend({
      byPlansMinor: field.minor,
      forYouMinor: field.minor,
      estimated: z.boolean().describe("True if part of it is at today's client rate"),
    })
    .nullable()
    .describe('In the display currency; null if it needs a rate that is down'),
  shortMinor: field.minor
    .nullable()
    .describe('What the accounts lack, in the display currency: 0 if they cover it, null without a rate'),
  unknownCount: z.int().describe('Payees whose bill is not known, and so not in the total'),
  comingUp: z.array(comingPayment).describe('What the total is made of, soonest first'),
});

export const payee = z.object({
  id: field.id,
  userId: field.id,
  country: z.string(),
  category: field.billCategory,
  billerId: z.string(),
  accountNumber: z.string(),
  beneficiaryName: z.string().optional(),
  biller,
  standing: standing.describe('As last remembered'),
  alreadySaved: z.boolean().optional().describe('True when adding found this payee already there'),
});

export type Biller = z.infer<typeof biller>;
export type Payee = z.infer<typeof payee>;
export type AmountDue = z.infer<typeof amountDue>;
export type BillState = z.infer<typeof billState>;
export type Standing = z.infer<typeof standing>;
export type Suggestion = z.infer<typeof suggestion>;
export type PlannedPayment = z.infer<typeof plannedPayment>;
export type BillSummary = z.infer<typeof billSummary>;

const accountNumber = field.text(MAX_LENGTH.accountNumber);
const beneficiaryName = field.optionalText(MAX_LENGTH.personName).nullish();
const billAmount = z.object({
  payeeId: field.id,
  accountId: field.id,
  amountMinor: field.positiveMinor.describe("In the biller's currency"),
});

export const billRoutes = {
  'GET /billers': {
    ...read,
    summary: "The biller network's catalog",
    query: z.object({ country: field.regionCode.optional(), category: field.billCategory.optional() }),
    reply: field.listOf(biller),
  },
  'GET /payees': {
    ...read,
    summary: 'Saved payees, with no call to the network',
    reply: field.listOf(payee),
  },
  'POST /payees': {
    ...write,
    summary: 'Save a payee; one that is already saved is returned with `alreadySaved`',
    body: z.object({
      country: field.regionCode,
      category: field.billCategory,
      billerId: field.text(64),
      accountNumber,
      beneficiaryName,
    }),
    reply: payee,
  },
  'PATCH /payees/{id}': {
    ...write,
    summary: 'Change the account number or the beneficiary (null removes the name)',
    params: byId,
    body: z.object({ accountNumber: accountNumber.optional(), beneficiaryName }),
    reply: payee,
  },
  'DELETE /payees/{id}': { ...write, summary: 'Remove a payee', params: byId, reply: nothing },
  'GET /payees/{id}/due': {
    ...read,
    summary: "The payee's standing, after asking the network",
    params: byId,
    reply: standing,
  },
  'GET /bills/summary': {
    ...read,
    summary: 'What is left to pay in the next 30 days, and whether the accounts cover it',
    reply: billSummary,
  },
  'POST /bills/quote': {
    ...read,
    summary: 'Price a bill paid from another currency',
    body: billAmount,
    reply: quote,
  },
  'POST /bills/pay': {
    ...write,
    summary: 'Pay a bill; it is pending until the network answers',
    body: billAmount.extend({ quoteId: field.id.nullish(), allowDuplicate: z.boolean().optional() }),
    reply: transaction,
  },
  'POST /bills/{id}/cancel': {
    ...write,
    summary: 'Cancel a pending bill or transfer to Mexico; it stays pending until the network agrees',
    params: byId,
    reply: transaction,
  },
} as const satisfies RouteTable;
