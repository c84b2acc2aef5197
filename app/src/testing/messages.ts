/** An unread failure of `aBill`, unless changed. */
export const aMessage = (changes = {}) => ({
  id: 'message-1',
  kind: 'paymentFailed',
  title: 'Your payment to CFE for Mamá did not go through',
  body: 'USD 28.06 is back in your main account.',
  read: false,
  needsAction: true,
  createdAt: new Date().toISOString(),
  transactionId: 'bill-1',
  payeeId: 'payee-cfe',
  category: 'electric',
  ...changes,
});

/** The replies of a server that holds these messages, newest first, and marks them as read. */
export function inboxOf(...items) {
  return {
    'GET /messages': () => ({
      items,
      unread: items.filter(({ read }) => !read).length,
      needingAction: items.filter(({ needsAction }) => needsAction),
    }),
    'POST /messages/read': ({ body: { ids, throughId } }) => {
      const from = throughId ? items.findIndex(({ id }) => id === throughId) : Infinity;
      items.forEach((item, index) => (item.read ||= ids.includes(item.id) || index >= from));
      return {};
    },
  };
}
