import { expect, test } from './support';
import { payWaterBill, reviewBill, userWithPayee } from './support/bills';

const MONEY_BACK = 'USD 28.06 is back in Main';

let ana;
test.beforeEach(async ({ app, backstage }) => {
  ana = await userWithPayee(backstage);
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  await app.open(ana);
});

const status = (page) => page.getByTestId('receipt-status').filter({ visible: true });

test('a water bill abroad that the network rejects is failed and the balance is restored', async ({
  app,
  backstage,
  page,
}) => {
  await reviewBill(app);
  await expect(app.line('Transfer Amount')).toContainText('USD 28.06');
  await expect(app.line('Transfer Fees')).toContainText('USD 0.00');
  await expect(app.line('Total')).toContainText('USD 28.06');
  await expect(app.line('Exchange Rate')).toContainText('1 USD = 17.82 MXN');
  await expect(app.line('Total to Recipient')).toContainText('MXN 500.00');
  await app.doubleTap('Pay USD 28.06');
  await expect(app.text('Sent to SACMEX')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 43194 });

  await backstage.control('PUT /control/rates', { rates: { MXN: '17.00' } });
  await ana.settleBill('reject');
  await expect(app.text(MONEY_BACK)).toBeVisible();
  await expect(app.text('SACMEX did not find this account number. The bill was not paid.')).toBeVisible();
  await expect(status(page)).toHaveText('FailedRefunded');
  await expect.poll(async () => (await ana.call('GET /alerts')).items).toEqual([]);
  await app.back();
  await expect(app.button(/^SACMEX.*Failed · Refunded$/)).toBeVisible();
  await app.tab('Home').click();
  await expect(app.balance('USD')).toContainText('USD 460.00');
  await expect(app.text('Needs you')).toHaveCount(0);
  expect(await ana.transactions('bill')).toMatchObject([{ status: 'failed' }]);
});

test('a completed bill has the remittance notices, on screen and in its PDF, and a proof in Spanish', async ({
  app,
  page,
}) => {
  await payWaterBill(app);
  await expect(app.text(/^Expected by /)).toBeVisible();
  await ana.settleBill('complete');
  await expect(app.text('SACMEX has MXN 500.00')).toBeVisible();
  await expect(app.button('Cancel payment')).toHaveCount(0);

  await app.button('Share').click();
  const pdf = page.frameLocator('iframe[data-print]').locator('body');
  for (const words of ['Date Available', '30 minutes', '180 days', '1-855-411-2372', 'Mamá']) {
    await expect(app.text(new RegExp(words)).first()).toBeVisible();
    await expect(pdf).toContainText(words);
  }
  await app.button('Share proof of payment').click();
  await app.chip('Language of the PDF', 'Español').click();
  await app.button('Share PDF').click();
  const [{ confirmation }] = await ana.transactions('bill');
  for (const words of ['Pagado por', 'Ana Torres', ana.payee.accountNumber, confirmation])
    await expect(pdf).toContainText(words);
  await app.button('Close').click();
  await app.button('Done').click();
  await expect(app.button(/^SACMEX · For Mamá.*Paid \w{3} \d+$/)).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 43194 });
});

test('a bill that is returned after completion is refunded, and can be paid again', async ({ app, page }) => {
  await payWaterBill(app);
  await ana.settleBill('complete');
  await expect(status(page)).toHaveText('Completed');
  await ana.settleBill('return');
  await expect(app.text(MONEY_BACK)).toBeVisible();
  await expect(status(page)).toHaveText('ReversedRefunded');
  expect(await ana.balances()).toEqual({ USD: 46000 });

  await app.button('Pay again').click();
  await app.button(/^Review [A-Z]{3} /).click();
  await app.button('Pay USD 28.06').click();
  await expect(status(page)).toHaveText('Pending');
  expect(await ana.balances()).toEqual({ USD: 43194 });
});

test('a wrong account number is corrected from the receipt, which keeps the old one', async ({ app }) => {
  await payWaterBill(app);
  await ana.settleBill('reject');
  await app.button('Check the account number').click();
  await app.field('Account number').fill('2134 5678 9012 4417');
  await app.button('Save payee').click();
  await expect(app.line('Account number')).toContainText(ana.payee.accountNumber);
  await expect(app.button('Check the account number')).toHaveCount(0);

  await app.button('Pay the new number, ••4417').click();
  await expect(app.text(/^For Mamá · 2134.5678.9012.4417$/)).toBeVisible();
});

test('a pending bill is cancelled after a confirmation', async ({ app, page }) => {
  await payWaterBill(app);
  await app.button('Cancel payment').click();
  await app.button('Keep the payment').click();
  await expect(status(page)).toHaveText('Pending');

  await app.button('Cancel payment').click();
  await app.doubleTap('Yes, cancel it');
  await expect(app.text(MONEY_BACK)).toBeVisible();
  await expect(status(page)).toHaveText('CancelledRefunded');
  expect(await ana.balances()).toEqual({ USD: 46000 });
});

test('a cancel that comes after the biller has the money says that it is too late', async ({ app, page }) => {
  await payWaterBill(app);
  await page.route('**/cancel', (route) => ana.settleBill('complete').then(() => route.fallback()));
  await app.button('Cancel payment').click();
  await app.button('Yes, cancel it').click();
  await expect(app.text('Too late to cancel')).toBeVisible();
  await app.button('OK').click();
  await expect(status(page)).toHaveText('Completed');
  expect(await ana.balances()).toEqual({ USD: 43194 });
});

test('a cancel while the biller network is down refunds only once it is back', async ({
  app,
  backstage,
  page,
}) => {
  await backstage.control('PUT /control/bills', { outcome: 'down' });
  await payWaterBill(app);
  await app.button('Cancel payment').click();
  await app.button('Yes, cancel it').click();
  await expect(status(page)).toHaveText('Cancelling');
  expect(await ana.balances()).toEqual({ USD: 43194 });

  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  await expect(app.text(MONEY_BACK)).toBeVisible({ timeout: 60_000 });
  expect(await ana.balances()).toEqual({ USD: 46000 });
});

test('with the biller network down a bill waits, and is paid when it is back', async ({ app, backstage }) => {
  await backstage.control('PUT /control/bills', { outcome: 'down' });
  await payWaterBill(app);
  await expect(app.text('Sending to SACMEX')).toBeVisible();

  await backstage.control('PUT /control/bills', { outcome: 'complete', delayMs: 0 });
  await expect(app.text('SACMEX has MXN 500.00')).toBeVisible({ timeout: 60_000 });
  expect(await ana.balances()).toEqual({ USD: 43194 });
});

test("a bill whose network's reply and notice are both lost is paid once", async ({ app, backstage }) => {
  await backstage.control('PUT /control/bills', { outcome: 'silent' });
  await reviewBill(app);
  await app.button('Pay USD 28.06').click();
  await expect(app.text('SACMEX has MXN 500.00')).toBeVisible({ timeout: 60_000 });
  const { items } = await backstage.control('GET /control/payments');
  expect(items.filter((each) => each.destination.accountNumber === ana.payee.accountNumber)).toHaveLength(1);
});

test('a bill that settles while the phone is offline catches up on reconnecting', async ({ app, page }) => {
  await payWaterBill(app);
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await app.open(ana);
  await app.button(/^SACMEX.*Pending$/).click();
  await page.context().setOffline(true);
  await expect(app.button('Cancel payment')).toBeDisabled();
  await ana.settleBill('complete');
  await expect(status(page)).toHaveText('Pending');

  await page.context().setOffline(false);
  await expect(app.text('SACMEX has MXN 500.00')).toBeVisible();
  await app.back();
  await expect(app.button(/^SACMEX.*Completed$/)).toBeVisible();
});

test('a failure while the app was closed is on Home and in the Inbox, and is settled by paying from the Bills tab', async ({
  app,
  page,
}) => {
  const failure = /^Your payment to SACMEX for Mamá did not go through/;
  await page.goto('about:blank');
  await ana.payBill();
  await ana.settleBill('reject');
  await app.open(ana);
  await expect(app.button(failure)).toBeVisible();

  await payWaterBill(app);
  await app.button('Done').click();
  await app.tab('Home').click();
  await expect(app.button(failure)).toHaveCount(0);
  await app.button(/^Inbox/).click();
  await app.button(failure).click();
  await expect(app.text('You have paid this account since')).toBeVisible();
  await expect(app.button('Pay again')).toHaveCount(0);
});

test('a reported problem stands on its receipt', async ({ app }) => {
  await payWaterBill(app);
  await app.button(/^Report a problem/).click();
  await app.chip('What went wrong?', 'It did not arrive').click();
  await app.button('Send report').click();
  await expect(app.text(/^Case .* we answer by /)).toBeVisible();
  expect((await ana.call('GET /cases')).items).toMatchObject([{ reason: 'notReceived' }]);
});
