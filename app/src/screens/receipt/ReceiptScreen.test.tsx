import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fakeServer, refusal } from '../../testing/fakeServer';
import { aTransaction } from '../../testing/records';
import { goTo, press, renderApp, type } from '../../testing/renderApp';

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
    expect.stringMatching(/Receipt 7K4Q-92MD.pdf$/),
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

it('reports a problem, keeps what was typed through a failure, and follows the case to its answer', async () => {
  const server = await openReceipt(aTransaction());
  const opened = { id: 'case-1', reference: 'H3TD-41XB', status: 'open', answerBy: '2099-01-22' };
  server.replies['POST /cases'] = refusal('UNAVAILABLE');
  await press(/^Report a problem/);
  await press('Something else', 'radio');
  await press('Send report');
  await screen.findByText(/^Say in a few words/);
  await type('Tell us more', 'Wrong day');
  await press('Send report');
  await screen.findByText(/not available right now/);

  Object.assign(server.replies, { 'POST /cases': opened, 'GET /cases': { items: [opened] } });
  await press('Send report');
  await screen.findByText('Case H3TD-41XB · we answer by Jan 22, 2099');
  expect(server.sent('POST /cases').at(-1).body).toEqual({
    transactionId: 'transaction-1',
    reason: 'other',
    note: 'Wrong day',
  });
  await waitFor(() => expect(screen.queryByText('Report a problem')).not.toBeOnTheScreen());

  server.replies['GET /cases'] = { items: [{ ...opened, status: 'closed', reply: 'It arrived.' }] };
  await server.emit('wallet.changed', 'cases');
  expect(await screen.findByText('It arrived.')).toBeOnTheScreen();
  expect(screen.getByText('Report a problem')).toBeOnTheScreen();
});
