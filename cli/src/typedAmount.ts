import type { Currency } from '@wallet/core/money';
import { type AmountProblem, readTypedAmount } from '@wallet/core/typedAmount';

/** An amount of more than zero, as an operator types or pastes it. */
export function typedAmount(name: string, given: string, currency: Currency): bigint {
  const amount = readTypedAmount(given, currency, '.');
  if ('amountMinor' in amount && amount.amountMinor > 0n) return amount.amountMinor;
  const { problem, named } =
    'problem' in amount ? amount : { problem: 'negative' as const, named: undefined };
  const problems: Record<AmountProblem, string> = {
    empty: 'Is needed',
    notANumber: `Must be an amount in ${currency.code}, such as 25,000.00`,
    negative: 'Must be more than zero',
    ambiguous: 'Could mean two amounts. Write it with cents, such as 25,000.00',
    tooManyDecimals: `Has more than ${currency.decimals} decimals`,
    otherCurrency: `Must be in ${currency.code}, not ${named}`,
    tooLarge: 'Is too large',
  };
  throw new Error(`${name}: ${problems[problem]}`);
}
