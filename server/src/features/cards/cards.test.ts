import { randomUUID } from 'node:crypto';
import { atOnce } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';
import { latestCardConflicts } from './conflicts';

describe('the card', () => {
  const scene = new Scene();
  const issuer = () => scene.services.cards.purchases;

  async function holder(usdMinor) {
    const user = await scene.backstage.newUser({ usdMinor });
    const card = await user.call('GET /card');
    const details = (amountMinor) => ({ issuerRef: card.issuerRef, amountMinor, merchant: 'Grocery' });
    const buy = (amountMinor) => scene.backstage.control('POST /control/purchases', details(amountMinor));
    return {
      ...user,
      card,
      buy,
      question: (amountMinor) => ({ ...details(amountMinor), reference: randomUUID() }),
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

  test('a void or seven days give the hold back, and a late settlement takes nothing', async () => {
    const ana = await holder(100_00);
    await step(await ana.buy(10_00), 'void');
    const forgotten = await ana.buy(20_00);
    scene.stopClockAt(scene.now().getTime() + 7 * 86_400_000 + 1000);
    await expect.poll(() => ana.balances(), { timeout: 20_000 }).toEqual({ USD: 100_00 });
    await step(forgotten, 'settle');
    await step(forgotten, 'refund');
    expect(await ana.transactions('card')).toMatchObject([
      { status: 'reversed', failureReason: 'EXPIRED' },
      { status: 'reversed', failureReason: 'VOIDED' },
    ]);
    expect(await ana.balances()).toEqual({ USD: 100_00 });
  });

  test('repeated and overtaking calls move money once', async () => {
    const ana = await holder(100_00);
    const overtaken = ana.question(5_00);
    await issuer().takeEvent({ type: 'void', reference: overtaken.reference });
    expect((await issuer().answer(overtaken)).approved).toBe(false);

    const question = ana.question(30_00);
    const { reference } = question;
    expect(await atOnce(5, () => issuer().answer(question))).toEqual(Array(5).fill({ approved: true }));
    const refund = { type: 'refund', reference, refundId: randomUUID(), amountMinor: 4_00 };
    await expect(issuer().takeEvent(refund)).rejects.toThrow('not settled');
    await atOnce(5, () => issuer().takeEvent({ type: 'settle', reference, amountMinor: 99_00 }));
    await atOnce(5, () => issuer().takeEvent(refund));
    await issuer().takeEvent({ type: 'void', reference });
    await issuer().takeEvent({ ...refund, refundId: randomUUID(), amountMinor: 26_01 });
    expect(await ana.balances()).toEqual({ USD: 74_00 });

    const kept = (await latestCardConflicts(scene.db, 50)).filter(({ userId }) => userId === ana.id);
    expect(kept.map(({ event, amountMinor }) => `${event} ${amountMinor}`).sort()).toEqual([
      'refund 2601',
      'settle 9900',
      'void 0',
    ]);
  });
});
