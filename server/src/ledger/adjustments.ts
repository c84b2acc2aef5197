import type { Adjustment } from '@wallet/core/contract';
import type { AccountRow } from './accounts';
import type { Books } from './books';
import type { HouseLine } from './postings';
import type { TransactionRow } from './transactions';

export interface AdjustmentTerms {
  adjustment: Adjustment;
  /** Left out for a closure. */
  corrects?: Pick<TransactionRow, 'id' | 'type' | 'counterpartyId' | 'details'>;
  account: AccountRow;
  /** Positive if it adds to the account. */
  amountMinor: bigint;
  /** The other side. */
  house: Pick<HouseLine, 'house' | 'employerId'>;
  note?: string;
  externalRef?: string;
}

/** Moves money between an account and the house, as a row of its own with the type of the one that it corrects. */
export function adjust(books: Books, terms: AdjustmentTerms): TransactionRow {
  const { adjustment, corrects, account, amountMinor, house, note = null, externalRef = null } = terms;
  const { userId, currency } = account;
  const row = books.draft({
    userId,
    type: corrects?.type ?? 'internal',
    adjustment,
    ...(amountMinor > 0n
      ? { creditAccountId: account.id, amountMinor }
      : { debitAccountId: account.id, amountMinor: -amountMinor }),
    currency,
    note,
    externalRef,
    counterpartyId: corrects?.counterpartyId ?? null,
    idempotencyKey: corrects?.id ?? account.id,
    details: { correctsId: corrects?.id, counterpartyName: corrects?.details.counterpartyName },
  });
  books.post(
    [
      { account, transactionId: row.id, amountMinor },
      { ...house, currency, amountMinor: -amountMinor },
    ],
    [row],
  );
  return row;
}

/**
 * Money has come back to `account` for a payment. The operator gets what it had credited for that payment out of
 * it, and the owner keeps the rest. Gives the payment as it now stands.
 */
export function returnCredit(
  books: Books,
  paid: TransactionRow,
  account: AccountRow,
  returnedMinor: bigint,
): TransactionRow {
  const creditedMinor = BigInt(paid.details.creditedMinor ?? 0);
  const takenMinor = creditedMinor < returnedMinor ? creditedMinor : returnedMinor;
  if (takenMinor === 0n) return paid;
  adjust(books, {
    adjustment: 'creditReturned',
    corrects: paid,
    account,
    amountMinor: -takenMinor,
    house: { house: 'credits' },
  });
  return books.amend({
    ...paid,
    details: { ...paid.details, creditedMinor: Number(creditedMinor - takenMinor) },
  });
}
