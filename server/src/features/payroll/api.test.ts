import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, it } from 'vitest';
import { ApiEmployer } from './testing/apiEmployer';
import { MAX_FILE_BYTES } from '../sheets/limits';
import { EXPECTED, PAID_ONCE, ROSTER_SAMPLES, sampleFile } from '../sheets/testing/sampleFiles';

const CLEAN = sampleFile('payroll-clean.csv');
const sum = (balances) => Object.values(balances).reduce((total, minor) => total + minor, 0);

describe("the employer's API", () => {
  const scene = new Scene();
  const join = (options?) => ApiEmployer.join(scene.sandbox, options);

  it.each(Object.entries(EXPECTED.payroll))('gives the expected answer for %s', async (name, expected) => {
    const { refused, problemRow, cause, ...applied } = expected;
    const employer = await join();
    const review = await employer.review(sampleFile(name));
    if (refused) {
      expect(review).toMatchObject({
        status: 422,
        code: refused,
        message: expect.stringContaining(cause.split(';')[0]),
      });
    } else if (problemRow) {
      const message = expect.stringContaining(cause.replace('the total disagrees by', 'disagrees by USD'));
      expect(review.problems).toMatchObject([{ row: problemRow, message }]);
      expect(await employer.commit(review)).toMatchObject({ status: 422, code: 'FILE_HAS_PROBLEMS' });
    } else {
      expect(review).toMatchObject({ ...applied, problems: [], skipped: [] });
      expect(await employer.balances()).toEqual({});
      expect(await employer.commit(review)).toEqual({ status: 200, id: review.id, ...applied });
    }
    expect(sum(await employer.balances())).toBe(expected.totalMinor ?? 0);
  });

  it('pays the check amount of a journal once it is chosen', async () => {
    const file = sampleFile('payroll-reimbursement.csv');
    expect(await (await join()).post(file, { netPayColumn: 'D' })).toMatchObject({
      count: 5,
      totalMinor: 470147,
    });
  });

  it('tells an upload to wait while its employer has no room, and takes it once there is', async () => {
    const employer = await join();
    const file = `ID,Net,Memo\n101,1.00,${'x'.repeat(20_000)}`;
    const free = employer.payroll.files.reserve(employer.actor.employerId, 2.1 * MAX_FILE_BYTES);
    expect(await employer.review(file)).toMatchObject({ status: 429, details: { retryAfterSeconds: 60 } });
    expect(await employer.review(CLEAN)).toMatchObject({ count: 5 });
    free();
    expect(await employer.review(file)).toMatchObject({ count: 1 });
  });

  it.each(ROSTER_SAMPLES)('lets the five people of %s enroll and be paid', async (roster) => {
    const employer = await join({ roster });
    await employer.post(CLEAN);
    expect(await employer.balances()).toEqual(PAID_ONCE);
  });

  it('pays once for a repeated key, a second key and a second review, all at once', async () => {
    const employer = await join();
    const [one, other] = [await employer.review(CLEAN), await employer.review(CLEAN)];
    const [first, repeat, ...rest] = await Promise.all([
      employer.commit(one, {}, 'click'),
      employer.commit(one, {}, 'click'),
      employer.commit(one),
      employer.commit(other),
    ]);
    expect(repeat).toEqual(first);
    expect([first, ...rest].map(({ code }) => code).sort()).toEqual([
      'DUPLICATE_RUN',
      'DUPLICATE_RUN',
      undefined,
    ]);
    expect(await employer.commit(other, {}, 'click')).toMatchObject({ code: 'IDEMPOTENCY_MISMATCH' });
    expect(await employer.balances()).toEqual(PAID_ONCE);
  });

  it('pays only the newcomer when the file is sent again after an enrollment', async () => {
    const employer = await join({ withoutWallet: ['00104'] });
    expect(await employer.post(CLEAN)).toMatchObject({ count: 4 });
    const tooEarly = await employer.review(CLEAN);
    await employer.enroll('00104');
    expect(await employer.commit(tooEarly)).toMatchObject({ code: 'DUPLICATE_RUN' });
    expect(await employer.post(CLEAN)).toMatchObject({ count: 1, totalMinor: 970 });
    expect(await employer.post(CLEAN)).toMatchObject({ status: 409, code: 'DUPLICATE_RUN' });
    expect(await employer.balances()).toEqual(PAID_ONCE);
  });

  it('posts nothing of a run that is one cent short', async () => {
    const employer = await join({ fundingMinor: 470146n });
    expect(await employer.post(CLEAN)).toMatchObject({
      status: 422,
      code: 'INSUFFICIENT_FUNDS',
      details: { shortMinor: 1 },
    });
    expect(await employer.balances()).toEqual({});
  });

  it('keeps employers apart, even with the same employee IDs, file and key', async () => {
    const [owner, other] = [await join(), await join()];
    await owner.post('ID,DOB\nONLY-1,1990-01-02', { kind: 'roster' });
    const run = await owner.review(CLEAN);
    const roster = await owner.review('ID,DOB\nONLY-2,1990-01-02', { kind: 'roster' });
    for (const review of [run, roster]) expect(await other.commit(review)).toMatchObject({ status: 404 });
    expect((await other.review('ID,Net\nONLY-1,1.00')).problems).toHaveLength(1);

    await owner.commit(run, {}, 'week 1');
    expect(await other.commit(run)).toMatchObject({ status: 404 });
    expect(await other.balances()).toEqual({});
    expect(await other.commit(await other.review(CLEAN), {}, 'week 1')).toMatchObject({ count: 5 });
    for (const employer of [owner, other]) expect(await employer.balances()).toEqual(PAID_ONCE);
  });

  it("takes no employee's token", async () => {
    const { token } = await scene.backstage.newUser();
    const upload = { query: { kind: 'roster' }, body: 'ID,DOB\n1,1990-01-02' };
    await expect(scene.backstage.call(token, 'POST /admin/api/imports', upload)).rejects.toThrow('401');
  });

  it('takes columns by letter or heading, and names what is wrong with a request', async () => {
    const employer = await join();
    const file = 'Who,Owed\n101,5.00';
    expect(await employer.review(file)).toMatchObject({ code: 'FILE_UNREADABLE' });
    expect(await employer.review(file, { employeeIdColumn: 'A', netPayColumn: 'owed' })).toMatchObject({
      totalMinor: 500,
    });
    for (const payDate of ['', '2027-02-30', '0000-01-01', '01/08/2027'])
      expect(await employer.review(CLEAN, { payDate })).toMatchObject({ status: 400, code: 'VALIDATION' });
    expect(await employer.review('')).toMatchObject({ code: 'FILE_UNREADABLE' });
    expect(await employer.review(Buffer.alloc(MAX_FILE_BYTES + 1))).toMatchObject({ code: 'TOO_LARGE' });
  });
});
