/** Text, or a workbook's number as it is stored: with a decimal point, whatever the sheet shows. */
export type Cell = string | { stored: string; countsFrom1904?: true };

export interface Sheet {
  /** Only a workbook's sheets have names. */
  name?: string;
  /** The first rows, in which the header is looked for. */
  head: Cell[][];
  /** Every row from the first, blank ones included, a batch at a time. */
  batches(): AsyncIterable<Cell[][]>;
  /** What a workbook shows, or hides, that its cells do not hold. */
  looks?: { hasHiddenRows: boolean; numberFormats: string[] };
}

export const HEAD_ROWS = 100;

/** Most cells: Latin words and figures with single spaces between them, which need no cleaning. */
const PLAIN = /^[\w$(À-ÿ](?: ?[\w.,$@()/À-ÿ-])*$/;

/** What a person sees in the cell, without the marks that keep a spreadsheet from changing or running it. */
export function cellText(cell: Cell | undefined): string {
  if (typeof cell === 'object') return cell.stored;
  if (!cell) return '';
  if (PLAIN.test(cell)) return cell;
  return cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\p{Surrogate}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d=+\-@$(]|\w[\w-]*\d)/, '')
    .trim();
}

/** Lower-case words without accents or punctuation, for comparing labels. */
export function plainWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/** A cell's text for a message, cut short if it is long. */
export function quoted(text: string): string {
  return `"${text.length > 60 ? `${[...text.slice(0, 121)].slice(0, 60).join('')}…` : text}"`;
}

/** 0 is `A` and 26 is `AA`, as in a spreadsheet. */
export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}
