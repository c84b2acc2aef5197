import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../testing/fakeServer';
import { accountList, anAccount, aTransaction, CONFIG } from '../../testing/records';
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
  [{ type: 'internal', counterpartyName: 'Rent' }, 'Rent · Sub-account · Today · USD 100.00 · Completed'],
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
