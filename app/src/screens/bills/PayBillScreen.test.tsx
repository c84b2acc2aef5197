import { act, screen } from '@testing-library/react-native';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aBill, aBiller, accountList, anAccount, aPayee, aQuote } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const owing = (amountMinor) => ({ due: { amountMinor, currency: 'MXN' } });
const pesos = anAccount({ id: 'account-mxn', name: 'MXN', currency: 'MXN', balanceMinor: 60000 });
const amountField = () => screen.getByLabelText('Amount');
const reviewButton = () => screen.getByRole('button', { name: 'Review payment' });

async function openPayBill({ biller = {}, params = {}, ...replies } = {}) {
  const server = fakeServer({
    'GET /payees': { items: [aPayee({ biller: aBiller(biller) })] },
    'GET /payees/{id}/due': owing(50000),
    'POST /bills/quote': aQuote({ debitMinor: 2806, creditMinor: 50000, spreadMinor: 508 }),
    'POST /bills/pay': aBill(),
    'GET /transactions/{id}': aBill(),
    ...replies,
  });
  await renderApp('PayBill', { payeeId: 'payee-cfe', ...params });
  return server;
}

it('fills in the amount due, discloses its price and pays on the quote', async () => {
  const server = await openPayBill();
  await press('Review payment');
  await screen.findByText('1 USD = 17.82 MXN');
  expect(screen.getByTestId('line:Total to Recipient')).toHaveTextContent(/MXN 500.00$/);
  await press('Pay USD 28.06');
  expect(await screen.findByText('MXN 500.00 is on its way')).toBeOnTheScreen();
  expect(server.sent('POST /bills/pay')).toMatchObject([
    { body: { payeeId: 'payee-cfe', accountId: 'account-usd', amountMinor: 50000, quoteId: 'quote-1' } },
  ]);
});

it('keeps what was typed when the amount due arrives late, and offers that instead', async () => {
  let answer;
  await openPayBill({ 'GET /payees/{id}/due': () => new Promise((resolve) => (answer = resolve)) });
  await type('Amount', '320');
  expect(reviewButton()).toBeEnabled();
  await act(async () => answer(owing(50000)));
  await screen.findByText('MXN 500.00 · Due');
  expect(amountField()).toHaveDisplayValue('320');
  await press('Use this amount');
  expect(amountField()).toHaveDisplayValue('500.00');
});

it('does not change the amount under review when what is due changes', async () => {
  const server = await openPayBill({ 'GET /accounts': accountList([anAccount(), pesos]) });
  await press('Review payment');
  server.replies['GET /payees/{id}/due'] = owing(55000);
  await server.emit('connect');
  await screen.findByText('MXN 550.00 · Due');
  await press('Pay MXN 500.00');
  await screen.findByText('MXN 500.00 is on its way');
  expect(server.sent('POST /bills/pay')).toMatchObject([{ body: { amountMinor: 50000 } }]);
  expect(server.sent('POST /bills/quote')).toEqual([]);
});

it('pays when the look-up fails, even to a biller that takes only the full amount', async () => {
  await openPayBill({ biller: { partial: false }, 'GET /payees/{id}/due': refusal('UNAVAILABLE') });
  await screen.findByText(/could not get the amount due/);
  await type('Amount', '320');
  expect(reviewButton()).toBeEnabled();
});

it.each([
  [{}, 50000, '0.99', 'The minimum is MXN 1.00.'],
  [{}, 50000, '20000.01', 'The maximum is MXN 20,000.00.'],
  [{ partial: false }, 50000, '499.99', 'This biller takes only the full amount due, MXN 500.00.'],
  [{ partial: false }, 0, '10', 'Nothing is due, and this biller takes only the full amount due.'],
])('keeps the rules of biller %j with %i due', async (biller, dueMinor, text, problem) => {
  await openPayBill({ biller, 'GET /payees/{id}/due': owing(dueMinor) });
  await type('Amount', text);
  expect(await screen.findByText(problem)).toBeOnTheScreen();
  expect(reviewButton()).toBeDisabled();
});

it.each([
  ['600', 'MXN balance'],
  ['600.01', 'Main'],
])('suggests, for MXN %s, %s', async (text, name) => {
  await openPayBill({ 'GET /accounts': accountList([anAccount(), pesos]) });
  await type('Amount', text);
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

it('starts from an earlier payment, though its account has been deleted', async () => {
  await openPayBill({ params: { amountMinor: 123456, accountId: 'deleted' } });
  await screen.findByText('MXN 500.00 · Due');
  expect(amountField()).toHaveDisplayValue('1,234.56');
  expect(screen.getByRole('radio', { name: 'Main' })).toBeChecked();
  expect(reviewButton()).toBeEnabled();
});

it('says so when the payee is gone', async () => {
  await openPayBill({ 'GET /payees': { items: [] } });
  expect(await screen.findByText(/no longer saved/)).toBeOnTheScreen();
});
