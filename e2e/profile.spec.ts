import { expect, test } from './support';

test('Profile changes the currency of the total on Home', async ({ app, backstage }) => {
  await app.open(await backstage.newUser({ usdMinor: 10000 }));
  await app.button('Profile').click();
  await app.chip('Display currency', 'MXN').click();
  await expect(app.chip('Display currency', 'MXN')).toBeChecked();
  await app.back();
  await expect(app.text('MXN 1,800.00')).toBeVisible();
});

test('Activity lists the wages', async ({ app, backstage }) => {
  await app.open(await backstage.newUser({ usdMinor: 10000 }));
  await app.button('Activity').click();
  await expect(app.text('+USD 100.00')).toBeVisible();
});
