import { defineTable } from '../../db/table';

export interface RosterEntryRow {
  id: string;
  employerId: string;
  /** As the employer gave it. */
  employeeId: string;
  /** As it is compared; see `employeeKey`. */
  employeeKey: string;
  name: string | null;
  dob: string;
  email: string | null;
  phone: string | null;
  residenceCountry: string | null;
  residenceState: string | null;
  claimedBy: string | null;
  disputedAt?: Date | null;
  /** The masked address of the second person. */
  disputedBy?: string | null;
}

export const rosterEntries = defineTable<RosterEntryRow>('roster_entries', {
  id: 'uuid',
  employerId: 'uuid',
  employeeId: 'text',
  employeeKey: 'text',
  name: 'text',
  dob: 'date',
  email: 'text',
  phone: 'text',
  residenceCountry: 'text',
  residenceState: 'text',
  claimedBy: 'uuid',
  disputedAt: 'timestamptz',
  disputedBy: 'text',
});
