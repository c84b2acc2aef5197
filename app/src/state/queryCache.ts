import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import type { RouteInput, RouteName, Transaction } from '@wallet/core/contract';

export type ReadRoute = Extract<RouteName, `GET ${string}`>;

const FRESH_FOR_MS = 10_000;

/** What a movement of money can change. */
const MONEY_ROUTES: ReadRoute[] = ['GET /accounts', 'GET /transactions', 'GET /alerts', 'GET /requests'];

/** Every query's key starts with its route, which is how events and writes find it. */
export function readKey<Name extends ReadRoute>(
  name: Name,
  input: RouteInput<Name>,
): [Name, RouteInput<Name>] {
  return [name, input];
}

function newerOf(held: Transaction | undefined, arrived: Transaction): Transaction {
  return held && held.timeline.length > arrived.timeline.length ? held : arrived;
}

export function createQueryCache(): QueryClient {
  const queries = new QueryClient({
    defaultOptions: {
      // Requests go out even when the phone claims to be offline; one that succeeds corrects the claim.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: FRESH_FOR_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
    },
  });
  queries.setQueryDefaults(['GET /transactions/{id}'], {
    structuralSharing: (held, arrived) => newerOf(held as Transaction | undefined, arrived as Transaction),
  });
  return queries;
}

/** Fetches the routes again, or all of them. A reply already on its way may predate the change, so it is dropped. */
export async function refetch(queries: QueryClient, routes?: ReadRoute[]): Promise<void> {
  const filter = routes && {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => routes.includes(queryKey[0] as ReadRoute),
  };
  await queries.cancelQueries(filter);
  await queries.invalidateQueries(filter);
}

export function refetchMoney(queries: QueryClient): void {
  void refetch(queries, MONEY_ROUTES);
}

export function takeTransaction(queries: QueryClient, transaction: Transaction): void {
  queries.setQueryData(readKey('GET /transactions/{id}', { params: { id: transaction.id } }), transaction);
  void refetch(
    queries,
    transaction.type === 'bill' ? [...MONEY_ROUTES, 'GET /payees/{id}/due'] : MONEY_ROUTES,
  );
}

/** The newest copy of a transaction in any cached list, paged or not. */
export function listedTransaction(queries: QueryClient, id: string): Transaction | undefined {
  type Page = { items: Transaction[] };
  return (['GET /transactions', 'GET /alerts'] satisfies ReadRoute[])
    .flatMap((route) => queries.getQueriesData<Page | InfiniteData<Page>>({ queryKey: [route] }))
    .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
    .flatMap(({ items }) => items.filter((item) => item.id === id))
    .reduce<Transaction | undefined>(newerOf, undefined);
}
