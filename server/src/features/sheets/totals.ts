import { moneyText, USD } from '@wallet/core/money';
import type { RowNote } from './tableRows';

const GRAND_TOTAL =
  /^(?:(?:grand|gran|company|report|payroll|overall) )?(?:total(?:s|es)?|summary)(?: general| gral)?$/;
const HEAD_COUNT = /\b(?:employees|empleados|records|registros|rows|checks|count)\b/;
/** How far back a subtotal of rounded rows may start, in totals rows. An exact one may start at any. */
const MAX_NESTED_TOTALS = 1000;

/** The people's rows so far, and how many of them were rounded to what the workbook shows. */
export interface RunningSum {
  minor: bigint;
  rounded: number;
}

export interface TotalsRow {
  row: number;
  label: string | undefined;
  statedMinor: bigint;
  above: RunningSum;
}

const NOTHING: RunningSum = { minor: 0n, rounded: 0 };
const distance = (one: bigint, other: bigint): bigint => (one > other ? one - other : other - one);

/** Each rounded row may put its total off by half a cent. */
export function addsUpTo(statedMinor: bigint, to: RunningSum, from = NOTHING): boolean {
  return distance(statedMinor, to.minor - from.minor) <= Math.ceil((to.rounded - from.rounded) / 2);
}

/** A totals row must be the sum of all rows, or a subtotal of the group that ends or starts at it. */
export function totalsProblems(totals: TotalsRow[], all: RunningSum, people: number): RowNote[] {
  const grandTotals = totals.filter(({ label }) => label && GRAND_TOTAL.test(label));
  const starts = [NOTHING, ...totals.map(({ above }) => above)];
  const exactStarts = new Set<bigint>();
  return totals.flatMap((total, index) => {
    const { row, label, statedMinor, above } = total;
    const [start = NOTHING, , next = all] = starts.slice(index, index + 3);
    exactStarts.add(start.minor);
    const mustCoverAll = totals.length === 1 || (grandTotals.length === 1 && grandTotals[0] === total);
    const isSubtotal = (): boolean =>
      exactStarts.has(above.minor - statedMinor) ||
      addsUpTo(statedMinor, next, above) ||
      (above.rounded > 0 &&
        starts
          .slice(Math.max(index - MAX_NESTED_TOTALS, 0), index + 1)
          .findLast((from) => addsUpTo(statedMinor, above, from)) !== undefined);
    const isHeadCount = label && HEAD_COUNT.test(label) && statedMinor === BigInt(people) * 100n;
    if (addsUpTo(statedMinor, all) || isHeadCount || (label && !mustCoverAll && isSubtotal())) return [];
    if (!label)
      return [{ row, message: 'The row names no employee, and its amount is not the total of all rows.' }];

    const actualMinor = mustCoverAll ? all.minor : above.minor - start.minor;
    const [stated, actual, gap] = [statedMinor, actualMinor, distance(statedMinor, actualMinor)].map(
      (minor) => moneyText(minor, USD),
    );
    return [
      { row, message: `The total ${stated} disagrees by ${gap} with the rows, which add up to ${actual}.` },
    ];
  });
}
