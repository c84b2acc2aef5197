import { z } from 'zod';
import * as field from './fields';
import { byId, page, read, write, type RouteTable } from './routeSpec';
import { transaction } from './transactions';

export const planReason = z
  .enum([
    'funds',
    'rate',
    'walletHeld',
    'aboveMaximum',
    'lookupFailed',
    'billUnknown',
    'noDueDate',
    'maybePaid',
    'repeat',
    'amountRefused',
    'billerGone',
    'paymentFailed',
    'doesNotFit',
    'paused',
    'tooLate',
  ])
  .describe(
    'Why a plan waits or did not pay. `rate`: no steady rate. `maybePaid`: the bill may already be paid. ' +
      '`repeat`: only the user can confirm this payment. `paymentFailed`: its own payment did not arrive. ' +
      '`doesNotFit`: too little was left of the wage. `tooLate`: its time had passed',
  );

const planEnding = z.enum([
  'user',
  'done',
  'expired',
  'payeeChanged',
  'payeeRemoved',
  'accountDeleted',
  'walletClosed',
]);

const planRun = z.object({
  id: field.id,
  outcome: z
    .enum(['paid', 'told', 'skipped', 'missed'])
    .describe('`told`: a target with no amount was reached. `skipped`: by the user. `missed`: see `reason`'),
  reason: planReason.optional(),
  at: field.instant,
  date: field.calendarDate.describe('The day of `at` in Chicago'),
  transaction: transaction.optional().describe('As it is now, so a paid bill may since have failed'),
});

const obstacle = z.object({
  reason: planReason,
  short: field.money.optional().describe('What the paying account lacks'),
});

/** What the next occurrence will do, as far as that is known. */
const outlook = {
  nextAt: field.instant.optional().describe('When it may next pay; in the past while it waits'),
  nextDate: field.calendarDate.optional().describe('The day of `nextAt` in Chicago'),
  nextAmountMinor: field.minor.optional().describe("In the plan's currency"),
  estimate: z
    .object({ debit: field.money, credit: field.money, clientRate: field.rate.optional() })
    .optional()
    .describe("At today's rate, or at the target. Absent if the amount or a needed rate is not known"),
  covered: z.boolean().optional().describe('Whether the account holds enough, after plans that pay sooner'),
  waiting: obstacle.optional().describe('What stops it from paying'),
};

const common = z.object({
  id: field.id,
  status: z.enum(['active', 'paused', 'ended']),
  currency: field.currencyCode.describe("Of its amounts: the biller's, or that of the account that pays"),
  createdAt: field.instant,
  ...outlook,
  skipsNext: z.boolean().optional().describe('Set while an occurrence that is not known yet will be skipped'),
  pausedBecause: z.literal('accountNotFound').optional(),
  endedBecause: planEnding.optional(),
  lastRun: planRun.optional(),
});

const ofBill = common.extend({
  payeeId: field.id,
  accountId: field.id,
  payee: z.object({
    billerName: z.string(),
    category: field.billCategory,
    accountLast4: z.string(),
    beneficiaryName: z.string().optional(),
  }),
});

const ofConversion = common.extend({
  fromAccountId: field.id,
  toAccountId: field.id.optional(),
  toCurrency: field.currencyCode,
  amountMinor: field.minor.optional(),
});

export const plan = z.discriminatedUnion('kind', [
  ofBill.extend({ kind: z.literal('autopay'), maxMinor: field.minor }),
  ofBill.extend({
    kind: z.literal('scheduledBill'),
    amountMinor: field.minor,
    date: field.calendarDate.describe('As given; a monthly plan keeps its day of the month'),
    monthly: z.boolean(),
  }),
  ofConversion.extend({ kind: z.literal('targetRate'), targetRate: field.rate, endsOn: field.calendarDate }),
  ofConversion.extend({ kind: z.literal('payday'), percent: z.int().optional() }),
]);

const targetRate = z
  .string()
  .regex(/^(?=.*[1-9])\d{1,10}(\.\d{1,8})?$/, 'Must be a rate above 0, with at most 8 decimals')
  .describe('A client rate');
const percent = z.int().min(1).max(100);
const billAccounts = { payeeId: field.id, accountId: field.id };
const destination = { toAccountId: field.id.optional(), toCurrency: field.currencyCode.optional() };

const newPlan = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('autopay'), ...billAccounts, maxMinor: field.positiveMinor }),
  z.object({
    kind: z.literal('scheduledBill'),
    ...billAccounts,
    amountMinor: field.positiveMinor,
    date: field.calendarDate.describe('From today to a year ahead'),
    monthly: z.boolean().optional(),
  }),
  z.object({
    kind: z.literal('targetRate'),
    fromAccountId: field.id,
    ...destination,
    targetRate,
    amountMinor: field.positiveMinor.nullish().describe('With none, the plan only tells'),
  }),
  z.object({
    kind: z.literal('payday'),
    ...destination,
    amountMinor: field.positiveMinor.nullish(),
    percent: percent.nullish(),
  }),
]);

const planChanges = z
  .object({
    status: z.enum(['active', 'paused']),
    accountId: field.id,
    maxMinor: field.positiveMinor,
    amountMinor: field.positiveMinor.nullable(),
    date: field.calendarDate,
    monthly: z.boolean(),
    fromAccountId: field.id,
    ...destination,
    targetRate,
    percent: percent.nullable(),
  })
  .partial();

const planPreview = z.object({
  ...outlook,
  currency: field.currencyCode,
  paysAtOnce: z.boolean().describe('Whether it is due now, with nothing known in its way'),
  businessDaysBeforeDue: z.int().optional().describe('When autopay pays'),
  endsOn: field.calendarDate.optional().describe('Of a target'),
  terms: z.array(z.string()).describe("The paragraphs that are mailed, in the user's language"),
});

export type Plan = z.infer<typeof plan>;
export type PlanKind = Plan['kind'];
export type PlanReason = z.infer<typeof planReason>;
export type PlanEnding = z.infer<typeof planEnding>;
export type PlanRun = z.infer<typeof planRun>;
export type PlanPreview = z.infer<typeof planPreview>;
export type NewPlan = z.infer<typeof newPlan>;
export type PlanChanges = z.infer<typeof planChanges>;

export const planRoutes = {
  'GET /plans': { ...read, summary: 'The plans that have not ended', reply: field.listOf(plan) },
  'GET /plans/{id}': { ...read, summary: 'One plan, ended or not', params: byId, reply: plan },
  'GET /plans/{id}/runs': {
    ...read,
    summary: 'What a plan did or could not do',
    params: byId,
    query: z.object(page),
    reply: field.listOf(planRun),
  },
  'POST /plans/preview': {
    ...read,
    summary: 'What a plan would do; with `planId`, what that plan would do on these terms',
    query: z.object({ planId: field.id.optional() }),
    body: newPlan,
    reply: planPreview,
  },
  'POST /plans': { ...write, summary: 'Set up a plan, and mail its terms', body: newPlan, reply: plan },
  'PATCH /plans/{id}': {
    ...write,
    summary: "Pause or resume a plan, or change fields of its kind (null removes a target's amount)",
    params: byId,
    body: planChanges,
    reply: plan,
  },
  'POST /plans/{id}/skip': {
    ...write,
    summary: 'Leave out the next occurrence; a plan that has only one ends',
    params: byId,
    reply: plan,
  },
  'DELETE /plans/{id}': { ...write, summary: 'End a plan', params: byId, reply: plan },
} as const satisfies RouteTable;
