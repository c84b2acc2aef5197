import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../testing/fakeServer';
import { aBill, aTransaction, refunded, steps } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const outgoing = (type, counterpartyName, changes?) =>
  aTransaction({
    type,
    counterpartyName,
    counterAmountMinor: undefined,
    counterCurrency: undefined,
    creditAccountId: undefined,
    ...changes,
  });
const incoming = (type, name) =>
  outgoing(type, name, { debitAccountId: undefined, creditAccountId: 'account-usd' });
const held = outgoing('card', 'Shop', { status: 'pending', timeline: steps('created') });
const arrived = { status: 'completed', timeline: steps('created', 'submitted', 'completed') };
const toMexico = { type: 'xborder', bill: undefined, feeMinor: 299, counterpartyName: 'Rosa M.' };

it.each([
  [incoming('payroll', 'Acme'), ['You were paid USD 100.00', 'From Acme']],
  [outgoing('p2p_out', 'Luis P.'), ['You sent USD 100.00', 'To Luis P.', 'USD 0.00']],
  [incoming('p2p_in', 'Luis P.'), ['You got USD 100.00', 'From Luis P.']],
  [
    outgoing('internal', 'Rent', { creditAccountId: 'deleted', counterpartyId: 'deleted' }),
    ['You moved USD 100.00', 'From Main to Rent'],
  ],
  [held, ['USD 100.00 is on hold', 'Waiting for the merchant']],
  [outgoing('card', 'Shop'), ['You spent USD 100.00', 'At Shop']],
  [
    outgoing('card', 'Shop', { amountMinor: 7500, heldMinor: 10000 }),
    ['You spent USD 75.00', 'Shop charged less than it held, so USD 25.00 is back in Main.', 'USD 100.00'],
  ],
  [
    outgoing('card', 'Shop', { amountMinor: 4800, heldMinor: 4000 }),
    [
      'Shop charged USD 8.00 more than it held, as with a tip.',
      'Charged on top',
      /^Contact .* help@wallet.test/,
    ],
  ],
  [
    outgoing('card', 'Shop', { amountMinor: 2100, heldMinor: 2000, settledMinor: 2400 }),
    ['You spent USD 24.00', /USD 3.00 that your account could not cover/, 'USD 21.00'],
  ],
  [
    aBill({ ...arrived, planId: 'plan-1', planKind: 'autopay' }),
    ['Paid for Mamá · Autopay', 'Made by a plan'],
  ],
  [outgoing('p2p_out', 'Luis P.', { debitAccountName: 'Old name' }), ['Old name']],
  [
    outgoing('payroll', 'Acme', { adjustment: 'wageReversal', note: 'Paid twice', correctsId: 'wage' }),
    ['USD 100.00 of wages was taken back', 'Paid twice', 'The transaction that this corrects'],
  ],
  [{ ...incoming('bill', 'CFE'), adjustment: 'credit' }, ['We credited you USD 100.00', 'Questions?']],
  [refunded(held, 'VOIDED', 'reversed'), ['USD 100.00 is back in Main', 'Shop cancelled this purchase.']],
  [
    refunded(held, 'EXPIRED', 'reversed'),
    ['USD 100.00 is back in Main', 'Shop never completed this purchase.'],
  ],
  [incoming('card', 'Shop'), ['You got USD 100.00 back', 'Refund from Shop']],
  [aBill(), ['MXN 500.00 is on its way', 'USD 28.06 taken from Main', 'Expected by Jan 7, 2099']],
  [
    aBill({ dateAvailable: '2020-01-07' }),
    [/^This is taking longer than usual/, 'Was expected by Jan 7, 2020'],
  ],
  [aBill(arrived), ['CFE has MXN 500.00', 'Paid for Mamá']],
  [
    aBill({ ...arrived, timeline: steps('created', 'cancel_requested', 'completed') }),
    ['CFE has MXN 500.00', /^It reached CFE before it could be cancelled/],
  ],
  [
    refunded(aBill(arrived), 'RETURNED', 'reversed'),
    ['USD 28.06 is back in Main', 'This payment reached CFE and was later sent back. The bill was not paid.'],
  ],
  [refunded(aBill(), 'OPERATOR'), [/could not confirm that it arrived. Ask CFE before you pay again.$/]],
  [aBill({ ...toMexico, ...arrived }), ['MXN 500.00 has arrived', 'USD 2.99', 'USD 31.05']],
  [
    outgoing('xborder', 'Rosa M.', {
      currency: 'MXN',
      feeMinor: 5382,
      feeUsdMinor: 299,
      recipientPhone: '+525512345678',
    }),
    ['MXN 53.82 (USD 2.99)', 'MXN 153.82', '+52 55 1234 5678'],
  ],
  [
    refunded(aBill(toMexico), 'ACCOUNT_NOT_FOUND'),
    ['USD 31.05 is back in Main', 'No wallet was found for this phone number.'],
  ],
])('words receipt %#', async (transaction, texts) => {
  fakeServer({ 'GET /transactions/{id}': transaction });
  await renderApp('Receipt', { id: transaction.id });
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  [outgoing('card', 'Shop'), 'Approved and held'],
  [refunded(aBill({ payerName: 'Ana Torres' }), 'REJECTED'), 'Paid by'],
])('does not claim what never happened: %#', async (transaction, claim) => {
  fakeServer({ 'GET /transactions/{id}': transaction });
  await renderApp('Receipt', { id: transaction.id });
  await screen.findByText('What happened');
  expect(screen.queryByText(claim)).not.toBeOnTheScreen();
});
