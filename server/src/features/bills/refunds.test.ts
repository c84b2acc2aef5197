import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { describe, expect, test } from 'vitest';
import { HOOK_PATHS } from '../../providers/protocol';
import { ENGINES } from '../../testing/engines';
import { Scene } from '../../testing/scene';

const PATIENTLY = { timeout: 20_000 };

function signatureHeaders(secret, body) {
  const [id, now] = [randomUUID(), new Date()];
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
}

describe.each(ENGINES)('bill refunds on %s', (engine) => {
  const scene = new Scene(engine);

  /** MXN 500.00, paid from USD 100.00 and held by the network. */
  async function pendingBill() {
    const { backstage } = scene;
    await backstage.control('PUT /control/bills', { outcome: 'hold' });
    const user = await backstage.newUser({ usdMinor: 100_00 });
    const payee = await user.call('POST /payees', {
      body: {
        country: 'MX',
        category: 'water',
        billerId: 'mx-sacmex',
        accountNumber: '2134567890124471',
        beneficiaryName: 'Mamá',
      },
    });
    const body = { payeeId: payee.id, accountId: user.mainAccountId, amountMinor: 500_00 };
    const quote = await user.call('POST /bills/quote', { body });
    const { id } = await user.call('POST /bills/pay', { body: { ...body, quoteId: quote.id } });
    const taken = async () => (await backstage.control('GET /control/payments')).items;
    await expect.poll(taken, PATIENTLY).toContainEqual(expect.objectContaining({ reference: id }));
    expect(await user.balances()).toEqual({ USD: 71_94 });
    return { id, user, status: async () => (await user.transactions('bill'))[0].status };
  }

  async function sendRejection(reference, { signed }) {
    const { signingSecret } = scene.sandbox.server.services.context.settings.providers.billers;
    const body = JSON.stringify({ reference, status: 'rejected' });
    const headers = {
      'content-type': 'application/json',
      ...(signed && signatureHeaders(signingSecret, body)),
    };
    return (await fetch(scene.sandbox.url + HOOK_PATHS.billers, { method: 'POST', headers, body })).status;
  }

  test('a rejected bill refunds exactly the debit, once, after the rate has moved', async () => {
    const { id, user, status } = await pendingBill();
    await scene.backstage.control('PUT /control/rates', { rates: { MXN: '20.00' } });
    expect((await scene.quote(user, 1_00)).creditMinor).toBe(19_80);

    await scene.backstage.control(`POST /control/payments/${id}/reject`);
    await expect.poll(status, PATIENTLY).toBe('failed');
    const repeats = [1, 2, 3].map(() => sendRejection(id, { signed: true }));
    expect(await Promise.all(repeats)).toEqual([200, 200, 200]);

    expect(await user.balances()).toEqual({ USD: 100_00 });
    expect(await user.transactions('bill')).toMatchObject([
      { refund: { amountMinor: 28_06, currency: 'USD' } },
    ]);
  });

  test('an unsigned notice is refused and changes nothing', async () => {
    const { id, user, status } = await pendingBill();
    expect(await sendRejection(id, { signed: false })).toBe(401);
    expect(await status()).toBe('pending');
    expect(await user.balances()).toEqual({ USD: 71_94 });
    expect(await sendRejection(id, { signed: true })).toBe(200);
    expect(await status()).toBe('failed');
  });
});
