import { moneyText, USD } from '@wallet/core/money';
import { type AmountStyle, readAmount } from './amounts';
import { cellText, plainWords, quoted } from './cells';
import { noteOn, type RowNote, type TableRow } from './tableRows';
import { addsUpTo, type RunningSum, totalsProblems, type TotalsRow } from './totals';

export interface PayrollRow {
  row: number;
  /** Empty in a file that names people and has no IDs. */
  employeeId: string;
  name: string | undefined;
  amountMinor: bigint;
}

export interface PayrollRows {
  rows: PayrollRow[];
  problems: RowNote[];
  skipped: RowNote[];
  /** In a file without IDs, names with no amount. Only the roster can tell a person from a heading. */
  bareNames: { row: number; name: string }[];
}

export const NO_AMOUNT = 'The net pay is empty or a spreadsheet error. Enter 0 to pay nothing.';
export const FURTHER_LINE = "The net pay is empty. Another row has this employee's.";
const EVERY_METHOD = '*';

const VOID = /\b(?:void|voided|reversed|cancell?ed|cancelad[oa]|anulad[oa])\b/;
const DOLLARS = /^(?:usd?|us dollars?|dollars?|dolar(?:es)?|)$/;

export interface PayrollTerms {
  style: AmountStyle;
  byName: boolean;
  /** Rows with another pay method are skipped. Without any, all are paid. */
  payMethods: string[] | undefined;
}

export const payMethodOf = ({ texts }: TableRow): string => texts.payMethod || '(empty)';

function whyNotPayable(line: TableRow, amountMinor: bigint, byName: boolean): string | undefined {
  const { status, currency } = line.texts;
  if (!line.employeeId && !byName) return 'The employee ID is empty.';
  if (amountMinor < 0n) {
    return `${moneyText(amountMinor, USD)} is a negative amount. Wages cannot be taken back here: remove the row, and the payment that it voids.`;
  }
  if (currency && !DOLLARS.test(plainWords(currency)))
    return `The currency is ${quoted(currency)}. Wages are paid in USD.`;
  const mark = status && VOID.test(plainWords(status)) ? status : line.voidMark;
  return mark && `The payment is marked ${quoted(mark)}. Remove the row.`;
}

/** Also gives the table's rows that are somebody's pay, whatever becomes of it. */
export function readPayrollRows(
  lines: TableRow[],
  { style, byName, payMethods }: PayrollTerms,
): PayrollRows & { paychecks: TableRow[] } {
  const result: PayrollRows = { rows: [], problems: [], skipped: [], bareNames: [] };
  const wantedMethods = payMethods?.includes(EVERY_METHOD) ? undefined : payMethods?.map(plainWords);
  const totals: TotalsRow[] = [];
  const paychecks: TableRow[] = [];
  const withoutAmount: TableRow[] = [];
  let sum: RunningSum = { minor: 0n, rounded: 0 };
  let isSumKnown = true;

  /** Someone may be called Suma. Such a row is a total only if it adds up the others, and has no ID but their count. */
  const isSumRow = ({ sumWord, employeeId }: TableRow, amountMinor: bigint): boolean =>
    sumWord !== undefined &&
    paychecks.length > 1 &&
    (!/\d/.test(employeeId) || employeeId === String(paychecks.length)) &&
    addsUpTo(amountMinor, sum);

  for (const line of lines) {
    const { row, employeeId, name, totalsLabel } = line;
    const note = (message: string): RowNote => noteOn(line, message);
    if (!cellText(line.value) && (totalsLabel ? !line.breaksTable : !line.fault)) {
      if (!totalsLabel) withoutAmount.push(line);
      continue;
    }
    const amount = line.fault ? { problem: line.fault } : readAmount(line.value, style);
    if ('problem' in amount) {
      isSumKnown = false;
      result.problems.push(note(amount.problem));
      continue;
    }
    const { amountMinor, isRounded } = amount;
    if (totalsLabel || (!employeeId && !name) || isSumRow(line, amountMinor)) {
      totals.push({ row, label: totalsLabel ?? line.sumWord, statedMinor: amountMinor, above: sum });
      continue;
    }
    sum = { minor: sum.minor + amountMinor, rounded: sum.rounded + Number(isRounded) };
    paychecks.push(line);
    const objection = whyNotPayable(line, amountMinor, byName);
    if (amountMinor === 0n) result.skipped.push(note('The net pay is zero.'));
    else if (wantedMethods && !wantedMethods.includes(plainWords(payMethodOf(line))))
      result.skipped.push(note(`The pay method is ${quoted(payMethodOf(line))}, which was not chosen.`));
    else if (objection) result.problems.push(note(objection));
    else result.rows.push({ row, employeeId, name: name || undefined, amountMinor });
  }

  // Registers give a check one line for each earning, and its net pay on only one of them.
  const whoIs = ({ employeeId, name }: TableRow): string => employeeId || name;
  const withAmount = new Set(withoutAmount.length > 0 ? paychecks.map(whoIs) : []);
  for (const line of withoutAmount) {
    if (withAmount.has(whoIs(line))) result.skipped.push(noteOn(line, FURTHER_LINE));
    else if (byName) result.bareNames.push({ row: line.row, name: line.name });
    else {
      isSumKnown = false;
      result.problems.push(noteOn(line, NO_AMOUNT));
    }
  }
  if (isSumKnown) result.problems = result.problems.concat(totalsProblems(totals, sum, paychecks.length));
  return { ...result, paychecks };
}
