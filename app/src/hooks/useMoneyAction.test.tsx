import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveSession } from '../state/savedSession';
import { fakeServer, noReply, refusal } from '../testing/fakeServer';
import { aQuote, aTransaction } from '../testing/records';
import { press, renderApp, startApp, type } from '../testing/renderApp';

const CONFIRM = 'POST /fx/confirm';
const DISCARD = 'POST /operations/{key}/discard';
const RECEIPT = 'You got MXN 1,782.00';
const CHECKING = 'Checking your conversion of USD 100.00';
const SAVED = 'wallet.payment.user-ana';

async function readyToConfirm(confirm) {
  const server = fakeServer({
    'POST /fx/quote': aQuote(),
    'GET /transactions/{id}': aTransaction(),
    'GET /operations/{key}': refusal('NOT_FOUND'),
    [CONFIRM]: confirm,
  });
  await renderApp('Convert');
  await type('Amount to pay', '100');
  return server;
}

const keysSent = (server) => server.sent(CONFIRM).map(({ key }) => key);

it('sends once for two presses in one tick, after saving the key', async () => {
  let savedFirst;
  const server = await readyToConfirm(async () => {
    savedFirst = JSON.parse(await AsyncStorage.getItem(SAVED));
    return aTransaction();
  });
  const button = await screen.findByRole('button', { name: 'Confirm', disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await screen.findByText(RECEIPT)).toBeOnTheScreen();
  expect(keysSent(server)).toEqual([savedFirst.key]);
  expect(await AsyncStorage.getItem(SAVED)).toBeNull();
});

it('sends nothing when the key cannot be saved', async () => {
  const server = await readyToConfirm(aTransaction());
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key === SAVED ? Promise.reject(new Error('Disk full')) : setItem(key, value),
  );
  await press('Confirm');
  AsyncStorage.setItem.mockImplementation(setItem);

  expect(await screen.findByText(/could not save this payment, so it was not sent/)).toBeOnTheScreen();
  expect(keysSent(server)).toEqual([]);
});

it('uses a new key after a definite refusal', async () => {
  const server = await readyToConfirm(refusal('INSUFFICIENT_FUNDS', { shortMinor: 250, currency: 'USD' }));
  await press('Confirm');
  expect(await screen.findByText('Not enough money: you are USD 2.50 short.')).toBeOnTheScreen();

  server.replies[CONFIRM] = aTransaction();
  await press('Confirm');
  await screen.findByText(RECEIPT);
  expect(new Set(keysSent(server)).size).toBe(2);
});

it('does not take a refusal of the retry as the outcome of the first try', async () => {
  const server = await readyToConfirm(noReply);
  await press('Confirm');
  server.replies[CONFIRM] = refusal('RATE_LIMITED');
  await press('Try again');
  await waitFor(() => expect(keysSent(server)).toHaveLength(2));
  expect(await screen.findByText(CHECKING)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  server.replies['GET /operations/{key}'] = { status: 200, body: aTransaction() };
  expect(await screen.findByText(RECEIPT)).toBeOnTheScreen();
  expect(new Set(keysSent(server)).size).toBe(1);
});

it('shows the receipt of a payment that turns up while it is being discarded', async () => {
  const server = await readyToConfirm(noReply);
  await press('Confirm');
  await press('Discard');
  server.replies[DISCARD] = { status: 200, body: aTransaction() };
  await press('Yes, discard');
  expect(await screen.findByText(RECEIPT)).toBeOnTheScreen();
});

it('keeps a payment open until the server has discarded it, and then uses a new key', async () => {
  const server = await readyToConfirm(noReply);
  await press('Confirm');
  await press('Discard');
  server.replies[DISCARD] = refusal('UNAVAILABLE');
  await press('Yes, discard');
  await waitFor(() => expect(server.sent(DISCARD)).toHaveLength(1));
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  server.replies[DISCARD] = { status: 409, body: { code: 'DISCARDED', message: '' } };
  await press('Yes, discard');
  await screen.findByText('You discarded this payment, so no money moved.');
  server.replies[CONFIRM] = aTransaction();
  await press('Confirm');
  await screen.findByText(RECEIPT);
  const [discarded, paid] = keysSent(server);
  expect(server.sent(DISCARD).map(({ params }) => params.key)).toEqual([discarded, discarded]);
  expect(paid).not.toBe(discarded);
});

it('keeps an unknown payment through a 401 for that user alone, and never resends it', async () => {
  const server = await readyToConfirm(noReply);
  await press('Confirm');
  await screen.findByText(CHECKING);
  server.replies[CONFIRM] = refusal('UNAUTHORIZED');
  await press('Try again');
  await screen.findByText('Your session has ended. Sign in again.');

  screen.unmount();
  await saveSession({ token: 'token-luis', userId: 'user-luis', enrolled: true });
  await startApp();
  await screen.findByTestId('balance:USD');
  expect(screen.queryByText(CHECKING)).toBeNull();

  screen.unmount();
  await renderApp();
  expect(await screen.findByText(CHECKING)).toBeOnTheScreen();
  expect(keysSent(server)).toHaveLength(2);
  expect(server.sent('GET /operations/{key}').filter(({ token }) => token !== 'token-ana')).toEqual([]);
});
