import type { DeclineReason } from '@wallet/core/contract';
import { CARD_HOLD_DAYS } from '@wallet/core/limits';
import { USD } from '@wallet/core/money';
import { DAY_MS, later } from '../../clock';
import type { AccountRow } from '../../ledger/accounts';
import { returnCredit } from '../../ledger/adjustments';
import type { Books } from '../../ledger/books';
import type { HouseLine } from '../../ledger/postings';
import { refund } from '../../ledger/refund';
import { advanced, type TransactionRow } from '../../ledger/transactions';
import { found } from '../../refusal';
import { tellOfReturnedCredit } from '../cases/credits';
import { tell } from '../messages/tell';
import type { CardRow } from './cards';
import { collect, owe, smallest } from './debts';
import { cardDeclined, cardRefunded, inUsd } from './messages';
import { type PurchaseRow, purchases, savePurchase } from './tables';

const HOLD_MS = CARD_HOLD_DAYS * DAY_MS;

/** A purchase, its card, and the holder's row for it if there is one yet. */
export interface PurchaseOnCard {
  purchase: PurchaseRow;
  card: CardRow;
  payment: TransactionRow | undefined;
}

const houseLine = (house: HouseLine['house'], amountMinor: bigint): HouseLine => ({
  house,
  currency: USD.code,
  amountMinor,
});

const accountOf = (books: Books, card: CardRow): AccountRow => books.account(card.userId, card.accountId);

function draftPayment(books: Books, card: CardRow, { reference, merchant }: PurchaseRow): TransactionRow {
  return books.draft({
    userId: card.userId,
    type: 'card',
    status: 'pending',
    debitAccountId: card.accountId,
    amountMinor: 0n,
    currency: USD.code,
    externalRef: reference,
    idempotencyKey: reference,
    details: { counterpartyName: merchant ?? undefined },
  });
}

/** What keeps the card from buying anything at all. */
export function cardRefusal(books: Books, card: CardRow): DeclineReason | undefined {
  const wallet = books.statusOf(card.userId);
  if (card.status === 'closed' || wallet === 'closed') return 'CLOSED';
  if (card.status === 'frozen') return 'FROZEN';
  return wallet === 'held' ? 'WALLET_HELD' : undefined;
}

export function decline(books: Books, card: CardRow, asked: PurchaseRow, reason: DeclineReason): void {
  const { userId, last4 } = card;
  asked.declineReason = reason;
  books.write(purchases.insert, asked);
  books.announce([userId, 'wallet.changed', 'card']);
  tell(books, cardDeclined, {
    userId,
    facts: { amount: inUsd(found(asked.askedMinor)), merchant: asked.merchant, reason, last4 },
  });
}

/** Holds the money, or declines. Either answer is kept, so that a repeat gets the same. */
export function authorize(books: Books, card: CardRow, asked: PurchaseRow): void {
  const account = accountOf(books, card);
  const amountMinor = found(asked.askedMinor);
  const reason =
    cardRefusal(books, card) ?? (account.balanceMinor < amountMinor ? 'INSUFFICIENT_FUNDS' : undefined);
  if (reason) return decline(books, card, asked, reason);

  const held = { ...draftPayment(books, card, asked), amountMinor };
  books.post(
    [{ account, transactionId: held.id, amountMinor: -amountMinor }, houseLine('card_holds', amountMinor)],
    [held],
  );
  asked.approved = true;
  asked.transactionId = held.id;
  asked.holdMinor = amountMinor;
  asked.holdEndsAt = later(books.now, HOLD_MS);
  books.write(purchases.insert, asked);
}

interface Movement {
  settledMinor: bigint;
  /** Whether the rest of the hold goes back. */
  endsHold: boolean;
}

/** Takes the hold, then the main account, and what is still lacking is owed. */
export function chargeHolder(books: Books, on: PurchaseOnCard, { settledMinor, endsHold }: Movement): void {
  const { purchase, card } = on;
  const account = accountOf(books, card);
  const fromHoldMinor = smallest(settledMinor, purchase.holdMinor);
  const releasedMinor = endsHold ? purchase.holdMinor - fromHoldMinor : 0n;
  const fromAccountMinor = smallest(settledMinor - fromHoldMinor, account.balanceMinor);
  const lackingMinor = settledMinor - fromHoldMinor - fromAccountMinor;

  const earlier = on.payment?.status === 'reversed' ? undefined : on.payment;
  const before = earlier ?? draftPayment(books, card, purchase);
  purchase.transactionId = before.id;
  purchase.holdMinor -= fromHoldMinor + releasedMinor;
  purchase.releasedMinor += releasedMinor;
  purchase.chargedMinor += settledMinor;
  if (purchase.holdMinor === 0n) purchase.holdEndsAt = null;
  books.write(savePurchase, purchase);

  const amountMinor = before.amountMinor + fromAccountMinor - releasedMinor;
  const unlessAmount = (minor: bigint | null): number | undefined =>
    minor === null || minor === amountMinor ? undefined : Number(minor);
  const settledBeforeMinor =
    before.details.settledMinor ?? (before.status === 'pending' ? 0 : before.amountMinor);
  const details = {
    ...before.details,
    heldMinor: earlier?.status === 'pending' ? unlessAmount(purchase.askedMinor) : before.details.heldMinor,
    settledMinor: unlessAmount(BigInt(settledBeforeMinor) + settledMinor),
  };
  const changed = { ...before, amountMinor, details };
  const completes = before.status === 'pending' && purchase.holdMinor === 0n;
  const payment = completes ? advanced(changed, 'completed', books.now) : changed;

  books.post(
    [
      houseLine('card_holds', -(fromHoldMinor + releasedMinor)),
      houseLine('card_settled', settledMinor),
      houseLine('card_owed', -lackingMinor),
      { account, transactionId: payment.id, amountMinor: releasedMinor - fromAccountMinor },
    ],
    earlier ? [] : [payment],
  );
  if (earlier) books.amend(payment);
  if (lackingMinor > 0n) owe(books, { purchase, payment }, lackingMinor);
}

/** A stolen card must not take its owner's wages. */
export function isOperatorsLoss({ purchase: { approved, declineReason }, card }: PurchaseOnCard): boolean {
  return !approved && (card.status !== 'active' || declineReason === 'FROZEN' || declineReason === 'CLOSED');
}

export function chargeOperator(books: Books, purchase: PurchaseRow, amountMinor: bigint): void {
  books.post([houseLine('card_losses', -amountMinor), houseLine('card_settled', amountMinor)]);
  purchase.lossMinor += amountMinor;
  books.write(savePurchase, purchase);
}

/** Gives back what is left of the hold. Parts that have settled stand. */
export function release(books: Books, on: PurchaseOnCard, reason: 'VOIDED' | 'EXPIRED'): void {
  const { purchase, payment } = on;
  if (!payment || purchase.holdMinor === 0n) return;
  if (purchase.holdMinor < payment.amountMinor)
    return chargeHolder(books, on, { settledMinor: 0n, endsHold: true });
  refund(books, payment, { status: 'reversed', reason, from: 'card_holds' });
  purchase.holdMinor = 0n;
  purchase.holdEndsAt = null;
  books.write(savePurchase, purchase);
}

/**
 * Makes the holder whole, then the operator for what it bore, and any more is the holder's too. Out of the holder's
 * part comes what is owed, then what the operator credited. Gives the holder's row, if any of it reached them.
 */
export function creditRefund(
  books: Books,
  { purchase, card, payment }: PurchaseOnCard,
  refundId: string,
  refundMinor: bigint,
): TransactionRow | undefined {
  const unrefundedMinor = purchase.chargedMinor - smallest(purchase.refundedMinor, purchase.chargedMinor);
  const recoveredMinor = smallest(refundMinor - smallest(refundMinor, unrefundedMinor), purchase.lossMinor);
  const amountMinor = refundMinor - recoveredMinor;
  purchase.lossMinor -= recoveredMinor;
  purchase.refundedMinor += amountMinor;
  books.write(savePurchase, purchase);

  const houseLines = [houseLine('card_settled', -refundMinor), houseLine('card_losses', recoveredMinor)];
  if (amountMinor === 0n) return void books.post(houseLines);
  const account = accountOf(books, card);
  const credit = books.draft({
    userId: card.userId,
    type: 'card',
    creditAccountId: account.id,
    amountMinor,
    currency: USD.code,
    externalRef: refundId,
    idempotencyKey: refundId,
    details: { counterpartyName: purchase.merchant ?? undefined, correctsId: payment?.id },
  });
  books.post([...houseLines, { account, transactionId: credit.id, amountMinor }], [credit]);
  tell(books, cardRefunded, {
    userId: card.userId,
    about: { transactionId: credit.id },
    facts: { amount: inUsd(amountMinor), merchant: purchase.merchant },
  });
  if (payment) {
    const collectedMinor = collect(books, { purchase, payment }, amountMinor);
    tellOfReturnedCredit(books, payment, returnCredit(books, payment, account, amountMinor - collectedMinor));
  }
  return credit;
}
