import { beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../clock';
import { ENGINES } from '../../testing/engines';
import { Scene } from '../../testing/scene';
import { createServices } from '../services';
import { RateCharts, recordSnapshots } from './rateHistory';
import { RateTable } from './rateTable';

const UNAVAILABLE = { status: 503, outcome: 'RATES_UNAVAILABLE' };

describe.each(ENGINES)('rates on %s', (engine) => {
  const scene = new Scene(engine);
  let user;
  beforeAll(async () => {
    user = await scene.backstage.newUser({ usdMinor: 1000_00 });
  });
  const setFeed = (change) => scene.backstage.control('PUT /control/rates', change);
  const askQuote = (toCurrency) =>
    scene.send(user, 'POST /fx/quote', {
      fromAccountId: user.mainAccountId,
      toCurrency,
      amountMinor: 100_00,
    });

  test('a chart follows snapshots that are added, and those that leave its span', async () => {
    const { db } = scene.sandbox;
    const charts = new RateCharts(db);
    // Before the sample month, and within the days that are kept.
    const start = Date.now() - 60 * DAY_MS;
    const atHour = (hour) => new Date(start + hour * HOUR_MS);
    const record = (hour, MXN) =>
      recordSnapshots(db, [{ at: atHour(hour), table: new RateTable({ USD: '1', MXN }) }]);
    const dayTo = (hour) => charts.get({ from: 'USD', to: 'MXN', days: 1 }, atHour(hour));
    await record(0, '30');
    expect(await dayTo(2)).toMatchObject({ high: '30.00000000' });
    await record(2, '25');
    await record(3, '5');
    expect(await dayTo(3)).toMatchObject({ low: '5.00000000', high: '30.00000000' });
    expect(await dayTo(25)).toMatchObject({ low: '5.00000000', high: '25.00000000' });
  });

  test('with the source down there is no new quote, and one already given stays good', async () => {
    const quote = await scene.quote(user, 100_00);
    await setFeed({ down: true });
    expect(await askQuote('MXN')).toMatchObject(UNAVAILABLE);
    expect((await scene.confirm(user, quote)).outcome).toBe('OK');
  });

  test('a server that starts during an absurd rate still knows it for one', async () => {
    const { context } = scene.sandbox.server.services;
    await context.db.query('delete from rate_snapshots');
    await recordSnapshots(context.db, [
      { at: new Date(Date.now() - 20 * 60_000), table: new RateTable({ USD: '1', MXN: '18', EUR: '0.92' }) },
      { at: new Date(), table: new RateTable({ USD: '1', EUR: '0.92' }) },
    ]);
    await setFeed({ rates: { MXN: '180' } });
    const { handlers } = await createServices(context);
    const body = { fromAccountId: user.mainAccountId, toCurrency: 'MXN', amountMinor: 1_00, side: 'from' };
    await expect(handlers['POST /fx/quote']({ actorId: user.id, body })).rejects.toThrow('Rates unavailable');
  });

  test('a feed stamped over 120 s ago gives no quote', async () => {
    scene.stopClockAt(Date.now() + 60_000);
    expect((await askQuote('MXN')).outcome).toBe('OK');
    scene.stopClockAt(Date.now() + 180_000);
    expect(await askQuote('MXN')).toMatchObject(UNAVAILABLE);
  });

  test('a move of over 25% either way counts as down, and one of exactly 25% does not', async () => {
    await setFeed({ rates: { MXN: '22.51', EUR: '0.68', CAD: '1.70' } });
    expect(await askQuote('MXN')).toMatchObject(UNAVAILABLE);
    expect(await askQuote('EUR')).toMatchObject(UNAVAILABLE);
    expect((await askQuote('CAD')).outcome).toBe('OK');
  });

  test('a zero, negative or missing rate counts as down for that currency alone', async () => {
    await setFeed({ rates: { MXN: '0', EUR: '-0.92', CAD: null } });
    for (const code of ['MXN', 'EUR', 'CAD']) expect(await askQuote(code)).toMatchObject(UNAVAILABLE);
    expect((await askQuote('GBP')).outcome).toBe('OK');
  });

  test('a currency with no decimals is added by a row and a rate', async () => {
    expect((await askQuote('JPY')).outcome).toBe('VALIDATION');
    await scene.sandbox.db.query("insert into currencies (code, decimals) values ('JPY', 0)");
    await scene.sandbox.server.services.context.currencies.reload();
    await setFeed({ rates: { JPY: '150' } });

    const saver = await scene.backstage.newUser({ usdMinor: 100_01 });
    await scene.confirm(saver, await scene.quote(saver, 100_01, 'JPY'));
    expect(await saver.balances()).toEqual({ USD: 0, JPY: 14_851 });

    const yen = (await saver.call('GET /accounts')).items.find(({ currency }) => currency === 'JPY');
    const body = { fromAccountId: yen.id, toCurrency: 'USD', amountMinor: 10_000 };
    await scene.confirm(saver, await saver.call('POST /fx/quote', { body }));
    expect(await saver.balances()).toEqual({ USD: 66_00, JPY: 4_851 });
  });
});
