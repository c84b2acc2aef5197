import { Scene } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';
import { endClaims } from '../employers/claims';
import { versionOf } from './entryActions';
import { ApiEmployer } from './testing/apiEmployer';

const scene = new Scene();
const join = () => ApiEmployer.join(scene.sandbox, { withoutWallet: ['00103', '00104', 'A-205'] });
const BOTH = 'ID,Net\n101,1.00\n102,2.00';
const kindsTold = async (user) => (await user.call('GET /messages')).items.map(({ kind }) => kind);

it("refuses a second person, tells the holder and the administrators once, and stops a new claim's wages", async () => {
  const employer = await join();
  const reviewedBefore = await employer.review(BOTH);
  for (let tries = 0; tries < 2; tries += 1) expect(await employer.tryToClaim('00101')).toBe('NOT_ELIGIBLE');
  expect(await kindsTold(employer.wallets.get('00101'))).toEqual(['claimDisputed']);
  expect(await scene.mailsTo(employer.actor.email)).toMatchObject([
    { subject: expect.stringContaining('00101') },
  ]);
  expect(await employer.commit(reviewedBefore)).toMatchObject({ code: 'REVIEW_OUTDATED' });

  const review = await employer.review(BOTH);
  expect(review).toMatchObject({
    skipped: [{ employeeId: '00101' }],
    warnings: [expect.stringContaining('disputed')],
  });
  expect(await employer.commit(review, { allowDuplicate: true })).toMatchObject({ count: 1 });

  await employer.act('keep', '101');
  expect((await employer.review(BOTH)).warnings).toEqual([]);
  await employer.tryToClaim('00101');
  expect(await employer.review(BOTH)).toMatchObject({
    count: 1,
    totalMinor: 100,
    warnings: [expect.any(String)],
  });
});

it('cannot stop the wages of someone paid on three pay dates', async () => {
  const employer = await join();
  await employer.post('ID,Net\n101,1\n102,1\n102,2', { payDate: '2026-01-02' });
  await employer.post('ID,Net\n101,3\n102,3', { payDate: '2026-02-02' });
  await employer.post('ID,Net\n101,4', { payDate: '2026-03-02' });
  for (const id of ['00101', '00102']) await employer.tryToClaim(id);
  expect(await employer.review(BOTH)).toMatchObject({ totalMinor: 100, skipped: [{ employeeId: '00102' }] });
});

it("sees no dispute in a wrong date, the holder's own phone, or an entry with an e-mail", async () => {
  const employer = await join();
  const [jose, dana] = [employer.wallets.get('00101'), employer.wallets.get('00102')];
  await employer.post(`ID,DOB,Email\n102,1958-11-03,${dana.email}`, { kind: 'roster' });
  await employer.tryToClaim('00101', { dob: '1988-04-20' });
  await employer.tryToClaim('00101', { phone: jose.phone });
  await employer.tryToClaim('00102');
  expect(await employer.payroll.roster.headCount(employer.actor)).toMatchObject({ disputed: 0 });
});

it('bars a released wallet, takes the name and ID from it, and pays the next holder what went astray', async () => {
  const employer = await join();
  const coworker = employer.wallets.get('00101');
  await employer.post(BOTH);
  await employer.act('release', '101');
  const me = await coworker.call('GET /me');
  expect([me.name, me.employeeId]).toEqual([undefined, '']);
  expect(await kindsTold(coworker)).toContain('claimReleased');
  expect(await employer.tryToClaim('00101', { by: coworker })).toBe('NOT_ELIGIBLE');

  await employer.enroll('00101');
  await employer.tryToClaim('00101', { by: coworker });
  const review = await employer.review(BOTH);
  expect(review.warnings).toEqual([expect.stringContaining('later released (row 2)')]);
  expect(await employer.commit(review)).toMatchObject({ count: 1, totalMinor: 100 });
  expect(await employer.post(BOTH)).toMatchObject({ code: 'DUPLICATE_RUN' });
  const { items } = await employer.payroll.reports.payments(employer.actor, await employer.entry('101'), 1);
  expect(items.map(({ wasReleased }) => wasReleased)).toEqual([false, true]);
});

it('keeps the bar when the entry is added anew, until it is lifted; the earlier pay then counts again', async () => {
  const employer = await join();
  const jose = employer.wallets.get('00101');
  await employer.post(BOTH);
  await employer.act('release', '101');
  await employer.act('remove', '101');
  await employer.post('ID,DOB\n00101,1988-04-19', { kind: 'roster' });
  expect(await employer.tryToClaim('00101', { by: jose })).toBe('NOT_ELIGIBLE');
  await employer.act('allow', '101');
  expect(await employer.tryToClaim('00101', { by: jose })).toBe('OK');
  expect(await employer.post(BOTH)).toMatchObject({ code: 'DUPLICATE_RUN' });
});

it.each(['release', 'remove'] as const)(
  'refuses a %s from a page that showed an earlier claim',
  async (action) => {
    const employer = await join();
    const old = await employer.entry('101');
    await employer.act('release', '101');
    await employer.enroll('00101');
    await expect(
      employer.payroll.entries[action](employer.actor, { id: old.id, version: versionOf(old) }),
    ).rejects.toThrow('another wallet has claimed this entry');
  },
);

it('neither pays a closed wallet nor lets it enroll again', async () => {
  const employer = await join();
  const jose = employer.wallets.get('00101');
  const reviewedBefore = await employer.review(BOTH);
  await scene.db.query(`update users set wallet_status = 'closed' where id = $1`, [jose.id]);
  await endClaims(scene.db, [{ userId: jose.id }]);
  expect(await employer.commit(reviewedBefore)).toMatchObject({ code: 'REVIEW_OUTDATED' });
  expect(await employer.tryToClaim('00101', { by: jose })).toBe('WALLET_CLOSED');
  expect(await employer.post(BOTH)).toMatchObject({ count: 1, totalMinor: 200 });
});
