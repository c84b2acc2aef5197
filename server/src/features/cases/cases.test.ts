import { MAX_OPEN_CASES } from '@wallet/core/limits';
import { newPayer, runCli, type User } from '@wallet/testkit';
import { onPostgres, plantFaults, Scene } from '@wallet/testkit/vitest';
import { beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS } from '../../clock';
import { newCardholder } from '../cards/testing/cardholder';
import { closeCase, openCases } from './operator';

const report = (user: User, transactionId?: string, reason = 'notReceived') =>
  user.attempt('POST /cases', { body: { transactionId, reason } });

/** MXN 500.00, paid with USD 28.06 out of 100.00. */
async function paidBill(scene: Scene) {
  const payer = await newPayer(scene.backstage);
  const id = await payer.payAndHold(500_00);
  await scene.backstage.control(`POST /control/payments/${id}/complete`);
  await payer.once(id, 'completed');
  return { payer, id };
}

describe('cases', () => {
  const scene = new Scene();
  const close = ({ body }, answer = {}) =>
    closeCase(scene.desk, body.reference, { reply: 'We looked.', ...answer });

  test("a transaction has one open case, is its owner's alone, and can be reported for 180 days", async () => {
    const [ana, luis] = [await scene.backstage.newUser({ usdMinor: 5_00 }), await scene.backstage.newUser()];
    const [{ id, createdAt }] = await ana.transactions();
    const first = await report(ana, id);
    expect(first.body).toMatchObject({ status: 'open', reference: expect.stringMatching(/^\w{4}-\w{4}$/) });
    expect((await report(ana, id, 'other')).body).toMatchObject({
      code: 'CASE_OPEN',
      details: { existingId: first.body.id },
    });
    expect([(await report(luis, id)).outcome, (await report(luis)).outcome]).toEqual([
      'NOT_FOUND',
      'VALIDATION',
    ]);

    await close(first);
    await expect(close(first)).rejects.toThrow('already closed');
    expect((await ana.call('GET /cases', { query: { transactionId: id } })).items).toMatchObject([
      { status: 'closed', reply: 'We looked.' },
    ]);
    expect((await ana.call('GET /messages')).items[0]).toMatchObject({
      kind: 'caseAnswered',
      caseId: first.body.id,
    });

    for (const [pastMs, outcome] of [
      [1, 'LIMIT'],
      [0, 'OK'],
    ] as const) {
      scene.stopClockAt(Date.parse(createdAt) + 180 * DAY_MS + pastMs);
      await ana.signInAgain();
      expect((await report(ana, id)).outcome).toBe(outcome);
    }
  });

  test('an answer is due in ten business days, the nearest first, and a user has at most twenty open', async () => {
    const ana = await scene.backstage.newUser();
    scene.stopClockAt(Date.parse('2020-11-20T18:00:00Z'));
    const { body } = await report(ana, undefined, 'closeWallet');
    expect(body.answerBy).toBe('2020-12-07');
    expect((await report(ana, undefined, 'closeWallet')).outcome).toBe('CASE_OPEN');

    scene.stopClockAt(Date.now());
    for (let open = 1; open < MAX_OPEN_CASES; open += 1)
      expect((await report(ana, undefined, 'other')).outcome).toBe('OK');
    expect((await report(ana, undefined, 'other')).body.details).toEqual({ reason: 'openCases' });
    expect((await openCases(scene.db))[0].id).toBe(body.id);
  });

  test('reporting a payout finds a return whose notice was lost', async () => {
    const { payer, id } = await paidBill(scene);
    await scene.backstage.control(`POST /control/payments/${id}/return`, { silent: true });
    await report(payer, id);
    await payer.once(id, 'reversed');
    expect(await payer.balances()).toEqual({ USD: 100_00 });
  });

  test('a credit is at most what is still out, and the operator gets it back from a later return', async () => {
    const payer = await newPayer(scene.backstage);
    const id = await payer.payAndHold(500_00);
    const opened = await report(payer, id);
    await expect(close(opened, { creditMinor: 1n })).rejects.toThrow('still pending');
    await scene.backstage.control(`POST /control/payments/${id}/complete`);
    await payer.once(id, 'completed');

    const twice = await Promise.allSettled([1, 2].map(() => close(opened, { creditMinor: 10_00n })));
    expect(twice.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    const again = await report(payer, id);
    await expect(close(again, { creditMinor: 18_07n })).rejects.toThrow('Only USD 18.06');
    expect(await payer.balances()).toEqual({ USD: 81_94 });

    await scene.backstage.control(`POST /control/payments/${id}/return`);
    await payer.once(id, 'reversed');
    expect(await payer.balances()).toEqual({ USD: 100_00 });
    expect((await payer.transactions('bill')).map(({ adjustment }) => adjustment)).toEqual([
      'creditReturned',
      'credit',
      undefined,
    ]);
    await expect(close(again, { creditMinor: 1n })).rejects.toThrow('Only USD 0.00');
    expect((await payer.call('GET /messages')).items.slice(0, 2)).toMatchObject([
      { kind: 'creditReturned', title: 'We took back our credit of USD 10.00' },
      { kind: 'paymentFailed', needsAction: true },
    ]);
  });

  test('a bill that is credited in full counts as refunded', async () => {
    const { payer, id } = await paidBill(scene);
    await expect(payer.pay(500_00)).rejects.toThrow('DUPLICATE_PAYMENT');
    await close(await report(payer, id), { creditMinor: 28_06n });
    expect(await payer.pay(500_00)).toMatchObject({ status: 'pending' });

    // It has been paid again, so its return must not ask for a third payment.
    await scene.backstage.control(`POST /control/payments/${id}/return`);
    await payer.once(id, 'reversed');
    expect(await payer.balances()).toEqual({ USD: 71_94 });
    expect([await payer.alerts(), (await payer.call('GET /messages')).needingAction]).toEqual([
      [],
      expect.not.arrayContaining([expect.objectContaining({ kind: 'paymentFailed' })]),
    ]);
  });

  test("a merchant's refunds repay the operator's credit and no more, and each step is told", async () => {
    const holder = await newCardholder(scene, 100_00);
    const purchase = await holder.buy(100_00);
    await purchase.settle(100_00);
    const [{ id }] = await holder.transactions('card');
    await close(await report(holder, id), { creditMinor: 40_00n });

    await purchase.refund(30_00);
    expect(await holder.standing()).toEqual([40_00, 0]);
    await expect(close(await report(holder, id), { creditMinor: 60_01n })).rejects.toThrow('Only USD 60.00');
    await purchase.refund(70_00);
    expect(await holder.standing()).toEqual([100_00, 0]);
    expect(
      (await holder.call('GET /messages')).items
        .slice(0, 4)
        .map(({ title }) => title)
        .sort(),
    ).toEqual([
      'La Chiquita refunded USD 30.00',
      'La Chiquita refunded USD 70.00',
      'We took back our credit of USD 10.00',
      'We took back our credit of USD 30.00',
    ]);
  });

  test.each([
    [{}, [45_00, 0]],
    [{ writeOff: true }, [50_00, 0]],
    [{ writeOff: true, creditMinor: 20_00n }, [70_00, 0]],
  ])('what is owed waits for the case, and closing it with %o leaves %j', async (answer, standing) => {
    const holder = await newCardholder(scene, 20_00);
    await (await holder.buy(20_00)).settle(25_00);
    const opened = await report(holder, (await holder.transactions('card'))[0].id, 'wrongAmount');
    await scene.backstage.payWages(holder, 50_00);
    await scene.sandbox.runJobs();
    expect(await holder.standing()).toEqual([50_00, 5_00]);
    await close(opened, answer);
    expect(await holder.standing()).toEqual(standing);
  });

  describe('the audit', () => {
    beforeAll(async () => {
      const { payer, id } = await paidBill(scene);
      await close(await report(payer, id), { creditMinor: 10_00n });
    });
    plantFaults(scene, [
      [
        'credits equal what the operator has borne',
        `update postings set house = 'fees' where house = 'credits'`,
      ],
      [
        'receipt shows its credits',
        `update transactions set details = (details::jsonb - 'creditedMinor')::json`,
      ],
      ['each credit closed a case', 'update cases set credited_minor = 0'],
    ]);
  });
});

onPostgres('an operator on a call', () => {
  const scene = new Scene({ engine: 'postgres' });
  const run = async (...words: string[]) =>
    (await runCli(words, { DATABASE_URL: scene.sandbox.storage.databaseUrl })).stdout;

  test('finds the caller by a receipt as it is read out, sees the payment, and answers the case', async () => {
    const { payer, id } = await paidBill(scene);
    const readOut = (await payer.receipt(id)).reference.toLowerCase().replace('-', ' ').replaceAll('0', 'o');
    const { reference } = (await report(payer, id)).body;
    const [person, activity, payment, listed, shown] = await Promise.all([
      run('user', 'find', readOut),
      run('user', 'activity', payer.phone),
      run('transaction', 'show', readOut),
      run('case', 'list'),
      run('case', 'show', reference),
    ]);
    expect(person).toContain(payer.email);
    expect(activity).toContain('Main: USD 71.94');
    expect(payment).toContain('USD 28.06 for MXN 500.00');
    expect(listed).toContain(reference);
    expect(shown).toMatch(/Can be credited +USD 28.06/);

    expect(await run('case', 'close', reference, '--reply', 'Sorry.', '--credit', 'USD 5.00')).toContain(
      'credited USD 5.00',
    );
    expect(await scene.mailsTo(payer.email, /answered/)).toMatchObject([
      { text: expect.stringContaining('Sorry. We credited you USD 5.00.') },
    ]);
  });

  test("works by the sandbox's moved clock", async () => {
    const ana = await scene.backstage.newUser({ usdMinor: 50_00 });
    const [wage] = await ana.transactions();
    await scene.backstage.advance(12 * DAY_MS);
    await run('wage', 'reverse', wage.id, '--reason', 'Too late');
    await run('user', 'hold', ana.email, '--reason', 'A test');

    expect(await ana.balances()).toEqual({ USD: 50_00 });
    const [held] = (await ana.call('GET /messages')).items;
    expect(Date.parse(held.createdAt) - Date.parse(wage.createdAt)).toBeGreaterThan(12 * DAY_MS);
  });
});
