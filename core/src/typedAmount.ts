import { type Currency, MAX_AMOUNT_MINOR } from './money';
import { tidyPasted } from './pasted';

export type DecimalSeparator = '.' | ',';
export type AmountProblem =
  'empty' | 'notANumber' | 'negative' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge' | 'otherCurrency';
/** `named` is the other currency. */
export type TypedAmount = { amountMinor: bigint } | { problem: AmountProblem; named?: string };

const MAX_TEXT_LENGTH = 64;
/** The currencies that each sign can stand for. */
const SIGNS: Record<string, string[]> = {
  $: ['USD', 'MXN', 'CAD'],
  US$: ['USD'],
  MX$: ['MXN'],
  MEX$: ['MXN'],
  MN: ['MXN'],
  PESOS: ['MXN'],
  CA$: ['CAD'],
  C$: ['CAD'],
  '€': ['EUR'],
  '£': ['GBP'],
};
const SIGN_OR_CODE = /(?:US|MX|MEX|CA|C)?\$|[€£]|M\.N\.?|PESOS|[A-Z]{3}|MN/.source;
const MARKS_AROUND = new RegExp(
  `^\\+?(?:(?:${SIGN_OR_CODE})\\s*){0,2}|(?:\\s*(?:${SIGN_OR_CODE})){1,2}$`,
  'gi',
);
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*$/;

function fromParts(whole: string, fraction: string, decimals: number): TypedAmount {
  if (!/^\d*$/.test(whole) && !GROUPED_DIGITS.test(whole)) return { problem: 'notANumber' };
  if (!/^\d*$/.test(fraction) || whole + fraction === '') return { problem: 'notANumber' };
  if (fraction.length > decimals) return { problem: 'tooManyDecimals' };
  const amountMinor = BigInt(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  return amountMinor > MAX_AMOUNT_MINOR ? { problem: 'tooLarge' } : { amountMinor };
}

/** The first sign or code around the number that cannot mean this currency. */
function otherCurrencyIn(text: string, code: string): string | undefined {
  const marks = text.match(MARKS_AROUND)?.join(' ').toUpperCase().match(new RegExp(SIGN_OR_CODE, 'g')) ?? [];
  const mark = marks.find((each) => !(SIGNS[each.replace(/\./g, '')] ?? [each]).includes(code));
  const meanings = SIGNS[mark?.replace(/\./g, '') ?? ''];
  return meanings?.length === 1 ? meanings[0] : mark;
}

/** Reads an amount as a person types or pastes it. Text that could mean two amounts, or that names another currency, is refused. */
export function readTypedAmount(
  pasted: string,
  { code, decimals }: Currency,
  deviceSeparator: DecimalSeparator,
): TypedAmount {
  const text = tidyPasted(pasted);
  if (text.length > MAX_TEXT_LENGTH) return { problem: 'tooLarge' };
  const number = text.replace(MARKS_AROUND, '');
  if (number === '') return { problem: /[a-z]/i.test(text) ? 'notANumber' : 'empty' };
  if (/^[-−(]/.test(number)) return { problem: 'negative' };
  const named = otherCurrencyIn(text, code);
  if (named) {
    // Three small letters are more likely a slip than a currency.
    const isCurrency = text.includes(named) || Object.values(SIGNS).flat().includes(named);
    return isCurrency && /^[\d.,]/.test(number)
      ? { problem: 'otherCurrency', named }
      : { problem: 'notANumber' };
  }

  const at = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (at < 0) return fromParts(number, '', decimals);

  const separator = number.charAt(at);
  const whole = number.slice(0, at);
  if (whole.includes(separator)) return fromParts(number, '', decimals);

  if (GROUPED_DIGITS.test(number)) {
    // In "1,234" the mark groups thousands or starts three decimals. The device and the currency must agree on which.
    const deviceReadsDecimals = separator === deviceSeparator;
    if (deviceReadsDecimals !== decimals >= 3) return { problem: 'ambiguous' };
    if (!deviceReadsDecimals) return fromParts(number, '', decimals);
  }
  return fromParts(whole, number.slice(at + 1), decimals);
}
