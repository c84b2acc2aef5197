import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fakeServer } from '../../testing/fakeServer';
import { aRequest, aTransfer } from '../../testing/people';
import { goTo, press, renderApp, type } from '../../testing/renderApp';

const numbered = (number) => aTransfer({ id: `t${number}`, counterpartyName: `Person ${number}` });
const newestFirst = (count) => Array.from({ length: count }, (_, index) => numbered(count - index));
const idsOf = (rows) => rows.map(({ id }) => id);
const list = () => screen.getByTestId('transactions').props;

function pageOf(rows, { cursor, limit }) {
  const start = rows.findIndex(({ id }) => id === cursor) + 1;
  const items = rows.slice(start, start + Number(limit));
  return { items, nextCursor: start + items.length < rows.length ? items.at(-1).id : undefined };
}

describe('paging while a row arrives', () => {
  let rows, server, held, holds;

  beforeEach(async () => {
    rows = newestFirst(50);
    held = [];
    holds = () => false;
    server = fakeServer({
      'GET /transactions': ({ query }) => {
        const page = pageOf(rows, query);
        return holds(query) ? new Promise((resolve) => held.push(() => resolve(page))) : page;
      },
    });
    await renderApp('Activity');
    await waitFor(() => expect(list().data).toHaveLength(30));
  });

  const reachEnd = () => act(async () => list().onEndReached());
  async function arrive() {
    rows = newestFirst(51);
    await server.emit('transaction.updated', rows[0]);
  }
  async function expectEveryRowOnce() {
    holds = () => false;
    held.forEach((release) => release());
    await waitFor(() => expect(idsOf(list().data)).toEqual(idsOf(rows)));
  }

  it('skips and repeats nothing when it comes during the read of the next page', async () => {
    holds = ({ cursor }) => cursor !== undefined;
    await reachEnd();
    await waitFor(() => expect(held).not.toEqual([]));
    await arrive();
    await expectEveryRowOnce();
  });

  it('still reads the next page when a row cancels that read before anything is drawn', async () => {
    holds = ({ cursor }) => cursor !== undefined;
    act(() => list().onEndReached());
    await arrive();
    await expectEveryRowOnce();
  });

  it('skips and repeats nothing when the end is reached while it is being read', async () => {
    holds = ({ limit }) => limit === '30';
    await arrive();
    await waitFor(() => expect(held).not.toEqual([]));
    await reachEnd();
    await expectEveryRowOnce();
  });

  it('draws only the rows near the window, and keeps one page for the next visit', async () => {
    await reachEnd();
    await expectEveryRowOnce();
    expect(screen.getAllByText(/^Person \d+$/).length).toBeLessThan(50);

    await goTo('Home');
    await goTo('Activity');
    expect(list().data).toHaveLength(30);
  });

  it('reads one page again after the app was closed on a long scroll', async () => {
    await reachEnd();
    await waitFor(async () => expect(await AsyncStorage.getItem('wallet.cache.user-ana')).toContain('"t1"'));
    const saved = await AsyncStorage.getItem('wallet.cache.user-ana');
    screen.unmount();
    await AsyncStorage.setItem('wallet.cache.user-ana', saved);
    server = fakeServer({ 'GET /transactions': ({ query }) => pageOf(rows, query) });
    await renderApp('Activity');
    await arrive();
    await waitFor(() => expect(list().data[0].id).toBe('t51'));
    expect(server.sent('GET /transactions').filter(({ query }) => query.cursor)).toEqual([]);
  });
});

it('puts each local day under its own heading', async () => {
  const on = (id, ...time) => aTransfer({ id, createdAt: new Date(2020, 2, ...time).toISOString() });
  fakeServer({ 'GET /transactions': { items: [on('a', 5, 23, 59), on('b', 5, 0, 1), on('c', 4, 23, 59)] } });
  await renderApp('Activity');
  const headings = await screen.findAllByRole('heading', { name: /2020$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Mar 5, 2020', 'Mar 4, 2020']);
});

it('opens the receipt of a request that leaves the list before its reply comes', async () => {
  let answer;
  const server = fakeServer({
    'GET /requests': { items: [aRequest()] },
    'POST /requests/{id}/pay': () => new Promise((resolve) => (answer = resolve)),
    'GET /transactions/{id}': aTransfer(),
  });
  await renderApp('Activity');
  await press('Pay');
  await press('Pay USD 25.00');
  server.replies['GET /requests'] = { items: [] };
  await server.emit('request.updated');
  await waitFor(() =>
    expect(screen.queryByText('Open requests', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );

  answer(aRequest({ status: 'paid', transactionId: 'transaction-1' }));
  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(server.sent('POST /requests/{id}/pay').map(({ params }) => params.id)).toEqual(['request-1']);
});

it('opens with the filters folded, and only the request that needs an answer', async () => {
  const made = aRequest({ id: 'made', fromUserId: 'user-ana', toUserId: 'user-luis', toName: 'Rosa V.' });
  fakeServer({ 'GET /requests': { items: [made, aRequest()] } });
  await renderApp('Activity');
  await screen.findByText('Luis M. asks you');
  expect(screen.queryByText('You asked Rosa V.')).toBeNull();
  expect(screen.queryByText('All types')).toBeNull();
  await press('Show all 2');
  expect(screen.getByText('You asked Rosa V.')).toBeOnTheScreen();
});

it('searches by words, dates and Refunded, and does not keep the search', async () => {
  const server = fakeServer();
  await renderApp('Activity');
  await type('Search', ' Mamá ');
  await press('Filters');
  await press('Refunded', 'radio');
  await press('Last month', 'radio');
  const search = { q: 'Mamá', refunded: 'true', from: '2026-12-01', to: '2026-12-31', limit: '30' };
  await waitFor(() => expect(server.sent('GET /transactions').at(-1).query).toEqual(search));

  await waitFor(async () =>
    expect(await AsyncStorage.getItem('wallet.cache.user-ana')).toContain('pageParams'),
  );
  await goTo('Home');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('wallet.cache.user-ana')).not.toContain('Mamá'),
  );
});

it('does not promise that a request can be paid, since the other person may be behind the gate', async () => {
  fakeServer({ 'POST /users/lookup': { maskedName: 'Luis M.' } });
  await renderApp('Request');
  await type('Phone or e-mail', 'luis@example.com');
  await type('Amount', '25');
  await press('Continue');
  expect(await screen.findByText(/or live where it cannot be paid/)).toBeOnTheScreen();
});
