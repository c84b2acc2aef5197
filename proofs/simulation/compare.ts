import assert from 'node:assert/strict';
import type { Transaction } from '@wallet/core/contract';
import type { ListedPayment } from '@wallet/sandbox/standIn';
import { wholeHistory } from '../support/history';
import { assertHas } from './caller';
import type { Group } from './group';
import type { Account, Row } from './model/wallet';
import type { Stage } from './stage';

type Held = Pick<Account, 'id' | 'kind' | 'balanceMinor'> & { currency: string };

const nameOf = ({ id, kind, currency }: Held): string => (kind === 'main' ? currency : `${currency} ${id}`);
const balancesOf = (accounts: Held[]): object =>
  Object.fromEntries(accounts.map((account) => [nameOf(account), account.balanceMinor]));

export async function compareBalances({ caller, wallets }: Group): Promise<void> {
  await Promise.all(
    wallets.map(async (wallet) => {
      const { items } = await caller.read(wallet, 'GET /accounts');
      const open = wallet.accounts.filter(({ deleted }) => !deleted);
      assert.deepEqual({ [wallet.email]: balancesOf(items) }, { [wallet.email]: balancesOf(open) });
      const { owedMinor, card } = wallet;
      assertHas(await caller.read(wallet, 'GET /card'), { owedMinor, ...card });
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
export async function compareHistories({ caller, wallets }: Group): Promise<void> {
  for (const wallet of wallets) {
    const shown = await wholeHistory((query) => caller.read(wallet, 'GET /transactions', { query }));
    assert.deepEqual(
      { [wallet.email]: shown.filter(isModelled).map(lineOf).sort() },
      { [wallet.email]: wallet.history.map(lineOf).sort() },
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
