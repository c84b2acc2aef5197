import { expect, test } from './support';
import { openPayee, userWithPayee } from './support/bills';

async function startWaterPayee(app, accountNumber) {
  await app.tab('Bills').click();
  await app.button('Add payee').click();
  await app.pick('Country', 'Mexico');
  await app.chip('Category', 'Water').click();
  await app.pick('Biller', 'SACMEX');
  await app.field('Account number').fill(accountNumber);
}

test('an account number that is too long is refused, not cut to fit', async ({ app, backstage }) => {
  const ana = await backstage.newUser();
  await app.open(ana);
  await app.tab('Bills').click();
  await app.button('Add payee').click();
  await expect(app.text('Sample data')).toBeVisible();
  await app.pick('Biller', 'Nicor Gas');
  await app.field('Account number').fill('012345678901');
  await app.button('Save payee').click();
  await expect(app.text('Nicor Gas account numbers look like 12-34-56-7890 1.')).toBeVisible();

  await app.field('Account number').fill('012 345 678-90');
  await expect(app.field('Account number')).toHaveValue('01-23-45-6789 0');
  await app.button('Save payee').click();
  await expect(app.text(/^Gas · 01-23-45-6789.0$/)).toBeVisible();
  expect((await ana.call('GET /payees')).items).toMatchObject([{ accountNumber: '01234567890' }]);
});

test('adding the same payee twice points to the first', async ({ app, backstage }) => {
  const ana = await userWithPayee(backstage);
  await app.open(ana);
  await startWaterPayee(app, ana.payee.accountNumber);
  await app.button('Save payee').click();
  await expect(app.text('You have already saved this account')).toBeVisible();
  await app.button('Go to that payee').click();
  await expect(app.text(/^For Mamá · .*4471$/)).toBeVisible();
  expect((await ana.call('GET /payees')).items).toHaveLength(1);
});

test('going back asks before a typed number is lost', async ({ app, backstage }) => {
  await app.open(await backstage.newUser());
  await startWaterPayee(app, '21345678');
  await app.back();
  await app.button('Keep editing').click();
  await expect(app.field('Account number')).toHaveValue('2134 5678');
  await app.back();
  await app.button('Leave').click();
  await expect(app.text('No payees yet')).toBeVisible();
});

test('a payee is edited and removed, and its receipt stays as it was', async ({ app, backstage }) => {
  const ana = await userWithPayee(backstage);
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  await ana.payBill();
  await ana.settleBill('reject');
  await app.open(ana);
  await openPayee(app);
  await app.button('Edit').click();
  await app.field('Their name').fill('Abuela');
  await app.button('Save payee').click();
  await expect(app.button(/^Review [A-Z]{3} /)).toBeVisible();
  await expect(app.text(/^For Abuela · .*4471$/)).toBeVisible();

  await app.button('Edit').click();
  await app.button('Remove payee').click();
  await app.button('Yes, remove').click();
  await expect(app.text('No payees yet')).toBeVisible();
  await app.button(/^SACMEX.*Refunded$/).click();
  await expect(app.line('For')).toContainText('Mamá');
  await app.button('Add this payee again').click();
  await expect(app.button('Biller: SACMEX')).toBeVisible();
});
