import { USD } from '@wallet/core/money';
import { Scene } from '@wallet/testkit/vitest';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from '../../clock';
import { HeldRates } from './heldRates';
import { LiveRates } from './liveRates';
import { RateHistory } from './rateHistory';
import { RateTable } from './rateTable';
import { recordSnapshots, snapshotTaker } from './snapshots';

const MXN = { code: 'MXN', decimals: 2 };
const scene = new Scene();
let user;
beforeAll(async () => {
  user = await scene.backstage.newUser({ usdMinor: 1000_00 });
  await user.quote(1_00);
});

let daysUsed = 0;

/** One server's rates on a feed and a clock of the test's own, a day after those of the last test. */
function ownRates(rules = {}) {
  const { context } = scene.services;
  daysUsed += 1;
  let now = new Date((Math.ceil(Date.now() / DAY_MS) + 400 + daysUsed) * DAY_MS);
  const feed = { MXN: '18', stampedAt: undefined };
  const fetchRates = vi.fn(async () => ({
    stampedAt: feed.stampedAt ?? now,
    perBase: { USD: '1', MXN: feed.MXN },
  }));
  const own = {
    ...context,
    clock: { now: () => now },
    providers: { rates: { fetchRates } },
    settings: { rates: { ...context.settings.rates, ...rules } },
  };
  const rates = new LiveRates(own);
  const held = new HeldRates(own, rates);
  const wait = (seconds: number) => (now = later(now, seconds * 1000));
  const forPlan = async (afterSeconds: number, rate = feed.MXN) => {
    feed.MXN = rate;
    wait(afterSeconds);
    return (await held.read()).forPlan(USD, MXN, now);
  };
  return { own, rates, held, feed, fetchRates, wait, forPlan };
}

describe('fetching', () => {
  test('is shared for the reuse span, but never past the age of its stamp', async () => {
    const { rates, feed, fetchRates, wait } = ownRates({ reuseSeconds: 60 });
    feed.stampedAt = later(wait(0), -100_000);
    await Promise.all([rates.current(), rates.current()]);
    wait(20);
    expect((await rates.current()).midRate('USD', 'MXN')).toBe(18_00000000n);
    expect(fetchRates).toHaveBeenCalledTimes(1);
    wait(1);
    expect((await rates.current()).midRate('USD', 'MXN')).toBeUndefined();
  });

  test('with no demand happens four times an hour, over all servers', async () => {
    const { own, rates, fetchRates, wait } = ownRates();
    const takers = [snapshotTaker(own, rates), snapshotTaker(own, new LiveRates(own))];
    for (let minute = 0; minute < 60; minute += 1, wait(60)) for (const take of takers) await take();
    expect(fetchRates).toHaveBeenCalledTimes(4);
  });

  test('that hangs holds up no total, which uses the last rates only while their stamp is good', async () => {
    const { rates, fetchRates, wait } = ownRates({ totalWaitMs: 1 });
    await rates.current();
    fetchRates.mockReturnValue(new Promise(() => undefined));
    wait(120);
    expect((await rates.withoutDelay()).midRate('USD', 'MXN')).toBe(18_00000000n);
    wait(1);
    expect((await rates.withoutDelay()).midRate('USD', 'MXN')).toBeUndefined();
  });

  test('that fails gives no new quote, and one already given stays good', async () => {
    const quote = await user.quote(100_00);
    await scene.backstage.control('PUT /control/rates', { down: true });
    await expect(user.quote(100_00)).rejects.toThrow('RATES_UNAVAILABLE');
    expect((await user.confirm(quote)).outcome).toBe('OK');
    expect((await user.call('GET /accounts')).total).toBeNull();
    expect((await user.call('GET /fx/rates', { query: { from: 'USD' } })).items).toEqual([]);
  });
});

describe("a plan's rate", () => {
  test('holds after a minute within 1%, at the lowest of that minute', async () => {
    const { forPlan } = ownRates();
    expect(await forPlan(0)).toEqual({ state: 'moving' });
    expect(await forPlan(59, '17.90')).toEqual({ state: 'moving' });
    expect(await forPlan(1, '18.05')).toMatchObject({
      state: 'held',
      pair: { midRate: 18_05000000n },
      lowestClientRate: 17_72100000n,
    });
    expect(await forPlan(301)).toEqual({ state: 'moving' });
  });

  test.each(['19', '1800'])(
    'is not decided by one tick of %s, nor until a minute after it',
    async (spike) => {
      const { forPlan } = ownRates();
      await forPlan(0);
      expect((await forPlan(90, spike)).state).not.toBe('held');
      expect(await forPlan(10, '18')).toEqual({ state: 'moving' });
      expect(await forPlan(59)).toEqual({ state: 'moving' });
      expect(await forPlan(1)).toMatchObject({ state: 'held' });
    },
  );

  test('is not decided by one tick that a slow feed repeats', async () => {
    const { forPlan, feed, wait } = ownRates();
    feed.stampedAt = wait(0);
    await forPlan(0, '19');
    expect(await forPlan(90)).toEqual({ state: 'moving' });
  });

  test('is fetched at its own pace, and goes out of date like a quote', async () => {
    const { held, fetchRates, forPlan, wait } = ownRates({ planPollSeconds: 20 });
    for (let second = 0; second <= 60; second += 1) await forPlan(1);
    expect(fetchRates).toHaveBeenCalledTimes(4);
    const reading = await held.read();
    expect([reading.forPlan(USD, MXN, wait(30)).state, reading.forPlan(USD, MXN, wait(1)).state]).toEqual([
      'held',
      'moving',
    ]);
  });
});

describe('history', () => {
  const record = (at: Date, rate: string) =>
    recordSnapshots(scene.db, [{ at, table: new RateTable({ USD: '1', MXN: rate }) }]);

  test('gives a usual rate only from 20 days of the last 30', async () => {
    const usual = async () => (await user.call('GET /fx/rates', { query: { from: 'USD' } })).items[0];
    await scene.sandbox.runJobs();
    await record(later(scene.now(), -30 * DAY_MS - MINUTE_MS), '15');
    for (let day = 1; day <= 17; day += 1) await record(later(scene.now(), -day * DAY_MS), '18');
    expect(await usual()).toEqual({ to: 'MXN', midRate: '18.00000000', clientRate: '17.82000000' });
    for (let day = 18; day <= 20; day += 1) await record(later(scene.now(), -day * DAY_MS), '18');
    expect(await usual()).toMatchObject({ averageRate: '17.82000000' });
  });

  test('follows snapshots that are added, and those that leave its span', async () => {
    const history = new RateHistory(scene.db);
    const atHour = (hour) => later(scene.now(), 900 * DAY_MS + hour * HOUR_MS);
    const dayTo = (hour) => history.chart({ from: 'USD', to: 'MXN', days: 1 }, atHour(hour));
    await record(atHour(0), '30');
    expect(await dayTo(2)).toMatchObject({ high: '30.00000000' });
    await record(atHour(2), '25');
    await record(atHour(3), '5');
    expect(await dayTo(3)).toMatchObject({ low: '5.00000000', high: '30.00000000' });
    expect(await dayTo(25)).toMatchObject({ low: '5.00000000', high: '25.00000000' });
  });
});
