// The spec's twelve checks, the hard way: by touch, at 320 points, in Spanish, with text at 200%, on a slow network.
import { expect, test } from './support';
import { userWithPayee } from './support/bills';
import { doubleTextSize, layoutFaults } from './support/layout';
import { anaAndLuis, askFor, openRent } from './support/people';
import { touchTwice } from './support/thumb';
import { WORDS } from './support/tour';

const words = WORDS.es;
const SPANISH = { language: 'es' };
const SLOW = { offline: false, latency: 400, downloadThroughput: 500_000, uploadThroughput: 50_000 };

test.use({ hasTouch: true, viewport: { width: 320, height: 568 }, locale: 'es-MX' });
let devTools;
test.beforeEach(async ({ page }) => {
  test.slow();
  await page.clock.install();
  await doubleTextSize(page);
  devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', SLOW);
});

function thumbOn(app) {
  return {
    tap: (name) => app.button(name).first().tap(),
    async write(name, text) {
      await app.page.getByRole('textbox', { name, exact: true }).tap();
      await app.page.keyboard.insertText(text);
    },
    async see(text) {
      await expect(app.text(text).first()).toBeVisible();
      await expect.poll(() => layoutFaults(app.page), String(text)).toEqual([]);
    },
  };
}

test('1, 2, 3: not eligible, then enrolled, then paid', async ({ app, backstage }) => {
  const { tap, write, see } = thumbOn(app);
  const hired = await backstage.hire();
  await app.open(undefined, SPANISH);
  await write(words.welcome.email, hired.email);
  await tap(words.welcome.sendCode);
  await write(words.welcome.code, await backstage.codeFor(hired.email));
  await tap(words.welcome.signIn);
  await write(words.enrollment.employerCode, hired.employerCode);
  await write(words.enrollment.employeeId, 'NOBODY');
  await app.field(words.enrollment.dob).fill(hired.dob);
  await tap(new RegExp(`^${words.enrollment.state}:`));
  await app.chip(words.enrollment.state, 'Illinois').tap();
  await write(words.enrollment.phone, hired.phone);
  await tap(words.enrollment.submit);
  await see(words.errors.codes.NOT_ELIGIBLE);

  await app.field(words.enrollment.employeeId).fill(hired.employeeId);
  await tap(words.enrollment.submit);
  await expect(app.balance('USD')).toContainText('USD 0.00');
  await see(words.transaction.none);

  await backstage.payWages(hired, 50000);
  await tap(words.common.refresh);
  await expect(app.balance('USD')).toContainText('USD 500.00');
  await see('+USD 500.00');
});

test('4, 12, 6, 7, 11: one send by a double tap, a conversion, an expired quote, and no signal', async ({
  app,
  backstage,
  page,
}) => {
  const { tap, write, see } = thumbOn(app);
  const { ana, luis } = await anaAndLuis(backstage);
  await app.open(ana, SPANISH);
  await tap(words.home.send);
  await write(words.move.person, luis.email);
  await write(words.common.amount, '40');
  await tap(words.move.continue);
  await see('USD 0.00');
  const send = page.getByRole('dialog').getByRole('button', { name: words.move.send, exact: true });
  await touchTwice(send, 300, () => app.button(words.common.done).waitFor());
  await see(words.transaction.status.completed);
  await tap(words.common.done);
  expect([await ana.balances(), await luis.balances()]).toEqual([{ USD: 46000 }, { USD: 4000 }]);

  await tap(words.home.convert);
  await write(words.convert.amountToPay, '100');
  await see('MXN 1,782.00');
  await app.button(words.common.confirm).tap({ trial: true });
  await page.clock.fastForward(31_000);
  await tap(words.common.confirm);
  await see(words.quote.expiredTitle);
  expect(await ana.transactions('fx')).toEqual([]);
  await tap(words.quote.refresh);
  await expect(app.text(words.quote.expiredTitle)).toBeHidden();
  await tap(words.common.confirm);
  await tap(words.common.done);
  await expect(app.balance('MXN')).toContainText('MXN 1,782.00');
  await expect(app.balance('USD')).toContainText('USD 360.00');

  // While it emulates a slow network, the browser does not tell the page that it is offline.
  await devTools.detach();
  await page.context().setOffline(true);
  await tap(words.home.convert);
  await see(new RegExp(`^${words.common.offlineBalances.replace('{{asOf}}', '')}.*\\d\\d:\\d\\d`));
  await expect(app.button(words.common.confirm)).toBeDisabled();
});

test('5, 10: the gate, and a sub-account that is not empty', async ({ app, backstage }) => {
  const { tap, see } = thumbOn(app);
  const ana = await backstage.newUser({ usdMinor: 50000, state: 'TX' });
  await openRent(ana, 1000);
  await app.open(ana, SPANISH);
  await tap(words.home.send);
  await see(words.errors.codes.P2P_BLOCKED);
  await expect(app.field(words.move.person)).toBeHidden();
  await app.page.goBack();

  await tap(/^Rent · /);
  await tap(words.subAccounts.delete);
  await see(words.errors.codes.BALANCE_NOT_ZERO);
});

test('8, 9: a rejected bill, and a request', async ({ app, backstage }) => {
  const { tap, see } = thumbOn(app);
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  const ana = await userWithPayee(backstage);
  const luis = await backstage.newUser({ name: 'Luis Mora' });
  await askFor(luis, ana, 2500);
  await app.open(ana, SPANISH);
  await app.page.getByRole('tab', { name: words.titles.Bills }).tap();
  await tap(/Mamá · ••4471/);
  await tap(words.bills.reviewAmount.replace('{{amount}}', 'MXN 500.00'));
  await tap(words.bills.payTotal.replace('{{total}}', 'USD 28.06'));
  await see(words.transaction.status.pending);
  await ana.settleBill('reject');
  await see(words.transaction.refunded);
  expect(await ana.balances()).toEqual({ USD: 46000 });

  await app.page.goto(`${backstage.url}/app/activity`);
  await tap(words.requests.pay);
  await tap(words.requests.payAmount.replace('{{amount}}', 'USD 25.00'));
  await see(words.transaction.status.completed);
  expect([await ana.balances(), await luis.balances()]).toEqual([{ USD: 43500 }, { USD: 2500 }]);
});
