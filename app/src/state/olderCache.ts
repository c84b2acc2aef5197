import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { Card, Payee, Standing, User } from '@wallet/core/contract';

const NOT_LOOKED_UP: Standing = {
  state: 'unknown',
  lookup: 'unknown',
  due: null,
  leftMinor: null,
  onItsWayMinor: 0,
  cancellingMinor: 0,
  paidMinor: 0,
  recentBillsMinor: [],
};

/** What release 1.0.0 did not save, as it was true then. */
const COMPLETE: Partial<Record<string, (saved: never) => unknown>> = {
  'GET /me': (user: Partial<User>) => ({
    mailMoneyIn: true,
    mailReminders: true,
    walletStatus: 'open',
    ...user,
  }),
  'GET /card': (card: Partial<Card>) => ({ replacing: false, owedMinor: 0, ...card }),
  'GET /payees': ({ items }: { items: Partial<Payee>[] }) => ({
    items: items.map((payee) => ({ standing: NOT_LOOKED_UP, ...payee })),
  }),
};

/** Gives an older release's records the fields that screens now count on, so that they open offline too. */
export function withNewerFields(saved: PersistedClient): PersistedClient {
  for (const { queryKey, state } of saved.clientState.queries)
    state.data = COMPLETE[String(queryKey[0])]?.(state.data as never) ?? state.data;
  return saved;
}
