import type { Queryable } from '../db/database';

/** Each currency whose postings do not sum to zero, and each account whose balance is not the sum of its postings. */
export async function ledgerFaults(db: Queryable): Promise<string[]> {
  const rows = await db.query<{ fault: string }>(
    `select currency || ' sums to ' || sum(amount_minor) as fault
     from postings group by currency having sum(amount_minor) <> 0
     union all
     select 'account ' || id || ' differs from its postings' from accounts
     left join (select account_id as id, sum(amount_minor) as posted from postings group by 1) as sums using (id)
     where balance_minor <> coalesce(posted, 0)`,
  );
  return rows.map(({ fault }) => fault);
}
