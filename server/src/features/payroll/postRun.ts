import { USD } from '@wallet/core/money';
import { atHour } from '../../calendar';
import type { Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import { Refusal } from '../../refusal';
import { WAGES_STOPPED } from '../employers/claims';
import { type EmployerRow, fundingLeft, requireContract } from '../employers/employers';
import { spellDate } from '../sheets/dates';
import { WAGE_SLICE_ROWS } from './creditSlice';
import { ALREADY_PAID, EarlierPayments, type Payment, similarRuns } from './earlierRuns';
import { batchesOf, IN_BATCH, visitInBatches } from './pacing';
import { cutIntoSlices } from './slices';
import { sumOf, takeFunding } from './steps';
import { changeOutcomes, type Run } from './tables';
import { countOf, dollars, firstFew, rowsText } from './wording';

const CREDIT_HOUR = 5;

export interface PostChoices {
  /** Also pay the rows that were paid before. It covers `allowSimilar`. */
  allowDuplicate?: boolean | undefined;
  allowSimilar?: boolean | undefined;
  when?: 'now' | 'payDate' | undefined;
  /** What a page's button said. The choices then cover only what that review showed, and nothing else is posted. */
  shownTotalMinor?: bigint | undefined;
}

interface RunRow extends Payment {
  rowNumber: number;
  employeeId: string;
  outcome: 'pay' | 'alreadyPaid';
  hasWallet: boolean;
  claimChange: string | null;
  isRepeat?: boolean;
}

export interface RunPlan {
  payments: RunRow[];
  /** Rows to pay at the review that another run has paid since. */
  overtaken: RunRow[];
  creditAt: Date | null;
  /** What the administrator confirmed, for the log. */
  confirmed: string;
}

const SELECT_ROWS = `
  select row_number as "rowNumber", outcome, reviewed.employee_id as "employeeId", reviewed.employee_key as "employeeKey",
    amount_minor as "amountMinor", user_id is not null as "hasWallet", case
      when entry.id is null then 'was removed'
      when entry.claimed_by is null then 'no longer has that wallet'
      when entry.claimed_by <> user_id then 'has another wallet'
      when ${WAGES_STOPPED} then 'has a disputed claim'
    end as "claimChange"
  from import_rows as reviewed left join lateral (
    select * from roster_entries where employer_id = $4 and employee_key = reviewed.employee_key limit 1
  ) as entry on true
  where ${IN_BATCH} and outcome in ('pay', 'alreadyPaid') order by row_number`;

export const creditTimeOf = (payDate: string): Date => atHour(payDate, CREDIT_HOUR);

const outdated = (change: string): Refusal =>
  new Refusal('REVIEW_OUTDATED', `${change}. Nothing was posted: review the file again.`);

function requireFunding(fundingMinor: bigint, totalMinor: bigint): void {
  if (fundingMinor >= totalMinor) return;
  const shortMinor = totalMinor - fundingMinor;
  throw new Refusal(
    'INSUFFICIENT_FUNDS',
    `Your funding is ${dollars(shortMinor)} short of this run's ${dollars(totalMinor)}. Nothing was posted.`,
    { shortMinor: Number(shortMinor), currency: USD.code },
  );
}

async function loadRows(tx: Queryable, run: Run): Promise<{ rows: RunRow[]; hasNewRun: boolean }> {
  const rows: RunRow[] = [];
  for await (const batch of batchesOf(tx, run.id))
    rows.push(...(await tx.query<RunRow>(SELECT_ROWS, [...batch, run.employerId])));
  const earlier = await EarlierPayments.load(tx, run, rows);
  await visitInBatches(rows, (row) => {
    row.isRepeat = !row.hasWallet || earlier.match(row);
  });
  return { rows, hasNewRun: earlier.runCount !== run.reading.earlierRunCount };
}

/** Checks a review again, under the employer's lock, and gives what to pay. It refuses the run whole, or not at all. */
export async function planRun(
  tx: Queryable,
  run: Run,
  employer: EmployerRow,
  choices: PostChoices,
  now: Date,
): Promise<RunPlan> {
  const { allowDuplicate, allowSimilar, shownTotalMinor } = choices;
  const isAsShown = shownTotalMinor !== undefined;
  requireContract(employer);
  const creditAt = choices.when === 'payDate' ? creditTimeOf(run.payDate) : null;
  if (creditAt && creditAt <= now)
    throw new Refusal('VALIDATION', 'The pay date has come, so this run cannot be scheduled. Post it now.', {
      field: 'when',
    });

  const { rows, hasNewRun } = await loadRows(tx, run);
  const payments = rows.filter(({ hasWallet, isRepeat }) => hasWallet && (allowDuplicate || !isRepeat));
  const overtaken = rows.filter(({ outcome, isRepeat }) => outcome === 'pay' && isRepeat);
  const hasRepeats = rows.some(({ isRepeat }) => isRepeat);
  if (isAsShown && (overtaken.length > 0 || (allowDuplicate && hasNewRun)))
    throw outdated('Another run for this pay date was posted after this review');
  if (payments.length === 0) {
    throw hasRepeats
      ? new Refusal('DUPLICATE_RUN')
      : new Refusal('FILE_HAS_PROBLEMS', 'There is nobody to pay: no row has both an amount and a wallet.');
  }
  const changed = payments.flatMap(({ employeeId, claimChange }) =>
    claimChange ? `${employeeId} ${claimChange}` : [],
  );
  if (changed.length > 0)
    throw outdated(`The roster has changed since the review: ${firstFew(changed, '; ')}`);
  const unpaidAgain = payments
    .filter(({ outcome }) => outcome === 'alreadyPaid')
    .map(({ rowNumber }) => rowNumber);
  if (unpaidAgain.length > 0 && !allowDuplicate)
    throw outdated(
      `An earlier payment has been cancelled or taken back since the review (${rowsText(unpaidAgain)})`,
    );
  if (isAsShown && sumOf(payments) !== shownTotalMinor)
    throw outdated(`The run now comes to ${dollars(sumOf(payments))}`);

  const similar = await similarRuns(
    tx,
    run,
    payments.filter(({ isRepeat }) => !isRepeat),
    now,
  );
  const unseen = similar.find(({ id }) => !run.reading.similar?.some((shown) => shown.id === id));
  if (unseen && isAsShown)
    throw outdated(`A similar run, for ${spellDate(unseen.payDate)}, was posted after this review`);
  if (similar[0] && !allowSimilar && !allowDuplicate)
    throw new Refusal('DUPLICATE_RUN', `${similar[0].reason} Confirm that this is a new pay period.`);
  requireFunding(await fundingLeft(tx, run.employerId), sumOf(payments));

  const paidAgain = payments.filter(({ isRepeat }) => isRepeat).length;
  const confirmed = [
    similar.length > 0 ? ', confirming a new pay period' : '',
    paidAgain > 0 ? `, choosing to pay ${countOf(paidAgain, 'row')} again` : '',
  ].join('');
  return { payments, overtaken: allowDuplicate ? [] : overtaken, creditAt, confirmed };
}

/** Takes the funding and fixes every row. No wallet is locked: the slices credit them. */
export function postRun(books: Books, run: Run, { payments, overtaken, creditAt }: RunPlan): void {
  const importId = run.id;
  takeFunding(books, run.employerId, sumOf(payments));
  for (const { rowNumber } of overtaken)
    books.write(changeOutcomes, { importId, rowNumber, outcome: 'alreadyPaid', message: ALREADY_PAID });
  for (const { rowNumber, outcome, isRepeat } of payments) {
    if (outcome === 'pay' && !isRepeat) continue;
    const message = isRepeat ? 'Paid again, by choice.' : null;
    books.write(changeOutcomes, { importId, rowNumber, outcome: 'pay', message });
  }
  const rowNumbers = payments.map(({ rowNumber }) => rowNumber);
  cutIntoSlices(books, { importId, rowNumbers, dueAt: creditAt }, WAGE_SLICE_ROWS);
}
