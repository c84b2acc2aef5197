import { assertHas } from '../caller';
import type { Group, Run } from '../group';
import { pointed } from '../model/prices';

/** Sends a new file or the last one again, at times with a late row or a stranger's row added. */
export async function runPayroll(group: Group): Promise<void> {
  const { caller, random, administrator, weather, lastRun } = group;
  const earlier = lastRun?.payDate === weather.day && random.percent(35) ? lastRun.rows : [];
  const newcomers = earlier.length > 0 ? group.wallets.slice(0, random.between(0, 1)) : group.wallets;
  // The cents make each amount unlike any paid lately, so only the rows of `earlier` are repeats.
  const added = newcomers.map((wallet) => ({
    wallet,
    amountMinor: random.between(0, 3) * 1000_00 + 1 + (caller.operations % 1000_00),
  }));
  const run: Run = { payDate: weather.day, rows: [...earlier, ...added] };
  const FILE_HAS_PROBLEMS = random.percent(5);
  const lines = run.rows.map(
    ({ wallet, amountMinor }) => `${wallet.employeeId},${pointed(amountMinor, 2)}\n`,
  );
  const review = await caller.read(administrator, 'POST /admin/api/imports', {
    query: { kind: 'payroll', payDate: run.payDate },
    body: `Employee ID,Net Pay\n${lines.join('')}${FILE_HAS_PROBLEMS ? 'X9,10.00\n' : ''}`,
  });

  const allowDuplicate = earlier.length > 0 && random.percent(25);
  const paid = allowDuplicate ? run.rows : added;
  const posted = await caller.write(
    administrator,
    'POST /admin/api/imports/{id}/commit',
    { params: { id: review.id }, body: { allowDuplicate } },
    { FILE_HAS_PROBLEMS, DUPLICATE_RUN: paid.length === 0 },
    'DUPLICATE_RUN',
  );
  if (!posted) return;
  assertHas(posted, { count: paid.length, totalMinor: paid.reduce((sum, row) => sum + row.amountMinor, 0) });
  for (const { wallet, amountMinor } of paid) {
    wallet.main.balanceMinor += amountMinor;
    wallet.record('payroll', amountMinor, 'USD');
  }
  group.lastRun = run;
}
