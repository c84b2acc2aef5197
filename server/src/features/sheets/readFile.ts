import type { DecimalSeparator } from '@wallet/core/typedAmount';
import { amountStyleOf, looksLikeAmount } from './amounts';
import { PayrollCautions } from './cautions';
import { quoted, type Sheet } from './cells';
import { type DateOrder, looksLikeDate } from './dates';
import type { FileKind } from './headings';
import { findLayout, type Layout, type LayoutChoices } from './layout';
import { unreadable } from './limits';
import { columnName, differingAmounts, payMethodsIn } from './payrollQuestions';
import { type PayrollRows, readPayrollRows } from './payrollRows';
import { readRosterRows, type RosterRows } from './rosterRows';
import { readTableRows, type RowNote } from './tableRows';

/** What the administrator settled, where the file leaves it open. */
export interface ReadingChoices extends LayoutChoices {
  dateOrder?: DateOrder | undefined;
  decimalMark?: DecimalSeparator | undefined;
  /** The pay methods whose rows go to wallets. */
  payMethods?: string[] | undefined;
}

interface Contents {
  roster: RosterRows;
  payroll: PayrollRows;
}

export interface FileToRead<Kind extends FileKind = FileKind> {
  kind: Kind;
  bytes: Buffer;
  /** A payroll's pay date, or today for a roster. */
  date: string;
  choices?: ReadingChoices | undefined;
}

export interface FileReading<Kind extends FileKind = FileKind> {
  layout: Layout;
  /** Missing while the layout has a question. */
  content?: Contents[Kind] & { leftOut: RowNote[]; warnings: string[] };
}

type Reader<Kind extends FileKind> = (
  sheet: Sheet,
  layout: Layout,
  date: string,
  choices: ReadingChoices,
) => FileReading<Kind>;

const HIDDEN_ROWS = 'The workbook has rows that are hidden or filtered out. They are read like the others.';

function askForColumns(layout: Layout, leftOut: RowNote[]): { layout: Layout } {
  if (leftOut.length === 0) throw unreadable('The file has a header but no rows.');
  return { layout: { ...layout, question: 'No row can be read from these columns. Choose them again.' } };
}

const readRoster: Reader<'roster'> = (sheet, layout, today, { dateOrder }) => {
  const { lines, leftOut } = readTableRows(sheet, layout, 'roster', looksLikeDate);
  if (lines.length === 0) return askForColumns(layout, leftOut);
  const heading = layout.columns[layout.columnOf.dob ?? 0]?.heading;
  return { layout, content: { ...readRosterRows(lines, today, heading, dateOrder), leftOut } };
};

const readPayroll: Reader<'payroll'> = (sheet, found, payDate, choices) => {
  const cautions = new PayrollCautions(sheet, found);
  const { lines, leftOut } = readTableRows(sheet, found, 'payroll', looksLikeAmount, (cells) =>
    cautions.see(cells),
  );
  if (lines.length === 0) return askForColumns(found, leftOut);
  const { columnOf } = found;
  const style = choices.decimalMark
    ? { mark: choices.decimalMark, threeDecimals: true }
    : amountStyleOf(lines.map(({ value }) => value));
  const { paychecks, ...content } = readPayrollRows(lines, {
    style,
    byName: columnOf.employeeId === undefined,
    payMethods: columnOf.payMethod === undefined ? undefined : choices.payMethods,
  });

  const methods = payMethodsIn(found, paychecks);
  const layout = methods.length > 1 ? { ...found, payMethods: methods } : found;
  const difference = differingAmounts(layout, paychecks, style);
  if (difference && !choices.columns?.netPay) {
    const question = `The net pay and check amount differ. ${difference} Choose the column to pay.`;
    return { layout: { ...layout, columnOf: { ...columnOf, netPay: undefined }, question } };
  }
  if (layout.payMethods && !choices.payMethods) {
    const question = `Column ${columnName(layout, columnOf.payMethod ?? 0)} has several pay methods: ${methods.map(quoted).join(', ')}. Choose those that are paid to wallets.`;
    return { layout: { ...layout, question } };
  }
  const warnings = cautions.warnings(payDate);
  if (difference) warnings.push(`${difference} Only ${columnName(layout, columnOf.netPay ?? 0)} is paid.`);
  return { layout, content: { ...content, leftOut, warnings } };
};

const READERS: { [Kind in FileKind]: Reader<Kind> } = { roster: readRoster, payroll: readPayroll };

/** Turns a file's sheets into rows, or into a question. It blocks its thread: a server calls `readOffThread`. */
export function readSheets<Kind extends FileKind>(
  sheets: Sheet[],
  file: FileToRead<Kind>,
): FileReading<Kind> {
  const { kind, date, choices = {} } = file;
  const { sheet, layout } = findLayout(sheets, kind, choices);
  if (layout.question) return { layout };
  const reading = READERS[kind](sheet, layout, date, choices);
  if (sheet.hasHiddenRows) reading.content?.warnings.push(HIDDEN_ROWS);
  return reading;
}
