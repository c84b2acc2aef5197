import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { navigationRef } from '../../navigation/AppNavigator';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { phone } from '../../testing/phone';
import { accountList, anAccount, aQuote, CONFIG } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const PHONE = 'Recipient’s phone number';

async function openMexico(quote, replies = {}, params?) {
  const server = fakeServer({
    'POST /xborder/lookup': { id: 'recipient-1', phone: '+525512345678', maskedName: 'Rosa G.' },
    'POST /xborder/quote': quote,
    ...replies,
  });
  await renderApp('Mexico', params);
  return server;
}

async function enterAmount(text) {
  await type(PHONE, '5512345678');
  await press('Find recipient');
  await type('You send', text);
}

it('counts the fee when it checks the balance', async () => {
  await openMexico(aQuote({ debitMinor: 46000, feeMinor: 299 }));
  await enterAmount('460');
  expect(await screen.findByText('Not enough money: you are USD 2.99 short.')).toBeOnTheScreen();
  expect(screen.getByText('Total USD 462.99, with the USD 2.99 fee')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it("finds the recipient from the keyboard's own key", async () => {
  await openMexico(aQuote());
  await type(PHONE, '5512345678');
  fireEvent(screen.getByLabelText(PHONE), 'submitEditing');
  expect(await screen.findByText('Rosa G.')).toBeOnTheScreen();
});

it('offers no retry for an amount that is too small', async () => {
  await openMexico(refusal('LIMIT', { reason: 'minimum', limitMinor: 100, currency: 'USD' }));
  await enterAmount('0.50');
  expect(await screen.findByText('The minimum is USD 1.00.')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

it('shows no figure while rates are down', async () => {
  await openMexico(refusal('RATES_UNAVAILABLE'));
  await enterAmount('100');
  expect(await screen.findByText('Rates unavailable, try again')).toBeOnTheScreen();
  expect(screen.queryByTestId('line:Exchange Rate')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it.each([
  ['55 1234 5678', '55 1234 5678'],
  ['+52 1 55 1234 5678', '+5215512345678'],
  ['044 55 1234 5678', '0445512345678'],
])("keeps every digit of a contact's number %s", async (saved, shown) => {
  phone.pickedContact = { phones: [saved], emails: ['rosa@example.com'] };
  await openMexico(aQuote());
  await press('Pick a contact');
  expect(await screen.findByDisplayValue(shown)).toBeOnTheScreen();
  expect(screen.queryByText('rosa@example.com')).not.toBeOnTheScreen();
});

const WITH_PESOS = {
  'GET /accounts': accountList([
    anAccount(),
    anAccount({ id: 'account-mxn', currency: 'MXN', balanceMinor: 180000 }),
  ]),
};
const lastQuoted = (server) => server.sent('POST /xborder/quote').at(-1).body;

it('keeps what they get when pesos pay, with no exchange and the fee in both currencies', async () => {
  const inPesos = aQuote({
    from: 'MXN',
    debitMinor: 178200,
    spreadMinor: 0,
    feeMinor: 5382,
    feeUsdMinor: 299,
  });
  const server = await openMexico(
    ({ body }) => (body.currency === 'MXN' ? inPesos : aQuote({ feeMinor: 299 })),
    WITH_PESOS,
  );
  await enterAmount('100');
  await screen.findByDisplayValue('1,782.00');
  await press('MXN', 'radio');

  expect(await screen.findByText('MXN 53.82 (USD 2.99)')).toBeOnTheScreen();
  expect(lastQuoted(server)).toMatchObject({
    accountId: 'account-mxn',
    amountMinor: 178200,
    currency: 'MXN',
  });
  expect(screen.getByText('No exchange, no spread')).toBeOnTheScreen();
  expect(screen.getByText('Not enough money: you are MXN 35.82 short.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('You send')).not.toBeOnTheScreen();
});

it("names the partner's app", async () => {
  await openMexico(aQuote(), { 'GET /config': { ...CONFIG, partnerName: 'Monedero' } });
  expect(screen.getByText(/that they use in Monedero/)).toBeOnTheScreen();
});

it("goes back a step on the platform's Back, and keeps the amount", async () => {
  await openMexico(aQuote());
  await enterAmount('100');
  if (Platform.OS === 'android') expect(await phone.pressBack()).toBe(true);
  else await act(async () => navigationRef.goBack());
  await press('Find recipient');
  expect(await screen.findByLabelText('You send')).toHaveDisplayValue('100');
});

it('looks up someone paid before again, and warns if their number has a new owner', async () => {
  const last = { amountMinor: 5000, currency: 'USD', at: '2027-01-05T18:00:00.000Z' };
  const before = { id: 'recipient-0', phone: '+525512345678', maskedName: 'Lupe R.', last };
  const server = await openMexico(
    aQuote(),
    { 'GET /xborder/recipients': { items: [before] } },
    { phone: before.phone, ...last },
  );
  expect(await screen.findByText(/It was Lupe R\. when you last sent/)).toBeOnTheScreen();
  await screen.findByText(/^Held for/);
  expect(lastQuoted(server)).toMatchObject({
    recipientId: 'recipient-1',
    amountMinor: 5000,
    currency: 'USD',
  });
});
