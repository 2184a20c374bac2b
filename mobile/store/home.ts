import type { Home, Role } from '@ospiva/contract';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { HOME_KEY } from './offline-cache';
import { useRead } from './reads';
import { useRuntime } from './runtime';

/** A phone left on a counter still learns of a new day or a new invitation. */
const IDLE_POLL_MS = 60_000;

type HomeOf<R extends Role> = Extract<Home, { role: R }>;

/** Only the signed-in role's screens are mounted, so each knows which Home it gets. */
export function useHome<R extends Role = Role>(pollMs = IDLE_POLL_MS): UseQueryResult<HomeOf<R>> {
  return useRead('getHome', {}, { refetchInterval: pollMs }) as UseQueryResult<HomeOf<R>>;
}

/** The last Home that any screen read, with no request of its own. */
export function useKnownHome<R extends Role = Role>(): HomeOf<R> | undefined {
  const { api } = useRuntime();
  const queryFn = (): Promise<Home> => api.call('getHome', {});
  return useQuery({ queryKey: HOME_KEY, queryFn, enabled: false }).data as HomeOf<R> | undefined;
}

/** Writes a reply into the stored Home, so that it is there even if the connection drops now. */
export function amendHome<R extends Role>(client: QueryClient, changes: Partial<HomeOf<R>>): void {
  client.setQueryData<Home>(HOME_KEY, (home) => home && { ...home, ...changes });
}
