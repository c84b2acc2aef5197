import { replyWith } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';
import { connectedStandIn } from './testing/connectedStandIn';

const details = { issuerRef: 'card-1', amountMinor: 4_120, merchant: 'Grocery store' };

it('gives a holder one card, whose number passes the Luhn check', async () => {
  const { issuer } = await connectedStandIn();
  const DOUBLED = [0, 2, 4, 6, 8, 1, 3, 5, 7, 9];
  for (const holder of 'abcdefghijklmnop') {
    const card = await issuer.linkCard(holder);
    expect(await issuer.linkCard(holder)).toEqual(card);
    const number = await issuer.revealNumber(card.issuerRef);
    expect(number).toMatch(new RegExp(`^\\d{12}${card.last4}$`));
    const sum = [...number]
      .map(Number)
      .reduce((total, digit, at) => total + (at % 2 ? digit : DOUBLED[digit]), 0);
    expect(sum % 10).toBe(0);
  }
  await expect(issuer.revealNumber('unissued')).rejects.toThrow('status 404');
});

it('settles for at most what was approved, and refunds at most what was settled', async () => {
  const { control, notices } = await connectedStandIn();
  const { approved, reference } = await control('POST /purchases', details);
  const step = async (name: string, amountMinor?: number) =>
    (await control(`POST /purchases/${reference}/${name}`, { amountMinor })).httpStatus;
  expect(approved).toBe(true);
  expect([await step('refund'), await step('settle', 4_121), await step('settle', 4_000)]).toEqual([
    409, 409, 200,
  ]);
  expect([await step('settle'), await step('settle', 3_000), await step('void')]).toEqual([200, 409, 409]);
  expect([await step('refund', 1_000), await step('refund'), await step('refund')]).toEqual([200, 200, 409]);
  expect(notices()).toEqual([
    { reference, ...details },
    { type: 'settle', reference, amountMinor: 4_000 },
    { type: 'settle', reference, amountMinor: 4_000 },
    { type: 'refund', reference, refundId: expect.any(String), amountMinor: 1_000 },
    { type: 'refund', reference, refundId: expect.any(String), amountMinor: 3_000 },
  ]);
});

it('passes on a decline, which cannot be settled', async () => {
  const { control } = await connectedStandIn({ wallet: replyWith({ approved: false, reason: 'FROZEN' }) });
  const purchase = await control('POST /purchases', details);
  expect(purchase).toMatchObject({ approved: false, reason: 'FROZEN' });
  expect((await control(`POST /purchases/${purchase.reference}/settle`)).httpStatus).toBe(409);
});

it('voids a purchase whose answer was lost', async () => {
  const { control, notices } = await connectedStandIn({
    wallet: (response, { path }) =>
      path.endsWith('authorizations') ? response.destroy() : response.end('{}'),
  });
  const { reference, ...purchase } = await control('POST /purchases', details);
  expect(purchase).toMatchObject({ approved: false, reason: 'NO_ANSWER' });
  expect(notices().at(-1)).toEqual({ type: 'void', reference });
});
