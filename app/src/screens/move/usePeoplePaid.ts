import type { UserPaid, XBorderRecipientPaid } from '@wallet/core/contract';
import { useRead } from '../../hooks/useRead';

export function usePaidInMexico(): XBorderRecipientPaid[] {
  return useRead('GET /xborder/recipients', {}).data?.items ?? [];
}

/** Users and people in Mexico together, latest first. */
export function usePeoplePaid(): (UserPaid | XBorderRecipientPaid)[] {
  const users = useRead('GET /transfers/recipients', {}).data?.items ?? [];
  return [...users, ...usePaidInMexico()].sort((a, b) => Date.parse(b.last.at) - Date.parse(a.last.at));
}
