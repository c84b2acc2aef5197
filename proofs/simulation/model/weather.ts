import type { Random } from '../../support/random';
import { DAY, dayOf, HOUR } from './calendar';
import { type Code, CODES, type Feed } from './prices';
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

  constructor(private readonly random: Random) {}

  changeProviders(): void {
    const { random } = this;
    this.source = random.weighted([
      [16, 'up'],
      [1, 'down'],
      [1, 'stale'],
    ] as const);
    const moved = CODES.map((code) => [
      code,
      (USUAL[code] * BigInt(random.between(90_000, 110_000))) / 100_000n,
    ]);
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
    return random.weighted([
      [25, random.between(1_000, 12_000)],
      [8, 29_999],
      [8, 30_000],
      [20, random.between(60_000, HOUR)],
      [20, random.between(HOUR, DAY)],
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
  }

  private anyBehaviour(): Behaviour {
    const outcome = this.random.oneOf(['complete', 'complete', 'hold', 'hold', 'reject', 'silent', 'down']);
    // With a delay the verdict comes as a notice, which can beat the reply.
    return { outcome, delayMs: outcome === 'silent' ? 0 : this.random.oneOf([0, 1, 20]) };
  }
}
