import assert from 'node:assert/strict';
import { versionOf } from '@wallet/server/operator';
import type { Group } from '../group';
import { DAY } from '../model/calendar';
import type { Wallet } from '../model/wallet';

/** Fewer than the throttles on enrolling allow, though each be sent twice at once and count double. */
const TRIES_A_DAY = 2;

/** A coworker gives the right details, with another phone. */
async function dispute(group: Group, wallet: Wallet): Promise<void> {
  const { caller, coworker, weather, index } = group;
  group.coworkerTriedAt = group.coworkerTriedAt.filter((at) => at >= weather.now - DAY);
  if (group.coworkerTriedAt.length >= TRIES_A_DAY) return;
  group.coworkerTriedAt.push(weather.now);
  await caller.keepSignedIn(coworker);
  const body = { ...wallet.application, phone: `+1312${7_000_009 + index * 10}` };
  await caller.write(coworker, 'POST /enroll', { body }, { NOT_ELIGIBLE: true });
  wallet.claim.disputed = true;
}

/** Only the employer's pages do this, so it calls the service behind them. */
async function decide(group: Group, wallet: Wallet, action: 'keep' | 'release' | 'allow'): Promise<void> {
  const { caller, stage, clerk } = group;
  const { roster, entries } = stage.server.services.payroll;
  const [listed] = (await roster.search(clerk, wallet.employeeId, 1)).items;
  const entry = await roster.find(clerk, String(listed?.id));
  caller.note(`claim: ${action}`, wallet.email);
  assert.equal(entry.disputedAt !== null, wallet.claim.disputed ?? false);
  await entries[action](clerk, { id: entry.id, version: versionOf(entry) }, String(entry.released[0]?.id));
}

export async function manageClaims(group: Group): Promise<void> {
  const { random, caller } = group;
  const wallet = group.anyWallet();
  const { claim } = wallet;
  if (claim.released) {
    const enroll = (NOT_ELIGIBLE: boolean): Promise<unknown> =>
      caller.write(wallet, 'POST /enroll', { body: wallet.application }, { NOT_ELIGIBLE });
    if (!claim.allowed) {
      await enroll(true);
      await decide(group, wallet, 'allow');
      claim.allowed = true;
    }
    if (await enroll(false)) wallet.claim = {};
  } else if (claim.disputed) {
    const action = random.oneOf(['keep', 'release']);
    await decide(group, wallet, action);
    wallet.claim = action === 'keep' ? { kept: true } : { released: true };
  } else await dispute(group, wallet);
}
