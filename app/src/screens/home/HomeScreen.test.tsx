import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aBill, accountList, anAccount, aTransaction, CONFIG, refunded } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const plain = { counterAmountMinor: undefined, counterCurrency: undefined, creditAccountId: undefined };
const incoming = { ...plain, debitAccountId: undefined, creditAccountId: 'account-usd' };
const refund = {
  accountId: 'account-usd',
  amountMinor: 10000,
  currency: 'USD',
  at: new Date().toISOString(),
};

it.each([
  [{}, 'USD to MXN · Convert · Today · −USD 100.00 · Completed'],
  [
    { ...incoming, type: 'payroll', counterpartyName: 'Acme' },
    'Payroll · Acme · Today · +USD 100.00 · Completed',
  ],
  [
    { ...plain, type: 'card', status: 'pending', counterpartyName: 'Shop' },
    'Shop · Card · Today · −USD 100.00 · Pending',
  ],
  [
    { ...incoming, type: 'card', counterpartyName: 'Shop' },
    'Shop · Card refund · Today · +USD 100.00 · Completed',
  ],
  [
    { ...plain, type: 'p2p_out', counterpartyName: 'Luis P.' },
    'Luis P. · Sent · Today · −USD 100.00 · Completed',
  ],
  [
    { ...incoming, type: 'p2p_in', counterpartyName: 'Luis P.' },
    'Luis P. · Received · Today · +USD 100.00 · Completed',
  ],
  [
    { ...plain, type: 'xborder', feeMinor: 299, counterpartyName: 'Rosa M.' },
    'Rosa M. · To Mexico · Today · −USD 102.99 · Completed',
  ],
  [
    { ...plain, type: 'bill', status: 'failed', refund, counterpartyName: 'CFE' },
    'CFE · Bill · Today · USD 100.00 · Failed · Refunded',
  ],
  [{ type: 'internal', counterpartyName: 'Rent' }, 'Rent · Moved in · Today · USD 100.00 · Completed'],
  [
    { type: 'internal', counterpartyName: 'Rent', debitAccountId: 'rent', counterpartyId: 'rent' },
    'Rent · Moved out · Today · USD 100.00 · Completed',
  ],
])('describes transaction %#', async (changes, label) => {
  fakeServer({ 'GET /transactions': { items: [aTransaction(changes)] } });
  await renderApp();
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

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

it('points out unseen failures two at a time, until each is dismissed', async () => {
  let items = [
    refunded(aBill({ id: 'a', counterpartyName: 'CFE' }), 'REJECTED'),
    refunded(aBill({ id: 'b', counterpartyName: 'izzi' }), 'RETURNED', 'reversed'),
    refunded(aBill({ id: 'c', counterpartyName: 'SACMEX' }), 'REJECTED'),
  ];
  fakeServer({
    'GET /alerts': () => ({ items }),
    'DELETE /alerts/{id}': ({ params }) => {
      items = items.filter(({ id }) => id !== params.id);
      return {};
    },
  });
  await renderApp();
  expect(await screen.findByText('Your payment to izzi was sent back')).toBeOnTheScreen();
  expect(screen.getByText('More unseen notices: 1')).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]));
  expect(await screen.findByText('Your payment to SACMEX did not go through')).toBeOnTheScreen();
  expect(screen.queryByText(/CFE/)).not.toBeOnTheScreen();
});
