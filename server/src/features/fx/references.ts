import { USD } from '@wallet/core/money';
import { rateFromText, rateText } from '@wallet/core/rates';
import type { Queryable } from '../../db/database';
import { RateTable } from './rateTable';

/** A day of them. It takes half a day of accepted rates to move their median. */
const SNAPSHOTS_COUNTED = 96;

function medianOf(rates: bigint[]): bigint | undefined {
  const sorted = rates.toSorted((a, b) => Number(a - b));
  const [below, above] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return below && above && (below + above) / 2n;
}

/** Per USD: the median of the currency's last snapshots, among which a level that was set counts as the first. */
export async function referenceOf(db: Queryable, code: string): Promise<bigint | undefined> {
  const [level] = await db.query<{ perUsd: string; afterSlot: number }>(
    'select per_usd::text as "perUsd", after_slot as "afterSlot" from rate_levels where currency = $1',
    [code],
  );
  const snapshots = await db.query<{ perBase: Record<string, string> }>(
    `select per_base as "perBase" from rate_snapshots
     where slot > $2 and per_base ->> $1::text is not null order by slot desc limit ${SNAPSHOTS_COUNTED}`,
    [code, level?.afterSlot ?? 0],
  );
  const rates = snapshots.flatMap(({ perBase }) => new RateTable(perBase).midRate(USD.code, code) ?? []);
  if (level && snapshots.length < SNAPSHOTS_COUNTED) rates.push(rateFromText(level.perUsd));
  return medianOf(rates);
}

/** Starts the currency's reference afresh. */
export async function setLevel(db: Queryable, code: string, perUsd: bigint): Promise<void> {
  await db.query(
    `insert into rate_levels (currency, per_usd, after_slot)
     select $1, $2, coalesce(max(slot), 0) from rate_snapshots
     on conflict (currency) do update set per_usd = excluded.per_usd, after_slot = excluded.after_slot`,
    [code, rateText(perUsd)],
  );
}

/** What each rate is compared with. They come from the database alone, so every server has the same. */
export class References {
  private known = { version: '', perUsd: new Map<string, bigint>() };

  constructor(private readonly db: Queryable) {}

  /** The references of the rates offered. A currency that has none takes its offer. */
  async of(offered: Map<string, bigint>): Promise<Map<string, bigint>> {
    const [{ version } = { version: '' }] = await this.db.query<{ version: string }>(
      `select concat_ws(' ', min(slot), max(slot), (select array_agg(rate_levels order by currency) from rate_levels))
         as version from rate_snapshots`,
    );
    if (version !== this.known.version) this.known = { version, perUsd: new Map() };
    const { perUsd } = this.known;
    for (const [code, offer] of offered) {
      if (!perUsd.has(code))
        perUsd.set(code, (await referenceOf(this.db, code)) ?? (await this.takeFirst(code, offer)));
    }
    return perUsd;
  }

  /** If another server was first, its rate stands. */
  private async takeFirst(code: string, offer: bigint): Promise<bigint> {
    await this.db.query(
      'insert into rate_levels (currency, per_usd, after_slot) values ($1, $2, 0) on conflict do nothing',
      [code, rateText(offer)],
    );
    return (await referenceOf(this.db, code)) ?? offer;
  }
}
