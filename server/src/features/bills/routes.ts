import { batchedLookup } from '../../db/batcher';
import { toTransaction } from '../../ledger/transactions';
import { ownedBy, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Fx } from '../fx/feature';
import { type LoadedQuotes, loadQuotes, type QuoteRow, usableQuote } from '../fx/quotes';
import type { Call, HandlersUnder } from '../handler';
import type { PayoutLifecycle } from '../payouts/lifecycle';
import { requireBillerTakes } from './billRules';
import type { BillHooks } from './hooks';
import type { LookUps } from './lookUps';
import { loadPayeeBook, positionsOf } from './payeeBook';
import { payeesById } from './payees';
import { type BillTerms, payBill } from './steps';
import { comingPayments, summarize } from './summary';

type Paying = Call<'POST /bills/pay'>;

function termsOf({ actorId, body, idempotency }: Paying): BillTerms {
  const origin = { idempotencyKey: idempotency.key, quoteId: body.quoteId ?? null };
  return { ...body, userId: actorId, amountMinor: BigInt(body.amountMinor), origin };
}

function quoteFor({ actorId, body }: Paying, quotes: LoadedQuotes, now: Date): QuoteRow | undefined {
  if (!body.quoteId) return undefined;
  const quote = usableQuote(quotes, { id: body.quoteId, userId: actorId, purpose: 'bill' }, now);
  if (
    quote.targetId !== body.payeeId ||
    quote.fromAccountId !== body.accountId ||
    quote.creditMinor !== BigInt(body.amountMinor)
  )
    throw Refusal.ofField('quoteId', 'Is for another payee, account or amount');
  return quote;
}

export function billRoutes(
  context: Context,
  {
    fx,
    lifecycle,
    lookUps,
    hooks,
  }: { fx: Fx; lifecycle: PayoutLifecycle; lookUps: LookUps; hooks: BillHooks },
): HandlersUnder<'/bills'> {
  const { db, clock, money, accounts, currencies } = context;

  const findPayee = batchedLookup(
    (ids) => payeesById(db, ids),
    ({ id }) => id,
  );

  const pay = money.define({
    load: (tx, calls: Paying[]) =>
      Promise.all([
        loadQuotes(tx, calls),
        loadPayeeBook(
          tx,
          calls.map(({ body }) => body),
          clock.now(),
        ),
      ]),
    decide(call, books, [quotes, payeeBook]) {
      // What is someone else's is not found, whatever the quote says.
      payeeBook.payee(call.actorId, call.body.payeeId);
      books.account(call.actorId, call.body.accountId);
      const exchange = quoteFor(call, quotes, books.now);
      return toTransaction(payBill(books, { ...termsOf(call), exchange }, payeeBook));
    },
  });

  return {
    'POST /bills/quote': async (call) => {
      const { payeeId, accountId, amountMinor } = call.body;
      const payee = ownedBy(call.actorId, await findPayee(payeeId));
      requireBillerTakes(payee, amountMinor, null);
      const from = await accounts.one(call.actorId, accountId);
      return fx.quoter.issue({
        purpose: 'bill',
        from,
        targetId: payeeId,
        toCurrency: payee.biller.currency,
        side: 'exactTo',
        amountMinor,
      });
    },

    'POST /bills/pay': async (call) => {
      const payee = await findPayee(call.body.payeeId);
      if (payee?.userId === call.actorId && !payee.biller.partial) await lookUps.forUser(call.actorId, payee);
      return pay(call);
    },

    'GET /bills/summary': async ({ actorId, user: { displayCurrency } }) => {
      const now = clock.now();
      const [positions, planned, held] = await Promise.all([
        positionsOf(db, actorId, now),
        hooks.planned(db, [actorId]),
        accounts.all(actorId),
      ]);
      const coming = comingPayments(positions, planned, now);
      const needsRates =
        coming.length > 0 && [...coming, ...held].some(({ currency }) => currency !== displayCurrency);
      const rates = needsRates ? await fx.rates.current() : undefined;
      return {
        ...summarize(coming, held, displayCurrency, (from, to) =>
          rates?.findPair(currencies.get(from), currencies.get(to)),
        ),
        unknownCount: positions.filter(({ leftMinor }) => leftMinor === null).length,
      };
    },

    'POST /bills/{id}/cancel': ({ actorId, params, idempotency }) =>
      lifecycle.cancel({ actorId, payoutId: params.id, idempotency }),
  };
}
