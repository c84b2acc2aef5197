import type { Biller } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { defineTable } from '../../db/table';
import { ownedBy } from '../../refusal';
import type { Sightings } from './sightings';

export interface PayeeRow {
  id: string;
  userId: string;
  billerId: string;
  accountNumber: string;
  beneficiaryName: string | null;
  removed: boolean;
  createdAt: Date;
}

export interface SavedPayee extends PayeeRow, Sightings {
  billerAccount: string;
  biller: Biller;
  listed: boolean;
  payerName: string | null;
}

export const payees = defineTable<PayeeRow>('payees', {
  id: 'uuid',
  userId: 'uuid',
  billerId: 'text',
  accountNumber: 'text',
  beneficiaryName: 'text',
  removed: 'boolean',
  createdAt: 'timestamptz',
});

export const SIGHTINGS = 'lookup, looked_up_at as "lookedUpAt", unclear_since as "unclearSince", seen';

const SAVED = `
  select ${payees.columns}, biller_account as "billerAccount", record as biller, listed, ${SIGHTINGS},
    (select name from users where users.id = user_id) as "payerName"
  from payees join billers on billers.id = biller_id left join biller_accounts on biller_accounts.id = biller_account
  where not removed`;

/** Newest first. */
export function payeesOf(db: Queryable, userIds: string[]): Promise<SavedPayee[]> {
  return db.query(`${SAVED} and user_id = any ($1::uuid[]) order by payees.id desc`, [userIds]);
}

export function payeesById(db: Queryable, ids: string[]): Promise<SavedPayee[]> {
  return db.query(`${SAVED} and payees.id = any ($1::uuid[])`, [ids]);
}

export function ownPayee(saved: SavedPayee[], userId: string, payeeId: string): SavedPayee {
  return ownedBy(
    userId,
    saved.find(({ id }) => id === payeeId),
  );
}
