import { groupBy, indexBy } from '../../db/table';
import type { Job } from '../../jobs';
import type { Bills } from '../bills/feature';
import { payeesById, type SavedPayee } from '../bills/payees';
import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import { NO_RATES } from '../fx/rateTable';
import { definePlanRun } from './runPlans';

const CHECK_EVERY_MS = 500;
const CLAIMED_AT_ONCE = 500;
/** For each of the two queues. */
const WALLETS_UNDER_WAY = 1500;
const FIRST_LEASE_SECONDS = 4;
const LONGEST_LEASE_SECONDS = 300;

/** Bills have a queue of their own, so that a slow biller network delays no payday. */
const QUEUES = { 'run bill plans': 'payee_id is not null', 'run conversion plans': 'payee_id is null' };

interface DuePlan {
  userId: string;
  payeeToLookUp: string | null;
  exchanges: boolean;
}

/** Leases due plans, and gives everything that is due in their wallets, since a wallet's plans run together. */
const claimFrom = (queue: string): string => `
  with claimed as (
    update plans set attempts = attempts + 1, next_attempt_at = now() + make_interval(
      secs => least(${FIRST_LEASE_SECONDS} * 2 ^ least(attempts, 20), ${LONGEST_LEASE_SECONDS}))
    where id = any (array(
      select id from plans where wake_at <= $1 and ${queue} and next_attempt_at <= now()
      order by wake_at limit $2 for no key update skip locked))
    returning user_id)
  select due.* from (select distinct user_id from claimed) as wallets, lateral (
    select user_id as "userId", case when status = 'active' and look_up_at <= $1 then payee_id end as "payeeToLookUp",
      status = 'active' and from_currency <> to_currency as exchanges
    from plans where user_id = wallets.user_id and (status <> 'ended' or wake_at is not null)
      and coalesce(wake_at <= $1, false)) as due`;

const END_LEASES = `
  update plans set attempts = 0, next_attempt_at = now() where id = any (array(
    select id from plans where user_id = $1 and wake_at <= $2 for no key update skip locked))`;

/** Finds the plans that are due, asks the providers what they need, and hands their wallets to the money path. */
export function startPlanWorker(context: Context, { bills, fx }: { bills: Bills; fx: Fx }): Job {
  const { db, clock, jobs } = context;
  const run = definePlanRun(context);

  async function runWallet(actorId: string, due: DuePlan[], payees: Map<string, SavedPayee>): Promise<void> {
    const toLookUp = new Set(due.flatMap(({ payeeToLookUp }) => payees.get(payeeToLookUp ?? '') ?? []));
    await Promise.all([...toLookUp].map((payee) => bills.lookUps.forPlan(payee)));
    const [reading, rates] = due.some(({ exchanges }) => exchanges)
      ? await Promise.all([fx.heldRates.read(), fx.rates.withoutDelay()])
      : [undefined, NO_RATES];
    const lookedUp = new Set([...toLookUp].map(({ id }) => id));
    (await run({ actorId, lookedUp, reading, rates })).unwrap();
  }

  const queues = Object.entries(QUEUES).map(([name, queue]) => {
    const claim = claimFrom(queue);
    // By wallet, whether it was claimed again meanwhile, as when its lease ran out during a slow look-up.
    const underWay = new Map<string, boolean>();
    const hasRoom = (): boolean => underWay.size + CLAIMED_AT_ONCE <= WALLETS_UNDER_WAY;

    const job = jobs.every(CHECK_EVERY_MS, name, async () => {
      if (!hasRoom()) return;
      const due = await db.query<DuePlan>(claim, [clock.now(), CLAIMED_AT_ONCE]);
      if (due.length >= CLAIMED_AT_ONCE) job.wake();
      const payeeIds = due.flatMap(({ payeeToLookUp }) => payeeToLookUp ?? []);
      const payees = indexBy(payeeIds.length > 0 ? await payeesById(db, payeeIds) : [], ({ id }) => id);
      for (const [userId, plans] of groupBy(due, (plan) => plan.userId)) {
        const again = underWay.has(userId);
        underWay.set(userId, again);
        if (!again) jobs.inBackground(name, seeThrough(userId, runWallet(userId, plans, payees)));
      }
    });

    async function seeThrough(userId: string, running: Promise<void>): Promise<void> {
      let claimedAgain;
      try {
        await running;
        claimedAgain = underWay.get(userId);
      } finally {
        underWay.delete(userId);
        if (underWay.size + CLAIMED_AT_ONCE === WALLETS_UNDER_WAY) job.wake();
      }
      if (claimedAgain) await db.query(END_LEASES, [userId, clock.now()]);
    }
    return job;
  });
  return { wake: () => queues.forEach((job) => job.wake()) };
}
