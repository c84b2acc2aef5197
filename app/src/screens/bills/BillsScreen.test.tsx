import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { fakeServer, noReply } from '../../testing/fakeServer';
import { phone } from '../../testing/phone';
import { aBill, aBiller, aPayee, refunded } from '../../testing/records';
import { press, renderApp } from '../../testing/renderApp';
import { calendarDateOf } from '../../text/dates';

function dueIn(days) {
  const day = new Date();
  day.setDate(day.getDate() + days);
  return { amountMinor: 50000, currency: 'MXN', dueDate: calendarDateOf(day) };
}

async function openBills(replies) {
  const server = fakeServer({ 'GET /payees': { items: [aPayee()] }, ...replies });
  await renderApp('Bills');
  return server;
}

it.each([
  [dueIn(10), /••9012 · MXN 500.00 · Due \w{3} \d/],
  [dueIn(2), /MXN 500.00 · Due in 2 days$/],
  [dueIn(1), /Due tomorrow$/],
  [dueIn(0), /Due today$/],
  [dueIn(-1), /Was due \w{3} \d/],
  [{ amountMinor: 0, currency: 'MXN' }, /••9012 · Nothing due$/],
  [null, /^CFE · For Mamá · ••9012$/],
])('says what is due: %j', async (due, label) => {
  await openBills({ 'GET /payees/{id}/due': { due } });
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it.each([
  [50000, /MXN 500.00 · On its way$/],
  [49999, /MXN 500.00 · Due today$/],
])('counts a pending payment of %i only if it covers what is due', async (counterAmountMinor, label) => {
  await openBills({
    'GET /payees/{id}/due': { due: dueIn(0) },
    'GET /transactions': { items: [aBill({ counterAmountMinor })] },
  });
  await screen.findByLabelText(/^CFE · Mamá · MXN .* Pending$/);
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('looks up what is due for the first 12 payees only', async () => {
  const items = Array.from({ length: 30 }, (_, index) => aPayee({ id: `payee-${index}` }));
  const server = await openBills({ 'GET /payees': { items }, 'GET /payees/{id}/due': { due: dueIn(0) } });
  await screen.findAllByText('Due today');
  expect(server.sent('GET /payees/{id}/due')).toHaveLength(12);
});

it.each([
  ['an event', (server, bill) => server.emit('transaction.updated', bill)],
  ['a reconnect', (server) => server.emit('connect')],
  ['a return to the foreground', () => phone.setAppState('active')],
  ['a pull', () => act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh())],
])('shows a refund after %s', async (_, catchUp) => {
  const server = await openBills({ 'GET /transactions': { items: [aBill()] } });
  await screen.findByLabelText(/^CFE · Mamá · MXN 500.00 .* Pending$/);
  const failed = refunded(aBill(), 'REJECTED');
  server.replies['GET /transactions'] = ({ query }) => ({ items: query.status ? [] : [failed] });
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
