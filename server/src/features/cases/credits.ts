import type { Money } from '@wallet/core/contract';
import type { Books } from '../../ledger/books';
import type { TransactionRow } from '../../ledger/transactions';
import type { MessageKind } from '../messages/kinds';
import { tell } from '../messages/tell';

export const creditReturned: MessageKind<{ taken: Money; from: string }> = {
  name: 'creditReturned',
  mail: 'always',
  words: {
    en: ({ taken, from }, say) => ({
      title: `We took back our credit of ${say.money(taken)}`,
      body: `We had credited you for a payment${from && ` to ${from}`}, and that money has now come back to you.`,
    }),
    es: ({ taken, from }, say) => ({
      title: `Retiramos nuestro abono de ${say.money(taken)}`,
      body: `Te lo habíamos abonado por un pago${from && ` a ${from}`}, y ese dinero ya te fue devuelto.`,
    }),
  },
};

const creditedMinor = ({ details }: TransactionRow): number => details.creditedMinor ?? 0;

/** Such a payment counts as refunded already. */
export function isFullyCredited(paid: TransactionRow): boolean {
  return creditedMinor(paid) >= paid.amountMinor + paid.feeMinor;
}

/** Tells the owner of what the operator took out of a refund, given the payment before and after it. */
export function tellOfReturnedCredit(books: Books, before: TransactionRow, after: TransactionRow): void {
  const { id, userId, currency, details } = before;
  const amountMinor = creditedMinor(before) - creditedMinor(after);
  if (amountMinor > 0)
    tell(books, creditReturned, {
      userId,
      about: { transactionId: id },
      facts: { taken: { amountMinor, currency }, from: details.counterpartyName ?? '' },
    });
}
