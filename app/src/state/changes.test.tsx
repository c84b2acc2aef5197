import { screen, waitFor } from '@testing-library/react-native';
import { fakeServer, noReply } from '../testing/fakeServer';
import { aRequest } from '../testing/people';
import { aUser } from '../testing/records';
import { press, renderApp } from '../testing/renderApp';

const READS = [
  'GET /me',
  'GET /config',
  'GET /accounts',
  'GET /transactions',
  'GET /requests',
  'GET /messages',
];

/** Gives a function that names what has been read since this call. */
function countReads(server) {
  const before = READS.map((route) => server.sent(route).length);
  return () => READS.filter((route, index) => server.sent(route).length > before[index]);
}

it('reads again only what an event names, and nothing for a part that it does not know', async () => {
  const server = fakeServer();
  await renderApp();
  const read = countReads(server);
  await server.emit('wallet.changed', 'somethingNew');
  await server.emit('wallet.changed', 'messages');
  await waitFor(() => expect(read()).toEqual(['GET /messages']));
});

it('reads again only what a write changed', async () => {
  let user = aUser({ mailMoneyIn: true });
  const server = fakeServer({ 'GET /me': () => user, 'PATCH /me': ({ body }) => (user = aUser(body)) });
  await renderApp('Profile');
  const read = countReads(server);
  await press('Money in', 'switch');
  await screen.findByRole('switch', { name: 'Money in', checked: false, disabled: false });
  expect(read()).toEqual(['GET /me', 'GET /accounts']);
});

it('finds out what became of a write whose reply was lost', async () => {
  const declined = aRequest({ status: 'declined' });
  const server = fakeServer({
    'GET /requests': { items: [aRequest()] },
    'POST /requests/{id}/decline': () => {
      Object.assign(server.replies, {
        'GET /requests': { items: [] },
        'GET /operations/{key}': { status: 200, body: declined },
        'POST /requests/{id}/decline': declined,
      });
      return noReply();
    },
  });
  await renderApp('Activity');
  await press('Decline');
  await waitFor(() => expect(screen.queryAllByText(/asks you|could not reach/)).toEqual([]));
  expect(new Set(server.sent('POST /requests/{id}/decline').map(({ key }) => key)).size).toBe(1);
});
