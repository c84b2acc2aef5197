import { expect, test } from './support';
import { anaAndLuis, openRent } from './support/people';

const rowsOf = (page) => page.getByTestId('transactions').getByRole('button', { name: /USD \d/ });

test("a new user's Activity says No transactions yet", async ({ app, backstage }) => {
  await app.open(await backstage.newUser());
  await app.button('Activity').click();
  await expect(app.text('Your wages and payments will show here.')).toBeVisible();
  await expect(app.text('No transactions yet')).toBeVisible();
});

test('Activity is searched, filters by account, type and status, and a row opens its detail', async ({
  app,
  backstage,
  page,
}) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await openRent(ana, 1000);
  await app.open(ana);
  await app.button('Activity').click();
  await expect(rowsOf(page)).toHaveCount(2);

  await app.field('Search').fill('rent');
  await expect(rowsOf(page)).toHaveText([/USD 10\.00/]);
  await app.button('Clear search').click();
  await app.button('Filters').click();
  await app.chip('Account', 'Rent').click();
  await expect(rowsOf(page)).toHaveText([/USD 10\.00/]);
  await app.chip('Status', 'Failed').click();
  await app.button('Clear filters').click();
  await app.chip('Type', 'Payroll').click();
  await expect(rowsOf(page)).toHaveText([/\+USD 500\.00/]);
  await rowsOf(page).click();
  await expect(app.line('Reference')).toBeVisible();
});

test('Activity catches up after a restart from its saved copy', async ({ app, backstage, page }) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await app.open(ana);
  await app.saved('pageParams');
  await page.reload();
  await app.button('Activity').click();
  await backstage.payWages(ana, 1200);
  await expect(rowsOf(page)).toHaveText([/USD 12\.00/, /USD 500\.00/]);
});

test('no row is skipped or repeated when new ones arrive during paging', async ({ app, backstage, page }) => {
  const { ana, luis } = await anaAndLuis(backstage);
  let sent = 0;
  const sendNext = () =>
    ana.call('POST /transfers', { body: { to: luis.email, amountMinor: 100 + sent++, currency: 'USD' } });
  while (sent < 45) await sendNext();

  // Each of the first reads of a later page is overtaken by a new transfer.
  await page.route(/\/transactions\?.*cursor=/, async (route) => {
    if (sent < 47) await sendNext();
    await route.fallback();
  });
  await app.open(luis);
  await app.button('Activity').click();

  const newestFirst = Array.from({ length: 47 }, (_, index) => `1.${String(46 - index).padStart(2, '0')}`);
  await expect
    .poll(async () => {
      await page.getByTestId('transactions').evaluate((list) => (list.scrollTop = list.scrollHeight));
      return (await rowsOf(page).allTextContents()).map((text) => /USD (\d\.\d\d)/.exec(text)[1]);
    })
    .toEqual(newestFirst);
});
