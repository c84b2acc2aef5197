// What a user can do to a plan that exists.
import type { PlanChanges } from '@wallet/core/contract';
import type { Books } from '../../ledger/books';
import { TARGET_OCCURRENCE } from './kinds/targetRate';
import { nextScheduled, openBill } from './schedule';
import { endPlan, leaveDate, recordRun } from './steps';
import type { PlanRow } from './tables';
import { withTerms } from './terms';
import { positionOf, type WalletPlans } from './walletPlans';

/** A copy with the changes. A plan can be paused or resumed whatever has become of its terms. */
export function changed(wallet: WalletPlans, before: PlanRow, { status, ...terms }: PlanChanges): PlanRow {
  const plan = Object.keys(terms).length > 0 ? withTerms(wallet, before, terms) : { ...before };
  if (!status || status === plan.status) return plan;
  return {
    ...plan,
    status,
    pausedBecause: null,
    activeSince: status === 'active' ? wallet.now : plan.activeSince,
  };
}

const TERMS = [
  'accountId',
  'toAccountId',
  'toCurrency',
  'amountMinor',
  'percent',
  'targetRate',
  'date',
  'monthly',
] as const;

export const termsDiffer = (a: PlanRow, b: PlanRow): boolean => TERMS.some((term) => a[term] !== b[term]);

export function skipNext(books: Books, wallet: WalletPlans, plan: PlanRow): void {
  const runs = wallet.loaded.runsOf(plan);
  const skip = (occurrence: string): void =>
    recordRun(books, wallet.loaded, plan, { occurrence, outcome: 'skipped' });
  if (plan.kind === 'targetRate') {
    skip(TARGET_OCCURRENCE);
    return endPlan(plan, 'user');
  }
  if (plan.kind === 'scheduledBill') {
    const next = nextScheduled(plan, runs, wallet.now);
    if (!next) return;
    skip(next.occurrence);
    return leaveDate(plan, next.occurrence, 'user');
  }
  const bill = plan.kind === 'autopay' && !plan.skipsNext && openBill(plan, runs, positionOf(wallet, plan));
  if (bill) skip(bill.occurrence);
  else plan.skipsNext = true;
}
