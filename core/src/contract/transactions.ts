import { z } from 'zod';
import * as field from './fields';

export const failureReason = z.enum([
  'ACCOUNT_NOT_FOUND',
  'AMOUNT_REFUSED',
  'REJECTED',
  'RETURNED',
  'CANCELLED',
  'OPERATOR',
  'VOIDED',
  'EXPIRED',
]);

/**
 * `credit`: the operator makes good a loss. `creditReturned`: it gets that back, out of money that came back later.
 * `collection`: what was owed on the card. `wageReversal`: a wage taken back. `closure`: paid out on closing.
 */
const adjustment = z.enum(['credit', 'creditReturned', 'collection', 'wageReversal', 'closure']);

const timelineStep = z.object({
  step: z.enum(['created', 'submitted', 'cancel_requested', 'completed', 'failed', 'reversed', 'refunded']),
  at: field.instant,
});

export const transaction = z.object({
  id: field.id,
  userId: field.id,
  type: field.transactionType,
  status: field.transactionStatus,
  debitAccountId: field.id.optional(),
  creditAccountId: field.id.optional(),
  debitAccountName: z.string().optional().describe("A sub-account's name at the time"),
  creditAccountName: z.string().optional().describe("A sub-account's name at the time"),
  amountMinor: field.minor.describe("What left or reached the user's account, without the fee"),
  currency: field.currencyCode,
  counterAmountMinor: field.minor.optional().describe('The other side of an exchange'),
  counterCurrency: field.currencyCode.optional(),
  rate: field.rate.optional().describe('The client rate'),
  midRate: field.rate.optional(),
  spreadMinor: field.minor.optional().describe('In the counter currency'),
  feeMinor: field.minor,
  feeUsdMinor: field.minor.optional().describe('The same fee in USD, where it was paid in MXN'),
  worthUsdMinor: field.minor.optional().describe('What pesos sent to Mexico count for toward the daily cap'),
  heldMinor: field.minor.optional().describe('What was first held for a purchase, if not `amountMinor`'),
  settledMinor: field.minor.optional().describe('What its merchant has settled, if not `amountMinor`'),
  note: z.string().optional(),
  counterpartyId: field.id.optional().describe('The other user, the employer, the payee or the recipient'),
  counterpartyName: z
    .string()
    .optional()
    .describe('Employer, merchant, biller, sub-account or masked person'),
  externalRef: z.string().optional(),
  reference: z.string().describe('Short, for people'),
  idempotencyKey: z.string(),
  planId: field.id.optional().describe('The plan that made it'),
  planKind: z.enum(['autopay', 'scheduledBill', 'targetRate', 'payday']).optional(),
  adjustment: adjustment.optional().describe('Set on a row that corrects another, or that closes the wallet'),
  correctsId: field.id.optional().describe('The transaction that an adjustment corrects'),
  creditedMinor: field.minor.optional().describe('What the operator has credited for it and not had back'),
  payDate: field.calendarDate.optional().describe('Of a wage'),
  confirmation: z.string().optional().describe("The network's confirmation number"),
  payerName: z.string().optional().describe('Of a bill, for the proof of payment'),
  createdAt: field.instant,
  bill: z
    .object({
      billerId: z.string(),
      country: z.string(),
      category: field.billCategory,
      accountLast4: z.string(),
      accountNumber: z.string().optional(),
      beneficiaryName: z.string().optional(),
    })
    .optional()
    .describe('The payee as it was when paid'),
  recipientPhone: z.string().optional().describe('Of a transfer to Mexico'),
  dateAvailable: field.calendarDate
    .optional()
    .describe('When a bill or a transfer to Mexico is expected to arrive'),
  failureReason: failureReason.optional(),
  refund: field.money
    .extend({ accountId: field.id, accountName: z.string().optional(), at: field.instant })
    .optional(),
  timeline: z
    .array(timelineStep)
    .describe('Oldest first. It only grows, so the longer of two copies is the newer'),
});

export type Adjustment = z.infer<typeof adjustment>;
export type FailureReason = z.infer<typeof failureReason>;
export type TimelineStep = z.infer<typeof timelineStep>;
export type Transaction = z.infer<typeof transaction>;
