import type { Payee, Standing } from '@wallet/core/contract';
import { useRead } from '../../hooks/useRead';
import { useOnline } from '../../state/connectivity';

export interface LiveStanding {
  standing: Standing;
  looking: boolean;
  /** The biller's network, or our server, did not answer. */
  failed: boolean;
  retry: () => unknown;
}

/** Asks the network about a payee. Until it answers, and whenever the list of payees is newer, the remembered standing holds. */
export function useStanding(payee: Payee): LiveStanding {
  const online = useOnline();
  const listedAt = useRead('GET /payees', {}).dataUpdatedAt;
  const lookUp = useRead('GET /payees/{id}/due', { params: { id: payee.id } }, { staleTime: 0 });
  const standing = lookUp.data && lookUp.dataUpdatedAt >= listedAt ? lookUp.data : payee.standing;
  return {
    standing,
    looking: lookUp.isFetching,
    failed: online && (lookUp.isError || standing.lookup === 'failed'),
    retry: lookUp.refetch,
  };
}
