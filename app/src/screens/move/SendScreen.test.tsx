import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aTransfer } from '../../testing/people';
import { phone } from '../../testing/phone';
import { accountList, anAccount, aUser } from '../../testing/records';
import { goTo, press, renderApp, type } from '../../testing/renderApp';

const PERSON = 'Phone or e-mail';

async function openSend(replies = {}) {
  const server = fakeServer({
    'POST /users/lookup': { maskedName: 'Luis M.' },
    'POST /transfers': aTransfer(),
    'GET /transactions/{id}': aTransfer(),
    ...replies,
  });
  await renderApp('Send');
  return server;
}

async function review(to = 'luis@example.com') {
  await type(PERSON, to);
  await type('Amount', '40');
  await press('Continue');
}

it('sends once for two presses in one tick, in the chosen currency and with the note', async () => {
  const pesos = anAccount({ id: 'account-mxn', name: 'MXN', currency: 'MXN' });
  const server = await openSend({ 'GET /accounts': accountList([anAccount(), pesos]) });
  await press('MXN', 'radio');
  await type('Note (optional)', ' Lunch ');
  await review(' luis@example.com ');
  expect(await screen.findByText('Send to Luis M.')).toBeOnTheScreen();
  expect(screen.getByTestId('line:Fee')).toHaveTextContent(/MXN 0\.00/);

  const send = screen.getByRole('button', { name: 'Send' });
  await act(async () => [fireEvent.press(send), fireEvent.press(send)]);
  await screen.findByRole('button', { name: 'Done' });
  expect(server.sent('POST /transfers').map(({ body }) => body)).toEqual([
    { to: 'luis@example.com', amountMinor: 4000, currency: 'MXN', note: 'Lunch' },
  ]);
});

it('sends to the person who was looked up, though the field changed meanwhile', async () => {
  let answer;
  const server = await openSend({ 'POST /users/lookup': () => new Promise((resolve) => (answer = resolve)) });
  await review();
  await type(PERSON, 'someone.else@example.com');
  answer({ maskedName: 'Luis M.' });
  expect(await screen.findByText('luis@example.com')).toBeOnTheScreen();
  await press('Send');
  await screen.findByRole('button', { name: 'Done' });
  expect(server.sent('POST /transfers')[0].body.to).toBe('luis@example.com');
});

it.each([
  ['0.99', 'The minimum is USD 1.00.'],
  ['460.01', 'Not enough money: you are USD 0.01 short.'],
])('does not go on with %s', async (amount, problem) => {
  await openSend();
  await type(PERSON, 'luis@example.com');
  await type('Amount', amount);
  expect(screen.getByText(problem)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it.each([
  [refusal('RECIPIENT_NOT_FOUND'), /We found no wallet for this person/],
  [refusal('VALIDATION', { reason: 'self' }), /That is your own wallet/],
  [refusal('VALIDATION', { field: 'to' }), /Enter a whole phone number or an e-mail address/],
])('says why a look-up was refused, and keeps the form: %#', async (reply, problem) => {
  await openSend({ 'POST /users/lookup': reply });
  await review();
  expect(await screen.findByText(problem)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
});

it.each(['Send', 'Request', 'Mexico'])('shows a gated user the message and no form on %s', async (route) => {
  fakeServer({ 'GET /me': aUser({ p2pAllowed: false }) });
  await renderApp(route);
  expect(screen.getByText('Transfers to other users are not available where you live.')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType('TextInput')).toEqual([]);
});

it.each(['Send', 'Request'])('asks before leaving %s loses what was typed', async (route) => {
  fakeServer();
  await renderApp(route);
  await type('Note (optional)', 'Half of the rent');
  await goTo('Home');
  await press('Keep editing');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Half of the rent');
});

it('does not turn 40 dollars into 40 pesos', async () => {
  await openSend({
    'GET /accounts': accountList([anAccount(), anAccount({ id: 'account-mxn', currency: 'MXN' })]),
  });
  await type('Amount', '40');
  await press('MXN', 'radio');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

it('offers Send to Mexico for a Mexican number that is no user, with the amount', async () => {
  await openSend({
    'POST /users/lookup': refusal('RECIPIENT_NOT_FOUND'),
    'POST /xborder/lookup': { id: 'recipient-1', phone: '+525512345678', maskedName: 'Rosa G.' },
  });
  await review('+1 312 555 0101');
  await screen.findByText(/We found no wallet/);
  expect(screen.queryByText('Is this a number in Mexico?')).not.toBeOnTheScreen();
  await review('+52 55 1234 5678');
  await press('Send to Mexico');
  expect(await screen.findByLabelText('You send')).toHaveDisplayValue('40.00');
});

it('is filled in from Move, latest person first, and sends only after the sheet', async () => {
  const paid = (day) => ({ amountMinor: 4000, currency: 'USD', at: `2027-01-0${day}T18:00:00.000Z` });
  const server = await openSend({
    'GET /transfers/recipients': { items: [{ to: 'user-luis', maskedName: 'Luis M.', last: paid(4) }] },
    'GET /xborder/recipients': {
      items: [{ id: 'r', phone: '+525512345678', maskedName: 'Rosa G.', last: paid(5) }],
    },
  });
  await goTo('Move');
  await screen.findByText('Rosa G.');
  expect(screen.getAllByText(/^(Rosa G|Luis M)\.$/).map(({ props }) => props.children)).toEqual([
    'Rosa G.',
    'Luis M.',
  ]);
  await press('Luis M. · USD 40.00');
  await press('Continue');
  expect(screen.queryByText(/user-luis/)).not.toBeOnTheScreen();
  await press('Send');
  await screen.findByRole('button', { name: 'Done' });
  expect(server.sent('POST /transfers')[0].body).toEqual({
    to: 'user-luis',
    amountMinor: 4000,
    currency: 'USD',
  });
});

describe('contacts', () => {
  it('fills in the picked contact, and tells the server only the number chosen', async () => {
    phone.pickedContact = { phones: ['(312) 555-0101', '(312) 555-0102'], emails: ['luis@example.com'] };
    const server = await openSend();
    await press('Pick a contact');
    await screen.findByDisplayValue('(312) 555-0101');
    await press('(312) 555-0102', 'radio');
    expect(server.sent('POST /users/lookup')).toEqual([]);

    await type('Amount', '40');
    await press('Continue');
    expect(server.sent('POST /users/lookup').map(({ body }) => body)).toEqual([{ to: '(312) 555-0102' }]);
  });

  it('still takes a typed number when they are denied', async () => {
    phone.allowsContacts = false;
    await openSend();
    await press('Pick a contact');
    expect(await screen.findByText('Contacts are not allowed. You can type instead.')).toBeOnTheScreen();
    await review('3125550101');
    expect(await screen.findByText('Send to Luis M.')).toBeOnTheScreen();
  });
});
