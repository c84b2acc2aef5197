import { atOnce, tally } from '@wallet/testkit';
import { PATIENTLY, Scene } from '@wallet/testkit/vitest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

describe('sending to Mexico', () => {
  const scene = new Scene();

  /** Holds MXN 71,280.00 and USD 1,000.00. */
  async function holderOfPesos() {
    const user = await scene.backstage.newUser({ usdMinor: 5000_00 });
    const accountId = (await user.confirm(await user.quote(4000_00))).body.creditAccountId;
    const find = (phone) => user.call('POST /xborder/lookup', { body: { phone } });
    const recipientId = (await find('55 1234 5678')).id;
    const quote = (amountMinor, more = {}) =>
      user.attempt('POST /xborder/quote', {
        body: { recipientId, accountId, currency: 'MXN', amountMinor, ...more },
      });
    const send = async (amountMinor, more?) =>
      user.attempt('POST /xborder/send', { body: { quoteId: (await quote(amountMinor, more)).body.id } });
    return { user, accountId, find, quote, send };
  }

  test('from pesos has no exchange, and takes the fee in pesos, rounded down', async () => {
    const { user, quote, send } = await holderOfPesos();
    await scene.backstage.control('PUT /control/rates', { rates: { MXN: '17.9999' } });
    const fee = { feeMinor: 53_81, feeUsdMinor: 2_99 };
    expect((await quote(1000_00)).body).toMatchObject({
      from: 'MXN',
      to: 'MXN',
      debitMinor: 1000_00,
      creditMinor: 1000_00,
      spreadMinor: 0,
      ...fee,
    });

    const { body: sent } = await send(1000_00);
    expect(sent).toMatchObject({ amountMinor: 1000_00, currency: 'MXN', worthUsdMinor: 55_56, ...fee });
    expect(sent.rate).toBeUndefined();
    await expect.poll(async () => (await user.receipt(sent.id)).status, PATIENTLY).toBe('completed');
    expect(await scene.backstage.payments(sent.externalRef)).toMatchObject([
      { amountMinor: 1000_00, currency: 'MXN' },
    ]);
    expect(await user.balances()).toEqual({ USD: 1000_00, MXN: 70_226_19 });
  });

  test('from pesos refunds the pesos and the fee when it fails, and lists nobody as paid', async () => {
    const { user, send } = await holderOfPesos();
    await scene.backstage.control('PUT /control/partner', { outcome: 'reject' });
    const { body: sent } = await send(1000_00);
    await expect
      .poll(async () => (await user.receipt(sent.id)).refund, PATIENTLY)
      .toMatchObject({ amountMinor: 1053_82, currency: 'MXN' });
    expect(await user.balances()).toEqual({ USD: 1000_00, MXN: 71_280_00 });
    expect((await user.call('GET /xborder/recipients')).items).toEqual([]);
  });

  test('counts pesos and dollars toward one cap', async () => {
    const { send } = await holderOfPesos();
    await scene.backstage.control('PUT /control/rates', { rates: { MXN: '20' } });
    expect((await send(50_000_01)).outcome).toBe('OK');
    const fromMain = { accountId: undefined, currency: 'USD' };
    expect((await send(499_00, fromMain)).body).toMatchObject({
      code: 'LIMIT',
      details: { remainingMinor: 498_99 },
    });
    expect((await send(498_00, fromMain)).outcome).toBe('OK');
    expect([(await send(19_81)).outcome, (await send(19_80)).outcome]).toEqual(['LIMIT', 'OK']);
  });

  test("refuses another currency's account, another user's, dollars from pesos, and pesos with no rate", async () => {
    const [{ user, quote }, other] = [await holderOfPesos(), await scene.backstage.newUser()];
    const euros = (await user.confirm(await user.quote(10_00, 'EUR'))).body.creditAccountId;
    expect((await quote(5_00, { accountId: euros })).outcome).toBe('VALIDATION');
    expect((await quote(5_00, { accountId: other.mainAccountId })).outcome).toBe('NOT_FOUND');
    expect((await quote(5_00, { currency: 'USD' })).outcome).toBe('VALIDATION');
    await scene.backstage.control('PUT /control/rates', { down: true });
    expect((await quote(5_00)).outcome).toBe('RATES_UNAVAILABLE');
  });

  test('lists each person paid once, latest first, with the last payment', async () => {
    const { user, accountId, find, send } = await holderOfPesos();
    await find('55 1234 1111');
    await send(10_00);
    await send(20_00, { recipientId: (await find('55 1234 2222')).id });
    await send(30_00);
    expect((await user.call('GET /xborder/recipients')).items).toMatchObject([
      { phone: '+525512345678', last: { amountMinor: 30_00, currency: 'MXN', accountId } },
      { phone: '+525512342222', last: { amountMinor: 20_00 } },
    ]);
  });

  test("a flood of look-ups at a slow partner holds 20 requests, and not its user's transfers or others' look-ups", async () => {
    const [flooder, other] = [
      await scene.backstage.newUser({ usdMinor: 10_00 }),
      await scene.backstage.newUser(),
    ];
    const { partner } = scene.services.context.providers;
    const { findUser } = partner;
    let answer;
    const slow = new Promise((resolve) => (answer = resolve));
    const spy = vi.spyOn(partner, 'findUser').mockImplementation(async (phone) => {
      if (phone.endsWith('9999')) await slow;
      return findUser(phone);
    });
    onTestFinished(() => spy.mockRestore());

    const answers = [];
    const flood = atOnce(55, async () =>
      answers.push(await flooder.attempt('POST /xborder/lookup', { body: { phone: '5512349999' } })),
    );
    await expect.poll(() => tally(answers), PATIENTLY).toEqual({ RATE_LIMITED: 35 });
    await other.call('POST /xborder/lookup', { body: { phone: '5512345678' } });
    await flooder.call('POST /transfers', { body: { to: other.email, amountMinor: 1_00, currency: 'USD' } });
    answer();
    await flood;
  });
});
