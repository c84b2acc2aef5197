import { expect, test } from './support';
import { findInMexico, stayWithinOneDay } from './support/people';

test('USD 100 to Mexico shows the rate, spread and fee, and delivers MXN 1,782.00', async ({
  app,
  backstage,
}) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await app.open(ana);
  await findInMexico(app);
  await expect(app.text(/^\S+ \S\.$/)).toBeVisible();
  await app.field('You send').fill('100');
  await expect(app.line('Exchange Rate')).toContainText('1 USD = 17.82 MXN');
  await expect(app.line('Spread (1%)')).toContainText('MXN 18.00');
  await expect(app.line('Transfer Fees')).toContainText('USD 2.99');
  await expect(app.line('Total')).toContainText('USD 102.99');
  await app.doubleTap('Confirm');

  await expect(app.text('MXN 1,782.00 has arrived')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 39701 });
});

test('an amount in MXN is what the recipient gets, and a rejection refunds the fee too', async ({
  app,
  backstage,
}) => {
  await backstage.control('PUT /control/partner', { outcome: 'reject' });
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await app.open(ana);
  await findInMexico(app);
  await app.field('They get').fill('500');
  await expect(app.line('Transfer Amount')).toContainText('USD 28.06');
  await expect(app.line('Total to Recipient')).toContainText('MXN 500.00');
  await app.button('Confirm').click();

  await expect(app.text('USD 31.05 is back in Main')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 50000 });
});

test('a number outside the partner app gets no amount step', async ({ app, backstage }) => {
  await app.open(await backstage.newUser());
  await findInMexico(app, '5512340000');
  await expect(app.text(/This number does not use Monedero Demo/)).toBeVisible();
  await expect(app.field('You send')).toHaveCount(0);
});

test('a transfer to Mexico over the daily cap says what is left', async ({ app, backstage }) => {
  await stayWithinOneDay(backstage);
  const ana = await backstage.newUser({ usdMinor: 400000 });
  await app.open(ana);
  await findInMexico(app);
  await app.field('You send').fill('2900');
  await app.button('Confirm').click();
  await app.button('Done').click();

  await findInMexico(app);
  await app.field('You send').fill('99.01');
  await app.button('Confirm').click();
  await expect(app.text(/daily limit of USD 2,999\.00\. You have USD 99\.00 left today/)).toBeVisible();
  expect(await ana.transactions('xborder')).toHaveLength(1);
});

test('pesos already held are sent with no second spread, and Move offers to send again', async ({
  app,
  backstage,
}) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await ana.confirm(await ana.quote(10000));
  await app.open(ana);
  await findInMexico(app);
  await app.chip('Pay from', 'MXN').click();
  await app.field('They get').fill('500');
  await expect(app.line('Transfer Fees')).toContainText('MXN 53.82 (USD 2.99)');
  await app.button('Confirm').click();
  await app.button('Done').click();
  expect(await ana.balances()).toEqual({ USD: 40000, MXN: 122818 });

  await app.tab('Move').click();
  await app.button(/Send to Mexico · MXN 500\.00$/).click();
  await expect(app.line('Total')).toContainText('MXN 553.82');
});
