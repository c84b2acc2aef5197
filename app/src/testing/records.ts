const NOW = new Date().toISOString();

export const CONFIG = {
  currencies: ['USD', 'MXN', 'EUR', 'CAD', 'GBP'].map((code) => ({ code, decimals: 2 })),
  operator: { name: 'Payroll Wallet', contact: 'help@wallet.test' },
  regulators: [{ name: 'State regulator', contact: 'regulator.test' }],
};

export const aUser = (changes = {}) => ({
  id: 'user-ana',
  email: 'ana@example.com',
  phone: '+13125550142',
  employerId: 'employer-demo',
  employerName: 'Demo employer',
  employeeId: '101',
  residenceCountry: 'US',
  residenceState: 'IL',
  kycStatus: 'verified',
  p2pAllowed: true,
  displayCurrency: 'USD',
  language: 'en',
  createdAt: NOW,
  ...changes,
});

export const anAccount = (changes = {}) => ({
  id: 'account-usd',
  userId: 'user-ana',
  kind: 'main',
  name: 'Main',
  currency: 'USD',
  balanceMinor: 46000,
  archived: false,
  createdAt: NOW,
  ...changes,
});

/** The reply to `GET /accounts`. Its total is the first account's balance. */
export const accountList = (items = [anAccount()]) => ({
  items,
  total: { amountMinor: items[0].balanceMinor, currency: items[0].currency },
  asOf: NOW,
});

/** USD 100.00 converted to MXN 1,782.00, unless changed. */
export const aTransaction = (changes = {}) => ({
  id: 'transaction-1',
  userId: 'user-ana',
  type: 'fx',
  status: 'completed',
  debitAccountId: 'account-usd',
  creditAccountId: 'account-mxn',
  amountMinor: 10000,
  currency: 'USD',
  counterAmountMinor: 178200,
  counterCurrency: 'MXN',
  rate: '17.82000000',
  midRate: '18.00000000',
  spreadMinor: 1800,
  feeMinor: 0,
  reference: '7K4Q-92MD',
  idempotencyKey: 'key-1',
  createdAt: NOW,
  timeline: ['created', 'completed'].map((step) => ({ step, at: NOW })),
  ...changes,
});

export const aQuote = (changes = {}) => ({
  id: 'quote-1',
  from: 'USD',
  to: 'MXN',
  midRate: '18.00000000',
  clientRate: '17.82000000',
  serverTime: '2027-01-05T18:00:00.000Z',
  expiresAt: '2027-01-05T18:00:30.000Z',
  debitMinor: 10000,
  creditMinor: 178200,
  spreadMinor: 1800,
  feeMinor: 0,
  ...changes,
});
