import { z } from 'zod';
import { ERROR_REASONS, ERROR_STATUS, type ErrorCode } from '../errors';
import * as field from './fields';

const money = z.object({ amountMinor: field.minor, currency: field.currencyCode });

export const errorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  details: z
    .object({
      field: z.string().describe('The input that was refused'),
      reason: z.enum(ERROR_REASONS),
      limitMinor: field.minor.describe('The minimum, maximum, cap or amount due'),
      remainingMinor: field.minor.describe('What is left of a daily cap'),
      shortMinor: field.minor.describe('By how much the funds fall short'),
      currency: field.currencyCode.describe('The currency of the amounts here'),
      existingId: field.id.describe('The earlier payment or payee that this one repeats'),
      at: field.instant.describe('When the earlier payment was made'),
      retryAfterSeconds: z.int(),
    })
    .partial()
    .optional(),
});

export const appConfig = z.object({
  currencies: z.array(z.object({ code: field.currencyCode, decimals: z.int() })),
  operator: z.object({ name: z.string(), contact: z.string() }),
  regulators: z.array(z.object({ name: z.string(), contact: z.string() })),
});

export const user = z.object({
  id: field.id,
  email: z.string(),
  phone: z.string(),
  name: z.string().optional(),
  employerId: field.id,
  employerName: z.string(),
  employeeId: z.string(),
  residenceCountry: z.string(),
  residenceState: z.string().optional(),
  kycStatus: field.kycStatus,
  p2pAllowed: z.boolean(),
  displayCurrency: field.currencyCode,
  language: field.language,
  createdAt: field.instant,
});

export const account = z.object({
  id: field.id,
  userId: field.id,
  kind: z.enum(['main', 'sub']),
  name: z.string().describe('"Main" for the USD balance, the currency code for other balances'),
  currency: field.currencyCode,
  balanceMinor: field.minor,
  goalMinor: field.minor.optional(),
  archived: z.boolean(),
  createdAt: field.instant,
});

export const accountList = z.object({
  items: z.array(account).describe('The main account, then other balances, then sub-accounts'),
  total: money.nullable().describe('In the display currency; null when a rate is needed and rates are down'),
  asOf: field.instant,
});

export const card = z.object({
  id: field.id,
  userId: field.id,
  accountId: field.id,
  last4: z.string(),
  status: z.enum(['active', 'frozen', 'closed']),
  issuerRef: z.string(),
});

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
  amountMinor: field.minor.describe("What left or reached the user's account, without the fee"),
  currency: field.currencyCode,
  counterAmountMinor: field.minor.optional().describe('The other side of an exchange'),
  counterCurrency: field.currencyCode.optional(),
  rate: field.rate.optional().describe('The client rate'),
  midRate: field.rate.optional(),
  spreadMinor: field.minor.optional().describe('In the counter currency'),
  feeMinor: field.minor,
  heldMinor: field.minor.optional().describe('What was first held for a purchase that settled for less'),
  note: z.string().optional(),
  counterpartyId: field.id.optional().describe('The other user, the employer, the payee or the recipient'),
  counterpartyName: z
    .string()
    .optional()
    .describe('Employer, merchant, biller, sub-account or masked person'),
  externalRef: z.string().optional(),
  reference: z.string().describe('Short, for people'),
  idempotencyKey: z.string(),
  createdAt: field.instant,
  bill: z
    .object({
      billerId: z.string(),
      country: z.string(),
      category: field.billCategory,
      accountLast4: z.string(),
      beneficiaryName: z.string().optional(),
    })
    .optional()
    .describe('The payee as it was when paid'),
  recipientPhone: z.string().optional().describe('Of a transfer to Mexico'),
  dateAvailable: field.calendarDate
    .optional()
    .describe('When a bill or a transfer to Mexico is expected to arrive'),
  failureReason: failureReason.optional(),
  refund: money.extend({ accountId: field.id, at: field.instant }).optional(),
  timeline: z
    .array(timelineStep)
    .describe('Oldest first. It only grows, so the longer of two copies is the newer'),
});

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
});

export const ratePoint = z.object({ at: field.instant, midRate: field.rate });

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

export const amountDue = money.extend({ dueDate: field.calendarDate.optional() });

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

export const xborderRecipient = z.object({
  id: field.id,
  userId: field.id,
  phone: z.string(),
  partnerUserRef: z.string(),
  maskedName: z.string(),
});

export const storedReply = z.object({ status: z.int(), body: z.unknown() });

export type ErrorBody = z.infer<typeof errorBody>;
export type ErrorDetails = NonNullable<ErrorBody['details']>;
export type AppConfig = z.infer<typeof appConfig>;
export type User = z.infer<typeof user>;
export type Account = z.infer<typeof account>;
export type AccountList = z.infer<typeof accountList>;
export type Card = z.infer<typeof card>;
export type FailureReason = z.infer<typeof failureReason>;
export type TimelineStep = z.infer<typeof timelineStep>;
export type Transaction = z.infer<typeof transaction>;
export type Quote = z.infer<typeof quote>;
export type RatePoint = z.infer<typeof ratePoint>;
export type Biller = z.infer<typeof biller>;
export type Payee = z.infer<typeof payee>;
export type AmountDue = z.infer<typeof amountDue>;
export type MoneyRequest = z.infer<typeof moneyRequest>;
export type XBorderRecipient = z.infer<typeof xborderRecipient>;
export type StoredReply = z.infer<typeof storedReply>;

/** What the server sends over Socket.IO, to the owner alone. */
export interface WalletEvents {
  'transaction.updated': (transaction: Transaction) => void;
  'request.created': (request: MoneyRequest) => void;
  'request.updated': (request: MoneyRequest) => void;
}
