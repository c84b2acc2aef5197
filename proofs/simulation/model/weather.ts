import type { Random } from '../../support/random';
import { DAY, dayOf, HOUR, MINUTE } from './calendar';
import { clientRate, type Code, CODES, type Feed, midRate } from './prices';
import type { Payout } from './wallet';

const USUAL: Record<Code, bigint> = {
  USD: 1_000_000n,
  MXN: 18_000_000n,
  EUR: 920_000n,
  CAD: 1_360_000n,
  GBP: 790_000n,
  JPY: 151_300_000n,
  KWD: 307_000n,
};

export interface Behaviour {
  outcome: 'complete' | 'reject' | 'hold' | 'silent' | 'down';
  delayMs: number;
}

/** What every group shares: the time, the rates and how the networks behave. It changes only between rounds. */
export class Weather {
  /** A few days before the clocks in Chicago go forward. */
  now = Date.parse('2031-03-05T15:00:00Z');
  day = '';
  source: 'up' | 'down' | 'stale' = 'up';
  offered: Feed = USUAL;
  /** The part of `offered` that the server may use. */
  feed: Feed = {};
  networks: Record<Payout['network'], Behaviour> = {
    billers: { outcome: 'hold', delayMs: 0 },
    partner: { outcome: 'hold', delayMs: 0 },
  };
  /** Rates barely move and the clock jumps by minutes, so that a rate can hold. */
  private calm = false;
  /** The latest that the source answered, oldest first. */
  private fetches: { at: number; feed: Feed }[] = [];

  constructor(private readonly random: Random) {}

  changeProviders(): void {
    const { random } = this;
    this.source = random.weighted([
      [16, 'up'],
      [1, 'down'],
      [1, 'stale'],
    ] as const);
    this.calm = random.percent(40);
    const drift = random.oneOf([0, 300, 300, 900]);
    const moved = CODES.map((code) => [code, this.nextRate(code, drift)]);
    this.offered = { ...Object.fromEntries(moved), USD: USUAL.USD };
    if (random.percent(20)) {
      const code = random.oneOf(['MXN', 'CAD', 'JPY']);
      this.offered[code] = random.oneOf([undefined, 0n, USUAL[code] * 2n, (USUAL[code] * 3n) / 2n]);
    }
    this.networks = { billers: this.anyBehaviour(), partner: this.anyBehaviour() };
  }

  /** Many fall on the very end of a quote, a hold, a request or a session. */
  anyJump(): number {
    const { random } = this;
    if (this.calm)
      return random.oneOf([
        MINUTE,
        5 * MINUTE,
        random.between(MINUTE, 5 * MINUTE),
        random.oneOf([MINUTE - 1, 5 * MINUTE + 1, 2 * MINUTE]),
      ]);
    return random.weighted([
      [15, random.between(1_000, 12_000)],
      [8, 29_999],
      [8, 30_000],
      [20, random.between(60_000, HOUR)],
      [20, random.between(HOUR, DAY)],
      [12, random.between(DAY, 4 * DAY)],
      [5, random.oneOf([DAY - 1, DAY])],
      [6, random.oneOf([7 * DAY - 1, 7 * DAY, 14 * DAY - 1, 14 * DAY, 30 * DAY - 1, 30 * DAY])],
    ]);
  }

  advance(milliseconds: number): void {
    this.now += milliseconds;
    this.day = dayOf(this.now);
  }

  /** References stay within 10% of the usual rates, so the guard's 25% takes every ordinary rate and no outlier. */
  judgeRates(): void {
    this.feed = {};
    for (const code of this.source === 'up' ? CODES : []) {
      const rate = this.offered[code];
      if (rate && rate * 10n <= USUAL[code] * 11n) this.feed[code] = rate;
    }
    this.fetches = this.fetches.filter(({ at }) => at >= this.now - 5 * MINUTE);
    if (this.source === 'up') this.fetches.push({ at: this.now, feed: this.feed });
  }

  /** The lowest client rate since a fetch of 1 to 5 minutes ago, if all agree with the present one within 1%. */
  heldRate(from: Code, to: Code): bigint | undefined {
    const first = this.fetches.findLastIndex(({ at }) => at <= this.now - MINUTE);
    const present = midRate(this.feed, from, to);
    if (first < 0 || !present) return undefined;
    const feeds = this.fetches.slice(first).map(({ feed }) => feed);
    const agree = feeds.every((feed) => {
      const earlier = midRate(feed, from, to) ?? 0n;
      return present * 100n >= earlier * 99n && present * 100n <= earlier * 101n;
    });
    const rates = feeds.map((feed) => clientRate(feed, from, to) ?? 0n);
    return agree ? rates.reduce((lowest, rate) => (rate < lowest ? rate : lowest)) : undefined;
  }

  /** Within 10% of the usual one. `drift` is in thousandths of a percent. */
  private nextRate(code: Code, drift: number): bigint {
    const scaled = (rate: bigint, by: number): bigint =>
      (rate * BigInt(100_000 + this.random.between(-by, by))) / 100_000n;
    const near = this.calm ? scaled(this.offered[code] ?? 0n, drift) : 0n;
    return near * 10n >= USUAL[code] * 9n && near * 10n <= USUAL[code] * 11n
      ? near
      : scaled(USUAL[code], 10_000);
  }

  private anyBehaviour(): Behaviour {
    const outcome = this.random.oneOf(['complete', 'complete', 'hold', 'hold', 'reject', 'silent', 'down']);
    // With a delay the verdict comes as a notice, which can beat the reply.
    return { outcome, delayMs: outcome === 'silent' ? 0 : this.random.oneOf([0, 1, 20]) };
  }
}
