import type { Quote } from '@wallet/core/contract';
import { type FixedSide, QUOTE_LIFETIME_MS } from '@wallet/core/rates';
import { DAY_MS, later } from '../../clock';
import { batched } from '../../db/batcher';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { deleteInBatches } from '../../db/oldRows';
import { defineTable, indexBy } from '../../db/table';
import type { AccountRow } from '../../ledger/accounts';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { LiveRates } from './liveRates';
import { type Exchange, exchangeAt } from './pricing';

export interface QuotePrice extends Exchange {
  feeMinor: bigint;
  /** What it counts for toward a daily cap, where the debit is not in USD. */
  worthUsdMinor?: bigint | null;
}

export interface QuoteRow extends Required<QuotePrice> {
  id: string;
  userId: string;
  purpose: 'fx' | 'bill' | 'xborder';
  fromAccountId: string;
  targetId: string | null;
  expiresAt: Date;
}

export type LoadedQuotes = Map<string, QuoteRow & { used: boolean }>;

interface QuoteSubject {
  purpose: QuoteRow['purpose'];
  from: AccountRow;
  targetId: string | null;
}

interface QuoteOrder extends QuoteSubject {
  toCurrency: string;
  side: FixedSide;
  amountMinor: number;
}

const quotes = defineTable<QuoteRow>('quotes', {
  id: 'uuid',
  userId: 'uuid',
  purpose: 'text',
  fromAccountId: 'uuid',
  targetId: 'uuid',
  fromCurrency: 'text',
  toCurrency: 'text',
  midRate: 'numeric',
  clientRate: 'numeric',
  debitMinor: 'bigint',
  creditMinor: 'bigint',
  spreadMinor: 'bigint',
  feeMinor: 'bigint',
  worthUsdMinor: 'bigint',
  expiresAt: 'timestamptz',
});

/** Prices conversions, bills and transfers to Mexico alike. */
export class Quoter {
  private readonly store = batched(async (rows: QuoteRow[]) => {
    await quotes.insert(this.context.db, rows);
    return [];
  });

  constructor(
    private readonly context: Context,
    private readonly rates: LiveRates,
  ) {}

  async issue(order: QuoteOrder): Promise<Quote> {
    const { currencies } = this.context;
    const [from, to] = [currencies.get(order.from.currency), currencies.get(order.toCurrency, 'toCurrency')];
    if (from.code === to.code)
      throw new Refusal('VALIDATION', `Both sides are in ${to.code}, so there is nothing to quote.`);

    const pair = (await this.rates.current()).pair(from, to);
    return this.hold(order, { ...exchangeAt(pair, order.side, BigInt(order.amountMinor)), feeMinor: 0n });
  }

  /** Makes a quote of a price that was worked out just now. */
  async hold({ purpose, from, targetId }: QuoteSubject, price: QuotePrice): Promise<Quote> {
    const now = this.context.clock.now();
    const quote: QuoteRow = {
      worthUsdMinor: null,
      ...price,
      id: newId(),
      userId: from.userId,
      purpose,
      fromAccountId: from.id,
      targetId,
      expiresAt: later(now, QUOTE_LIFETIME_MS),
    };
    await this.store(quote);
    return toQuote(quote, now);
  }

  async forgetOld(): Promise<void> {
    await deleteInBatches(this.context.db, 'quotes', 'expires_at < $1', [
      later(this.context.clock.now(), -DAY_MS),
    ]);
  }
}

function toQuote(quote: QuoteRow, now: Date): Quote {
  return {
    id: quote.id,
    from: quote.fromCurrency,
    to: quote.toCurrency,
    midRate: quote.midRate,
    clientRate: quote.clientRate,
    expiresAt: quote.expiresAt.toISOString(),
    serverTime: now.toISOString(),
    debitMinor: Number(quote.debitMinor),
    creditMinor: Number(quote.creditMinor),
    spreadMinor: Number(quote.spreadMinor),
    feeMinor: Number(quote.feeMinor),
  };
}

/** A quote is used once a transaction names it; a unique index there allows only one. */
export async function loadQuotes(
  db: Queryable,
  calls: { body: { quoteId?: string | null | undefined } }[],
): Promise<LoadedQuotes> {
  const rows = await db.query<QuoteRow & { used: boolean }>(
    `select ${quotes.columns}, (select true from transactions where quote_id = quotes.id) is not null as used
     from quotes where id = any ($1::uuid[])`,
    [calls.flatMap(({ body }) => body.quoteId ?? [])],
  );
  return indexBy(rows, ({ id }) => id);
}

export function usableQuote(
  loaded: LoadedQuotes,
  wanted: Pick<QuoteRow, 'id' | 'userId' | 'purpose'>,
  now: Date,
): QuoteRow {
  const quote = loaded.get(wanted.id);
  if (quote?.userId !== wanted.userId || quote.purpose !== wanted.purpose) throw new Refusal('NOT_FOUND');
  if (quote.used) throw new Refusal('QUOTE_USED');
  if (now >= quote.expiresAt) throw new Refusal('QUOTE_EXPIRED');
  return quote;
}
