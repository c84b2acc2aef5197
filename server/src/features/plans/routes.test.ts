import { MAX_PLANS } from '@wallet/core/limits';
import { atOnce, tally } from '@wallet/testkit';
import { expect, test } from 'vitest';
import { PlanScene } from './testing/planScene';

const scene = new PlanScene();

test('refuses terms that make no plan, naming the field or the limit', async () => {
  const [ana, luis] = [await scene.planner(), await scene.planner()];
  const bill = { payeeId: (await ana.addPayee('us-comed')).id, accountId: ana.main };
  const scheduled = { kind: 'scheduledBill', ...bill, amountMinor: 40_00, date: scene.inDays(3) };
  const target = { kind: 'targetRate', fromAccountId: ana.main, toCurrency: 'MXN', targetRate: '18.10' };
  const payday = { kind: 'payday', toCurrency: 'MXN' };
  const refusals = [
    [{ ...scheduled, date: scene.inDays(-1) }, 'VALIDATION', { field: 'date' }],
    [{ ...scheduled, date: scene.inDays(400) }, 'VALIDATION', { field: 'date' }],
    [{ ...scheduled, amountMinor: 99 }, 'LIMIT', { reason: 'minimum' }],
    [{ ...scheduled, amountMinor: 20_000_01 }, 'LIMIT', { reason: 'maximum' }],
    [{ ...scheduled, accountId: luis.main }, 'NOT_FOUND'],
    [{ ...scheduled, payeeId: (await luis.addPayee('us-comed')).id }, 'NOT_FOUND'],
    [{ ...target, targetRate: '0.00' }, 'VALIDATION'],
    [{ ...target, toCurrency: 'USD' }, 'VALIDATION', { field: 'toCurrency' }],
    [{ ...target, toCurrency: 'JPY' }, 'VALIDATION', { field: 'toCurrency' }],
    [{ ...target, toCurrency: undefined }, 'VALIDATION', { field: 'toCurrency' }],
    [{ ...target, toCurrency: 'EUR', amountMinor: 1 }, 'LIMIT', { reason: 'creditsNothing' }],
    [payday, 'VALIDATION', { field: 'amountMinor' }],
    [{ ...payday, amountMinor: 5_00, percent: 5 }, 'VALIDATION', { field: 'amountMinor' }],
    [{ kind: 'payday', toAccountId: ana.main, percent: 5 }, 'VALIDATION', { field: 'toAccountId' }],
    [{ kind: 'payday', toAccountId: await luis.subAccount('His'), percent: 5 }, 'NOT_FOUND'],
  ];
  for (const [body, code, details] of refusals)
    for (const route of ['POST /plans', 'POST /plans/preview'])
      expect((await ana.user.attempt(route, { body })).body, JSON.stringify(body)).toMatchObject({
        code,
        ...(details && { details }),
      });
});

test('a payee has one autopay and a user 50 plans, however many are asked for at once', async () => {
  const ana = await scene.planner();
  const autopay = {
    kind: 'autopay',
    payeeId: (await ana.addPayee('us-comed')).id,
    accountId: ana.main,
    maxMinor: 1_00,
  };
  const many = async (times, body) =>
    tally(await atOnce(times, () => ana.user.attempt('POST /plans', { body })));
  expect(await many(3, autopay)).toEqual({ OK: 1, DUPLICATE_PLAN: 2 });
  expect(await many(MAX_PLANS, { kind: 'payday', toCurrency: 'MXN', percent: 1 })).toEqual({
    OK: 49,
    LIMIT: 1,
  });
});

test("mails the terms that the preview showed, in the user's language, and again when they change", async () => {
  const ana = await scene.planner(100_00);
  await ana.user.call('PATCH /me', { body: { language: 'es' } });
  const payee = await ana.addPayee('mx-cfe', undefined, 'Mamá');
  const body = {
    kind: 'scheduledBill',
    payeeId: payee.id,
    accountId: ana.main,
    amountMinor: 500_00,
    date: scene.inDays(9),
  };
  const preview = await ana.user.call('POST /plans/preview', { body });
  expect(preview).toMatchObject({
    paysAtOnce: false,
    covered: true,
    estimate: { debit: { amountMinor: 28_06 } },
  });
  const { unread } = await ana.user.call('GET /messages');

  const plan = await ana.make(body);
  await ana.change(plan, { status: 'paused' });
  await ana.change(plan, { amountMinor: 600_00 });
  const mails = (await scene.mailsTo(ana.user.email)).filter(({ subject }) =>
    subject.includes('pago programado'),
  );
  expect(mails.map(({ subject }) => subject).sort()).toEqual([
    'Tu pago programado a CFE para Mamá cambió',
    'Tu pago programado a CFE para Mamá está listo',
  ]);
  expect(mails.map(({ text }) => text).join()).toContain(preview.terms.join('\n\n'));
  expect(mails.map(({ text }) => text).join()).not.toContain(payee.accountNumber);
  expect((await ana.user.call('GET /messages')).unread).toBe(unread);
});

test('a change takes only fields of its kind, and an ended plan takes none', async () => {
  const ana = await scene.planner();
  const plan = await ana.make({ kind: 'payday', toCurrency: 'MXN', amountMinor: 5_00 });
  const params = { id: plan.id };
  const changed = await ana.change(plan, { percent: 10, toCurrency: 'EUR' });
  expect([changed.percent, changed.amountMinor, changed.toCurrency]).toEqual([10, undefined, 'EUR']);
  expect((await ana.user.attempt('PATCH /plans/{id}', { params, body: { maxMinor: 1 } })).outcome).toBe(
    'VALIDATION',
  );

  for (let times = 0; times < 2; times += 1)
    expect(await ana.user.call('DELETE /plans/{id}', { params })).toMatchObject({ status: 'ended' });
  const resumed = await ana.user.attempt('PATCH /plans/{id}', { params, body: { status: 'active' } });
  expect([resumed.outcome, (await ana.user.attempt('POST /plans/{id}/skip', { params })).outcome]).toEqual([
    'PLAN_ENDED',
    'PLAN_ENDED',
  ]);
});

test("changing a payee's number, removing it or deleting an account ends the plans that use it, and no others", async () => {
  const ana = await scene.planner();
  const [light, gas, cable] = [
    await ana.addPayee('us-comed'),
    await ana.addPayee('us-nicor-gas'),
    await ana.addPayee('us-xfinity'),
  ];
  const rent = await ana.subAccount('Rent');
  const plans = [
    await ana.autopay(light),
    await ana.schedule(gas, 5_00, scene.inDays(5)),
    await ana.autopay(cable, 1_00, rent),
    await ana.make({ kind: 'payday', toAccountId: rent, percent: 5 }),
    await ana.schedule(cable, 5_00, scene.inDays(5)),
  ];
  await ana.user.call('PATCH /payees/{id}', {
    params: { id: light.id },
    body: { accountNumber: '0123456700' },
  });
  await ana.user.call('PATCH /payees/{id}', { params: { id: cable.id }, body: { beneficiaryName: 'Tía' } });
  await ana.user.call('DELETE /payees/{id}', { params: { id: gas.id } });
  await ana.user.call('DELETE /sub-accounts/{id}', { params: { id: rent } });
  const now = await Promise.all(plans.map((plan) => ana.read(plan)));
  expect(now.map(({ endedBecause }) => endedBecause)).toEqual([
    'payeeChanged',
    'payeeRemoved',
    'accountDeleted',
    'accountDeleted',
    undefined,
  ]);
  expect([now[1].payee.billerName, now[4].payee.beneficiaryName]).toEqual(['Nicor Gas', 'Tía']);
  await scene.settle();
});
