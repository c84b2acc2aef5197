import { moneyText, USD } from '@wallet/core/money';
import type { DecimalSeparator } from '@wallet/core/typedAmount';
import { amountStyleOf, readAmount } from './amounts';
import { cellText, plainWords, quoted } from './cells';
import { type TableRow, noteOn, type RowNote } from './lines';
import { visitInSlices } from './slices';

export interface PayrollRow {
  row: number;
  employeeId: string;
  name: string | undefined;
  amountMinor: bigint;
}

export interface PayrollRows {
  rows: PayrollRow[];
  problems: RowNote[];
  skipped: RowNote[];
}

interface TotalsRow {
  row: number;
  label: string | undefined;
  statedMinor: bigint;
  /** The sum of the people's rows above it. */
  aboveMinor: bigint;
}

const GRAND_TOTAL =
  /^(?:(?:grand|gran|company|report|payroll|overall) )?(?:total(?:s|es)?|summary)(?: general| gral)?$/;
const HEAD_COUNT = /\b(?:employees|empleados|records|registros|rows|checks|count)\b/;
const VOID = /\b(?:void|voided|reversed|cancell?ed|cancelad[oa]|anulad[oa])\b/;
const DOLLARS = /^(?:usd?|us dollars?|dollars?|dolar(?:es)?|)$/;

/** A totals row must be the sum of all rows, or a subtotal of the group that ends or starts at it. */
function totalsProblems(totals: TotalsRow[], sumMinor: bigint, people: number): RowNote[] {
  const grandTotals = totals.filter(({ label }) => label && GRAND_TOTAL.test(label));
  const groupStarts = new Set([0n]);
  return totals.flatMap((total, index) => {
    const { row, label, statedMinor, aboveMinor } = total;
    const mustCoverAll = totals.length === 1 || (grandTotals.length === 1 && grandTotals[0] === total);
    const belowMinor = (totals[index + 1]?.aboveMinor ?? sumMinor) - aboveMinor;
    const isSubtotal = groupStarts.has(aboveMinor - statedMinor) || (label && statedMinor === belowMinor);
    const isHeadCount = label && HEAD_COUNT.test(label) && statedMinor === BigInt(people) * 100n;
    groupStarts.add(aboveMinor);
    if (statedMinor === sumMinor || isHeadCount || (isSubtotal && label && !mustCoverAll)) return [];
    if (!label)
      return [{ row, message: 'The employee ID is empty, and the amount is not the total of all rows.' }];

    const actualMinor = mustCoverAll ? sumMinor : aboveMinor - (totals[index - 1]?.aboveMinor ?? 0n);
    const gapMinor = statedMinor > actualMinor ? statedMinor - actualMinor : actualMinor - statedMinor;
    const [stated, actual, gap] = [statedMinor, actualMinor, gapMinor].map((minor) => moneyText(minor, USD));
    return [
      { row, message: `The total ${stated} disagrees by ${gap} with the rows, which add up to ${actual}.` },
    ];
  });
}

function whyNotPayable(
  { employeeId, voidMark, texts: { status, currency } }: TableRow,
  amountMinor: bigint,
): string | undefined {
  if (!employeeId) return 'The employee ID is empty.';
  if (amountMinor < 0n) {
    return `${moneyText(amountMinor, USD)} is a negative amount. Wages cannot be taken back here: remove the row, and the payment that it voids.`;
  }
  if (currency && !DOLLARS.test(plainWords(currency)))
    return `The currency is ${quoted(currency)}. Wages are paid in USD.`;
  const mark = status && VOID.test(plainWords(status)) ? status : voidMark;
  return mark && `The payment is marked ${quoted(mark)}. Remove the row.`;
}

export async function readPayrollRows(
  lines: TableRow[],
  chosenMark?: DecimalSeparator,
): Promise<PayrollRows> {
  const style = chosenMark
    ? { mark: chosenMark, threeDecimals: true }
    : await amountStyleOf(lines.map(({ value }) => value));
  const result: PayrollRows = {
    rows: [],
    problems: [],
    skipped: [],
  };
  const totals: TotalsRow[] = [];
  let sumMinor = 0n;
  let people = 0;
  let isSumKnown = true;
  const withoutAmount: TableRow[] = [];

  await visitInSlices(lines, (line) => {
    const { row, employeeId, totalsLabel } = line;
    const note = (message: string): RowNote => noteOn(line, message);
    if (!cellText(line.value) && (totalsLabel ? !line.breaksTable : !line.fault)) {
      if (!totalsLabel) withoutAmount.push(line);
      return;
    }
    const amount = line.fault ? { problem: line.fault } : readAmount(line.value, style);
    if ('problem' in amount) {
      isSumKnown = false;
      result.problems.push(note(amount.problem));
      return;
    }
    const { amountMinor } = amount;
    if (totalsLabel || (!employeeId && !line.texts.name)) {
      totals.push({ row, label: totalsLabel, statedMinor: amountMinor, aboveMinor: sumMinor });
      return;
    }
    sumMinor += amountMinor;
    people += 1;
    const objection = whyNotPayable(line, amountMinor);
    if (amountMinor === 0n) result.skipped.push(note('The net pay is zero.'));
    else if (objection) result.problems.push(note(objection));
    else result.rows.push({ row, employeeId, name: line.texts.name || line.texts.lastName, amountMinor });
  });

  // Registers give a check one line for each earning, and its net pay on only one of them.
  const paidIds = new Set(withoutAmount.length > 0 ? result.rows.map(({ employeeId }) => employeeId) : []);
  for (const line of withoutAmount) {
    if (paidIds.has(line.employeeId)) {
      result.skipped.push(noteOn(line, "The net pay is empty. Another row has this employee's."));
    } else {
      isSumKnown = false;
      result.problems.push(
        noteOn(line, 'The net pay is empty or a spreadsheet error. Enter 0 to pay nothing.'),
      );
    }
  }
  if (isSumKnown) result.problems = result.problems.concat(totalsProblems(totals, sumMinor, people));
  return result;
}
