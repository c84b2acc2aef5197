import { createInstance } from 'i18next';
import { en } from '../locales/en';
import { aBill, aTransaction, CONFIG, refunded } from '../testing/records';
import { movementOf, summarize } from './transactionSummary';
import { createWording, dotted } from './wording';

const i18n = createInstance({ lng: 'en', resources: { en: { translation: en } }, initAsync: false });
void i18n.init();
const wording = createWording(i18n.t, CONFIG.currencies);

const plain = (changes) =>
  aTransaction({
    counterAmountMinor: undefined,
    counterCurrency: undefined,
    creditAccountId: undefined,
    ...changes,
  });
const incoming = (changes) =>
  plain({ debitAccountId: undefined, creditAccountId: 'account-usd', ...changes });
const toRent = plain({
  type: 'internal',
  creditAccountId: 'rent',
  counterpartyId: 'rent',
  counterpartyName: 'Rent',
});
const fromDeleted = {
  ...refunded(aBill({ debitAccountId: 'deleted' }), 'RETURNED'),
  creditAccountId: 'account-usd',
};

it.each([
  [aTransaction(), undefined, 'USD to MXN · Convert · −USD 100.00 · +MXN 1,782.00'],
  [aTransaction(), 'account-usd', 'USD to MXN · Convert · −USD 100.00 · +MXN 1,782.00'],
  [aTransaction(), 'account-mxn', 'USD to MXN · Convert · +MXN 1,782.00 · −USD 100.00'],
  [toRent, undefined, 'Rent · Moved in · USD 100.00'],
  [toRent, 'rent', 'Rent · Moved in · +USD 100.00'],
  [toRent, 'account-usd', 'Rent · Moved out · −USD 100.00'],
  [aBill(), undefined, 'CFE · Mamá · Bill · −USD 28.06'],
  [refunded(aBill(), 'REJECTED'), 'account-usd', 'CFE · Mamá · Bill · USD 28.06'],
  [fromDeleted, 'account-usd', 'CFE · Mamá · Bill · +USD 28.06'],
  [incoming({ type: 'payroll', counterpartyName: 'Acme' }), undefined, 'Payroll · Acme · +USD 100.00'],
  [incoming({ type: 'card', counterpartyName: 'Shop' }), undefined, 'Shop · Card refund · +USD 100.00'],
  [incoming({ type: 'p2p_in', counterpartyName: 'Luis P.' }), undefined, 'Luis P. · Received · +USD 100.00'],
  [plain({ type: 'p2p_out', counterpartyName: 'Luis P.' }), undefined, 'Luis P. · Sent · −USD 100.00'],
  [
    plain({ type: 'xborder', feeMinor: 299, counterpartyName: 'Rosa M.' }),
    undefined,
    'Rosa M. · To Mexico · −USD 102.99',
  ],
  [
    incoming({ type: 'fx', adjustment: 'credit' }),
    undefined,
    'Credit from us · Credit from us · +USD 100.00',
  ],
  [
    plain({ type: 'bill', adjustment: 'creditReturned', counterpartyName: 'CFE' }),
    undefined,
    'Credit taken back · CFE · −USD 100.00',
  ],
  [
    plain({ type: 'card', adjustment: 'collection', counterpartyName: 'Shop' }),
    undefined,
    'Owed on your card · Shop · −USD 100.00',
  ],
  [
    plain({ type: 'payroll', adjustment: 'wageReversal', counterpartyName: 'Acme' }),
    undefined,
    'Wages taken back · Acme · −USD 100.00',
  ],
  [
    plain({ type: 'internal', adjustment: 'closure' }),
    undefined,
    'Paid out on closing · Paid out on closing · −USD 100.00',
  ],
])('words row %#, listing %s', (transaction, accountId, words) => {
  const { title, kind } = summarize(transaction, wording, accountId);
  const { amount, otherSide } = movementOf(transaction, wording, accountId);
  expect(dotted(title, kind, amount, otherSide)).toBe(words);
});
