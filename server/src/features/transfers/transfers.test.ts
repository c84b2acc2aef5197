import { randomUUID } from 'node:crypto';
import { atOnce, tally } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';
import { operatorDay } from '../../clock';

test.each([
  ['2027-01-07T05:59:59.999Z', '2027-01-06'],
  ['2027-01-07T06:00:00.000Z', '2027-01-07'],
  ['2027-07-07T04:59:59.999Z', '2027-07-06'],
  ['2027-07-07T05:00:00.000Z', '2027-07-07'],
])('at %s the day in Chicago is %s', (time, day) => {
  expect(operatorDay(new Date(time))).toBe(day);
});

describe('sending to a user', () => {
  const scene = new Scene();
  const newUser = (usdMinor = 0, rest = {}) => scene.backstage.newUser({ usdMinor, ...rest });
  const send = (from, to, amountMinor, { currency = 'USD', key = undefined } = {}) =>
    from.attempt('POST /transfers', { body: { to: to.email ?? to, amountMinor, currency }, key });

  test('is free and instant, and each side sees only the masked name of the other', async () => {
    const [ana, luis] = [await newUser(500_00), await newUser(0, { name: 'Peña, Luis' })];
    const typedPhone = luis.phone.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-');
    expect(await ana.call('POST /users/lookup', { body: { to: typedPhone } })).toEqual({
      maskedName: 'Luis P.',
    });

    const body = { to: ` ${luis.email.toUpperCase()} `, amountMinor: 40_00, currency: 'USD', note: 'Lunch' };
    const sent = await ana.call('POST /transfers', { body });
    const shared = { status: 'completed', amountMinor: 40_00, feeMinor: 0, note: 'Lunch' };
    expect(sent).toMatchObject({ ...shared, type: 'p2p_out', counterpartyName: 'Luis P.' });
    const [received] = await luis.transactions();
    expect(received).toMatchObject({ ...shared, type: 'p2p_in', counterpartyName: 'Ana T.' });
    expect(received.idempotencyKey).not.toBe(sent.idempotencyKey);
    expect([await ana.balances(), await luis.balances()]).toEqual([{ USD: 460_00 }, { USD: 40_00 }]);
  });

  test('refuses what the rules refuse, and opens no balance for it', async () => {
    const [ana, luis, texan] = [await newUser(50_00), await newUser(), await newUser(50_00, { state: 'TX' })];
    expect((await send(ana, luis, 99)).outcome).toBe('LIMIT');
    expect((await send(ana, luis, 50_01)).outcome).toBe('INSUFFICIENT_FUNDS');
    expect((await send(ana, luis, 1_00, { currency: 'EUR' })).outcome).toBe('INSUFFICIENT_FUNDS');
    expect((await send(ana, luis, 1_00, { currency: 'XXX' })).outcome).toBe('VALIDATION');
    expect((await send(ana, 'nobody@example.com', 1_00)).outcome).toBe('RECIPIENT_NOT_FOUND');
    expect((await send(ana, 'call me', 1_00)).outcome).toBe('VALIDATION');
    expect((await send(ana, ana, 1_00)).body.details.reason).toBe('self');
    expect((await send(texan, ana, 1_00)).body).toEqual({
      code: 'P2P_BLOCKED',
      message: 'Transfers to other users are not available where you live.',
    });
    expect((await send(ana, texan, 1_00)).outcome).toBe('OK');
    expect([await ana.balances(), await luis.balances()]).toEqual([{ USD: 49_00 }, { USD: 0 }]);
  });

  test('another currency counts toward the cap at the mid rate, rounded up, until midnight in Chicago', async () => {
    const [ana, luis] = [await newUser(9000_00), await newUser()];
    await ana.confirm(await ana.quote(100_00));
    expect((await send(ana, luis, 18_01, { currency: 'MXN' })).outcome).toBe('OK');
    expect((await send(ana, luis, 2499_00)).body.details).toEqual({
      reason: 'dailyCap',
      limitMinor: 2500_00,
      remainingMinor: 2498_99,
      currency: 'USD',
    });
    expect((await send(ana, luis, 2498_99)).outcome).toBe('OK');
    expect((await send(ana, luis, 1_00)).outcome).toBe('LIMIT');
    scene.stopClockAt(scene.now().getTime() + 25 * 3_600_000);
    expect((await send(ana, luis, 2500_00)).outcome).toBe('OK');
    expect(await luis.balances()).toEqual({ USD: 4998_99, MXN: 18_01 });
  });

  test('with rates down dollars still move, and a repeat of a send in pesos gets its first answer', async () => {
    const [ana, luis, key] = [await newUser(500_00), await newUser(), randomUUID()];
    await ana.confirm(await ana.quote(100_00));
    const first = await send(ana, luis, 50_00, { currency: 'MXN', key });
    await scene.backstage.control('PUT /control/rates', { down: true });
    expect(await send(ana, luis, 50_00, { currency: 'MXN', key })).toEqual({ ...first, status: 200 });
    expect((await send(ana, luis, 50_00, { currency: 'MXN' })).outcome).toBe('RATES_UNAVAILABLE');
    expect((await send(ana, luis, 50_00)).outcome).toBe('OK');
  });

  test('a race cannot pass the daily cap', async () => {
    const [ana, luis] = [await newUser(9000_00), await newUser()];
    expect(tally(await atOnce(30, () => send(ana, luis, 300_00)))).toEqual({ OK: 8, LIMIT: 22 });
    expect(await luis.balances()).toEqual({ USD: 2400_00 });
  });

  test('two users who pay each other at once both get through', async () => {
    const [ana, luis] = [await newUser(500_00), await newUser(500_00)];
    const answers = await atOnce(80, (turn) => (turn % 2 ? send(ana, luis, 3_00) : send(luis, ana, 1_00)));
    expect(tally(answers)).toEqual({ OK: 80 });
    expect([await ana.balances(), await luis.balances()]).toEqual([{ USD: 420_00 }, { USD: 580_00 }]);
  });

  test('a burst of guesses cannot outrun the count of misses', async () => {
    const [ana, luis] = [await newUser(), await newUser()];
    const searcher = (await scene.services.auth.sessions.user(ana.token)).user;
    const lookUp = (to) => scene.services.handlers['POST /users/lookup']({ user: searcher, body: { to } });
    const guesses = Array.from({ length: 60 }, (_, turn) => `+1773555${1000 + turn}`);
    const answers = await Promise.allSettled([...guesses, luis.phone].map(lookUp));
    expect(answers.at(-1).reason.code).toBe('RATE_LIMITED');
  });

  test('after 30 misses even a right number is refused, but a repeated key is answered', async () => {
    const [ana, luis, key] = [await newUser(50_00), await newUser(), randomUUID()];
    const first = await send(ana, luis, 1_00, { key });
    const lookUp = (to) => ana.attempt('POST /users/lookup', { body: { to } });
    expect(tally(await atOnce(32, (turn) => lookUp(`+1773555${1000 + turn}`)))).toEqual({
      RECIPIENT_NOT_FOUND: 30,
      RATE_LIMITED: 2,
    });
    expect((await lookUp(luis.phone)).outcome).toBe('RATE_LIMITED');
    expect((await send(ana, luis, 1_00)).outcome).toBe('RATE_LIMITED');
    expect(await send(ana, luis, 1_00, { key })).toEqual({ ...first, status: 200 });
  });
});
