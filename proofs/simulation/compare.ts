import assert from 'node:assert/strict';
import type { Transaction } from '@wallet/core/contract';
import type { ListedPayment } from '@wallet/sandbox/standIn';
import { listEmployers } from '@wallet/server/operator';
import { wholeHistory } from '../support/history';
import { assertHas } from './caller';
import { FUNDING_MINOR, type Group } from './group';
import type { Account, Row, Wallet } from './model/wallet';
import type { Stage } from './stage';

type Held = Pick<Account, 'id' | 'kind' | 'balanceMinor'> & { currency: string };

const nameOf = ({ id, kind, currency }: Held): string => (kind === 'main' ? currency : `${currency} ${id}`);
const balancesOf = (accounts: Held[]): object =>
  Object.fromEntries(accounts.map((account) => [nameOf(account), account.balanceMinor]));

const statusesOf = (plans: { id: string; status: string }[]): object =>
  Object.fromEntries(plans.map(({ id, status }) => [id, status]));

async function compareCard({ caller }: Group, wallet: Wallet): Promise<void> {
  assertHas(await caller.read(wallet, 'GET /card'), { owedMinor: wallet.owedMinor, ...wallet.card });
}

async function comparePlans({ caller }: Group, wallet: Wallet): Promise<void> {
  assert.deepEqual(statusesOf((await caller.read(wallet, 'GET /plans')).items), statusesOf(wallet.plans));
}

export async function compareBalances(group: Group): Promise<void> {
  const { caller, wallets } = group;
  await Promise.all(
    wallets.map(async (wallet) => {
      const { items } = await caller.read(wallet, 'GET /accounts');
      const open = wallet.accounts.filter(({ deleted }) => !deleted);
      assert.deepEqual({ [wallet.email]: balancesOf(items) }, { [wallet.email]: balancesOf(open) });
      if (wallet.debts.size > 0) await compareCard(group, wallet);
      if (wallet.plans.length > 0) await comparePlans(group, wallet);
      for (const account of open) account.id ??= items.find((item) => nameOf(item) === nameOf(account))?.id;
    }),
  );
}

function lineOf(row: Row | Transaction): string {
  const refunded = 'id' in row ? row.refund?.amountMinor : row.refundedMinor;
  return `${row.type} ${row.status} ${row.currency} ${row.amountMinor}, fee ${row.feeMinor}, refund ${refunded ?? 0}`;
}

/** How a refund on the card and a collection are split into rows is left open, and the balances show their sums. */
function isModelled({ type, adjustment, debitAccountId }: Transaction): boolean {
  if (adjustment) return adjustment !== 'collection' && adjustment !== 'creditReturned';
  return type !== 'card' || debitAccountId !== undefined;
}

/** The lines of every Activity. What falls due at one moment may come in any order. */
export async function compareHistories(group: Group): Promise<void> {
  const { caller, wallets } = group;
  for (const wallet of wallets) {
    await compareCard(group, wallet);
    await comparePlans(group, wallet);
    const shown = await wholeHistory((query) => caller.read(wallet, 'GET /transactions', { query }));
    assert.deepEqual(
      { [wallet.email]: shown.filter(isModelled).map(lineOf).sort() },
      { [wallet.email]: wallet.history.map(lineOf).sort() },
    );
  }
}

/** Each employer's funding has paid the wages that stand, scheduled or credited, and nothing else. */
export async function compareFunding({ db }: Stage, groups: Group[]): Promise<void> {
  const funding = new Map((await listEmployers(db)).map(({ code, fundingMinor }) => [code, fundingMinor]));
  for (const { index, wallets } of groups) {
    const paidMinor = wallets
      .flatMap(({ wages }) => wages)
      .reduce((sum, wage) => sum + wage.amountMinor - wage.reversedMinor, 0);
    assert.equal(
      funding.get(`GROUP${index}`),
      FUNDING_MINOR - BigInt(paidMinor),
      `Funding of group ${index}`,
    );
  }
}

/** The networks took each payout once, for its amount, and took nothing else. */
export async function compareWithNetworks(stage: Stage, groups: Group[]): Promise<void> {
  const { items } = await stage.control<{ items: ListedPayment[] }>('GET /control/payments');
  const taken = new Map(
    items.map((item) => [item.reference, `${item.status} ${item.currency} ${item.amountMinor}`]),
  );
  for (const { id, atNetwork, delivers } of groups.flatMap(({ wallets }) =>
    wallets.flatMap(({ payouts }) => payouts),
  )) {
    // A cancel can get there first, and then the order is never taken.
    if (atNetwork !== 'cancelled' || taken.has(id))
      assert.equal(
        taken.get(id),
        `${atNetwork} ${delivers.currency} ${delivers.amountMinor}`,
        `Payout ${id}`,
      );
    taken.delete(id);
  }
  assert.deepEqual([...taken], []);
}
