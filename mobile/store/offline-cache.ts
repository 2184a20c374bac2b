import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import dayjs from 'dayjs';

import { STORAGE_KEYS } from '@/constants/storage';
import type { CacheStorage } from '@/services/device/types';

import type { Attempts } from './attempts';

export const HOME_KEY = ['getHome', {}] as const;

/** Spread into a query's options, it keeps the last reply on the phone. */
export const STORED_OFFLINE = { meta: { storedOffline: true }, gcTime: Infinity } as const;

/** As long as the longest stay. Home, which holds the QRs, is kept for good. */
const KEPT_DAYS = 60;

function isStored({ queryKey, meta, state }: Query): boolean {
  if (!meta?.storedOffline || state.data === undefined) return false;
  return queryKey[0] === HOME_KEY[0] || dayjs().diff(state.dataUpdatedAt, 'day') <= KEPT_DAYS;
}

/** What the phone keeps for the signed-in account: stored reads, and writes that are still open. */
export class OfflineCache {
  private readonly options: PersistQueryClientOptions;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly attempts: Attempts,
    storage: CacheStorage,
  ) {
    const key = STORAGE_KEYS.cache;
    queryClient.setQueryDefaults(HOME_KEY, STORED_OFFLINE);
    this.options = {
      queryClient,
      persister: createAsyncStoragePersister({ storage, key, throttleTime: 100 }),
      // The defaults would drop the QR after a day, or as soon as one refetch had failed.
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: isStored },
      hydrateOptions: { defaultOptions: { queries: STORED_OFFLINE } },
    };
  }

  async restore(): Promise<void> {
    // What cannot be read is done without: the server refills the cache.
    await Promise.allSettled([persistQueryClientRestore(this.options), this.attempts.restore()]);

    // Setting the data again forgets a failure that was stored along with it.
    for (const { queryKey, state } of this.queryClient.getQueryCache().getAll()) {
      this.queryClient.setQueryData(queryKey, state.data, { updatedAt: state.dataUpdatedAt });
    }
  }

  keepStored(): () => void {
    return persistQueryClientSubscribe(this.options);
  }

  async clear(): Promise<void> {
    this.queryClient.clear();
    await Promise.all([this.attempts.clear(), this.options.persister.removeClient()]);
  }
}
