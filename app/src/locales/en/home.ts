export const home = {
  total: 'Total balance',
  totalUnavailable: 'Total unavailable',
  totalUnavailableDetail: 'Rates are down. Each balance below is up to date.',
  send: 'Send',
  request: 'Request',
  convert: 'Convert',
  payBill: 'Pay bill',
  latest: 'Latest',
  noneHint: 'Your wages will show here on payday.',
};
