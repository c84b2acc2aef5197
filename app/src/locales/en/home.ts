export const home = {
  total: 'Total balance',
  totalUnavailable: 'Total unavailable',
  totalUnavailableDetail: 'Rates are down. Each balance below is up to date.',
  totalUnreachable: 'It needs a rate, and is worked out once we can reach the server.',
  setAside: '{{amount}} of it is set aside',
  onCard: 'On your card',
  comingUp: 'Coming up',
  planned: {
    autopay: 'Autopay on {{date}}, from {{account}}',
    scheduledBill: 'Scheduled for {{date}}, from {{account}}',
  },
  held: {
    title: 'Payments from your wallet are on hold',
    detail: 'Money still comes in. To learn why, contact {{name}} at {{contact}}.',
  },
  closed: {
    title: 'This wallet is closed',
    detail: 'Your receipts are still here. For anything else, contact {{name}} at {{contact}}.',
  },
  owed: {
    title: 'You owe {{amount}} on your card',
    detail: 'It is taken when money next reaches your main account. There is no fee.',
    action: 'See the card',
  },
  send: 'Send',
  request: 'Request',
  convert: 'Convert',
  payBill: 'Pay bill',
  latest: 'Latest',
  noneHint: 'Your wages will show here on payday.',
};
