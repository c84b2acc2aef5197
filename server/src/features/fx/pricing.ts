import { MAX_AMOUNT_MINOR } from '@wallet/core/money';
import { type FixedSide, type Pair, priceExchange, rateText } from '@wallet/core/rates';
import type { TransactionRow } from '../../ledger/transactions';
import { Refusal } from '../../refusal';

/** What an exchange costs and gives. A quote stores one; a plan uses one at once. */
export interface Exchange {
  fromCurrency: string;
  toCurrency: string;
  midRate: string;
  clientRate: string;
  debitMinor: bigint;
  creditMinor: bigint;
  spreadMinor: bigint;
}

/** Pure. Refuses an amount that would credit nothing, or more than the ledger takes. */
export function exchangeAt(pair: Pair, side: FixedSide, amountMinor: bigint): Exchange {
  const price = priceExchange(pair, side, amountMinor);
  if (price.creditMinor === 0n)
    throw new Refusal('LIMIT', 'The amount is too small to credit anything.', { reason: 'creditsNothing' });
  if (price.creditMinor > MAX_AMOUNT_MINOR || price.debitMinor > MAX_AMOUNT_MINOR) {
    throw new Refusal('LIMIT', 'The amount is too large.', {
      reason: 'maximum',
      limitMinor: Number(MAX_AMOUNT_MINOR),
      currency: price.debitMinor > MAX_AMOUNT_MINOR ? pair.from.code : pair.to.code,
    });
  }
  return {
    ...price,
    fromCurrency: pair.from.code,
    toCurrency: pair.to.code,
    midRate: rateText(price.midRate),
    clientRate: rateText(price.clientRate),
  };
}

export type Figures = Pick<TransactionRow, 'amountMinor' | 'currency'> &
  Partial<Pick<TransactionRow, 'counterAmountMinor' | 'counterCurrency' | 'rate' | 'details'>>;

/** The figures that a transaction takes from its exchange. */
export function figuresOf(exchange: Exchange): Figures {
  return {
    amountMinor: exchange.debitMinor,
    currency: exchange.fromCurrency,
    counterAmountMinor: exchange.creditMinor,
    counterCurrency: exchange.toCurrency,
    rate: exchange.clientRate,
    details: { midRate: exchange.midRate, spreadMinor: Number(exchange.spreadMinor) },
  };
}
