import { employeeKey, maskEmail } from '@wallet/core/identifiers';
import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import { found, Refusal } from '../../refusal';
import type { RosterEntryRow } from '../employers/rosterEntries';
import { lockEmployer } from '../employers/employers';
import { type Paged, numberedPage } from './numberedPage';
import { actionBy, type Actor, employerActions } from './tables';

export type RosterEntry = Omit<RosterEntryRow, 'employerId' | 'residenceCountry' | 'residenceState'> &
  Record<'country' | 'state', string | null>;

/** An entry as its employer may see it: of the wallet, only a masked address. */
export type ListedEntry = RosterEntry & { maskedWalletEmail: string | undefined };

export const SELECT_ENTRIES = `
  select id, employee_id as "employeeId", employee_key as "employeeKey", name, dob, email, phone,
    residence_country as country, residence_state as state, claimed_by as "claimedBy"
  from roster_entries`;

export class Roster {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async headCount({ employerId }: Actor): Promise<{ eligible: number; enrolled: number }> {
    const [counts] = await this.db.query<{ eligible: number; enrolled: number }>(
      'select count(*)::integer as eligible, count(claimed_by)::integer as enrolled from roster_entries where employer_id = $1',
      [employerId],
    );
    return found(counts);
  }

  /** Entries whose ID starts with the text, or whose name has each of its words. */
  async search({ employerId }: Actor, text: string, page: number): Promise<Paged<ListedEntry>> {
    const matches = `and (starts_with(employee_key, $2) or search_name like all (
      (select array_agg('%' || searchable(word) || '%') from unnest($3::text[]) as word)::text[]))`;
    const words = text.replace(/[\\%_]/g, '\\$&').split(/[\s,]+/);
    const paged = await numberedPage<RosterEntry>(
      this.db,
      `${SELECT_ENTRIES} where employer_id = $1 ${text ? matches : ''} order by employee_key`,
      text ? [employerId, employeeKey(text), words] : [employerId],
      page,
    );
    return { ...paged, items: await this.withWallets(paged.items) };
  }

  async find({ employerId }: Actor, entryId: string): Promise<ListedEntry> {
    const entries = await this.db.query<RosterEntry>(`${SELECT_ENTRIES} where id = $1 and employer_id = $2`, [
      entryId,
      employerId,
    ]);
    return found((await this.withWallets(entries))[0]);
  }

  /** Stops enrollment and new payroll. A wallet and its money stay with their holder. */
  remove(actor: Actor, entryId: string): Promise<void> {
    return this.change(
      actor,
      'delete from roster_entries',
      entryId,
      (who) => `Removed ${who} from the roster`,
    );
  }

  /** Lets the right person claim the entry. */
  release(actor: Actor, entryId: string): Promise<void> {
    return this.change(actor, 'update roster_entries set claimed_by = null', entryId, (who, wasClaimed) => {
      if (!wasClaimed) throw new Refusal('REQUEST_CLOSED', 'Nobody has claimed this entry.');
      return `Released the claim on ${who}`;
    });
  }

  private change(
    actor: Actor,
    statement: string,
    entryId: string,
    describe: (who: string, wasClaimed: boolean) => string,
  ): Promise<void> {
    return this.db.transaction(async (tx) => {
      await lockEmployer(tx, actor.employerId);
      const [entry] = await tx.query<RosterEntry>(
        `${SELECT_ENTRIES} where id = $1 and employer_id = $2 for update`,
        [entryId, actor.employerId],
      );
      const { employeeId, name, claimedBy } = found(entry);
      const description = describe(name ? `${employeeId} (${name})` : employeeId, claimedBy !== null);
      await tx.query(`${statement} where id = $1`, [entryId]);
      await employerActions.insert(tx, [actionBy(actor, description, this.clock.now())]);
    });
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
