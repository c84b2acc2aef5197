import { MAX_AMOUNT_MINOR } from './money';

export type DecimalSeparator = '.' | ',';
export type AmountProblem =
  'empty' | 'notANumber' | 'negative' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';
export type TypedAmount = { amountMinor: bigint } | { problem: AmountProblem };

const MAX_TEXT_LENGTH = 64;
const CURRENCY_SIGN = /^(?:US|MX|CA|C)?[$€£]\s*|\s*[$€£]$/gi;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*$/;

function fromParts(whole: string, fraction: string, decimals: number): TypedAmount {
  if (!/^\d*$/.test(whole) && !GROUPED_DIGITS.test(whole)) return { problem: 'notANumber' };
  if (!/^\d*$/.test(fraction) || whole + fraction === '') return { problem: 'notANumber' };
  if (fraction.length > decimals) return { problem: 'tooManyDecimals' };
  const amountMinor = BigInt(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  return amountMinor > MAX_AMOUNT_MINOR ? { problem: 'tooLarge' } : { amountMinor };
}

/** Reads an amount as a person types or pastes it. Text that could mean two amounts is refused. */
export function readTypedAmount(
  text: string,
  decimals: number,
  deviceSeparator: DecimalSeparator,
): TypedAmount {
  if (text.length > MAX_TEXT_LENGTH) return { problem: 'tooLarge' };
  const number = text.trim().replace(CURRENCY_SIGN, '');
  if (number === '') return { problem: 'empty' };
  if (/^[-−(]/.test(number)) return { problem: 'negative' };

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
