import AxeBuilder from '@axe-core/playwright';
import { addDays, operatorDay } from '@wallet/server/basics';
import { expect, test } from './support';

const ADMINISTRATOR = 'payroll@demo.example';

async function signIn(page, backstage) {
  await page.goto(`${backstage.url}/admin`);
  await page.getByLabel('E-mail').fill(ADMINISTRATOR);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill(await backstage.codeFor(ADMINISTRATOR));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('an administrator signs in, chooses columns, schedules a payroll once and cancels it', async ({
  page,
  backstage,
}) => {
  const ana = await backstage.newUser();
  const withoutWallet = await backstage.hire();
  const button = (name: string) => page.getByRole('button', { name });
  await signIn(page, backstage);

  await page.getByRole('link', { name: 'Run payroll' }).click();
  const buffer = Buffer.from(`Who;Owed\n${ana.employeeId};1.234,56\n${withoutWallet.employeeId};9,70\n`);
  await page.locator('[type=file]').setInputFiles({ name: 'week.csv', mimeType: 'text/csv', buffer });
  await page
    .getByLabel('Pay date')
    .first()
    .fill(addDays(operatorDay(await backstage.now()), 2));
  await button('Review file').click();

  await page.getByRole('combobox', { name: 'Employee ID' }).selectOption('A');
  await page.getByRole('combobox', { name: 'Net pay' }).selectOption('B');
  await button('Read the file this way').click();
  await expect(page.getByText('USD 9.70 to pay another way')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 0 });

  await button('Schedule USD 1,234.56').dblclick();
  await expect(page.getByText('Scheduled on')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 0 });
  await page.getByLabel('Yes, cancel 1 payment.').check();
  await button('Cancel this run').click();
  await expect(page.getByText('Cancelled on')).toBeVisible();
});

test('an administrator finds an entry, releases its claim and removes it, all within a phone', async ({
  page,
  backstage,
}) => {
  const ana = await backstage.newUser({ name: 'Inés Muñoz de la Cruz Hernández', usdMinor: 5_00 });
  async function follow(role: 'link' | 'button', name: string | RegExp, heading: string | RegExp) {
    await page.getByRole(role, { name }).first().click();
    await expect(page.getByRole('heading', { name: heading, level: 1 })).toBeVisible();
    const cutOff = await page
      .locator('html, .scroll')
      .evaluateAll((boxes) => boxes.filter((box) => box.scrollWidth > box.clientWidth).length);
    expect(cutOff).toBe(0);
    expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
  }
  async function openEntry() {
    await page.getByLabel('Name or employee ID').fill('munoz hernandez ines');
    await page.getByRole('button', { name: 'Search' }).click();
    await page.waitForURL(/q=munoz/);
    await follow('link', ana.employeeId, /Inés/);
  }
  await signIn(page, backstage);

  await follow('link', 'Roster', 'Roster');
  await openEntry();
  await follow('button', 'Release claim', /Inés/);
  await expect(page.getByText('Not enrolled', { exact: true })).toBeVisible();
  await follow('link', 'Remove from roster', /^Remove .*\?$/);
  await follow('button', /^Remove/, 'Roster');

  await follow('link', /^Log$/, 'Log');
  await expect(page.getByText(`Released the claim on ${ana.employeeId}`)).toBeVisible();
  await expect(page.getByText(`Removed ${ana.employeeId}`)).toBeVisible();
  await follow('link', /^Posted USD 5.00/, /^Posted payroll/);
  await follow('link', /^Payroll$/, 'Payroll');
  await follow('link', /^Funding$/, 'Funding');
  expect(await ana.balances()).toEqual({ USD: 5_00 });
});
