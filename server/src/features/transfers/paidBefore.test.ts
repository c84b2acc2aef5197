import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';

describe('the users paid before', () => {
  const scene = new Scene();

  test('are listed latest first with no address, and only they can be paid by id', async () => {
    const sender = await scene.backstage.newUser({ usdMinor: 100_00 });
    const james = await scene.backstage.newUser({ name: 'James Carter' });
    const rosa = await scene.backstage.newUser({ name: 'Rosa Vega' });
    const pay = (from, to, amountMinor) =>
      from.attempt('POST /transfers', { body: { to, amountMinor, currency: 'USD' } });

    expect((await pay(sender, james.id, 1_00)).outcome).toBe('RECIPIENT_NOT_FOUND');
    await pay(sender, james.email, 1_00);
    await pay(sender, rosa.phone, 2_00);
    expect((await pay(sender, james.id, 3_00)).outcome).toBe('OK');
    expect((await pay(james, sender.id, 1_00)).outcome).toBe('RECIPIENT_NOT_FOUND');

    const last = (amountMinor) => ({
      amountMinor,
      currency: 'USD',
      accountId: sender.mainAccountId,
      at: expect.any(String),
    });
    expect((await sender.call('GET /transfers/recipients')).items).toEqual([
      { to: james.id, maskedName: 'James C.', last: last(3_00) },
      { to: rosa.id, maskedName: 'Rosa V.', last: last(2_00) },
    ]);
    expect((await james.call('GET /transfers/recipients')).items).toEqual([]);
  });
});
