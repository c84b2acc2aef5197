import { runCli } from '@wallet/testkit';
import { onPostgres, PATIENTLY, Scene } from '@wallet/testkit/vitest';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from '../../clock';
import { latestActions } from '../operator/desk';
import { acceptRate, rateStandings } from './operator';
import { RateTable } from './rateTable';
import { referenceOf } from './references';
import { recordSnapshots, SNAPSHOT_EVERY_MS, snapshotsSince } from './snapshots';

const DOWN = 'RATES_UNAVAILABLE';

/** A sandbox for each test, with a day of snapshots at the feed's first rates. */
function guarded() {
  const scene = new Scene({ fresh: true });
  let user;
  const fillDay = (rateAt: (age: number) => string, length = 96) =>
    recordSnapshots(
      scene.db,
      Array.from({ length }, (_, age) => ({
        at: later(scene.now(), -age * SNAPSHOT_EVERY_MS),
        table: new RateTable({ USD: '1', MXN: rateAt(age), EUR: '0.92', CAD: '1.36', GBP: '0.79' }),
      })),
    );
  beforeEach(async () => {
    await fillDay(() => '18');
    user = await scene.backstage.newUser({ usdMinor: 1000_00 });
  });
  const quote = async (toCurrency = 'MXN', backstage = scene.backstage) => {
    const body = { fromAccountId: user.mainAccountId, toCurrency, amountMinor: 10_00 };
    const answer = await backstage.attempt(user.token, 'POST /fx/quote', { body });
    return answer.outcome === 'OK' ? Number(answer.body.midRate) : answer.outcome;
  };
  const setRates = (rates) => scene.backstage.control('PUT /control/rates', { rates });
  const quoteAt = (MXN: string) => setRates({ MXN }).then(() => quote());
  return { scene, fillDay, quote, quoteAt, setRates };
}

describe('the rate guard', () => {
  const { scene, fillDay, quote, quoteAt, setRates } = guarded();

  test('never believes a stuck feed, however long, on any server', async () => {
    expect(await quoteAt('1800')).toBe(DOWN);
    for (const waitMs of [62 * MINUTE_MS, DAY_MS, 20 * DAY_MS]) {
      await scene.backstage.advance(waitMs);
      await scene.sandbox.runJobs();
      expect(await quote()).toBe(DOWN);
    }
    expect(await quote('MXN', (await scene.sandbox.anotherServer()).backstage)).toBe(DOWN);
    expect(await quote('EUR')).toBe(0.92);
    expect(await quoteAt('18.10')).toBe(18.1);
  });

  test('is moved by neither quick steps nor one tick', async () => {
    const steps = [];
    for (const rate of ['22', '27', '33', '41', '14', '18']) steps.push(await quoteAt(rate));
    expect(steps).toEqual([22, DOWN, DOWN, DOWN, 14, 18]);
  });

  test('takes a move of exactly the limit, and no more', async () => {
    await setRates({ MXN: '22.51', EUR: '0.68', CAD: '1.70' });
    expect([await quote('MXN'), await quote('EUR'), await quote('CAD')]).toEqual([DOWN, DOWN, 1.7]);
  });

  test('counts a zero, negative or missing rate as down for that currency alone', async () => {
    await setRates({ MXN: '0', EUR: '-0.92', CAD: null });
    expect(await Promise.all(['MXN', 'EUR', 'CAD', 'GBP'].map((code) => quote(code)))).toEqual([
      DOWN,
      DOWN,
      DOWN,
      0.79,
    ]);
    expect(await scene.sandbox.server.metrics.registry.metrics()).toContain('wallet_rates_down 3');
  });

  test('compares with the median of the last 96 snapshots', async () => {
    await scene.backstage.control('PUT /control/rates', { down: true });
    await scene.backstage.advance(10 * DAY_MS);
    await fillDay((age) => (age < 47 ? '22' : age < 96 ? '20' : '15'), 300);
    expect(await referenceOf(scene.db, 'MXN')).toBe(20_00000000n);
  });

  test('takes a snapshot every 15 minutes with no demand, of accepted rates only', async () => {
    await setRates({ MXN: '1800', EUR: '0.93' });
    const since = await scene.backstage.advance(SNAPSHOT_EVERY_MS);
    await expect
      .poll(async () => (await snapshotsSince(scene.db, later(since, -1000)))[0]?.table.perBase, PATIENTLY)
      .toEqual({ USD: '1', EUR: '0.93', CAD: '1.36', GBP: '0.79' });
  });

  test('guards a new currency from its first rate on', async () => {
    await scene.db.query("insert into currencies (code, decimals) values ('JPY', 0)");
    await scene.services.context.currencies.reload();
    await setRates({ JPY: '150' });
    const saver = await scene.backstage.newUser({ usdMinor: 100_01 });
    await saver.confirm(await saver.quote(100_01, 'JPY'));
    expect(await saver.balances()).toEqual({ USD: 0, JPY: 14_851 });
    await setRates({ JPY: '15000' });
    expect(await quote('JPY')).toBe(DOWN);
  });
});

onPostgres('the rates commands', () => {
  const { scene, quoteAt } = guarded();

  test('list the feed beside the references, and accept a level', async () => {
    const run = (...args) => runCli(['rates', ...args], { DATABASE_URL: scene.sandbox.storage.databaseUrl });
    await quoteAt('27');
    expect((await run('list')).stdout).toMatch(
      /MXN per USD\nFeed +27.00\nReference +18.00\nDifference +\+50.0%\nState +down/,
    );
    expect((await run('accept', 'mxn', '--reason', 'Devalued')).stdout).toBe(
      'Accepted 27.00 MXN per USD, in place of 18.00.\n',
    );
  });
});

describe('accepting a level', () => {
  const { scene, quoteAt } = guarded();

  test('starts the reference afresh, and is logged', async () => {
    expect(await quoteAt('30')).toBe(DOWN);
    expect((await rateStandings(scene.db)).standings).toContainEqual({
      code: 'MXN',
      offered: 30_00000000n,
      reference: 18_00000000n,
      accepted: false,
    });
    await acceptRate(scene.desk, 'MXN');
    expect([await quoteAt('30'), await quoteAt('18')]).toEqual([30, DOWN]);
    expect(await latestActions(scene.db, 1)).toMatchObject([{ reason: 'A test' }]);

    await expect(acceptRate(scene.desk, 'USD')).rejects.toThrow('not a currency with a rate');
    await scene.backstage.control('PUT /control/rates', { down: true });
    await scene.backstage.advance(2 * HOUR_MS);
    await expect(acceptRate(scene.desk, 'MXN')).rejects.toThrow('no recent rate');
    await acceptRate(scene.desk, 'MXN', 19_00000000n);
    expect(await referenceOf(scene.db, 'MXN')).toBe(19_00000000n);
  });
});
