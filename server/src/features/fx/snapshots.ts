import { later, MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import { defineTable } from '../../db/table';
import type { Context } from '../context';
import type { LiveRates } from './liveRates';
import { type DatedRates, RateTable } from './rateTable';

export const SNAPSHOT_EVERY_MS = 15 * MINUTE_MS;
const RETRY_EVERY_MS = MINUTE_MS;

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
const holdsRate = ({ table }: DatedRates): boolean => Object.keys(table.perBase).length > 1;

export async function recordSnapshots(db: Queryable, taken: DatedRates[]): Promise<void> {
  await insertNew(
    db,
    taken.filter(holdsRate).map(({ at, table }) => ({ slot: slotOf(at), at, perBase: table.perBase })),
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

/** A text that changes whenever `snapshotsSince` would. */
export async function versionSince(db: Queryable, since: Date): Promise<string> {
  const [row] = await db.query<{ version: string }>(
    `select concat_ws(' ', min(slot), max(slot), count(*)) as version from rate_snapshots ${SINCE}`,
    [slotOf(since), since],
  );
  return row?.version ?? '';
}

/** A job to run often. It fetches once for each slot that no server has filled, and again each minute if that fails. */
export function snapshotTaker({ db, clock }: Context, rates: LiveRates): () => Promise<void> {
  let dueAt = new Date(0);
  return async () => {
    const now = clock.now();
    if (now < dueAt) return;
    const slot = slotOf(now);
    if ((await db.query('select from rate_snapshots where slot = $1', [slot])).length === 0) {
      dueAt = later(now, RETRY_EVERY_MS);
      const taken = await rates.fetched();
      if (!holdsRate(taken)) return;
      await recordSnapshots(db, [{ at: now, table: taken.table }]);
    }
    dueAt = new Date((slot + 1) * SNAPSHOT_EVERY_MS);
  };
}
