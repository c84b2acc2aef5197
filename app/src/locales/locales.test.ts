import { ERROR_REASONS, ERROR_STATUS } from '@wallet/core/errors';
import { US_STATES } from '@wallet/core/gate';
import { en } from './en';
import enPermissions from './en/permissions.json';
import { es } from './es';
import esPermissions from './es/permissions.json';

const flatten = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));
const blanksByKey = (language) =>
  Object.fromEntries(
    flatten(language).map(([key, text]) => [key, [...new Set(text.match(/\{\{\w+\}\}/g))].sort()]),
  );

it('has the same keys and blanks in both languages', () => {
  expect(blanksByKey(es)).toEqual(blanksByKey(en));
  expect(blanksByKey(esPermissions)).toEqual(blanksByKey(enPermissions));
});

it.each([
  ['English', en],
  ['Spanish', es],
])('has text in %s for every error code, reason and state', (_, language) => {
  expect(Object.keys(language.errors.codes).sort()).toEqual(Object.keys(ERROR_STATUS).sort());
  expect(Object.keys(language.errors.reasons).sort()).toEqual([...ERROR_REASONS].sort());
  expect(Object.keys(language.states).sort()).toEqual([...US_STATES].sort());
  expect(flatten(language).filter(([, text]) => !text.trim())).toEqual([]);
});
