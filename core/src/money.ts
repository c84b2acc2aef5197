export interface Currency {
  code: string;
  decimals: number;
}

/** The currency of wages, the card, fees and daily caps. */
export const USD: Currency = { code: 'USD', decimals: 2 };

/** The largest amount of one movement. Sums of such amounts stay exact as JSON numbers. */
export const MAX_AMOUNT_MINOR = 10_000_000_000_000n;

export function powerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/** `123456, 2` gives `1234.56`. Built from digits, because Hermes's Intl turns large values into floats. */
export function decimalText(scaled: bigint | number, decimals: number): string {
  const value = BigInt(scaled);
  const digits = (value < 0n ? -value : value).toString().padStart(decimals + 1, '0');
  const whole = digits.slice(0, digits.length - decimals);
  const fraction = decimals === 0 ? '' : `.${digits.slice(-decimals)}`;
  return `${value < 0n ? '-' : ''}${whole}${fraction}`;
}

/** `1,234.56`, as written in both the United States and Mexico. */
export function amountText(amountMinor: bigint | number, { decimals }: Currency): string {
  return decimalText(amountMinor, decimals).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `USD 1,234.56`. The code is always shown, since three of the currencies use `$`. */
export function moneyText(amountMinor: bigint | number, currency: Currency): string {
  return `${currency.code} ${amountText(amountMinor, currency)}`;
}
