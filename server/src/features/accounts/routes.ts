import type { AccountList } from '@wallet/core/contract';
import { worthAtMid } from '@wallet/core/rates';
import { groupBy } from '../../db/table';
import { type AccountRow, toAccount } from '../../ledger/accounts';
import type { Context } from '../context';
import type { LiveRates } from '../fx/liveRates';
import type { RateTable } from '../fx/rateTable';
import type { Handlers } from '../handler';

export function accountRoutes(
  { clock, currencies, accounts }: Context,
  rates: LiveRates,
): Handlers<'GET /accounts'> {
  async function totalOf(held: AccountRow[], displayCurrency: string): Promise<AccountList['total']> {
    let totalMinor = 0n;
    let table: RateTable | undefined;
    for (const [code, group] of groupBy(held, ({ currency }) => currency)) {
      const sumMinor = group.reduce((sum, { balanceMinor }) => sum + balanceMinor, 0n);
      if (code === displayCurrency || sumMinor === 0n) {
        totalMinor += sumMinor;
        continue;
      }
      table ??= await rates.withoutDelay();
      const pair = table.findPair(currencies.get(code), currencies.get(displayCurrency));
      if (!pair) return null;
      totalMinor += worthAtMid(sumMinor, pair, 'down');
    }
    return { amountMinor: Number(totalMinor), currency: displayCurrency };
  }

  function inDisplayOrder(held: AccountRow[]): AccountRow[] {
    const rank = ({ kind, currency }: AccountRow): number =>
      kind === 'main' ? currencies.all.findIndex(({ code }) => code === currency) : currencies.all.length;
    return held.toSorted((a, b) => rank(a) - rank(b) || a.id.localeCompare(b.id));
  }

  return {
    'GET /accounts': async ({ user }) => {
      const asOf = clock.now().toISOString();
      const held = await accounts.all(user.id);
      return {
        items: inDisplayOrder(held).map(toAccount),
        total: await totalOf(held, user.displayCurrency),
        asOf,
      };
    },
  };
}
