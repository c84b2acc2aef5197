import { assertHas } from '../caller';
import type { Group } from '../group';
import { CODES } from '../model/prices';
import type { Account, Wallet } from '../model/wallet';

const MOST_OPEN = 10;
let named = 0;

async function open({ caller, random }: Group, wallet: Wallet): Promise<void> {
  const currency = random.oneOf(['USD', random.oneOf(CODES)]);
  const full = wallet.accounts.filter(({ kind, deleted }) => kind === 'sub' && !deleted).length >= MOST_OPEN;
  const body = { name: `Savings ${(named += 1)}`, currency, goalMinor: random.oneOf([undefined, 500_00]) };
  const opened = await caller.write(wallet, 'POST /sub-accounts', { body }, { 'LIMIT subAccounts': full });
  if (opened) wallet.accounts.push({ id: opened.id, kind: 'sub', currency, balanceMinor: 0 });
}

async function move(
  group: Group,
  wallet: Wallet,
  sub: Account,
  direction: 'in' | 'out',
  all = false,
): Promise<void> {
  const available = direction === 'in' ? wallet.heldIn(sub.currency) : sub.balanceMinor;
  const amountMinor = all ? available : group.amountUpTo(available);
  const input = { params: { id: String(sub.id) }, body: { direction, amountMinor } };
  const refusals = { NOT_FOUND: sub.deleted, INSUFFICIENT_FUNDS: amountMinor > available };
  if (!(await group.caller.write(wallet, 'POST /sub-accounts/{id}/move', input, refusals))) return;
  const inward = direction === 'in' ? amountMinor : -amountMinor;
  sub.balanceMinor += inward;
  wallet.balanceIn(sub.currency).balanceMinor -= inward;
  wallet.record('internal', amountMinor, sub.currency);
}

async function remove(group: Group, wallet: Wallet, sub: Account): Promise<void> {
  if (sub.balanceMinor > 0 && group.random.percent(75)) await move(group, wallet, sub, 'out', true);
  const refusals = {
    NOT_FOUND: sub.deleted,
    BALANCE_NOT_ZERO: sub.balanceMinor > 0,
    PAYMENTS_PENDING: [...group.pendingPayouts].some(({ account }) => account === sub),
  };
  if (
    !(await group.caller.write(
      wallet,
      'DELETE /sub-accounts/{id}',
      { params: { id: String(sub.id) } },
      refusals,
    ))
  )
    return;
  wallet.accounts = wallet.accounts.filter(({ deleted }) => !deleted);
  sub.deleted = true;
}

async function rename({ caller, random }: Group, wallet: Wallet, sub: Account): Promise<void> {
  const input = { params: { id: String(sub.id) }, body: { name: `Jar ${random.digits(2)}` } };
  const renamed = await caller.write(wallet, 'PATCH /sub-accounts/{id}', input, { NOT_FOUND: sub.deleted });
  if (renamed) assertHas(renamed, { name: input.body.name, balanceMinor: sub.balanceMinor });
}

export async function manageSubAccounts(group: Group): Promise<void> {
  const wallet = group.anyWallet();
  const sub = group.random.oneOf(wallet.accounts.filter(({ kind }) => kind === 'sub'));
  if (!sub || (sub.deleted && group.random.percent(80))) return open(group, wallet);
  await group.random.weighted([
    [3, () => open(group, wallet)],
    [8, () => move(group, wallet, sub, 'in')],
    [3, () => move(group, wallet, sub, 'out')],
    [4, () => remove(group, wallet, sub)],
    [1, () => rename(group, wallet, sub)],
  ])();
}
