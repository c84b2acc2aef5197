// The model's own arithmetic. It must import nothing from the product, or it would agree with the product's mistakes.

const DECIMALS = { USD: 2, MXN: 2, EUR: 2, CAD: 2, GBP: 2, JPY: 0, KWD: 3 } as const;
export type Code = keyof typeof DECIMALS;
export const CODES = Object.keys(DECIMALS) as [Code, ...Code[]];

/** Millionths of each currency per dollar. A currency that is missing is down. */
export type Feed = Partial<Record<Code, bigint>>;

export interface Price {
  midRate: string;
  clientRate: string;
  debitMinor: number;
  creditMinor: number;
  spreadMinor: number;
}

/** `atLeast` credits by the formula, and `exactly` credits what was typed. */
export type Typed = 'debit' | 'atLeast' | 'exactly';

const ONE = 100_000_000n;

export function pointed(units: bigint | number, places: number): string {
  const digits = String(units).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

export const wholeUnit = (code: Code): number => 10 ** DECIMALS[code];

export function midRate(feed: Feed, from: Code, to: Code): bigint | undefined {
  const [given, got] = [feed[from], feed[to]];
  if (!given || !got) return undefined;
  const nineDecimals = (got * ONE * 10n) / given;
  return nineDecimals / 10n + (nineDecimals % 10n >= 5n ? 1n : 0n);
}

export function clientRate(feed: Feed, from: Code, to: Code): bigint | undefined {
  const mid = midRate(feed, from, to);
  return mid && (mid * 99n) / 100n;
}

function times(amountMinor: number, rate: bigint, from: Code, to: Code): { whole: number; exact: boolean } {
  const [top, bottom] = [BigInt(amountMinor) * rate * BigInt(wholeUnit(to)), ONE * BigInt(wholeUnit(from))];
  return { whole: Number(top / bottom), exact: top % bottom === 0n };
}

/** By search and not by formula, so that it is the rule's own words. */
function smallestThat(covers: (amount: number) => boolean): number {
  let [tooLow, enough] = [0, 1];
  while (!covers(enough)) [tooLow, enough] = [enough, enough * 2];
  while (enough - tooLow > 1) {
    const middle = Math.floor((tooLow + enough) / 2);
    if (covers(middle)) enough = middle;
    else tooLow = middle;
  }
  return enough;
}

export function priceOf(
  feed: Feed,
  from: Code,
  to: Code,
  amountMinor: number,
  typed: Typed,
): Price | undefined {
  const [mid, client] = [midRate(feed, from, to), clientRate(feed, from, to)];
  if (mid === undefined || client === undefined) return undefined;
  const bought = (debit: number): number => times(debit, client, from, to).whole;
  const debitMinor = typed === 'debit' ? amountMinor : smallestThat((debit) => bought(debit) >= amountMinor);
  const creditMinor = typed === 'exactly' ? amountMinor : bought(debitMinor);
  const spreadMinor = times(debitMinor, mid, from, to).whole - creditMinor;
  return { midRate: pointed(mid, 8), clientRate: pointed(client, 8), debitMinor, creditMinor, spreadMinor };
}

export function worthAtMid(
  feed: Feed,
  { from, to, rounded }: { from: Code; to: Code; rounded: 'up' | 'down' },
  amountMinor: number,
): number | undefined {
  if (from === to) return amountMinor;
  const mid = midRate(feed, from, to);
  if (mid === undefined) return undefined;
  const { whole, exact } = times(amountMinor, mid, from, to);
  return exact || rounded === 'down' ? whole : whole + 1;
}

/** What an amount counts for toward a daily cap. */
export function inDollarsRoundedUp(feed: Feed, from: Code, amountMinor: number): number | undefined {
  return worthAtMid(feed, { from, to: 'USD', rounded: 'up' }, amountMinor);
}
