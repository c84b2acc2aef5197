import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { RouteInput, RouteReply } from '@wallet/core/contract';
import { readKey, type ReadRoute } from '../state/queryCache';
import { useWallet } from '../state/SessionProvider';

/** A GET route as a cached query that follows events, reconnects and writes. */
export function useRead<Name extends ReadRoute>(
  name: Name,
  input: RouteInput<Name>,
  options?: Omit<UseQueryOptions<RouteReply<Name>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<RouteReply<Name>> {
  const { api } = useWallet();
  return useQuery({
    queryKey: readKey(name, input),
    queryFn: ({ signal }) => api.call(name, input, signal),
    ...options,
  });
}
