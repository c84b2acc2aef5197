import { type CellObject, read, SSF, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { unescape_html as unescapeHtml } from 'ftfy-js/fixes';
import { Refusal } from '../../refusal';
import { type Cell, HEAD_ROWS, MAX_COLUMNS, type Sheet } from './cells';
import { MAX_FILE_BYTES, tooLarge, unreadable } from './limits';
import type { Decode } from './textSheets';

export type WorkbookFormat = 'archive' | 'binary' | 'markup';

/** As many digits as a spreadsheet shows. Those after them are noise. */
const SHOWN_DIGITS = 15;
/** Styles tell which rows are hidden. `raw` keeps a web page's cells as text, to be read like a CSV file's. */
const OPTIONS = {
  dense: true,
  raw: true,
  cellStyles: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

/** Unpacked to its declared sizes and packed again, so that the library never sees more than was counted. */
function withinLimit(archive: Buffer): Buffer {
  let unzippedBytes = 0;
  const parts = unzipSync(archive, {
    filter: ({ size, originalSize }) => (unzippedBytes += Math.max(size, originalSize)) <= MAX_FILE_BYTES,
  });
  if (unzippedBytes > MAX_FILE_BYTES) throw tooLarge('The workbook is larger than 50 MB once unzipped');
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

function openWorkbook(bytes: Buffer, format: WorkbookFormat, decode: Decode): WorkBook {
  try {
    if (format !== 'markup') return read(format === 'archive' ? withinLimit(bytes) : bytes, OPTIONS);
    const text = decode(bytes);
    return read(text.slice(text.indexOf('<')), { ...OPTIONS, type: 'string' });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('The workbook is damaged or incomplete. Open it and save it again, as .xlsx or CSV.');
  }
}

function cellReader({ Workbook, bookType }: WorkBook): (cell: CellObject | undefined) => Cell {
  const date1904 = Workbook?.WBProps?.date1904 === true;
  return (cell) => {
    if (cell?.v === undefined || cell.t === 'z') return '';
    if (cell.t === 'e') return '#ERROR';
    if (cell.v instanceof Date) return cell.v.toISOString().slice(0, 10);
    if (typeof cell.v !== 'number')
      return bookType === 'html' ? unescapeHtml(String(cell.v)) : String(cell.v);
    const format = String(cell.z ?? '');
    // A format of zeros pads an ID, and one of a date makes a date of the number.
    if (/^00+$/.test(format)) return { stored: String(cell.v), padded: SSF.format(format, cell.v) };
    if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd', cell.v, { date1904 }) || '#DATE';
    const stored = Number.isInteger(cell.v) ? cell.v : Number(cell.v.toPrecision(SHOWN_DIGITS));
    return { stored: String(stored), format, countsFrom1904: date1904 };
  };
}

/** Only the cells that are there are looked at, so a note in a far corner costs nothing. */
function sheetOf(name: string, sheet: WorkSheet, readCell: ReturnType<typeof cellReader>): Sheet {
  const rows: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  const cellsOf = (row: CellObject[] = []): Cell[] => {
    const near = row.slice(0, MAX_COLUMNS);
    return Array.from(near.slice(0, near.findLastIndex(Boolean) + 1), readCell);
  };
  return {
    name,
    head: Array.from(rows.slice(0, HEAD_ROWS), cellsOf),
    hasHiddenRows: sheet['!rows']?.some((row, index) => row?.hidden && rows[index]) ?? false,
    visitRows: (visit) => rows.forEach((row, index) => visit(cellsOf(row), index + 1)),
  };
}

export function workbookSheets(bytes: Buffer, format: WorkbookFormat, decode: Decode): Sheet[] {
  const workbook = openWorkbook(bytes, format, decode);
  const readCell = cellReader(workbook);
  return workbook.SheetNames.map((name) => sheetOf(name, workbook.Sheets[name] ?? {}, readCell));
}
