import { clientRateOf, rateText } from '@wallet/core/rates';
import { toTransaction } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import type { LiveRates } from './liveRates';
import { loadQuotes, type Quoter, usableQuote } from './quotes';
import { RateHistory } from './rateHistory';
import { convert } from './steps';

export function fxRoutes(
  { db, clock, money, currencies, accounts }: Context,
  rates: LiveRates,
  quoter: Quoter,
): HandlersUnder<'/fx'> {
  const history = new RateHistory(db);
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

    'GET /fx/rates': async ({ query }) => {
      const from = currencies.get(query.from, 'from').code;
      const codes = currencies.all.map(({ code }) => code).filter((code) => code !== from);
      const now = clock.now();
      const [table, usual] = await Promise.all([rates.current(), history.usualRates(from, codes, now)]);
      const items = codes.flatMap((to) => {
        const [midRate, average] = [table.midRate(from, to), usual.get(to)];
        if (midRate === undefined) return [];
        const averageRate = average === undefined ? undefined : rateText(average);
        return { to, midRate: rateText(midRate), clientRate: rateText(clientRateOf(midRate)), averageRate };
      });
      return { items, asOf: now.toISOString() };
    },

    'GET /fx/history': ({ query }) => {
      currencies.get(query.from, 'from');
      currencies.get(query.to, 'to');
      return history.chart(query, clock.now());
    },
  };
}
