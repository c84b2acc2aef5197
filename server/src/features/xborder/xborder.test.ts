import { atOnce, tally } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';

describe('sending to Mexico', () => {
  const scene = new Scene();
  const lookUp = (user, phone = '55 1234 5678') => user.call('POST /xborder/lookup', { body: { phone } });
  const quote = async (user, amountMinor, currency = 'USD') =>
    user.call('POST /xborder/quote', {
      body: { recipientId: (await lookUp(user)).id, amountMinor, currency },
    });
  const send = (user, { id }) => user.attempt('POST /xborder/send', { body: { quoteId: id } });
  const ending = (user) =>
    expect.poll(async () => (await user.transactions('xborder'))[0], { timeout: 20_000 });

  test('old prefixes find the same recipient, by a masked name', async () => {
    const ana = await scene.backstage.newUser();
    const recipient = await lookUp(ana);
    expect(recipient).toMatchObject({
      phone: '+525512345678',
      maskedName: expect.stringMatching(/^\S+ .\.$/),
    });
    for (const phone of ['044 55 1234 5678', '045 55 1234 5678', '+52 1 55 1234 5678'])
      expect(await lookUp(ana, phone)).toEqual(recipient);
    await expect(lookUp(ana, '55 1234 0000')).rejects.toThrow('RECIPIENT_NOT_FOUND');
    await expect(lookUp(ana, '+1 312 555 0100')).rejects.toThrow('Mexican');
    await expect(lookUp(await scene.backstage.newUser({ state: 'TX' }))).rejects.toThrow('P2P_BLOCKED');

    const body = { recipientId: recipient.id, amountMinor: 10_00, currency: 'USD' };
    expect((await (await scene.backstage.newUser()).attempt('POST /xborder/quote', { body })).outcome).toBe(
      'NOT_FOUND',
    );
  });

  test('an amount in pesos arrives exactly, and the fee is on top', async () => {
    const ana = await scene.backstage.newUser({ usdMinor: 31_05 });
    expect((await send(ana, await quote(ana, 28_07))).outcome).toBe('INSUFFICIENT_FUNDS');
    await expect(quote(ana, 99)).rejects.toThrow('minimum');
    const offer = await quote(ana, 500_00, 'MXN');
    expect(offer).toMatchObject({
      debitMinor: 28_06,
      creditMinor: 500_00,
      feeMinor: 2_99,
      spreadMinor: 5_08,
    });
    expect((await ana.confirm(offer)).outcome).toBe('NOT_FOUND');
    const { externalRef } = (await send(ana, offer)).body;

    await ending(ana).toMatchObject({ status: 'completed', amountMinor: 28_06, feeMinor: 2_99 });
    expect(await ana.balances()).toEqual({ USD: 0 });
    expect((await scene.backstage.control('GET /control/payments')).items).toContainEqual(
      expect.objectContaining({ reference: externalRef, amountMinor: 500_00, currency: 'MXN' }),
    );
  });

  test('a failure refunds the fee too, and frees the cap', async () => {
    const ana = await scene.backstage.newUser({ usdMinor: 9000_00 });
    await scene.backstage.control('PUT /control/partner', { outcome: 'reject' });
    await send(ana, await quote(ana, 2999_00));
    await ending(ana).toMatchObject({ status: 'failed', refund: { amountMinor: 3001_99 } });
    expect(await ana.balances()).toEqual({ USD: 9000_00 });

    await scene.backstage.control('PUT /control/partner', { outcome: 'hold' });
    expect((await send(ana, await quote(ana, 2990_00))).outcome).toBe('OK');
    expect((await send(ana, await quote(ana, 9_01))).body.details).toMatchObject({
      reason: 'dailyCap',
      remainingMinor: 9_00,
    });
  });

  test('a race cannot pass the daily cap', async () => {
    const ana = await scene.backstage.newUser({ usdMinor: 20_000_00 });
    const offers = await atOnce(12, () => quote(ana, 700_00));
    expect(tally(await Promise.all(offers.map((offer) => send(ana, offer))))).toEqual({ OK: 4, LIMIT: 8 });
    expect(await ana.balances()).toEqual({ USD: 20_000_00 - 4 * 702_99 });
  });
});
