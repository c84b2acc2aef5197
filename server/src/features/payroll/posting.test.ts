import { onBothEngines, Scene } from '@wallet/testkit/vitest';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../clock';
import { setContract } from '../employers/operator';
import { PAID_ONCE, sampleFile } from '../sheets/testing/sampleFiles';
import { ApiEmployer } from './testing/apiEmployer';

const CLEAN = sampleFile('payroll-clean.csv').toString();
const DUPLICATE = { status: 409, code: 'DUPLICATE_RUN' };
const outdated = (change: RegExp) => ({ code: 'REVIEW_OUTDATED', message: expect.stringMatching(change) });

onBothEngines('posting from two servers', (engine) => {
  const scene = new Scene({ engine });

  it('pays the shared row of overlapping runs once, and cannot overdraw funding', async () => {
    const employer = await ApiEmployer.join(scene.sandbox, { fundingMinor: 700n });
    const servers = [scene.services, (await scene.sandbox.anotherServer()).server.services];
    const race = async (...files: string[]) => {
      const reviews = await Promise.all(files.map((rows) => employer.review(`ID,Net\n${rows}`)));
      const commits = reviews.map(({ id }, index) =>
        servers[index].payroll.commit({ actor: employer.actor, importId: id }),
      );
      return (await Promise.all(commits)).map(({ status }) => status).sort();
    };
    await race('101,1\n102,2', '102,2\n103,3');
    expect(await employer.balances()).toEqual({ '00101': 100, '00102': 200, '00103': 300 });
    expect(await race('104,1', 'A-205,1')).toEqual([200, 422]);
    expect(await employer.funding()).toBe(0n);
  });
});

describe('posting', () => {
  const scene = new Scene();
  const join = (options?) => ApiEmployer.join(scene.sandbox, options);

  it('tells each worker, with the pay date, and mails the administrators', async () => {
    const employer = await join();
    await employer.post(CLEAN);
    const jose = employer.wallets.get('00101');
    const [wage] = await jose.transactions();
    expect(wage).toMatchObject({ type: 'payroll', amountMinor: 91240, payDate: '2027-01-08' });
    expect((await jose.call('GET /messages')).items).toMatchObject([
      { kind: 'wages', transactionId: wage.id },
    ]);
    expect(await scene.mailsTo(employer.actor.email)).toMatchObject([
      { subject: 'Payroll posted: USD 4,701.47 for January 8, 2027' },
    ]);
  });

  it('pays rows again only by choice, and never posts one review twice', async () => {
    const employer = await join();
    const run = await employer.post(CLEAN);
    expect(await employer.commit(run, { allowDuplicate: true })).toMatchObject(DUPLICATE);
    expect(await employer.post(CLEAN, {}, { allowSimilar: true })).toMatchObject(DUPLICATE);
    expect(await employer.post(CLEAN, {}, { allowDuplicate: true })).toMatchObject({ count: 5 });
  });

  it('asks before most of a run comes again under a date less than a week away', async () => {
    const employer = await join();
    await employer.post(CLEAN);
    const changed = (count: number) => CLEAN.replace(/\.\d\d/g, (cents) => (count-- > 0 ? '.01' : cents));
    await scene.backstage.advance(4 * DAY_MS);
    for (const payDate of ['2027-01-02', '2027-01-14']) {
      const review = await employer.review(changed(2), { payDate });
      expect(review.warnings).toContainEqual(expect.stringMatching(/3 of these 5 .* January 8/));
      expect(await employer.commit(review)).toMatchObject(DUPLICATE);
    }
    expect(await employer.post('ID,Net\n101,912.40\n102,1', { payDate: '2027-01-09' })).toMatchObject({
      count: 2,
    });
    expect(await employer.post(CLEAN, { payDate: '2027-01-15' })).toMatchObject({ count: 5 });
    expect(await employer.post(changed(1), { payDate: '2027-01-11' }, { allowSimilar: true })).toMatchObject({
      count: 5,
    });
  });

  it('asks before the same rows come under any other date, for three days', async () => {
    const employer = await join();
    await employer.post(CLEAN);
    expect(await employer.post(CLEAN, { payDate: '2027-02-15' })).toMatchObject(DUPLICATE);
    await scene.backstage.advance(3 * DAY_MS);
    expect(await employer.post(CLEAN, { payDate: '2027-02-15' })).toMatchObject({ count: 5 });
  });

  it('matches each earlier payment to one row, in a short file and in a long one', async () => {
    const employer = await join();
    const checks = (count: number) => `ID,Net${'\n101,1'.repeat(count)}`;
    expect(await employer.post(checks(2))).toMatchObject({ count: 2 });
    expect(await employer.post(checks(3))).toMatchObject({ count: 1 });
    expect(await employer.post(checks(1204))).toMatchObject({ count: 1201 });
    expect(await employer.post(checks(1205), { payDate: '2027-01-09' })).toMatchObject(DUPLICATE);
    expect(await employer.balances()).toEqual({ '00101': 120400 });
  });

  it.each([
    ['ID,Net\n101,1.00\n101,1.00', /same amount again \(row 3\)/],
    ['ID,Net\n101,1.00\n101,2.00', /different amounts \(row 3\)/],
    ['ID,Name,Net\n101,JOSE A PENA,1.00\n102,Sam Lee,2.00\n103,,3.00', /not the roster's .*\(row 3\)/],
  ])('points out %j', async (file, warning) => {
    expect((await (await join()).review(file)).warnings).toEqual([expect.stringMatching(warning)]);
  });

  it('points out a corrected amount that would come on top of the first', async () => {
    const employer = await join();
    await employer.post(CLEAN);
    expect(await employer.review(CLEAN.replace('912.40', '921.40'))).toMatchObject({
      count: 1,
      warnings: [expect.stringContaining('already paid for this pay date (row 2)')],
    });
  });

  it('warns of pay past three times the median of the last six, and USD 500 above it', async () => {
    const employer = await join();
    const history = [9000, 9000, 9000, 900, 900, 900, 1000, 9000, 9000];
    for (const [index, dollars] of history.entries())
      await employer.post(
        `ID,Net\n101,${dollars}\n104,100`,
        { payDate: `2026-0${index + 1}-01` },
        { allowSimilar: true },
      );
    const unusualRows = async (rows: string) =>
      (await employer.review(`ID,Net\n${rows}`)).warnings.map(
        (warning) => /usual \((.*)\)/.exec(warning)?.[1],
      );
    expect(await unusualRows('101,2850.00\n104,599.99\n102,90000')).toEqual([]);
    expect(await unusualRows('101,2850.01\n104,600.00')).toEqual(['rows 2, 3']);
    expect(await employer.post('ID,Net\n101,9124.00')).toMatchObject({ count: 1 });
  });

  it.each([
    ['release', /00101 no longer has that wallet/],
    ['remove', /00101 was removed/],
  ] as const)('needs a new review after a %s', async (action, change) => {
    const employer = await join();
    const review = await employer.review(CLEAN);
    await employer.act(action, '101');
    expect(await employer.commit(review)).toMatchObject(outdated(change));
  });

  it('posts as reviewed though a skipped person has enrolled or left', async () => {
    const employer = await join({ withoutWallet: ['00103', '00104'] });
    const review = await employer.review(CLEAN);
    await employer.enroll('00104');
    await employer.act('remove', '103');
    expect(await employer.commit(review)).toMatchObject({ count: 3 });
  });

  it.each(['payroll-clean.csv', 'payroll-names-only.csv'])(
    'skips a paid leaver when %s comes again',
    async (name) => {
      const employer = await join({ withoutWallet: ['00104'] });
      await employer.post(sampleFile(name));
      await employer.act('remove', '101');
      await employer.enroll('00104');
      expect(await employer.post(sampleFile(name))).toMatchObject({ count: 1, totalMinor: 970 });
      expect((await employer.review(sampleFile(name), { payDate: '2027-02-05' })).problems).toMatchObject([
        { row: 2 },
      ]);
    },
  );

  it('matches names whatever their order, case, accents or punctuation, and guesses at none', async () => {
    const employer = await join();
    await employer.post('ID,Name,DOB\n7,Sam Lee,1990-01-02\n8,"Nguyễn-Ødegård, Thị",1990-01-02', {
      kind: 'roster',
    });
    const file = ['JOSE PENA,1', 'Dana O Neil,2', 'thi nguyen odegard,3', 'Kitchen,', 'Sam Lee,4', 'José,5'];
    const review = await employer.review(
      ['Name,Net', ...file, 'Inés Muñoz,6', '"Munoz, Ines",7', 'Zoe Avila,'].join('\n'),
    );
    expect(review).toMatchObject({
      count: 2,
      totalMinor: 300,
      skipped: [{ employeeId: '8' }],
      leftOut: [{ row: 5 }],
    });
    expect(review.problems.map(({ row, message }) => `${row} ${message.slice(0, 12)}`)).toEqual([
      '6 Several peop',
      '7 Nobody with ',
      '8 Row 9 also p',
      '9 Row 8 also p',
      '10 The net pay ',
    ]);
  });

  it('posts nothing once the contract has ended', async () => {
    const employer = await join();
    const review = await employer.review(CLEAN);
    await setContract(scene.desk, employer.code, false);
    expect(await employer.commit(review)).toMatchObject({ code: 'NOT_ELIGIBLE' });
  });

  it('deletes files and unposted reviews after a day, and keeps runs', async () => {
    const employer = await join();
    const { reviews } = employer.payroll;
    const run = await employer.post(CLEAN);
    const file = { kind: 'roster', fileName: 'r', bytes: sampleFile('roster-clean.csv') } as const;
    const { summary } = await reviews.reviewAndKeep(employer.actor, file);
    await scene.backstage.advance(DAY_MS);
    expect(await employer.commit(summary)).toMatchObject({ code: 'NOT_FOUND' });
    await reviews.deleteExpired();
    expect(
      await scene.db.query('select id from uploads union select id from imports where committed_at is null'),
    ).toEqual([]);
    expect(await reviews.find(employer.actor, run.id)).toMatchObject({ rowCount: 5 });
    expect(await employer.balances()).toEqual(PAID_ONCE);
  });
});
