import { eventually, plantFaults, Scene } from '@wallet/testkit/vitest';
import { describe, expect, it } from 'vitest';
import { atHour } from '../../calendar';
import { setContract } from '../employers/operator';
import { PAID_ONCE, sampleFile } from '../sheets/testing/sampleFiles';
import { hasWagesDue } from './slices';
import { ApiEmployer } from './testing/apiEmployer';

const scene = new Scene();
const CLEAN = sampleFile('payroll-clean.csv');
const FUNDING = 100_000_000n;
const ON_PAY_DATE = { when: 'payDate' };

async function scheduled() {
  const employer = await ApiEmployer.join(scene.sandbox);
  const payDate = employer.day(2);
  return { employer, payDate, run: await employer.post(CLEAN, { payDate }, ON_PAY_DATE) };
}

it('takes the funding now, counts as paid, and credits at 05:00 on the pay date', async () => {
  const { employer, payDate, run } = await scheduled();
  const { id: userId } = employer.wallets.get('00101');
  expect(run).toMatchObject({ count: 5, totalMinor: 470147 });
  expect(await employer.funding()).toBe(FUNDING - 470147n);
  expect(await employer.post(CLEAN, { payDate })).toMatchObject({ code: 'DUPLICATE_RUN' });

  scene.stopClockAt(atHour(payDate, 5).getTime() - 1);
  await scene.sandbox.runJobs();
  expect([await employer.balances(), await hasWagesDue(scene.db, userId)]).toEqual([{}, true]);
  scene.stopClockAt(atHour(payDate, 5).getTime());
  expect(await employer.cancel(run)).toMatchObject({ status: 409, code: 'NOT_CANCELLABLE' });
  await eventually(async () => expect(await employer.balances()).toEqual(PAID_ONCE));
  expect(await hasWagesDue(scene.db, userId)).toBe(false);
});

it('gives all back once when cancelled, mails both events, and lets the file be sent again', async () => {
  const { employer, payDate, run } = await scheduled();
  const reviewedMeanwhile = await employer.review(CLEAN, { payDate });
  expect(await Promise.all([employer.cancel(run), employer.cancel(run)])).toEqual([run, run]);
  expect(await employer.funding()).toBe(FUNDING);
  expect(
    (await scene.mailsTo(employer.actor.email)).map(({ subject }) => subject.split(':')[0]).sort(),
  ).toEqual(['Payroll cancelled', 'Payroll scheduled']);
  for (const old of [run, reviewedMeanwhile])
    expect(await employer.commit(old)).toMatchObject({ code: 'REVIEW_OUTDATED' });
  const posted = await employer.post(CLEAN, { payDate });
  expect(await employer.cancel(posted)).toMatchObject({ code: 'NOT_CANCELLABLE' });
  await scene.backstage.advanceTo(atHour(payDate, 6));
  await scene.sandbox.runJobs();
  expect(await employer.balances()).toEqual(PAID_ONCE);
});

it('sends back the rows of released and disputed claims, and still pays a leaver after the contract', async () => {
  const { employer, payDate, run } = await scheduled();
  await employer.act('release', '101');
  await employer.tryToClaim('00102');
  await employer.act('remove', '103');
  await setContract(scene.desk, employer.code, false);
  await scene.backstage.advanceTo(atHour(payDate, 5));
  const { '00101': released, '00102': disputed, ...others } = PAID_ONCE;
  await eventually(async () => expect(await employer.balances()).toEqual(others));
  expect(await employer.funding()).toBe(FUNDING - BigInt(470147 - released - disputed));
  expect((await employer.payroll.reports.rows(run, 'returned', 1)).items).toHaveLength(2);
  expect(await scene.mailsTo(employer.actor.email, /not paid/)).toHaveLength(1);

  await setContract(scene.desk, employer.code, true);
  await employer.act('keep', '102');
  expect(await employer.post(CLEAN, { payDate })).toMatchObject({ count: 1, totalMinor: disputed });
});

it('does not schedule a run whose pay date has come', async () => {
  const employer = await ApiEmployer.join(scene.sandbox);
  expect(await employer.post(CLEAN, { payDate: employer.day(-1) }, ON_PAY_DATE)).toMatchObject({
    code: 'VALIDATION',
  });
});

describe('the audit', () => {
  it('balances with a run scheduled', async () => void (await scheduled()));
  plantFaults(scene, [
    ['wages due are the rows not yet credited', 'update import_slices set row_numbers = row_numbers[2:]'],
  ]);
});
