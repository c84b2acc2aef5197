import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import { defineTable, indexBy } from '../../db/table';
import { found } from '../../refusal';
import { SIGHTINGS } from './payees';
import { afterLookUp, type Answer, saysTheSame, type Sightings } from './sightings';

const RETRY_FAILED_MS = HOUR_MS;

export interface LookUp {
  billerAccount: string;
  answer: Answer;
  askedAt: Date;
}

type BillerAccountRow = Sightings & { id: string };

const saveSightings = defineTable<BillerAccountRow>('biller_accounts', {
  id: 'text',
  lookup: 'text',
  lookedUpAt: 'timestamptz',
  unclearSince: 'timestamptz',
  seen: 'json',
}).update('id', ['lookup', 'lookedUpAt', 'unclearSince', 'seen']);

const PAYEES_OF_ACCOUNT = `payees join users on users.id = user_id
  where biller_account = given.account and not removed and wallet_status <> 'closed'`;

/**
 * Crosses off the look-ups that were due, and has the account's payees reviewed if any was or if anything changed.
 * The next is booked only while someone still has the payee.
 */
const FOLLOW_UP = `
  with given (account, asked_at, changed, next_at) as (
    select account collate "C", asked_at, changed, next_at
    from unnest($1::text[], $2::timestamptz[], $3::boolean[], $4::timestamptz[]) as _ (account, asked_at, changed, next_at)),
  done as (delete from due_lookups using given where biller_account = account and due_at <= asked_at returning account),
  booked as (
    insert into due_lookups (id, biller_account, due_at)
    select gen_random_uuid(), account, next_at from given
    where exists (select from ${PAYEES_OF_ACCOUNT}) and not exists (
      select from due_lookups where biller_account = account and due_at > asked_at and due_at <= next_at))
  insert into payee_reviews (id, user_id, biller_account)
  select gen_random_uuid(), user_id, account from given, lateral (select user_id from ${PAYEES_OF_ACCOUNT}) as payee
  where changed or account in (select account from done) returning id`;

/** Each account has its own time of day, which spreads the daily look-ups over the day. */
export function nextLookUp(billerAccount: string, lookup: Sightings['lookup'], after: Date): Date {
  const slotMs = createHash('sha256').update(billerAccount).digest().readUInt32BE() % DAY_MS;
  const untilSlotMs = DAY_MS - ((after.getTime() - slotMs) % DAY_MS);
  return new Date(after.getTime() + Math.min(untilSlotMs, lookup === 'failed' ? RETRY_FAILED_MS : DAY_MS));
}

export function sightingsOf(db: Queryable, billerAccounts: string[]): Promise<BillerAccountRow[]> {
  return db.query(`select id, ${SIGHTINGS} from biller_accounts where id = any ($1::text[])`, [
    billerAccounts,
  ]);
}

/** Takes one look-up for each account. Gives whether any payee is to be reviewed. */
export async function recordLookUps(tx: Queryable, lookUps: LookUp[]): Promise<boolean> {
  const accounts = lookUps.map(({ billerAccount }) => billerAccount);
  const locked = await tx.query<BillerAccountRow>(
    `insert into biller_accounts (id) select id from unnest($1::text[]) as id order by id collate "C"
     on conflict (id) do update set lookup = biller_accounts.lookup returning id, ${SIGHTINGS}`,
    [accounts],
  );
  const stored = indexBy(locked, ({ id }) => id);
  const rows = lookUps.map(({ billerAccount: id, answer, askedAt }) => {
    const before = found(stored.get(id));
    const after = afterLookUp(before, answer, askedAt);
    return {
      ...after,
      id,
      changed: !saysTheSame(before, after),
      nextAt: nextLookUp(id, after.lookup, askedAt),
    };
  });
  const [, reviews] = await Promise.all([
    saveSightings(tx, rows),
    tx.query(FOLLOW_UP, [
      accounts,
      lookUps.map(({ askedAt }) => askedAt),
      rows.map(({ changed }) => changed),
      rows.map(({ nextAt }) => nextAt),
    ]),
  ]);
  return reviews.length > 0;
}
