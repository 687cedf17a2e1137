import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  PersistQueryClientProvider,
  type PersistedClient,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { API_SCHEMA_HASH } from '@/api/schema-hash.generated';
import { useSession } from '@/api/session';
import { usePlatform } from '@/platform/platform-context';
import { createAccountStorage, type AccountStorage } from './account-storage';
import { useConnectivity } from './connectivity';
import { createQueryClient } from './create-query-client';
import { getEarlyQueryClient } from './early-query-client';
import { refetchOnEvents } from './refetch-on-events';

const AccountStorageContext = createContext<AccountStorage | null>(null);

/** Stores the data of a query whose refetch failed without the error, which JSON cannot represent. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function createPersistOptions(
  storage: AccountStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      throttleTime: 500,
      serialize: serializeClient,
    }),
    maxAge: Infinity,
    // A response stored under another API schema may lack fields that the screens read.
    buster: API_SCHEMA_HASH,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.persist === true && query.state.data !== undefined,
    },
  };
}

/** The query cache and storage of one account. Mount it with `key={userId}`. */
export function AccountQueryProvider({
  userId,
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactNode {
  const platform = usePlatform();
  const [queryClient] = useState(() => getEarlyQueryClient() ?? createQueryClient());
  const [storage] = useState(() => createAccountStorage(platform.storage, userId));
  const [persistOptions] = useState(() => createPersistOptions(storage));

  useEffect(() => refetchOnEvents(queryClient), [queryClient]);
  useEffect(
    () => () => {
      if (useSession.getState().user?.id === userId) return;
      queryClient.clear();
      useConnectivity.setState({ syncedAt: null });
    },
    [queryClient, userId],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AccountStorageContext value={storage}>{children}</AccountStorageContext>
    </PersistQueryClientProvider>
  );
}

export function useAccountStorage(): AccountStorage {
  const storage = use(AccountStorageContext);
  if (!storage) throw new Error('useAccountStorage was called outside AccountQueryProvider');
  return storage;
}
