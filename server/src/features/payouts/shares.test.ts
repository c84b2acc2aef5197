import { setImmediate as nextTurn } from 'node:timers/promises';
import { until } from '@wallet/testkit';
import { PATIENTLY, Scene } from '@wallet/testkit/vitest';
import { describe, expect, test, vi } from 'vitest';
import { ProviderBusy } from '../../providers/types';
import { loadPayeeBook } from '../bills/payeeBook';
import { payBill } from '../bills/steps';
import { billPayer } from '../bills/testing/billPayer';
import { PayoutCalls } from './calls';
import { CALLS_AT_ONCE } from './lifecycle';
import { workWithinShare } from './share';

test('a share claims nothing while its network has asked for a rest', async () => {
  let claimOnce;
  const jobs = {
    every: (_everyMs, _name, work) => (claimOnce = work) && { wake() {} },
    inBackground: (_name, work) => work.catch(() => undefined),
  };
  const claim = vi.fn(async () => ['row']);
  const work = () => Promise.reject(new ProviderBusy('Not now', 60_000));
  workWithinShare(jobs, { names: ['claim', 'work'], callsAtOnce: 5, claim, work });
  await claimOnce();
  await nextTurn();
  await claimOnce();
  expect(claim).toHaveBeenCalledOnce();
});

describe('a biller network that hangs', () => {
  const scene = new Scene({ fresh: true });

  function hangSubmissions() {
    let answer;
    const hanging = new Promise((resolve) => (answer = resolve));
    const submit = vi.spyOn(scene.services.context.providers.billers, 'submit');
    submit.mockImplementation(({ reference }) => hanging.then(() => ({ reference, status: 'pending' })));
    return { submit, answer };
  }

  test('gets no more than its share of calls, and holds up no transfer to Mexico', async () => {
    const payer = await billPayer(scene);
    const { submit, answer } = hangSubmissions();
    const { money, clock } = scene.services.context;
    const terms = {
      ...payer.order,
      userId: payer.id,
      amountMinor: 1_00n,
      allowDuplicate: true,
      origin: { idempotencyKey: 'many' },
    };
    await scene.backstage.payWages(payer, 500_00);
    const payMany = money.define({
      load: (tx) => loadPayeeBook(tx, [terms], clock.now()),
      decide(_command, books, payeeBook) {
        for (let paid = 0; paid <= CALLS_AT_ONCE.unfinished; paid += 1) payBill(books, terms, payeeBook);
      },
    });
    (await payMany({ actorId: payer.id })).unwrap();
    await until('the share is used up', () => submit.mock.calls.length >= CALLS_AT_ONCE.unfinished);

    const recipient = await payer.call('POST /xborder/lookup', { body: { phone: '+525512345678' } });
    const body = { recipientId: recipient.id, amountMinor: 100_00, currency: 'USD' };
    const { id: quoteId } = await payer.call('POST /xborder/quote', { body });
    await payer.once((await payer.call('POST /xborder/send', { body: { quoteId } })).id, 'completed');
    expect(submit).toHaveBeenCalledTimes(CALLS_AT_ONCE.unfinished);
    answer();
  });

  test('is not sent a bill again, by any server, while the first call may still be answered', async () => {
    const payer = await billPayer(scene);
    const { submit, answer } = hangSubmissions();
    const { id } = await payer.pay(10_00);
    await until('the call is under way', () => submit.mock.calls.length > 0);
    await scene.db.query(
      `update payouts set next_attempt_at = now(), calling_until = calling_until + interval '1 hour'`,
    );
    const otherServer = new PayoutCalls(scene.services.context);
    expect(await otherServer.claimUnfinished('billers', 10)).toEqual([]);

    // As when the server that was calling has died.
    await scene.db.query('update payouts set calling_until = now()');
    await expect
      .poll(() => submit.mock.calls.map(([{ reference }]) => reference), PATIENTLY)
      .toEqual([id, id]);
    answer();
  });
});
