import type { Queryable } from './database';

/** An empty table that only a sandbox's database has, so that made-up money and real money never share one. */
const MARK = 'sandbox_mark';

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
