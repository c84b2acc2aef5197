import { addBusinessDays } from '../../calendar';
import { operatorDay } from '../../clock';
import type { Books } from '../../ledger/books';
import type { Origin, TransactionRow } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import { type Exchange, figuresOf } from '../fx/pricing';
import { settle } from '../messages/tell';
import { startPayout } from '../payouts/payouts';
import { requireBillerTakes, requireNoDuplicate } from './billRules';
import { dueTopic } from './messages';
import type { PayeeBook } from './payeeBook';

export interface BillTerms {
  userId: string;
  payeeId: string;
  accountId: string;
  /** In the biller's currency. */
  amountMinor: bigint;
  /** Needed from an account in another currency. */
  exchange?: Exchange | undefined;
  allowDuplicate?: boolean | undefined;
  origin: Origin;
}

export function payBill(books: Books, terms: BillTerms, payeeBook: PayeeBook): TransactionRow {
  const { userId, exchange } = terms;
  const amountMinor = Number(terms.amountMinor);
  const position = payeeBook.position(userId, terms.payeeId, books.now);
  const { payee } = position;
  const { biller, billerId, accountNumber, billerAccount } = payee;
  books.requireOpenWallet(userId);
  requireBillerTakes(payee, amountMinor, payee.lookup === 'known' ? position.due : null);
  const account = books.account(userId, terms.accountId);
  if (!exchange && account.currency !== biller.currency)
    throw Refusal.ofField('quoteId', 'Is needed to pay from another currency');
  if (!terms.allowDuplicate) requireNoDuplicate(position, amountMinor, books.now);

  const figures = exchange
    ? figuresOf(exchange)
    : { amountMinor: terms.amountMinor, currency: biller.currency };
  const payment = startPayout(
    books,
    {
      ...terms.origin,
      ...figures,
      userId,
      type: 'bill',
      debitAccountId: account.id,
      counterpartyId: payee.id,
      details: {
        ...figures.details,
        counterpartyName: biller.name,
        payerName: payee.payerName ?? undefined,
        dateAvailable: addBusinessDays(operatorDay(books.now), biller.deliveryBusinessDays),
        bill: {
          billerId,
          country: biller.country,
          category: biller.category,
          accountLast4: accountNumber.slice(-4),
          accountNumber,
          beneficiaryName: payee.beneficiaryName ?? undefined,
        },
      },
    },
    { network: 'billers', destination: { billerId, accountNumber } },
  );
  if (position.bill && amountMinor >= (position.leftMinor ?? 0))
    settle(books, userId, dueTopic(position.bill));
  payeeBook.add({
    id: payment.id,
    userId,
    billerAccount,
    amountMinor,
    status: 'pending',
    createdAt: books.now,
  });
  return payment;
}
