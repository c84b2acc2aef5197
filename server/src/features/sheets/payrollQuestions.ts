import { type AmountStyle, looksLikeAmount, readAmount } from './amounts';
import { type Cell, cellText, columnLetter, plainWords, quoted } from './cells';
import type { Layout } from './layout';
import { payMethodOf } from './payrollRows';
import type { TableRow } from './tableRows';

const MAX_PAY_METHODS = 20;
const METHOD_HEADING = /method|metodo|forma|medio/;
const PAY_METHOD =
  /\b(?:che(?:ck|que)|paper|deposit|deposito|dd|ach|eft|wire|bank|card|paycard|wallet|cash|efectivo|tarjeta|transfer|transferencia)\b/;

export const columnName = ({ columns }: Layout, index: number): string =>
  `${columnLetter(index)} ${quoted(columns[index]?.heading ?? '')}`;

function differs(other: Cell, paid: Cell, style: AmountStyle): boolean {
  // A payment by direct deposit has a check amount of zero.
  if (cellText(other) === cellText(paid) || !/[1-9]/.test(cellText(other)) || !looksLikeAmount(other))
    return false;
  const [otherMinor, paidMinor] = [other, paid]
    .map((cell) => readAmount(cell, style))
    .map((amount) => ('problem' in amount ? undefined : amount.amountMinor));
  return otherMinor !== paidMinor && otherMinor !== 0n;
}

/** Says where a column such as "Check Amount" first differs from the one that would be paid. */
export function differingAmounts(
  layout: Layout,
  paychecks: TableRow[],
  style: AmountStyle,
): string | undefined {
  for (const { row, value, otherAmounts = [] } of paychecks) {
    const other = otherAmounts.find(({ cell }) => differs(cell, value, style));
    if (other)
      return `Column ${columnName(layout, other.column)} differs from column ${columnName(layout, layout.columnOf.netPay ?? 0)}, first in row ${row} (${quoted(cellText(other.cell))} against ${quoted(cellText(value))}).`;
  }
  return undefined;
}

/** The values of a column of pay methods. A "Pay Type" of regular and overtime is no such column. */
export function payMethodsIn({ columns, columnOf: { payMethod } }: Layout, paychecks: TableRow[]): string[] {
  if (payMethod === undefined) return [];
  const written = [...new Set(paychecks.map(payMethodOf))];
  const methods = new Map(written.map((method) => [plainWords(method), method.slice(0, 120)]));
  const isOfMethods =
    METHOD_HEADING.test(plainWords(columns[payMethod]?.heading ?? '')) ||
    [...methods.keys()].some((method) => PAY_METHOD.test(method));
  return isOfMethods ? [...methods.values()].slice(0, MAX_PAY_METHODS) : [];
}
