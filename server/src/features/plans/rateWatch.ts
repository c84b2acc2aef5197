import type { Currency } from '@wallet/core/money';
import { rateText } from '@wallet/core/rates';
import { later } from '../../clock';
import type { Job } from '../../jobs';
import type { Context } from '../context';
import type { HeldRates } from '../fx/heldRates';
import { tellIn } from '../messages/tell';
import { factsOf } from './facts';
import { planBlocked } from './messages';
import { aboutPlan } from './steps';
import { type PlanRow, plans } from './tables';
import { RATES_DOWN_TOLD_AFTER_MS } from './turn';

const AT_ONCE = 1000;
const ROUNDS_A_TICK = 10;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

type WatchedPair = Record<'from' | 'to', Currency>;

const WANTS_PAIR = 'from_currency = $1 and to_currency = $2 and wants_rate is not null';

/** Wakes the plans whose rate has held. Each tick costs one indexed look for each pair, however many wait. */
export class RateWatch {
  private readonly outages = new Map<string, { since: Date; told: boolean }>();

  constructor(
    private readonly context: Context,
    private readonly heldRates: HeldRates,
    private readonly worker: Job,
  ) {}

  async look(): Promise<void> {
    const pairs = await this.wantedPairs();
    const nameOf = ({ from, to }: WatchedPair): string => `${from.code} ${to.code}`;
    for (const name of this.outages.keys()) if (!pairs.map(nameOf).includes(name)) this.outages.delete(name);
    if (pairs.length === 0) return;

    const reading = await this.heldRates.read();
    const now = this.context.clock.now();
    for (const pair of pairs) {
      const rate = reading.forPlan(pair.from, pair.to, now);
      if (rate.state === 'held') await this.wakeMet(pair, rate.lowestClientRate, now);
      if (rate.state !== 'down') {
        this.outages.delete(nameOf(pair));
        continue;
      }
      const outage = this.outages.get(nameOf(pair)) ?? { since: now, told: false };
      this.outages.set(nameOf(pair), outage);
      if (outage.told || now < later(outage.since, RATES_DOWN_TOLD_AFTER_MS)) continue;
      await this.tellTargets(pair, now);
      outage.told = true;
    }
  }

  private async wantedPairs(): Promise<WatchedPair[]> {
    const { db, currencies } = this.context;
    const wanted = await db.query<Record<'from' | 'to', string>>(
      `select sold as "from", bought as "to" from unnest($1::text[]) as sold, unnest($1::text[]) as bought,
       lateral (select from plans where from_currency = sold and to_currency = bought and wants_rate is not null
                order by wants_rate limit 1) as first`,
      [currencies.all.map(({ code }) => code)],
    );
    return wanted.map(({ from, to }) => ({ from: currencies.get(from), to: currencies.get(to) }));
  }

  private async wakeMet(
    { from, to }: WatchedPair,
    clientRate: bigint,
    now: Date,
    rounds = ROUNDS_A_TICK,
  ): Promise<void> {
    if (rounds === 0) return;
    const woken = await this.context.db.query(
      `update plans set wants_rate = null, wake_at = least(wake_at, $4) where id = any (array(
         select id from plans where ${WANTS_PAIR} and wants_rate <= $3::numeric
         order by wants_rate limit ${AT_ONCE} for no key update skip locked))
       returning id`,
      [from.code, to.code, rateText(clientRate), now],
    );
    if (woken.length > 0) this.worker.wake();
    if (woken.length === AT_ONCE) await this.wakeMet({ from, to }, clientRate, now, rounds - 1);
  }

  /** Other plans count the hour themselves. A target is told once in its life, so no outage rewrites them all. */
  private async tellTargets({ from, to }: WatchedPair, now: Date): Promise<void> {
    const { db } = this.context;
    for (let after = { wantsRate: '0', id: FIRST_ID }; ;) {
      const targets = await db.query<PlanRow & { wantsRate: string }>(
        `${plans.select} where ${WANTS_PAIR} and (wants_rate, id) > ($3::numeric, $4) and kind = 'targetRate'
           and status = 'active' order by wants_rate, id limit ${AT_ONCE}`,
        [from.code, to.code, after.wantsRate, after.id],
      );
      const last = targets.at(-1);
      if (!last) return;
      const tellings = targets.map((plan) => ({
        userId: plan.userId,
        about: aboutPlan(plan),
        facts: { plan: factsOf(plan, []), reason: 'rate' as const, passedOver: false },
        once: `${plan.id}:ratesDown`,
      }));
      await db.transaction((tx) => tellIn(tx, now, planBlocked, tellings));
      after = last;
    }
  }
}
