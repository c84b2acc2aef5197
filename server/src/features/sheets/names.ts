import { plainWords } from './cells';
import type { Role } from './headings';

/** Letters that are more than another letter with an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};
const APOSTROPHES = /['’‘ʼ`´]/g;

export function fullName({
  name,
  firstName,
  lastName,
  secondLastName,
}: Partial<Record<Role, string>>): string {
  const family = [lastName, secondLastName].filter(Boolean).join(' ');
  // Beside a column of last names, "Nombre" holds the given names alone.
  const given = firstName || (lastName && name?.includes(lastName) ? '' : name);
  return family && given ? `${family}, ${given}` : name || given || family;
}

export function nameWords(name: string): string[] {
  return plainWords(name.replace(APOSTROPHES, ''))
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(' ')
    .filter(Boolean);
}

/** Two names that share a key are the same but for order, case, accents or punctuation: O’Neil, ONeil and O Neil. */
export function nameKeys(name: string): string[] {
  const spellings = /^[\p{L}, ]*$/u.test(name.replace('ʼ', "'"))
    ? [name]
    : [name, name.replace(APOSTROPHES, ' '), name.replace(/[\p{Pd}.]/gu, '')];
  return [...new Set(spellings.map((spelling) => nameWords(spelling).sort().join(' ')))].filter(Boolean);
}
