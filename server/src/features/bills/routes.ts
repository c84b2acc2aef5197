import { batchedLookup } from '../../db/batcher';
import { toTransaction } from '../../ledger/transactions';
import { ownedBy, Refusal } from '../../refusal';
import type { Context } from '../context';
import { type LoadedQuotes, loadQuotes, type Quoter, type QuoteRow, usableQuote } from '../fx/quotes';
import type { Call, HandlersUnder } from '../handler';
import type { PayoutLifecycle } from '../payouts/lifecycle';
import { requireBillerTakes } from './billRules';
import { amountDueOf, payeesById } from './payees';
import { type BillTerms, loadBillState, payBill } from './steps';

type Paying = Call<'POST /bills/pay'> & Pick<BillTerms, 'lookedUp'>;

function termsOf({ actorId, body, idempotency, lookedUp }: Paying): BillTerms {
  const origin = { idempotencyKey: idempotency.key, quoteId: body.quoteId ?? null };
  return { ...body, userId: actorId, amountMinor: BigInt(body.amountMinor), lookedUp, origin };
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
  quoter: Quoter,
  lifecycle: PayoutLifecycle,
): HandlersUnder<'/bills'> {
  const { db, clock, money, accounts } = context;

  const findPayee = batchedLookup(
    (ids) => payeesById(db, ids),
    ({ id }) => id,
  );

  const pay = money.define({
    load: (tx, calls: Paying[]) =>
      Promise.all([loadQuotes(tx, calls), loadBillState(tx, calls.map(termsOf), clock.now())]),
    decide: (call, books, [quotes, state]) =>
      toTransaction(payBill(books, { ...termsOf(call), exchange: quoteFor(call, quotes, books.now) }, state)),
  });

  return {
    'POST /bills/quote': async (call) => {
      const { payeeId, accountId, amountMinor } = call.body;
      const payee = ownedBy(call.actorId, await findPayee(payeeId));
      requireBillerTakes(payee, amountMinor, null);
      const from = await accounts.one(call.actorId, accountId);
      return quoter.issue({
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
      if (payee?.userId !== call.actorId || payee.biller.partial) return pay(call);
      return pay({
        ...call,
        lookedUp: { accountNumber: payee.accountNumber, due: await amountDueOf(context, payee) },
      });
    },

    'POST /bills/{id}/cancel': ({ actorId, params, idempotency }) =>
      lifecycle.cancel({ actorId, payoutId: params.id, idempotency }),
  };
}
