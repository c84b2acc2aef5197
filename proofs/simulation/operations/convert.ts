import { assertHas } from '../caller';
import type { Group } from '../group';
import { CODES, priceOf } from '../model/prices';
import { quoteThen } from './quotes';

export async function convert(group: Group): Promise<void> {
  const { caller, random, weather } = group;
  const wallet = group.anyWallet();
  const from = group.anyAccount(wallet);
  const target = random.percent(12) ? group.anyAccount(wallet) : undefined;
  const to = target?.currency ?? random.oneOf(CODES.filter((code) => code !== from.currency)) ?? 'USD';
  const side = random.oneOf(['from', 'to']);
  const affordable =
    side === 'from'
      ? from.balanceMinor
      : priceOf(weather.feed, from.currency, to, from.balanceMinor, 'debit')?.creditMinor;
  const amountMinor = group.amountUpTo(affordable ?? 100);

  await quoteThen(
    group,
    wallet,
    {
      route: 'POST /fx/quote',
      body: {
        fromAccountId: from.id,
        ...(target ? { toAccountId: target.id } : { toCurrency: to }),
        amountMinor,
        side,
      },
      from: from.currency,
      to,
      amountMinor,
      typed: side === 'from' ? 'debit' : 'atLeast',
      refusals: { NOT_FOUND: from.deleted || target?.deleted },
    },
    async (offer) => {
      const { debitMinor, creditMinor, clientRate } = offer;
      const refusals = {
        NOT_FOUND: from.deleted || target?.deleted,
        INSUFFICIENT_FUNDS: from.balanceMinor < debitMinor,
        ...offer.refusalsNow(),
      };
      const done = await caller.write(
        wallet,
        'POST /fx/confirm',
        { body: { quoteId: offer.id } },
        refusals,
        'QUOTE_USED',
      );
      if (!done) return;
      offer.used = true;
      from.balanceMinor -= debitMinor;
      (target ?? wallet.balanceIn(to)).balanceMinor += creditMinor;
      wallet.record('fx', debitMinor, from.currency);
      assertHas(done, { amountMinor: debitMinor, counterAmountMinor: creditMinor, rate: clientRate });
    },
  );
}
