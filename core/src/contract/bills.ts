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

export const payee = z.object({
  id: field.id,
  userId: field.id,
  country: z.string(),
  category: field.billCategory,
  billerId: z.string(),
  accountNumber: z.string(),
  beneficiaryName: z.string().optional(),
  biller,
  alreadySaved: z.boolean().optional().describe('True when adding found this payee already there'),
});

export const amountDue = field.money.extend({ dueDate: field.calendarDate.optional() });

export type Biller = z.infer<typeof biller>;
export type Payee = z.infer<typeof payee>;
export type AmountDue = z.infer<typeof amountDue>;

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
  'GET /payees': { ...read, summary: 'Saved payees', reply: field.listOf(payee) },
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
    summary: 'What is due: 0 if nothing, null if the network does not know or does not answer',
    params: byId,
    reply: z.object({ due: amountDue.nullable() }),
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
