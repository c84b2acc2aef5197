import { batchedLookup } from '../../db/batcher';
import type { Database, Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import type { Books } from '../../ledger/books';
import type { Command, MoneyPath } from '../../ledger/moneyPath';
import type { PurchaseAnswer, PurchaseQuestion } from '../../providers/protocol';
import { found } from '../../refusal';
import { type CardRow, cards, cardsById } from './cards';
import { authorize, cardRefusal, decline } from './steps';
import { newPurchase, type PurchaseRow, purchases, referenceOnCard } from './tables';

type Asking = Command & { cardId: string; question: PurchaseQuestion };

export function cardLookup(db: Queryable): (issuerRef: string) => Promise<CardRow | undefined> {
  return batchedLookup(
    (refs) => db.query<CardRow>(`${cards.select} where issuer_ref = any ($1::text[])`, [refs]),
    ({ issuerRef }) => issuerRef,
  );
}

export async function purchasesByReference(
  db: Queryable,
  references: string[],
): Promise<Map<string, PurchaseRow>> {
  const rows = await db.query<PurchaseRow>(`${purchases.select} where reference = any ($1::text[])`, [
    references,
  ]);
  return indexBy(rows, ({ reference }) => reference);
}

function answerOf({ approved, declineReason }: PurchaseRow): PurchaseAnswer {
  return { approved, reason: declineReason ?? undefined };
}

function answer(
  books: Books,
  card: CardRow,
  { reference, amountMinor, merchant }: PurchaseQuestion,
  known: Map<string, PurchaseRow>,
): PurchaseAnswer {
  const askedMinor = BigInt(amountMinor);
  const terms = { userId: card.userId, cardId: card.id, askedMinor, merchant: merchant ?? null };
  const earlier = known.get(reference);
  if (!earlier) {
    const asked = newPurchase(reference, books.now, terms);
    authorize(books, card, asked);
    return answerOf(asked);
  }
  const isRepeat = earlier.cardId === card.id && (earlier.askedMinor ?? askedMinor) === askedMinor;
  // With no card, it was voided before it was asked.
  if (isRepeat || earlier.cardId === null) return answerOf(earlier);

  const reason = cardRefusal(books, card) ?? 'REFERENCE_REUSED';
  const ownReference = referenceOnCard(reference, card.issuerRef);
  if (!known.has(ownReference)) decline(books, card, newPurchase(ownReference, books.now, terms), reason);
  return { approved: false, reason };
}

/** Answers the issuer's questions, on connections of their own and with no outside call, so that a till never waits. */
export function purchaseApprover(
  db: Database,
  money: MoneyPath,
): (question: PurchaseQuestion) => Promise<PurchaseAnswer> {
  const findCard = cardLookup(db.reserved);
  const ask = money.define({
    reserved: true,
    load: (tx, commands: Asking[]) =>
      Promise.all([
        cardsById(
          tx,
          commands.map(({ cardId }) => cardId),
        ),
        purchasesByReference(
          tx,
          commands.flatMap(({ question: { reference, issuerRef } }) => [
            reference,
            referenceOnCard(reference, issuerRef),
          ]),
        ),
      ]),
    decide: ({ cardId, question }, books, [latest, known]) =>
      answer(books, found(latest.get(cardId)), question, known),
  });

  return async (question) => {
    const card = await findCard(question.issuerRef);
    if (!card) return { approved: false, reason: 'UNKNOWN_CARD' };
    return (await ask({ actorId: card.userId, cardId: card.id, question })).unwrap();
  };
}
