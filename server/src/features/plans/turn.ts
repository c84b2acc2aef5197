import type { PlanReason } from '@wallet/core/contract';
import { HOUR_MS, later, MINUTE_MS } from '../../clock';
import type { Books } from '../../ledger/books';
import type { Origin, TransactionRow } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import type { SharedPayeeBook } from '../bills/payeeBook';
import type { PlanRate, RateReading } from '../fx/heldRates';
import { type Exchange, exchangeAt } from '../fx/pricing';
import { moneyOf } from '../messages/kinds';
import { settle, tell } from '../messages/tell';
import { paidTopic } from '../payouts/payouts';
import { type BlockedFacts, currencyOf, factsOf, moneyIn, type PlanFacts } from './facts';
import { planBlocked, planDone } from './messages';
import { estimateOf, fixedSideOf } from './outlook';
import { waitingOn } from './schedule';
import { aboutPlan, recordRun } from './steps';
import type { Obstacle, PlanRow, Progress, RunRow } from './tables';
import { balanceOf, exchanges, type WalletPlans } from './walletPlans';

export const RATES_DOWN_TOLD_AFTER_MS = HOUR_MS;
const RATE_ASKED_AGAIN_MS = 10 * MINUTE_MS;
const ANY_RATE = '0';
/** A bill that is short by more than this at the present rate need not wait for a held rate to say so. */
const PLAINLY_SHORT_PERCENT = 10n;

const REASONS: Partial<Record<Refusal['code'], PlanReason>> = {
  INSUFFICIENT_FUNDS: 'funds',
  DUPLICATE_PAYMENT: 'repeat',
  LIMIT: 'amountRefused',
  BILLER_GONE: 'billerGone',
};

/** One look at a locked wallet's due plans. */
export interface Pass extends WalletPlans {
  books: Books;
  payees: SharedPayeeBook;
  reading: RateReading | undefined;
  /** The payees that were looked up for this pass. */
  lookedUp: ReadonlySet<string>;
  /** What plans have paid in this pass, in order. */
  paid: TransactionRow[];
}

type Occurrence = Omit<Progress, 'waiting'>;
type Step = (terms: { exchange: Exchange | undefined; origin: Origin }) => TransactionRow;

/**
 * One plan's part in a pass. The plan starts it with no wait and no next time, so whatever it still waits for
 * must be said again.
 */
export class Turn {
  /** The plan as the pass found it. */
  readonly before: PlanRow;

  constructor(
    readonly pass: Pass,
    readonly plan: PlanRow,
  ) {
    this.before = { ...plan };
    Object.assign(plan, { progress: null, wakeAt: null, lookUpAt: null, wantsRate: null });
  }

  get runs(): RunRow[] {
    return this.pass.loaded.runsOf(this.plan);
  }

  get facts(): PlanFacts {
    return factsOf(this.plan, this.pass.accounts);
  }

  get rate(): PlanRate {
    const { reading, currencies, now } = this.pass;
    const [from, to] = [currencies.get(this.plan.fromCurrency), currencies.get(this.plan.toCurrency)];
    return reading?.forPlan(from, to, now) ?? { state: 'moving' };
  }

  /** The earliest time named wins. */
  wakeBy(time: Date): void {
    if (!this.plan.wakeAt || time < this.plan.wakeAt) this.plan.wakeAt = time;
  }

  record(run: Parameters<typeof recordRun>[3]): void {
    recordRun(this.pass.books, this.pass.loaded, this.plan, run);
  }

  /** Takes the step, records the occurrence and tells the user; or does none of it, and gives what is in the way. */
  pay(occurrence: string, amountMinor: bigint, step: Step): Obstacle | undefined {
    const { pass, plan } = this;
    const { books } = pass;
    if (books.statusOf(plan.userId) !== 'open') return { reason: 'walletHeld' };
    const rate = exchanges(plan) ? this.rate : undefined;
    if (rate && rate.state !== 'held')
      return this.plainShortfall(occurrence, amountMinor) ?? { reason: 'rate' };

    const paid = books.attempt(() =>
      step({
        exchange: rate && exchangeAt(rate.pair, fixedSideOf(plan), amountMinor),
        origin: { idempotencyKey: `${plan.id}:${occurrence}`, planId: plan.id },
      }),
    );
    if (paid instanceof Refusal) {
      const reason = REASONS[paid.code];
      if (!reason) throw new Error(`A plan's step was refused with ${paid.code}`, { cause: paid });
      return { reason, shortMinor: paid.details?.shortMinor };
    }
    paid.details = { ...paid.details, planKind: plan.kind };
    pass.paid.push(paid);
    this.record({ occurrence, outcome: 'paid', transactionId: paid.id });
    const debit = moneyOf(paid);
    tell(books, planDone, {
      userId: plan.userId,
      about: { ...aboutPlan(plan), transactionId: paid.id },
      facts: {
        plan: this.facts,
        debit,
        credit: moneyIn(plan.toCurrency, paid.counterAmountMinor) ?? debit,
        rate: paid.rate ?? undefined,
      },
    });
    return undefined;
  }

  /** Keeps the occurrence open, and arranges to be woken by money or a rate. The user is told once of each reason. */
  wait(next: Occurrence, obstacle: Obstacle, { quietly = false } = {}): void {
    const { pass, plan } = this;
    const { books, now } = pass;
    const earlier = waitingOn(this.before, next.occurrence);
    const same = earlier?.reason === obstacle.reason ? earlier : undefined;
    const since = same?.since ?? now.toISOString();
    let tellNow = !quietly;

    if (obstacle.reason === 'rate') {
      plan.wantsRate = ANY_RATE;
      const tellAt = later(new Date(since), RATES_DOWN_TOLD_AFTER_MS);
      tellNow = tellAt <= now && this.rate.state === 'down';
      if (!tellNow && !same?.told) this.wakeBy(tellAt > now ? tellAt : later(now, RATE_ASKED_AGAIN_MS));
    }
    if (obstacle.reason === 'funds')
      books.change(books.account(plan.userId, plan.accountId), { watched: true });
    if (tellNow && !same?.told) this.tellBlocked(next, obstacle, false);

    const { occurrence, date, payBy, amountMinor } = next;
    const waiting = { ...obstacle, since, told: tellNow || Boolean(same?.told) };
    plan.progress ??= { occurrence, date, payBy, amountMinor, waiting };
  }

  /** Gives the occurrence up. */
  passOver(missed: Occurrence, reason: PlanReason, { quietly = false } = {}): void {
    this.record({ occurrence: missed.occurrence, outcome: 'missed', reason });
    if (!quietly) this.tellBlocked(missed, { reason }, true);
  }

  /** Why an occurrence whose time has run out was not paid. */
  whyMissed(occurrence: string): PlanReason {
    return this.plan.status === 'paused'
      ? 'paused'
      : (waitingOn(this.before, occurrence)?.reason ?? 'tooLate');
  }

  /** Once the plan no longer waits, its messages ask for nothing. */
  settleIfFree(): void {
    const [was, is] = [this.before.progress, this.plan.progress];
    if (was?.waiting && !(is?.waiting && is.occurrence === was.occurrence))
      settle(this.pass.books, this.plan.userId, this.waitingTopic);
  }

  private get waitingTopic(): string {
    return `plan:${this.plan.id}`;
  }

  private plainShortfall(occurrence: string, amountMinor: bigint): Obstacle | undefined {
    const { pass, plan } = this;
    const debitMinor = plan.payeeId ? estimateOf(pass, plan, amountMinor)?.debitMinor : amountMinor;
    if (debitMinor === undefined) return undefined;
    const shortMinor = debitMinor - balanceOf(pass, plan);
    // One that was short stays so, or for that minute it would count as paying, and its reminder be cleared.
    const wasShort = waitingOn(this.before, occurrence)?.reason === 'funds';
    const doubtMinor = plan.payeeId && !wasShort ? (debitMinor * PLAINLY_SHORT_PERCENT) / 100n : 0n;
    return shortMinor > doubtMinor ? { reason: 'funds', shortMinor: Number(shortMinor) } : undefined;
  }

  private tellBlocked(about: Occurrence, { reason, shortMinor }: Obstacle, passedOver: boolean): void {
    const { plan } = this;
    const facts: BlockedFacts = {
      plan: this.facts,
      reason,
      passedOver,
      date: about.date,
      amount: moneyIn(currencyOf(plan), about.amountMinor),
      short: moneyIn(plan.fromCurrency, shortMinor),
    };
    const topics = [
      ...(passedOver ? [] : [this.waitingTopic]),
      ...(plan.payeeId ? [paidTopic(plan.payeeId)] : []),
    ];
    const asksNothing = reason === 'maybePaid' || (reason === 'rate' && !passedOver) || topics.length === 0;
    tell(this.pass.books, planBlocked, {
      userId: plan.userId,
      about: aboutPlan(plan),
      facts,
      once: `${plan.id}:${about.occurrence}:${passedOver ? 'passedOver' : reason}`,
      topics: asksNothing ? undefined : topics,
    });
  }
}
