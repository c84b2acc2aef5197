import { maskEmail } from '@wallet/core/identifiers';
import type { Books } from '../../ledger/books';
import { mailAdministrators } from '../employers/administratorMail';
import { claimDisputed } from '../employers/messages';
import { rosterEntries } from '../employers/rosterEntries';
import { tell } from '../messages/tell';
import type { UserRow } from '../users/users';
import type { OfferedEntry } from './application';

const saveDispute = rosterEntries.update('id', ['disputedAt', 'disputedBy']);

/**
 * Someone has given the right details for a claimed entry. Coworkers can know those, so either may be the employee;
 * but not where the roster has an e-mail, and the holder's own phone shows the holder under a second address.
 */
export function disputeClaim(books: Books, entry: OfferedEntry, claimant: UserRow, phone: string): void {
  const { claimedBy, employerName, employeeId, name } = entry;
  if (!claimedBy || entry.email !== null || entry.holderPhone === phone || entry.disputedAt) return;
  entry.disputedAt = books.now;
  entry.disputedBy = maskEmail(claimant.email);
  books.write(saveDispute, entry);
  tell(books, claimDisputed, { userId: claimedBy, facts: { employer: employerName } });
  mailAdministrators(books, entry.administrators, `Two people claim to be employee ${employeeId}`, [
    `Employee ${employeeId}${name ? ` (${name})` : ''} of ${employerName} has a wallet, and a second person has tried to enroll with the same ID and date of birth. One of them may be a coworker.`,
    'Ask the employee in person whether they have a wallet in the app, or were refused. Then open their entry under Roster on the employer pages, and keep or release the claim. Until then their wages may be skipped.',
  ]);
}
