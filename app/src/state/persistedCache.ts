import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import { withNewerFields } from './olderCache';
import type { ReadRoute } from './queryCache';
import { CACHE_KEY_PREFIX } from './savedSession';

/** Changing it throws every saved cache away. For a new field, add to `withNewerFields` instead. */
const CACHE_VERSION = '1';
const SAVE_EVERY_MS = 250;

/** What is shown offline after a restart. Rates are never stored. */
const KEPT_ROUTES: unknown[] = [
  'GET /config',
  'GET /me',
  'GET /accounts',
  'GET /transactions',
  'GET /requests',
  'GET /payees',
  'GET /transfers/recipients',
  'GET /xborder/recipients',
  'GET /card',
  'GET /card/declines',
  'GET /messages',
  'GET /bills/summary',
  'GET /plans',
] satisfies ReadRoute[];

/** Loads a user's cache from the phone and keeps saving it until `stop`. */
export function persistCache(
  queryClient: QueryClient,
  userId: string,
): { restored: Promise<void>; stop: () => void } {
  const key = CACHE_KEY_PREFIX + userId;
  let latest: PersistedClient;
  let nextSave: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    nextSave = undefined;
    AsyncStorage.setItem(key, JSON.stringify(latest)).catch(() => undefined);
  }

  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    // A query whose last refetch failed still holds the figures that are wanted offline.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && KEPT_ROUTES.includes(queryKey[0]),
    },
    // The library's own persister paces itself by the wall clock, and stops saving when that is set back.
    persister: {
      persistClient(client) {
        latest = client;
        nextSave ??= setTimeout(save, SAVE_EVERY_MS);
      },
      async restoreClient() {
        const saved = await AsyncStorage.getItem(key);
        return saved ? withNewerFields(JSON.parse(saved) as PersistedClient) : undefined;
      },
      removeClient: () => AsyncStorage.removeItem(key),
    },
  });
  return {
    restored,
    stop: () => {
      unsubscribe();
      // A late save must not bring the cache back after Sign out.
      clearTimeout(nextSave);
    },
  };
}
