import fc from 'fast-check';
import { expect, it } from 'vitest';
import cases from '../test-data/typed-amounts.json';
import { MAX_AMOUNT_MINOR, moneyText, USD } from './money';
import { readTypedAmount } from './typedAmount';

it.each(cases)('reads $text on a device that writes $deviceDecimalSeparator', (example) => {
  expect(readTypedAmount(example.text, USD, example.deviceDecimalSeparator)).toEqual(
    example.refused ? { problem: expect.any(String) } : { amountMinor: BigInt(example.amountMinor) },
  );
});

it.each([
  ['1.234', 2, { problem: 'ambiguous' }],
  ['12.345', 3, { amountMinor: 12345n }],
  ['12,345', 3, { problem: 'ambiguous' }],
  ['1,500', 0, { amountMinor: 1500n }],
  ['15.5', 0, { problem: 'tooManyDecimals' }],
  ['1234.567', 2, { problem: 'tooManyDecimals' }],
  ['1\u202f234,50 €', 2, { amountMinor: 123450n }],
  ['12 34', 2, { problem: 'notANumber' }],
  ['.', 2, { problem: 'notANumber' }],
  ['€-5', 2, { problem: 'negative' }],
])('reads %j with %i decimals', (text, decimals, expected) => {
  expect(readTypedAmount(text, { code: 'EUR', decimals }, '.')).toEqual(expected);
});

it('reads back whatever it writes, on any device', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, MAX_AMOUNT_MINOR), fc.constantFrom('.', ','), (amountMinor, separator) => {
      expect(readTypedAmount(moneyText(amountMinor, USD), USD, separator)).toEqual({
        amountMinor,
      });
    }),
    { seed: 7 },
  );
});

it('writes money from its digits', () => {
  expect(moneyText(178200, { code: 'MXN', decimals: 2 })).toBe('MXN 1,782.00');
  expect(moneyText(-5n, { code: 'USD', decimals: 2 })).toBe('USD -0.05');
  expect(moneyText(1234567n, { code: 'JPY', decimals: 0 })).toBe('JPY 1,234,567');
  expect(moneyText(1234567n, { code: 'KWD', decimals: 3 })).toBe('KWD 1,234.567');
});
