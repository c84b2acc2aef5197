import { expect, test } from './support';
import { anaAndLuis, reviewWith, stayWithinOneDay } from './support/people';

test('sending USD 40 leaves 460.00 and credits 40.00, with no fee and a completed row for both', async ({
  app,
  backstage,
}) => {
  const { ana, luis } = await anaAndLuis(backstage);
  await app.open(ana);
  await app.button('Send').click();
  await app.field('Note (optional)').fill('Lunch');
  await reviewWith(app, luis.phone.slice(2), '40');
  await expect(app.text('Send to Luis M.')).toBeVisible();
  await expect(app.line('Fee')).toContainText('USD 0.00');
  await app.button('Send').click();

  await expect(app.text('You sent USD 40.00')).toBeVisible();
  await expect(app.line('Note')).toContainText('Lunch');
  await app.button('Done').click();
  await expect(app.balance('USD')).toContainText('USD 460.00');
  await expect(app.button(/^Luis M\. .* −USD 40\.00 · Completed$/)).toBeVisible();

  await app.open(luis);
  await expect(app.balance('USD')).toContainText('USD 40.00');
  await expect(app.button(/^Ana T\. .* \+USD 40\.00 · Completed$/)).toBeVisible();
});

test('a resident of an unlicensed state gets the blocked message and no send form', async ({
  app,
  backstage,
  page,
}) => {
  await app.open(await backstage.newUser({ usdMinor: 50000, state: 'TX' }));
  await app.tab('Move').click();
  await app.button(/^Send to user/).click();
  await expect(app.text('Transfers to other users are not available where you live.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(app.button('Continue')).toHaveCount(0);
});

test('a double tap on Send makes one transaction', async ({ app, backstage }) => {
  const { ana, luis } = await anaAndLuis(backstage);
  await app.open(ana);
  await app.button('Send').click();
  await reviewWith(app, luis.email, '40');
  await app.doubleTap('Send');

  await expect(app.text('You sent USD 40.00')).toBeVisible();
  expect(await ana.transactions('p2p_out')).toHaveLength(1);
  expect(await luis.balances()).toEqual({ USD: 4000 });
});

test('a send whose reply is lost ends in its receipt, once', async ({ app, backstage }) => {
  const { ana, luis } = await anaAndLuis(backstage);
  await app.open(ana);
  await app.button('Send').click();
  await reviewWith(app, luis.email, '500');
  await app.loseReply('/transfers');
  await app.button('Send').click();

  await expect(app.text('You sent USD 500.00')).toBeVisible();
  expect(await luis.balances()).toEqual({ USD: 50000 });
});

test('a send over the daily cap says what is left', async ({ app, backstage }) => {
  await stayWithinOneDay(backstage);
  const { ana, luis } = await anaAndLuis(backstage, { usdMinor: 300000 });
  await ana.call('POST /transfers', { body: { to: luis.email, amountMinor: 240000, currency: 'USD' } });
  await app.open(ana);
  await app.button('Send').click();
  await reviewWith(app, luis.email, '100.01');
  await app.button('Send').click();

  await expect(app.text(/daily limit of USD 2,500\.00\. You have USD 100\.00 left today/)).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 60000 });
});

test('nobody unregistered, unreadable or oneself can be sent to', async ({ app, backstage }) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await app.open(ana);
  await app.button('Send').click();
  for (const [to, problem] of [
    ['nobody@example.com', /We found no wallet for this person/],
    ['12', /Enter a whole phone number or an e-mail address/],
    [ana.email, /That is your own wallet/],
  ] as const) {
    await reviewWith(app, to, '40');
    await expect(app.text(problem)).toBeVisible();
  }
});
