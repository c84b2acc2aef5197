import { moneyText, USD } from '@wallet/core/money';
import type { DecimalSeparator } from '@wallet/core/typedAmount';
import { amountStyleOf, readAmount } from './amounts';
import { cellText, plainWords, quoted } from './cells';
import { dateStyleOf, readDate, spellDate } from './dates';
import type { Line, RowNote } from './lines';
import { visitInSlices } from './slices';

export interface PayrollRow {
  row: number;
  employeeId: string;
  amountMinor: bigint;
}

export interface PayrollRows {
  rows: PayrollRow[];
  problems: RowNote[];
  skipped: RowNote[];
  warnings: string[];
}

interface TotalsRow {
  row: number;
  label: string | undefined;
  statedMinor: bigint;
  /** The sum of the people's rows above it. */
  aboveMinor: bigint;
}

const GRAND_TOTAL = /^(?:(?:grand|gran|company|report|payroll) )?total(?:s|es)?(?: general| gral)?$/;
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
  { employeeId, texts: { status, currency } }: Line,
  amountMinor: bigint,
): string | undefined {
  if (!employeeId) return 'The employee ID is empty.';
  if (amountMinor < 0n) {
    return `${moneyText(amountMinor, USD)} is a negative amount. Wages cannot be taken back here: remove the row, and the payment that it voids.`;
  }
  if (currency && !DOLLARS.test(plainWords(currency)))
    return `The currency is ${quoted(currency)}. Wages are paid in USD.`;
  return status && VOID.test(plainWords(status))
    ? `The payment is marked ${quoted(status)}. Remove the row.`
    : undefined;
}

/** A report over several pay dates, or last week's file, is an easy mistake to make. */
async function payDateWarnings(lines: Line[], payDate: string): Promise<string[]> {
  const texts = [...new Set(lines.map((line) => line.texts.payDate ?? ''))].slice(0, 1000);
  const { order, assumed } = await dateStyleOf(texts);
  const others = texts
    .filter((text) => !(assumed && readDate(text, 'dayFirst', '2099') === payDate))
    .flatMap((text) => readDate(text, order, '2099') ?? [])
    .filter((date) => date !== payDate);
  if (others.length === 0) return [];
  const listed = others.slice(0, 3).map(spellDate).join('; ') + (others.length > 3 ? ' and more' : '');
  return [`The file has rows dated ${listed}, but every row will be paid as wages of ${spellDate(payDate)}.`];
}

export async function readPayrollRows(
  lines: Line[],
  payDate: string,
  chosenMark?: DecimalSeparator,
): Promise<PayrollRows> {
  const style = chosenMark
    ? { mark: chosenMark, threeDecimals: true }
    : await amountStyleOf(lines.map(({ value }) => value));
  const result: PayrollRows = {
    rows: [],
    problems: [],
    skipped: [],
    warnings: await payDateWarnings(lines, payDate),
  };
  const totals: TotalsRow[] = [];
  let sumMinor = 0n;
  let people = 0;
  let isSumKnown = true;

  await visitInSlices(lines, (line) => {
    const { row, employeeId, totalsLabel } = line;
    const note = (message: string): RowNote => ({ row, employeeId: employeeId || undefined, message });
    if (totalsLabel && !cellText(line.value) && !line.breaksTable) return;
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
    else result.rows.push({ row, employeeId, amountMinor });
  });

  if (isSumKnown) result.problems = result.problems.concat(totalsProblems(totals, sumMinor, people));
  return result;
}
