import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { fakeServer } from '../../testing/fakeServer';
import { press, renderApp } from '../../testing/renderApp';
import { monthsSince, spanOfMonth } from './spans';

const line = (type, counterpartyName, amountMinor, balanceMinor) => ({
  ...{ type, counterpartyName, amountMinor, balanceMinor },
  ...{ date: '2027-01-05', transactionId: 'transaction-1', reference: '7K4Q-92MD', givenBack: false },
});
const lines = [line('payroll', 'Acme', 91240, 101240), line('card', '<b>Pharmacy</b>', -4120, 97120)];
const STATEMENT = {
  from: '2027-01-01',
  to: '2027-01-31',
  accounts: [
    {
      accountId: 'account-usd',
      kind: 'main',
      name: 'Main',
      currency: 'USD',
      openingMinor: 10000,
      closingMinor: 97120,
      lines,
    },
  ],
  fees: [{ amountMinor: 299, currency: 'USD' }],
  spreads: [{ amountMinor: 1800, currency: 'MXN' }],
  wagesMinor: 91240,
};

async function printed(control) {
  fakeServer({ 'GET /statement': STATEMENT });
  await renderApp('Statement');
  await screen.findByText('−USD 41.20');
  await press(control);
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  return printToFileAsync.mock.lastCall[0].html;
}

it("prints balances, lines and totals, with a merchant's name as text", async () => {
  const html = await printed('Statement as PDF');
  for (const text of ['USD 100.00', 'USD 971.20', '−41.20', 'USD 2.99', 'MXN 18.00', '&#60;b&#62;Pharmacy'])
    expect(html).toContain(text);
});

it('proves income with no balance or spending', async () => {
  const html = await printed(/^Proof of income/);
  expect(html).toMatch(/Acme.*USD 912\.40/);
  expect(html).not.toMatch(/Pharmacy|971\.20|1,012\.40/);
});

it('offers every month of the wallet, each to its last day or today', () => {
  const today = '2028-03-31';
  expect(monthsSince('2027-12-31', today).map((month) => spanOfMonth(month, today).to)).toEqual([
    '2028-03-31',
    '2028-02-29',
    '2028-01-31',
    '2027-12-31',
  ]);
  expect(spanOfMonth('2028-03', '2028-03-09')).toEqual({ from: '2028-03-01', to: '2028-03-09' });
});
