import { screen } from '@testing-library/react-native';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aMessage, inboxOf } from '../../testing/messages';
import { accountList, anAccount, aTransaction, CONFIG } from '../../testing/records';
import { press, renderApp } from '../../testing/renderApp';

it('shows each balance when the total needs a rate that is down', async () => {
  const items = [anAccount(), anAccount({ id: 'account-mxn', currency: 'MXN', balanceMinor: 178200 })];
  fakeServer({ 'GET /accounts': { ...accountList(items), total: null } });
  await renderApp();
  expect(screen.getByText('Total unavailable')).toBeOnTheScreen();
  expect(screen.getByText('MXN 1,782.00')).toBeOnTheScreen();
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
