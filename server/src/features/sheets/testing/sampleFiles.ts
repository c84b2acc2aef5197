import { readFileSync } from 'node:fs';
import { type BookType, utils, write } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';
import { columnLetter } from '../cells';
import { openSheets } from '../formats';
import type { FileKind } from '../headings';
import { type FileReading, type ReadingChoices, readSheets } from '../readFile';

export function sampleFile(name: string): Buffer {
  return readFileSync(new URL(`../../../../test-data/payroll/${name}`, import.meta.url));
}

interface Expected {
  roster: { employeeId: string; dob: string; netPayMinor: number }[];
  payroll: Record<
    string,
    { count?: number; totalMinor?: number; problemRow?: number; refused?: string; cause?: string }
  >;
}

export const EXPECTED = JSON.parse(sampleFile('expected.json').toString()) as Expected;

/** Each employee's balance after `payroll-clean.csv`. */
export const PAID_ONCE: Record<string, number> = Object.fromEntries(
  EXPECTED.roster.map(({ employeeId, netPayMinor }) => [employeeId, netPayMinor]),
);

export const ROSTER_SAMPLES = [
  'roster-clean.csv',
  'roster-1904-dates.xlsx',
  'roster-spanish-windows-1252.csv',
  'roster-title-two-digit-years.csv',
  'roster-utf16-tabs.txt',
];

type WorkbookCell = string | number;

function sheetXml(rows: WorkbookCell[][]): string {
  const cellXml = (cell: WorkbookCell, at: string): string =>
    typeof cell === 'number'
      ? `<c r="${at}"><v>${cell}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return rows
    .map((cells, index) => {
      const content = cells.map((cell, column) => cellXml(cell, columnLetter(column) + (index + 1)));
      return `<row r="${index + 1}">${content.join('')}</row>`;
    })
    .join('');
}

/** An .xlsx file with these sheets, each given as rows or as the XML of its rows. `edit` changes each part's XML. */
export function workbook(
  sheets: Record<string, WorkbookCell[][] | string>,
  edit = (xml: string): string => xml,
): Buffer {
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const entries = Object.entries(sheets);
  const list = (item: (name: string, index: number) => string): string =>
    entries.map(([name], index) => item(name, index)).join('');
  const parts = {
    '[Content_Types].xml': '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"/>',
    'xl/workbook.xml': `<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="${relations}"><sheets>${list((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${list((_, index) => `<Relationship Id="r${index}" Type="${relations}/worksheet" Target="worksheets/${index}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      entries.map(([, rows], index) => [
        `xl/worksheets/${index}.xml`,
        `<worksheet><sheetData>${typeof rows === 'string' ? rows : sheetXml(rows)}</sheetData></worksheet>`,
      ]),
    ),
  };
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(edit(xml))] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

/** A workbook as a spreadsheet saves it. A cell may be a number with its format. */
export function savedAs(bookType: BookType, rows: (WorkbookCell | [number, string])[][]): Buffer {
  const cells = rows.map((row) =>
    row.map((cell) => (Array.isArray(cell) ? { t: 'n', v: cell[0], z: cell[1] } : cell)),
  );
  return write(utils.book_new(utils.aoa_to_sheet(cells), 'Pay'), { bookType, type: 'buffer' });
}

/** Reads as the worker does, in this process. */
export async function readHere<Kind extends FileKind>(
  kind: Kind,
  file: string | Buffer,
  choices?: ReadingChoices,
): Promise<FileReading<Kind>> {
  const bytes = Buffer.from(file);
  return readSheets(await openSheets(bytes), { kind, bytes, choices, date: '2027-01-08' });
}
