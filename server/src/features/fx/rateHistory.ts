import type { RouteReply } from '@wallet/core/contract';
import { rateText } from '@wallet/core/rates';
import { DAY_MS, later, MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import { defineTable } from '../../db/table';
import { type DatedRates, RateTable } from './rateTable';

export const SNAPSHOT_EVERY_MS = 15 * MINUTE_MS;
const KEPT_DAYS = 92;
const MAX_POINTS = 120;

type Chart = RouteReply<'GET /fx/history'>;

interface SnapshotRow {
  /** One snapshot is kept per slot, however many servers offer one. */
  slot: number;
  at: Date;
  perBase: Readonly<Record<string, string>>;
}

const snapshots = defineTable<SnapshotRow>('rate_snapshots', {
  slot: 'integer',
  at: 'timestamptz',
  perBase: 'json',
});
const insertNew = snapshots.upsert('on conflict do nothing');
const SINCE = 'where slot >= $1 and at >= $2';
const slotOf = (at: Date): number => Math.floor(at.getTime() / SNAPSHOT_EVERY_MS);

export async function recordSnapshots(db: Queryable, taken: DatedRates[]): Promise<void> {
  const rows = taken.map(({ at, table }) => ({ slot: slotOf(at), at, perBase: table.perBase }));
  await insertNew(
    db,
    rows.filter(({ perBase }) => Object.keys(perBase).length > 1),
  );
}

/** Oldest first. */
export async function snapshotsSince(db: Queryable, since: Date): Promise<DatedRates[]> {
  const rows = await db.query<SnapshotRow>(`${snapshots.select} ${SINCE} order by slot`, [
    slotOf(since),
    since,
  ]);
  return rows.map(({ at, perBase }) => ({ at, table: new RateTable(perBase) }));
}

export async function forgetOldSnapshots(db: Queryable, now: Date): Promise<void> {
  await db.query('delete from rate_snapshots where slot < $1', [slotOf(later(now, -KEPT_DAYS * DAY_MS))]);
}

function chartOf(recorded: DatedRates[], from: string, to: string): Chart {
  const points = recorded.reverse().flatMap(({ at, table }) => {
    const midRate = table.midRate(from, to);
    return midRate === undefined ? [] : [{ at, midRate }];
  });
  if (points.length === 0) return { items: [] };

  const low = points.reduce((best, point) => (point.midRate < best.midRate ? point : best));
  const high = points.reduce((best, point) => (point.midRate > best.midRate ? point : best));
  const stride = Math.ceil(points.length / MAX_POINTS);
  return {
    items: points
      .filter((point, index) => index % stride === 0 || point === low || point === high)
      .map(({ at, midRate }) => ({ at: at.toISOString(), midRate: rateText(midRate) })),
    low: rateText(low.midRate),
    high: rateText(high.midRate),
  };
}

/** A month is thousands of snapshots and the same for everyone, so a chart is kept until its snapshots change. */
export class RateCharts {
  private readonly drawn = new Map<string, { slots: string; chart: Chart }>();

  constructor(private readonly db: Queryable) {}

  async get({ from, to, days }: { from: string; to: string; days: number }, now: Date): Promise<Chart> {
    const spanDays = Math.min(days, KEPT_DAYS);
    const [name, since] = [`${from} ${to} ${spanDays}`, later(now, -spanDays * DAY_MS)];
    const [{ slots } = { slots: '' }] = await this.db.query<{ slots: string }>(
      `select concat_ws(' ', min(slot), max(slot), count(*)) as slots from rate_snapshots ${SINCE}`,
      [slotOf(since), since],
    );
    const kept = this.drawn.get(name);
    if (kept?.slots === slots) return kept.chart;
    const chart = chartOf(await snapshotsSince(this.db, since), from, to);
    this.drawn.set(name, { slots, chart });
    return chart;
  }
}
