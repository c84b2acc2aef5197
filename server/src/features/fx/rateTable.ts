import { type Currency } from '@wallet/core/money';
import { clientRateOf, crossRate, type Pair, type Ratio, readRatio } from '@wallet/core/rates';
import { Refusal } from '../../refusal';

/** The database keeps ten digits before a rate's point and eight after. */
const RATE_CEILING = 10n ** 18n;

/** Rates against one base that may be used now. A currency that is not here counts as down. */
export class RateTable {
  constructor(readonly perBase: Readonly<Record<string, string>>) {}

  ratio(code: string): Ratio | undefined {
    return readRatio(this.perBase[code] ?? '');
  }

  midRate(from: string, to: string): bigint | undefined {
    const [fromRatio, toRatio] = [this.ratio(from), this.ratio(to)];
    const midRate = fromRatio && toRatio && crossRate(fromRatio, toRatio);
    return midRate && clientRateOf(midRate) > 0n && midRate < RATE_CEILING ? midRate : undefined;
  }

  findPair(from: Currency, to: Currency): Pair | undefined {
    const midRate = this.midRate(from.code, to.code);
    return midRate === undefined ? undefined : { from, to, midRate };
  }

  pair(from: Currency, to: Currency): Pair {
    const pair = this.findPair(from, to);
    if (!pair) throw new Refusal('RATES_UNAVAILABLE');
    return pair;
  }
}

export const NO_RATES = new RateTable({});

export interface DatedRates {
  at: Date;
  table: RateTable;
}
