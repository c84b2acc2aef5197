import { useIsFocused } from '@react-navigation/native';
import type { LiveRate } from '@wallet/core/contract';
import { QUOTE_LIFETIME_MS } from '@wallet/core/rates';
import { useOnline } from '../state/connectivity';
import { useRead } from './useRead';

/** No event says that rates are back, so whatever lacks one asks this often. */
export const RATES_BACK_CHECK_MS = 5_000;
const RENEW_EVERY_MS = { live: 20_000, down: RATES_BACK_CHECK_MS };

export interface RateNow {
  status: 'loading' | 'live' | 'down' | 'offline';
  /** Only while `live`. */
  rate?: LiveRate & { at: string };
  retry: () => void;
}

/** The user's rate, to look at. It is renewed while the screen is in view, and is never older than a quote can be. */
export function useRate(from: string, to: string): RateNow {
  const online = useOnline();
  const { data, isError, isStale, refetch } = useRead(
    'GET /fx/rates',
    { query: { from } },
    {
      subscribed: useIsFocused() && online,
      staleTime: QUOTE_LIFETIME_MS,
      refetchInterval: ({ state }) =>
        RENEW_EVERY_MS[!state.error && state.data?.items.some((item) => item.to === to) ? 'live' : 'down'],
    },
  );
  const retry = (): void => void refetch();
  if (!online) return { status: 'offline', retry };
  if (isError) return { status: 'down', retry };
  if (!data || isStale) return { status: 'loading', retry };
  const rate = data.items.find((item) => item.to === to);
  return rate ? { status: 'live', rate: { ...rate, at: data.asOf }, retry } : { status: 'down', retry };
}
