import { expect, test } from './support';
import { reviewBill, userWithPayee } from './support/bills';
import { doubleTextSize, layoutFaults } from './support/layout';
import { anaAndLuis, askFor } from './support/people';
import { TOURS } from './support/tour';

const expectWhole = (page, screen?) => expect.poll(() => layoutFaults(page), screen).toEqual([]);

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, tour] of Object.entries(TOURS)) {
  test(`every screen of ${name} is whole in Spanish with text at 200%`, async ({ app, backstage, page }) => {
    test.slow();
    await doubleTextSize(page);
    await tour({ app, backstage, language: 'es', look: (screen) => expectWhole(page, screen) });
  });
}

test('with text at 200%, a warning leaves the buttons of its sheet in reach', async ({
  app,
  backstage,
  page,
}) => {
  const ana = await userWithPayee(backstage);
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  await ana.payBill();
  await doubleTextSize(page);
  await app.open(ana);
  await reviewBill(app, '500');
  await app.button('Pay USD 28.06').click();
  await expect(app.button('Yes, pay again')).toBeVisible();
  await expectWhole(page);
});

test('with text at 200%, every digit of a large amount is in view', async ({ app, backstage, page }) => {
  await doubleTextSize(page);
  await app.open(await backstage.newUser({ usdMinor: 10_000_000_00 }));
  await app.button('Convert').click();
  await app.button('Max').click();
  await expect(app.field('Amount to get')).toHaveValue('178,200,000.00');
  await expectWhole(page);
});

test('a long word in a note or a name stays on the screen', async ({ app, backstage, page }) => {
  const { ana, luis } = await anaAndLuis(backstage);
  const name = 'W'.repeat(40);
  await ana.call('POST /sub-accounts', { body: { name, currency: 'USD' } });
  await askFor(luis, ana, 2500, 'x'.repeat(140));
  await app.open(ana);
  await app.button(`${name} · USD 0.00`).click();
  await expect(app.button('Move in')).toBeVisible();
  await expectWhole(page);
  await app.back();

  await app.button('Activity (1)').click();
  await app.button('Pay').click();
  await app.button('Pay USD 25.00').click();
  await expect(app.line('Note')).toBeVisible();
  await expectWhole(page);
});
