import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { Payee, Standing } from '@wallet/core/contract';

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

/** Release 1.0.0 saved payees without their standing. */
export function withStandings(saved: PersistedClient): PersistedClient {
  for (const { queryKey, state } of saved.clientState.queries) {
    if (queryKey[0] !== 'GET /payees') continue;
    for (const payee of (state.data as { items: Partial<Payee>[] }).items) payee.standing ??= NOT_LOOKED_UP;
  }
  return saved;
}
