import { maskEmail } from '@wallet/core/identifiers';
import { quoted } from '../sheets/cells';
import { nameWords } from '../sheets/names';
import type { PayrollRow } from '../sheets/payrollRows';
import { type EarlierPayments, paymentKey } from './earlierRuns';
import type { Reading } from './tables';
import { dollars, rowsText } from './wording';

const UNUSUAL_TIMES = 3n;
const UNUSUAL_ABOVE_MINOR = 500_00n;
const UNUSUAL_ROWS_KEPT = 10;

/** A roster entry, as a row of a payroll needs it. */
export interface Payee {
  employeeKey: string;
  employeeId: string;
  name: string | null;
  userId: string | null;
  isDisputed: boolean;
  isStopped: boolean;
  /** This employer's last six payments to the wallet, in minor units. */
  recentPay: string[];
  /** The wallet's address, if there are none. */
  newWalletEmail: string | null;
}

/** What an administrator should look at in a row that will be paid, and how the review sums those rows up. */
const CAUTIONS = {
  unusual: (rows: string) => `Some pay is more than three times that employee's usual (${rows}).`,
  otherName: (rows: string) =>
    `The name in the file is not the roster's for that ID (${rows}). The person on the roster is paid.`,
  paidBefore: (rows: string) =>
    `Some employees were already paid for this pay date (${rows}). These amounts come on top; they do not correct the earlier ones.`,
  misdirected: (rows: string) =>
    `Pay for this date went to a wallet whose claim was later released (${rows}). It does not count as paid to the employee.`,
  equal: (rows: string) => `Some rows give one employee the same amount again (${rows}). Each is paid.`,
  twice: (rows: string) =>
    `Some employees are in the file more than once, with different amounts (${rows}). Each is paid.`,
};

type Caution = keyof typeof CAUTIONS;

/** Two names with no word in common: the ID is mistyped, or its column is not the employee's. */
function areStrangers(one: string, other: string | null): boolean {
  if (!one || !other || one === other) return false;
  const words = new Set(nameWords(one));
  return !nameWords(other).some((word) => word.length > 1 && words.has(word));
}

/** The median, if the amount is far above it. */
function usualPayBelow(amountMinor: bigint, recentPay: string[]): bigint | undefined {
  if (amountMinor <= UNUSUAL_ABOVE_MINOR || recentPay.length === 0) return undefined;
  const sorted = recentPay.map(BigInt).sort((one, other) => Number(one - other));
  const twiceMedian = (sorted[(sorted.length - 1) >> 1] ?? 0n) + (sorted[sorted.length >> 1] ?? 0n);
  const isUnusual =
    2n * amountMinor > UNUSUAL_TIMES * twiceMedian && 2n * (amountMinor - UNUSUAL_ABOVE_MINOR) >= twiceMedian;
  return isUnusual ? twiceMedian / 2n : undefined;
}

/** Writes the notes on a payroll's rows, in the file's order, and keeps count of them. */
export class PayNotes {
  private readonly cautioned = new Map<Caution, number[]>();
  private readonly unusualRows: string[] = [];
  private readonly firstWithPayment = new Map<string, number>();
  private readonly firstWithEmployee = new Map<string, number>();

  constructor(private readonly earlier: EarlierPayments) {}

  get warnings(): string[] {
    return [...this.cautioned].map(([caution, rows]) => CAUTIONS[caution](rowsText(rows)));
  }

  get unusual(): Reading['unusual'] {
    const count = this.cautioned.get('unusual')?.length;
    return count ? { count, first: this.unusualRows } : undefined;
  }

  /** Where this employee's pay for the date went, if to a wallet that was released. */
  misdirected(row: number, employeeKey: string): string[] {
    const payments = this.earlier.toReleasedWallets(employeeKey);
    if (payments.length > 0) this.caution('misdirected', row);
    return payments.map(
      ({ amountMinor, releasedEmail }) =>
        `${dollars(amountMinor)} for this pay date went to the released wallet of ${maskEmail(releasedEmail ?? '')}.`,
    );
  }

  onPayment({ row, name = '', amountMinor }: PayrollRow, payee: Payee): string[] {
    const { employeeKey, newWalletEmail } = payee;
    const notes: string[] = [];
    const note = (caution: Caution, text: string): void => {
      notes.push(text);
      this.caution(caution, row);
    };
    const usualMinor = usualPayBelow(amountMinor, payee.recentPay);
    if (usualMinor !== undefined) {
      note('unusual', `Far above the usual ${dollars(usualMinor)}.`);
      if (this.unusualRows.length < UNUSUAL_ROWS_KEPT) {
        const who = [payee.employeeId, payee.name].filter(Boolean).join(' ');
        this.unusualRows.push(`Row ${row}, ${who}: ${dollars(amountMinor)}, usually ${dollars(usualMinor)}`);
      }
    }
    if (areStrangers(name, payee.name)) note('otherName', `The file names ${quoted(name)}.`);
    const paidMinor = this.earlier.paidTo(employeeKey);
    if (paidMinor > 0n) note('paidBefore', `On top of ${dollars(paidMinor)} already paid for this pay date.`);

    const payment = paymentKey({ employeeKey, amountMinor });
    const [equalRow, otherRow] = [
      this.firstWithPayment.get(payment),
      this.firstWithEmployee.get(employeeKey),
    ];
    if (equalRow) note('equal', `Equal to row ${equalRow}; each is a payment of its own.`);
    else if (otherRow) note('twice', `Row ${otherRow} pays this employee another amount; both are paid.`);
    if (!equalRow) this.firstWithPayment.set(payment, row);
    if (!otherRow) this.firstWithEmployee.set(employeeKey, row);

    if (payee.isDisputed)
      notes.push('The claim is disputed. This is still paid to the same wallet as before.');
    if (newWalletEmail) notes.push(`First payment to the wallet of ${maskEmail(newWalletEmail)}.`);
    return notes;
  }

  private caution(caution: Caution, row: number): void {
    const rows = this.cautioned.get(caution) ?? [];
    this.cautioned.set(caution, rows);
    rows.push(row);
  }
}
