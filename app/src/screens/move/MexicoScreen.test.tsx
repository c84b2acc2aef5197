import { fireEvent, screen } from '@testing-library/react-native';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { phone } from '../../testing/phone';
import { aQuote } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const PHONE = 'Recipient’s phone number';

async function openMexico(quote) {
  const server = fakeServer({
    'POST /xborder/lookup': { id: 'recipient-1', phone: '+525512345678', maskedName: 'Rosa G.' },
    'POST /xborder/quote': quote,
  });
  await renderApp('Mexico');
  return server;
}

async function enterAmount(text) {
  await type(PHONE, '5512345678');
  await press('Find recipient');
  await type('Amount', text);
}

it('counts the fee when it checks the balance', async () => {
  await openMexico(aQuote({ debitMinor: 46000, feeMinor: 299 }));
  await enterAmount('460');
  expect(await screen.findByText('Not enough money: you are USD 2.99 short.')).toBeOnTheScreen();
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
