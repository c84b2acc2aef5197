import { shortReference } from '@wallet/core/identifiers';
import { USD } from '@wallet/core/money';
import { addBusinessDays } from '../../calendar';
import { operatorDay } from '../../clock';
import { tableWriter } from '../../db/table';
import { adjust } from '../../ledger/adjustments';
import type { Books } from '../../ledger/books';
import type { TransactionRow } from '../../ledger/transactions';
import { found, Refusal } from '../../refusal';
import { moneyOf } from '../messages/kinds';
import { tell } from '../messages/tell';
import { type Desk, logInBooks, withMoneyPath } from '../operator/desk';
import { transactionByReference } from '../operator/references';
import { spellDate } from '../sheets/dates';
import { wageReversed } from './messages';
import { rowOfWage } from './steps';
import { countReturned, employerActions, OUR_SIDE } from './tables';
import { dollars } from './wording';

const REVERSIBLE_BUSINESS_DAYS = 5;

interface PaidRow {
  importId: string;
  rowNumber: number;
  employeeId: string;
  reversedMinor: bigint;
}

/** A row that is wholly reversed no longer counts as paid. */
const markReversed = tableWriter<PaidRow>(
  'import_rows',
  `update import_rows as wage set reversed_minor = given.minor, message = given.message,
     outcome = case when given.minor = amount_minor then 'reversed' else outcome end
   from unnest($1::uuid[], $2::integer[], $3::bigint[], $4::text[]) as given (import_id, row_number, minor, message)
   where (wage.import_id, wage.row_number) = (given.import_id, given.row_number)`,
  (rows) => [
    rows.map(({ importId }) => importId),
    rows.map(({ rowNumber }) => rowNumber),
    rows.map(({ reversedMinor }) => reversedMinor),
    rows.map(
      ({ reversedMinor }) => `${dollars(reversedMinor)} was taken back, and returned to your funding.`,
    ),
  ],
);

function amountToReverse(books: Books, wage: TransactionRow, row: PaidRow, askedMinor?: bigint): bigint {
  const lastDay = addBusinessDays(operatorDay(wage.createdAt), REVERSIBLE_BUSINESS_DAYS);
  if (operatorDay(books.now) > lastDay)
    throw new Refusal(
      'LIMIT',
      `A wage can be taken back for five business days. This one could until ${spellDate(lastDay)}.`,
    );
  const leftMinor = wage.amountMinor - row.reversedMinor;
  const amountMinor = askedMinor ?? leftMinor;
  if (leftMinor === 0n) throw new Refusal('LIMIT', 'This wage has already been taken back.');
  if (amountMinor <= 0n || amountMinor > leftMinor)
    throw new Refusal('LIMIT', `Up to ${dollars(leftMinor)} of this wage can be taken back.`);
  const { balanceMinor } = books.balanceIn(wage.userId, USD.code);
  if (amountMinor > balanceMinor) {
    throw new Refusal(
      'INSUFFICIENT_FUNDS',
      `The main account has only ${dollars(balanceMinor)}, so nothing was taken back. Give an amount up to that.`,
    );
  }
  return amountMinor;
}

/** Takes back a wage, or part of it, to its employer's funding. The worker is told the desk's reason. */
export async function reverseWage(desk: Desk, reference: string, askedMinor?: bigint): Promise<string> {
  const wage = await transactionByReference(desk.db, reference);
  const { userId, counterpartyId: employerId } = wage;
  if (wage.type !== 'payroll' || wage.adjustment || !employerId)
    throw new Refusal('VALIDATION', `${reference} is not a wage.`);
  const reason = desk.reason ?? '';

  function reverse(books: Books, row: PaidRow, employerId: string): string {
    const amountMinor = amountToReverse(books, wage, row, askedMinor);
    const reversal = adjust(books, {
      adjustment: 'wageReversal',
      corrects: wage,
      account: books.balanceIn(userId, USD.code),
      amountMinor: -amountMinor,
      house: { house: 'employer_funding', employerId },
      note: reason,
    });
    const employer = wage.details.counterpartyName ?? '';
    tell(books, wageReversed, {
      userId,
      about: { transactionId: reversal.id },
      facts: { ...moneyOf(reversal), employer, paidAt: wage.createdAt.toISOString(), reason },
    });
    books.write(markReversed, { ...row, reversedMinor: row.reversedMinor + amountMinor });
    books.write(countReturned, { id: row.importId, amountMinor });
    books.write(employerActions.insert, {
      employerId,
      administratorEmail: OUR_SIDE,
      description: `Took back ${dollars(amountMinor)} of the pay of ${row.employeeId}, to the funding`,
      importId: row.importId,
      createdAt: books.now,
    });
    return logInBooks(desk, books, {
      subjectId: userId,
      description: `Took back ${dollars(amountMinor)} of wage ${shortReference(wage.id)}, to the funding of ${employer}`,
    });
  }

  const reply = await withMoneyPath(desk, (money) =>
    money.define({
      load: (tx) =>
        tx.query<PaidRow>(
          `select import_id as "importId", row_number as "rowNumber", employee_id as "employeeId",
             reversed_minor as "reversedMinor" from import_rows where import_id = $1 and row_number = $2`,
          rowOfWage(wage),
        ),
      decide: (_command, books, [row]) => reverse(books, found(row), employerId),
    })({ actorId: userId }),
  );
  return reply.unwrap();
}
