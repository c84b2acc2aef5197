import { expect, test } from './support';

const ANAS_BALANCE = '"balanceMinor":73519';

test('a 401 returns to Welcome and clears the token and every cached figure', async ({
  app,
  backstage,
  page,
}) => {
  await page.routeWebSocket(/socket\.io/, () => undefined);
  const ana = await backstage.newUser({ usdMinor: 73519 });
  await app.open(ana);
  await app.saved(ANAS_BALANCE);

  await ana.call('POST /auth/sign-out');
  // A return to the app, not a tap: a read that is still on its way may already have ended the session.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(app.text('Your session has ended. Sign in again.')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['wallet.language']);
});

test('the next user sees nothing of the last, from the cache or from a reply in flight', async ({
  app,
  backstage,
  page,
}) => {
  const ana = await backstage.newUser({ usdMinor: 73519 });
  const luis = await backstage.newUser({ usdMinor: 1200 });
  await app.open(ana);
  await expect(app.balance('USD')).toContainText('USD 735.19');

  const held = [];
  await page.route('**/accounts', async (route) => {
    if (route.request().headers().authorization !== `Bearer ${ana.token}`) return route.fallback();
    const response = await route.fetch();
    held.push(() => route.fulfill({ response }));
  });
  await app.button('Refresh').click();
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await app.signOut();

  await page.evaluate(() => {
    new MutationObserver(() => {
      if (document.body.textContent.includes('735.19')) document.body.dataset.leaked = 'yes';
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await app.field('E-mail').fill(luis.email);
  await app.button('Send code').click();
  await app.field('Code').fill(await backstage.codeFor(luis.email));
  await app.button('Sign in').click();
  await expect(app.balance('USD')).toContainText('USD 12.00');
  await Promise.all(held.map((release) => release()));

  await backstage.payWages(luis, 100);
  await expect(app.balance('USD')).toContainText('USD 13.00');
  await expect(page.locator('body')).not.toHaveAttribute('data-leaked');
  expect(await app.stored()).not.toContain(ana.id);
  await expect(ana.call('GET /me')).rejects.toThrow('UNAUTHORIZED');
});

test('a restart without the server opens on the cached balances and their time', async ({
  app,
  backstage,
  page,
}) => {
  await app.open(await backstage.newUser({ usdMinor: 73519 }));
  await app.saved(ANAS_BALANCE);

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(app.text(/^Offline · Balances as of .*\d\d:\d\d$/)).toBeVisible();
  await expect(app.balance('USD')).toContainText('USD 735.19');

  await page.unrouteAll();
  await expect(app.text(/^Offline/)).toHaveCount(0);
});
