import type { Books } from '../../ledger/books';
import { linesBetween } from '../../ledger/postings';
import type { Origin, TransactionRow } from '../../ledger/transactions';
import { type Exchange, figuresOf } from './pricing';

export interface ConversionTerms {
  userId: string;
  fromAccountId: string;
  /** Null for the user's balance in the currency bought. */
  toAccountId: string | null;
  exchange: Exchange;
  origin: Origin;
}

export function convert(books: Books, terms: ConversionTerms): TransactionRow {
  const { userId, toAccountId, exchange } = terms;
  const from = books.account(userId, terms.fromAccountId);
  const to = toAccountId ? books.account(userId, toAccountId) : books.balanceIn(userId, exchange.toCurrency);
  const conversion = books.draft({
    ...terms.origin,
    ...figuresOf(exchange),
    userId,
    type: 'fx',
    debitAccountId: from.id,
    creditAccountId: to.id,
  });
  books.post(
    [
      { account: from, transactionId: conversion.id, amountMinor: -exchange.debitMinor },
      ...linesBetween(conversion),
      { account: to, transactionId: conversion.id, amountMinor: exchange.creditMinor },
    ],
    [conversion],
  );
  return conversion;
}
