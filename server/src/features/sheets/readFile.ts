import type { DecimalSeparator } from '@wallet/core/typedAmount';
import { looksLikeAmount } from './amounts';
import { PayrollCautions } from './cautions';
import type { Cell, Sheet } from './cells';
import { type DateOrder, looksLikeDate } from './dates';
import { openSheets } from './formats';
import type { FileKind } from './headings';
import { findLayout, type Layout, type LayoutChoices } from './layout';
import { unreadable } from './limits';
import { type TableRow, readLines, type RowNote, type RowWatcher } from './lines';
import { type PayrollRows, readPayrollRows } from './payrollRows';
import { readRosterRows, type RosterRows } from './rosterRows';

/** What the administrator settled, where the file leaves it open. */
export interface ReadingChoices extends LayoutChoices {
  dateOrder?: DateOrder | undefined;
  decimalMark?: DecimalSeparator | undefined;
}

export interface FileReading<Content> {
  layout: Layout;
  /** Missing while the layout has a question. */
  content?: Content & { leftOut: RowNote[] };
}

const HIDDEN_ROWS = 'The workbook has rows that are hidden or filtered out. They are read like the others.';

interface RowReader<Content> {
  isValue(cell: Cell): boolean;
  watch?: RowWatcher;
  read(lines: TableRow[]): Promise<Content>;
}

async function readFile<Content extends { warnings: string[] }>(
  bytes: Buffer,
  kind: FileKind,
  choices: ReadingChoices,
  readerFor: (layout: Layout, sheet: Sheet) => RowReader<Content>,
): Promise<FileReading<Content>> {
  const { sheet, layout } = findLayout(await openSheets(bytes), kind, choices);
  if (layout.question) return { layout };
  const { isValue, watch, read } = readerFor(layout, sheet);
  const { lines, leftOut } = await readLines(sheet, layout, kind, isValue, watch);
  if (lines.length === 0) {
    if (leftOut.length === 0) throw unreadable('The file has a header but no rows.');
    return { layout: { ...layout, question: 'No row can be read from these columns. Choose them again.' } };
  }
  const content = await read(lines);
  if (sheet.looks?.hasHiddenRows) content.warnings.push(HIDDEN_ROWS);
  return { layout, content: { ...content, leftOut } };
}

export function readRosterFile(
  bytes: Buffer,
  today: string,
  choices: ReadingChoices = {},
): Promise<FileReading<RosterRows>> {
  return readFile(bytes, 'roster', choices, ({ columns, columnOf: { dob = 0 } }) => ({
    isValue: looksLikeDate,
    read: (lines) => readRosterRows(lines, today, columns[dob]?.heading, choices.dateOrder),
  }));
}

export function readPayrollFile(
  bytes: Buffer,
  payDate: string,
  choices: ReadingChoices = {},
): Promise<FileReading<PayrollRows & { warnings: string[] }>> {
  return readFile(bytes, 'payroll', choices, (layout, sheet) => {
    const cautions = new PayrollCautions(sheet, layout);
    return {
      isValue: looksLikeAmount,
      watch: (cells, row) => cautions.see(cells, row),
      read: async (lines) => ({
        ...(await readPayrollRows(lines, choices.decimalMark)),
        warnings: await cautions.warnings(payDate),
      }),
    };
  });
}
