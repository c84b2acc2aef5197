import type { Currency } from '@wallet/core/money';
import { Refusal } from '../refusal';
import type { Queryable } from './database';

/** The `currencies` table, kept in memory. Adding a currency is one row there and a rate in the feed. */
export class Currencies {
  all: Currency[] = [];

  constructor(private readonly db: Queryable) {}

  async reload(): Promise<void> {
    this.all = await this.db.query<Currency>('select code, decimals from currencies order by position');
  }

  get(code: string, field = 'currency'): Currency {
    const currency = this.all.find((known) => known.code === code);
    if (!currency) throw Refusal.ofField(field, `${code} is not a supported currency`);
    return currency;
  }
}
