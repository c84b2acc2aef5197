import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { AppState } from 'react-native';
import { nothingLeft, owing } from '../../testing/bills';
import { fakeServer, noReply, refusal } from '../../testing/fakeServer';
import { aMessage, inboxOf } from '../../testing/messages';
import { phone } from '../../testing/phone';
import { aBill, aPayee, refunded, steps } from '../../testing/records';
import { press, renderApp } from '../../testing/renderApp';

const CANCEL = 'POST /bills/{id}/cancel';
const transfer = aBill({ type: 'xborder', bill: undefined, feeMinor: 299, counterpartyName: 'Rosa M.' });
const cancelling = (paid) => ({ ...paid, timeline: [...paid.timeline, ...steps('cancel_requested')] });

async function openReceipt(payout, replies?) {
  const server = fakeServer({
    'GET /transactions/{id}': payout,
    'GET /payees': { items: [aPayee()] },
    ...replies,
  });
  await renderApp('Receipt', { id: payout.id });
  await screen.findByTestId('receipt-status');
  return server;
}

it.each([
  ['a bill abroad', aBill(), 'CFE'],
  ['a transfer to Mexico', transfer, 'Rosa M.'],
])('puts the remittance notices of %s on screen and in the PDF', async (_, payout, recipient) => {
  await openReceipt(payout);
  await press('Share');
  const { html } = printToFileAsync.mock.calls.at(-1)[0];
  expect(screen.getByTestId('line:Recipient')).toHaveTextContent(`Recipient${recipient}`);
  expect(screen.getByTestId('line:Date Available')).toHaveTextContent(/Jan 7, 2099$/);
  for (const words of ['30 minutes', '180 days at help@wallet.test', 'State regulator: regulator.test']) {
    expect(screen.getByText(new RegExp(words))).toBeOnTheScreen();
    expect(html).toContain(words);
  }
  expect(html).toMatch(/Date Available.*Transfer Amount.*Transfer Fees.*Exchange Rate.*Total to Recipient/);
});

it('cancels a transfer to Mexico, under the same key after a lost reply, and refunds its fee', async () => {
  const server = await openReceipt(transfer, { [CANCEL]: noReply });
  await press('Cancel payment');
  await press('Yes, cancel it');
  await screen.findByText(/could not reach the server/);
  server.replies[CANCEL] = refunded(cancelling(transfer), 'CANCELLED');
  await server.emit('connect');
  await press('Yes, cancel it');
  expect(await screen.findByText('USD 31.05 is back in Main')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send again' })).toBeOnTheScreen();
  expect(new Set(server.sent(CANCEL).map(({ key }) => key)).size).toBe(1);
});

it('claims no refund while a cancel is unconfirmed', async () => {
  await openReceipt(aBill(), { [CANCEL]: cancelling(aBill()) });
  await press('Cancel payment');
  await press('Yes, cancel it');
  expect(await screen.findByText('Cancelling this payment')).toBeOnTheScreen();
  expect(screen.queryByText(/Refunded|is back in|^Cancel payment$/)).not.toBeOnTheScreen();
});

it.each([
  [
    aBill({ status: 'completed', timeline: steps('created', 'submitted', 'completed') }),
    'Too late to cancel',
  ],
  [refunded(aBill(), 'REJECTED'), 'Nothing left to cancel'],
])('says how a payment ended that could not be cancelled: %#', async (ended, title) => {
  const server = await openReceipt(aBill(), { [CANCEL]: refusal('NOT_CANCELLABLE') });
  await press('Cancel payment');
  server.replies['GET /transactions/{id}'] = ended;
  await press('Yes, cancel it');
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it.each([
  ['ACCOUNT_NOT_FOUND', 'Check the account number', 'Account number', '0034 5678 9012'],
  ['AMOUNT_REFUSED', 'Check the amount', 'Amount', '612.00'],
  ['REJECTED', 'Pay again', 'Amount', '500.00'],
])('after %s offers "%s"', async (reason, step, field, value) => {
  await openReceipt(refunded(aBill(), reason), {
    'GET /payees': { items: [aPayee({ standing: owing(61200) })] },
  });
  expect(screen.queryByText(/Total to Recipient|^Date Available$/)).not.toBeOnTheScreen();
  await press(step);
  expect(await screen.findByDisplayValue(value)).toBe(screen.getByLabelText(field));
});

describe('an old failure', () => {
  const bill = { ...aBill().bill, accountNumber: aPayee().accountNumber };
  const failed = (reason = 'REJECTED') =>
    refunded(aBill({ bill, createdAt: '2020-01-05T18:00:00.000Z' }), reason);

  it('is settled once the bill has been paid by another route', async () => {
    await openReceipt(failed(), {
      'GET /payees': { items: [aPayee({ standing: nothingLeft({ state: 'onItsWay' }) })] },
      'GET /transactions': { items: [aBill({ id: 'later' }), failed()] },
    });
    await screen.findByText('You have paid this account since');
    expect(screen.getByRole('button', { name: 'See that payment' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay/ })).not.toBeOnTheScreen();
  });

  it.each([
    ['a middle digit is corrected', { accountNumber: '003400009012' }, 'Pay the new number, ••9012'],
    ['it is saved again as another payee', { id: 'again' }, 'Check the account number'],
  ])('has a step that works after %s', async (_, changes, step) => {
    await openReceipt(failed('ACCOUNT_NOT_FOUND'), { 'GET /payees': { items: [aPayee(changes)] } });
    await press(step);
    expect(await screen.findByText(/^For Mamá · 0034/)).toBeOnTheScreen();
  });

  it('fills in a payee that was removed', async () => {
    await openReceipt(failed(), {
      'GET /payees': { items: [] },
      'GET /billers': { items: [aPayee().biller] },
    });
    await press('Add this payee again');
    expect(await screen.findByDisplayValue('0034 5678 9012')).toBeOnTheScreen();
    expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Mamá');
  });
});

it("marks a failure's message as read only once the app is in front", async () => {
  const server = await openReceipt(aBill());
  const failed = refunded(aBill(), 'REJECTED');
  AppState.currentState = 'background';
  Object.assign(server.replies, inboxOf(aMessage()));
  await server.emit('wallet.changed', 'messages');
  await server.emit('transaction.updated', failed);
  await screen.findByText('Mark read', { includeHiddenElements: true });
  expect(server.sent('POST /messages/read')).toEqual([]);

  AppState.currentState = 'active';
  await phone.setAppState('active');
  await waitFor(() =>
    expect(server.sent('POST /messages/read')).toMatchObject([{ body: { ids: ['message-1'] } }]),
  );
});

it("shares a proof in the other language, with the payer's name and both numbers, and no balance", async () => {
  const bill = { ...aBill().bill, accountNumber: '003456789012' };
  await openReceipt(aBill({ status: 'completed', bill, payerName: 'Ana Torres', confirmation: '48215907' }));
  await press('Copy number');
  expect(setStringAsync).toHaveBeenCalledWith('48215907');
  await press('Share proof of payment');
  await press('Español', 'radio');
  await press('Share PDF');

  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  const { html } = printToFileAsync.mock.calls.at(-1)[0];
  expect(html).toMatch(/lang="es".*CFE ya tiene MXN 500.00.*48215907.*Pagado por.*Ana Torres.*003456789012/s);
  expect(html).not.toContain('460.00');
  expect(screen.getByText('CFE has MXN 500.00')).toBeOnTheScreen();
});
