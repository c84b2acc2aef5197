import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { ROOT, TestSandbox } from '@wallet/testkit';
import { AppPage } from './support/app';
import { quoteHundredDollars } from './support/convert';

const ADMINISTRATOR = 'payroll@demo.example';
const EMPLOYEE = 'jose.pena@example.com';

test('wages go from a payroll file to a water bill in Mexico, and survive a restart', async ({
  page,
  browser,
}) => {
  test.setTimeout(240_000);
  const sandbox = await TestSandbox.start({ app: true, samples: true, engine: 'embedded' });
  const { backstage } = sandbox;
  const app = new AppPage(page, sandbox.url);
  const office = await browser.newPage();
  const officeButton = (name: string) => office.getByRole('button', { name });
  const choose = (file: string) =>
    office.locator('[type=file]').setInputFiles(join(ROOT, 'server/test-data/payroll', file));

  try {
    await test.step('the employer uploads the roster', async () => {
      await office.goto(`${sandbox.url}/admin`);
      await office.getByLabel('E-mail').fill(ADMINISTRATOR);
      await officeButton('Send code').click();
      await office.getByLabel('Code').fill(await backstage.codeFor(ADMINISTRATOR));
      await officeButton('Sign in').click();
      await office.getByRole('link', { name: 'Add employees' }).click();
      await choose('roster-clean.csv');
      await officeButton('Review file').click();
      await officeButton('Post 5 rows to the roster').click();
      await expect(office.getByText('Posted on')).toBeVisible();
    });

    await test.step('an employee enrolls', async () => {
      await app.open();
      await app.field('E-mail').fill(EMPLOYEE);
      await app.button('Send code').click();
      await app.field('Code').fill(await backstage.codeFor(EMPLOYEE));
      await app.button('Sign in').click();
      await app.field('Employer code').fill('DEMO');
      await app.field('Employee ID').fill('00101');
      await app.field('Date of birth').fill('1988-04-19');
      await app.pick('State', 'Illinois');
      await app.field('Phone number').fill('3127000101');
      await app.button('Open my wallet').click();
      await expect(app.balance('USD')).toContainText('USD 0.00');
    });

    await test.step('the payroll reaches Home without a reload', async () => {
      await office.goto(`${sandbox.url}/admin/payroll`);
      await choose('payroll-clean.csv');
      await office.getByLabel('Pay date').first().fill(new Date().toISOString().slice(0, 10));
      await officeButton('Review file').click();
      await expect(office.getByText('USD 3,789.07 to pay another way')).toBeVisible();
      await officeButton('Post USD 912.40').click();
      await expect(office.getByText('Posted on')).toBeVisible();
      await office.getByRole('link', { name: 'No wallet · 4' }).click();
      for (const employeeId of ['00102', '00103', '00104', 'A-205'])
        await expect(office.getByRole('row', { name: employeeId })).toBeVisible();
      await expect(app.balance('USD')).toContainText('USD 912.40');
    });

    await test.step('the employee converts USD 100', async () => {
      await quoteHundredDollars(app);
      await app.button('Confirm').click();
      await expect(app.text('You got MXN 1,782.00')).toBeVisible();
      await app.button('Done').click();
    });

    await test.step('and pays a water bill with the pesos', async () => {
      await app.tab('Bills').click();
      await app.button('Add payee').click();
      await app.pick('Country', 'Mexico');
      await app.chip('Category', 'Water').click();
      await app.pick('Biller', 'SACMEX');
      await app.field('Account number').fill('2134567890124471');
      await app.chip('Whose bill is it?', 'Paying for someone else').click();
      await app.field('Their name').fill('Mamá');
      await app.button('Save payee').click();

      await backstage.control('PUT /control/bills', { outcome: 'hold' });
      // The amount due is filled in late, and would land in the middle of the typing.
      await expect(app.field('Amount')).toHaveValue(/\d/);
      await app.field('Amount').fill('320');
      await expect(app.chip('Pay from', 'MXN balance')).toBeChecked();
      await app.button(/^Review [A-Z]{3} /).click();
      await app.button('Pay MXN 320.00').click();
      await expect(app.text('Sent to SACMEX')).toBeVisible();
      await app.button('Done').click();
      await expect(app.button(/^SACMEX.*Pending$/)).toBeVisible();

      const { items } = await backstage.control('GET /control/payments');
      await backstage.control(`POST /control/payments/${items[0].reference}/complete`);
      await expect(app.button(/^SACMEX.*Completed$/)).toBeVisible();
    });

    await test.step('it is all there after a restart', async () => {
      const { userId, token } = await page.evaluate(() => ({
        ...JSON.parse(localStorage.getItem('wallet.session')),
        token: localStorage.getItem('wallet.token'),
      }));
      // A new port is a new origin, so nothing below can come from the app's cache.
      await sandbox.restart();
      const reopened = new AppPage(page, sandbox.url);
      await reopened.open({ id: userId, token });
      await expect(reopened.balance('USD')).toContainText('USD 812.40');
      await expect(reopened.balance('MXN')).toContainText('MXN 1,462.00');
      await reopened.tab('Bills').click();
      await expect(reopened.button(/^SACMEX · For Mamá · ••4471/)).toBeVisible();
      await expect(reopened.button(/^SACMEX.*MXN 320.00 · Completed$/)).toBeVisible();
    });
  } finally {
    await office.close();
    await sandbox.close();
  }
});
