import { batchedLookup } from '../../db/batcher';
import type { Queryable } from '../../db/database';
import { groupBy } from '../../db/table';
import type { Books } from '../../ledger/books';
import type { Command } from '../../ledger/moneyPath';
import { found } from '../../refusal';
import { cardLookup, purchasesByReference } from './approvals';
import { type CardRow, cards, cardsById } from './cards';
import { type ConflictReason, keepConflicts, type Report } from './conflicts';
import { paymentsOf } from './debts';
import {
  chargeHolder,
  chargeOperator,
  creditRefund,
  isOperatorsLoss,
  type PurchaseOnCard,
  release,
} from './steps';
import { type BookedEvent, bookedEvents, newPurchase, NO_ID, purchases, referenceOnCard } from './tables';

/** A command about one purchase, on the wallet of its card. */
export interface AboutPurchase extends Command, Pick<CardRow, 'issuerRef'> {
  cardId: string;
  reference: string;
}

export interface PurchaseHistory extends PurchaseOnCard {
  booked: BookedEvent[];
}

/** Finds whose a report is: by the card that it names, or else by its purchase. */
export function reportRouter(db: Queryable): (report: Report) => Promise<AboutPurchase | undefined> {
  const namedCard = cardLookup(db);
  const purchasesCard = batchedLookup(
    (references) =>
      db.query<CardRow & { reference: string }>(
        `select ${cards.columns}, reference from card_purchases join cards on cards.id = card_id
         where reference = any ($1::text[])`,
        [references],
      ),
    ({ reference }) => reference,
  );
  return async ({ reference, issuerRef }) => {
    const card =
      (issuerRef === null ? undefined : await namedCard(issuerRef)) ?? (await purchasesCard(reference));
    return card && { actorId: card.userId, cardId: card.id, issuerRef: card.issuerRef, reference };
  };
}

/** Reads the commands' purchases. The function that it gives starts one that the wallet has not heard of. */
export async function loadHistories(
  tx: Queryable,
  commands: AboutPurchase[],
): Promise<(books: Books, command: AboutPurchase, merchant?: string) => PurchaseHistory> {
  const references = commands.flatMap(({ reference, issuerRef }) => [
    reference,
    referenceOnCard(reference, issuerRef),
  ]);
  const [latestCards, known, events] = await Promise.all([
    cardsById(
      tx,
      commands.map(({ cardId }) => cardId),
    ),
    purchasesByReference(tx, references),
    tx.query<BookedEvent>(`${bookedEvents.select} where reference = any ($1::text[])`, [references]),
  ]);
  const payments = await paymentsOf(tx, [...known.values()]);
  const eventsByPurchase = groupBy(events, ({ reference }) => reference);

  return (books, { cardId, issuerRef, reference: named }, merchant) => {
    const card = found(latestCards.get(cardId));
    const isAnothers = (known.get(named)?.cardId ?? cardId) !== cardId;
    const reference = isAnothers ? referenceOnCard(named, issuerRef) : named;
    const purchase = known.get(reference) ?? newPurchase(reference, books.now);
    if (!known.has(reference)) books.write(purchases.insert, purchase);
    purchase.userId = card.userId;
    purchase.cardId = cardId;
    purchase.merchant ??= merchant ?? null;
    return {
      purchase,
      card,
      payment: payments.get(purchase.transactionId ?? ''),
      booked: eventsByPurchase.get(reference) ?? [],
    };
  };
}

/** What the operator books of an event later is a row of its own, named after the amount that it follows. */
const partId = (eventId: string, afterMinor: bigint): string =>
  afterMinor === 0n ? eventId : `${eventId} after ${afterMinor}`;

export function bookedOf(
  history: PurchaseHistory,
  report: Pick<Report, 'event' | 'eventId'>,
  afterMinor = 0n,
): bigint {
  const id = partId(report.eventId, afterMinor);
  const part = history.booked.find(({ type, eventId }) => type === report.event && eventId === id);
  return part ? bookedOf(history, report, afterMinor + part.amountMinor) : afterMinor;
}

/** Release 1.0.0 listed a refund without its id, so the operator books it under this one. */
export const listedRefundId = (amountMinor: bigint): string => `listed-${amountMinor}`;

/** Books this much of a settlement or a refund. Gives true if it was at the operator's cost. */
export function bookAmount(books: Books, history: PurchaseHistory, report: Report): boolean {
  const { event, eventId, amountMinor } = report;
  const type = event === 'refund' ? 'refund' : 'settle';
  const isLoss = type === 'settle' && isOperatorsLoss(history);
  const credit = type === 'refund' ? creditRefund(books, history, eventId, amountMinor) : undefined;
  if (isLoss) chargeOperator(books, history.purchase, amountMinor);
  else if (type === 'settle')
    chargeHolder(books, history, { settledMinor: amountMinor, endsHold: eventId === NO_ID });
  books.write(bookedEvents.insert, {
    reference: history.purchase.reference,
    type,
    eventId: partId(eventId, bookedOf(history, report)),
    amountMinor,
    transactionId: credit?.id ?? null,
    bookedAt: books.now,
  });
  return isLoss;
}

function follow(books: Books, history: PurchaseHistory, report: Report): ConflictReason | undefined {
  const { event, amountMinor } = report;
  if (event === 'void') {
    release(books, history, 'VOIDED');
    return bookedOf(history, { event: 'settle', eventId: NO_ID }) > 0n ? 'voidAfterSettlement' : undefined;
  }
  const bookedMinor = bookedOf(history, report);
  if (bookedMinor > 0n) return bookedMinor === amountMinor ? undefined : 'otherAmount';
  if (event === 'refund' && bookedOf(history, { event, eventId: listedRefundId(amountMinor) }) > 0n)
    return 'maybeBooked';
  return bookAmount(books, history, report) ? 'operatorsLoss' : undefined;
}

/** Books what the issuer reports, once, and lists what the operator should see. */
export function takeReport(books: Books, history: PurchaseHistory, report: Report): void {
  const reason = follow(books, history, report);
  if (reason)
    books.write(keepConflicts, { ...report, userId: history.card.userId, reason, receivedAt: books.now });
}
