import { screen } from '@testing-library/react-native';
import { en } from '../../locales/en';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aBiller, aPayee } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const other = aPayee({ id: 'payee-other', accountNumber: '111122223333', beneficiaryName: 'Tía' });

async function openPayee(params, replies) {
  const server = fakeServer({
    'GET /billers': { items: [aBiller()] },
    'GET /payees': { items: [aPayee(), other] },
    ...replies,
  });
  await renderApp('Payee', params);
  return server;
}

it('saves a pasted number with its leading zeros, then goes on to pay', async () => {
  const server = await openPayee(undefined, { 'POST /payees': aPayee() });
  await press('Country: Choose');
  await press('Mexico', 'radio');
  await press('Electric', 'radio');
  await press('Biller: Choose');
  await press('CFE', 'radio');
  await press('Paying for someone else', 'radio');
  await press('Save payee');
  expect(screen.getByText('CFE account numbers look like 1234 5678 9012.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter the name/)).toBeOnTheScreen();

  await type('Account number', ' 003-456-789 012');
  await type('Their name', ' Mamá ');
  await press('Save payee');
  expect(await screen.findByText('Review payment')).toBeOnTheScreen();
  expect(server.sent('POST /payees')).toMatchObject([
    { body: { billerId: 'mx-cfe', accountNumber: '003456789012', beneficiaryName: 'Mamá' } },
  ]);
});

it('shows a failed save and keeps what was typed', async () => {
  await openPayee({ billerId: 'mx-cfe' }, { 'POST /payees': refusal('LIMIT', { reason: 'payees' }) });
  await type('Account number', '123456789012');
  await press('Save payee');
  expect(await screen.findByText(/as many payees as allowed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('1234 5678 9012');
});

it("takes the name off a bill that becomes the user's own", async () => {
  const server = await openPayee({ payeeId: 'payee-cfe' }, { 'PATCH /payees/{id}': aPayee() });
  await press('Mine', 'radio');
  await press('Save payee');
  expect(await screen.findByTestId('balance:USD')).toBeOnTheScreen();
  expect(server.sent('PATCH /payees/{id}')).toMatchObject([{ body: { beneficiaryName: null } }]);
});

it('points to the payee that already has an edited number', async () => {
  const duplicate = refusal('DUPLICATE_PAYEE', { existingId: other.id });
  await openPayee({ payeeId: 'payee-cfe' }, { 'PATCH /payees/{id}': duplicate });
  await type('Account number', other.accountNumber);
  await press('Save payee');
  await press('Go to that payee');
  expect(await screen.findByText('Mexico · For Tía · ••3333')).toBeOnTheScreen();
});

it('removes a payee only after asking', async () => {
  const server = await openPayee({ payeeId: 'payee-cfe' }, { 'DELETE /payees/{id}': {} });
  await press('Remove payee');
  expect(server.sent('DELETE /payees/{id}')).toEqual([]);
  await press('Yes, remove');
  expect(await screen.findByText('Your payees')).toBeOnTheScreen();
  expect(server.sent('DELETE /payees/{id}')).toMatchObject([{ params: { id: 'payee-cfe' } }]);
});

it('does not show an old failure when it asks again', async () => {
  await openPayee({ payeeId: 'payee-cfe' }, { 'DELETE /payees/{id}': refusal('UNAVAILABLE') });
  await press('Remove payee');
  await press('Yes, remove');
  await screen.findByText(/not available right now/);
  await press(en.bills.remove.keep);
  await press('Remove payee');
  expect(screen.queryByText(/not available right now/)).not.toBeOnTheScreen();
});
