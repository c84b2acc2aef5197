import { expect, test } from './support';
import { openRent } from './support/people';

test('deleting a sub-account that holds 10.00 is blocked with "Move funds out first"', async ({
  app,
  backstage,
}) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await openRent(ana, 1000);
  await app.open(ana);
  await app.button('Rent · USD 10.00').click();
  await app.button('Delete sub-account').click();

  await expect(app.text('Move funds out first')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 49000, Rent: 1000 });
});

test('a sub-account is made with a goal, filled, renamed, emptied and deleted', async ({
  app,
  backstage,
}) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await app.open(ana);
  await app.button('Sub-accounts').click();
  await app.button('New sub-account').click();
  await app.button('Create').click();
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.field('Name').fill('Rent');
  await app.field('Goal (optional)').fill('1200');
  await app.doubleTap('Create');
  await app.button(/^Rent · 0% of USD 1,200\.00/).click();

  await app.button('Move in').click();
  await app.field('Amount').fill('500.01');
  await expect(app.text('Not enough money: you are USD 0.01 short.')).toBeVisible();
  await app.field('Amount').fill('300');
  await expect(app.line('Main after')).toContainText('USD 200.00');
  await app.doubleTap('Move');
  await expect(app.text('25% of USD 1,200.00')).toBeVisible();

  await app.button('Rename or change goal').click();
  await app.field('Name').fill('School');
  await app.button('Save').click();
  await expect(app.text('School').first()).toBeVisible();
  await expect(app.text('25% of USD 1,200.00')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 20000, School: 30000 });

  await app.button('Move out').click();
  await app.field('Amount').fill('300');
  await app.button('Move').click();
  await expect(app.text('0% of USD 1,200.00')).toBeVisible();
  await app.button('Delete sub-account').click();
  await app.button('Delete').click();
  await expect(app.text('No sub-accounts yet')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 50000 });
});
