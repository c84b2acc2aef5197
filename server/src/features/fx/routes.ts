import { linesBetween } from '../../ledger/postings';
import { toTransaction } from '../../ledger/transactions';
import { Refusal } from '../../refusal';
import type { AccountReader } from '../accounts/accountReader';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { loadQuotes, type Quoter, termsOf, usableQuote } from './quotes';
import { RateCharts } from './rateHistory';

export function fxRoutes(
  { db, clock, money, currencies }: Context,
  quoter: Quoter,
  accounts: AccountReader,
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
        const from = books.account(actorId, quote.fromAccountId);
        const to = quote.targetId
          ? books.account(actorId, quote.targetId)
          : books.balanceIn(actorId, quote.toCurrency);
        const conversion = books.draft({
          ...termsOf(quote),
          type: 'fx',
          creditAccountId: to.id,
          idempotencyKey: idempotency.key,
        });
        books.post(
          [
            { account: from, transactionId: conversion.id, amountMinor: -quote.debitMinor },
            ...linesBetween(conversion),
            { account: to, transactionId: conversion.id, amountMinor: quote.creditMinor },
          ],
          [conversion],
        );
        return toTransaction(conversion);
      },
    }),

    'GET /fx/history': ({ query }) => {
      currencies.get(query.from, 'from');
      currencies.get(query.to, 'to');
      return charts.get(query, clock.now());
    },
  };
}
