import type { KycStatus, Language, User, WalletStatus } from '@wallet/core/contract';
import { type GateRules, residenceAllowsTransfers } from '@wallet/core/gate';
import { maskEmail, maskName } from '@wallet/core/identifiers';
import type { Queryable } from '../../db/database';
import { defineTable, indexBy } from '../../db/table';
import { Refusal } from '../../refusal';

export interface UserRow {
  id: string;
  email: string;
  language: Language;
  displayCurrency: string;
  mailMoneyIn: boolean;
  mailReminders: boolean;
  walletStatus: WalletStatus;
  kycStatus: KycStatus;
  employerId: string | null;
  employeeId: string | null;
  name: string | null;
  dob: string | null;
  phone: string | null;
  residenceCountry: string | null;
  residenceState: string | null;
  noSearchesUntil: Date | null;
  createdAt: Date;
}

/** A user who has enrolled, and so has a wallet. */
export type Holder = UserRow &
  Record<'employerId' | 'employeeId' | 'dob' | 'phone' | 'residenceCountry', string>;

export const users = defineTable<UserRow>('users', {
  id: 'uuid',
  email: 'text',
  language: 'text',
  displayCurrency: 'text',
  mailMoneyIn: 'boolean',
  mailReminders: 'boolean',
  walletStatus: 'text',
  kycStatus: 'text',
  employerId: 'uuid',
  employeeId: 'text',
  name: 'text',
  dob: 'date',
  phone: 'text',
  residenceCountry: 'text',
  residenceState: 'text',
  noSearchesUntil: 'timestamptz',
  createdAt: 'timestamptz',
});

export function isHolder(user: UserRow): user is Holder {
  return user.employerId !== null;
}

export async function usersById(db: Queryable, ids: readonly string[]): Promise<Map<string, UserRow>> {
  return indexBy(
    await db.query<UserRow>(`${users.select} where id = any ($1::uuid[])`, [ids]),
    ({ id }) => id,
  );
}

function mayTransfer(user: Holder, rules: GateRules): boolean {
  const residence = { country: user.residenceCountry, state: user.residenceState ?? undefined };
  return user.kycStatus === 'verified' && residenceAllowsTransfers(residence, rules);
}

export function requireOpenGate(user: Holder, rules: GateRules): void {
  if (!mayTransfer(user, rules)) throw new Refusal('P2P_BLOCKED');
}

/** What other users may see of a person. */
export function maskedNameOf({ name, email }: Pick<UserRow, 'name' | 'email'>): string {
  return name ? maskName(name) : maskEmail(email);
}

export function toUser(user: Holder, employerName: string, rules: GateRules): User {
  return {
    id: user.id,
    email: user.email,
    phone: user.phone,
    name: user.name ?? undefined,
    employerId: user.employerId,
    employerName,
    employeeId: user.employeeId,
    residenceCountry: user.residenceCountry,
    residenceState: user.residenceState ?? undefined,
    kycStatus: user.kycStatus,
    p2pAllowed: mayTransfer(user, rules),
    displayCurrency: user.displayCurrency,
    language: user.language,
    mailMoneyIn: user.mailMoneyIn,
    mailReminders: user.mailReminders,
    walletStatus: user.walletStatus,
    createdAt: user.createdAt.toISOString(),
  };
}
