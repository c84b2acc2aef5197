import { expect, test } from './support';
import { openPayee, userWithPayee } from './support/bills';

test('autopay is turned on, pays a bill that is due, shows its run, and ends with its payee', async ({
  app,
  backstage,
}) => {
  const ana = await userWithPayee(backstage, { billerId: 'us-peoples-gas', dueMinor: 6410, dueInDays: 1 });
  await app.open(ana);
  await openPayee(app);
  await app.toggle('Autopay').click();
  await app.button('Turn on and pay USD 64.10').click();
  await expect(app.button(/^Today · Autopay · .*USD 64.10 · Completed$/)).toBeVisible();
  expect(await ana.balances()).toEqual({ USD: 39590 });

  await app.button(/^Autopay Peoples Gas · Mamá/).click();
  await expect(app.button(/^Peoples Gas · Mamá · .*−USD 64.10 · Completed$/)).toBeVisible();
  await app.button('See the bill').click();
  await app.button('Edit').click();
  await app.button('Remove payee').click();
  await expect(app.text(/^This ends a plan:/)).toBeVisible();
  await app.button('Yes, remove').click();
  await expect(app.text('No payees yet')).toBeVisible();
  expect((await ana.call('GET /plans')).items).toEqual([]);
});
