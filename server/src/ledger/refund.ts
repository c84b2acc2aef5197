import type { FailureReason } from '@wallet/core/contract';
import { subAccountName } from './accounts';
import { returnCredit } from './adjustments';
import type { Books } from './books';
import { deliveredBy, type House, linesBetween } from './postings';
import { advanced, type TransactionRow } from './transactions';

export interface Undoing {
  status: 'failed' | 'reversed';
  reason: FailureReason;
  /** The house account that holds the money now. */
  from: House;
}

/**
 * Gives back exactly what was debited, fee included, by reversing the first entry at its own rate.
 * If the account has since been deleted, the money goes to the balance of its currency.
 */
export function refund(
  books: Books,
  paid: TransactionRow,
  { status, reason, from }: Undoing,
): TransactionRow {
  const account =
    books.findAccount(paid.userId, paid.debitAccountId) ?? books.balanceIn(paid.userId, paid.currency);
  const amountMinor = paid.amountMinor + paid.feeMinor;
  const houseLines = [...linesBetween(paid), { house: from, ...deliveredBy(paid) }];
  books.post([
    { account, transactionId: paid.id, amountMinor },
    ...houseLines.map((line) => ({ ...line, amountMinor: -line.amountMinor })),
  ]);

  const refunded = advanced(advanced(paid, status, books.now), 'refunded', books.now);
  const amended = books.amend({
    ...refunded,
    creditAccountId: account.id,
    details: {
      ...refunded.details,
      failureReason: reason,
      refund: {
        accountId: account.id,
        accountName: subAccountName(account),
        amountMinor: Number(amountMinor),
        currency: paid.currency,
        at: books.now.toISOString(),
      },
    },
  });
  return returnCredit(books, amended, account, amountMinor);
}
