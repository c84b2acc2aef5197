export const home = {
  total: 'Total balance',
  totalUnavailable: 'Total unavailable',
  totalUnavailableDetail: 'Rates are down. Each balance below is up to date.',
  send: 'Send',
  request: 'Request',
  convert: 'Convert',
  payBill: 'Pay bill',
  latest: 'Latest',
  alerts: {
    failed: 'Your payment to {{name}} did not go through',
    reversed: 'Your payment to {{name}} was sent back',
    dismiss: 'Dismiss',
    more: 'More unseen notices: {{number}}',
  },
  noneHint: 'Your wages will show here on payday.',
};
