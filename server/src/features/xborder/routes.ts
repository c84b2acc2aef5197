import { XBORDER_FEE_MINOR } from '@wallet/core/limits';
import { USD } from '@wallet/core/money';
import { HOUR_MS, later, operatorDay } from '../../clock';
import type { Queryable } from '../../db/database';
import { toTransaction } from '../../ledger/transactions';
import { found, ownedBy } from '../../refusal';
import type { Context } from '../context';
import { figuresOf } from '../fx/pricing';
import { loadQuotes, type Quoter, usableQuote } from '../fx/quotes';
import type { Call, HandlersUnder } from '../handler';
import { startPayout } from '../payouts/payouts';
import type { GuessGuard } from '../transfers/guesses';
import { requireMinimum, requireWithinCap } from '../transfers/sendingLimits';
import { requireOpenGate } from '../users/users';
import { lookUpRecipient, recipientById, recipientsOfQuotes } from './recipients';

/** A day has 25 hours when the clocks go back. */
const LONGEST_DAY_MS = 25 * HOUR_MS;

interface Sent {
  userId: string;
  amountMinor: bigint;
  createdAt: Date;
}

/** A transfer that failed or came back no longer counts toward the cap. */
function recentlySent(db: Queryable, userIds: string[], now: Date): Promise<Sent[]> {
  return db.query(
    `select payouts.user_id as "userId", transactions.amount_minor as "amountMinor", payouts.created_at as "createdAt"
     from payouts join transactions using (id)
     where payouts.user_id = any ($1::uuid[]) and payouts.created_at > $2
       and network = 'partner' and status in ('pending', 'completed')`,
    [userIds, later(now, -LONGEST_DAY_MS)],
  );
}

function sentOn(day: string, userId: string, recent: Sent[]): bigint {
  return recent
    .filter((sent) => sent.userId === userId && operatorDay(sent.createdAt) === day)
    .reduce((total, { amountMinor }) => total + amountMinor, 0n);
}

export function xborderRoutes(
  context: Context,
  quoter: Quoter,
  guard: GuessGuard,
): HandlersUnder<'/xborder'> {
  const { db, clock, money, currencies, settings, accounts } = context;

  const send = money.define({
    load: (tx, calls: Call<'POST /xborder/send'>[]) =>
      Promise.all([
        loadQuotes(tx, calls),
        recipientsOfQuotes(
          tx,
          calls.map(({ body }) => body.quoteId),
        ),
        recentlySent(
          tx,
          calls.map(({ actorId }) => actorId),
          clock.now(),
        ),
      ]),
    decide({ user, body, idempotency }, books, [quotes, recipients, recent]) {
      requireOpenGate(user, settings.gate);
      const quote = usableQuote(quotes, { id: body.quoteId, userId: user.id, purpose: 'xborder' }, books.now);
      const today = operatorDay(books.now);
      requireWithinCap('xborder', sentOn(today, user.id, recent), quote.debitMinor);

      const { id, phone, maskedName, partnerUserRef } = found(recipients.get(quote.targetId ?? ''));
      const terms = figuresOf(quote);
      const transfer = {
        ...terms,
        userId: user.id,
        type: 'xborder',
        debitAccountId: quote.fromAccountId,
        feeMinor: quote.feeMinor,
        quoteId: quote.id,
        counterpartyId: id,
        idempotencyKey: idempotency.key,
        details: {
          ...terms.details,
          counterpartyName: maskedName,
          recipientPhone: phone,
          dateAvailable: today,
        },
      } as const;
      return toTransaction(
        startPayout(books, transfer, { network: 'partner', destination: { partnerUserRef } }),
      );
    },
  });

  return {
    'POST /xborder/lookup': async ({ user, body }) => {
      requireOpenGate(user, settings.gate);
      return lookUpRecipient(context, guard, user, body.phone);
    },

    'POST /xborder/quote': async ({ user, body }) => {
      requireOpenGate(user, settings.gate);
      const [recipient, held] = await Promise.all([
        recipientById(db, body.recipientId),
        accounts.all(user.id),
      ]);
      const targetId = ownedBy(user.id, recipient).id;
      requireMinimum(body.amountMinor, currencies.get(body.currency));
      return quoter.issue({
        purpose: 'xborder',
        from: found(held.find(({ kind, currency }) => kind === 'main' && currency === USD.code)),
        targetId,
        toCurrency: 'MXN',
        side: body.currency === USD.code ? 'from' : 'exactTo',
        amountMinor: body.amountMinor,
        feeMinor: BigInt(XBORDER_FEE_MINOR),
      });
    },

    'POST /xborder/send': send,
  };
}
