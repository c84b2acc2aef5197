import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { operatorDay } from '@wallet/server/basics';
import { atOnce, type Client, ledgerFaults, until, type User } from '@wallet/testkit';
import { type Figure, timeMs, type Trouble, waitsDuring } from './figures';
import { type Site, transfer, WAGES } from './site';

/** Fewer than a slice has, so that the employees' wallets are in each. */
const ROWS_BETWEEN = 300;
const WAGES_CREDITED = `transactions where type = 'payroll'`;

/** Gives the review of a run that pays new wallets, and the employees again and again among them. */
async function reviewRun(
  site: Site,
  clerk: Client,
  rows: number,
  employees: User[],
): Promise<{ id: string }> {
  await site.db.query(
    `with wallets as (
       insert into users (id, email, created_at)
       select gen_random_uuid(), n || '@staff.example', now() from generate_series(1, $1::integer) as n returning id, email)
     insert into roster_entries (id, employer_id, employee_id, employee_key, dob, claimed_by)
     select id, (select id from employers), key, key, '1990-01-02', id
     from wallets, concat('W', split_part(email, '@', 1)) as key`,
    [rows],
  );
  await site.db.query('analyze');
  const lines = Array.from({ length: rows }, (_, row) => {
    const employeeId = employees[row % ROWS_BETWEEN]?.employeeId ?? `W${row}`;
    return `${employeeId},${100 + Math.floor(row / ROWS_BETWEEN)}.50`;
  });
  const query = { kind: 'payroll', payDate: operatorDay(new Date()) };
  return clerk.call('POST /admin/api/imports', { query, body: ['Employee ID,Net Pay', ...lines].join('\n') });
}

function post(clerk: Client, params: { id: string }): Promise<unknown> {
  return clerk.call('POST /admin/api/imports/{id}/commit', { params, body: { allowDuplicate: true } });
}

const bigRun: Trouble = {
  alone: true,
  async run(site, sized) {
    const server = await site.serve();
    const newUser = (): Promise<User> => server.backstage.newUser(WAGES);
    const [employee, outsider, clerk] = [
      await newUser(),
      await newUser(),
      await server.backstage.administrator(),
    ];
    const colleague = await newUser();
    const review = await reviewRun(site, clerk, sized(100_000), [employee, colleague]);
    const [employeeBuys, outsiderBuys] = [
      await site.tillFor(employee, server),
      await site.tillFor(outsider, server),
    ];
    const acts = {
      "An employee's approval": employeeBuys,
      "An employee's freeze": () => colleague.call('PATCH /card', { body: { status: 'frozen' } }),
      'A transfer to an employee': transfer(outsider, employee),
      "That sender's approval": outsiderBuys,
    };
    return waitsDuring(acts, 500, () => post(clerk, review));
  },
};

async function auditedUntil(site: Site, isDone: () => Promise<boolean>): Promise<void> {
  await until('the run is finished', async () => {
    assert.deepEqual(await ledgerFaults(site.db), []);
    return isDone();
  });
}

/** One of two servers posts a run, and is frozen while it holds an employee's wallet. It is then left so, or killed. */
function interruptedRun(end: 'frozen' | 'killed'): Trouble {
  return {
    alone: true,
    async run(site, sized): Promise<Figure[]> {
      const [doomed, other] = await Promise.all([site.serve({ PGAPPNAME: 'doomed' }), site.serve()]);
      const [employee, clerk] = [
        await doomed.backstage.newUser(WAGES),
        await doomed.backstage.administrator(),
      ];
      const rows = Math.max(sized(10_000), 6000);
      const review = await reviewRun(site, clerk, rows, [employee]);
      const approve = await site.tillFor(employee, other);
      await approve();
      const calmMs = Math.max(...(await atOnce(3, () => timeMs(approve))));
      const creditedBefore = await site.count(WAGES_CREDITED);

      post(clerk, review).catch(() => undefined);
      const holdsWallet = `users join pg_stat_activity on backend_xid = users.xmax
        where id = '${employee.id}' and application_name = 'doomed' and state = 'idle in transaction'`;
      const freeze = async (): Promise<boolean> => {
        process.kill(doomed.pid, 'SIGSTOP');
        const stillHolds = (): Promise<number> => sleep(50).then(() => site.count(holdsWallet));
        // A statement that was already on its way may yet end the transaction.
        if ((await site.count(holdsWallet)) && (await stillHolds())) return true;
        process.kill(doomed.pid, 'SIGCONT');
        return false;
      };
      await until('the server is caught holding the wallet', freeze, { everyMs: 5, withinMs: 30_000 });
      if (end === 'killed') await doomed.kill();
      const [waitedMs] = await Promise.all([
        timeMs(approve),
        auditedUntil(site, async () => (await site.count('import_slices')) === 0),
      ]);
      if (end === 'frozen') {
        process.kill(doomed.pid, 'SIGCONT');
        await employee.balances();
      }
      const credited = (await site.count(WAGES_CREDITED)) - creditedBefore;
      return [
        { what: 'An approval on the other server, ms', undisturbed: calmMs, troubled: waitedMs, must: 5000 },
        { what: 'Rows credited', undisturbed: rows, troubled: String(credited), must: String(rows) },
      ];
    },
  };
}

export const PAYDAY: Record<string, Trouble> = {
  'big-run': bigRun,
  'frozen-server': interruptedRun('frozen'),
  'killed-run': interruptedRun('killed'),
};
