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
    const { number } = await issuer.revealCard(card.issuerRef);
    expect(number).toMatch(new RegExp(`^\\d{12}${card.last4}$`));
    const sum = [...number]
      .map(Number)
      .reduce((total, digit, at) => total + (at % 2 ? digit : DOUBLED[digit]), 0);
    expect(sum % 10).toBe(0);
  }
  await expect(issuer.revealCard('unissued')).rejects.toThrow('status 404');
});

it('settles any amount, repeats a settlement, and by default refunds what is left', async () => {
  const { control, notices } = await connectedStandIn();
  const { reference } = await control('POST /purchases', details);
  const step = async (name: string, amountMinor?: number) =>
    (await control(`POST /purchases/${reference}/${name}`, { amountMinor })).httpStatus;
  expect([await step('refund'), await step('settle', 5_000), await step('settle')]).toEqual([409, 200, 200]);
  expect([await step('void'), await step('refund', 1_000), await step('refund')]).toEqual([409, 200, 200]);
  expect(notices()).toMatchObject([
    { reference, ...details },
    { type: 'settle', reference, amountMinor: 5_000 },
    { type: 'settle', reference, amountMinor: 5_000 },
    { type: 'refund', reference, refundId: expect.any(String), amountMinor: 1_000 },
    { type: 'refund', reference, refundId: expect.any(String), amountMinor: 4_000 },
  ]);
});

it('settles in parts, also after a void, and without asking', async () => {
  const { control, notices } = await connectedStandIn();
  const { reference } = await control('POST /purchases', details);
  await control(`POST /purchases/${reference}/settle`, { settlementId: 'a', amountMinor: 1_000 });
  await control(`POST /purchases/${reference}/void`);
  await control(`POST /purchases/${reference}/settle`, { settlementId: 'a' });
  await control(`POST /purchases/${reference}/settle`, { settlementId: 'b' });
  await control('POST /purchases', { ...details, forced: true });
  expect(notices().slice(1)).toMatchObject([
    { settlementId: 'a', amountMinor: 1_000 },
    { type: 'void' },
    { settlementId: 'a', amountMinor: 1_000 },
    { settlementId: 'b', amountMinor: 3_120 },
    { type: 'settle', ...details },
  ]);
});

it('passes on a decline', async () => {
  const { control } = await connectedStandIn({ wallet: replyWith({ approved: false, reason: 'FROZEN' }) });
  expect(await control('POST /purchases', details)).toMatchObject({ approved: false, reason: 'FROZEN' });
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
