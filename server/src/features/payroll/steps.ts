import { USD } from '@wallet/core/money';
import type { Books } from '../../ledger/books';
import type { EntryLine } from '../../ledger/postings';
import type { TransactionRow } from '../../ledger/transactions';
import type { EmployerRow } from '../employers/employers';
import { moneyOf } from '../messages/kinds';
import { tell } from '../messages/tell';
import { wages } from './messages';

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

/** Credits wages of one run to their main accounts, in one entry, and tells each worker. */
export function creditWages(books: Books, run: RunTerms, due: Wage[]): TransactionRow[] {
  const { employer, payDate } = run;
  const lines: EntryLine[] = [
    { house: 'employer_funding', employerId: employer.id, currency: USD.code, amountMinor: -sumOf(due) },
  ];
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
  return credited;
}
