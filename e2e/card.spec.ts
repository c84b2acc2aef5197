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
  await expect(app.text(/^The card was frozen/)).toBeVisible();

  await app.toggle('Freeze card').click();
  await expect(app.text('Active')).toBeVisible();
  expect((await buyWithCard(backstage, ana, 100)).approved).toBe(true);
});

test('a stolen card is replaced, and the new number is copied but not stored', async ({
  app,
  backstage,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const ana = await backstage.newUser();
  await app.open(ana);
  await app.tab('Card').click();
  await app.button(/^Lost, stolen or damaged/).click();
  await app.chip('What happened?', 'Stolen').click();
  const { id } = await ana.call('GET /card');
  await app.button('Close and replace').click();
  await expect.poll(async () => (await ana.call('GET /card')).id).not.toBe(id);

  const { number } = await ana.call('POST /card/reveal');
  await expect(app.text(`•••• •••• •••• ${number.slice(-4)}`)).toBeVisible();
  await app.button(/^Card details/).click();
  await app.button('Copy card number').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(number);
  expect(await app.stored()).not.toContain(number);
});

test('another session is listed and ended', async ({ app, backstage, page }) => {
  const ana = await backstage.newUser();
  const other = await backstage.client(ana.email);
  await app.open(ana);
  await page.goto(`${backstage.url}/app/profile/sessions`);
  await app.button('Sign out Unnamed device').click();
  await expect(app.button('Sign out Unnamed device')).toBeHidden();
  expect((await other.attempt('GET /me')).outcome).toBe('UNAUTHORIZED');
});
