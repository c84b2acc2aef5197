import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import type { RouteInput, RouteReply } from '@wallet/core/contract';
import { useEffect, useLayoutEffect, useMemo, useReducer, useState } from 'react';
import { useWallet } from '../state/SessionProvider';

const PAGE_SIZE = 30;

type PagedRoute =
  'GET /transactions' | 'GET /requests' | 'GET /messages' | 'GET /cases' | 'GET /plans/{id}/runs';

export interface Pages<Item> {
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
  error: unknown;
  refetch: () => unknown;
}

/** A list read by cursor. When rows arrive, every loaded page is read again from the top, so none is skipped or repeated. */
export function usePages<Name extends PagedRoute>(
  route: Name,
  filter: RouteInput<Name>['query'],
  /** A list that is not `kept`, such as a search, is forgotten as soon as it leaves the screen. `id` is the route's own. */
  { kept = true, id }: { kept?: boolean; id?: string } = {},
): Pages<RouteReply<Name>['items'][number]> {
  const { api, queries } = useWallet();
  const filterText = JSON.stringify({ ...filter, id });
  const queryKey = useMemo(() => [route, 'paged', filterText], [route, filterText]);
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    ...(!kept && { gcTime: 0 }),
    // Not undefined, which the saved cache would give back as null.
    initialPageParam: '',
    queryFn: ({ pageParam, signal }) =>
      api.call(
        route,
        {
          params: { id },
          query: { ...filter, limit: PAGE_SIZE, cursor: pageParam || undefined },
        } as RouteInput<Name>,
        signal,
      ),
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const loaded = data?.pages.length ?? 0;

  // A next page and a refetch cancel each other, so the wish for a page is kept until the list is at rest.
  const [wanted, setWanted] = useState({ queryKey, pages: 1 });
  const loadingMore = hasNextPage && !error && wanted.queryKey === queryKey && wanted.pages > loaded;
  // A read can start and be cancelled between two renders, so `isFetching` alone does not tell when to ask again.
  const [readsEnded, countRead] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (loadingMore && !isFetching) void fetchNextPage({ cancelRefetch: false }).then(countRead);
  }, [loadingMore, isFetching, readsEnded, fetchNextPage]);

  // Only the first page outlives the screen or the app, so a long scroll is not read again at every later event.
  useLayoutEffect(() => {
    const keepFirstPage = (): void =>
      void queries.setQueryData<InfiniteData<unknown>>(
        queryKey,
        (held) =>
          held && held.pages.length > 1
            ? { pages: held.pages.slice(0, 1), pageParams: held.pageParams.slice(0, 1) }
            : undefined,
        { updatedAt: 0 },
      );
    keepFirstPage();
    return keepFirstPage;
  }, [queries, queryKey]);

  const items = useMemo(
    () => data?.pages.flatMap((page): RouteReply<Name>['items'][number][] => page.items),
    [data],
  );
  const loadMore = (): void => setWanted({ queryKey, pages: loaded + 1 });
  return { items, hasMore: hasNextPage, loadingMore, loadMore, error, refetch };
}
