import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fakeServer } from '../../testing/fakeServer';
import { aTransaction } from '../../testing/records';
import { goTo, press, renderApp } from '../../testing/renderApp';

async function openReceipt(transaction) {
  const server = fakeServer({ 'GET /transactions/{id}': transaction });
  await renderApp('Receipt', { id: transaction.id });
  return server;
}

it("shares a PDF in which users' text stays text", async () => {
  await openReceipt(aTransaction({ note: '<img src=x> & "rent"' }));
  await press('Share');

  const { html } = printToFileAsync.mock.calls[0][0];
  expect(html).toContain('&#60;img src=x&#62; &#38; &#34;rent&#34;');
  expect(html).toContain('MXN 1,782.00');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///receipt.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('says so when sharing fails', async () => {
  await openReceipt(aTransaction());
  shareAsync.mockRejectedValueOnce(new Error('No app can take it'));
  await press('Share');
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

it('copies the reference', async () => {
  await openReceipt(aTransaction());
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('7K4Q-92MD');
  expect(await screen.findByText('Copied')).toBeOnTheScreen();
});

it('keeps the newer of two copies, whichever arrives last', async () => {
  const settled = aTransaction({ type: 'card' });
  const pending = { ...settled, status: 'pending', timeline: settled.timeline.slice(0, 1) };
  const server = await openReceipt(pending);
  expect(await screen.findByTestId('receipt-status')).toHaveTextContent('Pending');

  await server.emit('transaction.updated', settled);
  await server.emit('transaction.updated', pending);
  await server.emit('connect');
  await press('Copy');
  await screen.findByText('Copied');
  expect(screen.getByTestId('receipt-status')).toHaveTextContent('Completed');
});

it('opens offline from a list that holds it', async () => {
  const server = fakeServer({ 'GET /transactions': { items: [aTransaction()] } });
  await renderApp();
  await screen.findByText('USD to MXN');
  server.reachable = false;
  await goTo('Receipt', { id: 'transaction-1' });
  expect(screen.getByText('You got MXN 1,782.00')).toBeOnTheScreen();
});
