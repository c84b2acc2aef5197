import type { Currency } from '@wallet/core/money';
import { clientRateOf, isWithinPercent, type Pair, QUOTE_LIFETIME_MS } from '@wallet/core/rates';
import type { Context } from '../context';
import type { LiveRates } from './liveRates';
import type { DatedRates, RateTable } from './rateTable';
import { fetchesOfLastMinute } from './recentFetches';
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
    private readonly present: DatedRates,
    private readonly earlier: RateTable[],
  ) {}

  /** A reading is good for as long as a quote is. */
  forPlan(from: Currency, to: Currency, now: Date): PlanRate {
    if (now.getTime() - this.present.at.getTime() >= QUOTE_LIFETIME_MS) return { state: 'moving' };
    const name = `${from.code} ${to.code}`;
    const rate = this.judged.get(name) ?? this.judge(from, to);
    this.judged.set(name, rate);
    return rate;
  }

  private judge(from: Currency, to: Currency): PlanRate {
    const pair = this.present.table.findPair(from, to);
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
  private readonly shared: SharedRead<RateReading>;

  constructor({ db, clock }: Context, rates: LiveRates) {
    this.shared = new SharedRead(clock, 1000, async () => {
      const present = await rates.dated();
      return new RateReading(present, await fetchesOfLastMinute(db, present.at));
    });
  }

  /** Call it on every tick while a plan needs a rate, and only then: it paces its own fetches. */
  read(): Promise<RateReading> {
    return this.shared.get();
  }
}
