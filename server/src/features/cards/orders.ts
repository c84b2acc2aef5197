import { claimDueRows, type JobTable } from '../../db/dueRows';
import type { Command } from '../../ledger/moneyPath';
import type { IssuedCard } from '../../providers/protocol';
import { found } from '../../refusal';
import type { Context } from '../context';
import { tell } from '../messages/tell';
import { type CardOrder, cardOrders, cards, currentCards } from './cards';
import { cardReady } from './messages';

const CHECK_EVERY_MS = 1000;
const ORDERS_AT_ONCE = 20;

const UNFILLED: JobTable = {
  name: 'card_orders',
  columns: `${cardOrders.columns}, (select issuer_ref from cards where cards.id = card_id) as "issuerRef"`,
  unfinished: 'not done',
  firstRetrySeconds: 2,
  longestRetrySeconds: 60,
};

type DueOrder = CardOrder & Pick<IssuedCard, 'issuerRef'>;
type Filled = Command & { orderId: string; issued: IssuedCard | undefined };

const saveDone = cardOrders.update('id', ['done']);

/** Closes cards at the issuer and links their new ones, for as long as that takes. Both calls are safe to repeat. */
export function fillCardOrders({ db, jobs, money, providers: { issuer } }: Context): void {
  const finish = money.define({
    load: (tx, commands: Filled[]) =>
      currentCards(
        tx,
        commands.map(({ actorId }) => actorId),
      ),
    decide({ actorId: userId, orderId, issued }, books, current) {
      const closed = found(current.get(userId));
      books.write(saveDone, { id: orderId, done: true });
      // Meanwhile another server may have linked it, or the operator called it off.
      if (!issued || closed.orderId !== orderId) return;
      // References are unique in the table, so one that was closed is never linked again.
      books.write(cards.insert, {
        id: orderId,
        userId,
        accountId: closed.accountId,
        status: 'active',
        ...issued,
      });
      books.announce([userId, 'wallet.changed', 'card']);
      tell(books, cardReady, { userId, facts: { last4: issued.last4, closedLast4: closed.last4 } });
    },
  });

  async function fill({ id, userId, issuerRef, newCard }: DueOrder): Promise<void> {
    await issuer.closeCard(issuerRef);
    const issued = newCard ? await issuer.replaceCard(issuerRef, id) : undefined;
    (await finish({ actorId: userId, orderId: id, issued })).unwrap();
  }

  const job = jobs.every(CHECK_EVERY_MS, 'fill card orders', async () => {
    const due = await claimDueRows<DueOrder>(db, UNFILLED, ORDERS_AT_ONCE);
    if (due.length === ORDERS_AT_ONCE) job.wake();
    const outcomes = await Promise.allSettled(due.map(fill));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  });
  money.wakeAfter(cardOrders.insert, job);
}
