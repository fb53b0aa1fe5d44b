import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { accountStorage } from '@/services/account-storage';
import { isTemporary } from '@/services/api-client';
import { sessionState } from '@/services/session';
import { showError } from './notices';

/** Spread into a query to keep its answer across launches. Storage is small: keep such answers small. */
export const KEPT_ON_DEVICE = { meta: { keptOnDevice: true }, gcTime: Infinity } as const;

/** Change this when a kept answer changes shape. */
const CACHE_FORMAT = '1';
/** Android cannot read an AsyncStorage value back beyond 2 MB. */
const MAX_CACHE_CHARACTERS = 900_000;

export function createQueryCache(
  userId: string | undefined,
): Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'> {
  const client = new QueryClient({
    defaultOptions: {
      queries: { staleTime: 15_000, retry: (failures, error) => failures < 2 && isTemporary(error) },
      // A write that cannot wait in the outbox fails at once, and says so.
      mutations: { networkMode: 'always', onError: showError },
    },
  });
  const storage = userId === undefined ? undefined : accountStorage(userId);
  const persister = createAsyncStoragePersister({
    key: 'queries',
    retry: removeOldestQuery,
    storage: storage && {
      ...storage,
      async setItem(name, value) {
        if (value.length > MAX_CACHE_CHARACTERS) throw new Error('The query cache is too large to keep.');
        // Saves are throttled, so one may come after sign-out has cleared the account's storage.
        if (sessionState.getState().account?.id === userId) await storage.setItem(name, value);
      },
    },
  });
  return {
    client,
    persistOptions: {
      persister,
      buster: CACHE_FORMAT,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        // A failed refresh must not throw away the last good answer.
        shouldDehydrateQuery: (query) => query.meta?.keptOnDevice === true && query.state.data !== undefined,
      },
    },
  };
}

/** For a server event. A first read still under way may predate it, and invalidating alone would keep that answer. */
export function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}
