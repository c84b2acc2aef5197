import { expect, test } from './support';
import { openPayee, payWaterBill, reviewBill, userWithPayee } from './support/bills';

test('a lost reply is looked up and ends in the receipt of one payment', async ({ app, backstage }) => {
  const ana = await userWithPayee(backstage);
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  await app.open(ana);
  await app.loseReply('/bills/pay');
  await payWaterBill(app);
  expect(await ana.transactions('bill')).toHaveLength(1);
  expect(await ana.balances()).toEqual({ USD: 43194 });
});

test('paying waits while the phone is offline, and works when it is back', async ({
  app,
  backstage,
  page,
}) => {
  const ana = await userWithPayee(backstage);
  await backstage.control('PUT /control/bills', { outcome: 'complete', delayMs: 0 });
  await app.open(ana);
  await reviewBill(app);
  await expect(app.button('Pay USD 28.06')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(app.button('Pay')).toBeDisabled();

  await page.context().setOffline(false);
  await app.button('Pay USD 28.06').click();
  await expect(app.text('SACMEX has MXN 500.00')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 43194 });
});

test('an expired quote pays nothing, and the new one says what changed', async ({ app, backstage, page }) => {
  const ana = await userWithPayee(backstage);
  await page.clock.install();
  await app.open(ana);
  await reviewBill(app);
  await expect(app.button('Pay USD 28.06')).toBeEnabled();
  await backstage.control('PUT /control/rates', { rates: { MXN: '17.00' } });
  await page.clock.runFor(31_000);
  await app.button('Pay USD 28.06').click();
  await expect(app.text('Refresh the quote to continue')).toBeVisible();
  expect(await ana.transactions('bill')).toEqual([]);

  await app.button('Refresh quote').click();
  await expect(app.text('Worse than before: you pay USD 1.65 more')).toBeVisible();
  await app.button('Pay USD 29.71').click();
  await expect(app.button('Done')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 43029 });
});

test('a pending payment is known after its payee is removed and added again, and a repeat needs a second confirmation', async ({
  app,
  backstage,
}) => {
  const ana = await userWithPayee(backstage);
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  await ana.payBill();
  await ana.call('DELETE /payees/{id}', { params: { id: ana.payee.id } });
  await ana.call('POST /payees', { body: ana.payee });
  await app.open(ana);
  await openPayee(app);
  await expect(app.line('On its way')).toContainText('−MXN 500.00');
  await expect(app.field('Amount')).toHaveValue('');
  await app.field('Amount').fill('500');
  await app.button(/^Review [A-Z]{3} /).click();
  await app.button('Pay USD 28.06').click();
  await expect(app.text('MXN 500.00 is already on its way to this account.')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 43194 });

  await app.button('Yes, pay again').click();
  await expect(app.button('Done')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 40388 });
});

test('with rates down a bill in the same currency is paid', async ({ app, backstage }) => {
  const ana = await userWithPayee(backstage, { billerId: 'us-peoples-gas', dueMinor: 6410 });
  await backstage.control('PUT /control/rates', { down: true });
  await app.open(ana);
  await reviewBill(app);
  await app.button('Pay USD 64.10').click();
  await expect(app.text('Peoples Gas has USD 64.10')).toBeVisible();
  await expect(app.text('Your rights')).toHaveCount(0);
  expect(await ana.balances()).toEqual({ USD: 39590 });
});

test('with rates down a bill in another currency shows no price', async ({ app, backstage }) => {
  await backstage.control('PUT /control/rates', { down: true });
  await app.open(await userWithPayee(backstage));
  await reviewBill(app);
  await expect(app.text('Rates unavailable, try again')).toBeVisible();
  await expect(app.button('Pay')).toBeDisabled();
});

test('a bill that costs more than the balance cannot be paid', async ({ app, backstage }) => {
  await app.open(await userWithPayee(backstage, { usdMinor: 2805 }));
  await reviewBill(app);
  await expect(app.text('Not enough money: you are USD 0.01 short.')).toBeVisible();
  await expect(app.button('Pay USD 28.06')).toBeDisabled();
});

test('a bill whose amount due is unknown is paid from a sub-account', async ({ app, backstage }) => {
  const ana = await userWithPayee(backstage, { dueMinor: null });
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  const { id } = await ana.call('POST /sub-accounts', { body: { name: 'Family', currency: 'USD' } });
  await ana.call('POST /sub-accounts/{id}/move', {
    params: { id },
    body: { direction: 'in', amountMinor: 5000 },
  });
  await app.open(ana);
  await openPayee(app);
  await expect(app.text(/^SACMEX gives no amount for this account/)).toBeVisible();
  await app.field('Amount').fill('320');
  await app.chip('Pay from', 'Family · USD').click();
  await app.button(/^Review [A-Z]{3} /).click();
  await app.button('Pay USD 17.96').click();
  await expect(app.text('USD 17.96 taken from Family')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 41000, Family: 3204 });
});
