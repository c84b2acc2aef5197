import { expect, it } from 'vitest';
import { residenceAllowsTransfers } from './gate';
import {
  cleanAccountNumber,
  employeeKey,
  maskEmail,
  maskName,
  readEmail,
  shortReference,
} from './identifiers';
import { readPhone } from './phone';

it.each([
  ['(312) 555-0142', 'US', '+13125550142'],
  ['1 312 555 0142', 'US', '+13125550142'],
  ['\u202a+1 (312) 555‑0142\u202c', 'MX', '+13125550142'],
  ['55 1234 5678', 'MX', '+525512345678'],
  ['044 55 1234 5678', 'MX', '+525512345678'],
  ['045 55 1234 5678', 'US', '+525512345678'],
  ['+52 1 55 1234 5678', 'US', '+525512345678'],
  ['52 1 55 1234 5678', 'MX', '+525512345678'],
  ['011 52 1 55 1234 5678', 'US', '+525512345678'],
  ['04512345678', 'DE', '+494512345678'],
  ['555', 'US', undefined],
  ['call 3125550142', 'US', undefined],
])('reads the phone number %s dialled in %s', (text, country, expected) => {
  expect(readPhone(text, country)).toBe(expected);
});

it('compares identifiers as people type them', () => {
  expect(readEmail('  Ana@Example.COM ')).toBe('ana@example.com');
  expect(readEmail('ana@example.com, eve@example.com')).toBeUndefined();
  expect([' 00101 ', 'a-205', '000'].map(employeeKey)).toEqual(['101', 'A-205', '0']);
  expect(cleanAccountNumber(' 0012–3456 78\u00a090 ')).toBe('001234567890');
});

it('masks people', () => {
  expect(['Peña, José', 'José Luis Peña', 'Cher'].map(maskName)).toEqual(['José P.', 'José P.', 'Cher']);
  expect(maskEmail('ana@example.com')).toBe('a•••@example.com');
});

it('shortens an id to a reference without look-alike letters', () => {
  expect(shortReference('019b9206-0000-7000-8000-00ffffffffe1')).toBe('ZZZZ-ZZZ1');
});

it.each([
  [{ country: 'US', state: 'IL' }, true],
  [{ country: 'US', state: 'TX' }, false],
  [{ country: 'US' }, false],
  [{ country: 'PR' }, false],
  [{ country: 'PR', state: 'IL' }, false],
  [{ country: 'MX' }, true],
  [{ country: 'CU', state: 'IL' }, false],
])('gates %j', (residence, allowed) => {
  expect(residenceAllowsTransfers(residence, { licensedStates: ['IL'], prohibitedCountries: ['CU'] })).toBe(
    allowed,
  );
});
