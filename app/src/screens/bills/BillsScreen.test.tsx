import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { aStanding, aSummary, notKnown, nothingLeft } from '../../testing/bills';
import { fakeServer, noReply } from '../../testing/fakeServer';
import { phone } from '../../testing/phone';
import { aBill, aBiller, aPayee, refunded } from '../../testing/records';
import { press, renderApp } from '../../testing/renderApp';

async function openBills(replies) {
  const server = fakeServer({ 'GET /payees': { items: [aPayee()] }, ...replies });
  await renderApp('Bills');
  return server;
}

it('lists payees by urgency with their standing, counts the urgent on its tab, and asks the network nothing', async () => {
  const planned = { planId: 'plan-1', kind: 'autopay', date: '2099-01-07', amountMinor: 50000 };
  const rows = [
    [aStanding({ state: 'overdue' }), 'MXN 500.00 · Was due Jan 12, 2099'],
    [aStanding({ state: 'dueSoon', daysToPayBy: 1 }), 'MXN 500.00 · Pay by tomorrow'],
    [nothingLeft({ state: 'stillShown' }), 'Paid, but still shown'],
    [aStanding({ state: 'planned', planned, payBy: '2099-01-08' }), 'MXN 500.00 · Autopay Jan 7, 2099'],
    [aStanding({ leftMinor: 30000, onItsWayMinor: 20000 }), 'MXN 300.00 · Due Jan 12, 2099'],
    [
      nothingLeft({ state: 'cancelling', cancellingMinor: 50000, payBy: '2099-01-08' }),
      'MXN 500.00 · Being cancelled',
    ],
    [nothingLeft({ state: 'onItsWay', onItsWayMinor: 50000 }), 'MXN 500.00 · On its way'],
    [notKnown('failed'), 'Could not check'],
    [nothingLeft({ state: 'paid', lastPaid: { at: '2020-01-04T18:00:00Z' } }), 'Paid Jan 4, 2020'],
  ];
  const items = rows.map(([standing], index) => aPayee({ id: `payee-${index}`, standing })).reverse();
  const server = await openBills({ 'GET /payees': { items } });

  const labels = (await screen.findAllByLabelText(/^CFE · For Mamá/)).map(
    ({ props }) => props.accessibilityLabel,
  );
  expect(labels).toEqual(rows.map(([, words]) => `CFE · For Mamá · ••9012 · ${words}`));
  expect(screen.getByHintText('Bills to pay soon: 2')).toBeOnTheScreen();
  expect(server.sent('GET /payees/{id}/due')).toEqual([]);
});

const total = {
  amountMinor: 14238,
  currency: 'USD',
  byPlansMinor: 4153,
  forYouMinor: 10085,
  estimated: true,
};

it.each([
  [{ total }, /About USD 142.38.*41.53 by your plans100.85 for you to pay.*Your balances cover it$/],
  [{ total, shortMinor: 1200, unknownCount: 2 }, /You are USD 12.00 short2 bills’ amounts are not known/],
  [
    { total: null, shortMinor: null },
    /Total unavailableIt needs an exchange rate. Each bill is listed below.$/,
  ],
  [{ unknownCount: 1 }, /Nothing that we know of/],
])('says what is left to pay, and whether it is covered: %#', async (summary, words) => {
  await openBills({ 'GET /bills/summary': aSummary(summary) });
  await waitFor(() => expect(screen.getByTestId('left-to-pay')).toHaveTextContent(words));
});

it.each([
  ['an event', (server, bill) => server.emit('transaction.updated', bill)],
  ['a reconnect', (server) => server.emit('connect')],
  ['a return to the foreground', () => phone.setAppState('active')],
  ['a pull', () => act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh())],
])('shows a refund, and whose it is, after %s', async (_, catchUp) => {
  const server = await openBills({ 'GET /transactions': { items: [aBill()] } });
  await screen.findByLabelText(/^CFE · Mamá · MXN 500.00 .* Pending$/);
  const failed = refunded(aBill(), 'REJECTED');
  server.replies['GET /transactions'] = { items: [failed] };
  await catchUp(server, failed);
  expect(await screen.findByLabelText(/^CFE · Mamá · MXN 500.00 .* Failed · Refunded$/)).toBeOnTheScreen();
});

it.each([true, false])('marks sample billers, and no others: %s', async (sample) => {
  await openBills({ 'GET /payees': { items: [aPayee({ biller: aBiller({ sample }) })] } });
  await screen.findByText('CFE');
  expect(screen.queryAllByText('Sample data')).toHaveLength(sample ? 1 : 0);
});

it('offers another try when the payees cannot be read', async () => {
  const server = await openBills({ 'GET /payees': noReply });
  await screen.findByText(/could not reach the server/);
  server.replies['GET /payees'] = { items: [] };
  await press('Try again');
  expect(await screen.findByText('No payees yet')).toBeOnTheScreen();
});
