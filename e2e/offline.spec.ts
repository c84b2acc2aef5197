import { expect, test } from './support';
import { anaAndLuis, askFor, findInMexico, openRent, reviewWith } from './support/people';

async function expectOffline(app, ...buttons) {
  await expect(app.text(/^Offline · Balances as of .*\d\d:\d\d$/).last()).toBeVisible();
  for (const name of buttons) await expect(app.button(name)).toBeDisabled();
}

test('offline, the card, requests and sub-accounts show cached figures and move nothing', async ({
  app,
  backstage,
  context,
}) => {
  const { ana, luis } = await anaAndLuis(backstage);
  await askFor(luis, ana, 2500);
  await openRent(ana, 1000, 4000);
  await app.open(ana);
  await app.tab('Card').click();
  await app.saved('"issuerRef"', '"pageParams"', '"fromName"');
  await context.setOffline(true);

  await expectOffline(app, /^Card details/);
  await expect(app.toggle('Freeze card')).toBeDisabled();
  await app.tab('Home').click();
  await app.button('Activity (1)').click();
  await expectOffline(app, 'Pay', 'Decline');
  await expect(app.text('+USD 500.00')).toBeVisible();
  await app.back();
  await app.button('Rent · USD 10.00').click();
  await expectOffline(app, 'Move in', 'Move out', 'Delete sub-account');
  await expect(app.text('25% of USD 40.00')).toBeVisible();
  await app.back();
  await app.button('Sub-accounts').click();
  await expectOffline(app, 'New sub-account');
  await app.back();
  await app.button('Profile').click();
  await expectOffline(app, 'Change employer');
});

for (const [screen, confirm] of [
  ['Send', 'Send'],
  ['Request', 'Send request'],
]) {
  test(`offline, ${screen} is disabled until the server answers again`, async ({
    app,
    backstage,
    context,
  }) => {
    const { ana, luis } = await anaAndLuis(backstage);
    await app.open(ana);
    await app.button(screen).click();
    await reviewWith(app, luis.email, '40');
    await expect(app.button(confirm)).toBeEnabled();
    await context.setOffline(true);

    await expectOffline(app, confirm);
    await app.button('Cancel').click();
    await expectOffline(app, 'Continue');
    await context.setOffline(false);
    await expect(app.button('Continue')).toBeEnabled();
  });
}

test('offline, Send to Mexico shows no rate and cannot be confirmed', async ({ app, backstage, context }) => {
  await app.open(await backstage.newUser({ usdMinor: 50000 }));
  await findInMexico(app);
  await app.field('You send').fill('100');
  await expect(app.button('Confirm')).toBeEnabled();
  await context.setOffline(true);

  await expectOffline(app, 'Confirm');
  await expect(app.line('Exchange Rate')).toHaveCount(0);
});
