export const inbox = {
  needsYou: 'Needs you',
  markRead: 'Mark read',
  review: 'Review',
  unread: 'Unread',
  withUnread: 'Inbox, unread: {{number}}',
  none: 'No messages yet',
  noneHint: 'We tell you here when wages arrive, a bill is due or a payment needs you.',
};
