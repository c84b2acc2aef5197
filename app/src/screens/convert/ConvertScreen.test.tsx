import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { en } from '../../locales/en';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { phone } from '../../testing/phone';
import { accountList, anAccount, aQuote, CONFIG } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const lastQuoted = (server) => server.sent('POST /fx/quote').at(-1).body;

it('handles a currency without decimals by data alone', async () => {
  const server = fakeServer({
    'GET /config': { ...CONFIG, currencies: [...CONFIG.currencies, { code: 'JPY', decimals: 0 }] },
    'POST /fx/quote': aQuote({ to: 'JPY', creditMinor: 14850, spreadMinor: 150 }),
  });
  await renderApp('Convert');
  await press('JPY', 'radio');
  await type('Amount to get', '14.5');
  expect(screen.getByText('JPY has no decimals.')).toBeOnTheScreen();

  await type('Amount to get', '14850');
  expect(await screen.findByText('JPY 14,850')).toBeOnTheScreen();
  expect(lastQuoted(server)).toEqual({
    fromAccountId: 'account-usd',
    toCurrency: 'JPY',
    amountMinor: 14850,
    side: 'to',
  });
});

it('fills in Max with the decimal mark of the phone, and keeps the figure with its currency on a swap', async () => {
  phone.locale = { languageCode: 'en', decimalSeparator: ',' };
  const server = fakeServer({
    'GET /accounts': accountList([
      anAccount({ balanceMinor: 123456 }),
      anAccount({ id: 'account-mxn', currency: 'MXN' }),
    ]),
    'POST /fx/quote': aQuote(),
  });
  await renderApp('Convert');
  await press('Max');
  await press('Swap currencies');
  await screen.findByText(/^Held for/);

  expect(screen.getByLabelText('Amount to get')).toHaveDisplayValue('1234,56');
  expect(lastQuoted(server)).toEqual({
    fromAccountId: 'account-mxn',
    toCurrency: 'USD',
    amountMinor: 123456,
    side: 'to',
  });
});

it('expires in the background, fetches nothing unasked, and speaks the expiry but no seconds', async () => {
  const server = fakeServer({ 'POST /fx/quote': aQuote() });
  await renderApp('Convert');
  await type('Amount to pay', '100');
  await screen.findByText(/^Held for/);
  const quotesBefore = server.sent('POST /fx/quote').length;

  const realNow = Date.now;
  const wallClock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 31_000);
  await phone.setAppState('active');
  expect(screen.getByText('Quote expired')).toBeOnTheScreen();
  wallClock.mockRestore();

  await press('Confirm');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
    Platform.OS === 'ios' ? ['Quote expired', 'Refresh the quote to continue'] : [],
  );
  expect(screen.getByText('Refresh the quote to continue')).toBeOnTheScreen();
  expect(server.sent('POST /fx/quote')).toHaveLength(quotesBefore);
});

const WITH_PESOS = accountList([
  anAccount(),
  anAccount({ id: 'account-mxn', currency: 'MXN' }),
  anAccount({
    id: 'account-rent',
    kind: 'sub',
    name: 'Rent for the flat on Halsted Street',
    currency: 'USD',
  }),
]);
const chip = (group, name) =>
  act(async () => fireEvent.press(within(screen.getByLabelText(group)).getByRole('radio', { name })));

it('keeps a figure with its currency, or drops it, whichever chip is tapped', async () => {
  const server = fakeServer({ 'GET /accounts': WITH_PESOS, 'POST /fx/quote': aQuote() });
  await renderApp('Convert');
  await type('Amount to get', '100');
  await chip('To', 'EUR');
  expect(screen.getByLabelText('Amount to get')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  await chip('To', 'MXN');
  await type('Amount to pay', '100');
  await chip('From', 'MXN');
  await screen.findByText(/^Held for/);
  expect(lastQuoted(server)).toEqual({
    fromAccountId: 'account-mxn',
    toCurrency: 'USD',
    amountMinor: 10000,
    side: 'to',
  });
  expect(screen.getAllByRole('radio', { name: 'Rent for the fl… · USD' })).toHaveLength(2);
});

it('clears a refusal when a new quote arrives', async () => {
  let quotes = 0;
  fakeServer({
    'POST /fx/quote': () => aQuote({ id: `quote-${(quotes += 1)}` }),
    'POST /fx/confirm': refusal('INSUFFICIENT_FUNDS'),
  });
  await renderApp('Convert');
  await type('Amount to pay', '100');
  await press('Confirm');
  await screen.findByText(en.errors.codes.INSUFFICIENT_FUNDS);
  await type('Amount to pay', '50');
  await screen.findByText(/^Held for/);
  expect(screen.queryByText(en.errors.codes.INSUFFICIENT_FUNDS)).not.toBeOnTheScreen();
});

it('never brings back the rate from before going offline', async () => {
  const server = fakeServer({ 'POST /fx/quote': aQuote() });
  await renderApp('Convert');
  await type('Amount to pay', '100');
  await screen.findByText(/^Held for/);
  await act(async () => onlineManager.setOnline(false));
  let answer;
  server.replies['POST /fx/quote'] = () => new Promise((resolve) => (answer = resolve));
  await act(async () => onlineManager.setOnline(true));
  await waitFor(() => expect(answer).toBeDefined());
  expect(screen.queryByText(/17\.82/)).not.toBeOnTheScreen();
  answer(aQuote({ clientRate: '17.91900000' }));
  expect(await screen.findByText('1 USD = 17.919 MXN')).toBeOnTheScreen();
});

it.each([
  ['17.61000000', '1.2% above the 30-day average', 'MXN 21.00 more than usual'],
  ['18.00000000', '1.0% below the 30-day average', 'MXN 18.00 less than usual'],
  ['17.81900000', 'At the 30-day average', 'At the 30-day average'],
  [undefined, 'Rate history', 'Rate history'],
])('against an average of %s says "%s", and of USD 100 "%s"', async (averageRate, before, after) => {
  const server = fakeServer({ 'POST /fx/quote': aQuote() });
  server.replies['GET /fx/rates'].items[0].averageRate = averageRate;
  await renderApp('Convert');
  await screen.findByText('1 USD = 17.82 MXN');
  expect(screen.getByText(before)).toBeOnTheScreen();
  await type('Amount to pay', '100');
  await screen.findByText(/^Held for/);
  expect(screen.getByText(after)).toBeOnTheScreen();
});
