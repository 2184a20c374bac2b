import { ROUTES } from '@ospiva/contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, failedWith } from '@/services/api/failure';

import type { Attempts } from './attempts';

const RECOVERY_POLL_MS = 10_000;

/** A read rides out a restart of the server. Any other failure is shown at once. */
function retry(retries: number, error: Error): boolean {
  return retries < 1 && failedWith(error, 'service_unavailable');
}

/** The phone is not told when dead Wi-Fi or the server comes back, so a failed read keeps trying. */
export function recoveryInterval({
  state: { error },
}: {
  state: { error: Error | null };
}): number | false {
  return error instanceof ApiError && error.outcome !== 'refused' && RECOVERY_POLL_MS;
}

export function createQueryClient(attempts: Attempts): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onSuccess(_data, { queryKey }) {
        if (String(queryKey[0]) in ROUTES) attempts.onReconnect();
      },
      // A record that has gone takes its data with it, so that no screen offers to act on it.
      onError(error, query) {
        if (failedWith(error, 'not_found')) query.setState({ data: undefined });
      },
    }),
    // In its default network mode, react-query would hold an offline action and send it later.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry,
        refetchOnReconnect: true,
        refetchInterval: recoveryInterval,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
