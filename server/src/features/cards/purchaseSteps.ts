import type { Card } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { DAY_MS, later } from '../../clock';
import { defineTable } from '../../db/table';
import type { Books } from '../../ledger/books';
import { refund } from '../../ledger/refund';
import { advanced, type TransactionRow } from '../../ledger/transactions';
import type { PurchaseAnswer, PurchaseQuestion } from '../../providers/protocol';

const HOLD_MS = 7 * DAY_MS;

export interface PurchaseRow {
  reference: string;
  userId: string | null;
  transactionId: string | null;
  declineReason: NonNullable<PurchaseAnswer['reason']> | null;
  holdEndsAt: Date | null;
}

export const purchases = defineTable<PurchaseRow>('card_purchases', {
  reference: 'text',
  userId: 'uuid',
  transactionId: 'uuid',
  declineReason: 'text',
  holdEndsAt: 'timestamptz',
});

const endHold = purchases.update('reference', ['holdEndsAt']);
const keepRefund = defineTable<{ refundId: string; purchaseId: string; transactionId: string }>(
  'card_refunds',
  {
    refundId: 'text',
    purchaseId: 'uuid',
    transactionId: 'uuid',
  },
).insert;

export function answerOf({ transactionId, declineReason }: PurchaseRow): PurchaseAnswer {
  return { approved: transactionId !== null, reason: declineReason ?? undefined };
}

function reasonToDecline(
  card: Card,
  balanceMinor: bigint,
  amountMinor: bigint,
): PurchaseRow['declineReason'] {
  if (card.status !== 'active') return card.status === 'frozen' ? 'FROZEN' : 'CLOSED';
  return balanceMinor < amountMinor ? 'INSUFFICIENT_FUNDS' : null;
}

/** Holds the money, or declines. Either answer is kept, so that a repeat gets the same. */
export function authorize(books: Books, card: Card, question: PurchaseQuestion): PurchaseAnswer {
  const { userId } = card;
  const { reference } = question;
  const account = books.account(userId, card.accountId);
  const amountMinor = BigInt(question.amountMinor);
  const declineReason = reasonToDecline(card, account.balanceMinor, amountMinor);
  const purchase: PurchaseRow = { reference, userId, declineReason, transactionId: null, holdEndsAt: null };

  if (!declineReason) {
    const held = books.draft({
      userId,
      type: 'card',
      status: 'pending',
      debitAccountId: account.id,
      amountMinor,
      currency: USD.code,
      externalRef: reference,
      idempotencyKey: reference,
      details: { counterpartyName: question.merchant },
    });
    books.post(
      [
        { account, transactionId: held.id, amountMinor: -amountMinor },
        { house: 'card_holds', currency: USD.code, amountMinor },
      ],
      [held],
    );
    purchase.transactionId = held.id;
    purchase.holdEndsAt = later(books.now, HOLD_MS);
  }
  books.write(purchases.insert, purchase);
  return answerOf(purchase);
}

/** Takes at most what is held, and gives back the rest. */
export function settle(books: Books, reference: string, held: TransactionRow, askedMinor: bigint): void {
  const { currency, amountMinor: heldMinor } = held;
  const amountMinor = askedMinor < heldMinor ? askedMinor : heldMinor;
  books.post([
    { house: 'card_holds', currency, amountMinor: -heldMinor },
    { house: 'card_settled', currency, amountMinor },
    {
      account: books.balanceIn(held.userId, currency),
      transactionId: held.id,
      amountMinor: heldMinor - amountMinor,
    },
  ]);
  const details = amountMinor < heldMinor ? { ...held.details, heldMinor: Number(heldMinor) } : held.details;
  books.amend(advanced({ ...held, amountMinor, details }, 'completed', books.now));
  books.write(endHold, { reference, holdEndsAt: null });
}

export function release(
  books: Books,
  reference: string,
  held: TransactionRow,
  reason: 'VOIDED' | 'EXPIRED',
): void {
  refund(books, held, { status: 'reversed', reason, from: 'card_holds' });
  books.write(endHold, { reference, holdEndsAt: null });
}

export function creditRefund(
  books: Books,
  settled: TransactionRow,
  refundId: string,
  amountMinor: bigint,
): void {
  const { userId, currency } = settled;
  const account = books.balanceIn(userId, currency);
  const credit = books.draft({
    userId,
    type: 'card',
    creditAccountId: account.id,
    amountMinor,
    currency,
    externalRef: refundId,
    idempotencyKey: refundId,
    details: { counterpartyName: settled.details.counterpartyName },
  });
  books.post(
    [
      { house: 'card_settled', currency, amountMinor: -amountMinor },
      { account, transactionId: credit.id, amountMinor },
    ],
    [credit],
  );
  books.write(keepRefund, { refundId, purchaseId: settled.id, transactionId: credit.id });
}
