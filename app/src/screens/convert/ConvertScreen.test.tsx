import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { en } from '../../locales/en';
import { fakeServer } from '../../testing/fakeServer';
import { phone } from '../../testing/phone';
import { accountList, anAccount, aQuote, CONFIG } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';
import { chartPoints, roughRateText } from './chartShape';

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

it('says so when there is no history to chart', async () => {
  fakeServer({ 'POST /fx/quote': aQuote() });
  await renderApp('Convert');
  expect(await screen.findByText(en.convert.chart.empty)).toBeOnTheScreen();
});

it.each([
  ['17.68499999', '17.68'],
  ['17.68500000', '17.69'],
  ['0.05555556', '0.05556'],
  ['150.12600000', '150.13'],
  ['0.00000412', '0.00000412'],
])('labels the chart with %s as %s', (rate, label) => {
  expect(roughRateText(rate)).toBe(label);
});

it('plots oldest on the left, the high on top, and a steady rate through the middle', () => {
  const point = (day, midRate) => ({ at: `2027-01-0${day}T00:00:00Z`, midRate });
  const [low, high] = ['17.00000000', '18.00000000'];
  expect(chartPoints([point(5, high), point(2, '17.50000000'), point(1, low)], low, high)).toBe(
    '0,96 250,50 1000,4',
  );
  expect(chartPoints([point(2, low), point(1, low)], low, low)).toBe('0,50 1000,50');
});
