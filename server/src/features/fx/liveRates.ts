import { USD } from '@wallet/core/money';
import { HOUR_MS } from '../../clock';
import { ProviderError, type RateFeed } from '../../providers/types';
import type { Context } from '../context';
import { type DatedRates, NO_RATES, RateTable } from './rateTable';
import { recordFetch } from './recentFetches';
import { SharedRead } from './sharedRead';

const REUSE_MS = 1000;
const MAX_MOVE_PERCENT = 25n;

/** The one source of rates for quotes, totals and caps. It never gives out a stale or implausible rate. */
export class LiveRates {
  private readonly shared: SharedRead<DatedRates>;
  private readonly lastAccepted = new Map<string, { perUsd: bigint; at: Date }>();

  constructor(private readonly context: Context) {
    this.shared = new SharedRead(context.clock, REUSE_MS, () => this.fetch());
  }

  /** Rates fetched within the last second. Concurrent callers share a fetch. */
  async current(): Promise<RateTable> {
    return (await this.dated()).table;
  }

  dated(): Promise<DatedRates> {
    return this.shared.get();
  }

  /** Sets what later rates are compared with. After a restart that is the recorded snapshots. */
  remember({ at, table }: DatedRates): void {
    for (const code of Object.keys(table.perBase)) {
      const perUsd = table.midRate(USD.code, code);
      if (perUsd !== undefined) this.lastAccepted.set(code, { perUsd, at });
    }
  }

  private async fetch(): Promise<DatedRates> {
    const at = this.context.clock.now();
    try {
      const fetched = { at, table: this.accept(await this.context.providers.rates.fetchRates()) };
      await recordFetch(this.context.db, fetched);
      return fetched;
    } catch (err) {
      if (!(err instanceof ProviderError)) throw err;
      this.context.log.warn({ err }, 'rates are down');
      return { at, table: NO_RATES };
    }
  }

  private accept({ stampedAt, perBase }: RateFeed): RateTable {
    const { clock, currencies, settings, log } = this.context;
    const now = clock.now();
    if (!(Math.abs(now.getTime() - stampedAt.getTime()) <= settings.rateMaxAgeSeconds * 1000)) {
      throw new ProviderError("The rate feed's stamp is too far from the present");
    }

    const offered = new RateTable(perBase);
    const accepted: Record<string, string> = {};
    for (const { code } of currencies.all) {
      const text = perBase[code];
      if (text !== undefined && this.isPlausible(code, offered.midRate(USD.code, code), now))
        accepted[code] = text;
      else log.warn({ currency: code }, 'rate is missing or implausible');
    }
    const table = new RateTable(accepted);
    this.remember({ at: now, table });
    return table;
  }

  private isPlausible(code: string, perUsd: bigint | undefined, now: Date): boolean {
    if (perUsd === undefined) return false;
    const last = this.lastAccepted.get(code);
    if (!last || now.getTime() - last.at.getTime() > HOUR_MS) return true;
    const move = perUsd > last.perUsd ? perUsd - last.perUsd : last.perUsd - perUsd;
    return move * 100n <= last.perUsd * MAX_MOVE_PERCENT;
  }
}
