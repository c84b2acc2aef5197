import type { Account, Biller } from '@wallet/core/contract';
import { rateFromText, SPREAD_PERCENT, worthAtMid } from '@wallet/core/rates';
import { useAccounts, useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';

/**
 * The account that the user chose, or else a balance that can pay, the biller's own currency first since that needs
 * no exchange. Sub-accounts are savings, so the user must pick those.
 */
export function usePayingAccount(
  biller: Biller,
  chosenId: string | undefined,
  amountMinor = 1,
): Account | undefined {
  const { currencyOf } = useWording();
  const accounts = useAccounts().data?.items ?? [];
  const chosen = accounts.find(({ id }) => id === chosenId);
  const funded = accounts.filter(({ kind, balanceMinor }) => kind === 'main' && balanceMinor > 0);
  const own = funded.find(({ currency }) => currency === biller.currency);
  const others = funded.filter((account) => account !== own);
  const query = { from: biller.currency };
  const rates = useRead('GET /fx/rates', { query }, { enabled: !chosen && others.length > 1 }).data?.items;

  /** Near enough to choose by; the quote has the last word. */
  function covers({ currency, balanceMinor }: Account): boolean {
    const [from, to] = [currencyOf(biller.currency), currencyOf(currency)];
    const midRate = rates?.find((rate) => rate.to === currency)?.midRate;
    if (!from || !to || !midRate) return false;
    const worthMinor = worthAtMid(BigInt(amountMinor), { from, to, midRate: rateFromText(midRate) }, 'up');
    return worthMinor * 100n <= BigInt(balanceMinor) * BigInt(100 - SPREAD_PERCENT);
  }

  if (chosen) return chosen;
  if (own && own.balanceMinor >= amountMinor) return own;
  return others.find(covers) ?? others[0] ?? own ?? accounts[0];
}
