import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { ReadRoute } from './queryCache';
import { CACHE_KEY_PREFIX } from './savedSession';

/** Change this when a cached reply's shape changes. */
const CACHE_VERSION = '1';

/** What is shown offline after a restart. Rates are never stored. */
const KEPT_ROUTES: unknown[] = [
  'GET /config',
  'GET /me',
  'GET /accounts',
  'GET /transactions',
  'GET /alerts',
  'GET /requests',
  'GET /payees',
  'GET /card',
] satisfies ReadRoute[];

/** Loads a user's cache from the phone and keeps saving it until `stop`. */
export function persistCache(
  queryClient: QueryClient,
  userId: string,
): { restored: Promise<void>; stop: () => void } {
  let stopped = false;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    // A query whose last refetch failed still holds the figures that are wanted offline.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && KEPT_ROUTES.includes(queryKey[0]),
    },
    persister: createAsyncStoragePersister({
      key: CACHE_KEY_PREFIX + userId,
      throttleTime: 250,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Saves are throttled, and a late one must not bring the cache back after Sign out.
        setItem: (key, value) => (stopped ? undefined : AsyncStorage.setItem(key, value)),
      },
    }),
  });
  return {
    restored,
    stop: () => {
      stopped = true;
      unsubscribe();
    },
  };
}
