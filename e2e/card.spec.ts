import { expect, test } from './support';
import { buyWithCard } from './support/people';

test('a purchase shows on the card, and freezing declines the next until it is undone', async ({
  app,
  backstage,
}) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await app.open(ana);
  await app.tab('Card').click();
  await expect(app.text('No card transactions yet')).toBeVisible();
  await buyWithCard(backstage, ana, 4120);
  await expect(app.button(/^Grocery store .* −USD 41\.20 · Pending$/)).toBeVisible();

  await app.toggle('Freeze card').click();
  await expect(app.text('Frozen')).toBeVisible();
  expect((await buyWithCard(backstage, ana, 100)).approved).toBe(false);

  await app.toggle('Freeze card').click();
  await expect(app.text('Active')).toBeVisible();
  expect((await buyWithCard(backstage, ana, 100)).approved).toBe(true);
});

test('the card number is copied, but neither shown nor stored', async ({ app, backstage, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const ana = await backstage.newUser();
  const { number } = await ana.call('POST /card/reveal');
  await app.open(ana);
  await app.tab('Card').click();
  await expect(app.text(`•••• •••• •••• ${number.slice(-4)}`)).toBeVisible();
  await app.button('Copy card number').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(number);
  expect(await page.evaluate(() => document.body.innerHTML + JSON.stringify(localStorage))).not.toContain(
    number,
  );
});
