// What bills asks of plans, and what it tells them.
import type { PlannedPayment } from '@wallet/core/contract';
import { addDays } from '../../calendar';
import { operatorDay } from '../../clock';
import { groupBy } from '../../db/table';
import type { Books } from '../../ledger/books';
import type { BillHooks } from '../bills/hooks';
import type { Position } from '../bills/position';
import { tell } from '../messages/tell';
import { factsOf } from './facts';
import { planBlocked } from './messages';
import { dateAfter, nextAutopay, nextBill, waitingOn } from './schedule';
import { aboutPlan, endPlan, resumeTopic, wake } from './steps';
import type { PlanRow, RunRow } from './tables';
import { LoadedPlans } from './walletPlans';

const PLANNED_DAYS = 30;

function plannedBy(plan: PlanRow, runs: RunRow[], position: Position, now: Date): PlannedPayment[] {
  const next = plan.status === 'active' ? nextBill(plan, runs, position, now) : undefined;
  if (!next?.date || !next.amountMinor) return [];
  // A look-up that has failed stops nothing until the user has had to be told.
  const isBlocked =
    waitingOn(plan, next.occurrence)?.told || (next.obstacle && next.obstacle.reason !== 'lookupFailed');
  const today = operatorDay(now);
  const { id: planId, accountId } = plan;
  const payment = { planId, accountId, amountMinor: next.amountMinor };
  return [isBlocked ? null : next.date, dateAfter(plan, next.date)].flatMap((date) =>
    date && (plan.kind === 'autopay' || date <= addDays(today, PLANNED_DAYS))
      ? {
          ...payment,
          kind: plan.kind === 'autopay' ? plan.kind : 'scheduledBill',
          date: date < today ? today : date,
        }
      : [],
  );
}

/** Without this, each day's look-up would run every autopay. */
function hasNews(plan: PlanRow, runs: RunRow[], position: Position): boolean {
  const { progress } = plan;
  if (progress?.waiting) return true;
  if (plan.kind !== 'autopay') return false;
  const next = nextAutopay(plan, runs, position);
  return (
    next?.occurrence !== progress?.occurrence ||
    next?.date !== progress?.date ||
    next?.amountMinor !== progress?.amountMinor ||
    (plan.status === 'active' && next?.obstacle !== undefined)
  );
}

function pauseForUnknownAccount(books: Books, plan: PlanRow): void {
  Object.assign(plan, { status: 'paused', pausedBecause: 'accountNotFound' });
  wake(books, plan);
  tell(books, planBlocked, {
    userId: plan.userId,
    about: aboutPlan(plan),
    facts: {
      plan: factsOf(plan, books.accountsOf(plan.userId)),
      reason: 'accountNotFound',
      passedOver: false,
    },
    topics: [resumeTopic(plan)],
  });
}

export const billHooks: BillHooks = {
  async planned(db, userIds) {
    const loaded = await LoadedPlans.read(db, userIds);
    const byPayee = groupBy(loaded.all, ({ payeeId }) => payeeId);
    return (position, now) =>
      (byPayee.get(position.payee.id) ?? [])
        .flatMap((plan) => plannedBy(plan, loaded.runsOf(plan), position, now))
        .sort((a, b) => a.date.localeCompare(b.date));
  },

  async events(tx, userIds) {
    const loaded = await LoadedPlans.read(tx, userIds);
    const toPayee = (userId: string, id: string | null): PlanRow[] =>
      loaded.of(userId).filter(({ payeeId, status }) => payeeId === id && status !== 'ended');
    return {
      reviewed(books, position) {
        for (const plan of toPayee(position.payee.userId, position.payee.id))
          if (hasNews(plan, loaded.runsOf(plan), position)) wake(books, plan);
      },
      payeeEnded(books, payee, how) {
        for (const plan of toPayee(payee.userId, payee.id)) {
          endPlan(plan, how === 'removed' ? 'payeeRemoved' : 'payeeChanged');
          wake(books, plan);
        }
      },
      refunded(books, { userId, counterpartyId, planId, details }) {
        const plan = toPayee(userId, counterpartyId).find(({ id }) => id === planId);
        if (plan?.status === 'active' && details.failureReason === 'ACCOUNT_NOT_FOUND')
          pauseForUnknownAccount(books, plan);
      },
    };
  },
};
