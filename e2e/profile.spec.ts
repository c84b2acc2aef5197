import { expect, test } from './support';

test('Profile changes the currency of the total on Home', async ({ app, backstage }) => {
  await app.open(await backstage.newUser({ usdMinor: 10000 }));
  await app.button('Profile').click();
  await app.chip('Display currency', 'MXN').click();
  await expect(app.chip('Display currency', 'MXN')).toBeChecked();
  await app.back();
  await expect(app.text('MXN 1,800.00')).toBeVisible();
});

test('Profile shows the residence, and changes the language', async ({ app, backstage }) => {
  await app.open(await backstage.newUser());
  await app.button('Profile').click();
  await expect(app.line('Residence')).toContainText('Illinois, United States');
  await expect(app.toggle('Use contacts')).toBeDisabled();
  await app.chip('Language', 'Español').click();
  await expect(app.line('Residencia')).toContainText('Illinois, Estados Unidos');
});

test('changing employer claims the new roster entry and keeps the money', async ({ app, backstage }) => {
  const ana = await backstage.newUser({ usdMinor: 10000 });
  const { employerCode, employeeId, dob } = await backstage.hire({ employerCode: 'OTHER' });
  await app.open(ana);
  await app.button('Profile').click();
  await app.button('Change employer').click();
  await app.field('Employer code').fill(employerCode);
  await app.field('Employee ID').fill(employeeId);
  await app.field('Date of birth').fill(dob);
  await app.button('Link this employer').click();

  await expect(app.text('Your details')).toBeVisible();
  expect(await ana.call('GET /me')).toMatchObject({ employeeId, phone: ana.phone });
  expect(await ana.balances()).toEqual({ USD: 10000 });
});
