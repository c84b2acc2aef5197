// Changes to a plan that its runs, its routes and other features' events share.
import type { PlanEnding } from '@wallet/core/contract';
import { newId } from '../../db/ids';
import { tableWriter } from '../../db/table';
import type { AccountRow } from '../../ledger/accounts';
import type { Books } from '../../ledger/books';
import type { About } from '../messages/tables';
import { dateAfter } from './schedule';
import { type PlanRow, planRuns, type RunRow, savePlans } from './tables';
import type { LoadedPlans } from './walletPlans';

export function aboutPlan({ id, payeeId, payee }: PlanRow): About {
  return { planId: id, payeeId: payeeId ?? undefined, category: payee?.category };
}

/** Settled when a plan that paused itself is resumed or ends. */
export const resumeTopic = ({ id }: PlanRow): string => `resume:${id}`;

export const isShort = ({ progress }: PlanRow): boolean => progress?.waiting?.reason === 'funds';

export const announcePlans = (books: Books, userId: string): void =>
  books.announce([userId, 'wallet.changed', 'plans']);

/** Saves the plan, to be run just after this commit. */
export function wake(books: Books, plan: PlanRow): void {
  // One commit may have several reasons to, and the row is read only when the books are saved.
  if (plan.wakeAt === books.now) return;
  plan.wakeAt = books.now;
  books.write(savePlans, plan);
}

export function endPlan(plan: PlanRow, why: PlanEnding): void {
  Object.assign(plan, { status: 'ended', endedBecause: why });
}

export function recordRun(
  books: Books,
  loaded: LoadedPlans,
  plan: PlanRow,
  run: Pick<RunRow, 'occurrence' | 'outcome'> & Partial<Pick<RunRow, 'reason' | 'transactionId'>>,
): void {
  const row = {
    id: newId(),
    planId: plan.id,
    reason: null,
    transactionId: null,
    createdAt: books.now,
    ...run,
  };
  books.write(planRuns.insert, row);
  loaded.runsOf(plan).unshift(row);
}

/** Moves a scheduled bill past this date. One that has no other ends. */
export function leaveDate(plan: PlanRow, date: string, ending: PlanEnding): void {
  plan.dueOn = dateAfter(plan, date);
  if (!plan.dueOn) endPlan(plan, ending);
}

interface Sweep {
  userId: string;
  accountId: string | null;
  ending: PlanEnding | null;
  at: Date;
}

/** For commands that have not read the plans. Each is run once more, which tidies up after one that has ended. */
const sweepPlans = tableWriter<Sweep>(
  'plans',
  `update plans set wake_at = sweep.at, ended_because = ending,
     status = case when ending is null then status else 'ended' end
   from unnest($1::uuid[], $2::uuid[], $3::text[], $4::timestamptz[]) as sweep (user_id, account_id, ending, at)
   where plans.user_id = sweep.user_id and status <> 'ended'
     and (sweep.account_id is null or sweep.account_id in (plans.account_id, to_account_id))`,
  (rows) => (['userId', 'accountId', 'ending', 'at'] as const).map((field) => rows.map((row) => row[field])),
);

export function endPlansOfAccount(books: Books, { id, userId }: AccountRow): void {
  books.write(sweepPlans, { userId, accountId: id, ending: 'accountDeleted', at: books.now });
}

export function endPlansOfWallet(books: Books, userId: string): void {
  books.write(sweepPlans, { userId, accountId: null, ending: 'walletClosed', at: books.now });
}

/** For when a hold is released. */
export function wakePlansOfWallet(books: Books, userId: string): void {
  books.write(sweepPlans, { userId, accountId: null, ending: null, at: books.now });
}
