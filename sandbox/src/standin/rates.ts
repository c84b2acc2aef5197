import { currencyCode } from '@wallet/core/contract';
import { crossRate, rateText, readRatio } from '@wallet/core/rates';
import type { Clock } from '@wallet/server/basics';
import { LosslessNumber, stringify } from 'lossless-json';
import { z } from 'zod';
import { unavailable } from './refusal';
import { scatter } from './scatter';
import type { Setting, Store } from './store';

/** Zero and negative rates are let in, so that a faulty feed can be tried. Null drops a currency. */
export const rateChange = z.strictObject({
  rates: z
    .record(
      currencyCode.refine((code) => code !== 'USD', 'Rates are per USD'),
      z
        .string()
        .regex(/^-?(0|[1-9]\d{0,19})(\.\d{1,40})?$/, 'Must be a decimal number such as "17.00"')
        .nullable(),
    )
    .optional(),
  down: z.boolean().optional(),
  drift: z.boolean().optional(),
});

interface RateSettings {
  rates: Record<string, string>;
  down: boolean;
  drift: boolean;
}

const MILLION = 1_000_000n;
const MAX_DRIFT_PPM = 3_000;
const DRIFT_LEG_SECONDS = 20;

/** Moves in a straight line from one scattered point to the next, within 0.3% of the set rate. */
function drifted(code: string, rate: string, seconds: number): string {
  const ratio = readRatio(rate);
  if (!ratio) return rate;
  const pointPpm = (leg: number): bigint =>
    BigInt(scatter(`${code} ${leg}`, 2 * MAX_DRIFT_PPM + 1) - MAX_DRIFT_PPM);
  const leg = Math.floor(seconds / DRIFT_LEG_SECONDS);
  const climbedPpm =
    ((pointPpm(leg + 1) - pointPpm(leg)) * BigInt(seconds % DRIFT_LEG_SECONDS)) / BigInt(DRIFT_LEG_SECONDS);
  return rateText(
    crossRate({ numerator: MILLION, denominator: MILLION + pointPpm(leg) + climbedPpm }, ratio),
  );
}

export class Rates {
  private readonly saved: Setting<RateSettings>;

  constructor(
    store: Store,
    private readonly clock: Clock,
  ) {
    this.saved = store.setting<RateSettings>('rates', {
      rates: { MXN: '18.00', EUR: '0.92', CAD: '1.36', GBP: '0.79' },
      down: false,
      drift: false,
    });
  }

  get settings(): RateSettings {
    return this.saved.get();
  }

  change({ rates, ...switches }: z.infer<typeof rateChange>): RateSettings {
    const kept = Object.entries({ ...this.settings.rates, ...rates }).filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    this.saved.set({ ...this.settings, ...switches, rates: Object.fromEntries(kept) });
    return this.settings;
  }

  /** The feed as JSON text, with rates as numbers, the way public feeds write them. */
  feed(): string | undefined {
    const { rates, down, drift } = this.settings;
    if (down) throw unavailable();
    const timestamp = Math.floor(this.clock.now().getTime() / 1000);
    const present = Object.entries(rates).map(
      ([code, rate]) => [code, new LosslessNumber(drift ? drifted(code, rate, timestamp) : rate)] as const,
    );
    return stringify({ base: 'USD', timestamp, rates: Object.fromEntries(present) });
  }
}
