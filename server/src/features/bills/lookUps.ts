import { MAX_PAYEES } from '@wallet/core/limits';
import PQueue from 'p-queue';
import { batched, batchedLookup } from '../../db/batcher';
import type { Job } from '../../jobs';
import { ProviderBusy, ProviderError } from '../../providers/types';
import type { Context } from '../context';
import { partsOfBillerAccount } from '../payouts/payouts';
import { workWithinShare } from '../payouts/share';
import { type LookUp, recordLookUps } from './lookUpRecords';
import type { Answer } from './sightings';

/** Each kind of caller has its own share of the network, so none can starve another. */
const CALLS_AT_ONCE = { oneUser: 4, users: 256, plans: 128, due: 64 };
const WAITING_FOR_ONE_USER = MAX_PAYEES;
const LONGEST_WAIT_MS = 5_000;
const LEASE_SECONDS = 10;

const CLAIM_DUE = `
    update due_lookups set next_attempt_at = now() + interval '${LEASE_SECONDS} seconds'
    where id = any (array(
      select id from due_lookups where due_at <= $1 and next_attempt_at <= now()
      order by due_at limit $2 for no key update skip locked))
    returning biller_account as "billerAccount"`;

interface Target {
  billerAccount: string;
}

/** Asks the network what biller accounts owe, and stores the answers for everyone who pays them. */
export class LookUps {
  private readonly byUser = new Map<string, PQueue>();
  private readonly forUsers = new PQueue({ concurrency: CALLS_AT_ONCE.users });
  private readonly forPlans = new PQueue({ concurrency: CALLS_AT_ONCE.plans });
  private readonly dueUnderWay = new Map<string, Promise<void>>();
  private readonly findCurrency = batchedLookup(
    (ids) =>
      this.context.db.query<{ id: string; currency: string }>(
        `select id, record ->> 'currency' as currency from billers where id = any ($1::text[])`,
        [ids],
      ),
    ({ id }) => id,
  );
  private readonly record = batched<LookUp, void>(
    async (lookUps) => {
      if (await this.context.db.transaction((tx) => recordLookUps(tx, lookUps))) this.reviews.wake();
      return [];
    },
    { lanes: 1, ownerOf: ({ billerAccount }) => billerAccount },
  );

  constructor(
    private readonly context: Context,
    private readonly reviews: Job,
  ) {
    const { jobs, db, clock } = context;
    workWithinShare<Target>(jobs, {
      names: ['claim look-ups', 'look-up'],
      callsAtOnce: CALLS_AT_ONCE.due,
      claim: (limit) => db.query(CLAIM_DUE, [clock.now(), limit]),
      work: (target) => this.becauseDue(target),
    });
  }

  /** Gives false if the user's turn did not come in time, so that the network was not asked. */
  async forUser(userId: string, target: Target): Promise<boolean> {
    const own = this.byUser.get(userId) ?? this.queueFor(userId);
    if (own.size >= WAITING_FOR_ONE_USER) return false;
    const giveUpAtMs = performance.now() + LONGEST_WAIT_MS;
    const inTurn = async (): Promise<boolean> => {
      if (performance.now() > giveUpAtMs) return false;
      await this.lookUp(target);
      return true;
    };
    return own.add(() => this.forUsers.add(inTurn));
  }

  /** The caller bounds how many wait. A failure of the network is stored as the answer. */
  forPlan(target: Target): Promise<void> {
    return this.forPlans.add(() => this.lookUp(target));
  }

  private queueFor(userId: string): PQueue {
    const queue = new PQueue({ concurrency: CALLS_AT_ONCE.oneUser });
    this.byUser.set(userId, queue);
    return queue.once('idle', () => this.byUser.delete(userId));
  }

  /** Several rows may be due for one account. While the network rests they stay due, with nothing stored. */
  private becauseDue(target: Target): Promise<void> {
    const { billerAccount } = target;
    const underWay =
      this.dueUnderWay.get(billerAccount) ??
      this.lookUp(target, { waitIfBusy: true }).finally(() => this.dueUnderWay.delete(billerAccount));
    this.dueUnderWay.set(billerAccount, underWay);
    return underWay;
  }

  private async lookUp({ billerAccount }: Target, { waitIfBusy = false } = {}): Promise<void> {
    const askedAt = this.context.clock.now();
    const answer = await this.ask(billerAccount).catch((error: unknown) => {
      if (!(error instanceof ProviderError) || (waitIfBusy && error instanceof ProviderBusy)) throw error;
      return 'failed' as const;
    });
    await this.record({ billerAccount, answer, askedAt });
  }

  private async ask(billerAccount: string): Promise<Answer> {
    const { billerId, accountNumber } = partsOfBillerAccount(billerAccount);
    const due = await this.context.providers.billers.amountDue(billerId, accountNumber);
    if (!due) return 'unknown';
    return due.currency === (await this.findCurrency(billerId))?.currency ? due : 'failed';
  }
}
