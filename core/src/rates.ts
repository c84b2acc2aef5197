import { type Currency, decimalText, powerOfTen } from './money';

/** A rate is an integer of 8 decimals: 17.82 is 1_782_000_000n. */
const RATE_DECIMALS = 8;
export const RATE_OF_ONE = powerOfTen(RATE_DECIMALS);
export const SPREAD_PERCENT = 1;
export const QUOTE_LIFETIME_MS = 30_000;
/** A rate is judged against its average over so many days. */
export const USUAL_RATE_DAYS = 30;
const ROUGH_DIGITS = 4;

/** An exact value from a rate feed, which may have any number of decimals. */
export interface Ratio {
  numerator: bigint;
  denominator: bigint;
}

export interface Pair {
  from: Currency;
  to: Currency;
  midRate: bigint;
}

export interface Price {
  midRate: bigint;
  clientRate: bigint;
  debitMinor: bigint;
  creditMinor: bigint;
  spreadMinor: bigint;
}

/**
 * Which amount is fixed. `from`: the debit. `to`: at least this much is credited, by the formula.
 * `exactTo`: exactly this much is credited, as a biller or a recipient needs.
 */
export type FixedSide = 'from' | 'to' | 'exactTo';

/** Reads a positive number in JSON's notation, exactly. Anything else gives undefined. */
export function readRatio(text: string): Ratio | undefined {
  const match = /^(\d{1,20})(?:\.(\d{1,40}))?(?:e([+-]?\d{1,2}))?$/i.exec(text);
  if (!match) return undefined;
  const [, whole = '', fraction = '', exponent = '0'] = match;
  const shift = Number(exponent) - fraction.length;
  const numerator = BigInt(whole + fraction) * powerOfTen(Math.max(shift, 0));
  return numerator === 0n ? undefined : { numerator, denominator: powerOfTen(Math.max(-shift, 0)) };
}

/** The mid rate between two currencies given against one base, rounded half up. */
export function crossRate(fromPerBase: Ratio, toPerBase: Ratio): bigint {
  const numerator = toPerBase.numerator * fromPerBase.denominator * RATE_OF_ONE;
  const denominator = toPerBase.denominator * fromPerBase.numerator;
  return (2n * numerator + denominator) / (2n * denominator);
}

export function clientRateOf(midRate: bigint): bigint {
  return (midRate * BigInt(100 - SPREAD_PERCENT)) / 100n;
}

const distance = (a: bigint, b: bigint): bigint => (a > b ? a - b : b - a);

export function isWithinPercent(rate: bigint, reference: bigint, percent: number): boolean {
  return distance(rate, reference) * 100n <= reference * BigInt(percent);
}

/** How far a rate is from a reference, either way, rounded half up to a tenth: `1.2%`. */
export function changeText(rate: bigint, reference: bigint): string {
  return `${decimalText((distance(rate, reference) * 2000n + reference) / (2n * reference), 1)}%`;
}

/** The wire form: always 8 decimals. */
export function rateText(rate: bigint): string {
  return decimalText(rate, RATE_DECIMALS);
}

/** The inverse of `rateText`. */
export function rateFromText(text: string): bigint {
  return BigInt(text.replace('.', ''));
}

/** A wire rate for people: no digit is lost, and trailing zeros go down to two decimals. */
export function shortRateText(text: string): string {
  return text.replace(/(\.\d{2}\d*?)0+$/, '$1');
}

/** The step of a rate's fourth significant digit, or of its second decimal if that is finer. */
export function roughStep(rate: bigint): bigint {
  return powerOfTen(Math.min(RATE_DECIMALS - 2, Math.max(0, rate.toString().length - ROUGH_DIGITS)));
}

/** A wire rate for a glance. It is cut, so it never looks better than it is, or as if a target had been met. */
export function roughRateText(text: string): string {
  const rate = rateFromText(text);
  return shortRateText(rateText(rate - (rate % roughStep(rate))));
}

/** A rate as a person writes it, with a point and up to 8 decimals. Zero and anything else give undefined. */
export function readRate(text: string): bigint | undefined {
  const [, whole, fraction = ''] = /^(\d{0,10})(?:\.(\d{0,8}))?$/.exec(text.trim()) ?? [];
  return whole === undefined ? undefined : BigInt(whole + fraction.padEnd(RATE_DECIMALS, '0')) || undefined;
}

function minorUnitRatio({ from, to }: Pick<Pair, 'from' | 'to'>, rate: bigint): Ratio {
  return { numerator: rate * powerOfTen(to.decimals), denominator: RATE_OF_ONE * powerOfTen(from.decimals) };
}

function divideUp(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor - 1n) / divisor;
}

/** An amount's worth at the mid rate. Balances round down; what counts toward a cap rounds up. */
export function worthAtMid(amountMinor: bigint, pair: Pair, rounding: 'down' | 'up'): bigint {
  const { numerator, denominator } = minorUnitRatio(pair, pair.midRate);
  const scaled = amountMinor * numerator;
  return rounding === 'up' ? divideUp(scaled, denominator) : scaled / denominator;
}

/** What a debit credits at a client rate. */
export function creditAt(debitMinor: bigint, pair: Pick<Pair, 'from' | 'to'>, clientRate: bigint): bigint {
  const { numerator, denominator } = minorUnitRatio(pair, clientRate);
  return (debitMinor * numerator) / denominator;
}

export function priceExchange(pair: Pair, side: FixedSide, amountMinor: bigint): Price {
  const clientRate = clientRateOf(pair.midRate);
  const { numerator, denominator } = minorUnitRatio(pair, clientRate);
  const debitMinor = side === 'from' ? amountMinor : divideUp(amountMinor * denominator, numerator);
  const creditMinor = side === 'exactTo' ? amountMinor : creditAt(debitMinor, pair, clientRate);
  const spreadMinor = worthAtMid(debitMinor, pair, 'down') - creditMinor;
  return { midRate: pair.midRate, clientRate, debitMinor, creditMinor, spreadMinor };
}
