import { newPayer, type User } from '@wallet/testkit';
import { onBothEngines, plantFaults, Scene } from '@wallet/testkit/vitest';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, atHour } from '../../calendar';
import { DAY_MS, operatorDay } from '../../clock';

const statement = (user: User, from: string, to: string) =>
  user.call('GET /statement', { query: { from, to } });

onBothEngines('statements', (engine) => {
  const scene = new Scene({ engine });
  const today = () => operatorDay(scene.now());

  test('a refund stands on the day that it came, and takes back its fee and spread', async () => {
    const payer = await newPayer(scene.backstage);
    await scene.backstage.control('PUT /control/partner', { outcome: 'hold' });
    const { id: recipientId } = await payer.call('POST /xborder/lookup', {
      body: { phone: '+525512345678' },
    });
    const quote = await payer.call('POST /xborder/quote', {
      body: { recipientId, amountMinor: 20_00, currency: 'USD' },
    });
    const { id } = await payer.call('POST /xborder/send', { body: { quoteId: quote.id } });
    await payer.confirm(await payer.quote(10_00));
    const paidOn = today();
    const before = await statement(payer, addDays(paidOn, -1), paidOn);
    expect(before).toMatchObject({
      wagesMinor: 100_00,
      fees: [{ currency: 'USD', amountMinor: 2_99 }],
      spreads: [{ currency: 'MXN', amountMinor: 5_40 }],
      accounts: [
        {
          openingMinor: 0,
          closingMinor: 67_01,
          lines: [100_00, -22_99, -10_00].map((amountMinor) => ({ amountMinor })),
        },
        { currency: 'MXN', closingMinor: 178_20 },
      ],
    });

    // The first moment of Chicago's next day.
    const refundedOn = addDays(paidOn, 1);
    scene.stopClockAt(atHour(refundedOn, 0).getTime());
    await scene.sendNotice({ reference: id, status: 'rejected' }, { hook: 'partner' });
    expect(await statement(payer, addDays(paidOn, -1), paidOn)).toEqual(before);
    expect(await statement(payer, refundedOn, refundedOn)).toMatchObject({
      fees: [{ amountMinor: -2_99 }],
      spreads: [{ amountMinor: -3_60 }],
      accounts: [
        { openingMinor: 67_01, lines: [{ transactionId: id, givenBack: true, balanceMinor: 90_00 }] },
        { lines: [] },
      ],
    });
  });

  test('over any history, opening and lines give the closing, spans join, and a past span never changes', async () => {
    const step = fc.record({
      days: fc.integer({ min: 1, max: 25 }),
      act: fc.nat(3),
      amountMinor: fc.integer({ min: 1_00, max: 30_00 }),
    });
    const history = fc.array(step, { minLength: 6, maxLength: 10 });
    const holds = async (steps) => {
      const [ana, luis] = [
        await scene.backstage.newUser({ usdMinor: 500_00 }),
        await scene.backstage.newUser(),
      ];
      const rent = await ana.call('POST /sub-accounts', { body: { name: 'Rent', currency: 'USD' } });
      const acts = [
        (amountMinor) => scene.backstage.payWages(ana, amountMinor),
        async (amountMinor) => ana.confirm(await ana.quote(amountMinor)),
        (amountMinor) =>
          ana.call('POST /transfers', { body: { to: luis.email, amountMinor, currency: 'USD' } }),
        (amountMinor) =>
          ana.call('POST /sub-accounts/{id}/move', {
            params: { id: rent.id },
            body: { direction: 'in', amountMinor },
          }),
      ];
      const seen = [];
      let from = addDays(today(), -1);
      for (const { days, act, amountMinor } of steps) {
        await acts[act](amountMinor);
        const [to, balances] = [today(), Object.values(await ana.balances())];
        await scene.backstage.advance(days * DAY_MS);
        await ana.signInAgain();
        const made = await statement(ana, from, to);
        const earlier = new Map(
          seen.at(-1)?.accounts.map(({ accountId, closingMinor }) => [accountId, closingMinor]),
        );
        for (const { accountId, openingMinor, closingMinor, lines } of made.accounts) {
          expect(openingMinor).toBe(earlier.get(accountId) ?? 0);
          expect(lines.reduce((sum, { amountMinor }) => sum + amountMinor, openingMinor)).toBe(closingMinor);
        }
        expect(made.accounts.map(({ closingMinor }) => closingMinor).filter(Boolean)).toEqual(
          balances.filter(Boolean),
        );
        seen.push(made);
        from = addDays(to, 1);
      }
      for (const made of seen) expect(await statement(ana, made.from, made.to)).toEqual(made);
    };
    await fc.assert(fc.asyncProperty(history, holds), { seed: 15, numRuns: 3, endOnFailure: true });
  });

  test('a server whose clock is behind adds nothing to a month that has been left', async () => {
    const ana = await scene.backstage.newUser({ usdMinor: 100_00 });
    const rent = await ana.call('POST /sub-accounts', { body: { name: 'Rent', currency: 'USD' } });
    const nextMonth = Date.UTC(scene.now().getUTCFullYear(), scene.now().getUTCMonth() + 1);
    for (const time of [nextMonth + 5, nextMonth - 5]) {
      scene.stopClockAt(time);
      await ana.signInAgain();
      await ana.call('POST /sub-accounts/{id}/move', {
        params: { id: rent.id },
        body: { direction: 'in', amountMinor: 1_00 },
      });
    }
    const later = addDays(today(), 2);
    expect((await statement(ana, later, later)).accounts.map(({ openingMinor }) => openingMinor)).toEqual([
      98_00, 2_00,
    ]);
  });

  plantFaults(scene, [
    [
      'opening balance equals earlier postings',
      'update opening_balances set balance_minor = balance_minor + 1',
    ],
  ]);

  test.each([
    ['2027-03-01', '2028-02-29', 'OK'],
    ['2027-03-01', '2028-03-01', 'VALIDATION'],
    ['2027-03-02', '2027-03-01', 'VALIDATION'],
    ['9999-12-31', '9999-12-31', 'VALIDATION'],
  ])('from %s to %s is %s', async (from, to, outcome) => {
    const ana = await scene.backstage.newUser();
    expect(await ana.attempt('GET /statement', { query: { from, to } })).toMatchObject({ outcome });
  });
});
