import { expect, test } from 'vitest';
import { billerObjection, byUrgency, excessMinor, leftOfBill, suggestedPayment } from './billRules';

const takesParts = { minMinor: 1_00, maxMinor: 500_00, partial: true };
const takesAll = { ...takesParts, partial: false };
const due = (amountMinor) => ({ amountMinor, currency: 'USD' });

test.each([
  ['nothing paid', 100, 100, 0, 0, 100],
  ['a part on its way', 100, 100, 60, 60, 40],
  ['all of it on its way', 100, 100, 100, 100, 0],
  ['a part paid and shown', 40, 100, 0, 60, 40],
  ['all paid at a slow biller', 100, 100, 0, 100, 0],
  ['a part paid by someone else', 30, 100, 0, 0, 30],
  ['too much paid', 100, 100, 150, 150, 0],
])('what is left with %s', (_, shownMinor, highestMinor, pendingMinor, towardMinor, left) => {
  expect(leftOfBill({ shownMinor, highestMinor, pendingMinor, towardMinor })).toBe(left);
});

test.each([
  [takesParts, 99, due(50_00), { reason: 'minimum', limitMinor: 1_00 }],
  [takesParts, 500_01, null, { reason: 'maximum', limitMinor: 500_00 }],
  [takesParts, 1_00, due(50_00), undefined],
  [takesAll, 49_99, due(50_00), { reason: 'fullAmountOnly', limitMinor: 50_00 }],
  [takesAll, 49_99, null, undefined],
])('a biller objects to an amount outside its terms (%#)', (biller, amountMinor, shown, objection) => {
  expect(billerObjection(biller, amountMinor, shown)).toEqual(objection);
});

test.each([
  [takesParts, 100_00, 40_00, { amountMinor: 40_00, reason: 'left' }],
  [takesParts, 60, 60, { amountMinor: 1_00, reason: 'minimum' }],
  [takesParts, 900_00, 900_00, { amountMinor: 500_00, reason: 'maximum' }],
  [takesParts, 100_00, 0, undefined],
  [takesAll, 100_00, 100_00, { amountMinor: 100_00, reason: 'left' }],
  [takesAll, 60, 60, { reason: 'notPayable' }],
  [takesAll, 120_00, 20_00, { reason: 'notPayable' }],
])('the amount offered is one that the biller takes (%#)', (biller, shownMinor, leftMinor, suggestion) => {
  expect(suggestedPayment(biller, due(shownMinor), leftMinor)).toEqual(suggestion);
});

test('more than is left is pointed out, but not the minimum or an unknown bill', () => {
  const nearlyPaid = { leftMinor: 60, suggestion: { amountMinor: 1_00, reason: 'minimum' } };
  expect([60, 1_00, 6_00].map((amountMinor) => excessMinor(nearlyPaid, amountMinor))).toEqual([0, 0, 5_40]);
  expect(excessMinor({ leftMinor: null }, 6_00)).toBe(0);
});

test('payees sort by what they need, then by Pay by', () => {
  const sorted = [
    { state: 'overdue', payBy: '2027-01-04' },
    { state: 'dueSoon', lastKnown: { payBy: '2027-01-11' } },
    { state: 'planned', payBy: '2027-01-19' },
    { state: 'due', payBy: '2027-01-28' },
    { state: 'due' },
    { state: 'paid' },
  ];
  expect(sorted.toReversed().sort(byUrgency)).toEqual(sorted);
});
