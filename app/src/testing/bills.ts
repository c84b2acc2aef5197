/** MXN 500.00 due on Jan 12, 2099, with nothing paid, unless changed. */
export const aStanding = (changes = {}) => ({
  state: 'due',
  lookup: 'known',
  lookedUpAt: new Date().toISOString(),
  due: { amountMinor: 50000, currency: 'MXN', dueDate: '2099-01-12' },
  leftMinor: 50000,
  payBy: '2099-01-09',
  daysToPayBy: 20,
  onItsWayMinor: 0,
  cancellingMinor: 0,
  paidMinor: 0,
  suggestion: { amountMinor: 50000, reason: 'left' },
  recentBillsMinor: [50000],
  ...changes,
});

export const owing = (amountMinor, changes = {}) =>
  aStanding({
    due: { amountMinor, currency: 'MXN', dueDate: '2099-01-12' },
    leftMinor: amountMinor,
    suggestion: amountMinor ? { amountMinor, reason: 'left' } : undefined,
    ...changes,
  });

export const notKnown = (lookup = 'unknown') =>
  aStanding({ state: lookup, lookup, due: null, leftMinor: null, payBy: undefined, suggestion: undefined });

export const nothingLeft = (changes) => aStanding({ leftMinor: 0, suggestion: undefined, ...changes });

export const aSummary = (changes = {}) => ({
  total: { amountMinor: 0, currency: 'USD', byPlansMinor: 0, forYouMinor: 0, estimated: false },
  shortMinor: 0,
  unknownCount: 0,
  comingUp: [],
  ...changes,
});

/** Autopay of `aPayee` from Main, unless changed. */
export const anAutopay = (changes = {}) => ({
  id: 'plan-1',
  kind: 'autopay',
  status: 'active',
  currency: 'MXN',
  createdAt: new Date().toISOString(),
  payeeId: 'payee-cfe',
  accountId: 'account-usd',
  payee: { billerName: 'CFE', category: 'electric', accountLast4: '9012', beneficiaryName: 'Mamá' },
  maxMinor: 80000,
  nextDate: '2099-01-07',
  nextAmountMinor: 50000,
  covered: true,
  ...changes,
});
