import { expect, test } from './support';
import { quoteHundredDollars } from './support/convert';

const CHECKING = 'Checking your conversion of USD 100.00';

let ana;
let keysSent;

test.beforeEach(async ({ app, backstage, page }) => {
  ana = await backstage.newUser({ usdMinor: 46000 });
  keysSent = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/fx/confirm') && keysSent.push(request.headers()['idempotency-key']),
  );
  await app.open(ana);
  await quoteHundredDollars(app);
});

async function expectOneConversion(app) {
  await expect(app.text('You got MXN 1,782.00')).toBeVisible();
  const conversions = await ana.transactions('fx');
  expect(conversions).toHaveLength(1);
  await expect(app.line('Reference')).toContainText(conversions[0].reference);
  expect(await ana.balances()).toEqual({ USD: 36000, MXN: 178200 });
  expect(new Set(keysSent).size).toBe(1);
}

test('a double tap converts once', async ({ app }) => {
  await app.doubleTap('Confirm');
  await expectOneConversion(app);
  expect(keysSent).toHaveLength(1);
});

test('a lost reply is looked up and ends in the receipt', async ({ app }) => {
  await app.loseReply('/fx/confirm');
  await app.button('Confirm').click();
  await expectOneConversion(app);
  expect(keysSent).toHaveLength(1);
});

test('a 5xx after the conversion was made ends in the receipt', async ({ app, page }) => {
  await page.route('**/fx/confirm', (route) =>
    route.fetch().then(() => route.fulfill({ status: 502, body: 'Bad gateway' })),
  );
  await app.button('Confirm').click();
  await expectOneConversion(app);
});

test('a 5xx before it was made locks the form and offers to try again under the same key', async ({
  app,
  page,
}) => {
  await page.route(
    '**/fx/confirm',
    (route) => route.fulfill({ status: 500, json: { code: 'INTERNAL', message: '' } }),
    { times: 1 },
  );
  await app.button('Confirm').click();
  await expect(app.text(CHECKING)).toBeVisible();
  await expect(app.button('Confirm')).toBeDisabled();
  await expect(app.field('Amount to pay')).not.toBeEditable();

  await app.button('Try again').click();
  await expectOneConversion(app);
  expect(keysSent).toHaveLength(2);
});

test('closing the app after the server took the conversion shows its receipt from Home', async ({
  app,
  page,
}) => {
  await page.route('**/fx/confirm', (route) => route.fetch());
  await app.button('Confirm').click();
  await expect.poll(() => ana.transactions('fx')).toHaveLength(1);
  await page.goto(new URL('/app/', page.url()).href);

  await expect(app.text('Your conversion of USD 100.00 went through')).toBeVisible();
  await app.button('View receipt').click();
  await expectOneConversion(app);
  expect(keysSent).toHaveLength(1);
});

test.describe('closing the app before the server got the conversion', () => {
  let heldUp;

  test.beforeEach(async ({ app, page }) => {
    await page.route('**/fx/confirm', (route) => route.abort(), { times: 1 });
    [heldUp] = await Promise.all([page.waitForRequest('**/fx/confirm'), app.button('Confirm').click()]);
    await page.goto(new URL('/app/', page.url()).href);
    await expect(app.text(/^It has not reached us so far/)).toBeVisible();
  });

  test('sends nothing unasked, blocks a second one, and tries again under the same key', async ({ app }) => {
    await app.button('Convert').click();
    await expect(app.text(CHECKING)).toBeVisible();
    await expect(app.field('Amount to pay')).not.toBeEditable();
    await expect(app.button('Confirm')).toBeDisabled();
    expect(keysSent).toHaveLength(1);

    await app.button('Try again').click();
    await app.button('View receipt').click();
    await expectOneConversion(app);
  });

  test('says that it was not made if its quote has expired by then', async ({ app, backstage }) => {
    await backstage.control('POST /control/clock', { advanceSeconds: 31 });
    await app.button('Try again').click();
    await expect(app.text('Your conversion of USD 100.00 was not made')).toBeVisible();
    expect(await ana.balances()).toEqual({ USD: 46000 });
  });

  test('once discarded it is refused even if it still arrives, and Convert is free', async ({
    app,
    request,
  }) => {
    await app.button('Discard').click();
    await app.button('Yes, discard').click();
    await expect(app.text('You discarded this payment, so no money moved.')).toBeVisible();
    expect(await (await request.fetch(heldUp)).json()).toMatchObject({ code: 'DISCARDED' });
    await app.button('OK').click();
    await quoteHundredDollars(app);
    await app.button('Confirm').click();
    await expect(app.text('You got MXN 1,782.00')).toBeVisible();
    expect(await ana.transactions('fx')).toHaveLength(1);
  });
});
