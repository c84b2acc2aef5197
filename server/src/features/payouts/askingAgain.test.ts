import { until } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, later, MINUTE_MS } from '../../clock';
import { billPayer, untilBillsAreQuiet } from '../bills/testing/billPayer';

const scene = new Scene();
const control = (route, body) => scene.backstage.control(route, body);

test('a completed payout is asked about after 1, 7 and 30 days, and then no more', async () => {
  const payer = await billPayer(scene);
  const { id, timeline } = await payer.receipt(await payer.payInFull(100_00));
  const poll = vi.spyOn(scene.services.context.providers.billers, 'poll');
  onTestFinished(() => poll.mockRestore());
  const pollsAt = async (days, lessMs = 0) => {
    await scene.backstage.advanceTo(later(new Date(timeline.at(-1).at), days * DAY_MS - lessMs));
    await untilBillsAreQuiet(scene);
    return poll.mock.calls.filter(([reference]) => reference === id).length;
  };
  for (const [earlier, days] of [1, 7, 30].entries())
    expect([await pollsAt(days, MINUTE_MS), await pollsAt(days)]).toEqual([earlier, earlier + 1]);
  expect(await pollsAt(90)).toBe(3);
});

test('a return whose notice was lost is refunded once, also if the network is down that day', async () => {
  const payer = await billPayer(scene);
  const id = await payer.payInFull(100_00);
  await control(`POST /control/payments/${id}/return`, { silent: true });
  await control('PUT /control/bills', { outcome: 'down' });
  await scene.backstage.advance(DAY_MS);
  const failedOnce = 'select from payouts where id = $1 and attempts > 1 and calling_until is null';
  await until('it has been asked in vain', async () => (await scene.db.query(failedOnce, [id])).length);
  expect((await payer.receipt(id)).status).toBe('completed');

  await control('PUT /control/bills', { outcome: 'complete' });
  await scene.skipBackOff('payouts');
  expect(await payer.once(id, 'reversed')).toMatchObject({ failureReason: 'RETURNED' });
  expect([await payer.balances(), await payer.told('paymentFailed')]).toMatchObject([
    { USD: 500_00 },
    [{ transactionId: id }],
  ]);
  expect((await payer.remembered()).leftMinor).toBe(100_00);
});

test('a confirmation number that comes late is kept', async () => {
  const payer = await billPayer(scene);
  const id = await payer.payAndHold(100_00);
  for (const confirmation of [undefined, 'A-1', 'B-2'])
    await scene.sendNotice({ reference: id, status: 'completed', confirmation });
  expect((await payer.receipt(id)).confirmation).toBe('A-1');
});
