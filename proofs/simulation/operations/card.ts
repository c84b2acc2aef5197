import assert from 'node:assert/strict';
import { closeCard, replaceCard } from '@wallet/server/operator';
import { type Answer, bodyOf, signedCall, until } from '@wallet/testkit';
import { assertHas } from '../caller';
import type { Group } from '../group';
import { DAY } from '../model/calendar';
import { Purchase } from '../model/card';
import type { Wallet } from '../model/wallet';

const KEPT_PURCHASES = 6;
const NEW_CARDS_A_MONTH = 3;

interface Booked {
  type: 'settle' | 'refund';
  amountMinor: number;
  settlementId?: string | undefined;
  refundId?: string;
}

const bookedFor = new WeakMap<Purchase, Booked[]>();

/** The simulation plays the issuer itself, so that it can repeat and contradict its own calls. */
async function asIssuer({ caller, stage, random }: Group, path: string, message: object): Promise<Answer> {
  const signed = { merchant: 'Corner shop', ...message };
  const call = signedCall(`/hooks/issuer/${path}`, stage.standIn.providers.issuer.signingSecret, signed);
  const twin = random.percent(15) ? caller.deliver(call) : undefined;
  const answer = await caller.deliver(call);
  if (twin) assert.deepEqual(await twin, answer);
  return answer;
}

async function report(
  group: Group,
  bought: Purchase,
  name: string,
  event: Booked | { type: 'void' },
): Promise<void> {
  const { reference, card } = bought;
  group.caller.note(`purchase: ${name}`, [bought.wallet.email, reference, event]);
  bodyOf(await asIssuer(group, 'events', { reference, issuerRef: card.issuerRef, ...event }));
}

function book(group: Group, bought: Purchase, name: string, event: Booked): Promise<void> {
  bookedFor.set(bought, [...(bookedFor.get(bought) ?? []), event]);
  return report(group, bought, name, event);
}

export async function toggleFreeze(group: Group): Promise<void> {
  const wallet = group.anyWallet();
  if (wallet.card.status === 'closed') return replace(group, wallet);
  const status = group.random.percent(25) ? 'frozen' : 'active';
  if (await group.caller.write(wallet, 'PATCH /card', { body: { status } })) wallet.card.status = status;
}

async function awaitNewCard({ caller }: Group, wallet: Wallet): Promise<void> {
  const { issuerRef } = await until('the new card is linked', async () => {
    const card = await caller.read(wallet, 'GET /card');
    return card.status === 'active' && card;
  });
  assert.notEqual(issuerRef, wallet.card.issuerRef);
  wallet.oldCard = wallet.card;
  wallet.card = { issuerRef, status: 'active' };
}

export async function replace(group: Group, wallet = group.anyWallet()): Promise<void> {
  const { caller, random, weather } = group;
  if (wallet.card.status === 'closed') {
    await caller.operate('card replace', wallet.email, (desk) => replaceCard(desk, wallet.email));
    return awaitNewCard(group, wallet);
  }
  if (random.percent(10)) {
    await caller.operate('card close', wallet.email, (desk) => closeCard(desk, wallet.email));
    wallet.card.status = 'closed';
    return;
  }
  const reply = await caller.write(wallet, 'POST /card/replace', { body: { reason: 'stolen' } });
  if (!reply) return;
  const replacing = wallet.newCardsAt.filter((at) => at > weather.now - 30 * DAY).length < NEW_CARDS_A_MONTH;
  assertHas(reply, { status: 'closed', replacing });
  wallet.card.status = 'closed';
  if (!replacing) return group.stage.tally.add('card: one new card too many');
  wallet.newCardsAt.push(weather.now);
  await awaitNewCard(group, wallet);
}

export async function purchase(group: Group): Promise<void> {
  const { caller, index, random, weather } = group;
  const wallet = group.anyWallet();
  const card = (random.percent(12) && wallet.oldCard) || wallet.card;
  const amountMinor = group.amountUpTo(wallet.main.balanceMinor);
  const reference = `purchase-${index}-${caller.operations}`;
  const bought = new Purchase(reference, wallet, card, amountMinor, weather.now);
  group.purchases = group.purchases.filter(
    ({ heldMinor, owedMinor }, place, all) =>
      heldMinor + owedMinor > 0 || place >= all.length - KEPT_PURCHASES,
  );
  group.purchases.push(bought);
  if (random.percent(10)) return settle(group, bought);

  const decline = bought.ask();
  caller.note(`purchase: ${decline ? `declined, ${decline}` : 'approved'}`, [
    wallet.email,
    reference,
    amountMinor,
  ]);
  const isApproved = async (changes: object = {}): Promise<boolean> => {
    const question = { reference, issuerRef: card.issuerRef, amountMinor, ...changes };
    return bodyOf<{ approved: boolean }>(await asIssuer(group, 'authorizations', question)).approved;
  };
  assert.equal(await isApproved(), !decline);
  if (random.percent(95)) return;
  caller.note('purchase: reference used again', reference);
  assert.equal(await isApproved({ amountMinor: amountMinor + 1 }), false);
}

async function settle(group: Group, bought: Purchase): Promise<void> {
  const { random, caller, index } = group;
  const { askedMinor, heldMinor, settledMinor, wallet } = bought;
  const isPart = settledMinor > 0 || (heldMinor > 0 && random.percent(30));
  const amountMinor = random.weighted([
    [2, heldMinor || askedMinor],
    [isPart ? 6 : 2, random.between(1, askedMinor)],
    [2, askedMinor + random.between(1, 20_00)],
    [2, heldMinor + wallet.main.balanceMinor + random.between(1, 300_00)],
  ]);
  const settlementId = isPart ? `part-${index}-${caller.operations}` : undefined;
  const shape = bought.settle(amountMinor, isPart);
  if (bought.owedMinor > 0) group.stage.tally.add('purchase: money owed');
  await book(group, bought, `settled ${shape}`, { type: 'settle', amountMinor, settlementId });
}

export async function refundPurchase(group: Group, bought: Purchase): Promise<void> {
  const { random, caller, index } = group;
  const chargedMinor = bought.settledMinor || bought.askedMinor;
  const amountMinor = random.oneOf([chargedMinor, random.between(1, chargedMinor), chargedMinor + 5_00]);
  const refundId = `refund-${index}-${caller.operations}`;
  if (bought.creditedMinor > 0) group.stage.tally.add('purchase: refunded after a credit');
  const name = bought.owedMinor > 0 ? 'refunded while owed' : 'refunded';
  bought.refund(amountMinor);
  await book(group, bought, name, { type: 'refund', amountMinor, refundId });
}

export async function stepPurchase(group: Group): Promise<void> {
  const { random } = group;
  const bought = random.oneOf(group.purchases);
  if (!bought) return;
  const booked = bookedFor.get(bought) ?? [];
  const earlier = random.oneOf(booked);
  const maySettle = booked.every(({ type, settlementId }) => type === 'refund' || settlementId);
  const voidIt = (): Promise<void> => {
    const name = bought.heldMinor > 0 ? 'voided' : 'voided too late';
    bought.release();
    return report(group, bought, name, { type: 'void' });
  };
  const repeat = async (): Promise<void> => {
    if (!earlier) return;
    const amountMinor = earlier.amountMinor + random.between(0, 1);
    await report(group, bought, 'event repeated', { ...earlier, amountMinor });
  };
  await random.weighted([
    [maySettle ? 8 : 0, () => settle(group, bought)],
    [bought.heldMinor > 0 ? 4 : 1, voidIt],
    [bought.settledMinor > 0 ? 4 : 1, () => refundPurchase(group, bought)],
    [2, repeat],
  ])();
}

export function releaseOldHolds({ purchases, weather, stage }: Group): void {
  for (const bought of purchases.filter((held) => held.hasExpired(weather.now))) {
    bought.release();
    stage.tally.add('purchase: hold expired');
  }
}
