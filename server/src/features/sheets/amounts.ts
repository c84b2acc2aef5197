import { MAX_AMOUNT_MINOR, powerOfTen, USD } from '@wallet/core/money';
import type { DecimalSeparator } from '@wallet/core/typedAmount';
import { type Cell, cellText, quoted } from './cells';

/** How one column writes its amounts. Without a `mark`, nothing in it shows which mark starts the cents. */
export interface AmountStyle {
  mark?: DecimalSeparator | undefined;
  /** Whether three digits after the mark are known to be decimals. */
  threeDecimals: boolean;
}

/** `isRounded`: a workbook holds fractions of a cent that it does not show. */
type AmountReading = { amountMinor: bigint; isRounded: boolean } | { problem: string };

const DOLLAR_SIGN = /US ?\$|\$ ?US\b|USD|\$|d[oó]ll?ar(?:e?s)?|dlls?\.?/gi;
const OTHER_CURRENCY = /[€£¥]|(?:ME?X|CA?) ?\$|MXN|EUR|CAD|GBP|pesos|M\.N\./i;
const TWO_DECIMALS_FORMAT = /^[^;.]*\.00(?![\d#?%E])/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_WITH = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?(?:e([+-]?\d{1,2}))?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(?:e([+-]?\d{1,2}))?$/i,
};
/** A spreadsheet stores 9.70 as 9.699999999999818. A millionth of a dollar off a whole cent is such noise. */
const NOISE_PARTS_OF_A_CENT = 10_000n;

function signAndDigits(cell: Cell): { negative: boolean; digits: string } {
  const text = cellText(cell).normalize('NFKC').replace(DOLLAR_SIGN, '').trim();
  // Accounting formats show zero as a dash.
  if (/^[-−–—]$/.test(text)) return { negative: false, digits: '0' };
  const unsigned = text.replace(/^[(<](.*)[)>]$|^[-−–](.*)$|^(.*?)(?:[-−]|CR)$/, '$1$2$3');
  return { negative: unsigned !== text, digits: unsigned.replace(/^\+/, '').trim() };
}

function fittingMarks(digits: string): DecimalSeparator[] {
  if (digits.length > 40 || !/^[.,]?\d/.test(digits)) return [];
  return (['.', ','] as const).filter((mark) => NUMBER_WITH[mark].test(digits));
}

export function looksLikeAmount(cell: Cell): boolean {
  return (
    /\d/.test(cellText(cell)) &&
    fittingMarks(signAndDigits(cellText(cell).replace(OTHER_CURRENCY, '')).digits).length > 0
  );
}

/** The style that most of a column's cells can only be read in. */
export function amountStyleOf(cells: Cell[]): AmountStyle {
  const votes = { '.': 0, ',': 0 };
  let threeDecimals = false;
  let hasDollarGroups = false;
  for (const cell of cells) {
    if (typeof cell === 'object') continue;
    const { digits } = signAndDigits(cell);
    const [mark, other] = fittingMarks(digits);
    hasDollarGroups ||= /\$ ?\d{1,3},\d{3}\b/.test(cell);
    if (!mark || other) continue;
    votes[mark] += 1;
    threeDecimals ||= digits.at(-4) === mark;
  }
  if (votes[','] > votes['.']) return { mark: ',', threeDecimals };
  return { mark: votes['.'] > 0 || hasDollarGroups ? '.' : undefined, threeDecimals };
}

function nearestCents(digits: string, mark: DecimalSeparator): { cents: bigint; isRounded: boolean } {
  const [, whole = '', fraction = '', exponent = '0'] = NUMBER_WITH[mark].exec(digits) ?? [];
  const scaled = BigInt(whole.replace(/\D/g, '') + fraction);
  const shift = USD.decimals + Number(exponent) - fraction.length;
  if (shift >= 0) return { cents: scaled * powerOfTen(shift), isRounded: false };
  const cent = powerOfTen(-shift);
  const nearest = (scaled + cent / 2n) / cent;
  const error = scaled - nearest * cent;
  return { cents: nearest, isRounded: (error < 0n ? -error : error) * NOISE_PARTS_OF_A_CENT >= cent };
}

/** Reads US dollars, with their sign, in the column's style. */
export function readAmount(cell: Cell, columnStyle: AmountStyle): AmountReading {
  const text = cellText(cell);
  const refuse = (cause: string): AmountReading => ({ problem: `The net pay ${quoted(text)} ${cause}.` });
  const format = (typeof cell === 'object' && cell.format) || '';
  // A format's "[$€-2]" shows the sign before the dash. What follows names a locale.
  const currency = OTHER_CURRENCY.exec(`${text} ${format.replace(/-[\w-]+\]|["\\]/g, '')}`)?.[0];
  if (currency) return refuse(`is in ${currency}, not in US dollars`);

  const style: AmountStyle = typeof cell === 'object' ? { mark: '.', threeDecimals: true } : columnStyle;
  const { negative, digits } = signAndDigits(cell);
  const marks = fittingMarks(digits);
  const mark = style.mark ?? '.';
  if (marks.length === 0) return refuse('is not an amount');
  if (!marks.includes(mark)) return refuse(`does not fit this column, where "${mark}" starts the cents`);
  if (
    THOUSANDS_OR_DECIMALS.test(digits) &&
    (!style.mark || (digits.includes(mark) && !style.threeDecimals))
  ) {
    return refuse('could be thousands or decimals. Write it with two decimals, or choose the decimal mark');
  }
  // Files for banks pad with zeros and leave out the decimal mark.
  if (/^0+[1-9]\d*$/.test(digits)) return refuse('could be dollars or cents. Write it with two decimals');
  const { cents: amountMinor, isRounded } = nearestCents(digits, mark);
  if (isRounded && !TWO_DECIMALS_FORMAT.test(format))
    return refuse('has a fraction of a cent. Round it to two decimals');
  if (amountMinor > MAX_AMOUNT_MINOR) return refuse('is too large');
  return { amountMinor: negative ? -amountMinor : amountMinor, isRounded };
}
