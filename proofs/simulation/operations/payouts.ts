import assert from 'node:assert/strict';
import { assertHas } from '../caller';
import type { Group } from '../group';
import type { Payout } from '../model/wallet';
import { lookUp } from './billers';

type Ending = Exclude<Payout['atNetwork'], 'unsent' | 'pending'>;

const CONTROL_FOR = { completed: 'complete', rejected: 'reject', returned: 'return' } as const;

/** A biller counts a payment for as long as it is completed. */
async function countAtBiller(group: Group, { bill, delivers }: Payout, counted: boolean): Promise<void> {
  if (!bill) return;
  if (bill.charge && counted !== (bill.counted ?? false))
    bill.charge.paidMinor += counted ? delivers.amountMinor : -delivers.amountMinor;
  bill.counted = counted;
  group.noteWhatIsDue();
  await lookUp(group, bill.account);
  group.noteWhatIsDue();
}

/** Applies the network's verdict to the model, and holds the server's record to it once the server has heard. */
export async function end(group: Group, payout: Payout, ending: Ending): Promise<void> {
  const { wallet, row, account, id } = payout;
  await group.stage.movedOn(payout, 'pending');
  if (ending === 'returned') await group.stage.movedOn(payout, 'completed');
  group.stage.tally.add(`${row.type}: ${payout.atNetwork}, then ${ending}`);
  payout.atNetwork = ending;
  group.pendingPayouts.delete(payout);
  if (ending === 'completed') row.status = 'completed';
  else wallet.refund(row, account, ending === 'returned' ? 'reversed' : 'failed');
  if (ending === 'returned' && payout.creditedMinor > 0) {
    group.stage.tally.add('payout: returned after a credit');
    wallet.credit(account, -payout.creditedMinor);
  }
  // The stand-in's reason is "account not found".
  if (ending === 'rejected' && payout.plan?.status === 'active') payout.plan.status = 'paused';
  await countAtBiller(group, payout, ending === 'completed');

  const shown = await group.caller.read(wallet, 'GET /transactions/{id}', { params: { id } });
  assert.deepEqual([shown.status, shown.refund?.amountMinor], [row.status, row.refundedMinor]);
  assert.equal(shown.failureReason === 'CANCELLED', ending === 'cancelled');
}

async function takenAsPending({ stage }: Group, payout: Payout): Promise<void> {
  await stage.movedOn(payout, 'submitting');
  payout.atNetwork = 'pending';
}

/** Follows a new payout as far as the network's present behaviour takes it. */
export async function follow(
  group: Group,
  started: Omit<Payout, 'at' | 'day' | 'atNetwork' | 'creditedMinor'>,
): Promise<void> {
  const { stage, weather, random } = group;
  const payout: Payout = {
    ...started,
    at: weather.now,
    day: weather.day,
    atNetwork: 'unsent',
    creditedMinor: 0,
  };
  payout.account.balanceMinor -= payout.row.amountMinor + payout.row.feeMinor;
  payout.wallet.payouts.push(payout);
  payout.bill?.account.payments.push(payout);
  group.pendingPayouts.add(payout);
  group.noteWhatIsDue();

  switch (weather.networks[payout.network].outcome) {
    case 'complete':
      return end(group, payout, 'completed');
    case 'reject':
      return end(group, payout, 'rejected');
    case 'hold':
      // A cancel this early races the submission.
      if (random.percent(15)) await cancel(group, payout);
      return payout.atNetwork === 'unsent' ? takenAsPending(group, payout) : undefined;
    case 'down':
      return;
    case 'silent':
      await stage.reachedNetwork(payout);
      await countAtBiller(group, payout, true);
      return afterLostReply(group, payout);
  }
}

/** The network has paid and the server does not know. Whatever the user does now, there must be no refund. */
async function afterLostReply(group: Group, payout: Payout): Promise<void> {
  const { caller, stage, random } = group;
  const { id, wallet } = payout;
  stage.tally.add('network paid, and its reply was lost');
  if (random.percent(25)) return settle(group, payout, 'returned');
  if (random.percent(40)) {
    caller.note('cancel after a lost reply', id);
    await caller.deliver({ route: 'POST /bills/{id}/cancel', params: { id }, token: wallet.token, key: id });
  }
  await stage.skipBackOff(payout);
  await end(group, payout, 'completed');
}

export async function settle(group: Group, payout: Payout, ending: keyof typeof CONTROL_FOR): Promise<void> {
  group.caller.note(`network says ${ending}`, payout.id);
  await group.stage.control(`POST /control/payments/${payout.id}/${CONTROL_FOR[ending]}`);
  if (payout.atNetwork !== ending) await end(group, payout, ending);
}

async function cancel(group: Group, payout: Payout): Promise<void> {
  const { id, wallet, row, network, atNetwork } = payout;
  const NOT_CANCELLABLE = row.status !== 'pending' && atNetwork !== 'cancelled';
  const reply = await group.caller.write(
    wallet,
    'POST /bills/{id}/cancel',
    { params: { id } },
    { NOT_CANCELLABLE },
  );
  if (!reply || row.status !== 'pending') return;
  if (group.weather.networks[network].outcome !== 'down') return end(group, payout, 'cancelled');
  payout.cancelAsked = true;
  assertHas(reply, { status: 'pending', refund: undefined });
}

function anyPayout(group: Group): Payout | undefined {
  const { random, pendingPayouts } = group;
  const pending = random.percent(60) ? random.oneOf([...pendingPayouts]) : undefined;
  return pending ?? random.oneOf(group.anyWallet().payouts.slice(-8));
}

export async function cancelPayout(group: Group): Promise<void> {
  const payout = anyPayout(group);
  if (payout) await cancel(group, payout);
}

export async function hearFromNetwork(group: Group): Promise<void> {
  const { random, caller, stage } = group;
  const payout = anyPayout(group);
  if (!payout) return;
  const { atNetwork, id } = payout;
  if (atNetwork === 'unsent') return;
  if (atNetwork === 'pending')
    return settle(group, payout, random.oneOf(['completed', 'completed', 'rejected', 'returned']));
  if (atNetwork === 'completed' && random.percent(40)) return settle(group, payout, 'returned');
  if (atNetwork !== 'cancelled' && random.percent(40)) return settle(group, payout, atNetwork);

  // A late or false notice about a payment that has ended moves no money.
  const status = random.oneOf(['pending', 'completed', 'rejected', 'cancelled']);
  caller.note('stray notice', [id, atNetwork, status]);
  await stage.control(`POST /control/payments/${id}/notice`, { status });
}

/** Once a network is back and holding, what waited for it is submitted or cancelled. */
export async function catchUp(group: Group, network: Payout['network']): Promise<void> {
  const waiting = [...group.pendingPayouts].filter(
    (payout) => payout.network === network && (payout.cancelAsked || payout.atNetwork === 'unsent'),
  );
  for (const payout of waiting) await group.stage.skipBackOff(payout);
  for (const payout of waiting)
    await (payout.cancelAsked ? end(group, payout, 'cancelled') : takenAsPending(group, payout));
}
