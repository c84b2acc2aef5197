import { newId } from '../../db/ids';
import type { Books } from '../../ledger/books';
import { type CardOrder, cardOrders, type CurrentCard, saveCardStatus } from './cards';

const saveWish = cardOrders.update('id', ['newCard']);

/** Closes the card here, which declines it from now on, and leaves the issuer's part to a job. */
export function closeAndOrder(
  books: Books,
  card: CurrentCard,
  { reason, newCard }: Pick<CardOrder, 'reason' | 'newCard'>,
): CurrentCard {
  const { id: cardId, userId } = card;
  const id = newId();
  const closed: CurrentCard = { ...card, status: 'closed', orderId: newCard ? id : null };
  books.write(saveCardStatus, closed);
  books.write(cardOrders.insert, { id, cardId, userId, reason, newCard, done: false, createdAt: books.now });
  books.announce([userId, 'wallet.changed', 'card']);
  return closed;
}

/** Also calls off a new card that is on order. Only the operator can then give the wallet another. */
export function closeCardForGood(books: Books, card: CurrentCard): void {
  if (card.orderId) {
    books.write(saveWish, { id: card.orderId, newCard: false });
    books.announce([card.userId, 'wallet.changed', 'card']);
  } else if (card.status !== 'closed') closeAndOrder(books, card, { reason: 'operator', newCard: false });
}
