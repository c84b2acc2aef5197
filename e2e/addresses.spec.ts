import { expect, test } from './support';
import { userWithPayee } from './support/bills';

test("each screen has an address, so that reload and the browser's Back work", async ({
  app,
  backstage,
  page,
}) => {
  await app.open(await backstage.newUser({ usdMinor: 50000 }));
  await app.button('Activity').click();
  await expect(page).toHaveURL(/\/app\/activity$/);
  await app.field('Search').fill('Demo');
  await page
    .getByTestId('transactions')
    .getByRole('button', { name: /USD 500\.00/ })
    .click();
  await expect(page).toHaveURL(/\/app\/receipt\/[0-9a-f-]{36}$/);

  await page.goBack();
  await expect(app.field('Search')).toHaveValue('Demo');
  await page.goForward();
  await page.reload();
  await expect(app.line('Reference')).toBeVisible();
  await app.back();
  await expect(app.balance('USD')).toBeVisible();
  await app.tab('Card').click();
  await expect(page).toHaveURL(/\/app\/card$/);
});

test("a mail's link opens its receipt after signing in, and Sign out forgets it", async ({
  app,
  backstage,
  page,
}) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  const [wage] = await ana.transactions();
  await page.goto(`${backstage.url}/app/receipt/${wage.id}`);
  await app.field('E-mail').fill(ana.email);
  await app.button('Send code').click();
  await expect(app.field('Code')).toBeVisible();
  await page.reload();
  await app.field('Code').fill(await backstage.codeFor(ana.email));
  await app.button('Sign in').click();
  await expect(app.line('Reference')).toContainText(wage.reference);

  await app.back();
  await app.signOut();
  await expect(page).toHaveURL(/\/app\/$/);
});

test('an address fills in no payment, and an unknown one opens Home', async ({ app, backstage, page }) => {
  const ana = await userWithPayee(backstage);
  await app.open(ana);
  await page.goto(`${backstage.url}/app/bills/pay/${ana.payee.id}?amountMinor=99900`);
  await expect(app.field('Amount')).toHaveValue('500.00');
  await page.goto(`${backstage.url}/app/no/such/screen`);
  await expect(app.balance('USD')).toBeVisible();
});

test('Home comes without the other screens, and one that could not be fetched is tried again', async ({
  app,
  backstage,
  page,
}) => {
  await page.route('**/laterScreens-*', (route) => route.abort());
  await app.open(await backstage.newUser());
  await app.button('Profile').click();
  await expect(app.text(/could not reach the server/)).toBeVisible();
  await page.unroute('**/laterScreens-*');
  await app.button('Try again').click();
  await expect(app.text('Your details')).toBeVisible();
});
