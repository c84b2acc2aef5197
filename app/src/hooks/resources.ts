import type { UseQueryResult } from '@tanstack/react-query';
import type { AccountList, AppConfig, MoneyRequest, Transaction, User } from '@wallet/core/contract';
import { createContext, use } from 'react';
import { listedTransaction } from '../state/queryCache';
import { useWallet } from '../state/SessionProvider';
import type { Wording } from '../text/wording';
import { useRead } from './useRead';

interface Essentials {
  user: User;
  config: AppConfig;
  wording: Wording;
}

/** What every wallet screen needs. It is loaded, from the cache or the server, before any of them is shown. */
export const EssentialsContext = createContext<Essentials | undefined>(undefined);

function useEssentials(): Essentials {
  const essentials = use(EssentialsContext);
  if (!essentials) throw new Error('Only wallet screens have a user and currencies');
  return essentials;
}

export const useUser = (): User => useEssentials().user;
export const useConfig = (): AppConfig => useEssentials().config;
export const useWording = (): Wording => useEssentials().wording;

export function useAccounts(): UseQueryResult<AccountList> {
  return useRead('GET /accounts', {});
}

/** The balance of a currency, apart from its sub-accounts: 0 if it is not held, undefined until accounts are known. */
export function useBalanceMinor(currency: string): number | undefined {
  const accounts = useAccounts().data?.items;
  return (
    accounts &&
    (accounts.find((each) => each.kind === 'main' && each.currency === currency)?.balanceMinor ?? 0)
  );
}

/** Made and received alike. */
export function useOpenRequests(): MoneyRequest[] {
  return useRead('GET /requests', { query: { status: 'open', limit: 200 } }).data?.items ?? [];
}

/** Opens at once, also offline, from any list that holds it. */
export function useTransaction(id: string): UseQueryResult<Transaction> {
  const { queries } = useWallet();
  return useRead(
    'GET /transactions/{id}',
    { params: { id } },
    { initialData: () => listedTransaction(queries, id), initialDataUpdatedAt: 0 },
  );
}
