import { expect, test } from 'vitest';
import { dateAfter } from './schedule';

test.each([
  ['2027-01-31', '2027-01-31', '2027-02-28'],
  ['2027-01-31', '2027-02-28', '2027-03-31'],
  ['2027-01-31', '2027-03-31', '2027-04-30'],
  ['2027-01-30', '2028-01-30', '2028-02-29'],
  ['2027-02-28', '2027-02-28', '2027-03-28'],
  ['2027-01-15', '2027-12-15', '2028-01-15'],
])('a monthly plan from %s goes from %s to %s', (date, dueOn, following) => {
  expect(dateAfter({ date, monthly: true }, dueOn)).toBe(following);
});
