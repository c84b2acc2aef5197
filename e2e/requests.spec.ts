import { expect, test } from './support';
import { anaAndLuis, askFor, reviewWith } from './support/people';

const statusOfNewest = async (user) => (await user.call('GET /requests')).items[0]?.status;

test('paying an open request of 25.00 marks it paid and changes both balances', async ({
  app,
  backstage,
}) => {
  const { ana, luis } = await anaAndLuis(backstage);
  await askFor(luis, ana, 2500);
  await app.open(ana);
  await app.button('Activity (1)').click();
  await app.button('Pay').click();
  await app.doubleTap('Pay USD 25.00');

  await expect(app.text('You sent USD 25.00')).toBeVisible();
  await app.button('Done').click();
  await expect(app.text('Open requests')).toHaveCount(0);
  expect(await statusOfNewest(luis)).toBe('paid');
  expect([await ana.balances(), await luis.balances()]).toEqual([{ USD: 47500 }, { USD: 2500 }]);
});

test('the requester sees a request become paid, and can cancel another', async ({ app, backstage, page }) => {
  const { ana, luis } = await anaAndLuis(backstage);
  const newest = page.getByTestId('request').first();
  await app.open(luis);
  await app.button('Request').click();
  await reviewWith(app, ana.email, '25');
  await app.doubleTap('Send request');
  await expect(app.text('Request sent to Ana T.')).toBeVisible();
  await expect(newest).toContainText(/You asked Ana T\..*USD 25\.00Open/);

  const { items } = await ana.call('GET /requests');
  expect(items).toHaveLength(1);
  await ana.call('POST /requests/{id}/pay', { params: { id: items[0].id } });
  await expect(newest).toContainText('Paid');

  await reviewWith(app, ana.email, '30');
  await app.button('Send request').click();
  await app.button('Cancel request').click();
  await expect(newest).toContainText('USD 30.00Cancelled');
});

test('a request arrives live on top of Activity, where a gated user can decline it but not pay', async ({
  app,
  backstage,
}) => {
  const { ana, luis } = await anaAndLuis(backstage, { state: 'TX' });
  await app.open(ana);
  await app.button('Activity').click();
  await expect(app.text('+USD 500.00').last()).toBeVisible();

  await askFor(luis, ana, 2500, 'Tickets');
  await expect(app.text(/^Tickets · Expires/)).toBeVisible();
  await expect(app.text('Transfers to other users are not available where you live.')).toBeVisible();
  await expect(app.button('Pay')).toBeDisabled();
  await app.button('Decline').click();
  await expect(app.text('Open requests')).toHaveCount(0);
  expect(await statusOfNewest(luis)).toBe('declined');
});

test('a request cancelled while it is being confirmed is not paid', async ({ app, backstage }) => {
  const { ana, luis } = await anaAndLuis(backstage);
  const { id } = await askFor(luis, ana, 2500);
  await app.open(ana);
  await app.button('Activity (1)').click();
  await app.button('Pay').click();
  await luis.call('POST /requests/{id}/cancel', { params: { id } });
  await app.button('Pay USD 25.00').click();

  await expect(app.text('This request is no longer open.')).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 50000 });
});
