import { screen } from '@testing-library/react-native';
import { en } from '../../locales/en';
import { anAutopay, aStanding } from '../../testing/bills';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aBiller, aPayee, aUser } from '../../testing/records';
import { press, renderApp, type } from '../../testing/renderApp';

const other = aPayee({ id: 'payee-other', accountNumber: '111122223333', beneficiaryName: 'Tía' });

async function openPayee(params, replies) {
  const server = fakeServer({
    'GET /billers': { items: [aBiller()] },
    'GET /payees': { items: [aPayee(), other] },
    'GET /payees/{id}/due': aStanding(),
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
  expect(await screen.findByText('Review MXN 500.00')).toBeOnTheScreen();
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
  expect(await screen.findByText(/^For Tía · 1111.2222.3333$/)).toBeOnTheScreen();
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

it('finds a biller by any words of its name, whatever the accents', async () => {
  const water = aBiller({ id: 'mx-agua', name: 'Agua de Querétaro', category: 'water' });
  await openPayee(undefined, { 'GET /billers': { items: [aBiller(), water] } });
  await type('Find the biller by name', 'QUERETARO água');
  await press('Agua de Querétaro · Mexico · Water');
  expect(screen.getByRole('button', { name: 'Biller: Agua de Querétaro' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Account number')).toBeOnTheScreen();
});

it('says which countries have billers when the chosen one has none', async () => {
  const items = [aBiller(), aBiller({ id: 'ca-gas', country: 'CA', category: 'gas' })];
  await openPayee(undefined, { 'GET /billers': { items }, 'GET /me': aUser({ residenceCountry: 'FR' }) });
  await screen.findByText('We have no billers in France yet. Countries that have them: Mexico, Canada.');
  await press('Country: Choose');
  await press('Mexico', 'radio');
  expect(
    screen.getByText(/none of this kind in Mexico yet. Countries that have them: Canada.$/),
  ).toBeOnTheScreen();
});

it('names the plans that a new number or a removal ends, before either', async () => {
  const replies = { 'GET /plans': { items: [anAutopay()] }, 'PATCH /payees/{id}': aPayee() };
  const server = await openPayee({ payeeId: 'payee-cfe' }, replies);
  const warning = /^This ends a plan:\s• Autopay CFE · Mamá/;
  await press('Remove payee');
  await screen.findByText(warning);
  await press(en.bills.remove.keep);

  await type('Account number', '003400009012');
  await press('Save payee');
  await screen.findByText(warning);
  expect(server.sent('PATCH /payees/{id}')).toEqual([]);
  await press('Yes, change it');
  expect(server.sent('PATCH /payees/{id}')).toMatchObject([{ body: { accountNumber: '003400009012' } }]);
});
