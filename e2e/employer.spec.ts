import { expect, test } from './support';

test('an administrator signs in, chooses columns and posts a payroll once', async ({ page, backstage }) => {
  const ana = await backstage.newUser();
  const withoutWallet = await backstage.hire();
  const button = (name: string) => page.getByRole('button', { name });

  await page.goto(`${backstage.url}/admin`);
  const earlierCode = await backstage.codeFor('payroll@demo.example');
  await page.getByLabel('E-mail').fill('payroll@demo.example');
  await button('Send code').click();
  await expect.poll(() => backstage.codeFor('payroll@demo.example')).not.toBe(earlierCode);
  await page.getByLabel('Code').fill(await backstage.codeFor('payroll@demo.example'));
  await button('Sign in').click();

  await page.getByRole('link', { name: 'Run payroll' }).click();
  const buffer = Buffer.from(`Who;Owed\n${ana.employeeId};1.234,56\n${withoutWallet.employeeId};9,70\n`);
  await page.locator('[type=file]').setInputFiles({ name: 'week.csv', mimeType: 'text/csv', buffer });
  await page.getByLabel('Pay date').first().fill('2027-01-08');
  await button('Review file').click();

  await page.getByRole('combobox', { name: 'Employee ID' }).selectOption('A');
  await page.getByRole('combobox', { name: 'Net pay' }).selectOption('B');
  await button('Read the file this way').click();
  await expect(page.getByText('USD 9.70 to pay another way')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 0 });

  await button('Post USD 1,234.56').dblclick();
  await expect(page.getByText('Posted on')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 123456 });
});
