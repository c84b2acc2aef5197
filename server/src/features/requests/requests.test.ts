import { atOnce, tally } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';

describe('requests', () => {
  const scene = new Scene();
  const newUser = (usdMinor = 0, rest = {}) => scene.backstage.newUser({ usdMinor, ...rest });
  const ask = (from, to, amountMinor = 25_00) =>
    from.call('POST /requests', { body: { to: to.phone, amountMinor, currency: 'USD', note: 'Gas' } });
  const answer = (user, action, { id }) => user.attempt(`POST /requests/{id}/${action}`, { params: { id } });
  const listed = async (user, query = {}) => (await user.call('GET /requests', { query })).items;

  test('paying closes the request and moves the money', async () => {
    const [ana, luis] = [await newUser(), await newUser(100_00, { name: 'Luis Peña' })];
    const request = await ask(ana, luis);
    expect(request).toMatchObject({ status: 'open', fromName: 'Ana T.', toName: 'Luis P.' });
    expect(await listed(luis, { status: 'open' })).toEqual([request]);

    const paid = (await answer(luis, 'pay', request)).body;
    expect(paid).toMatchObject({ status: 'paid', transactionId: (await luis.transactions('p2p_out'))[0].id });
    expect(await listed(ana)).toEqual([paid]);
    expect([await ana.balances(), await luis.balances()]).toEqual([{ USD: 25_00 }, { USD: 75_00 }]);
  });

  test('only the one asked pays or declines, and only the one who asked cancels', async () => {
    const [ana, luis, stranger] = [await newUser(50_00), await newUser(50_00), await newUser(50_00)];
    const request = await ask(ana, luis);
    const wrong = [
      [ana, 'pay'],
      [ana, 'decline'],
      [luis, 'cancel'],
      [stranger, 'pay'],
      [stranger, 'cancel'],
    ];
    for (const [user, action] of wrong)
      expect((await answer(user, action, request)).outcome).toBe('NOT_FOUND');
    expect(await listed(stranger)).toEqual([]);
    expect((await answer(ana, 'cancel', request)).body.status).toBe('cancelled');
    expect((await answer(luis, 'pay', request)).outcome).toBe('REQUEST_CLOSED');
  });

  test('a gated user can decline, but can neither pay nor ask', async () => {
    const [ana, texan] = [await newUser(), await newUser(50_00, { state: 'TX' })];
    const request = await ask(ana, texan);
    await expect(ask(texan, ana)).rejects.toThrow('P2P_BLOCKED');
    expect((await answer(texan, 'pay', request)).outcome).toBe('P2P_BLOCKED');
    expect((await answer(texan, 'decline', request)).body.status).toBe('declined');
  });

  test('a request stays open when funds or the daily cap fall short', async () => {
    const [ana, luis] = [await newUser(), await newUser(2490_00)];
    await luis.call('POST /transfers', { body: { to: ana.email, amountMinor: 2480_00, currency: 'USD' } });
    expect((await answer(luis, 'pay', await ask(ana, luis, 20_00))).outcome).toBe('INSUFFICIENT_FUNDS');
    expect((await answer(luis, 'pay', await ask(ana, luis, 20_01))).outcome).toBe('LIMIT');
    expect(await listed(luis, { status: 'open' })).toHaveLength(2);
  });

  test('a request expires after 14 days', async () => {
    const [ana, luis] = [await newUser(), await newUser(50_00)];
    const request = await ask(ana, luis);
    const expiry = Date.parse(request.createdAt) + 14 * 86_400_000;
    scene.stopClockAt(expiry - 1);
    expect(await listed(luis, { status: 'open' })).toHaveLength(1);
    scene.stopClockAt(expiry);
    expect(await listed(luis, { status: 'open' })).toEqual([]);
    expect(await listed(luis, { status: 'expired' })).toEqual([{ ...request, status: 'expired' }]);
    expect((await answer(luis, 'pay', request)).outcome).toBe('REQUEST_CLOSED');
  });

  test('racing answers close a request once', async () => {
    const [ana, luis] = [await newUser(), await newUser(500_00)];
    const request = await ask(ana, luis);
    expect(tally(await atOnce(20, () => answer(luis, 'pay', request)))).toEqual({
      OK: 1,
      REQUEST_CLOSED: 19,
    });

    for (let round = 0; round < 5; round += 1) {
      const next = await ask(ana, luis);
      const moves = [
        [luis, 'pay'],
        [ana, 'cancel'],
        [luis, 'decline'],
      ];
      const answers = await atOnce(3, (turn) => answer(...moves[(turn + round) % 3], next));
      expect(tally(answers)).toEqual({ OK: 1, REQUEST_CLOSED: 2 });
    }
    expect(await ana.balances()).toEqual({ USD: 25_00 * (await listed(ana, { status: 'paid' })).length });
  });

  test('at most 50 are open, and paging skips and repeats none', async () => {
    const [ana, luis] = [await newUser(), await newUser()];
    const received = await ask(luis, ana);
    const body = { to: luis.email, amountMinor: 1_00, currency: 'USD' };
    expect(tally(await atOnce(52, () => ana.attempt('POST /requests', { body })))).toEqual({
      OK: 50,
      LIMIT: 2,
    });

    const first = await ana.call('GET /requests', { query: { limit: 30 } });
    await ask(luis, ana);
    const rest = await listed(ana, { cursor: first.nextCursor });
    expect(new Set([...first.items, ...rest].map(({ id }) => id)).size).toBe(51);
    expect([rest.length, rest.at(-1)]).toEqual([21, received]);
  });
});
