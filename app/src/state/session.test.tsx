import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { sharePdf } from '../device/sharePdf';
import { fakeServer, refusal } from '../testing/fakeServer';
import { phone } from '../testing/phone';
import { accountList, anAccount, aUser } from '../testing/records';
import { press, renderApp, startApp, type } from '../testing/renderApp';
import { saveSession } from './savedSession';

const WELCOME = 'Your pay, in any currency';
const ANA = { token: 'token-ana', userId: 'user-ana', enrolled: true };
const SIGN_IN_AS_LUIS = {
  'POST /auth/request': {},
  'POST /auth/verify': { token: 'token-luis', userId: 'user-luis', enrolled: true },
  'GET /me': aUser({ id: 'user-luis' }),
  'GET /accounts': accountList([anAccount({ balanceMinor: 1200 })]),
};

async function signIn() {
  await type('E-mail', ' Luis@Example.com ');
  await press('Send code');
  await type('Code', '1234 5678');
  await press('Sign in');
  expect(await screen.findByTestId('balance:USD')).toHaveTextContent(/USD 12\.00/);
}

it('keeps the token in secure storage, on this device only, and nowhere else', async () => {
  const server = fakeServer(SIGN_IN_AS_LUIS);
  await startApp();
  await signIn();

  expect(server.sent('POST /auth/request')[0].body).toEqual({ email: 'luis@example.com', language: 'en' });
  expect(server.sent('POST /auth/verify')[0].body).toEqual({
    email: 'luis@example.com',
    code: '12345678',
    device: expect.stringMatching(/^(iPhone|Android)/),
  });
  expect(setItemAsync).toHaveBeenCalledWith('wallet.token', 'token-luis', {
    keychainAccessible: 'this device only',
  });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'token-luis',
  );
});

it("asks for the code in the phone's language", async () => {
  const server = fakeServer(SIGN_IN_AS_LUIS);
  phone.locale = { languageCode: 'es', decimalSeparator: '.' };
  await startApp();
  await type('Correo electrónico', 'luis@example.com');
  await press('Enviar código');
  expect(server.sent('POST /auth/request')[0].body.language).toBe('es');
});

it('opens Welcome when secure storage throws, and can still sign in', async () => {
  fakeServer(SIGN_IN_AS_LUIS);
  await saveSession(ANA);
  await AsyncStorage.setItem('wallet.cache.user-ana', '{}');
  phone.keychainError = new Error('Could not decrypt the value');
  await startApp();

  expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
  await signIn();
  expect(await AsyncStorage.getItem('wallet.cache.user-ana')).toBeNull();
});

it('keeps the session when the app starts on a locked phone', async () => {
  fakeServer();
  await saveSession(ANA);
  phone.keychainError = new Error('User interaction is not allowed.');
  await startApp();
  await screen.findByText(WELCOME);

  phone.keychainError = undefined;
  await phone.setAppState('active');
  expect(await screen.findByTestId('balance:USD')).toBeOnTheScreen();
});

it('erases shared PDFs on Sign out', async () => {
  fakeServer();
  await renderApp('Profile');
  await sharePdf('<p>Paid</p>', 'Receipt');
  await press('Sign out');
  await screen.findByText(WELCOME);
  expect([...phone.files]).toEqual([]);
});

it('opens Welcome, and drops the token, when it has outlived a reinstall', async () => {
  const server = fakeServer();
  await saveSession(ANA);
  await AsyncStorage.clear();
  await startApp();

  expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
  expect(server.sent('GET /me')).toEqual([]);
});

it('checks the session when the server closes the socket', async () => {
  const server = fakeServer();
  await renderApp();
  server.replies['GET /me'] = refusal('UNAUTHORIZED');
  await server.closeSockets();

  expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

it("does not let a late 401 for the last user end the next one's session", async () => {
  const server = fakeServer();
  await renderApp();
  let answerLate;
  server.replies['GET /accounts'] = () => new Promise((resolve) => (answerLate = resolve));
  server.replies['GET /me'] = refusal('UNAUTHORIZED');
  await phone.setAppState('active');
  await screen.findByText(WELCOME);

  Object.assign(server.replies, SIGN_IN_AS_LUIS);
  await signIn();
  answerLate(refusal('UNAUTHORIZED'));
  server.replies['GET /accounts'] = accountList([anAccount({ balanceMinor: 1300 })]);
  await server.emit('connect');

  await waitFor(() => expect(screen.getByTestId('balance:USD')).toHaveTextContent(/USD 13\.00/));
  expect(phone.keychain.get('wallet.token')).toBe('token-luis');
});
