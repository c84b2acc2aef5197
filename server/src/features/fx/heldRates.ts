import type { Currency } from '@wallet/core/money';
import { clientRateOf, isWithinPercent, type Pair, QUOTE_LIFETIME_MS } from '@wallet/core/rates';
import { later } from '../../clock';
import type { Context } from '../context';
import type { LiveRates } from './liveRates';
import type { RateTable } from './rateTable';
import { fetchesBefore } from './recentFetches';
import { SharedRead } from './sharedRead';

const AGREE_WITHIN_PERCENT = 1;

export type PlanRate =
  /** A target is met if it is at or below `lowestClientRate`. `pair` is the present rate, to convert at. */
  | { state: 'held'; pair: Pair; lowestClientRate: bigint }
  /** There is a rate, but it has not held for a minute yet. */
  | { state: 'moving' }
  | { state: 'down' };

/** The present rates beside the fetches before them. It asks nothing more, so a money step can use it. */
export class RateReading {
  private readonly judged = new Map<string, PlanRate>();

  constructor(
    private readonly present: RateTable,
    private readonly earlier: RateTable[],
    private readonly expiresAt: Date,
  ) {}

  /** A reading is good for as long as a quote is. */
  forPlan(from: Currency, to: Currency, now: Date): PlanRate {
    if (now >= this.expiresAt) return { state: 'moving' };
    const name = `${from.code} ${to.code}`;
    const rate = this.judged.get(name) ?? this.judge(from, to);
    this.judged.set(name, rate);
    return rate;
  }

  private judge(from: Currency, to: Currency): PlanRate {
    const pair = this.present.findPair(from, to);
    if (!pair) return { state: 'down' };
    if (this.earlier.length === 0) return { state: 'moving' };
    let lowest = pair.midRate;
    for (const table of this.earlier) {
      const midRate = table.midRate(from.code, to.code);
      if (midRate === undefined || !isWithinPercent(pair.midRate, midRate, AGREE_WITHIN_PERCENT))
        return { state: 'moving' };
      if (midRate < lowest) lowest = midRate;
    }
    return { state: 'held', pair, lowestClientRate: clientRateOf(lowest) };
  }
}

/** Rates for plans. Nobody watches a plan's rate, so one tick must not decide it. */
export class HeldRates {
  private readonly shared: SharedRead<{ at: Date; goodUntil: Date; reading: RateReading }>;

  constructor({ db, clock, settings }: Context, rates: LiveRates) {
    this.shared = new SharedRead(clock, async () => {
      const { at, stampedAt, goodUntil, table } = await rates.fetched();
      const earlier = stampedAt ? await fetchesBefore(db, at, stampedAt) : [];
      const nextPoll = later(at, settings.rates.planPollSeconds * 1000);
      return {
        at,
        goodUntil: nextPoll > goodUntil ? nextPoll : goodUntil,
        reading: new RateReading(table, earlier, later(goodUntil, QUOTE_LIFETIME_MS)),
      };
    });
  }

  /** Call it on every tick while a plan needs a rate, and only then: it paces its own fetches. */
  async read(): Promise<RateReading> {
    return (await this.shared.get()).reading;
  }
}
