import { expect, test } from 'vitest';
import { RateTable } from '../fx/rateTable';
import { comingPayments, summarize } from './summary';
import { History, onDay } from './testing/positions';

const rates = new RateTable({ USD: '1', MXN: '18' });
const findPair = (from, to) => rates.findPair({ code: from, decimals: 2 }, { code: to, decimals: 2 });
const account = (id, currency, balanceMinor, kind = 'main') => ({
  id,
  kind,
  currency,
  balanceMinor: BigInt(balanceMinor),
});

const pesos = new History({ currency: 'MXN' }).shows(0, 740_00, '2027-01-22').on(0);
const dollars = new History().shows(0, 82_89, '2027-01-12').on(0);
const autopay = {
  planId: 'plan',
  kind: 'autopay',
  accountId: 'main',
  date: '2027-01-19',
  amountMinor: 740_00,
};
const coming = comingPayments(
  [pesos, dollars],
  (position) => (position === pesos ? [autopay] : []),
  onDay(0),
);

test('the total is at the client rate, and tells plans from what the user must pay', () => {
  expect(summarize(coming, [account('main', 'USD', 124_42)], 'USD', findPair)).toMatchObject({
    total: { amountMinor: 124_42, byPlansMinor: 41_53, forYouMinor: 82_89, estimated: true },
    shortMinor: 0,
    comingUp: [
      { amountMinor: 82_89, date: '2027-01-11', plan: undefined },
      { amountMinor: 740_00, date: '2027-01-19', plan: { planId: 'plan', covered: true } },
    ],
  });
});

test.each([
  ['a cent too little', [account('main', 'USD', 124_41)], 1, true],
  [
    'savings, which are left alone',
    [account('main', 'USD', 41_53), account('rent', 'USD', 900_00, 'sub')],
    82_89,
    true,
  ],
  ['pesos for the dollar bill', [account('main', 'USD', 41_53), account('mxn', 'MXN', 2000_00)], 0, true],
  [
    "pesos, which are not the plan's account",
    [account('main', 'USD', 0), account('mxn', 'MXN', 9000_00)],
    41_53,
    false,
  ],
])('what is short with %s', (_, accounts, shortMinor, covered) => {
  const summary = summarize(coming, accounts, 'USD', findPair);
  expect([summary.shortMinor, summary.comingUp[1].plan.covered]).toEqual([shortMinor, covered]);
});

test('with rates down, only what needs a rate is missing', () => {
  const held = [account('main', 'USD', 500_00)];
  expect(summarize(coming, held, 'USD', () => undefined)).toMatchObject({ total: null, shortMinor: null });
  expect(summarize(coming.slice(0, 1), held, 'USD', () => undefined)).toMatchObject({
    total: { amountMinor: 82_89, estimated: false },
    shortMinor: 0,
  });
});

test('a bill counts once if its plan would be late, and not at all beyond 30 days', () => {
  const late = { ...autopay, kind: 'scheduledBill', date: '2027-01-25' };
  const far = new History().shows(0, 10_00, '2027-02-09').on(0);
  expect(comingPayments([pesos, far], (position) => (position === pesos ? [late] : []), onDay(0))).toEqual([
    { payeeId: 'MXN', amountMinor: 740_00, currency: 'MXN', date: '2027-01-21' },
  ]);
});
