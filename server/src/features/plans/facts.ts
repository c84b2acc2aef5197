import type { Money, PlanKind, PlanReason } from '@wallet/core/contract';
import { DAY_MS, later, operatorDay } from '../../clock';
import { type AccountRow, subAccountName } from '../../ledger/accounts';
import type { PlanPayee, PlanRow } from './tables';

const TARGET_LASTS_MS = 30 * DAY_MS;

interface AccountFacts {
  currency: string;
  accountName?: string | undefined;
}

/** A plan as its messages describe it. Messages store these, so fields may be added but not changed. */
export interface PlanFacts {
  kind: PlanKind;
  from: AccountFacts;
  to: AccountFacts;
  payee?: PlanPayee | undefined;
  /** Autopay's is its maximum. */
  amount?: Money | undefined;
  percent?: number | undefined;
  targetRate?: string | undefined;
  date?: string | undefined;
  /** Of a monthly bill. */
  dayOfMonth?: number | undefined;
  endsOn?: string | undefined;
}

export interface TermsFacts {
  plan: PlanFacts;
  changed: boolean;
  businessDaysBeforeDue?: number | undefined;
  next?: { date?: string | undefined; atOnce: boolean; debit: Money; credit: Money } | undefined;
}

export interface UpcomingFacts {
  plan: PlanFacts;
  date: string;
  amount: Money;
  /** Only across currencies. */
  estimate?: Money | undefined;
  short?: Money | undefined;
}

export interface DoneFacts {
  plan: PlanFacts;
  debit: Money;
  credit: Money;
  rate?: string | undefined;
}

export interface BlockedFacts {
  plan: PlanFacts;
  reason: PlanReason | 'accountNotFound';
  /** Whether the occurrence is over, so that the plan will not try it again. */
  passedOver: boolean;
  date?: string | undefined;
  amount?: Money | undefined;
  short?: Money | undefined;
}

export interface TargetFacts {
  plan: PlanFacts;
  rate?: string;
}

export function currencyOf({ payeeId, fromCurrency, toCurrency }: PlanRow): string {
  return payeeId ? toCurrency : fromCurrency;
}

export function moneyIn(
  currency: string,
  amountMinor: bigint | number | null | undefined,
): Money | undefined {
  return amountMinor == null ? undefined : { amountMinor: Number(amountMinor), currency };
}

export const targetEndsAt = ({ createdAt }: PlanRow): Date => later(createdAt, TARGET_LASTS_MS);

export const targetEndsOn = (plan: PlanRow): string => operatorDay(targetEndsAt(plan));

export const dayOfMonth = (date: string): number => Number(date.slice(-2));

export function factsOf(plan: PlanRow, accounts: AccountRow[]): PlanFacts {
  const accountFacts = (accountId: string | null, currency: string): AccountFacts => {
    const account = accounts.find(({ id }) => id === accountId);
    return { currency, accountName: account && subAccountName(account) };
  };
  return {
    kind: plan.kind,
    from: accountFacts(plan.accountId, plan.fromCurrency),
    to: accountFacts(plan.toAccountId, plan.toCurrency),
    payee: plan.payee ?? undefined,
    amount: moneyIn(currencyOf(plan), plan.amountMinor),
    percent: plan.percent ?? undefined,
    targetRate: plan.targetRate ?? undefined,
    date: plan.dueOn ?? undefined,
    dayOfMonth: plan.monthly && plan.date ? dayOfMonth(plan.date) : undefined,
    endsOn: plan.kind === 'targetRate' ? targetEndsOn(plan) : undefined,
  };
}
