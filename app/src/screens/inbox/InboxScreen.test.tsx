import { screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/AppNavigator';
import { fakeServer } from '../../testing/fakeServer';
import { aMessage, inboxOf } from '../../testing/messages';
import { aRequest } from '../../testing/people';
import { aBill } from '../../testing/records';
import { press, renderApp } from '../../testing/renderApp';

const news = (changes) =>
  aMessage({
    needsAction: false,
    transactionId: undefined,
    payeeId: undefined,
    category: undefined,
    ...changes,
  });
const wages = () =>
  news({ id: 'wages', kind: 'wages', title: 'Your wages arrived', transactionId: 'wage-1' });

it('counts what is unread on the bell, as messages come and are read', async () => {
  const server = fakeServer();
  await renderApp();
  Object.assign(server.replies, inboxOf(wages(), news({ id: 'older', kind: 'newSignIn' })));
  await server.emit('wallet.changed', 'messages');
  await press('Inbox, unread: 2');
  await press('Mark read');
  expect(server.sent('POST /messages/read')).toMatchObject([{ body: { throughId: 'wages' } }]);
  expect(await screen.findByLabelText('Inbox', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('lists what needs the user first and once, and the rest by day', async () => {
  const due = aMessage({ kind: 'billDue', title: 'Water is due', transactionId: undefined });
  fakeServer(
    inboxOf(wages(), due, news({ id: 'old', kind: 'newSignIn', createdAt: '2020-01-05T18:00:00Z' })),
  );
  await renderApp('Inbox');
  await screen.findByText('Your wages arrived');
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings.filter((title) => title !== 'Inbox').slice(-3)).toEqual([
    'Needs you',
    'Today',
    'Jan 5, 2020',
  ]);
  expect(screen.getAllByText('Water is due')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Pay · Water is due' })).toBeOnTheScreen();
});

it.each([
  ['transaction.updated', aBill()],
  ['wallet.changed', 'payees'],
  ['request.updated', aRequest()],
])('finds that a message has been settled after %s', async (event, payload) => {
  const server = fakeServer(inboxOf(aMessage()));
  await renderApp();
  await screen.findByText('Needs you');
  Object.assign(server.replies, inboxOf(aMessage({ needsAction: false, read: true })));
  await server.emit(event, payload);
  await waitFor(() => expect(screen.queryByText('Needs you')).not.toBeOnTheScreen());
});

it.each([
  [{ kind: 'wages', transactionId: 'wage-1' }, 'Receipt', { id: 'wage-1' }],
  [{ kind: 'billDue', payeeId: 'payee-cfe' }, 'PayBill', { payeeId: 'payee-cfe' }],
  [{ kind: 'planBlocked', payeeId: 'payee-cfe', planId: 'plan-1' }, 'Plan', { id: 'plan-1' }],
  [{ kind: 'request', requestId: 'request-1' }, 'Activity', undefined],
  [{ kind: 'caseAnswered', caseId: 'case-1' }, 'Help', undefined],
  [{ kind: 'newSignIn' }, 'Sessions', undefined],
  [{ kind: 'cardDeclined' }, 'Card', undefined],
  [{ kind: 'fromANewerServer' }, 'Profile', undefined],
])('opens %j at %s, and has then read it', async (about, name, params) => {
  const server = fakeServer(inboxOf(news({ ...about, title: 'News' })));
  await renderApp('Inbox');
  await press(/^News · .* · Unread$/);
  const route = navigationRef.getCurrentRoute();
  expect([route.name, route.params]).toEqual([name, params]);
  expect(server.sent('POST /messages/read')[0].body).toEqual({ ids: ['message-1'] });
});
