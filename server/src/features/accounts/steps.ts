import type { Books } from '../../ledger/books';
import type { Origin, TransactionRow } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import type { AccountRow } from '../../ledger/accounts';

export interface MoveTerms {
  userId: string;
  subAccountId: string;
  direction: 'in' | 'out';
  amountMinor: bigint;
  origin: Origin;
}

export function subAccount(books: Books, userId: string, accountId: string): AccountRow {
  const account = books.account(userId, accountId);
  if (account.kind !== 'sub') throw new Refusal('NOT_FOUND', 'That is not a sub-account.');
  return account;
}

/** Moves money between a sub-account and the balance of its currency. */
export function move(books: Books, terms: MoveTerms): TransactionRow {
  const { userId, amountMinor } = terms;
  const sub = subAccount(books, userId, terms.subAccountId);
  const balance = books.balanceIn(userId, sub.currency);
  const [from, to] = terms.direction === 'in' ? [balance, sub] : [sub, balance];
  const moved = books.draft({
    ...terms.origin,
    userId,
    type: 'internal',
    debitAccountId: from.id,
    creditAccountId: to.id,
    amountMinor,
    currency: sub.currency,
    counterpartyId: sub.id,
    details: { counterpartyName: sub.name },
  });
  books.post(
    [
      { account: from, transactionId: moved.id, amountMinor: -amountMinor },
      { account: to, transactionId: moved.id, amountMinor },
    ],
    [moved],
  );
  return moved;
}
