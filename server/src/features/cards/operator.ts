import { moneyText, USD } from '@wallet/core/money';
import type { Queryable } from '../../db/database';
import { tableWriter } from '../../db/table';
import type { Books } from '../../ledger/books';
import type { Command } from '../../ledger/moneyPath';
import { deferRefusal, found, Refusal } from '../../refusal';
import { tell } from '../messages/tell';
import { type Desk, logInBooks, withMoneyPath } from '../operator/desk';
import { transactionByReference } from '../operator/references';
import { describeHolder } from '../users/operator';
import {
  type AboutPurchase,
  bookAmount,
  bookedOf,
  listedRefundId,
  loadHistories,
  type PurchaseHistory,
  reportRouter,
} from './booking';
import { type CurrentCard, currentCards } from './cards';
import { closeAndOrder, closeCardForGood } from './closing';
import { type CardConflict, conflicts, type Report } from './conflicts';
import { cardChanged, inUsd } from './messages';
import { NO_ID } from './tables';

async function changeCard(
  desk: Desk,
  who: string,
  change: (books: Books, card: CurrentCard, email: string) => string,
): Promise<string> {
  const { id, email } = await describeHolder(desk.db, who, desk.clock.now());
  return withMoneyPath(desk, async (money) => {
    const execute = money.define({
      load: (tx) => currentCards(tx, [id]),
      decide: (_command: Command, books, current) =>
        logInBooks(desk, books, { subjectId: id, description: change(books, found(current.get(id)), email) }),
    });
    return (await execute({ actorId: id })).unwrap();
  });
}

export function closeCard(desk: Desk, who: string): Promise<string> {
  return changeCard(desk, who, (books, card, email) => {
    const { userId, last4 } = card;
    closeCardForGood(books, card);
    if (card.status !== 'closed' || card.orderId)
      tell(books, cardChanged, { userId, facts: { change: 'closed', last4 } });
    return `Closed the card of ${email}, ending ${last4}, which the issuer knows as ${card.issuerRef}`;
  });
}

/** It does not count toward the holder's own limit, and also replaces a card that is closed already. */
export function replaceCard(desk: Desk, who: string): Promise<string> {
  return changeCard(desk, who, (books, card, email) => {
    const { userId, last4 } = card;
    if (books.statusOf(userId) === 'closed') throw new Refusal('WALLET_CLOSED');
    if (card.orderId) throw new Refusal('VALIDATION', `A new card for ${email} is on order already.`);
    closeAndOrder(books, card, { reason: 'operator', newCard: true });
    tell(books, cardChanged, { userId, facts: { change: 'replaced', last4 } });
    return `Closed the card of ${email}, ending ${last4}, and ordered a new one`;
  });
}

const resolve = tableWriter<CardConflict>(
  'card_conflicts',
  `update card_conflicts set resolved = true
   where (reference, event, amount_minor, event_id) in (select * from unnest($1::text[], $2::text[], $3::bigint[], $4::text[]))`,
  (rows) =>
    (['reference', 'event', 'amountMinor', 'eventId'] as const).map((field) => rows.map((row) => row[field])),
);

/** Settlements come first, since a refund lowers what they leave owing. */
function listedUnder(db: Queryable, reference: string): Promise<CardConflict[]> {
  return db.query(
    `${conflicts.select} where reference = $1 and not resolved order by event <> 'settle', received_at`,
    [reference],
  );
}

/** A listed event holds its whole amount, of which some or all may have been booked. */
function missingPart(history: PurchaseHistory, listed: CardConflict): Report {
  const { event, amountMinor, receivedAt } = listed;
  const lacksId = event === 'refund' && listed.eventId === NO_ID;
  const eventId = lacksId ? listedRefundId(amountMinor) : listed.eventId;
  const wasSentAgain =
    lacksId &&
    history.booked.some(
      (each) => each.type === event && each.amountMinor === amountMinor && each.bookedAt > receivedAt,
    );
  const bookedMinor = wasSentAgain ? amountMinor : bookedOf(history, { event, eventId });
  return { ...listed, eventId, amountMinor: amountMinor > bookedMinor ? amountMinor - bookedMinor : 0n };
}

function bookListed(books: Books, history: PurchaseHistory, listed: CardConflict): string {
  const missing = missingPart(history, listed);
  const { event, amountMinor } = missing;
  const what = `the ${event === 'settle' ? 'settlement' : event} of ${listed.reference}`;
  books.write(resolve, listed);
  if (event === 'void' || amountMinor === 0n) return `Nothing was missing of ${what}, which is off the list`;
  const booked = `Booked ${moneyText(amountMinor, USD)} of ${what}`;
  if (bookAmount(books, history, missing)) return `${booked}, at the operator's cost`;
  const { merchant, transactionId } = history.purchase;
  // A refund is told like any other.
  if (event === 'settle')
    tell(books, cardChanged, {
      userId: history.card.userId,
      about: { transactionId: transactionId ?? undefined },
      facts: { change: event, amount: inUsd(amountMinor), merchant },
    });
  return booked;
}

/** `given` is the issuer's reference, or the id or short reference of the purchase's transaction. */
async function listedFor(db: Queryable, given: string): Promise<CardConflict[]> {
  const direct = await listedUnder(db, given);
  if (direct.length > 0) return direct;
  const payment = await deferRefusal(transactionByReference(db, given));
  const listed = payment instanceof Refusal ? [] : await listedUnder(db, payment.externalRef ?? given);
  if (listed.length === 0) throw new Refusal('NOT_FOUND', `No card event is listed under ${given}.`);
  return listed;
}

/** Books what is missing of each event listed for one purchase, and takes it off the list. */
export async function bookCardEvents(desk: Desk, given: string): Promise<string> {
  const route = reportRouter(desk.db);
  const events = await listedFor(desk.db, given);
  return withMoneyPath(desk, async (money) => {
    const book = money.define({
      load: (tx, commands: (AboutPurchase & { listed: CardConflict })[]) => loadHistories(tx, commands),
      decide: (command, books, historyOf) =>
        logInBooks(desk, books, {
          subjectId: command.actorId,
          description: bookListed(books, historyOf(books, command), command.listed),
        }),
    });
    const done = [];
    for (const listed of events) {
      const about = await route(listed);
      if (!about)
        throw new Refusal('NOT_FOUND', `No wallet has the card or the purchase of ${given}. Ask the issuer.`);
      done.push((await book({ ...about, listed })).unwrap());
    }
    return done.join('. ');
  });
}
