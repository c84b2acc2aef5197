import type { AmountDue, Biller, Payee } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { defineTable } from '../../db/table';
import { ProviderError } from '../../providers/types';
import { ownedBy } from '../../refusal';
import type { Context } from '../context';

interface PayeeRow {
  id: string;
  userId: string;
  billerId: string;
  accountNumber: string;
  beneficiaryName: string | null;
  removed: boolean;
  createdAt: Date;
}

export type SavedPayee = PayeeRow & { biller: Biller; listed: boolean };

export const payees = defineTable<PayeeRow>('payees', {
  id: 'uuid',
  userId: 'uuid',
  billerId: 'text',
  accountNumber: 'text',
  beneficiaryName: 'text',
  removed: 'boolean',
  createdAt: 'timestamptz',
});

const SAVED = `select ${payees.columns}, record as biller, listed from payees join billers on billers.id = biller_id
  where not removed`;

/** Newest first. */
export function payeesOf(db: Queryable, callers: { actorId: string }[]): Promise<SavedPayee[]> {
  return db.query(`${SAVED} and user_id = any ($1::uuid[]) order by payees.id desc`, [
    callers.map(({ actorId }) => actorId),
  ]);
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

/** Null if the network does not know or does not answer, which never blocks paying. */
export async function amountDueOf({ providers }: Context, payee: SavedPayee): Promise<AmountDue | null> {
  try {
    const due = await providers.billers.amountDue(payee.billerId, payee.accountNumber);
    return due?.currency === payee.biller.currency ? due : null;
  } catch (error) {
    if (error instanceof ProviderError) return null;
    throw error;
  }
}

export function toPayee({ id, userId, billerId, accountNumber, beneficiaryName, biller }: SavedPayee): Payee {
  const { country, category } = biller;
  return {
    id,
    userId,
    country,
    category,
    billerId,
    accountNumber,
    beneficiaryName: beneficiaryName ?? undefined,
    biller,
  };
}
