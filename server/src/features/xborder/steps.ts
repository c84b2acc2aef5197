import type { XBorderRecipient } from '@wallet/core/contract';
import { XBORDER_FEE_MINOR } from '@wallet/core/limits';
import { HOUR_MS, later, operatorDay } from '../../clock';
import type { Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import type { Origin, TransactionRow } from '../../ledger/transactions';
import { type Figures, figuresOf } from '../fx/pricing';
import type { QuotePrice } from '../fx/quotes';
import { startPayout } from '../payouts/payouts';
import { requireWithinCap } from '../transfers/sendingLimits';

/** A day has 25 hours when the clocks go back. */
const LONGEST_DAY_MS = 25 * HOUR_MS;

interface Sent {
  userId: string;
  worthUsdMinor: bigint;
  createdAt: Date;
}

interface RemittanceTerms {
  userId: string;
  fromAccountId: string;
  recipient: XBorderRecipient;
  price: QuotePrice;
  origin: Origin;
}

/** A transfer that failed or came back no longer counts toward the cap. */
export function recentlySent(db: Queryable, userIds: string[], now: Date): Promise<Sent[]> {
  return db.query(
    `select payouts.user_id as "userId", payouts.created_at as "createdAt",
       coalesce((transactions.details ->> 'worthUsdMinor')::bigint, transactions.amount_minor) as "worthUsdMinor"
     from payouts join transactions using (id)
     where payouts.user_id = any ($1::uuid[]) and payouts.created_at > $2
       and network = 'partner' and status in ('pending', 'completed')`,
    [userIds, later(now, -LONGEST_DAY_MS)],
  );
}

function sentOn(day: string, userId: string, recent: Sent[]): bigint {
  return recent
    .filter((sent) => sent.userId === userId && operatorDay(sent.createdAt) === day)
    .reduce((total, { worthUsdMinor }) => total + worthUsdMinor, 0n);
}

function figuresOfTransfer(price: QuotePrice): Figures {
  if (price.fromCurrency !== price.toCurrency) return figuresOf(price);
  return {
    amountMinor: price.debitMinor,
    currency: price.fromCurrency,
    details: { feeUsdMinor: XBORDER_FEE_MINOR, worthUsdMinor: Number(price.worthUsdMinor) },
  };
}

export function sendToMexico(books: Books, terms: RemittanceTerms, recent: Sent[]): TransactionRow {
  const { userId, recipient, price } = terms;
  const today = operatorDay(books.now);
  books.requireOpenWallet(userId);
  requireWithinCap('xborder', sentOn(today, userId, recent), price.worthUsdMinor ?? price.debitMinor);

  const figures = figuresOfTransfer(price);
  return startPayout(
    books,
    {
      ...terms.origin,
      ...figures,
      userId,
      type: 'xborder',
      debitAccountId: terms.fromAccountId,
      feeMinor: price.feeMinor,
      counterpartyId: recipient.id,
      details: {
        ...figures.details,
        counterpartyName: recipient.maskedName,
        recipientPhone: recipient.phone,
        dateAvailable: today,
      },
    },
    { network: 'partner', destination: { partnerUserRef: recipient.partnerUserRef } },
  );
}
