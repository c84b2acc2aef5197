import type { Queryable } from '../../db/database';
import { groupBy, indexBy } from '../../db/table';
import { ownedBy } from '../../refusal';
import { payeesById, payeesOf, type SavedPayee } from './payees';
import { type BillPayment, latelyPaidByAnyone, type Payer, paymentsBy, paymentsToPayees } from './payments';
import { anyNotShown, type Position, positionOf } from './position';

const keyOf = ({ userId, billerAccount }: Payer): string => `${userId} ${billerAccount}`;

/** Payees with their payments. It learns of those made since it was read, so the next step in a list sees them. */
export class PayeeBook {
  private readonly payees: Map<string, SavedPayee>;
  private readonly payments: Map<string, BillPayment[]>;

  constructor(payees: SavedPayee[], payments: BillPayment[]) {
    this.payees = indexBy(payees, ({ id }) => id);
    this.payments = groupBy(payments, keyOf);
  }

  /** `NOT_FOUND` for a payee that is removed or someone else's. */
  payee(userId: string, payeeId: string): SavedPayee {
    return ownedBy(userId, this.payees.get(payeeId));
  }

  position(userId: string, payeeId: string, now: Date): Position {
    return this.positionOf(this.payee(userId, payeeId), now);
  }

  positionOf(payee: SavedPayee, now: Date): Position {
    return positionOf(payee, this.payments.get(keyOf(payee)) ?? [], now);
  }

  add(payment: BillPayment): void {
    this.payments.set(keyOf(payment), [payment, ...(this.payments.get(keyOf(payment)) ?? [])]);
  }
}

/** The same with every wallet's payments, for paying with nobody watching. */
export class SharedPayeeBook extends PayeeBook {
  private readonly byAnyone: Map<string, BillPayment[]>;

  constructor(payees: SavedPayee[], payments: BillPayment[], byAnyone: BillPayment[]) {
    super(payees, payments);
    this.byAnyone = groupBy(byAnyone, ({ billerAccount }) => billerAccount);
  }

  /** Whether another wallet's payment is pending, or under 10 days old and not yet shown by the biller. */
  anotherMayHavePaid({ userId, billerAccount, seen }: SavedPayee): boolean {
    const others = (this.byAnyone.get(billerAccount) ?? []).filter((payment) => payment.userId !== userId);
    return anyNotShown(seen, others);
  }

  override add(payment: BillPayment): void {
    super.add(payment);
    this.byAnyone.set(payment.billerAccount, [payment, ...(this.byAnyone.get(payment.billerAccount) ?? [])]);
  }
}

/** Reads what `payBill` decides on. The wallets must be locked. A confirmed repeat needs no earlier payments. */
export async function loadPayeeBook(
  tx: Queryable,
  wanted: { payeeId: string; allowDuplicate?: boolean | undefined }[],
  now: Date,
): Promise<PayeeBook> {
  const idsOf = (some: typeof wanted): string[] => some.map(({ payeeId }) => payeeId);
  const [payees, payments] = await Promise.all([
    payeesById(tx, idsOf(wanted)),
    paymentsToPayees(tx, idsOf(wanted.filter(({ allowDuplicate }) => !allowDuplicate)), now),
  ]);
  return new PayeeBook(payees, payments);
}

/** Locks the payees' biller accounts until the commit, so that one wallet at a time decides to pay each. */
export async function lockSharedPayeeBook(
  tx: Queryable,
  payeeIds: string[],
  now: Date,
): Promise<SharedPayeeBook> {
  const [, payees, payments, byAnyone] = await Promise.all([
    tx.query(
      `select from biller_accounts where id = any (array(select biller_account from payees where id = any ($1::uuid[])))
       order by id for no key update`,
      [payeeIds],
    ),
    payeesById(tx, payeeIds),
    paymentsToPayees(tx, payeeIds, now),
    latelyPaidByAnyone(tx, payeeIds, now),
  ]);
  return new SharedPayeeBook(payees, payments, byAnyone);
}

/** Every payee of one user, newest first, read without a lock. */
export async function positionsOf(db: Queryable, userId: string, now: Date): Promise<Position[]> {
  const payees = await payeesOf(db, [userId]);
  const payeeBook = new PayeeBook(payees, await paymentsBy(db, payees, now));
  return payees.map((payee) => payeeBook.positionOf(payee, now));
}
