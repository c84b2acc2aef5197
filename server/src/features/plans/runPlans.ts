import { rateText } from '@wallet/core/rates';
import { groupBy } from '../../db/table';
import type { Command, Execute } from '../../ledger/moneyPath';
import { lockSharedPayeeBook, SharedPayeeBook } from '../bills/payeeBook';
import type { Context } from '../context';
import type { RateReading } from '../fx/heldRates';
import type { RateTable } from '../fx/rateTable';
import { settle } from '../messages/tell';
import { reviewPayee } from '../payouts/aftermath';
import { runAutopay } from './kinds/autopay';
import { runPaydays } from './kinds/payday';
import { runScheduledBill } from './kinds/scheduledBill';
import { runTarget } from './kinds/targetRate';
import { midRateOf } from './outlook';
import { announcePlans, resumeTopic } from './steps';
import { type OpenPayday, openPaydaysOf, type PlanRow, savePlans } from './tables';
import { type Pass, Turn } from './turn';
import { LoadedPlans, positionOf } from './walletPlans';

/** A wallet to look at, with what was fetched for it beforehand. */
export interface Prepared extends Command {
  lookedUp: ReadonlySet<string>;
  reading: RateReading | undefined;
  rates: RateTable;
}

const isBlocked = ({ progress }: PlanRow): boolean => Boolean(progress?.waiting?.told);

function finish(turn: Turn): void {
  const { pass, plan, before } = turn;
  const { books } = pass;
  if (plan.status === 'ended')
    Object.assign(plan, { progress: null, wakeAt: null, lookUpAt: null, wantsRate: null });
  if (plan.status === 'ended' && plan.pausedBecause) settle(books, plan.userId, resumeTopic(plan));
  turn.settleIfFree();
  books.write(savePlans, plan);
  announcePlans(books, plan.userId);

  // Reminders count on plans, so they must hear of one that will not pay after all, unless its payee is gone.
  const [latest] = turn.runs;
  const gaveUp = latest?.createdAt === books.now && latest.outcome !== 'paid';
  const lostItsAccount = before.endedBecause === 'accountDeleted';
  if (plan.payeeId && (gaveUp || lostItsAccount || isBlocked(plan) !== isBlocked(before)))
    books.attempt(() => reviewPayee(books, positionOf(pass, plan).payee));
}

/** Bills go first, the one whose day came first ahead; then payday plans; then targets. */
function runDuePlans(pass: Pass, paydays: OpenPayday[]): void {
  for (const plan of pass.plans) {
    const midRate = midRateOf(pass, plan);
    if (midRate) plan.lastMidRate = rateText(midRate);
  }
  const isDue = ({ wakeAt }: PlanRow): boolean => wakeAt !== null && wakeAt <= pass.now;
  const isPayday = pass.plans.some((plan) => plan.kind === 'payday' && isDue(plan));
  const turns = pass.plans
    .filter((plan) => isDue(plan) || (isPayday && plan.kind === 'payday'))
    .map((plan) => new Turn(pass, plan));
  const live = turns.filter(({ plan }) => plan.status !== 'ended');

  const dayOf = ({ before }: Turn): string => before.progress?.date ?? before.dueOn ?? '9999';
  for (const turn of live.toSorted((a, b) => dayOf(a).localeCompare(dayOf(b)))) {
    if (turn.plan.kind === 'autopay') runAutopay(turn);
    if (turn.plan.kind === 'scheduledBill') runScheduledBill(turn);
  }
  if (isPayday) runPaydays(pass, live, paydays);
  for (const turn of live) if (turn.plan.kind === 'targetRate') runTarget(turn);
  turns.forEach(finish);
}

/** Runs whatever is due in a wallet, in one commit. What is due is read under its lock, so a repeat does nothing. */
export function definePlanRun({ money, clock, currencies }: Context): Execute<Prepared, void> {
  return money.define({
    async load(tx, wallets: Prepared[]) {
      const userIds = wallets.map(({ actorId }) => actorId);
      const [loaded, paydays] = await Promise.all([
        LoadedPlans.read(tx, userIds),
        openPaydaysOf(tx, userIds),
      ]);
      const { payeeIds } = loaded;
      const payees =
        payeeIds.length > 0
          ? await lockSharedPayeeBook(tx, payeeIds, clock.now())
          : new SharedPayeeBook([], [], []);
      return { loaded, payees, paydays: groupBy(paydays, ({ userId }) => userId) };
    },
    decide({ actorId, ...fetched }, books, { loaded, payees, paydays }) {
      const wallet = { now: books.now, plans: loaded.of(actorId), accounts: books.accountsOf(actorId) };
      runDuePlans(
        { ...fetched, ...wallet, books, loaded, payees, currencies, paid: [] },
        paydays.get(actorId) ?? [],
      );
    },
  });
}
