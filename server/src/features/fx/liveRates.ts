import { setTimeout as sleep } from 'node:timers/promises';
import { USD } from '@wallet/core/money';
import { isWithinPercent, rateText } from '@wallet/core/rates';
import { later } from '../../clock';
import { DatabaseUnavailable } from '../../db/database';
import { ProviderError, type RateFeed } from '../../providers/types';
import type { Context } from '../context';
import { type DatedRates, NO_RATES, RateTable } from './rateTable';
import { type FetchRow, recordFetch } from './recentFetches';
import { References } from './references';
import { SharedRead } from './sharedRead';

const RETRY_AFTER_FAILURE_MS = 1000;

interface FetchedRates extends DatedRates {
  /** Null if the fetch failed. */
  stampedAt: Date | null;
  goodUntil: Date;
}

/** The one source of rates for quotes, totals and caps. It never gives out a stale or implausible rate. */
export class LiveRates {
  private readonly shared: SharedRead<FetchedRates>;
  private readonly references: References;
  /** Ends when a total should stop waiting for the fetch under way. */
  private patience: Promise<unknown> = Promise.resolve();
  private isHanging = false;
  private loggedTrouble = '';

  constructor(private readonly context: Context) {
    this.shared = new SharedRead(context.clock, () => this.fetch());
    this.references = new References(context.db);
  }

  /** Rates fetched just now. Concurrent callers share a fetch. */
  async current(): Promise<RateTable> {
    return (await this.fetched()).table;
  }

  fetched(): Promise<FetchedRates> {
    return this.shared.get();
  }

  /** For a figure that only informs: if the feed is slow, the last rates while their stamp is good, or none. */
  async withoutDelay(): Promise<RateTable> {
    return (
      this.shared.good?.table ?? Promise.race([this.current(), this.patience.then(() => this.lastGood())])
    );
  }

  private lastGood(): RateTable {
    const { stampedAt, table = NO_RATES } = this.shared.latest ?? {};
    return stampedAt && this.context.clock.now() <= this.staleAfter(stampedAt) ? table : NO_RATES;
  }

  private staleAfter(stampedAt: Date): Date {
    return later(stampedAt, this.context.settings.rates.maxAgeSeconds * 1000);
  }

  private async fetch(): Promise<FetchedRates> {
    const { clock, db, settings } = this.context;
    const { reuseSeconds, totalWaitMs } = settings.rates;
    const [at, startedMs] = [clock.now(), performance.now()];
    this.patience = sleep(this.isHanging ? 0 : totalWaitMs, undefined, { ref: false });
    const fetch = await this.ask(at);
    this.isHanging = fetch.problem !== null && performance.now() - startedMs > totalWaitMs;
    this.logChange(fetch);
    // Balances are still read while the database takes no writes.
    await recordFetch(db, fetch).catch((error: unknown) => {
      if (!(error instanceof DatabaseUnavailable)) throw error;
    });

    const { stampedAt, perBase } = fetch;
    const goodUntil = stampedAt
      ? new Date(Math.min(at.getTime() + reuseSeconds * 1000, this.staleAfter(stampedAt).getTime() + 1))
      : later(at, RETRY_AFTER_FAILURE_MS);
    return { at, stampedAt, goodUntil, table: new RateTable(perBase) };
  }

  private async ask(at: Date): Promise<FetchRow> {
    try {
      const feed = await this.context.providers.rates.fetchRates();
      if (this.staleAfter(feed.stampedAt) < at || feed.stampedAt > this.staleAfter(this.context.clock.now()))
        throw new ProviderError(
          `Rate source: its stamp is ${feed.stampedAt.toISOString()}, too far from now`,
        );
      return { at, stampedAt: feed.stampedAt, problem: null, ...(await this.judge(feed)) };
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      return { at, stampedAt: null, problem: error.message, perBase: {}, offered: {} };
    }
  }

  /** Keeps the rates that are near their references. */
  private async judge({ perBase }: RateFeed): Promise<Pick<FetchRow, 'perBase' | 'offered'>> {
    const { currencies, settings } = this.context;
    const table = new RateTable(perBase);
    const offered = new Map<string, bigint>();
    for (const { code } of currencies.all) {
      const perUsd = table.midRate(USD.code, code);
      if (perUsd !== undefined) offered.set(code, perUsd);
    }
    const references = await this.references.of(offered);
    const isAccepted = (code: string): boolean => {
      const [perUsd, reference] = [offered.get(code), references.get(code)];
      return !!perUsd && !!reference && isWithinPercent(perUsd, reference, settings.rates.maxMovePercent);
    };
    return {
      perBase: Object.fromEntries(Object.entries(perBase).filter(([code]) => isAccepted(code))),
      offered: Object.fromEntries([...offered].map(([code, perUsd]) => [code, rateText(perUsd)])),
    };
  }

  /** An outage is one line in the log, not one for each fetch. */
  private logChange({ problem, perBase }: FetchRow): void {
    const { currencies, log } = this.context;
    const down = currencies.all.map(({ code }) => code).filter((code) => perBase[code] === undefined);
    const trouble = problem ?? down.join();
    if (trouble === this.loggedTrouble) return;
    this.loggedTrouble = trouble;
    if (problem) log.warn({ problem }, 'rates are down');
    else if (trouble) log.warn({ currencies: down }, 'rate is missing or implausible');
    else log.info('rates are back');
  }
}
