import { XBORDER_FEE_MINOR } from '@wallet/core/limits';
import { USD } from '@wallet/core/money';
import type { AccountRow } from '../../ledger/accounts';
import { toTransaction } from '../../ledger/transactions';
import { found, ownedBy, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import { loadQuotes, usableQuote } from '../fx/quotes';
import type { Call, HandlersUnder } from '../handler';
import type { GuessGuard } from '../transfers/guesses';
import { requireMinimum } from '../transfers/sendingLimits';
import { requireOpenGate } from '../users/users';
import { priceFromDollars, priceFromPesos } from './pricing';
import { lookUpRecipient, recipientById, recipientsOfQuotes, recipientsPaid } from './recipients';
import { recentlySent, sendToMexico } from './steps';

const PESOS = 'MXN';

const isMain = ({ kind, currency }: AccountRow): boolean => kind === 'main' && currency === USD.code;

function payingAccount(
  held: AccountRow[],
  { accountId, currency }: Call<'POST /xborder/quote'>['body'],
): AccountRow {
  const account = found(held.find((each) => (accountId ? each.id === accountId : isMain(each))));
  if (isMain(account)) return account;
  if (account.currency !== PESOS)
    throw Refusal.ofField('accountId', 'Must be the main account or an account in MXN');
  if (currency !== PESOS) throw Refusal.ofField('currency', 'From an account in MXN, give the amount in MXN');
  return account;
}

export function xborderRoutes(
  context: Context,
  { rates, quoter }: Fx,
  guard: GuessGuard,
): HandlersUnder<'/xborder'> {
  const { db, clock, money, currencies, settings, accounts } = context;
  return {
    'POST /xborder/lookup': async ({ user, body }) => {
      requireOpenGate(user, settings.gate);
      return lookUpRecipient(context, guard, user, body.phone);
    },

    'GET /xborder/recipients': async ({ actorId }) => ({ items: await recipientsPaid(db, actorId) }),

    'POST /xborder/quote': async ({ user, body }) => {
      requireOpenGate(user, settings.gate);
      const [recipient, held] = await Promise.all([
        recipientById(db, body.recipientId),
        accounts.all(user.id),
      ]);
      const targetId = ownedBy(user.id, recipient).id;
      const order = { purpose: 'xborder', from: payingAccount(held, body), targetId } as const;
      requireMinimum(body.amountMinor, currencies.get(body.currency));

      const [table, pesos, amountMinor] = [
        await rates.current(),
        currencies.get(PESOS),
        BigInt(body.amountMinor),
      ];
      if (isMain(order.from))
        return quoter.hold(order, priceFromDollars(table, pesos, { ...body, amountMinor }));
      const quote = await quoter.hold(order, priceFromPesos(table, pesos, amountMinor));
      return { ...quote, feeUsdMinor: XBORDER_FEE_MINOR };
    },

    'POST /xborder/send': money.define({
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
        const quote = usableQuote(
          quotes,
          { id: body.quoteId, userId: user.id, purpose: 'xborder' },
          books.now,
        );
        const terms = {
          userId: user.id,
          fromAccountId: quote.fromAccountId,
          recipient: found(recipients.get(quote.targetId ?? '')),
          price: quote,
          origin: { idempotencyKey: idempotency.key, quoteId: quote.id },
        };
        return toTransaction(sendToMexico(books, terms, recent));
      },
    }),
  };
}
