import { toTransaction } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { loadQuotes, type Quoter, usableQuote } from './quotes';
import { RateCharts } from './rateHistory';
import { convert } from './steps';

export function fxRoutes(
  { db, clock, money, currencies, accounts }: Context,
  quoter: Quoter,
): HandlersUnder<'/fx'> {
  const charts = new RateCharts(db);
  return {
    'POST /fx/quote': async ({ actorId, body }) => {
      const [from, to] = await Promise.all([
        accounts.one(actorId, body.fromAccountId),
        body.toAccountId === undefined ? undefined : accounts.one(actorId, body.toAccountId),
      ]);
      const toCurrency = body.toCurrency ?? to?.currency;
      if (toCurrency === undefined) throw Refusal.ofField('toCurrency', 'Give toAccountId or toCurrency');
      if (to && to.currency !== toCurrency)
        throw Refusal.ofField('toCurrency', 'Is not the currency of toAccountId');
      return quoter.issue({
        purpose: 'fx',
        from,
        targetId: to?.id ?? null,
        toCurrency,
        side: body.side,
        amountMinor: body.amountMinor,
      });
    },

    'POST /fx/confirm': money.define({
      load: (tx, calls: Call<'POST /fx/confirm'>[]) => loadQuotes(tx, calls),
      decide({ actorId, body, idempotency }, books, quotes) {
        const quote = usableQuote(quotes, { id: body.quoteId, userId: actorId, purpose: 'fx' }, books.now);
        return toTransaction(
          convert(books, {
            userId: actorId,
            fromAccountId: quote.fromAccountId,
            toAccountId: quote.targetId,
            exchange: quote,
            origin: { idempotencyKey: idempotency.key, quoteId: quote.id },
          }),
        );
      },
    }),

    'GET /fx/history': ({ query }) => {
      currencies.get(query.from, 'from');
      currencies.get(query.to, 'to');
      return charts.get(query, clock.now());
    },
  };
}
