import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { fakeServer } from '../testing/fakeServer';
import { aCard, aRequest, aTransfer } from '../testing/people';
import { phone } from '../testing/phone';
import { accountList, aPayee, aUser, CONFIG } from '../testing/records';
import { goTo, startApp } from '../testing/renderApp';
import { createQueryCache } from './queryCache';

const without = (record, ...fields) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !fields.includes(key)));

/** Under the keys, and with only the fields, that release 1.0.0 saved. */
const SAVED_QUERIES = [
  [['GET /config', {}], without(CONFIG, 'terms', 'partnerName')],
  [['GET /me', {}], without(aUser(), 'mailMoneyIn', 'mailReminders', 'walletStatus')],
  [['GET /accounts', {}], accountList()],
  [['GET /transactions', { query: { limit: 5 } }], { items: [aTransfer()] }],
  [['GET /transactions', 'paged', '{}'], { pages: [{ items: [aTransfer()] }], pageParams: [''] }],
  [['GET /alerts', {}], { items: [] }],
  [['GET /requests', { query: { status: 'open', limit: 200 } }], { items: [aRequest()] }],
  [['GET /payees', {}], { items: [without(aPayee(), 'standing')] }],
  [['GET /card', {}], without(aCard(), 'replacing', 'owedMinor')],
];
const UNFINISHED = {
  key: 'key-from-before',
  route: 'POST /transfers',
  input: { body: { to: 'luis@example.com', amountMinor: 4000, currency: 'USD' } },
  amountMinor: 4000,
  currency: 'USD',
};

beforeEach(async () => {
  const older = createQueryCache();
  for (const [key, data] of SAVED_QUERIES) older.setQueryData(key, data);
  phone.keychain.set('wallet.token', 'token-ana');
  await AsyncStorage.multiSet([
    ['wallet.session', JSON.stringify({ userId: 'user-ana', enrolled: true })],
    ['wallet.cache.user-ana', JSON.stringify({ buster: '1', timestamp: 1, clientState: dehydrate(older) })],
    ['wallet.payment.user-ana', JSON.stringify(UNFINISHED)],
  ]);
});

it('opens all that release 1.0.0 left on the phone, with no network to fill in what it lacks', async () => {
  fakeServer().reachable = false;
  await startApp();
  expect(await screen.findByTestId('balance:USD')).toHaveTextContent(/USD 460\.00/);
  expect(screen.getByText(/Checking.*USD 40\.00/)).toBeOnTheScreen();

  for (const [route, text, params] of [
    ['Home', '−USD 40.00'],
    ['Card', /4242/],
    ['Bills', new RegExp(aPayee().biller.name)],
    ['PayBill', new RegExp(aPayee().biller.name), { payeeId: aPayee().id }],
    ['Activity', 'Luis M. asks you'],
    ['Receipt', '7K4Q-92MD', { id: 'transaction-1' }],
    ['Help', CONFIG.operator.contact],
    ['Profile', '+1 312 555 0142'],
  ]) {
    await goTo(route, params);
    expect(await screen.findAllByText(text)).not.toEqual([]);
    expect(screen.queryAllByText(/undefined|NaN|could not be shown/)).toEqual([]);
  }
  expect(screen.getByRole('switch', { name: 'Money in', checked: true })).toBeOnTheScreen();
});

it('looks its unfinished payment up, and does not send it again', async () => {
  const server = fakeServer({
    'GET /operations/{key}': { status: 200, body: aTransfer() },
    'POST /transfers': aTransfer(),
  });
  await startApp();
  await screen.findByRole('button', { name: 'View receipt' });
  expect(server.sent('GET /operations/{key}')[0].params.key).toBe(UNFINISHED.key);
  expect(server.sent('POST /transfers')).toEqual([]);
});
