import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { phone } from '../../testing/phone';
import { aUser, CONFIG } from '../../testing/records';
import { goTo, press, startApp, type } from '../../testing/renderApp';

const SIGN_IN = {
  'POST /auth/request': {},
  'POST /auth/verify': { token: 'token-ana', userId: 'user-ana', enrolled: true },
};

async function askForCode(replies = {}, typed = 'ana@example.com') {
  const server = fakeServer({ ...SIGN_IN, ...replies });
  await startApp();
  await type('E-mail', typed);
  await press('Send code');
  return server;
}

async function enterCode(code = '12345678') {
  await type('Code', code);
  await press('Sign in');
}

it('takes a pasted address and code', async () => {
  const server = await askForCode({}, '\u202dAna Ruiz <Ana@Example.com>\u202c');
  expect(await screen.findByText(/sent to ana@example\.com\.$/)).toBeOnTheScreen();
  await enterCode('\u200e1234 5678\u200b');
  expect(server.sent('POST /auth/verify')[0].body.code).toBe('12345678');
});

it('is still on the code step after a restart, and no longer after signing out', async () => {
  const server = await askForCode();
  await screen.findByText('Check your e-mail');
  screen.unmount();
  await startApp();
  await enterCode();
  await screen.findByTestId('balance:USD');
  expect(server.sent('POST /auth/request')).toHaveLength(1);

  await goTo('Profile');
  await press('Sign out');
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

(Platform.OS === 'android' ? it : it.skip)("goes back to the address on Android's Back", async () => {
  await askForCode();
  await screen.findByText('Check your e-mail');
  expect(await phone.pressBack()).toBe(true);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
  expect(await phone.pressBack()).toBe(false);
});

it.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [7200, '2 hours'],
])('says how long to wait when the server says %i seconds', async (retryAfterSeconds, wait) => {
  await askForCode({ 'POST /auth/request': refusal('RATE_LIMITED', { retryAfterSeconds }) });
  expect(await screen.findByText(`Too many tries. Try again in ${wait}.`)).toBeOnTheScreen();
});

it('lets the last code be entered when no other may be sent', async () => {
  await askForCode({
    'POST /auth/request': refusal('RATE_LIMITED', { field: 'email', retryAfterSeconds: 600 }),
  });
  await screen.findByText('Use the last code that we sent you');
  await enterCode();
  expect(await screen.findByTestId('balance:USD')).toBeOnTheScreen();
});

it("shows a Spanish account in Spanish on an English phone, and changes the account only by the user's choice", async () => {
  let user = aUser({ language: 'es' });
  const server = await askForCode({ 'GET /me': () => user, 'PATCH /me': ({ body }) => (user = aUser(body)) });
  await enterCode();
  await press('Perfil');
  expect(server.sent('PATCH /me')).toEqual([]);

  await press('English', 'radio');
  await waitFor(() => expect(user.language).toBe('en'));
  expect(await screen.findByText('For the app and its e-mails.')).toBeOnTheScreen();
});

it('links to the privacy policy before anything is typed', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  fakeServer({ 'GET /config': { ...CONFIG, operator: { privacyUrl: 'https://wallet.test/privacy' } } });
  await startApp();
  await press('Privacy policy');
  expect(openURL).toHaveBeenCalledWith('https://wallet.test/privacy');
});
