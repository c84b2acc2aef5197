import { onBothEngines, Scene } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';
import { mergeSlice } from './applyRoster';
import { ApiEmployer } from './testing/apiEmployer';

const ROSTER = { kind: 'roster' };
const outdated = (change: string) => ({ code: 'REVIEW_OUTDATED', message: expect.stringContaining(change) });

onBothEngines('the roster', (engine) => {
  const scene = new Scene({ engine });
  const join = () => ApiEmployer.join(scene.sandbox, { withoutWallet: ['00102', '00103', '00104', 'A-205'] });

  it("keeps stored details, and a claimed entry's date of birth", async () => {
    const employer = await join();
    await employer.post('ID,DOB,State\n101,1988-04-19,IL', ROSTER);
    expect(await employer.entry('101')).toMatchObject({
      employeeId: '00101',
      name: 'Peña, José',
      state: 'IL',
    });
    expect(await employer.post('ID,DOB\n101,1990-01-01', ROSTER)).toMatchObject({
      code: 'FILE_HAS_PROBLEMS',
    });
    const review = await employer.review('ID,DOB\n104,1990-01-01', ROSTER);
    await employer.enroll('00104');
    expect(await employer.commit(review)).toMatchObject(outdated('104 has enrolled'));
  });

  it('lets no old review bring a leaver back or undo a change, and says what changed', async () => {
    const employer = await join();
    const [unchanged, renamed] = ['ID,DOB\n102,1958-11-03', 'ID,DOB,Name\n103,2001-01-31,Old'];
    const added = 'ID,DOB\n7,1990-01-02';
    const reviews = await Promise.all(
      [unchanged, renamed, added, added].map((file) => employer.review(file, ROSTER)),
    );
    await employer.post(added, ROSTER);
    expect(await employer.commit(reviews[3])).toMatchObject({ status: 200 });
    await employer.post(renamed.replace('Old', 'New'), ROSTER);
    for (const id of ['102', '7']) await employer.act('remove', id);
    for (const [index, change] of ['102 was removed', '103 has other details', '7 was removed'].entries())
      expect(await employer.commit(reviews[index])).toMatchObject(outdated(change));

    const again = await employer.review(added, ROSTER);
    expect(again.warnings).toEqual([expect.stringContaining('added again (row 2)')]);
    expect(await employer.commit(again)).toMatchObject({ count: 1 });
  });

  it('leaves alone an entry that is removed between the commit and its slice', async () => {
    const employer = await join();
    const { id: importId } = await employer.review(
      'ID,DOB,Name\n102,1958-11-03,New\n7,1990-01-02,Seven',
      ROSTER,
    );
    await employer.act('remove', '102');
    await scene.db.query(`insert into import_slices values ($1, $1, '{2,3}', 'infinity')`, [importId]);
    await mergeSlice(scene.db, { id: importId, importId, employerId: employer.actor.employerId });
    expect(
      await scene.db.query('select outcome from import_rows where import_id = $1 order by row_number', [
        importId,
      ]),
    ).toEqual([{ outcome: 'skipped' }, { outcome: 'add' }]);
    expect(await employer.payroll.roster.headCount(employer.actor)).toMatchObject({ all: 5 });
  });

  it('says what happens to someone marked as terminated', async () => {
    const review = await (
      await join()
    ).review('ID,DOB,Status\n101,1988-04-19,Terminated\n7,1990-01-02,Terminated', ROSTER);
    expect(review).toMatchObject({
      skipped: [
        { message: expect.stringContaining('stay on the roster') },
        { message: expect.stringContaining('not added') },
      ],
      warnings: [expect.stringContaining('stay on the roster (row 2)')],
    });
  });

  it('finds names typed plainly, and IDs by their first digits', async () => {
    const employer = await join();
    await employer.post(
      'ID,Name,DOB\n7,Pat O’Brien,1990-01-02\n8,Thị Nguyễn,1990-01-02\n9,GONÇALVES Łukasz,1990-01-02',
      ROSTER,
    );
    const found = async (text: string) =>
      (await employer.payroll.roster.search(employer.actor, text, 1)).items
        .map(({ employeeId }) => employeeId)
        .join();
    const texts = ["o'brien", 'OBrien', 'nguyen thi', 'goncalves lukasz', '00', '10', 'a-2', '%'];
    const fourIds = '00101,00102,00103,00104';
    expect(await Promise.all(texts.map(found))).toEqual(['7', '7', '8', '9', fourIds, fourIds, 'A-205', '']);
  });

  it('serves others while a long roster is merged', async () => {
    const employer = await join();
    const people = Array.from({ length: 6000 }, (_, index) => `N${index},1990-01-02`);
    const review = await employer.review(['ID,DOB', ...people].join('\n'), ROSTER);
    const seen = new Set<number>();
    let isPosting = true;
    const posted = employer.commit(review).finally(() => (isPosting = false));
    while (isPosting) {
      await employer.wallets.get('00101').call('GET /me');
      seen.add((await employer.payroll.roster.headCount(employer.actor)).all);
    }
    expect(await posted).toMatchObject({ count: 6000 });
    expect([...seen].filter((count) => count > 5 && count < 6005)).not.toEqual([]);
    expect(await employer.payroll.roster.headCount(employer.actor)).toMatchObject({ all: 6005 });
  });
});
