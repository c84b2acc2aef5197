import { act, screen, waitFor } from '@testing-library/react-native';
import { aStanding, aSummary, notKnown, nothingLeft, owing } from '../../testing/bills';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aBill, aBiller, accountList, anAccount, aPayee, aQuote } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const DUE = 'GET /payees/{id}/due';
const balanceIn = (currency, balanceMinor) =>
  anAccount({ id: currency, name: currency, currency, balanceMinor });
const amountField = () => screen.getByLabelText('Amount');
const reviewButton = () => screen.getByRole('button', { name: /^Review/ });

async function openPayBill({ biller = {}, params = {}, standing = aStanding(), ...replies } = {}) {
  const server = fakeServer({
    'GET /payees': { items: [aPayee({ biller: aBiller(biller), standing })] },
    [DUE]: standing,
    'POST /bills/quote': aQuote({ debitMinor: 2806, creditMinor: 50000, spreadMinor: 508 }),
    'POST /bills/pay': aBill(),
    'GET /transactions/{id}': aBill(),
    ...replies,
  });
  await renderApp('PayBill', { payeeId: 'payee-cfe', ...params });
  return server;
}

it('fills in what is left, discloses its price, pays on the quote and offers the next bill', async () => {
  const water = aPayee({ id: 'water', biller: aBiller({ name: 'SACMEX' }) });
  const comingUp = ['payee-cfe', 'water'].map((payeeId) => ({
    payeeId,
    amountMinor: 50000,
    currency: 'MXN',
  }));
  const server = await openPayBill({
    'GET /payees': { items: [aPayee(), water] },
    'GET /bills/summary': aSummary({ comingUp }),
  });
  await press('Review MXN 500.00');
  await screen.findAllByText('1 USD = 17.82 MXN');
  expect(screen.getByTestId('line:Total to Recipient')).toHaveTextContent(/MXN 500.00$/);
  await press('Pay USD 28.06');
  expect(await screen.findByText('MXN 500.00 is on its way')).toBeOnTheScreen();
  expect(server.sent('POST /bills/pay')).toMatchObject([
    { body: { payeeId: 'payee-cfe', accountId: 'account-usd', amountMinor: 50000, quoteId: 'quote-1' } },
  ]);
  await press('Pay · SACMEX · Mamá');
  expect(await screen.findByText('SACMEX')).toBeOnTheScreen();
});

it('offers nothing when pending payments cover the bill, and shows one that is being cancelled apart', async () => {
  await openPayBill({
    standing: nothingLeft({ state: 'cancelling', onItsWayMinor: 30000, cancellingMinor: 20000 }),
  });
  expect(await screen.findByTestId('line:On its way')).toHaveTextContent(/−MXN 300.00$/);
  expect(screen.getByTestId('line:Being cancelled')).toHaveTextContent(/−MXN 200.00$/);
  expect(screen.getByTestId('line:Left to pay')).toHaveTextContent(/Nothing$/);
  expect(amountField()).toHaveDisplayValue('');
  expect(reviewButton()).toBeDisabled();
});

it.each([
  ['onItsWay', 'MXN 500.00 is already on its way to this account.'],
  ['moreThanLeft', 'You have already paid this bill.'],
])('asks again before a repeat (%s), on a button of its own', async (duplicate, words) => {
  const details = { duplicate, earlierMinor: 50000, remainingMinor: 0, currency: 'MXN' };
  const server = await openPayBill({
    'POST /bills/pay': ({ body }) => (body.allowDuplicate ? aBill() : refusal('DUPLICATE_PAYMENT', details)),
  });
  await press('Review MXN 500.00');
  await press('Pay USD 28.06');
  await screen.findByText(words);
  await press('Yes, pay again');
  await screen.findByText('MXN 500.00 is on its way');
  expect(server.sent('POST /bills/pay').map(({ body }) => body.allowDuplicate)).toEqual([false, true]);
});

it('keeps what was typed when the amount due arrives late, and offers that instead', async () => {
  let answer;
  await openPayBill({ standing: notKnown(), [DUE]: () => new Promise((resolve) => (answer = resolve)) });
  await type('Amount', '320');
  expect(reviewButton()).toBeEnabled();
  await act(async () => answer(aStanding()));
  await screen.findByText('Use MXN 500.00');
  expect(amountField()).toHaveDisplayValue('320');
  await press('Use MXN 500.00');
  expect(amountField()).toHaveDisplayValue('500.00');
});

it('does not change the amount under review when what is due changes', async () => {
  const server = await openPayBill({ 'GET /accounts': accountList([anAccount(), balanceIn('MXN', 60000)]) });
  await press('Review MXN 500.00');
  server.replies['GET /payees'] = { items: [aPayee({ standing: owing(55000) })] };
  await server.emit('wallet.changed', 'payees');
  await screen.findByText('Use MXN 550.00', { includeHiddenElements: true });
  await press('Pay MXN 500.00');
  await screen.findByText('MXN 500.00 is on its way');
  expect(server.sent('POST /bills/pay')).toMatchObject([{ body: { amountMinor: 50000 } }]);
  expect(server.sent('POST /bills/quote')).toEqual([]);
});

it("drops the old account's amount, typed or carried over, when the number is changed", async () => {
  const server = await openPayBill({
    params: { again: { accountNumber: '003456789012', amountMinor: 10000 } },
  });
  await screen.findByDisplayValue('100.00');
  await type('Amount', '320');
  const changed = aPayee({ accountNumber: '003400009012', standing: owing(61200) });
  server.replies['PATCH /payees/{id}'] = () => {
    Object.assign(server.replies, { 'GET /payees': { items: [changed] }, [DUE]: changed.standing });
    return changed;
  };
  await press('Edit');
  await type('Account number', changed.accountNumber);
  await press('Save payee');
  await waitFor(() => expect(amountField()).toHaveDisplayValue('612.00'));
});

it('points out a payment of more than is left, on the form and on the sheet', async () => {
  await openPayBill();
  await type('Amount', '5000');
  await press('Review MXN 5,000.00');
  const remark = 'That is MXN 4,500.00 more than the MXN 500.00 left to pay.';
  expect(await screen.findAllByText(remark, { includeHiddenElements: true })).toHaveLength(2);
});

it.each([
  ["the biller's network", notKnown('failed')],
  ['our server', refusal('UNAVAILABLE')],
])('says that %s did not answer, still pays, and can ask again', async (_, reply) => {
  const server = await openPayBill({ biller: { partial: false }, standing: notKnown(), [DUE]: reply });
  await screen.findByText(/^We could not check what is due/);
  await type('Amount', '320');
  expect(reviewButton()).toBeEnabled();
  server.replies[DUE] = notKnown();
  await press('Try again');
  expect(await screen.findByText(/^CFE gives no amount for this account/)).toBeOnTheScreen();
});

it("offers the biller's minimum when less is left, and says why", async () => {
  await openPayBill({ standing: owing(60, { suggestion: { amountMinor: 100, reason: 'minimum' } }) });
  await screen.findByText('Only MXN 0.60 is left, but CFE takes no less than MXN 1.00.');
  expect(screen.getByRole('button', { name: 'Review MXN 1.00' })).toBeEnabled();
  expect(screen.queryByText(/more than the/)).not.toBeOnTheScreen();
});

it.each([
  [{}, 50000, '0.99', 'The minimum is MXN 1.00.'],
  [{ partial: false }, 50000, '499.99', 'This biller takes only the full amount due, MXN 500.00.'],
  [{ partial: false }, 0, '10', 'Nothing is due, and this biller takes only the full amount due.'],
])('keeps the rules of biller %j with %i due', async (biller, dueMinor, text, problem) => {
  await openPayBill({ biller, standing: owing(dueMinor) });
  await type('Amount', text);
  expect(await screen.findByText(problem)).toBeOnTheScreen();
  expect(reviewButton()).toBeDisabled();
});

it('suggests a balance that can pay, and pesos before any exchange', async () => {
  const midRates = { USD: '0.05555556', EUR: '0.05111111' };
  await openPayBill({
    'GET /accounts': accountList([
      anAccount({ balanceMinor: 2000 }),
      balanceIn('EUR', 9000),
      balanceIn('MXN', 10000),
    ]),
    'GET /fx/rates': {
      items: Object.entries(midRates).map(([to, midRate]) => ({ to, midRate, clientRate: midRate })),
    },
  });
  for (const [text, name] of [
    ['100', 'MXN balance'],
    ['356', 'Main'],
    ['357', 'EUR balance'],
  ]) {
    await type('Amount', text);
    await waitFor(() => expect(screen.getByRole('radio', { name })).toBeChecked());
  }
});

it('starts from an earlier payment, though its account has been deleted', async () => {
  const again = { accountNumber: '003456789012', amountMinor: 123456 };
  await openPayBill({ standing: notKnown(), params: { again, accountId: 'deleted' } });
  await screen.findByDisplayValue('1,234.56');
  expect(screen.getByRole('radio', { name: 'Main' })).toBeChecked();
  expect(reviewButton()).toBeEnabled();
});

it("lists the past payments of this biller account, in the bill's currency", async () => {
  const paid = aBill({ status: 'completed', confirmation: '7730415', planId: 'plan-1', planKind: 'autopay' });
  await openPayBill({
    'GET /transactions': ({ query }) => ({ items: query.payeeId === 'payee-cfe' ? [paid] : [] }),
  });
  expect(
    await screen.findByLabelText('Today · Autopay · Confirmation 7730415 · MXN 500.00 · Completed'),
  ).toBeOnTheScreen();
});

it('says so when the payee is gone', async () => {
  await openPayBill({ 'GET /payees': { items: [] } });
  expect(await screen.findByText(/no longer saved/)).toBeOnTheScreen();
});
