import { aStanding } from './bills';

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
  mailMoneyIn: true,
  mailReminders: true,
  walletStatus: 'open',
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

export const aBiller = (changes = {}) => ({
  id: 'mx-cfe',
  name: 'CFE',
  country: 'MX',
  category: 'electric',
  currency: 'MXN',
  accountPattern: '^\\d{12}$',
  accountMask: '#### #### ####',
  accountExample: '123456789012',
  minMinor: 100,
  maxMinor: 2_000_000,
  partial: true,
  deliveryBusinessDays: 1,
  sample: false,
  ...changes,
});

export const aPayee = (changes = {}) => ({
  id: 'payee-cfe',
  userId: 'user-ana',
  country: 'MX',
  category: 'electric',
  billerId: 'mx-cfe',
  accountNumber: '003456789012',
  beneficiaryName: 'Mamá',
  biller: aBiller(),
  standing: aStanding(),
  ...changes,
});

export const steps = (...names) => names.map((step) => ({ step, at: NOW }));

/** A pending MXN 500.00 to `aPayee`, for USD 28.06. */
export const aBill = (changes = {}) =>
  aTransaction({
    id: 'bill-1',
    type: 'bill',
    status: 'pending',
    creditAccountId: undefined,
    amountMinor: 2806,
    counterAmountMinor: 50000,
    spreadMinor: 508,
    counterpartyId: 'payee-cfe',
    counterpartyName: 'CFE',
    bill: {
      billerId: 'mx-cfe',
      country: 'MX',
      category: 'electric',
      accountLast4: '9012',
      beneficiaryName: 'Mamá',
    },
    dateAvailable: '2099-01-07',
    timeline: steps('created', 'submitted'),
    ...changes,
  });

/** The same transaction once it has failed, or been reversed, and is refunded. */
export const refunded = (paid, failureReason, status = 'failed') => ({
  ...paid,
  status,
  failureReason,
  creditAccountId: paid.debitAccountId,
  refund: {
    accountId: paid.debitAccountId,
    amountMinor: paid.amountMinor + paid.feeMinor,
    currency: paid.currency,
    at: NOW,
  },
  timeline: [...paid.timeline, ...steps(status, 'refunded')],
});
