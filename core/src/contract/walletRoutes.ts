import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import * as field from './fields';
import * as record from './records';
import { byId, nothing, type RouteTable, signInAttempt, signInRequest } from './routeSpec';

const read = { access: 'enrolled' } as const;
const write = { access: 'enrolled', keyed: true } as const;

const page = { limit: z.coerce.number().int().min(1).max(200).default(50), cursor: field.id.optional() };
const byKey = z.object({ key: field.idempotencyKey });
const byQuote = z.object({ quoteId: field.id });
const recipient = field.text(MAX_LENGTH.email).describe('A phone number or an e-mail address');
const accountName = field.text(MAX_LENGTH.accountName);
const accountNumber = field.text(MAX_LENGTH.accountNumber);
const beneficiaryName = field.optionalText(MAX_LENGTH.personName).nullish();
const billAmount = z.object({
  payeeId: field.id,
  accountId: field.id,
  amountMinor: field.positiveMinor.describe("In the biller's currency"),
});
const personToPerson = z.object({
  to: recipient,
  amountMinor: field.positiveMinor,
  currency: field.currencyCode,
  note: field.optionalText(MAX_LENGTH.note).nullish(),
});
const requestAction = { ...write, params: byId, reply: record.moneyRequest } as const;

export const walletRoutes = {
  'GET /config': {
    summary: 'Currencies and the contacts shown on receipts',
    access: 'public',
    reply: record.appConfig,
  },
  'POST /auth/request': {
    summary: 'E-mail a sign-in code',
    access: 'public',
    body: signInRequest,
    reply: nothing,
  },
  'POST /auth/verify': {
    summary: 'Trade a code for a token',
    access: 'public',
    body: signInAttempt,
    reply: z.object({ token: z.string(), enrolled: z.boolean(), userId: field.id }),
  },
  'POST /auth/sign-out': { summary: 'Revoke the token', access: 'signedIn', reply: nothing },
  'POST /enroll': {
    summary: 'Claim a roster entry and open the wallet',
    access: 'signedIn',
    keyed: true,
    body: z.object({
      employerCode: field.text(MAX_LENGTH.employerCode),
      employeeId: field.text(MAX_LENGTH.employeeId),
      dob: field.calendarDate,
      residenceCountry: field.regionCode,
      residenceState: field.optionalText(40).toUpperCase().nullish().describe('Needed in the US'),
      phone: field.text(MAX_LENGTH.phone),
    }),
    reply: record.user,
  },
  'GET /me': { ...read, summary: 'The signed-in user', reply: record.user },
  'PATCH /me': {
    ...write,
    summary: 'Change the display currency or the language',
    body: z.object({ displayCurrency: field.currencyCode.optional(), language: field.language.optional() }),
    reply: record.user,
  },
  'GET /operations/{key}': {
    summary: 'The reply stored for an idempotency key',
    access: 'signedIn',
    params: byKey,
    reply: record.storedReply,
  },
  'POST /operations/{key}/discard': {
    ...write,
    summary: 'Refuse a write for good unless it has been answered; gives the reply now stored for its key',
    params: byKey,
    reply: record.storedReply,
  },

  'GET /accounts': { ...read, summary: 'Balances and their total', reply: record.accountList },
  'POST /sub-accounts': {
    ...write,
    summary: 'Open a sub-account',
    body: z.object({
      name: accountName,
      currency: field.currencyCode,
      goalMinor: field.positiveMinor.nullish(),
    }),
    reply: record.account,
  },
  'PATCH /sub-accounts/{id}': {
    ...write,
    summary: 'Rename a sub-account or change its goal (null removes it)',
    params: byId,
    body: z.object({ name: accountName.optional(), goalMinor: field.positiveMinor.nullish() }),
    reply: record.account,
  },
  'DELETE /sub-accounts/{id}': {
    ...write,
    summary: 'Archive an empty sub-account',
    params: byId,
    reply: record.account,
  },
  'POST /sub-accounts/{id}/move': {
    ...write,
    summary: 'Move money between a sub-account and the balance of its currency',
    params: byId,
    body: z.object({ direction: z.enum(['in', 'out']), amountMinor: field.positiveMinor }),
    reply: record.transaction,
  },

  'GET /transactions': {
    ...read,
    summary: 'Transactions, newest first',
    query: z.object({
      accountId: field.id.optional(),
      type: field.transactionType.optional(),
      status: field.transactionStatus.optional(),
      ...page,
    }),
    reply: field.listOf(record.transaction),
  },
  'GET /transactions/{id}': { ...read, summary: 'One transaction', params: byId, reply: record.transaction },
  'GET /alerts': {
    ...read,
    summary: 'Failed and returned payments that the user has not seen',
    reply: field.listOf(record.transaction),
  },
  'DELETE /alerts/{id}': {
    ...write,
    summary: "Mark a transaction's alert as seen",
    params: byId,
    reply: nothing,
  },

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
    reply: record.quote,
  },
  'POST /fx/confirm': { ...write, summary: 'Convert on a quote', body: byQuote, reply: record.transaction },
  'GET /fx/history': {
    ...read,
    summary: 'Recorded mid rates, newest first',
    query: z.object({
      from: field.currencyCode,
      to: field.currencyCode,
      days: z.coerce.number().int().min(1).max(366).default(30),
    }),
    reply: field.listOf(record.ratePoint).extend({
      low: field.rate.optional().describe('Of every recorded rate in the span, also those not listed'),
      high: field.rate.optional(),
    }),
  },

  'GET /billers': {
    ...read,
    summary: "The biller network's catalog",
    query: z.object({ country: field.regionCode.optional(), category: field.billCategory.optional() }),
    reply: field.listOf(record.biller),
  },
  'GET /payees': { ...read, summary: 'Saved payees', reply: field.listOf(record.payee) },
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
    reply: record.payee,
  },
  'PATCH /payees/{id}': {
    ...write,
    summary: 'Change the account number or the beneficiary (null removes the name)',
    params: byId,
    body: z.object({ accountNumber: accountNumber.optional(), beneficiaryName }),
    reply: record.payee,
  },
  'DELETE /payees/{id}': { ...write, summary: 'Remove a payee', params: byId, reply: nothing },
  'GET /payees/{id}/due': {
    ...read,
    summary: 'What is due: 0 if nothing, null if the network does not know or does not answer',
    params: byId,
    reply: z.object({ due: record.amountDue.nullable() }),
  },
  'POST /bills/quote': {
    ...read,
    summary: 'Price a bill paid from another currency',
    body: billAmount,
    reply: record.quote,
  },
  'POST /bills/pay': {
    ...write,
    summary: 'Pay a bill; it is pending until the network answers',
    body: billAmount.extend({ quoteId: field.id.nullish(), allowDuplicate: z.boolean().optional() }),
    reply: record.transaction,
  },
  'POST /bills/{id}/cancel': {
    ...write,
    summary: 'Cancel a pending bill or transfer to Mexico; it stays pending until the network agrees',
    params: byId,
    reply: record.transaction,
  },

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
    reply: record.transaction,
  },
  'GET /requests': {
    ...read,
    summary: 'Requests made and received, newest first',
    query: z.object({ status: field.requestStatus.optional(), ...page }),
    reply: field.listOf(record.moneyRequest),
  },
  'POST /requests': {
    ...write,
    summary: 'Ask another user for money',
    body: personToPerson,
    reply: record.moneyRequest,
  },
  'POST /requests/{id}/pay': { ...requestAction, summary: 'Pay a request received' },
  'POST /requests/{id}/decline': { ...requestAction, summary: 'Decline a request received' },
  'POST /requests/{id}/cancel': { ...requestAction, summary: 'Cancel a request made' },

  'POST /xborder/lookup': {
    ...read,
    summary: 'Find a partner-app user in Mexico',
    body: z.object({ phone: field.text(MAX_LENGTH.phone) }),
    reply: record.xborderRecipient,
  },
  'POST /xborder/quote': {
    ...read,
    summary: 'Price a transfer to Mexico; an amount in MXN is what the recipient gets',
    body: z.object({
      recipientId: field.id,
      amountMinor: field.positiveMinor,
      currency: z.enum(['USD', 'MXN']),
    }),
    reply: record.quote,
  },
  'POST /xborder/send': {
    ...write,
    summary: 'Send to Mexico on a quote',
    body: byQuote,
    reply: record.transaction,
  },

  'GET /card': { ...read, summary: 'The payroll card', reply: record.card },
  'PATCH /card': {
    ...write,
    summary: 'Freeze or unfreeze the card',
    body: z.object({ status: z.enum(['active', 'frozen']) }),
    reply: record.card,
  },
  'POST /card/reveal': {
    ...read,
    summary: 'The card number, passed through from the issuer',
    reply: z.object({ number: z.string() }),
  },
} as const satisfies RouteTable;
