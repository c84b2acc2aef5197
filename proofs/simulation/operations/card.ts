import assert from 'node:assert/strict';
import { type Answer, bodyOf, signedCall } from '@wallet/testkit';
import type { Group } from '../group';
import { DAY } from '../model/wallet';

const HOLD_LASTS_MS = 7 * DAY;
const KEPT_PURCHASES = 6;

/** The simulation plays the issuer itself, so that it can repeat and contradict its own calls. */
async function asIssuer({ caller, stage, random }: Group, path: string, message: object): Promise<Answer> {
  const call = signedCall(`/hooks/issuer/${path}`, stage.standIn.providers.issuer.signingSecret, message);
  const twin = random.percent(15) ? caller.deliver(call) : undefined;
  const answer = await caller.deliver(call);
  if (twin) assert.deepEqual(await twin, answer);
  return answer;
}

export async function toggleFreeze(group: Group): Promise<void> {
  const wallet = group.anyWallet();
  wallet.frozen = group.random.percent(25);
  await group.caller.write(wallet, 'PATCH /card', { body: { status: wallet.frozen ? 'frozen' : 'active' } });
}

export async function purchase(group: Group): Promise<void> {
  const { caller, index, weather } = group;
  const wallet = group.anyWallet();
  const amountMinor = group.amountUpTo(wallet.main.balanceMinor);
  const reference = `purchase-${index}-${caller.operations}`;
  const approved = !wallet.frozen && amountMinor <= wallet.main.balanceMinor;
  const verdict = approved ? 'approved' : `declined, ${wallet.frozen ? 'frozen' : 'short of funds'}`;
  caller.note(`purchase: ${verdict}`, [wallet.email, reference, amountMinor]);
  const question = { reference, issuerRef: wallet.issuerRef, amountMinor, merchant: 'Corner shop' };
  assert.equal(
    bodyOf<{ approved: boolean }>(await asIssuer(group, 'authorizations', question)).approved,
    approved,
  );
  if (!approved) return;
  wallet.main.balanceMinor -= amountMinor;
  const row = wallet.record('card', amountMinor, 'USD', { status: 'pending' });
  group.purchases = group.purchases.filter(
    ({ row: { status } }, place, all) => status === 'pending' || place >= all.length - KEPT_PURCHASES,
  );
  group.purchases.push({ reference, wallet, row, at: weather.now, refundedMinor: 0 });
}

export async function stepPurchase(group: Group): Promise<void> {
  const { caller, random } = group;
  const bought = random.oneOf(group.purchases);
  if (!bought) return;
  const { reference, wallet, row } = bought;
  const { status } = row;
  const refundable = row.amountMinor - bought.refundedMinor;
  const usual = status === 'completed' && refundable > 0 ? 'refund' : 'settle';
  const type = random.oneOf([status === 'reversed' ? 'void' : usual, 'void']);
  const amountMinor =
    type === 'refund'
      ? random.between(1, refundable)
      : random.oneOf([row.amountMinor, random.between(1, row.amountMinor)]);
  const refundId = `refund-${group.index}-${caller.operations}`;
  caller.note(`purchase: ${status}, then ${type}`, [reference, amountMinor]);
  const answer = await asIssuer(group, 'events', { type, reference, refundId, amountMinor });
  assert.equal(answer.status, 200, answer.text);

  if (status === 'pending' && type === 'void') wallet.refund(row, wallet.main, 'reversed');
  if (status === 'pending' && type === 'settle') {
    const settledMinor = Math.min(amountMinor, row.amountMinor);
    wallet.main.balanceMinor += row.amountMinor - settledMinor;
    Object.assign(row, { status: 'completed', amountMinor: settledMinor });
  }
  if (status === 'completed' && type === 'refund') {
    bought.refundedMinor += amountMinor;
    wallet.main.balanceMinor += amountMinor;
    wallet.record('card', amountMinor, 'USD');
  }
}

export function releaseOldHolds({ purchases, weather, stage }: Group): void {
  for (const { wallet, row, at } of purchases) {
    if (row.status !== 'pending' || weather.now < at + HOLD_LASTS_MS) continue;
    wallet.refund(row, wallet.main, 'reversed');
    stage.tally.add('purchase: hold expired');
  }
}
