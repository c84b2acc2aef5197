import { newPayer, stepsOf } from '@wallet/testkit';
import { PATIENTLY, Scene } from '@wallet/testkit/vitest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { later, MINUTE_MS } from '../../clock';

const PAYOUT_MAIL = /^(Your (payment|transfer)|Tu pago)/;

describe('how a bill ends', () => {
  const scene = new Scene();
  const control = (route, body) => scene.backstage.control(route, body);
  const query = (sql, params) => scene.db.query(sql, params);

  /** MXN 500.00, paid from USD 100.00 and held by the network. */
  async function pendingBill() {
    const payer = await newPayer(scene.backstage);
    const id = await payer.payAndHold(500_00);
    expect(await payer.balances()).toEqual({ USD: 71_94 });
    return { id, payer };
  }

  test('a rejected bill refunds exactly the debit, once, after the rate has moved', async () => {
    const { id, payer } = await pendingBill();
    await control('PUT /control/rates', { rates: { MXN: '20.00' } });
    expect((await payer.quote(1_00)).creditMinor).toBe(19_80);

    await control(`POST /control/payments/${id}/reject`);
    await payer.once(id, 'failed');
    const repeats = [1, 2, 3].map(() => scene.sendNotice({ reference: id, status: 'rejected' }));
    expect(await Promise.all(repeats)).toEqual([200, 200, 200]);

    expect(await payer.balances()).toEqual({ USD: 100_00 });
    expect(await payer.transactions('bill')).toMatchObject([
      { failureReason: 'ACCOUNT_NOT_FOUND', refund: { amountMinor: 28_06, currency: 'USD' } },
    ]);
    expect(await scene.mailsTo(payer.email, PAYOUT_MAIL)).toHaveLength(1);
  });

  test('an unsigned, stale or misdirected notice is refused and changes nothing', async () => {
    const { id, payer } = await pendingBill();
    const send = (signing) => scene.sendNotice({ reference: id, status: 'rejected' }, signing);
    expect(await send({ signer: 'nobody' })).toBe(401);
    expect(await send({ signer: 'partner' })).toBe(401);
    expect(await send({ signedAt: later(new Date(), -6 * MINUTE_MS) })).toBe(401);
    expect(await send({ hook: 'partner' })).toBe(404);
    expect(await scene.sendNotice({ reference: 'no-such-bill', status: 'rejected' })).toBe(404);
    expect(await payer.receipt(id)).toMatchObject({ status: 'pending' });
    expect(await payer.balances()).toEqual({ USD: 71_94 });

    expect(await send()).toBe(200);
    expect(await payer.receipt(id)).toMatchObject({ status: 'failed' });
  });

  test('a return that finds the bill pending takes both steps', async () => {
    const { id, payer } = await pendingBill();
    await control(`POST /control/payments/${id}/return`);
    const receipt = await payer.once(id, 'reversed');
    expect(stepsOf(receipt)).toEqual(['created', 'submitted', 'completed', 'reversed', 'refunded']);
    expect(receipt.failureReason).toBe('RETURNED');
    expect(await payer.balances()).toEqual({ USD: 100_00 });
  });

  test.each([
    ['complete', 'completed', 'rejected', 71_94],
    ['reject', 'failed', 'completed', 100_00],
    ['reject', 'failed', 'returned', 100_00],
    ['return', 'reversed', 'cancelled', 100_00],
  ])('after %s (%s), a notice of %s moves no money and is kept', async (step, status, reported, USD) => {
    const { id, payer } = await pendingBill();
    await control(`POST /control/payments/${id}/${step}`);
    const receipt = await payer.once(id, status);
    const report = () => scene.sendNotice({ reference: id, status: reported });
    expect([await report(), await report()]).toEqual([200, 200]);

    expect(await payer.receipt(id)).toEqual(receipt);
    expect(await payer.balances()).toEqual({ USD });
    expect(
      await query('select reported_status, resolved from payout_conflicts where payout_id = $1', [id]),
    ).toEqual([{ reported_status: reported, resolved: false }]);
  });

  test('a cancel refunds with no alert or mail, and a completed bill cannot be cancelled', async () => {
    const { id, payer } = await pendingBill();
    const stranger = await newPayer(scene.backstage);
    await expect(stranger.cancel(id)).rejects.toThrow('NOT_FOUND');
    expect(await payer.cancel(id)).toMatchObject({ status: 'failed', failureReason: 'CANCELLED' });
    expect(await scene.backstage.payments(id)).toMatchObject([{ status: 'cancelled' }]);
    expect(await payer.balances()).toEqual({ USD: 100_00 });
    expect(await payer.alerts()).toEqual([]);
    expect(await scene.mailsTo(payer.email, PAYOUT_MAIL)).toEqual([]);

    const paid = await payer.payAndHold(500_00);
    await control(`POST /control/payments/${paid}/complete`);
    await expect(payer.cancel(paid)).rejects.toThrow('NOT_CANCELLABLE');
  });

  test('a cancel that the network cannot hear refunds only once it is back', async () => {
    const { id, payer } = await pendingBill();
    await control('PUT /control/bills', { outcome: 'down' });
    const asked = await payer.cancel(id);
    expect([asked.status, stepsOf(asked).at(-1)]).toEqual(['pending', 'cancel_requested']);
    expect(await payer.balances()).toEqual({ USD: 71_94 });

    await control('PUT /control/bills', { outcome: 'hold' });
    await scene.skipBackOff('payouts');
    expect(await payer.once(id, 'failed')).toMatchObject({ failureReason: 'CANCELLED' });
    expect(await payer.balances()).toEqual({ USD: 100_00 });
  });

  test("a bill that the network cancels by itself is not called the user's cancel", async () => {
    const { id, payer } = await pendingBill();
    await scene.sendNotice({ reference: id, status: 'cancelled' });
    expect(await payer.receipt(id)).toMatchObject({ status: 'failed', failureReason: 'REJECTED' });
    expect(await payer.alerts()).toEqual([id]);
  });

  test('after a long outage a bill is sent under one reference, and polled within 15 seconds', async () => {
    const payer = await newPayer(scene.backstage);
    const submit = vi.spyOn(scene.services.context.providers.billers, 'submit');
    onTestFinished(() => submit.mockRestore());
    await control('PUT /control/bills', { outcome: 'down' });
    const { id, externalRef } = await payer.pay(500_00);
    await expect.poll(() => submit.mock.settledResults[0]?.type, PATIENTLY).toBe('rejected');
    expect(await payer.receipt(id)).toMatchObject({ status: 'pending' });

    await query('update payouts set attempts = 50 where id = $1', [id]);
    await control('PUT /control/bills', { outcome: 'hold' });
    await scene.skipBackOff('payouts');
    await expect.poll(async () => stepsOf(await payer.receipt(id)), PATIENTLY).toContain('submitted');
    const soon = `select next_attempt_at < now() + interval '14 seconds' as soon from payouts where id = $1`;
    expect(await query(soon, [id])).toEqual([{ soon: true }]);

    await control(`POST /control/payments/${id}/complete`);
    await payer.once(id, 'completed');
    expect(new Set(submit.mock.calls.map(([{ reference }]) => reference))).toEqual(new Set([externalRef]));
    expect(await scene.backstage.payments(externalRef)).toHaveLength(1);
    expect(await payer.balances()).toEqual({ USD: 71_94 });
  });

  test('a bill whose reply and notice are both lost is found completed', async () => {
    const payer = await newPayer(scene.backstage);
    await control('PUT /control/bills', { outcome: 'silent' });
    const { id } = await payer.pay(500_00);
    await expect.poll(() => scene.backstage.payments(id), PATIENTLY).toMatchObject([{ status: 'completed' }]);
    const soon = `select next_attempt_at < now() + interval '14 seconds' as soon from payouts where id = $1`;
    expect(await query(soon, [id])).toEqual([{ soon: true }]);

    await scene.skipBackOff('payouts');
    expect(stepsOf(await payer.once(id, 'completed'))).toEqual(['created', 'submitted', 'completed']);
    expect(await payer.balances()).toEqual({ USD: 71_94 });
  });

  test('a sub-account outlives its pending bill, and a late return still reaches the user', async () => {
    const payer = await newPayer(scene.backstage, 'us-comed');
    const params = await payer.call('POST /sub-accounts', { body: { name: 'Light', currency: 'USD' } });
    await payer.call('POST /sub-accounts/{id}/move', {
      params,
      body: { direction: 'in', amountMinor: 40_00 },
    });
    const id = await payer.payAndHold(40_00, { accountId: params.id });
    await expect(payer.call('DELETE /sub-accounts/{id}', { params })).rejects.toThrow('PAYMENTS_PENDING');

    await control(`POST /control/payments/${id}/complete`);
    await payer.once(id, 'completed');
    await payer.call('DELETE /sub-accounts/{id}', { params });
    await control(`POST /control/payments/${id}/return`);

    expect((await payer.once(id, 'reversed')).refund).toMatchObject({ accountId: payer.mainAccountId });
    expect(await payer.balances()).toEqual({ USD: 100_00 });
    const [mail] = await scene.mailsTo(payer.email, PAYOUT_MAIL);
    expect(mail.subject).toBe('Your payment to ComEd was returned');
    expect(mail.text).toContain('USD 40.00 is back in your main account.');
  });

  test('a failure stays an alert until it is seen', async () => {
    const { id, payer } = await pendingBill();
    expect(await payer.alerts()).toEqual([]);
    await scene.sendNotice({ reference: id, status: 'rejected' });
    expect(await payer.alerts()).toEqual([id]);
    await payer.call('DELETE /alerts/{id}', { params: { id } });
    await scene.sendNotice({ reference: id, status: 'rejected' });
    expect(await payer.alerts()).toEqual([]);
  });

  test.each([
    [
      'en',
      'Your payment to SACMEX did not go through',
      'Your payment of MXN 500.00 to SACMEX (account ending in 4471) did not go through. The account was not found.',
      'USD 28.06 is back in your main account.',
    ],
    [
      'es',
      'Tu pago a SACMEX no se realizó',
      'Tu pago de MXN 500.00 a SACMEX (cuenta con terminación 4471) no se realizó. No se encontró la cuenta.',
      'Te devolvimos USD 28.06 a tu cuenta principal.',
    ],
  ])('a failure is mailed in %s', async (language, subject, why, moneyBack) => {
    const { id, payer } = await pendingBill();
    await payer.call('PATCH /me', { body: { language } });
    await control(`POST /control/payments/${id}/reject`);
    const { reference } = await payer.once(id, 'failed');

    const mails = await scene.mailsTo(payer.email, PAYOUT_MAIL);
    expect(mails).toMatchObject([{ subject }]);
    for (const part of [why, moneyBack, reference]) expect(mails[0].text).toContain(part);
    expect(mails[0].text).not.toContain(payer.payee.accountNumber);
  });

  test('a failed transfer to Mexico is mailed with its fee', async () => {
    const user = await scene.backstage.newUser({ usdMinor: 200_00 });
    await control('PUT /control/partner', { outcome: 'reject', reason: 'WALLET_FULL' });
    const recipient = await user.call('POST /xborder/lookup', { body: { phone: '+525512345678' } });
    const quote = await user.call('POST /xborder/quote', {
      body: { recipientId: recipient.id, amountMinor: 100_00, currency: 'USD' },
    });
    await user.call('POST /xborder/send', { body: { quoteId: quote.id } });
    await expect.poll(() => user.transactions('xborder'), PATIENTLY).toMatchObject([{ status: 'failed' }]);

    const [{ subject, text }] = await scene.mailsTo(user.email, PAYOUT_MAIL);
    expect(subject).toBe(`Your transfer to ${recipient.maskedName} did not go through`);
    expect(text).toContain('The payment was not accepted.');
    expect(text).toContain('USD 102.99 is back in your main account.');
  });

  test('a mail that cannot be sent is sent later, once', async () => {
    const { id, payer } = await pendingBill();
    await scene.mailsTo(payer.email, PAYOUT_MAIL);
    const send = vi.spyOn(scene.services.context.mailer, 'send');
    onTestFinished(() => send.mockRestore());
    send.mockRejectedValueOnce(new Error('The mail server is down'));
    await scene.sendNotice({ reference: id, status: 'rejected' });
    await expect.poll(() => send.mock.calls, PATIENTLY).toHaveLength(1);
    expect(await query('select attempts from outgoing_mail')).toEqual([{ attempts: 1 }]);

    await scene.skipBackOff('outgoing_mail');
    expect(await scene.mailsTo(payer.email, PAYOUT_MAIL)).toHaveLength(1);
  });
});
