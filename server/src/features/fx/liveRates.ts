import { USD } from '@wallet/core/money';
import { HOUR_MS } from '../../clock';
import { ProviderError, type RateFeed } from '../../providers/types';
import type { Context } from '../context';
import { NO_RATES, RateTable } from './rateTable';

const REUSE_MS = 1000;
const MAX_MOVE_PERCENT = 25n;

export interface Snapshot {
  at: Date;
  table: RateTable;
}

/** The one source of rates for quotes, totals and caps. It never gives out a stale or implausible rate. */
export class LiveRates {
  private latest: { startedMs: number; settled: boolean; table: Promise<RateTable> } | undefined;
  private readonly lastAccepted = new Map<string, { perUsd: bigint; at: Date }>();

  constructor(private readonly context: Context) {}

  /** Rates fetched within the last second. Concurrent callers share a fetch. */
  current(): Promise<RateTable> {
    const nowMs = this.context.clock.now().getTime();
    const ageMs = nowMs - (this.latest?.startedMs ?? 0);
    if (this.latest && (!this.latest.settled || (ageMs >= 0 && ageMs < REUSE_MS))) return this.latest.table;

    const fetching = {
      startedMs: nowMs,
      settled: false,
      table: this.fetch().finally(() => (fetching.settled = true)),
    };
    this.latest = fetching;
    return fetching.table;
  }

  /** Sets what later rates are compared with. After a restart that is the recorded snapshots. */
  remember({ at, table }: Snapshot): void {
    for (const code of Object.keys(table.perBase)) {
      const perUsd = table.midRate(USD.code, code);
      if (perUsd !== undefined) this.lastAccepted.set(code, { perUsd, at });
    }
  }

  private async fetch(): Promise<RateTable> {
    try {
      return this.accept(await this.context.providers.rates.fetchRates());
    } catch (err) {
      if (!(err instanceof ProviderError)) throw err;
      this.context.log.warn({ err }, 'rates are down');
      return NO_RATES;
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
