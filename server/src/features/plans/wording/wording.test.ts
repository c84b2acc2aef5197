import { planReason } from '@wallet/core/contract';
import { expect, test } from 'vitest';
import { phrasingIn } from '../../messages/wording';
import { PLAN_WORDS } from '../messages';

const currencies = { get: (code) => ({ code, decimals: 2 }) };
const [usd, mxn] = [
  { amountMinor: 45_00, currency: 'USD' },
  { amountMinor: 801_90, currency: 'MXN' },
];
const abroad = { from: { currency: 'USD' }, to: { currency: 'MXN' } };
const payee = { billerName: 'CFE', category: 'electric', accountLast4: '9012' };
const target = { kind: 'targetRate', ...abroad, targetRate: '18.10000000', endsOn: '2027-02-06' };
const PLANS = [
  { kind: 'autopay', ...abroad, payee: { ...payee, beneficiaryName: 'Mamá' }, amount: mxn },
  { kind: 'scheduledBill', ...abroad, payee, amount: mxn, date: '2027-01-31', dayOfMonth: 31 },
  target,
  { ...target, amount: usd },
  { kind: 'payday', ...abroad, amount: usd },
  { kind: 'payday', from: abroad.from, to: { currency: 'USD', accountName: 'Rent' }, percent: 25 },
];

test.each(['en', 'es'])(
  'every kind of plan has whole sentences for all that can happen to it, in %s',
  (language) => {
    const [words, say] = [PLAN_WORDS[language], phrasingIn(language, currencies)];
    const said = PLANS.flatMap((plan) => [
      words.terms({ plan, changed: false, businessDaysBeforeDue: 3 }, say),
      words.terms(
        { plan, changed: true, businessDaysBeforeDue: 3, next: { debit: usd, credit: mxn, atOnce: true } },
        say,
      ),
      words.done({ plan, debit: usd, credit: mxn, rate: '17.82000000' }, say),
      ...(plan.payee
        ? [words.upcoming({ plan, date: '2027-01-31', amount: mxn, estimate: usd, short: usd }, say)]
        : []),
      ...(plan.targetRate
        ? [words.reached({ plan, rate: '18.11700000' }, say), words.expired({ plan }, say)]
        : []),
      ...[...planReason.options, 'accountNotFound'].flatMap((reason) =>
        [true, false].map((passedOver) => words.blocked({ plan, reason, passedOver }, say)),
      ),
    ]);
    for (const { title, body, mail = [] } of said) {
      expect([title, body, ...mail].join(' ')).not.toMatch(/undefined|false|NaN| {2}|\.\./);
      for (const sentence of [body, ...mail]) expect(sentence).toMatch(/^\p{Lu}.*\.$/u);
    }
  },
);
