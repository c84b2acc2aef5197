import { aTransaction } from './records';

/** Luis asks Ana for USD 25.00, unless changed. */
export const aRequest = (changes = {}) => ({
  id: 'request-1',
  fromUserId: 'user-luis',
  toUserId: 'user-ana',
  fromName: 'Luis M.',
  toName: 'Ana T.',
  amountMinor: 2500,
  currency: 'USD',
  status: 'open',
  expiresAt: '2027-01-20T18:00:00.000Z',
  createdAt: '2027-01-06T18:00:00.000Z',
  ...changes,
});

/** Ana sends Luis USD 40.00, unless changed. */
export const aTransfer = (changes = {}) =>
  aTransaction({
    type: 'p2p_out',
    amountMinor: 4000,
    counterpartyName: 'Luis M.',
    ...Object.fromEntries(
      ['creditAccountId', 'counterAmountMinor', 'counterCurrency', 'rate', 'midRate', 'spreadMinor'].map(
        (key) => [key, undefined],
      ),
    ),
    ...changes,
  });

export const aCard = (changes = {}) => ({
  id: 'card-1',
  userId: 'user-ana',
  accountId: 'account-usd',
  last4: '4242',
  status: 'active',
  issuerRef: 'issuer-1',
  ...changes,
});
