import { randomUUID } from 'node:crypto';
import { newPayer } from '@wallet/testkit';
import { PATIENTLY, Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';
import { DAY_MS, later } from '../../clock';
import { decidePayout, payoutsNeedingOperator } from './operator';

const PAYOUT_MAIL = /^(Your (payment|transfer)|Tu pago)/;

describe("the operator's payouts", () => {
  const scene = new Scene();
  const query = (sql, params) => scene.db.query(sql, params);
  // Each call has lanes of its own, as a separate process would.
  const resolvePayout = ({ payoutId, outcome, reason }) =>
    decidePayout({ ...scene.services.context, operator: 'Test', reason }, payoutId, outcome);

  /** MXN 500.00, paid from USD 100.00 and held by the network. */
  async function heldBill() {
    const payer = await newPayer(scene.backstage);
    const id = await payer.payAndHold(500_00);
    const paidOut = async () =>
      (
        await query(
          `select coalesce(sum(amount_minor), 0)::integer as sum from postings where house = 'paid_out'`,
        )
      )[0].sum;
    const paidOutBefore = await paidOut();
    return {
      id,
      payer,
      notify: (status) => scene.sendNotice({ reference: id, status }),
      resolve: async (outcome) => (await resolvePayout({ payoutId: id, outcome, reason: 'Ticket 7' })).effect,
      listed: async (now = scene.now()) =>
        (await payoutsNeedingOperator(scene.db, now)).find((payout) => payout.id === id),
      books: async () => ({
        status: (await payer.receipt(id)).status,
        ...(await payer.balances()),
        paidOut: (await paidOut()) - paidOutBefore,
      }),
    };
  }

  test('one pending for over 24 hours is listed, and completed once with the reason kept', async () => {
    const { id, payer, resolve, listed, books } = await heldBill();
    const paidAt = new Date((await payer.receipt(id)).createdAt);
    expect(await listed(later(paidAt, DAY_MS))).toBeUndefined();
    expect(await listed(later(paidAt, DAY_MS + 1))).toMatchObject({ status: 'pending', conflicts: [] });

    scene.stopClockAt(paidAt.getTime() + 5);
    expect([await resolve('complete'), await resolve('complete')]).toEqual(['completed', 'unchanged']);
    expect(await books()).toEqual({ status: 'completed', USD: 71_94, paidOut: 500_00 });
    expect(await listed(later(paidAt, 2 * DAY_MS))).toBeUndefined();
    expect(
      await query(
        `select reason, resolved_at from payout_resolutions where payout_id = $1 and effect = 'completed'`,
        [id],
      ),
    ).toEqual([{ reason: 'Ticket 7', resolved_at: later(paidAt, 5) }]);
  });

  test('a refund happens once, is mailed, and stops the payment at the network', async () => {
    const { id, payer, resolve, listed, books } = await heldBill();
    const effects = await Promise.all([1, 2, 3].map(() => resolve('refund')));
    expect(effects.sort()).toEqual(['refunded', 'unchanged', 'unchanged']);
    await expect(resolve('complete')).rejects.toThrow('has been refunded');

    await scene.skipBackOff('payouts');
    await expect
      .poll(() => query('select stage from payouts where id = $1', [id]), PATIENTLY)
      .toEqual([{ stage: 'ended' }]);
    expect(await scene.backstage.payments(id)).toMatchObject([{ status: 'cancelled' }]);
    expect(await books()).toEqual({ status: 'failed', USD: 100_00, paidOut: 0 });
    expect(await payer.receipt(id)).toMatchObject({ failureReason: 'OPERATOR' });
    expect(await listed()).toBeUndefined();
    expect(await scene.mailsTo(payer.email, PAYOUT_MAIL)).toMatchObject([
      { text: expect.stringContaining('We stopped') },
    ]);
  });

  test.each([
    ['completed', 'rejected', 'complete', 'unchanged', { status: 'completed', USD: 71_94, paidOut: 500_00 }],
    ['completed', 'rejected', 'refund', 'refunded', { status: 'reversed', USD: 100_00, paidOut: 0 }],
    ['rejected', 'completed', 'complete', 'written_off', { status: 'failed', USD: 100_00, paidOut: 500_00 }],
    ['rejected', 'completed', 'refund', 'unchanged', { status: 'failed', USD: 100_00, paidOut: 0 }],
    ['rejected', 'returned', 'refund', 'unchanged', { status: 'failed', USD: 100_00, paidOut: 0 }],
    ['returned', 'rejected', 'refund', 'unchanged', { status: 'reversed', USD: 100_00, paidOut: 0 }],
  ])('%s and then %s is closed by %s as %s', async (first, second, outcome, effect, ending) => {
    const { notify, resolve, listed, books } = await heldBill();
    await notify(first);
    await notify(second);
    expect(await listed()).toMatchObject({ conflicts: [second] });

    expect([await resolve(outcome), await resolve(outcome)]).toEqual([effect, 'unchanged']);
    await notify(second);
    expect(await listed()).toBeUndefined();
    expect(await books()).toEqual(ending);
  });

  test('a refund that the network pays after all is written off, and recovered on its return', async () => {
    const { notify, resolve, listed, books } = await heldBill();
    await notify('completed');
    await resolve('refund');
    await notify('completed');
    expect(await listed()).toMatchObject({ status: 'reversed', conflicts: ['completed'] });
    expect(await resolve('complete')).toBe('written_off');

    await notify('returned');
    expect(await listed()).toMatchObject({ conflicts: ['returned'] });
    expect([await resolve('refund'), await resolve('refund')]).toEqual(['recovered', 'unchanged']);
    expect(await books()).toEqual({ status: 'reversed', USD: 100_00, paidOut: 0 });
  });

  test('an unknown payout or an empty reason is refused', async () => {
    const { id, books } = await heldBill();
    for (const payoutId of [randomUUID(), 'nonsense'])
      await expect(resolvePayout({ payoutId, outcome: 'refund', reason: 'x' })).rejects.toMatchObject({
        code: 'NOT_FOUND',
      });
    await expect(resolvePayout({ payoutId: id, outcome: 'refund', reason: ' ' })).rejects.toThrow('reason');
    expect(await books()).toMatchObject({ status: 'pending' });
  });
});
