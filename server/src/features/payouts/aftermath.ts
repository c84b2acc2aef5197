// Work that the end of a bill payment leaves behind. Both queues are only added to by commands, so that wallets
// which pay one biller account never wait for each other.
import { later, MINUTE_MS } from '../../clock';
import { newId } from '../../db/ids';
import { defineTable } from '../../db/table';
import type { Books } from '../../ledger/books';
import type { TransactionRow } from '../../ledger/transactions';
import { billerAccountOf, type PayoutRow } from './payouts';

/** Gives the biller a moment to show the payment. */
const LOOK_UP_AFTER_MS = 10 * MINUTE_MS;

export interface PayeeReview {
  id: string;
  userId: string;
  billerAccount: string;
}

const dueLookUps = defineTable<{ id: string; billerAccount: string; dueAt: Date }>('due_lookups', {
  id: 'uuid',
  billerAccount: 'text',
  dueAt: 'timestamptz',
});

export const payeeReviews = defineTable<PayeeReview>('payee_reviews', {
  id: 'uuid',
  userId: 'uuid',
  billerAccount: 'text',
});

export function lookUpAt(books: Books, billerAccount: string, dueAt: Date): void {
  books.write(dueLookUps.insert, { id: newId(), billerAccount, dueAt });
}

/** Has the payee's reminders thought over again, just after this commit. */
export function reviewPayee(books: Books, { userId, billerAccount }: Omit<PayeeReview, 'id'>): void {
  books.write(payeeReviews.insert, { id: newId(), userId, billerAccount });
}

/** After a refund there may be something to pay again, so the look-up does not wait. */
export function followUp(books: Books, { destination }: PayoutRow, { status }: TransactionRow): void {
  if (!('billerId' in destination)) return;
  const waitMs = status === 'completed' ? LOOK_UP_AFTER_MS : 0;
  lookUpAt(books, billerAccountOf(destination), later(books.now, waitMs));
}
