import type { CardDecline } from '@wallet/core/contract';
import { NEW_CARDS_IN_30_DAYS } from '@wallet/core/limits';
import { DAY_MS, HOUR_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import type { ThrottleRule } from '../../db/throttles';
import type { Command } from '../../ledger/moneyPath';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { type CardOrder, cardOrders, type CurrentCard, currentCards, saveCardStatus, toCard } from './cards';
import { closeAndOrder } from './closing';
import { type PurchaseRow, purchases } from './tables';

const REVEALS: ThrottleRule = { name: 'card reveals', limit: 30, windowMs: HOUR_MS };
const NEW_CARDS_WINDOW_MS = 30 * DAY_MS;

const actorsOf = (calls: Command[]): string[] => calls.map(({ actorId }) => actorId);

function notClosed(card: CurrentCard): CurrentCard {
  if (card.status === 'closed') throw new Refusal('CARD_CLOSED');
  return card;
}

function toDecline({ askedMinor, merchant, declineReason, createdAt }: PurchaseRow): CardDecline {
  return {
    amountMinor: Number(askedMinor),
    merchant: merchant ?? undefined,
    reason: found(declineReason),
    at: found(createdAt).toISOString(),
  };
}

export function cardRoutes({ db, clock, money, providers, throttles }: Context): HandlersUnder<'/card'> {
  const ownCard = async (userId: string): Promise<CurrentCard> =>
    found((await currentCards(db, [userId])).get(userId));

  const recentOrders = (tx: Queryable, userIds: string[]): Promise<CardOrder[]> =>
    tx.query(
      `${cardOrders.select} where user_id = any ($1::uuid[]) and created_at > $2 and new_card and reason <> 'operator'`,
      [userIds, later(clock.now(), -NEW_CARDS_WINDOW_MS)],
    );

  return {
    'GET /card': ({ actorId }) => ownCard(actorId).then(toCard),

    'PATCH /card': money.define({
      load: (tx, calls: Call<'PATCH /card'>[]) => currentCards(tx, actorsOf(calls)),
      decide({ actorId, body }, books, current) {
        const card = { ...notClosed(found(current.get(actorId))), status: body.status };
        books.write(saveCardStatus, card);
        books.announce([actorId, 'wallet.changed', 'card']);
        return toCard(card);
      },
    }),

    'POST /card/replace': money.define({
      load: (tx, calls: Call<'POST /card/replace'>[]) =>
        Promise.all([currentCards(tx, actorsOf(calls)), recentOrders(tx, actorsOf(calls))]),
      decide({ actorId, body: { reason, cardId } }, books, [current, recent]) {
        const card = found(current.get(actorId));
        if (card.orderId || (cardId && cardId !== card.id)) return toCard(card);
        const newCard = recent.filter(({ userId }) => userId === actorId).length < NEW_CARDS_IN_30_DAYS;
        return toCard(closeAndOrder(books, notClosed(card), { reason, newCard }));
      },
    }),

    'POST /card/reveal': async ({ actorId }) => {
      await throttles.take(REVEALS, actorId);
      return providers.issuer.revealCard(notClosed(await ownCard(actorId)).issuerRef);
    },

    // Release 1.0.0 kept neither the time nor the amount of a decline.
    'GET /card/declines': async ({ actorId, query }) => {
      const rows = await db.query<PurchaseRow>(
        `${purchases.select} where user_id = $1 and decline_reason is not null and created_at is not null
         order by created_at desc limit $2`,
        [actorId, query.limit],
      );
      return { items: rows.map(toDecline) };
    },
  };
}
