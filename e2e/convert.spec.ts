import { expect, test } from './support';
import { quoteHundredDollars } from './support/convert';

test('converting USD 100 at 18.00 credits MXN 1,782.00 and leaves USD 360.00', async ({ app, backstage }) => {
  const ana = await backstage.newUser({ usdMinor: 46000 });
  await app.open(ana);
  await quoteHundredDollars(app);
  await expect(app.text('1 USD = 17.82 MXN')).toBeVisible();
  await expect(app.line('Mid-market rate')).toContainText('18.00');
  await expect(app.line('Spread (1%)')).toContainText('MXN 18.00');
  await expect(app.text('Available USD 460.00 · after 360.00')).toBeVisible();
  await expect(app.text('Now MXN 0.00 · after 1,782.00')).toBeVisible();

  await app.button('Confirm').click();
  await expect(app.text('You got MXN 1,782.00')).toBeVisible();
  await app.button('Done').click();
  await expect(app.balance('MXN')).toContainText('MXN 1,782.00');
  await expect(app.balance('USD')).toContainText('USD 360.00');
  expect(await ana.balances()).toEqual({ USD: 36000, MXN: 178200 });
});

test('typing the amount to get finds the smallest debit that covers it', async ({ app, backstage }) => {
  const ana = await backstage.newUser({ usdMinor: 46000 });
  await app.open(ana);
  await app.button('Convert').click();
  await app.field('Amount to get').fill('500');
  await expect(app.field('Amount to pay')).toHaveValue('28.06');
  await expect(app.line('You get')).toContainText('MXN 500.02');

  await app.button('Confirm').click();
  await expect(app.text('You got MXN 500.02')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 43194, MXN: 50002 });
});

test('converts into a sub-account, then swaps and converts all of it back', async ({ app, backstage }) => {
  const ana = await backstage.newUser({ usdMinor: 46000 });
  await ana.call('POST /sub-accounts', { body: { name: 'School', currency: 'MXN' } });
  await app.open(ana);
  await quoteHundredDollars(app);
  await app.button('Swap currencies').click();
  await expect(app.text('You hold no MXN to convert yet.')).toBeVisible();
  await app.chip('To', 'School · MXN').click();
  await app.button('Confirm').click();
  await expect(app.line('To')).toContainText('School');
  await app.button('Done').click();

  await app.button('Convert').click();
  await app.chip('To', 'School · MXN').click();
  await app.button('Swap currencies').click();
  await expect(app.text('Available MXN 1,782.00')).toBeVisible();
  await app.button('Max').click();
  await app.button('Confirm').click();
  await expect(app.text('You got USD 98.01')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 45801, School: 0 });
});

test('short funds and unreadable amounts are said inline and cannot be confirmed', async ({
  app,
  backstage,
}) => {
  await app.open(await backstage.newUser({ usdMinor: 6000 }));
  await quoteHundredDollars(app);
  await expect(app.text('Not enough money: you are USD 40.00 short.')).toBeVisible();
  await expect(app.button('Confirm')).toBeDisabled();

  await app.field('Amount to pay').fill('1.234');
  await expect(app.text(/This could mean two amounts/)).toBeVisible();
  await expect(app.field('Amount to get')).toHaveValue('');
  await expect(app.button('Confirm')).toBeDisabled();
});

test('deleting digits from a quoted amount never turns its comma into a decimal mark', async ({
  app,
  backstage,
  page,
}) => {
  await app.open(await backstage.newUser({ usdMinor: 46000 }));
  await quoteHundredDollars(app);
  await app.field('Amount to get').focus();
  await expect.poll(() => page.evaluate(() => getSelection().toString())).toBe('1,782.00');
  await app.field('Amount to get').press('End');
  for (let digits = 0; digits < 4; digits += 1) await app.field('Amount to get').press('Backspace');
  await expect(app.field('Amount to get')).toHaveValue('178');
  await expect(app.field('Amount to pay')).toHaveValue('9.99');
});

test('the chart ends at the live rate and is read by touch, and a target set there converts', async ({
  app,
  backstage,
  page,
}) => {
  const ana = await backstage.newUser({ usdMinor: 46000 });
  await app.open(ana);
  await quoteHundredDollars(app);
  await app.button(/^Wait for a better rate/).click();
  await page
    .getByRole('img', { name: /^Chart of your rate.* to 17\.82$/ })
    .click({ position: { x: 100, y: 60 } });
  await expect(app.text(/^\w{3} \d+, (\d{4}, )?\d\d:\d\d · 1[78]\.\d\d$/)).toBeVisible();

  await app.field('When 1 USD reaches').fill('18.10');
  await expect(app.line('You get at least')).toContainText('MXN 1,810.00');
  await app.button('Convert USD 100.00 at 18.10').click();
  await app.button('Start plan').click();
  await expect.poll(async () => (await ana.call('GET /plans')).items).toHaveLength(1);
  await backstage.control('PUT /control/rates', { rates: { MXN: '18.50' } });
  await ana.quote(100);
  await backstage.advance(61_000);
  await expect.poll(() => ana.balances()).toEqual({ USD: 36000, MXN: 183150 });
});

test('on the smallest phone the rate and its countdown stay beside Confirm', async ({
  app,
  backstage,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(await backstage.newUser({ usdMinor: 6000 }));
  await quoteHundredDollars(app);
  await app.button('Swap currencies').click();
  for (const part of [app.text('1 USD = 17.82 MXN'), app.text(/^Held for/), app.button('Confirm')])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('the receipt has both amounts, the rates and a reference to copy, and prints the same', async ({
  app,
  backstage,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const ana = await backstage.newUser({ usdMinor: 46000 });
  await ana.call('POST /sub-accounts', { body: { name: '<b>Mamá</b> & co', currency: 'MXN' } });
  await app.open(ana);
  await quoteHundredDollars(app);
  await app.chip('To', '<b>Mamá</b> & co · MXN').click();
  await app.button('Confirm').click();
  await app.button('Copy').click();
  const [{ reference }] = await ana.transactions('fx');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(reference);

  await app.button('Share').click();
  const lines = {
    'You paid': 'USD 100.00',
    'Exchange Rate': '1 USD = 17.82 MXN',
    'Mid-market rate': '18.00',
    'Spread (1%)': 'MXN 18.00',
    'You got': 'MXN 1,782.00',
    To: '<b>Mamá</b> & co',
    Reference: reference,
  };
  for (const [label, value] of Object.entries(lines)) {
    await expect(app.line(label)).toContainText(value);
    await expect(page.frameLocator('iframe').locator('body')).toContainText(label + value);
  }
});
