import { USD } from '@wallet/core/money';
import type { Books } from '../../ledger/books';
import type { EntryLine } from '../../ledger/postings';
import type { TransactionRow } from '../../ledger/transactions';
import type { EmployerRow } from '../employers/employers';
import { moneyOf } from '../messages/kinds';
import { tell } from '../messages/tell';
import { wages } from './messages';
import { countReturned } from './tables';

export interface RunTerms {
  id: string;
  employer: Pick<EmployerRow, 'id' | 'name'>;
  payDate: string;
}

export interface Wage {
  rowNumber: number;
  userId: string;
  amountMinor: bigint;
}

export const sumOf = (rows: Pick<Wage, 'amountMinor'>[]): bigint =>
  rows.reduce((sum, { amountMinor }) => sum + amountMinor, 0n);

/** Moves funding to the wages that are due, or back if the amount is negative. */
export function takeFunding(books: Books, employerId: string, amountMinor: bigint): void {
  books.post([
    { house: 'employer_funding', employerId, currency: USD.code, amountMinor: -amountMinor },
    { house: 'wages_due', currency: USD.code, amountMinor },
  ]);
}

export function returnToFunding(books: Books, run: RunTerms, amountMinor: bigint): void {
  takeFunding(books, run.employer.id, -amountMinor);
  books.write(countReturned, { id: run.id, amountMinor });
}

/** A wage's key names the run and the row that it pays. */
export function rowOfWage({ idempotencyKey }: TransactionRow): [importId: string, rowNumber: number] {
  const [importId = '', rowNumber] = idempotencyKey.split(':');
  return [importId, Number(rowNumber)];
}

/** Credits due wages of one run to their main accounts, in one entry, and tells each worker. */
export function creditWages(books: Books, run: RunTerms, due: Wage[]): void {
  const { employer, payDate } = run;
  const lines: EntryLine[] = [{ house: 'wages_due', currency: USD.code, amountMinor: -sumOf(due) }];
  const details = { counterpartyName: employer.name, payDate };
  const credited = due.map(({ userId, amountMinor, rowNumber }) => {
    const account = books.balanceIn(userId, USD.code);
    const wage = books.draft({
      userId,
      type: 'payroll',
      creditAccountId: account.id,
      amountMinor,
      currency: USD.code,
      counterpartyId: employer.id,
      idempotencyKey: `${run.id}:${rowNumber}`,
      details,
    });
    lines.push({ account, transactionId: wage.id, amountMinor });
    tell(books, wages, {
      userId,
      about: { transactionId: wage.id },
      facts: { ...moneyOf(wage), employer: employer.name, payDate },
    });
    return wage;
  });
  books.post(lines, credited);
}
