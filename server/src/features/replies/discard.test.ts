import { randomUUID } from 'node:crypto';
import { atOnce } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';

const DISCARD = 'POST /operations/{key}/discard';

describe('discarding a key', () => {
  const scene = new Scene();
  const people = async () => [
    await scene.backstage.newUser({ usdMinor: 500_00 }),
    await scene.backstage.newUser(),
  ];
  const send = (from, to, key) =>
    from.attempt('POST /transfers', { body: { to: to.email, amountMinor: 10_00, currency: 'USD' }, key });
  const discard = (user, key) => user.call(DISCARD, { params: { key } });

  test('a transfer that arrives afterwards moves nothing', async () => {
    const [[ana, luis], key] = [await people(), randomUUID()];
    const stored = await discard(ana, key);
    expect(stored).toMatchObject({ status: 409, body: { code: 'DISCARDED' } });
    expect((await send(ana, luis, key)).outcome).toBe('DISCARDED');
    expect(await ana.call('GET /operations/{key}', { params: { key } })).toEqual(stored);
    expect(await ana.balances()).toEqual({ USD: 500_00 });
  });

  test('a transfer that was made stays, and is given as the answer', async () => {
    const [[ana, luis], key] = [await people(), randomUUID()];
    const { text } = await send(ana, luis, key);
    expect(await discard(ana, key)).toEqual({ status: 200, body: JSON.parse(text) });
    expect(await ana.balances()).toEqual({ USD: 490_00 });
  });

  test('in a race, both calls tell the same outcome', async () => {
    const [ana, luis] = await people();
    const races = await atOnce(20, (_, key = randomUUID()) =>
      Promise.all([send(ana, luis, key), discard(ana, key)]),
    );
    for (const [{ status, text }, stored] of races)
      expect(stored).toEqual({ status, body: JSON.parse(text) });
    const made = races.filter(([{ status }]) => status === 200).length;
    expect(await luis.balances()).toEqual({ USD: made * 10_00 });
  });

  test("it leaves another user's key alone, and cannot discard its own", async () => {
    const [[ana, luis], key] = [await people(), randomUUID()];
    await discard(luis, key);
    expect((await ana.attempt(DISCARD, { key, params: { key } })).outcome).toBe('VALIDATION');
    expect((await send(ana, luis, key)).outcome).toBe('OK');
  });
});
