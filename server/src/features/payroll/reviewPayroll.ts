import { employeeKey } from '@wallet/core/identifiers';
import type { Queryable } from '../../db/database';
import { indexBy } from '../../db/table';
import { WAGES_STOPPED } from '../employers/claims';
import type { PayrollRow } from '../sheets/payrollRows';
import type { FileReading } from '../sheets/readFile';
import {
  ALREADY_PAID,
  EarlierPayments,
  fingerprintOf,
  type Payment,
  paymentKey,
  similarRuns,
} from './earlierRuns';
import { matchNames } from './matchNames';
import { inBatches, visitInBatches } from './pacing';
import { type Payee, PayNotes } from './payNotes';
import type { Findings, ReviewRecord } from './reviewRecord';
import type { Outcome, Run } from './tables';

const SELECT_PAYEES = `
  select employee_key as "employeeKey", employee_id as "employeeId", name, claimed_by as "userId",
    disputed_at is not null as "isDisputed", ${WAGES_STOPPED} as "isStopped", recent.pay as "recentPay",
    case when recent.pay = '{}' then (select email from users where id = claimed_by) end as "newWalletEmail"
  from unnest($2::text[]) as key,
    lateral (select * from roster_entries where employer_id = $1 and employee_key = key limit 1) as entry,
    lateral (select array(
      select (amount_minor - reversed_minor)::text from paid_rows
      where user_id = entry.claimed_by and employer_id = $1 order by import_id desc limit 6
    ) offset 0) as recent (pay)`;

const WHY_NOT_PAID = {
  problem: 'This employee is not on the roster. Add them, or remove the row.',
  alreadyPaid: ALREADY_PAID,
  noWallet: 'No wallet yet. Pay this employee another way.',
  disputed:
    'Two people claim this entry. Keep or release the claim on the roster and send the file again, or pay another way.',
} satisfies Partial<Record<Outcome, string>>;

function outcomeOf(
  payment: Payment,
  payee: Payee | undefined,
  earlier: EarlierPayments,
): keyof typeof WHY_NOT_PAID | 'pay' {
  if (earlier.match(payment)) return 'alreadyPaid';
  if (!payee) {
    const paid = earlier.toReleasedWallets(payment.employeeKey);
    return paid.some(({ amountMinor }) => amountMinor === payment.amountMinor) ? 'alreadyPaid' : 'problem';
  }
  if (!payee.userId) return 'noWallet';
  return payee.isStopped ? 'disputed' : 'pay';
}

/** Holds a file's rows against the roster and earlier runs. */
export async function reviewPayroll(
  db: Queryable,
  run: Pick<Run, 'employerId' | 'payDate' | 'createdAt'>,
  { layout, content: file }: Required<FileReading<'payroll'>>,
  record: ReviewRecord,
): Promise<Findings> {
  const byName = layout.columnOf.employeeId === undefined;
  const content = byName ? await matchNames(db, run.employerId, file) : file;
  await record.addNotes(content);

  const fileRows: (PayrollRow & Payment)[] = [];
  await visitInBatches(content.rows, (row) =>
    fileRows.push(Object.assign(row, { employeeKey: employeeKey(row.employeeId) })),
  );
  const earlier = await EarlierPayments.load(db, run, fileRows);
  const notes = new PayNotes(earlier);
  const payable: Payment[] = [];

  for await (const batch of inBatches(fileRows)) {
    const found = await db.query<Payee>(SELECT_PAYEES, [run.employerId, batch.map((row) => row.employeeKey)]);
    const payees = indexBy(found, (payee) => payee.employeeKey);
    await record.add(
      batch.map((fileRow) => {
        const payee = payees.get(fileRow.employeeKey);
        const outcome = outcomeOf(fileRow, payee, earlier);
        if (outcome === 'pay') payable.push(fileRow);
        const remarks =
          outcome === 'pay' ? notes.onPayment(fileRow, payee as Payee) : [WHY_NOT_PAID[outcome]];
        return {
          rowNumber: fileRow.row,
          employeeId: payee?.employeeId ?? fileRow.employeeId,
          employeeKey: fileRow.employeeKey,
          name: payee ? payee.name : fileRow.name,
          amountMinor: fileRow.amountMinor,
          userId: payee?.isStopped ? null : payee?.userId,
          outcome,
          message: [...remarks, ...notes.misdirected(fileRow.row, fileRow.employeeKey)].join(' ') || null,
        };
      }),
    );
  }

  const fingerprint = fingerprintOf(fileRows.map(paymentKey));
  const similar = await similarRuns(db, { ...run, fingerprint }, payable, run.createdAt);
  const warnings = [...similar.slice(0, 1).map(({ reason }) => reason), ...file.warnings, ...notes.warnings];
  return { fingerprint, warnings, similar, unusual: notes.unusual, earlierRunCount: earlier.runCount };
}
