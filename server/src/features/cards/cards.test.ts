import { randomUUID } from 'node:crypto';
import { atOnce } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';
import { newCardholder } from './testing/cardholder';

describe('the card', () => {
  const scene = new Scene();

  /** Buys through the stand-in. */
  async function holder(usdMinor) {
    const user = await newCardholder(scene, usdMinor);
    const details = { issuerRef: user.card.issuerRef, merchant: 'Grocery' };
    return {
      ...user,
      buy: (amountMinor) => scene.backstage.control('POST /control/purchases', { ...details, amountMinor }),
    };
  }
  const step = ({ reference }, name, amountMinor) =>
    scene.backstage.control(`POST /control/purchases/${reference}/${name}`, { amountMinor });

  test('a purchase is held, settles for less, and is refunded in parts', async () => {
    const ana = await holder(100_00);
    const purchase = await ana.buy(60_00);
    expect(await ana.transactions('card')).toMatchObject([
      { status: 'pending', counterpartyName: 'Grocery' },
    ]);
    expect(await ana.balances()).toEqual({ USD: 40_00 });

    await step(purchase, 'settle', 41_20);
    await step(purchase, 'settle');
    expect(await ana.balances()).toEqual({ USD: 58_80 });
    await step(purchase, 'refund', 5_00);
    await step(purchase, 'refund', 5_00);
    expect(await ana.transactions('card')).toMatchObject([
      { status: 'completed', amountMinor: 5_00, creditAccountId: ana.mainAccountId },
      { status: 'completed', amountMinor: 5_00, creditAccountId: ana.mainAccountId },
      { status: 'completed', amountMinor: 41_20, heldMinor: 60_00 },
    ]);
    expect(await ana.balances()).toEqual({ USD: 68_80 });
  });

  test('a frozen card declines while the wallet keeps working, and so do short funds', async () => {
    const ana = await holder(100_00);
    await ana.call('PATCH /card', { body: { status: 'frozen' } });
    expect(await ana.buy(1_00)).toMatchObject({ approved: false, reason: 'FROZEN' });
    expect((await ana.confirm(await ana.quote(10_00))).outcome).toBe('OK');
    await ana.call('PATCH /card', { body: { status: 'active' } });
    expect(await ana.buy(90_01)).toMatchObject({ approved: false, reason: 'INSUFFICIENT_FUNDS' });
    expect((await atOnce(6, () => ana.buy(40_00))).filter(({ approved }) => approved)).toHaveLength(2);
  });

  test('a closed card declines, and cannot be unfrozen or revealed', async () => {
    const ana = await holder(100_00);
    await scene.db.query(`update cards set status = 'closed' where id = $1`, [ana.card.id]);
    expect(await ana.buy(1_00)).toMatchObject({ approved: false, reason: 'CLOSED' });
    expect((await ana.attempt('PATCH /card', { body: { status: 'active' } })).outcome).toBe('CARD_CLOSED');
    expect((await ana.attempt('POST /card/reveal')).outcome).toBe('CARD_CLOSED');
  });

  test('the number is passed through and no reply is stored', async () => {
    const [ana, key] = [await holder(0), randomUUID()];
    const { number } = (await ana.attempt('POST /card/reveal', { key })).body;
    expect(number).toMatch(new RegExp(`^\\d{12}${ana.card.last4}$`));
    await expect(ana.call('GET /operations/{key}', { params: { key } })).rejects.toThrow('NOT_FOUND');
  });

  test('a void gives the hold back, and one that overtakes its question declines it', async () => {
    const ana = await holder(100_00);
    await step(await ana.buy(10_00), 'void');
    const overtaken = ana.purchase();
    await overtaken.void();
    expect((await overtaken.ask(5_00)).approved).toBe(false);
    expect(await ana.transactions('card')).toMatchObject([{ status: 'reversed', failureReason: 'VOIDED' }]);
    expect(await ana.balances()).toEqual({ USD: 100_00 });
  });

  test('a repeated question holds the money once', async () => {
    const ana = await holder(100_00);
    const { ask } = ana.purchase();
    expect(await atOnce(5, () => ask(30_00))).toEqual(Array(5).fill({ approved: true }));
    expect(await ana.balances()).toEqual({ USD: 70_00 });
  });
});
