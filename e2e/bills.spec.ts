import { expect, test } from './support';

async function userWithWaterPayee(backstage, usdMinor = 46000) {
  const ana = await backstage.newUser({ usdMinor });
  await ana.call('POST /payees', {
    body: { country: 'MX', category: 'water', billerId: 'mx-sacmex', accountNumber: '2134567890124471' },
  });
  return ana;
}

async function reviewWaterBill(app, amount) {
  await app.tab('Bills').click();
  await app.button(/^SACMEX · Water/).click();
  await app.field('Amount').fill(amount);
  await app.button('Review payment').click();
}

test('a bill that the network rejects is failed and the balance is restored', async ({ app, backstage }) => {
  const ana = await userWithWaterPayee(backstage);
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  await app.open(ana);
  await reviewWaterBill(app, '500');
  await expect(app.line('Transfer Amount')).toContainText('USD 28.06');
  await expect(app.line('Transfer Fees')).toContainText('USD 0.00');
  await expect(app.line('Exchange Rate')).toContainText('1 USD = 17.82 MXN');
  await expect(app.line('Total to Recipient')).toContainText('MXN 500.00');
  await app.doubleTap('Pay USD 28.06');
  await expect(app.text('Sent')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 43194 });

  const { items } = await backstage.control('GET /control/payments');
  await backstage.control(`POST /control/payments/${items[0].reference}/reject`);
  await expect(app.text('USD 28.06 is back in Main')).toBeVisible();
  await expect(app.text('Failed')).toBeVisible();
  await app.button('Done').click();
  await expect(app.button(/^SACMEX.*Failed · Refunded$/)).toBeVisible();
  await app.tab('Home').click();
  await expect(app.balance('USD')).toContainText('USD 460.00');
  expect(await ana.transactions('bill')).toMatchObject([{ status: 'failed' }]);
});

test('the same bill twice in a day needs a second confirmation', async ({ app, backstage }) => {
  const ana = await userWithWaterPayee(backstage);
  await app.open(ana);
  await reviewWaterBill(app, '500');
  await app.button('Pay USD 28.06').click();
  await app.button('Done').click();

  await reviewWaterBill(app, '500');
  await app.button('Pay USD 28.06').click();
  await expect(app.text('You paid this same amount to this account in the last 24 hours.')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 43194 });
  await app.button('Yes, pay again').click();
  await expect(app.button('Done')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 40388 });
});

test('a bill that costs more than the balance cannot be paid', async ({ app, backstage }) => {
  await app.open(await userWithWaterPayee(backstage, 2805));
  await reviewWaterBill(app, '500');
  await expect(app.text('Not enough money: you are USD 0.01 short.')).toBeVisible();
  await expect(app.button('Pay USD 28.06')).toBeDisabled();
});

test('an account number that is too long is refused, not cut to fit', async ({ app, backstage }) => {
  const ana = await backstage.newUser();
  await app.open(ana);
  await app.tab('Bills').click();
  await app.button('Add payee').click();
  await app.pick('Biller', 'Nicor Gas');
  await app.field('Account number').fill('012345678901');
  await app.button('Save payee').click();
  await expect(app.text('Nicor Gas account numbers look like 12-34-56-7890 1.')).toBeVisible();

  await app.field('Account number').fill('012 345 678-90');
  await expect(app.field('Account number')).toHaveValue('01-23-45-6789 0');
  await app.button('Save payee').click();
  await expect(app.button('Nicor Gas · Gas · ••7890')).toBeVisible();
  expect((await ana.call('GET /payees')).items).toMatchObject([{ accountNumber: '01234567890' }]);
});
