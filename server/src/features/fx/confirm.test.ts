import { randomUUID } from 'node:crypto';
import { atOnce, tally } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';

describe('confirming a conversion', () => {
  const scene = new Scene();
  const userWith = (usdMinor) => scene.backstage.newUser({ usdMinor });

  test('a repeated key gets the original reply, mid-flight or later, and converts once', async () => {
    const user = await userWith(500_00);
    const [quote, key] = [await user.quote(100_00), randomUUID()];
    const answers = await atOnce(10, () => user.confirm(quote, key));
    const repeat = await user.confirm(quote, key);
    expect(repeat.status).toBe(200);
    expect(answers).toEqual(Array(10).fill(repeat));
    expect(await user.balances()).toEqual({ USD: 400_00, MXN: 1782_00 });
  });

  test('a repeated key gets the original refusal, though the money has since arrived', async () => {
    const user = await userWith(50_00);
    const [quote, key] = [await user.quote(100_00), randomUUID()];
    const refusal = await user.confirm(quote, key);
    expect(refusal.outcome).toBe('INSUFFICIENT_FUNDS');
    await scene.backstage.payWages(user, 200_00);
    expect(await user.confirm(quote, key)).toEqual(refusal);
    expect(await user.balances()).toEqual({ USD: 250_00 });
    expect((await user.confirm(quote)).outcome).toBe('OK');
  });

  test('a key with another body is a mismatch, but another user may have the same key', async () => {
    const [user, other, key] = [await userWith(500_00), await userWith(500_00), randomUUID()];
    await user.confirm(await user.quote(100_00), key);
    expect((await user.confirm(await user.quote(100_00), key)).outcome).toBe('IDEMPOTENCY_MISMATCH');
    expect(await user.balances()).toEqual({ USD: 400_00, MXN: 1782_00 });
    await other.confirm(await other.quote(10_00), key);
    expect(await other.balances()).toEqual({ USD: 490_00, MXN: 178_20 });
  });

  test('many keys on one quote convert once', async () => {
    const user = await userWith(5000_00);
    const quote = await user.quote(100_00);
    const answers = await atOnce(20, () => user.confirm(quote));
    expect(tally(answers)).toEqual({ OK: 1, QUOTE_USED: 19 });
    expect(await user.balances()).toEqual({ USD: 4900_00, MXN: 1782_00 });
  });

  test('many quotes on one balance never overdraw', async () => {
    const user = await userWith(350_00);
    const quotes = await atOnce(20, () => user.quote(100_00));
    const answers = await Promise.all(quotes.map((quote) => user.confirm(quote)));
    expect(tally(answers)).toEqual({ OK: 3, INSUFFICIENT_FUNDS: 17 });
    expect(await user.balances()).toEqual({ USD: 50_00, MXN: 5346_00 });
  });

  test.each([
    ['1 ms before expiry', -1, 'OK', { USD: 400_00, MXN: 1782_00 }],
    ['at expiry', 0, 'QUOTE_EXPIRED', { USD: 500_00 }],
  ])('a confirm %s', async (_when, offsetMs, outcome, balances) => {
    const user = await userWith(500_00);
    const quote = await user.quote(100_00);
    scene.stopClockAt(Date.parse(quote.expiresAt) + offsetMs);
    expect((await user.confirm(quote)).outcome).toBe(outcome);
    expect(await user.balances()).toEqual(balances);
  });

  test('a repeated key after expiry gets the first result', async () => {
    const user = await userWith(500_00);
    const [quote, key] = [await user.quote(100_00), randomUUID()];
    const first = await user.confirm(quote, key);
    scene.stopClockAt(Date.parse(quote.expiresAt) + 1000);
    expect(await user.confirm(quote, key)).toEqual({ ...first, status: 200 });
    expect(await user.balances()).toEqual({ USD: 400_00, MXN: 1782_00 });
  });
});
