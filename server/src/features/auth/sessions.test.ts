import { Scene } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../clock';

const scene = new Scene();

async function signIn({ email }, { language, device } = {}) {
  const { backstage } = scene;
  await backstage.call(undefined, 'POST /auth/request', { body: { email, language } });
  const body = { email, code: await backstage.codeFor(email), device };
  return (await backstage.call(undefined, 'POST /auth/verify', { body })).token;
}
const signInsTold = async (user) =>
  (await user.call('GET /messages')).items.filter(({ kind }) => kind === 'newSignIn');

test('a second sign-in is told to the owner, who alone can end it', async () => {
  const [ana, luis] = [await scene.backstage.newUser(), await scene.backstage.newUser()];
  expect(await signInsTold(ana)).toEqual([]);
  const other = await signIn(ana, { device: 'Android' });
  expect(await signInsTold(ana)).toMatchObject([{ body: expect.stringContaining('Android') }]);

  const { items } = await ana.call('GET /sessions');
  expect(items).toMatchObject([{ device: 'Android', current: false }, { current: true }]);
  const end = (user) => user.attempt('DELETE /sessions/{id}', { params: { id: items[0].id } });
  expect([(await end(luis)).outcome, (await end(ana)).outcome]).toEqual(['NOT_FOUND', 'OK']);
  expect((await scene.backstage.attempt(other, 'GET /me')).outcome).toBe('UNAUTHORIZED');
  expect((await ana.call('GET /sessions')).items).toHaveLength(1);
});

test("signing in keeps an account's language, which also words its code", async () => {
  const ana = await scene.backstage.newUser();
  await ana.call('PATCH /me', { body: { language: 'es' } });
  await signIn(ana, { language: 'en' });
  expect((await ana.call('GET /me')).language).toBe('es');
  expect((await scene.backstage.mails(ana.email)).find(({ code }) => code).text).toContain('Tu código');
});

test('a session ends after 30 days, and then a sign-in is no news', async () => {
  const ana = await scene.backstage.newUser();
  await scene.backstage.advance(29.9 * DAY_MS);
  expect((await ana.attempt('GET /me')).outcome).toBe('OK');
  await scene.backstage.advance(0.1 * DAY_MS);
  expect((await ana.attempt('GET /me')).outcome).toBe('UNAUTHORIZED');
  await ana.signInAgain();
  expect(await signInsTold(ana)).toEqual([]);
});
