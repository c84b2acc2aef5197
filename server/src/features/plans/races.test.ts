import {
  atOnce,
  Backstage,
  newStorage,
  startSandboxProcess,
  TestSandbox,
  ledgerFaults,
  until,
} from '@wallet/testkit';
import { onPostgres } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test } from 'vitest';
import { addBusinessDays, atHour } from '../../calendar';
import { operatorDay } from '../../clock';
import { PlanScene } from './testing/planScene';

const accountNumber = (index) => `01234567${10 + index}`;

onPostgres('with two servers', () => {
  const scene = new PlanScene();

  /** Bills of USD 80 on autopay, whose moment comes when `start` is called. */
  async function dueTogether(planners, bills) {
    const other = await scene.sandbox.anotherServer();
    const dueDate = scene.inBusinessDays(8);
    const made = [];
    for (let index = 0; index < bills; index += 1) {
      const first = await planners[0].addPayee('us-comed', accountNumber(index));
      await scene.bill(first, 80_00, dueDate, true);
      for (const planner of planners) {
        const payee = await planner.samePayee(first);
        made.push({ payee, plan: await planner.autopay(payee) });
      }
    }
    const payDay = addBusinessDays(dueDate, -3);
    await scene.goTo(payDay, 8);
    async function start() {
      await scene.backstage.advanceTo(atHour(payDay, 9));
      const { jobs } = other.server.services.context;
      await Promise.all([scene.settle(), jobs.stop().then(() => jobs.start())]);
    }
    return { made, start, other };
  }

  test('a tap that races its own autopay pays once', async () => {
    const ana = await scene.planner(2000_00);
    const { made, start, other } = await dueTogether([ana], 12);
    const running = start();
    for (const [index, { payee }] of made.entries()) {
      const body = { payeeId: payee.id, accountId: ana.main, amountMinor: 80_00 };
      const { outcome } = await [scene, other][index % 2].backstage.attempt(
        ana.user.token,
        'POST /bills/pay',
        { body },
      );
      expect(['OK', 'DUPLICATE_PAYMENT']).toContain(outcome);
    }
    await running.then(() => scene.settle());
    expect(await ana.user.balances()).toEqual({ USD: 2000_00 - 12 * 80_00 });
  });

  test('of relatives whose autopay falls due together, one pays', async () => {
    const relatives = await atOnce(3, () => scene.planner(500_00));
    const { start } = await dueTogether(relatives, 4);
    await start();
    expect(await scene.backstage.payments()).toHaveLength(4);
  });

  test('nothing is paid once a pause is acknowledged', async () => {
    const ana = await scene.planner(2000_00);
    const { made, start } = await dueTogether([ana], 12);
    const running = start();
    const paused = [];
    for (const { plan } of made) paused.push(await ana.change(plan, { status: 'paused' }));
    await running.then(() => scene.settle());
    expect(await ana.billAmounts()).toHaveLength(paused.filter(({ lastRun }) => lastRun).length);
  });
});

onPostgres('a kill between a wage and its plans', () => {
  test.each([
    ['before the wage is noticed', 'arrivals', 'update'],
    ['while it is being noticed', 'paydays', 'insert'],
    ['while its plans are paying', 'plan_runs', 'insert'],
  ])('%s loses none and doubles none', { timeout: 180_000 }, async (_, table, write) => {
    const storage = await newStorage('employers');
    const backstage = new Backstage('', '');
    const { kill } = await startSandboxProcess(storage, backstage);
    onTestFinished(kill);
    const user = await backstage.newUser();
    const rent = await user.call('POST /sub-accounts', { body: { name: 'Rent', currency: 'USD' } });
    for (const share of [{ percent: 25 }, { amountMinor: 100_00 }])
      await user.call('POST /plans', { body: { kind: 'payday', toAccountId: rent.id, ...share } });

    // The server is stopped inside that very write, by a lock that this test holds.
    const db = await storage.open();
    await db.transaction((tx) =>
      tx.script(`
        create function stall() returns trigger language plpgsql as 'begin perform pg_advisory_xact_lock(9); return new; end';
        create trigger stall before ${write} on ${table} for each row execute function stall()`),
    );
    await db.transaction(async (tx) => {
      await tx.query('select pg_advisory_xact_lock(9)');
      const file = `Employee ID,Net Pay\n${user.employeeId},800.00\n`;
      await backstage.post({ kind: 'payroll', payDate: operatorDay(await backstage.now()) }, file);
      const stalled = `select pid from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
      const [{ pid }] = await until('the write is under way', () =>
        db.query(stalled).then((rows) => rows.length > 0 && rows),
      );
      await kill();
      // Its commit may have left with the write.
      await db.query('select pg_terminate_backend($1, 30000)', [pid]);
    });
    expect(await db.query('select from plan_runs')).toEqual([]);
    await db.close();

    const sandbox = await TestSandbox.start({ storage });
    onTestFinished(() => sandbox.close());
    Object.assign(backstage, { url: sandbox.url, standInUrl: sandbox.standInUrl });
    await until('the wage is shared', async () => {
      await sandbox.db.query('update plans set next_attempt_at = now()');
      return (await sandbox.db.query('select from arrivals union all select from paydays')).length === 0;
    });
    expect(await user.balances()).toEqual({ USD: 500_00, Rent: 300_00 });
    expect(await ledgerFaults(sandbox.db)).toEqual([]);
  });
});
