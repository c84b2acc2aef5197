import type { Card } from '@wallet/core/contract';
import { HOUR_MS } from '../../clock';
import type { ThrottleRule } from '../../db/throttles';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { cards, cardsByUser } from './cards';

const REVEALS: ThrottleRule = { name: 'card reveals', limit: 30, windowMs: HOUR_MS };
const saveStatus = cards.update('id', ['status']);

function notClosed(card: Card): Card {
  if (card.status === 'closed') throw new Refusal('CARD_CLOSED');
  return card;
}

export function cardRoutes({ db, money, providers, throttles }: Context): HandlersUnder<'/card'> {
  const ownCard = async (call: { actorId: string }): Promise<Card> =>
    found((await cardsByUser(db, [call])).get(call.actorId));

  return {
    'GET /card': ownCard,

    'PATCH /card': money.define({
      load: (tx, calls: Call<'PATCH /card'>[]) => cardsByUser(tx, calls),
      decide({ actorId, body }, books, held) {
        const card = { ...notClosed(found(held.get(actorId))), status: body.status };
        books.write(saveStatus, card);
        return card;
      },
    }),

    'POST /card/reveal': async (call) => {
      await throttles.take(REVEALS, call.actorId);
      return { number: await providers.issuer.revealNumber(notClosed(await ownCard(call)).issuerRef) };
    },
  };
}
