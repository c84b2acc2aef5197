import { expect, test } from './support';
import { quoteHundredDollars } from './support/convert';
import { anaAndLuis, askFor } from './support/people';
import { touchTwice } from './support/thumb';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

test("a double tap on Confirm does not press the receipt's Done", async ({ app, backstage, page }) => {
  const ana = await backstage.newUser({ usdMinor: 50000 });
  await app.open(ana);
  await quoteHundredDollars(app);
  await touchTwice(app.button('Confirm'), 450, () => app.line('Reference').waitFor());

  await app.button('Done').tap({ trial: true });
  await expect(page).toHaveURL(/\/receipt\//);
  expect(await ana.transactions('fx')).toHaveLength(1);
});

test('a double tap on Decline does not decline the request that takes its place', async ({
  app,
  backstage,
  page,
}) => {
  const { ana, luis } = await anaAndLuis(backstage);
  await askFor(luis, ana, 1100);
  await askFor(luis, ana, 2200);
  await app.open(ana);
  await app.button(/^Activity/).tap();
  await touchTwice(app.button('Decline'), 200, () =>
    page
      .getByTestId('request')
      .filter({ hasText: 'USD 11.00' })
      .getByRole('button', { name: 'Decline', disabled: false })
      .waitFor(),
  );

  await app.button('Pay').tap();
  await expect(app.button('Pay USD 11.00')).toBeVisible();
  const { items } = await ana.call('GET /requests');
  expect(items.map(({ status }) => status)).toEqual(['declined', 'open']);
});
