import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { STORAGE_KEYS } from '@/constants/storage';
import type { CacheStorage } from '@/services/device/types';

export const HOME_KEY = ['getHome', {}] as const;

/** Keeps the last Home reply on the phone. It holds the profile, the stay and the voucher. */
export class OfflineCache {
  private readonly options: PersistQueryClientOptions;

  constructor(
    private readonly queryClient: QueryClient,
    storage: CacheStorage,
  ) {
    const key = STORAGE_KEYS.cache;
    queryClient.setQueryDefaults(HOME_KEY, { gcTime: Infinity });
    this.options = {
      queryClient,
      persister: createAsyncStoragePersister({ storage, key, throttleTime: 100 }),
      // The defaults would drop the QR after a day, or as soon as one refetch had failed.
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) =>
          queryKey[0] === HOME_KEY[0] && state.data !== undefined,
      },
    };
  }

  async restore(): Promise<void> {
    // An unreadable cache has been removed by the time this fails, and the server refills it.
    await persistQueryClientRestore(this.options).catch(() => undefined);

    // Setting the data again forgets a failure that was stored along with it.
    const home = this.queryClient.getQueryState(HOME_KEY);
    if (home) this.queryClient.setQueryData(HOME_KEY, home.data, { updatedAt: home.dataUpdatedAt });
  }

  keepStored(): () => void {
    return persistQueryClientSubscribe(this.options);
  }

  async clear(): Promise<void> {
    this.queryClient.clear();
    await this.options.persister.removeClient();
  }
}
