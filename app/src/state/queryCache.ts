import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import type { RouteInput, RouteName, Transaction } from '@wallet/core/contract';
import { changedByTransaction, isReadAt, type ReadPath } from './changes';

export type ReadRoute = Extract<RouteName, `GET ${string}`>;

const FRESH_FOR_MS = 10_000;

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

/**
 * Fetches again what is read at these paths, or everything. What is not on screen is only marked as old.
 * A reply already on its way may predate the change, so it is dropped.
 */
export async function refetch(queries: QueryClient, paths?: ReadPath[]): Promise<void> {
  const filter = paths && {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
      paths.some((path) => isReadAt(String(queryKey[0]), path)),
  };
  await queries.cancelQueries(filter);
  await queries.invalidateQueries(filter);
}

export function takeTransaction(queries: QueryClient, transaction: Transaction): void {
  const key = readKey('GET /transactions/{id}', { params: { id: transaction.id } });
  queries.setQueryData(key, transaction);
  void refetch(queries, changedByTransaction(transaction));
}

/** The newest copy of a transaction in any cached list, paged or not. */
export function listedTransaction(queries: QueryClient, id: string): Transaction | undefined {
  type Page = { items: Transaction[] };
  return queries
    .getQueriesData<Page | InfiniteData<Page>>({ queryKey: ['GET /transactions'] })
    .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
    .flatMap(({ items }) => items.filter((item) => item.id === id))
    .reduce<Transaction | undefined>(newerOf, undefined);
}
