// Plans as the API gives them. Pure.
import type { Plan, PlanPreview, PlanRun } from '@wallet/core/contract';
import { clientRateOf, rateFromText, rateText } from '@wallet/core/rates';
import { operatorDay } from '../../clock';
import { toTransaction, type TransactionRow } from '../../ledger/transactions';
import { found } from '../../refusal';
import { currencyOf, factsOf, moneyIn, targetEndsOn, type TermsFacts } from './facts';
import { midRateOf, type Outlook } from './outlook';
import { businessDaysBeforeDue, morningOf } from './schedule';
import type { PlanRow, RunRow } from './tables';
import { positionOf, type WalletPlans } from './walletPlans';

type Preview = Omit<PlanPreview, 'terms'>;
type ShownOutlook = Omit<Preview, 'paysAtOnce'>;

export function toRun(run: RunRow, transactions: Map<string, TransactionRow>): PlanRun {
  const transaction = transactions.get(run.transactionId ?? '');
  return {
    id: run.id,
    outcome: run.outcome,
    reason: run.reason ?? undefined,
    at: run.createdAt.toISOString(),
    date: operatorDay(run.createdAt),
    transaction: transaction && toTransaction(transaction),
  };
}

function shown(plan: PlanRow, { date, amountMinor, estimate, shortMinor, waiting }: Outlook): ShownOutlook {
  return {
    currency: currencyOf(plan),
    nextAt: date && morningOf(date).toISOString(),
    nextDate: date,
    nextAmountMinor: amountMinor,
    estimate: estimate && {
      debit: { amountMinor: Number(estimate.debitMinor), currency: plan.fromCurrency },
      credit: { amountMinor: Number(estimate.creditMinor), currency: plan.toCurrency },
      clientRate: estimate.clientRate ? rateText(estimate.clientRate) : undefined,
    },
    covered: shortMinor === undefined ? undefined : shortMinor === 0n,
    waiting: waiting && { reason: waiting.reason, short: moneyIn(plan.fromCurrency, waiting.shortMinor) },
  };
}

export function toPlan(plan: PlanRow, outlook: Outlook | undefined, lastRun: PlanRun | undefined): Plan {
  const { id, kind, status, accountId, toCurrency } = plan;
  const amountMinor = plan.amountMinor === null ? undefined : Number(plan.amountMinor);
  const common = {
    id,
    status,
    createdAt: plan.createdAt.toISOString(),
    ...shown(plan, outlook ?? {}),
    skipsNext: (status !== 'ended' && plan.skipsNext) || undefined,
    pausedBecause: (status === 'paused' && plan.pausedBecause) || undefined,
    endedBecause: plan.endedBecause ?? undefined,
    lastRun,
  };
  if (kind === 'autopay' || kind === 'scheduledBill') {
    const bill = { ...common, payeeId: found(plan.payeeId), accountId, payee: found(plan.payee) };
    return kind === 'autopay'
      ? { ...bill, kind, maxMinor: found(amountMinor) }
      : { ...bill, kind, amountMinor: found(amountMinor), date: found(plan.date), monthly: plan.monthly };
  }
  const conversion = {
    ...common,
    fromAccountId: accountId,
    toAccountId: plan.toAccountId ?? undefined,
    toCurrency,
    amountMinor,
  };
  return kind === 'payday'
    ? { ...conversion, kind, percent: plan.percent ?? undefined }
    : { ...conversion, kind, targetRate: found(plan.targetRate), endsOn: targetEndsOn(plan) };
}

export function toPreview(wallet: WalletPlans, plan: PlanRow, outlook: Outlook = {}): Preview {
  const { date, shortMinor } = outlook;
  const midRate = midRateOf(wallet, plan);
  const isDue = plan.targetRate
    ? midRate !== undefined &&
      clientRateOf(midRate) >= rateFromText(plan.targetRate) &&
      plan.status === 'active'
    : date !== undefined && morningOf(date) <= wallet.now;
  const short =
    isDue && shortMinor ? { reason: 'funds' as const, shortMinor: Number(shortMinor) } : undefined;
  const waiting = outlook.waiting ?? short;
  return {
    ...shown(plan, { ...outlook, waiting }),
    paysAtOnce: isDue && (!waiting || waiting.reason === 'rate'),
    businessDaysBeforeDue:
      plan.kind === 'autopay' ? businessDaysBeforeDue(positionOf(wallet, plan).payee.biller) : undefined,
    endsOn: plan.targetRate ? targetEndsOn(plan) : undefined,
  };
}

export function termsFactsOf(
  wallet: WalletPlans,
  plan: PlanRow,
  preview: Preview,
  changed: boolean,
): TermsFacts {
  const { estimate, paysAtOnce: atOnce, nextDate, waiting, businessDaysBeforeDue: days } = preview;
  return {
    plan: factsOf(plan, wallet.accounts),
    changed,
    businessDaysBeforeDue: days,
    next: estimate && {
      debit: estimate.debit,
      credit: estimate.credit,
      atOnce,
      date: waiting ? undefined : nextDate,
    },
  };
}
