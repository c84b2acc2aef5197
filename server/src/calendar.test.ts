import { expect, test } from 'vitest';
import { addBusinessDays, atHour } from './calendar';

test.each([
  ['2027-01-15', 1, '2027-01-19', 'a weekend and Martin Luther King Day'],
  ['2027-07-06', -1, '2027-07-02', 'Independence Day, observed on a Monday'],
  ['2027-12-30', 1, '2028-01-03', "New Year's Day, observed in the year before"],
  ['2027-01-10', 0, '2027-01-10', 'nothing'],
])('%s and %i business days is %s, past %s', (date, days, reached) => {
  expect(addBusinessDays(date, days)).toBe(reached);
});

test.each([
  ['2027-03-13', '2027-03-13T15:00:00.000Z'],
  ['2027-03-14', '2027-03-14T14:00:00.000Z'],
  ['2027-11-07', '2027-11-07T15:00:00.000Z'],
])('09:00 in Chicago on %s is %s', (date, instant) => {
  expect(atHour(date, 9).toISOString()).toBe(instant);
});
