import { expect, it } from 'vitest';
import cases from '../test-data/pasted-text.json';
import { email, routes } from './contract';
import { cleanAccountNumber, employeeKey, maskName, readEmail } from './identifiers';
import { USD } from './money';
import { tidyPasted } from './pasted';
import { readPhone } from './phone';
import { readTypedAmount } from './typedAmount';

const READERS = {
  email: [readEmail, (text) => email.parse(text)],
  phone: [(text) => readPhone(text, 'MX')],
  signInCode: [(code) => routes['POST /auth/verify'].body.parse({ email: 'a@b.example', code }).code],
  accountNumber: [cleanAccountNumber],
  employeeId: [(text) => routes['POST /enroll'].body.shape.employeeId.parse(text)],
  maskedName: [maskName],
};

it.each(cases.filter(({ field }) => field !== 'amount'))(
  'reads the $field $text',
  ({ field, text, value }) => {
    for (const read of READERS[field]) expect(read(text)).toBe(value);
  },
);

it.each(cases.filter(({ field }) => field === 'amount'))('reads $text in $currency', (example) => {
  expect(readTypedAmount(example.text, { code: example.currency, decimals: 2 }, '.')).toEqual(
    example.refused
      ? { problem: 'otherCurrency', named: expect.stringMatching(/^[A-Z]{3}$/) }
      : { amountMinor: BigInt(example.amountMinor) },
  );
});

it.each([
  ['+USD 912.40', { amountMinor: 91240n }],
  ['usd $5', { amountMinor: 500n }],
  ['\u2212USD 100.00', { problem: 'negative' }],
  ['$740 pesos', { problem: 'otherCurrency', named: 'MXN' }],
  ['USD 5 MXN', { problem: 'otherCurrency', named: 'MXN' }],
  ['5 USD 6', { problem: 'notANumber' }],
  ['twelve', { problem: 'notANumber' }],
])('reads %j in a field of dollars', (text, expected) => {
  expect(readTypedAmount(text, USD, '.')).toEqual(expected);
});

it('compares employee IDs without invisible characters', () => {
  expect(employeeKey('\u200e00101')).toBe('101');
});

it('drops exactly what Unicode calls ignorable, and the annotation marks', () => {
  const every = Array.from({ length: 0xe1000 }, (_, point) => String.fromCodePoint(point)).join('a');
  const expected = every.replace(/[\p{Default_Ignorable_Code_Point}\ufff9-\ufffb]/gu, '');
  expect(tidyPasted(every) === expected).toBe(true);
});
