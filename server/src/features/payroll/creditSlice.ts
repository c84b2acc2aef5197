import type { Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import type { Command } from '../../ledger/moneyPath';
import { found } from '../../refusal';
import type { Context } from '../context';
import { administratorEmails, mailAdministrators } from '../employers/administratorMail';
import { WAGES_STOPPED, wasReleased } from '../employers/claims';
import { employerById } from '../employers/employers';
import { spellDate } from '../sheets/dates';
import { IN_BATCH } from './pacing';
import { dropSlice, lockSlice, shrinkSlice, type Slice } from './slices';
import { creditWages, returnToFunding, type RunTerms, sumOf, type Wage } from './steps';
import { changeOutcomes, employerActions, OUR_SIDE } from './tables';
import { dollars, firstFew } from './wording';

/** With twice as many, a payment to one of their wallets can wait over half a second. */
export const WAGE_SLICE_ROWS = 200;

type DueWage = Wage & { employeeId: string };
type Crediting = Command & { slice: Slice; run: RunTerms; wages: DueWage[] };

const rangeOf = ({ importId, rowNumbers }: Slice): unknown[] => [importId, rowNumbers[0], rowNumbers.at(-1)];

/** Why a scheduled row may no longer go to its wallet, by row. */
async function stoppedRows(tx: Queryable, slice: Slice): Promise<Map<number, string | null>> {
  const rows = await tx.query<{ rowNumber: number; cause: string | null }>(
    `select row_number as "rowNumber", case
       when ${wasReleased('wage', '$4')} then 'was released'
       when (select ${WAGES_STOPPED} from roster_entries as entry
             where employer_id = $4 and employee_key = wage.employee_key and claimed_by = wage.user_id) then 'is disputed'
     end as cause
     from import_rows as wage where ${IN_BATCH} and outcome = 'pay'`,
    [...rangeOf(slice), slice.employerId],
  );
  return new Map(rows.map(({ rowNumber, cause }) => [rowNumber, cause]));
}

function sendBack(
  books: Books,
  run: RunTerms,
  wages: (DueWage & { cause: string })[],
  administrators: string[],
): void {
  returnToFunding(books, run, sumOf(wages));
  for (const { rowNumber, cause } of wages) {
    const message = `The claim ${cause}, so this went back to your funding. The employee is not paid yet.`;
    books.write(changeOutcomes, { importId: run.id, rowNumber, outcome: 'returned', message });
  }
  const description = `Sent ${dollars(sumOf(wages))} of the run for ${spellDate(run.payDate)} back to the funding: the pay of ${firstFew(wages.map(({ employeeId }) => employeeId))}`;
  books.write(employerActions.insert, {
    employerId: run.employer.id,
    administratorEmail: OUR_SIDE,
    description,
    importId: run.id,
    createdAt: books.now,
  });
  mailAdministrators(books, administrators, `Some scheduled wages of ${run.employer.name} were not paid`, [
    `${description}. Their claims were released or are disputed.`,
    'Settle the claims and send the file again, which pays only them, or pay them another way.',
  ]);
}

/** Credits the wages of a slice whose wallets are free, and leaves the others in it. It waits for no wallet. */
export function defineCreditSlice({
  db,
  money,
}: Pick<Context, 'db' | 'money'>): (slice: Slice) => Promise<void> {
  const execute = money.define({
    wallets: ({ wages }: Crediting) => wages.map(({ userId }) => userId),
    takesFreeWallets: true,
    load(tx, commands: Crediting[]) {
      const { slice } = found(commands[0]);
      const isScheduled = slice.creditAt !== null;
      return Promise.all([
        lockSlice(tx, slice).then((rowNumbers) => new Set(rowNumbers)),
        isScheduled ? stoppedRows(tx, slice) : undefined,
        isScheduled ? administratorEmails(tx, slice.employerId) : [],
      ]);
    },
    decide({ slice, run, wages }, books, [left, causes, administrators]) {
      if (left.size === 0) return;
      const free = wages.filter(({ rowNumber, userId }) => books.holds(userId) && left.delete(rowNumber));
      const stopped = free.flatMap((wage) => {
        const cause = causes?.get(wage.rowNumber);
        return cause ? { ...wage, cause } : [];
      });
      creditWages(
        books,
        run,
        free.filter(({ rowNumber }) => !causes?.get(rowNumber)),
      );
      if (stopped.length > 0) sendBack(books, run, stopped, administrators);
      if (left.size === 0) books.write(dropSlice, slice);
      else books.write(shrinkSlice, { id: slice.id, rowNumbers: [...left] });
    },
  });

  return async (slice) => {
    const [employer, wages] = await Promise.all([
      employerById(db, slice.employerId),
      db.query<DueWage>(
        `select row_number as "rowNumber", user_id as "userId", amount_minor as "amountMinor", employee_id as "employeeId"
         from import_rows where ${IN_BATCH} and row_number = any ($4::integer[]) order by row_number`,
        [...rangeOf(slice), slice.rowNumbers],
      ),
    ]);
    const run = { id: slice.importId, employer, payDate: slice.payDate ?? '' };
    // With one actor for all, each list is one slice.
    (await execute({ actorId: OUR_SIDE, slice, run, wages })).unwrap();
  };
}
