import { tidyPasted } from './pasted';

/** An address as it is stored and compared, or undefined if the text is not one. */
export function readEmail(text: string): string | undefined {
  const email = tidyPasted(text, 'email');
  return /^[^\s@,;:<>()[\]"\\]+@[^\s@,;:<>()[\]"\\.]+(?:\.[^\s@,;:<>()[\]"\\.]+)+$/.test(email)
    ? email
    : undefined;
}

/** Employee IDs are compared without case, outer spaces or leading zeros, which spreadsheets drop. */
export function employeeKey(employeeId: string): string {
  return tidyPasted(employeeId)
    .toUpperCase()
    .replace(/^0+(?=.)/, '');
}

/** Drops spaces, dots and dashes of every kind. Leading zeros stay. */
export function cleanAccountNumber(text: string): string {
  return tidyPasted(text, 'accountNumber');
}

export function fitsAccountPattern(accountNumber: string, accountPattern: string): boolean {
  return new RegExp(`^(?:${accountPattern})$`).test(accountNumber);
}

const CROCKFORD_DIGITS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A short form of a transaction's id to read out or copy, such as `7K4Q-92MD`, from the id's last 40 bits. */
export function shortReference(transactionId: string): string {
  const fourDigits = (hex: string): string => {
    const bits = parseInt(hex, 16);
    return [15, 10, 5, 0].map((shift) => CROCKFORD_DIGITS.charAt((bits >> shift) & 31)).join('');
  };
  return `${fourDigits(transactionId.slice(-10, -5))}-${fourDigits(transactionId.slice(-5))}`;
}

/** The last ten hex digits of the id that a short reference stands for, however it was read out or typed. */
export function idEndingOf(reference: string): string | undefined {
  const digits = [...cleanAccountNumber(reference).replace(/O/g, '0').replace(/[IL]/g, '1')].map((digit) =>
    CROCKFORD_DIGITS.indexOf(digit),
  );
  if (digits.length !== 8 || digits.includes(-1)) return undefined;
  return digits
    .reduce((value, digit) => value * 32 + digit, 0)
    .toString(16)
    .padStart(10, '0');
}

const GENERATION = /^(?:jr|sr|ii|iii|iv)\.?$/i;

/** "Peña, José" and "José Peña Jr." both give "José P.". */
export function maskName(fullName: string): string {
  const [beforeComma = [], afterComma] = tidyPasted(fullName)
    .split(',')
    .map((part) => part.split(/\s+/).filter((word) => word && !GENERATION.test(word)))
    .filter((words) => words.length > 0);
  const [given = '', ...rest] = afterComma ?? beforeComma;
  const family = afterComma ? beforeComma[0] : rest.at(-1);
  return family ? `${given} ${[...family][0]}.` : given;
}

export function maskEmail(email: string): string {
  return `${[...email][0]}•••${email.slice(email.lastIndexOf('@'))}`;
}
