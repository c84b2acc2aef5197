import { dayOf } from './calendar';
import { Payday } from './payday';
import type { Wallet } from './wallet';

export interface WageRow {
  wallet: Wallet;
  amountMinor: number;
}

/** A row that has taken its funding. */
export interface Wage extends WageRow {
  payDate: string;
  /** All of it, if the row was cancelled or sent back. */
  reversedMinor: number;
  creditedOn?: string;
}

const countsAsPaid = ({ amountMinor, reversedMinor }: Wage): boolean => reversedMinor < amountMinor;

export function isAlreadyPaid({ wallet, amountMinor }: WageRow, payDate: string): boolean {
  return wallet.wages.some(
    (wage) => countsAsPaid(wage) && wage.payDate === payDate && wage.amountMinor === amountMinor,
  );
}

export function whyWagesStop({ claim, wages }: Wallet): string | undefined {
  if (claim.released) return 'released';
  if (!claim.disputed || claim.kept) return undefined;
  return new Set(wages.filter(countsAsPaid).map(({ payDate }) => payDate)).size < 3 ? 'disputed' : undefined;
}

export function creditWage(wage: Wage, now: number): void {
  const { wallet, amountMinor } = wage;
  const spareMinor = wallet.main.balanceMinor;
  wage.creditedOn = dayOf(now);
  wallet.main.balanceMinor += amountMinor;
  wallet.record('payroll', amountMinor, 'USD');
  wallet.paydays.push(new Payday(wage, now, { spareMinor, collectedMinor: wallet.collectDebts() }));
}
