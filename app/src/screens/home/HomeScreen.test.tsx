import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { aSummary } from '../../testing/bills';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aMessage, inboxOf } from '../../testing/messages';
import { aCard } from '../../testing/people';
import { phone } from '../../testing/phone';
import { accountList, anAccount, aPayee, aTransaction, aUser, CONFIG } from '../../testing/records';
import { press, renderApp } from '../../testing/renderApp';

it('shows each balance while rates are down, claims nothing offline, and finds by itself that they are back', async () => {
  const items = [anAccount(), anAccount({ id: 'account-mxn', currency: 'MXN', balanceMinor: 178200 })];
  const server = fakeServer({ 'GET /accounts': { ...accountList(items), total: null } });
  await renderApp();
  expect(screen.getByText('MXN 1,782.00')).toBeOnTheScreen();
  expect(screen.getByText(/up to date/)).toBeOnTheScreen();

  server.reachable = false;
  await server.emit('connect');
  await screen.findByText(/once we can reach the server/);
  expect(screen.queryByText(/up to date|1 USD =/)).not.toBeOnTheScreen();

  server.reachable = true;
  await phone.setAppState('active');
  await screen.findByText(/up to date/);
  server.replies['GET /accounts'] = accountList(items);
  expect(await screen.findByTestId('total', {}, { timeout: 30_000 })).toBeOnTheScreen();
});

it('says what is set aside, what is owed on the card, and that the wallet is held', async () => {
  fakeServer({
    'GET /accounts': accountList([anAccount(), anAccount({ id: 'rent', kind: 'sub', balanceMinor: 30000 })]),
    'GET /card': aCard({ owedMinor: 300 }),
    'GET /me': aUser({ walletStatus: 'held' }),
  });
  await renderApp();
  expect(await screen.findByText('You owe USD 3.00 on your card')).toBeOnTheScreen();
  expect(screen.getByText('Payments from your wallet are on hold')).toBeOnTheScreen();
  expect(screen.getByText('USD 300.00 of it is set aside')).toBeOnTheScreen();
});

it('shows what is coming up, and calls a plan covered only when it is', async () => {
  const coming = { payeeId: 'payee-cfe', amountMinor: 50000, currency: 'MXN', date: '2099-01-07' };
  const byPlan = (planId, covered) => ({
    ...coming,
    plan: { planId, covered, kind: 'autopay', accountId: 'account-usd' },
  });
  fakeServer({
    'GET /payees': { items: [aPayee()] },
    'GET /bills/summary': aSummary({ comingUp: [coming, byPlan('a', true), byPlan('b', null)] }),
  });
  await renderApp();
  expect(await screen.findAllByText('Autopay on Jan 7, 2099, from Main')).toHaveLength(2);
  expect(screen.getAllByText(/^(Not c|C)overed/)).toHaveLength(1);
  await press('Pay · CFE · Mamá');
  expect(await screen.findByText('Review MXN 500.00')).toBeOnTheScreen();
});

it('opens offline on payees that release 1.0.0 saved without a standing', async () => {
  const server = fakeServer({ 'GET /payees': { items: [aPayee()] } });
  await renderApp();
  const key = 'wallet.cache.user-ana';
  await waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain('payee-cfe'));
  screen.unmount();
  const saved = JSON.parse(await AsyncStorage.getItem(key), (name, value) =>
    name === 'standing' ? undefined : value,
  );
  await AsyncStorage.setItem(key, JSON.stringify(saved));
  server.reachable = false;
  await renderApp('Bills');
  expect(await screen.findByText('For Mamá · ••9012')).toBeOnTheScreen();
});

it('keeps the latest transactions, and says so, when reading them again fails', async () => {
  const server = fakeServer({ 'GET /transactions': { items: [aTransaction()] } });
  await renderApp();
  await screen.findByText('USD to MXN');
  server.replies['GET /transactions'] = refusal('UNAVAILABLE');
  await server.emit('connect');
  expect(await screen.findByText(/not available right now/)).toBeOnTheScreen();
  expect(screen.getByText('USD to MXN')).toBeOnTheScreen();
});

it('learns the decimals of a currency added while it runs', async () => {
  const server = fakeServer();
  await renderApp();
  server.replies['GET /config'] = {
    ...CONFIG,
    currencies: [...CONFIG.currencies, { code: 'JPY', decimals: 0 }],
  };
  server.replies['GET /accounts'] = accountList([
    anAccount(),
    anAccount({ id: 'yen', currency: 'JPY', balanceMinor: 14850 }),
  ]);
  await server.emit('transaction.updated', aTransaction());
  expect(await screen.findByText('JPY 14,850')).toBeOnTheScreen();
});

it('shows unread failures from the inbox two at a time, until they are read', async () => {
  const failures = ['CFE', 'izzi', 'SACMEX'].map((id) => aMessage({ id, title: `${id} failed` }));
  const server = fakeServer(inboxOf(aMessage({ id: 'due', kind: 'billDue', title: 'Due' }), ...failures));
  await renderApp();
  await screen.findByText('izzi failed');
  expect(screen.queryByText(/^(SACMEX failed|Due)$/)).not.toBeOnTheScreen();

  await press('Mark read');
  expect(await screen.findByText('SACMEX failed')).toBeOnTheScreen();
  expect(server.sent('POST /messages/read')).toMatchObject([{ body: { ids: ['CFE', 'izzi'] } }]);
});
