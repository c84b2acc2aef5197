import { ledgerFaults } from '@wallet/testkit';
import { eventually, onPostgres, Scene } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';
import { WAGE_SLICE_ROWS } from './creditSlice';
import { ApiEmployer } from './testing/apiEmployer';

onPostgres('a run in slices', () => {
  const scene = new Scene({ engine: 'postgres' });
  const creditedBy = async ({ actor }: ApiEmployer) =>
    (await scene.db.query('select from transactions where counterparty_id = $1', [actor.employerId])).length;

  it('credits everyone else while one wallet is busy, holds none meanwhile, and replies only when all are paid', async () => {
    const employer = await ApiEmployer.join(scene.sandbox);
    const rows = WAGE_SLICE_ROWS + 10;
    const review = await employer.review(`${await employer.seedStaff(rows)}\n101,5.00\n102,5.00`);
    const [busy, other] = [employer.wallets.get('00101'), employer.wallets.get('00102')];
    let reply;
    let posted;
    await scene.db.transaction(async (tx) => {
      await tx.query('select from users where id = $1 for no key update', [busy.id]);
      posted = employer.commit(review).then((answer) => (reply = answer));
      await eventually(async () =>
        expect(await tx.query('select').then(() => creditedBy(employer))).toBe(rows + 1),
      );
      await other.call('PATCH /card', { body: { status: 'frozen' } });
      expect([reply, await ledgerFaults(scene.db)]).toEqual([undefined, []]);
    });
    expect(await posted).toMatchObject({ count: rows + 2 });
    expect(await employer.balances()).toEqual({ '00101': 500, '00102': 500 });
  });

  it('credits each row once though servers take the same slices, with the books balanced throughout', async () => {
    const employer = await ApiEmployer.join(scene.sandbox);
    const rows = 4 * WAGE_SLICE_ROWS;
    const review = await employer.review(await employer.seedStaff(rows));
    const { payroll } = (await scene.sandbox.anotherServer()).server.services;
    const request = {
      actor: employer.actor,
      importId: review.id,
      idempotency: { key: 'k', fingerprint: 'f' },
    };
    let isPosting = true;
    const replies = Promise.all([payroll.commit(request), employer.payroll.commit(request)]).finally(
      () => (isPosting = false),
    );
    const endLeases = async () => {
      while (isPosting)
        await scene.db.query(
          `update import_slices set next_attempt_at = now() where id in (select id from import_slices for update skip locked)`,
        );
    };
    const audit = async () => {
      while (isPosting) expect(await ledgerFaults(scene.db)).toEqual([]);
    };
    await Promise.all([endLeases(), audit()]);
    expect((await replies).map(({ status }) => status)).toEqual([200, 200]);
    expect(await creditedBy(employer)).toBe(rows);
  });
});
