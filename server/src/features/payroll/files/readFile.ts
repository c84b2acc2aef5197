import type { DecimalSeparator } from '@wallet/core/typedAmount';
import { looksLikeAmount } from './amounts';
import { type DateOrder, looksLikeDate } from './dates';
import { openSheets } from './formats';
import type { FileKind } from './headings';
import { findLayout, type Layout, type LayoutChoices } from './layout';
import { unreadable } from './limits';
import { type Line, readLines, type RowNote } from './lines';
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

async function readFile<Content>(
  bytes: Buffer,
  kind: FileKind,
  choices: ReadingChoices,
  readRows: (lines: Line[]) => Promise<Content>,
): Promise<FileReading<Content>> {
  const { sheet, layout } = findLayout(await openSheets(bytes), kind, choices);
  if (layout.question) return { layout };
  const { lines, leftOut } = await readLines(
    sheet,
    layout,
    kind,
    kind === 'roster' ? looksLikeDate : looksLikeAmount,
  );
  if (lines.length === 0) {
    if (leftOut.length === 0) throw unreadable('The file has a header but no rows.');
    return { layout: { ...layout, question: 'No row can be read from these columns. Choose them again.' } };
  }
  return { layout, content: { ...(await readRows(lines)), leftOut } };
}

export function readRosterFile(
  bytes: Buffer,
  today: string,
  choices: ReadingChoices = {},
): Promise<FileReading<RosterRows>> {
  return readFile(bytes, 'roster', choices, (lines) => readRosterRows(lines, today, choices.dateOrder));
}

export function readPayrollFile(
  bytes: Buffer,
  payDate: string,
  choices: ReadingChoices = {},
): Promise<FileReading<PayrollRows>> {
  return readFile(bytes, 'payroll', choices, (lines) => readPayrollRows(lines, payDate, choices.decimalMark));
}
