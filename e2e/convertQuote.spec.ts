import { expect, test } from './support';
import { quoteHundredDollars } from './support/convert';

const HOUR_MS = 3_600_000;
const PROMPT = 'Refresh the quote to continue';

let ana;
test.beforeEach(async ({ backstage }) => {
  ana = await backstage.newUser({ usdMinor: 46000 });
});

test('Confirm after 31 seconds prompts for a refresh and makes no transaction', async ({
  app,
  backstage,
  page,
}) => {
  await page.clock.install();
  await app.open(ana);
  await quoteHundredDollars(app);
  await backstage.control('PUT /control/rates', { rates: { MXN: '18.10' } });
  await page.clock.runFor(31_000);

  await expect(page.getByRole('status').filter({ hasText: 'Quote expired' })).toBeVisible();
  await app.button('Confirm').click();
  await expect(app.text(PROMPT)).toBeVisible();
  await expect(app.line('You get')).toContainText('MXN 1,782.00');
  expect(await ana.transactions('fx')).toEqual([]);

  await app.button('Refresh quote').click();
  await expect(app.text('Better than before: you get MXN 9.90 more')).toBeVisible();
  await app.button('Confirm').click();
  await expect(app.text('You got MXN 1,791.90')).toBeVisible();
});

test('a quote that only the server knows has expired prompts too, and says what the new one costs', async ({
  app,
  backstage,
}) => {
  await app.open(ana);
  await app.button('Convert').click();
  await app.field('Amount to get').fill('1782');
  await expect(app.field('Amount to pay')).toHaveValue('100.00');
  await backstage.control('POST /control/clock', { advanceSeconds: 31 });
  await app.button('Confirm').click();
  await expect(app.text(PROMPT)).toBeVisible();
  expect(await ana.transactions('fx')).toEqual([]);

  await backstage.control('PUT /control/rates', { rates: { MXN: '17.00' } });
  await app.button('Refresh quote').click();
  await expect(app.text('Worse than before: you pay USD 5.89 more')).toBeVisible();
  await app.button('Confirm').click();
  await expect(app.text('Converted from USD 105.89')).toBeVisible();
});

test('a slow reply for an older amount never replaces a newer one', async ({ app, page }) => {
  let releaseOlder;
  await page.route('**/fx/quote', async (route) => {
    if (route.request().postDataJSON().amountMinor !== 1000) return route.fallback();
    const response = await route.fetch();
    releaseOlder = () => route.fulfill({ response });
  });
  await app.open(ana);
  await quoteHundredDollars(app);
  await app.field('Amount to pay').fill('10');
  await expect.poll(() => releaseOlder).toBeDefined();
  await expect(app.field('Amount to get')).toHaveValue('');
  await expect(app.button('Confirm')).toBeDisabled();

  await app.field('Amount to pay').fill('200');
  await expect(app.line('You get')).toContainText('MXN 3,564.00');
  await releaseOlder();
  await app.button('Confirm').click();
  await expect(app.text('You got MXN 3,564.00')).toBeVisible();
});

/** A quote whose 30 seconds pass only when the test moves the phone's clock. Gives the time on that clock. */
async function quoteOnStoppedClock(app, phoneTime = Date.now()) {
  const { clock } = app.page;
  const stoppedAt = phoneTime + 600_000;
  await clock.install({ time: phoneTime });
  await app.open(ana);
  await app.button('Convert').click();
  await expect(app.text('1 USD = 17.82 MXN')).toBeVisible();
  await clock.pauseAt(stoppedAt);
  await app.field('Amount to pay').fill('100');
  await clock.runFor(200);
  await expect(app.text('Held for 30 s')).toBeVisible();
  return stoppedAt;
}

for (const hours of [-5, 5]) {
  test(`the countdown lasts 30 seconds on a phone whose clock is ${hours} hours out`, async ({
    app,
    page,
  }) => {
    await quoteOnStoppedClock(app, Date.now() + hours * HOUR_MS);
    await page.clock.runFor(29_500);
    await expect(app.text('Held for 1 s')).toBeVisible();
    await page.clock.runFor(1_000);
    await expect(app.text('Quote expired')).toBeVisible();
  });
}

test('time spent in the background counts against the quote', async ({ app, page }) => {
  const asleepAt = await quoteOnStoppedClock(app);

  // A sleeping phone runs no timers and stops its steady clock; only the wall clock moves.
  await page.clock.setSystemTime(asleepAt + 45_000);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(app.text('Quote expired')).toBeVisible();
  await page.clock.resume();
  await app.button('Confirm').click();
  await expect(app.text(PROMPT)).toBeVisible();
  expect(await ana.transactions('fx')).toEqual([]);
});

test('with rates down no old figure stays, and the quote returns on the same screen', async ({
  app,
  backstage,
}) => {
  await app.open(ana);
  await quoteHundredDollars(app);
  await backstage.control('PUT /control/rates', { down: true });
  await app.field('Amount to pay').fill('200');

  await expect(app.text('Rates unavailable, try again')).toBeVisible();
  await expect(app.text(/17\.82|18\.00|1,782|Low /)).toHaveCount(0);
  await expect(app.field('Amount to get')).toHaveValue('');
  await expect(app.button('Confirm')).toBeDisabled();
  await app.button('Try again').click();
  await expect(app.text('Rates unavailable, try again')).toBeVisible();

  await backstage.control('PUT /control/rates', { down: false });
  await expect(app.line('You get')).toContainText('MXN 3,564.00');
  await expect(app.button('Confirm')).toBeEnabled();
});

test('rates that are down are said before any amount is typed, in the room above a keyboard', async ({
  app,
  backstage,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 340 });
  await backstage.control('PUT /control/rates', { down: true });
  await app.open(ana);
  await app.button('Convert').click();
  await expect(app.text('Rates unavailable, try again')).toBeInViewport();
});

test('offline, Convert is disabled and shows cached balances with their time, then recovers', async ({
  app,
  context,
}) => {
  await app.open(ana);
  await context.setOffline(true);
  await app.button('Convert').click();
  await app.field('Amount to pay').fill('100');

  await expect(app.text(/^Offline · Balances as of .*\d\d:\d\d$/)).toBeVisible();
  await expect(app.text(/^Available USD 460\.00/)).toBeVisible();
  await expect(app.button('Confirm')).toBeDisabled();

  await context.setOffline(false);
  await app.button('Confirm').click();
  await expect(app.text('You got MXN 1,782.00')).toBeVisible();
});
