import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../clock';
import { type Database, DatabaseUnavailable } from '../../db/database';
import { newId } from '../../db/ids';
import { reviewOverApi } from './importCalls';
import { PayrollOffice } from './testing/payrollOffice';
import { PAID_ONCE, sampleFile } from './testing/sampleFiles';
import type { Actor } from './tables';

const CLEAN = sampleFile('payroll-clean.csv');

describe('payroll', () => {
  let office: PayrollOffice;
  beforeAll(async () => void (office = await PayrollOffice.open()));
  afterAll(() => office.close());

  const review = (actor: Actor, file: Buffer | string, query = {}) =>
    reviewOverApi(
      office.payroll.reviews,
      actor,
      { kind: 'payroll', payDate: '2027-01-08', ...query },
      Buffer.from(file),
    );
  const commit = async (actor: Actor, { id }: { id: string }, extra = {}, server = office.payroll) =>
    JSON.parse((await server.commit({ actor, importId: id, ...extra })).body);
  const post = async (actor: Actor, file: Buffer | string, query = {}) =>
    commit(actor, await review(actor, file, query));
  const entry = async (actor: Actor, text: string) =>
    (await office.payroll.roster.search(actor, text, 1)).items[0];

  it('pays once when clicks, administrators and servers race', async () => {
    const actor = await office.newEmployer();
    const colleague = { ...actor, id: newId() };
    const [one, other] = [await review(actor, CLEAN), await review(colleague, CLEAN)];
    const answers = await Promise.all([
      commit(actor, one),
      commit(actor, one),
      commit(colleague, one, {}, office.anotherServer()),
      commit(colleague, other, {}, office.anotherServer()),
    ]);
    expect(answers.filter(({ code }) => code === 'DUPLICATE_RUN')).toHaveLength(3);
    expect(await office.balances(actor)).toEqual(PAID_ONCE);
  });

  it('answers a repeated key with the first reply, and never posts a review twice', async () => {
    const actor = await office.newEmployer();
    const reviewed = await review(actor, CLEAN);
    const keyed = { idempotency: { key: 'k', fingerprint: 'f' } };
    const answers = await Promise.all([
      commit(actor, reviewed, keyed),
      commit(actor, reviewed, keyed, office.anotherServer()),
    ]);
    expect(answers).toEqual(Array(2).fill({ id: reviewed.id, count: 5, totalMinor: 470147 }));
    expect(await commit(actor, reviewed, { allowDuplicate: true })).toMatchObject({ code: 'DUPLICATE_RUN' });
    expect(await office.balances(actor)).toEqual(PAID_ONCE);
  });

  it('pays the shared row of overlapping runs once, and cannot overdraw funding in a race', async () => {
    const actor = await office.newEmployer({ fundingMinor: 700 });
    const race = async (...files: string[]) => {
      const reviews = await Promise.all(files.map((rows) => review(actor, `ID,Net\n${rows}`)));
      return Promise.all(reviews.map((reviewed) => commit(actor, reviewed, {}, office.anotherServer())));
    };
    await race('101,1\n102,2', '102,2\n103,3');
    expect(await office.balances(actor)).toEqual({ '00101': 100, '00102': 200, '00103': 300 });
    expect((await race('104,1', 'A-205,1')).map(({ code }) => code).sort()).toEqual([
      'INSUFFICIENT_FUNDS',
      undefined,
    ]);
    expect(await office.payroll.reports.funding(actor)).toBe(0n);
  });

  it('leaves nothing behind when a post dies before its commit', async () => {
    const actor = await office.newEmployer();
    const reviewed = await review(actor, CLEAN);
    const dying: Database = {
      ...office.db,
      transaction: (work) =>
        office.db.transaction((tx) => work(tx).then(() => Promise.reject(new DatabaseUnavailable()))),
    };
    await expect(commit(actor, reviewed, {}, office.anotherServer(dying))).rejects.toThrow(
      DatabaseUnavailable,
    );
    expect(await office.balances(actor)).toEqual({});
    await commit(actor, reviewed);
    expect(await office.balances(actor)).toEqual(PAID_ONCE);
  });

  it('pays only the newcomer when the file is sent again, and the rest only by choice', async () => {
    const actor = await office.newEmployer({ withoutWallet: ['00104'] });
    const first = await review(actor, CLEAN);
    expect(first.skipped).toMatchObject([{ row: 5, employeeId: '00104' }]);
    await commit(actor, first);
    await office.enroll(actor, '00104');
    expect(await post(actor, CLEAN)).toMatchObject({ count: 1, totalMinor: 970 });
    expect(await post(actor, CLEAN)).toMatchObject({ code: 'DUPLICATE_RUN' });
    expect(await office.balances(actor)).toEqual(PAID_ONCE);
    expect(await commit(actor, await review(actor, CLEAN), { allowDuplicate: true })).toMatchObject({
      count: 5,
    });
  });

  it('asks before the same run under another date, for three days', async () => {
    const actor = await office.newEmployer();
    await post(actor, CLEAN);
    expect(await post(actor, CLEAN, { payDate: '2027-01-15' })).toMatchObject({ code: 'DUPLICATE_RUN' });
    office.wait(3 * DAY_MS);
    expect(await post(actor, CLEAN, { payDate: '2027-01-15' })).toMatchObject({ count: 5 });
  });

  it('pays nobody twice when two administrators each choose to post what looks like an earlier run', async () => {
    const actor = await office.newEmployer();
    await post(actor, CLEAN);
    const asReviewed = { allowDuplicate: 'asReviewed' };
    for (const payDate of ['2027-01-15', '2027-01-08']) {
      const reviews = [await review(actor, CLEAN, { payDate }), await review(actor, CLEAN, { payDate })];
      const answers = await Promise.all(
        reviews.map((one) => commit(actor, one, asReviewed, office.anotherServer())),
      );
      expect(answers.map(({ code }) => code).sort()).toEqual(['REVIEW_OUTDATED', undefined]);
    }
    expect((await office.balances(actor))['00104']).toBe(3 * 970);
  });

  it('matches each earlier payment to one row, in a short file and in a long one', async () => {
    const actor = await office.newEmployer();
    const checks = (count: number) => `ID,Net${'\n101,1.00'.repeat(count)}`;
    expect(await post(actor, checks(2))).toMatchObject({ count: 2 });
    expect(await post(actor, checks(3))).toMatchObject({ count: 1 });
    expect(await post(actor, checks(2504))).toMatchObject({ count: 2501 });
    expect(await office.balances(actor)).toEqual({ '00101': 250400 });
    expect(await office.payroll.reports.funding(actor)).toBe(100_000_000n - 250400n);
  });

  it('points out equal rows, and a corrected amount that would come on top of the first', async () => {
    const actor = await office.newEmployer();
    expect((await review(actor, sampleFile('payroll-two-equal-checks.csv'))).warnings).toEqual([
      expect.stringContaining('same amount again (row 7)'),
    ]);
    await post(actor, CLEAN);
    expect(await review(actor, CLEAN.toString().replace('912.40', '921.40'))).toMatchObject({
      count: 1,
      warnings: [expect.stringContaining('already paid for this pay date (row 2)')],
    });
  });

  it('points out a row that names someone else than the roster does', async () => {
    const file = 'ID,Name,Net\n101,JOSE A PENA,1.00\n102,Sam Lee,2.00\n103,,3.00';
    expect((await review(await office.newEmployer(), file)).warnings).toEqual([
      expect.stringMatching(/not the roster's .*\(row 3\)/),
    ]);
  });

  it('posts nothing of an underfunded run, and says how short it is', async () => {
    const actor = await office.newEmployer({ fundingMinor: 470000 });
    expect(await post(actor, CLEAN)).toMatchObject({
      code: 'INSUFFICIENT_FUNDS',
      message: expect.stringContaining('USD 1.47 short'),
      details: { shortMinor: 147 },
    });
    expect(await office.balances(actor)).toEqual({});
  });

  it.each(['release', 'remove'] as const)('needs a new review after a %s', async (change) => {
    const actor = await office.newEmployer();
    const reviewed = await review(actor, CLEAN);
    await office.payroll.roster[change](actor, (await entry(actor, 'jose pena')).id);
    expect(await commit(actor, reviewed)).toMatchObject({ code: 'REVIEW_OUTDATED' });
  });

  it('posts nothing once the contract has ended', async () => {
    const actor = await office.newEmployer();
    const reviewed = await review(actor, CLEAN);
    await office.db.query('update employers set contract_active = false where id = $1', [actor.employerId]);
    expect(await commit(actor, reviewed)).toMatchObject({ code: 'NOT_ELIGIBLE' });
  });

  it("keeps stored details, and a claimed entry's date of birth", async () => {
    const actor = await office.newEmployer({ withoutWallet: ['00104'] });
    await post(actor, 'ID,DOB,State\n101,1988-04-19,IL', { kind: 'roster' });
    expect(await entry(actor, '101')).toMatchObject({ employeeId: '00101', name: 'Peña, José', state: 'IL' });
    expect(await post(actor, 'ID,DOB\n101,1990-01-01', { kind: 'roster' })).toMatchObject({
      code: 'FILE_HAS_PROBLEMS',
    });
    const reviewed = await review(actor, 'ID,DOB\n104,1990-01-01', { kind: 'roster' });
    await office.enroll(actor, '00104');
    expect(await commit(actor, reviewed)).toMatchObject({ code: 'REVIEW_OUTDATED' });
  });

  it('deletes files and unposted reviews after a day, and keeps runs', async () => {
    const actor = await office.newEmployer();
    const run = await post(actor, CLEAN);
    const { summary } = await office.payroll.reviews.reviewAndKeep(actor, {
      kind: 'roster',
      fileName: 'r',
      bytes: sampleFile('roster-clean.csv'),
    });
    office.wait(DAY_MS);
    expect(await commit(actor, summary)).toMatchObject({ code: 'NOT_FOUND' });
    await office.runJobs();
    expect(
      await office.db.query('select id from uploads union select id from imports where committed_at is null'),
    ).toEqual([]);
    expect(await office.payroll.reviews.find(actor, run.id)).toMatchObject({ rowCount: 5 });
  });
});
