import { type Clock, later } from '../clock';
import type { Queryable } from './database';

/** An empty table that only a sandbox's database has, so that made-up money and real money never share one. */
const MARK = 'sandbox_mark';
/** One row: how far the sandbox's clock has been moved. */
const CLOCK = 'sandbox_clock';

export async function hasTable(db: Queryable, name: string): Promise<boolean> {
  return (await db.query('select where to_regclass($1) is not null', [name])).length > 0;
}

export async function claimForSandbox(db: Queryable): Promise<void> {
  if (await hasTable(db, MARK)) return;
  if ((await hasTable(db, 'employers')) && (await db.query('select from employers limit 1')).length > 0) {
    throw new Error(
      'That database belongs to a real deployment, and the sandbox would add made-up money to it. Unset DATABASE_URL, or name an empty database.',
    );
  }
  await db.query(`create table if not exists ${MARK} ()`);
}

export async function refuseSandboxDatabase(db: Queryable): Promise<void> {
  if (await hasTable(db, MARK))
    throw new Error("That database is a sandbox's, and holds made-up money. Name a database of its own.");
}

export async function saveSandboxClock(db: Queryable, aheadMs: number): Promise<void> {
  await db.query(`create table if not exists ${CLOCK} (one boolean primary key, ahead_ms bigint not null)`);
  await db.query(`insert into ${CLOCK} values (true, $1) on conflict (one) do update set ahead_ms = $1`, [
    aheadMs,
  ]);
}

/** For the operator's commands: in a sandbox's database, running or not, the time is the sandbox's. */
export async function clockOfDatabase(db: Queryable, real: Clock): Promise<Clock> {
  if (!(await hasTable(db, CLOCK))) return real;
  const [saved] = await db.query<{ aheadMs: bigint }>(`select ahead_ms as "aheadMs" from ${CLOCK}`);
  return { ...real, now: () => later(real.now(), Number(saved?.aheadMs ?? 0)) };
}
