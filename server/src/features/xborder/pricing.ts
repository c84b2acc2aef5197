import { XBORDER_FEE_MINOR } from '@wallet/core/limits';
import { type Currency, USD } from '@wallet/core/money';
import { RATE_OF_ONE, rateText, worthAtMid } from '@wallet/core/rates';
import { exchangeAt } from '../fx/pricing';
import type { QuotePrice } from '../fx/quotes';
import type { RateTable } from '../fx/rateTable';

const FEE_USD_MINOR = BigInt(XBORDER_FEE_MINOR);

/** An amount in dollars is what is debited; one in pesos is what the recipient gets. */
export function priceFromDollars(
  rates: RateTable,
  pesos: Currency,
  amount: { amountMinor: bigint; currency: string },
): QuotePrice {
  const side = amount.currency === USD.code ? 'from' : 'exactTo';
  return { ...exchangeAt(rates.pair(USD, pesos), side, amount.amountMinor), feeMinor: FEE_USD_MINOR };
}

/** No exchange and no spread. Only the fee and the daily cap, which are set in dollars, need a rate. */
export function priceFromPesos(rates: RateTable, pesos: Currency, amountMinor: bigint): QuotePrice {
  return {
    fromCurrency: pesos.code,
    toCurrency: pesos.code,
    midRate: rateText(RATE_OF_ONE),
    clientRate: rateText(RATE_OF_ONE),
    debitMinor: amountMinor,
    creditMinor: amountMinor,
    spreadMinor: 0n,
    feeMinor: worthAtMid(FEE_USD_MINOR, rates.pair(USD, pesos), 'down'),
    worthUsdMinor: worthAtMid(amountMinor, rates.pair(pesos, USD), 'up'),
  };
}
