import { employeeKey, maskEmail } from '@wallet/core/identifiers';
import type { Queryable } from '../../db/database';
import { found, Refusal } from '../../refusal';
import { WAGES_STOPPED } from '../employers/claims';
import type { RosterEntryRow } from '../employers/rosterEntries';
import { numberedPage, type Paged } from './numberedPage';
import type { Actor } from './tables';

export type RosterEntry = Omit<RosterEntryRow, 'employerId' | 'residenceCountry' | 'residenceState'> &
  Record<'country' | 'state', string | null> & { revision: bigint };

/** An entry as its employer may see it: of the wallet, only a masked address. */
export type ListedEntry = RosterEntry & { maskedWalletEmail: string | undefined };

export interface FormerHolder {
  id: string;
  maskedEmail: string;
  barred: boolean;
  releasedAt: Date;
}

export type OpenedEntry = ListedEntry & { areWagesStopped: boolean; released: FormerHolder[] };

const ROSTER_FILTERS = {
  all: 'true',
  notEnrolled: 'claimed_by is null',
  disputed: 'disputed_at is not null',
};
export type RosterFilter = keyof typeof ROSTER_FILTERS;

const DOWNLOAD_BATCH = 2000;

export const SELECT_ENTRIES = `
  select id, employee_id as "employeeId", employee_key as "employeeKey", name, dob, email, phone,
    residence_country as country, residence_state as state, claimed_by as "claimedBy", revision,
    disputed_at as "disputedAt", disputed_by as "disputedBy"
  from roster_entries`;

export const notOnRoster = (): Refusal =>
  new Refusal('NOT_FOUND', 'This employee is not on the roster, or has been removed.');

export function disputedEntries(db: Queryable, employerId: string): Promise<RosterEntry[]> {
  return db.query(
    `${SELECT_ENTRIES} where employer_id = $1 and ${ROSTER_FILTERS.disputed} order by disputed_at`,
    [employerId],
  );
}

/** What an employer can read of its roster. */
export class Roster {
  constructor(private readonly db: Queryable) {}

  async headCount({ employerId }: Actor): Promise<Record<RosterFilter, number>> {
    const counts = Object.entries(ROSTER_FILTERS).map(
      ([name, condition]) => `(count(*) filter (where ${condition}))::integer as "${name}"`,
    );
    const sql = `select ${counts.join()} from roster_entries where employer_id = $1`;
    return found((await this.db.query<Record<RosterFilter, number>>(sql, [employerId]))[0]);
  }

  /** Entries whose ID starts with the text, with its leading zeros or without, or whose name has each of its words. */
  async search(
    { employerId }: Actor,
    text: string,
    page: number,
    filter: RosterFilter = 'all',
  ): Promise<Paged<ListedEntry>> {
    const matches = `and (starts_with(employee_key, $2) or starts_with(upper(employee_id), upper($3)) or search_name like all (
      (select array_agg('%' || searchable(word) || '%') from unnest($4::text[]) as word)::text[]))`;
    const words = text.replace(/[\\%_]/g, '\\$&').split(/[\s,-]+/);
    const paged = await numberedPage<RosterEntry>(
      this.db,
      `${SELECT_ENTRIES} where employer_id = $1 and ${ROSTER_FILTERS[filter]} ${text ? matches : ''} order by employee_key`,
      text ? [employerId, employeeKey(text), text, words] : [employerId],
      page,
    );
    return { ...paged, items: await this.withWallets(paged.items) };
  }

  async *notEnrolled({ employerId }: Actor): AsyncGenerator<RosterEntry[]> {
    for (let after: string | undefined = ''; after !== undefined;) {
      const entries: RosterEntry[] = await this.db.query(
        `${SELECT_ENTRIES} where employer_id = $1 and employee_key > $2 order by employee_key limit ${DOWNLOAD_BATCH}`,
        [employerId, after],
      );
      yield entries.filter(({ claimedBy }) => !claimedBy);
      after = entries[DOWNLOAD_BATCH - 1]?.employeeKey;
    }
  }

  async find({ employerId }: Actor, entryId: string): Promise<OpenedEntry> {
    const entries = await this.db.query<RosterEntry>(`${SELECT_ENTRIES} where id = $1 and employer_id = $2`, [
      entryId,
      employerId,
    ]);
    const [entry] = await this.withWallets(entries);
    if (!entry) throw notOnRoster();
    const [stopped, released] = await Promise.all([
      this.db.query(`select from roster_entries as entry where id = $1 and ${WAGES_STOPPED}`, [entryId]),
      this.db.query<Omit<FormerHolder, 'maskedEmail'> & { email: string }>(
        `select released.id, email, barred, released_at as "releasedAt"
         from released_claims as released join users on users.id = user_id
         where released.employer_id = $1 and employee_key = $2 order by released_at desc`,
        [employerId, entry.employeeKey],
      ),
    ]);
    return {
      ...entry,
      areWagesStopped: stopped.length > 0,
      released: released.map(({ email, ...holder }) => ({ ...holder, maskedEmail: maskEmail(email) })),
    };
  }

  private async withWallets(entries: RosterEntry[]): Promise<ListedEntry[]> {
    const wallets = await this.db.query<{ id: string; email: string }>(
      'select id, email from users where id = any ($1::uuid[])',
      [entries.flatMap(({ claimedBy }) => claimedBy ?? [])],
    );
    const masked = new Map(wallets.map(({ id, email }) => [id, maskEmail(email)]));
    return entries.map((entry) => ({ ...entry, maskedWalletEmail: masked.get(entry.claimedBy ?? '') }));
  }
}
