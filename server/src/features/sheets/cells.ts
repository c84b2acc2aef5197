import { tidyPasted } from '@wallet/core/pasted';

/** A workbook's number as it is stored: with a decimal point, whatever the sheet shows. */
interface StoredNumber {
  stored: string;
  /** Its number format. */
  format?: string;
  /** As shown, where that is with leading zeros. */
  padded?: string;
  countsFrom1904?: boolean;
}

export type Cell = string | StoredNumber;

/** Rows count from 1, as in a spreadsheet. */
export type RowVisitor = (cells: Cell[], row: number) => unknown;

export interface Sheet {
  /** Only a workbook's sheets have names. */
  name?: string;
  /** The first rows, in which the header is looked for. */
  head: Cell[][];
  visitRows(visit: RowVisitor): void;
  hasHiddenRows?: boolean;
}

export const HEAD_ROWS = 100;
export const MAX_COLUMNS = 1000;

/** Most cells: Latin words and figures with single spaces between them, which need no cleaning. */
const PLAIN = /^[\w$(À-ÿ](?: ?[\w.,$@()/À-ÿ-])*$/;

/** What a person sees in the cell, without the marks that keep a spreadsheet from changing or running it. */
export function cellText(cell: Cell | undefined): string {
  if (typeof cell === 'object') return cell.stored;
  if (!cell) return '';
  if (PLAIN.test(cell)) return cell;
  return tidyPasted(cell)
    .normalize('NFC')
    .replace(/\p{Surrogate}/gu, '')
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
