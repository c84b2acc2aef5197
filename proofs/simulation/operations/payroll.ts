import { reverseWage } from '@wallet/server/operator';
import { assertHas } from '../caller';
import type { Group } from '../group';
import { addBusinessDays, addDays, timeAt } from '../model/calendar';
import { pointed } from '../model/prices';
import { creditWage, isAlreadyPaid, type Wage, type WageRow, whyWagesStop } from '../model/wages';

const CREDITED_AT_HOUR = 5;

export interface PayrollFile {
  payDate: string;
  rows: WageRow[];
}

export interface ScheduledRun {
  id: string;
  payDate: string;
  wages: Wage[];
}

const sumOf = (rows: WageRow[]): number => rows.reduce((sum, row) => sum + row.amountMinor, 0);

/** A new file or the last one again, at times with a late row added. */
function anyFile({ random, caller, weather: { day }, lastFile, wallets }: Group): PayrollFile {
  const earlier = lastFile && lastFile.payDate >= day && random.percent(35) ? lastFile : undefined;
  // The cents make each amount unlike any paid lately, so only the earlier rows are repeats.
  const added = (earlier ? wallets.slice(0, random.between(0, 1)) : wallets).map((wallet) => ({
    wallet,
    amountMinor: random.between(0, 3) * 1000_00 + 100_00 + (caller.operations % 900_00),
  }));
  const payDate = earlier?.payDate ?? addDays(day, lastFile ? random.oneOf([0, 0, 1, 1, 4]) : 0);
  return { payDate, rows: [...(earlier?.rows ?? []), ...added] };
}

export async function runPayroll(group: Group): Promise<void> {
  const { caller, random, administrator, weather, stage } = group;
  const file = anyFile(group);
  const { payDate, rows } = file;
  const FILE_HAS_PROBLEMS = random.percent(5);
  const lines = rows.map(({ wallet, amountMinor }) => `${wallet.employeeId},${pointed(amountMinor, 2)}\n`);
  const review = await caller.read(administrator, 'POST /admin/api/imports', {
    query: { kind: 'payroll', payDate },
    body: `Employee ID,Net Pay\n${lines.join('')}${FILE_HAS_PROBLEMS ? 'X9,10.00\n' : ''}`,
  });
  caller.note('payroll reviewed', [payDate, lines]);

  const payable = rows.filter(({ wallet }) => !whyWagesStop(wallet));
  const unpaid = payable.filter((row) => !isAlreadyPaid(row, payDate));
  if (payable.length === 0) return;
  const allowDuplicate = unpaid.length < payable.length && random.percent(25);
  const paid = allowDuplicate ? payable : unpaid;
  // Runs that fall due together come in any order, which would change what plans take, so only one waits.
  const when = payDate > weather.day && !group.scheduledRun ? 'payDate' : 'now';
  const posted = await caller.write(
    administrator,
    'POST /admin/api/imports/{id}/commit',
    { params: { id: review.id }, body: { allowDuplicate, when } },
    { FILE_HAS_PROBLEMS, DUPLICATE_RUN: paid.length === 0 },
    'DUPLICATE_RUN',
  );
  if (!posted) return;
  assertHas(posted, { count: paid.length, totalMinor: sumOf(paid) });
  for (const { wallet } of rows.filter((row) => !payable.includes(row)))
    stage.tally.add(`wage: skipped, ${whyWagesStop(wallet)}`);
  const wages = paid.map((row): Wage => ({ ...row, payDate, reversedMinor: 0 }));
  for (const wage of wages) wage.wallet.wages.push(wage);
  if (when === 'payDate') group.scheduledRun = { id: posted.id, payDate, wages };
  else for (const wage of wages) creditWage(wage, weather.now);
  group.lastFile = file;
  group.lastRunId = posted.id;
}

export function creditScheduledRun(group: Group): void {
  const { weather, stage, scheduledRun: run } = group;
  if (!run || weather.now < timeAt(run.payDate, CREDITED_AT_HOUR)) return;
  group.scheduledRun = undefined;
  for (const wage of run.wages) {
    const stop = whyWagesStop(wage.wallet);
    stage.tally.add(stop ? 'wage: sent back to the funding' : 'wage: credited as scheduled');
    if (stop) wage.reversedMinor = wage.amountMinor;
    else creditWage(wage, weather.now);
  }
}

export async function cancelRun(group: Group): Promise<void> {
  const { caller, administrator, scheduledRun: run } = group;
  const id = run?.id ?? group.lastRunId;
  if (!id) return;
  const route = 'POST /admin/api/imports/{id}/cancel';
  if (!(await caller.write(administrator, route, { params: { id } }, { NOT_CANCELLABLE: !run })) || !run)
    return;
  for (const wage of run.wages) wage.reversedMinor = wage.amountMinor;
  group.scheduledRun = undefined;
  group.lastRunId = undefined;
}

export async function takeWageBack(group: Group): Promise<void> {
  const { caller, random, weather } = group;
  const wallet = group.anyWallet();
  const wage = random.oneOf(wallet.wages.slice(-3));
  if (!wage?.creditedOn) return;
  const { items } = await caller.read(wallet, 'GET /transactions', { query: { type: 'payroll', limit: 10 } });
  const isThisWage = (row: { amountMinor: number }): boolean => row.amountMinor === wage.amountMinor;
  const receipt = items.find((row) => !row.adjustment && isThisWage(row));
  if (!receipt || wallet.wages.filter(isThisWage).length > 1) return;

  const leftMinor = wage.amountMinor - wage.reversedMinor;
  const askedMinor = random.percent(30)
    ? undefined
    : group.amountUpTo(Math.min(leftMinor, wallet.main.balanceMinor));
  const amountMinor = askedMinor ?? leftMinor;
  const reversed = await caller.operate(
    'wage reverse',
    [wallet.email, wage.amountMinor, askedMinor],
    (desk) => reverseWage(desk, receipt.id, askedMinor === undefined ? undefined : BigInt(askedMinor)),
    {
      LIMIT: weather.day > addBusinessDays(wage.creditedOn, 5) || amountMinor > leftMinor || leftMinor === 0,
      INSUFFICIENT_FUNDS: amountMinor > wallet.main.balanceMinor,
    },
  );
  if (!reversed) return;
  wage.reversedMinor += amountMinor;
  wallet.main.balanceMinor -= amountMinor;
  wallet.record('payroll', amountMinor, 'USD');
}
