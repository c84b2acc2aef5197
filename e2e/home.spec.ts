import { expect, test } from './support';

test('a payroll deposit shows on Home after a refresh, as a completed row', async ({
  app,
  backstage,
  page,
}) => {
  await page.routeWebSocket(/socket\.io/, () => undefined);
  const ana = await backstage.newUser();
  await app.open(ana);
  await expect(app.text('No transactions yet')).toBeVisible();

  await backstage.payWages(ana, 50000);
  await app.button('Refresh').click();

  await expect(app.balance('USD')).toContainText('USD 500.00');
  await expect(app.button(/^Payroll .* \+USD 500\.00 · Completed$/)).toBeVisible();
});

test('wages arrive on Home without a reload', async ({ app, backstage }) => {
  const ana = await backstage.newUser();
  await app.open(ana);
  await backstage.payWages(ana, 91240);
  await expect(app.balance('USD')).toContainText('USD 912.40');
});

test('the total follows the display currency, and is unavailable while it lacks a rate', async ({
  app,
  backstage,
  page,
}) => {
  const ana = await backstage.newUser({ usdMinor: 10000 });
  await ana.call('PATCH /me', { body: { displayCurrency: 'MXN' } });
  await app.open(ana);
  await expect(page.getByTestId('total')).toHaveText('MXN 1,800.00');

  await backstage.control('PUT /control/rates', { down: true });
  await app.button('Refresh').click();
  await expect(app.text('Total unavailable')).toBeVisible();
  await expect(app.balance('USD')).toContainText('USD 100.00');
});

test("the server's language follows the user's choice", async ({ app, backstage }) => {
  const ana = await backstage.newUser();
  await app.open(ana);
  await app.button('Profile').click();
  await app.chip('Language', 'Español').click();
  await expect.poll(async () => (await ana.call('GET /me')).language).toBe('es');
});

test('a browser keeps the script and the fonts, and asks for the page again', async ({ app, page }) => {
  const kept = new Map();
  page.on('response', (reply) =>
    kept.set(reply.request().resourceType(), reply.headers()['cache-control'].includes('immutable')),
  );
  await app.open();
  await expect(app.field('E-mail')).toBeVisible();
  expect(Object.fromEntries(kept)).toMatchObject({ document: false, script: true, font: true });
});
