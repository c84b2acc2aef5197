import { createHash } from 'node:crypto';
import { maskEmail } from '@wallet/core/identifiers';
import type { Clock } from '../../clock';
import type { Database, Queryable } from '../../db/database';
import { announcer } from '../../ledger/announcements';
import { Refusal } from '../../refusal';
import { NO_DISPUTE, UNCLAIMED } from '../employers/claims';
import { employerById } from '../employers/employers';
import { claimKept, claimReleased } from '../employers/messages';
import { tellIn } from '../messages/tell';
import { notOnRoster, type RosterEntry, SELECT_ENTRIES } from './roster';
import { actionBy, type Actor, employerActions } from './tables';
import { employeeText } from './wording';

/** An entry, and its `versionOf` on the page that the administrator acts from. */
export interface ShownEntry {
  id: string;
  version: string;
}

/** Its claim, its dispute and its details, in that order. A page must not learn a wallet's id. */
export function versionOf({ id, claimedBy, disputedAt, revision }: RosterEntry): string {
  const claim = claimedBy
    ? createHash('sha256')
        .update(id + claimedBy)
        .digest('hex')
        .slice(0, 16)
    : '';
  return [claim, disputedAt?.getTime(), revision].join('.');
}

function requireAsShown(entry: RosterEntry, { version }: ShownEntry): void {
  const changes = [
    entry.claimedBy ? 'another wallet has claimed this entry' : 'its claim has ended',
    entry.disputedAt ? 'its claim has been disputed' : 'its claim has been kept',
    'its details have changed',
  ];
  const shown = version.split('.');
  const changed = versionOf(entry)
    .split('.')
    .findIndex((part, index) => part !== shown[index]);
  if (changed >= 0)
    throw new Refusal('REVIEW_OUTDATED', `Nothing was done: since that page was shown, ${changes[changed]}.`);
}

/** The wallet takes the name and ID of another entry that it holds, or is left with none. */
const TAKE_IDENTITY = `
  update users set (employer_id, employee_id, name) = (
    select coalesce(other.employer_id, users.employer_id), coalesce(other.employee_id, ''), other.name
    from (select) as one left join (select * from roster_entries where claimed_by = $1 limit 1) as other on true)
  where id = $1 and ((employer_id, employee_id) = ($2, $3) or name = $4)`;

/** What an administrator does to one roster entry. Each is refused if the entry is no longer as its page showed it. */
export class EntryActions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Stops enrollment and new payroll. A wallet and its money stay with their holder. */
  remove(actor: Actor, shown: ShownEntry): Promise<void> {
    return this.change(actor, shown, async (tx, entry) => {
      await tx.query(
        `with removed as (delete from roster_entries where id = $1 returning *)
         insert into roster_removals (employer_id, employee_key, employee_id, name, removed_at)
         select employer_id, employee_key, employee_id, name, $2 from removed
         on conflict (employer_id, employee_key) do update set (employee_id, name, revision, removed_at) =
           (excluded.employee_id, excluded.name, excluded.revision, excluded.removed_at)`,
        [entry.id, this.clock.now()],
      );
      return `Removed ${employeeText(entry)} from the roster`;
    });
  }

  /** Lets the right person claim the entry, and bars this wallet from it. */
  release(actor: Actor, shown: ShownEntry): Promise<void> {
    return this.change(actor, shown, async (tx, entry) => {
      const { claimedBy: userId } = entry;
      if (!userId) throw new Refusal('REQUEST_CLOSED', 'Nobody has claimed this entry.');
      await tx.query(`update roster_entries set ${UNCLAIMED} where id = $1`, [entry.id]);
      await tx.query(
        `insert into released_claims (employer_id, employee_key, user_id, released_at) values ($1, $2, $3, $4)
         on conflict (employer_id, employee_key, user_id) do update set barred = true, released_at = $4`,
        [actor.employerId, entry.employeeKey, userId, this.clock.now()],
      );
      await tx.query(TAKE_IDENTITY, [userId, actor.employerId, entry.employeeId, entry.name]);
      await this.tellHolder(tx, actor, claimReleased, userId);
      await announcer(tx)([[userId, 'wallet.changed', 'profile']]);
      return `Released the claim on ${employeeText(entry)}`;
    });
  }

  /** Ends a dispute in the holder's favor. No later one stops their wages. */
  keep(actor: Actor, shown: ShownEntry): Promise<void> {
    return this.change(actor, shown, async (tx, entry) => {
      if (!entry.claimedBy || !entry.disputedAt)
        throw new Refusal('REQUEST_CLOSED', 'This claim is not disputed.');
      await tx.query(`update roster_entries set claim_kept = true, ${NO_DISPUTE} where id = $1`, [entry.id]);
      await this.tellHolder(tx, actor, claimKept, entry.claimedBy);
      return `Kept the disputed claim on ${employeeText(entry)}`;
    });
  }

  /** Lets a released wallet claim the entry again. */
  allow(actor: Actor, shown: ShownEntry, releaseId: string): Promise<void> {
    return this.change(actor, shown, async (tx, entry) => {
      const [allowed] = await tx.query<{ email: string }>(
        `update released_claims set barred = false where id = $1 and employer_id = $2 and employee_key = $3 and barred
         returning (select email from users where id = user_id)`,
        [releaseId, actor.employerId, entry.employeeKey],
      );
      if (!allowed) throw new Refusal('REQUEST_CLOSED', 'That wallet is no longer barred.');
      return `Allowed the wallet of ${maskEmail(allowed.email)} to claim ${employeeText(entry)} again`;
    });
  }

  private async tellHolder(
    tx: Queryable,
    actor: Actor,
    kind: typeof claimKept,
    userId: string,
  ): Promise<void> {
    const { name } = await employerById(tx, actor.employerId);
    await tellIn(tx, this.clock.now(), kind, [{ userId, facts: { employer: name } }]);
  }

  /** The holder's wallet is locked first, as enrolling does, so a wage is credited wholly before or after. */
  private async change(
    actor: Actor,
    shown: ShownEntry,
    act: (tx: Queryable, entry: RosterEntry) => Promise<string>,
  ): Promise<void> {
    const OWN = 'where id = $1 and employer_id = $2';
    const params = [shown.id, actor.employerId];
    await this.db.transaction(async (tx) => {
      const [, [entry]] = await Promise.all([
        tx.query(
          `select from users where id = (select claimed_by from roster_entries ${OWN}) for no key update`,
          params,
        ),
        tx.query<RosterEntry>(`${SELECT_ENTRIES} ${OWN} for update`, params),
      ]);
      if (!entry) throw notOnRoster();
      requireAsShown(entry, shown);
      await employerActions.insert(tx, [actionBy(actor, await act(tx, entry), this.clock.now())]);
    });
  }
}
