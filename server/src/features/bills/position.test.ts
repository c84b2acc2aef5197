import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addBusinessDays, addDays, isBusinessDay } from '../../calendar';
import { requireNoDuplicate } from './billRules';
import { anyNotShown, payByOf } from './position';
import { stillShown, toStanding } from './standing';
import { History, onDay } from './testing/positions';

const [JAN, FEB] = ['2027-01-29', '2027-02-26'];
const bill = (terms) => new History(terms).shows(0, 100_00, JAN);

describe('Pay by', () => {
  test.each([
    ['2027-01-12', 1, '2027-01-11'],
    ['2027-01-19', 1, '2027-01-15'],
    ['2027-01-17', 0, '2027-01-15'],
    ['2027-01-31', 2, '2027-01-27'],
  ])('for a bill due %s that takes %i business days is %s', (dueDate, days, payBy) => {
    expect(payByOf(dueDate, days)).toBe(payBy);
  });

  test('is the last business day from which a payment arrives in time', () => {
    const property = fc.property(fc.nat(1500), fc.nat(5), (offset, days) => {
      const dueDate = addDays('2026-01-01', offset);
      const payBy = payByOf(dueDate, days);
      return (
        isBusinessDay(payBy) &&
        addBusinessDays(payBy, days) <= dueDate &&
        addBusinessDays(payBy, days + 1) > dueDate
      );
    });
    fc.assert(property, { seed: 20270110 });
  });
});

describe('a bill', () => {
  const idOf = (history) => history.on(0).bill?.id;

  test.each([
    ['2027-02-17', true],
    ['2027-01-10', true],
    ['2027-02-18', false],
  ])('whose date moves to %s is the same bill: %s', (dueDate, same) => {
    const history = bill();
    const first = idOf(history);
    expect(idOf(history.shows(1, 100_00, dueDate)) === first).toBe(same);
  });

  test('is itself again after it was paid and returned, unknown, or briefly replaced', () => {
    const history = bill();
    const first = idOf(history);
    for (const between of [[0], ['unknown'], ['failed'], [80_00, FEB]])
      expect(idOf(history.shows(1, ...between).shows(1, 100_00, JAN))).toBe(first);
  });

  test('with no date is new only when the amount rises', () => {
    const history = new History().shows(0, 100_00).pays(1, 100_00);
    expect(history.shows(2, 100_00).on(2)).toMatchObject({ leftMinor: 0, payBy: undefined });
    expect(history.shows(3, 0).shows(8, 90_00).on(8).leftMinor).toBe(90_00);
  });

  test('is not changed by a look-up that a later one overtook', () => {
    expect(bill().shows(2, 0).shows(1, 100_00, JAN).on(2).leftMinor).toBe(0);
  });
});

test.each([
  ['a slow biller', bill().pays(1, 100_00).shows(20, 100_00, JAN), 0],
  ['a late fee at a slow biller', bill().pays(1, 100_00).shows(20, 105_00, JAN), 5_00],
  ['a payment being cancelled', bill().pays(1, 60_00, 'cancelling'), 40_00],
  ['a payment just before the bill was seen', new History().pays(10, 60_00).shows(20, 100_00, JAN), 40_00],
  ['a payment 11 days before', new History().pays(9, 60_00).shows(20, 100_00, JAN), 100_00],
  [
    'an older one that is still pending',
    new History().pays(1, 60_00, 'pending').shows(20, 100_00, JAN),
    40_00,
  ],
  [
    "last month's, which the biller showed",
    bill().pays(14, 100_00).shows(15, 0).shows(20, 100_00, FEB),
    100_00,
  ],
  ["last month's, which it never showed", bill().pays(14, 100_00).shows(20, 100_00, FEB), 0],
  ['a fall before the payment', bill().shows(1, 90_00, JAN).pays(14, 90_00).shows(20, 90_00, FEB), 0],
  ['an account that is no longer known', bill().shows(20, 'unknown'), null],
])('what is left after %s', (_, history, leftMinor) => {
  expect(history.on(20).leftMinor).toBe(leftMinor);
});

test.each([
  ['a first payment above the bill', bill(), 1000_00, undefined],
  ['the rest of the bill', bill().pays(1, 60_00), 40_00, undefined],
  ['more than the rest', bill().pays(1, 60_00), 40_01, 'moreThanLeft'],
  [
    'more than the rest, with the network down',
    bill().pays(1, 60_00).shows(2, 'failed'),
    50_00,
    'moreThanLeft',
  ],
  ['the same amount, pending for weeks', bill().pays(1, 10_00, 'pending'), 10_00, 'onItsWay'],
  ['the same amount, being cancelled', bill().pays(1, 10_00, 'cancelling'), 10_00, 'cancelling'],
  ['the same amount, paid today', bill().pays(19.5, 10_00), 10_00, 'justPaid'],
  ['the same amount, paid a day ago', bill().pays(19, 10_00), 10_00, undefined],
  ['the minimum, when less is left', new History().shows(0, 1_60, JAN).pays(19.5, 1_00), 1_00, undefined],
  ['the minimum, twice', new History().shows(0, 60, JAN).pays(19.5, 1_00, 'pending'), 1_00, 'onItsWay'],
  ['more for a bill just cleared', bill().pays(15, 100_00).shows(16, 0), 5_00, 'moreThanLeft'],
  ['more long after it was cleared', bill().pays(1, 100_00).shows(2, 0), 5_00, undefined],
])('the second confirmation for %s', (_, history, amountMinor, duplicate) => {
  const pay = () => requireNoDuplicate(history.on(20), amountMinor, onDay(20));
  if (duplicate)
    expect(pay).toThrow(expect.objectContaining({ details: expect.objectContaining({ duplicate }) }));
  else pay();
});

test.each([
  ['pending', bill().pays(1, 100_00, 'pending').shows(2, 0), true],
  ['not shown', bill().pays(1, 100_00).shows(2, 100_00, JAN), true],
  ['shown', bill().pays(1, 60_00).shows(2, 40_00, JAN), false],
  ['one of two shown', bill().pays(1, 60_00).pays(2, 40_00).shows(3, 40_00, JAN), true],
  ['overpaid and shown', bill().pays(1, 150_00).shows(2, 0), false],
])("another wallet's payment that is %s may have paid the bill", (_, { payee, payments }, may) => {
  expect(anyNotShown(payee.seen, payments)).toBe(may);
});

test('a bill still shown is worth telling after 10 days, or by Pay by if the payment is older than the bill', () => {
  expect(stillShown(bill().pays(1, 100_00).on(2))).toMatchObject({ from: onDay(11), ripe: false });
  const older = new History().pays(0, 100_00).shows(1, 100_00, '2027-01-08');
  expect(stillShown(older.on(1))?.from).toEqual(new Date('2027-01-07T06:00:00Z'));
  expect(stillShown(bill().pays(1, 100_00).shows(2, 0).on(20))).toBeUndefined();
});

describe('a standing', () => {
  const plan = (date, amountMinor = 100_00) => [{ date, amountMinor }];

  test.each([
    ['due', bill(), 20, []],
    ['dueSoon', bill(), 21, []],
    ['dueSoon', bill(), 25, []],
    ['overdue', bill(), 26, []],
    ['planned', bill(), 21, plan('2027-01-28')],
    ['dueSoon', bill(), 21, plan('2027-01-29')],
    ['dueSoon', bill(), 21, plan('2027-01-28', 99_99)],
    ['onItsWay', bill().pays(1, 100_00, 'pending'), 26, []],
    ['cancelling', bill().pays(1, 100_00, 'cancelling'), 26, []],
    ['paid', bill().pays(1, 100_00), 2, []],
    ['stillShown', bill().pays(1, 100_00).shows(11, 100_00, JAN), 11, []],
    ['nothingDue', new History().shows(0, 0), 0, []],
    ['unknown', new History(), 0, []],
    ['failed', new History().shows(0, 'failed'), 0, []],
  ])('is %s (%#)', (state, history, day, planned) => {
    expect(toStanding(history.on(day), () => planned, onDay(day)).state).toBe(state);
  });

  test('gives no bills from before the payee was saved', () => {
    const history = new History()
      .shows(-140, 70_00, '2026-09-01')
      .shows(-110, 80_00, '2026-10-01')
      .shows(0, 90_00, JAN);
    expect(toStanding(history.on(0), () => [], onDay(0)).recentBillsMinor).toEqual([90_00, 80_00]);
  });
});
