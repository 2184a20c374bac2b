import type { Home } from '@ospiva/contract';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { HOME_KEY } from './offline-cache';
import { useRead } from './reads';
import { useRuntime } from './runtime';

/** A phone left on a counter still learns of a new day or a new invitation. */
const IDLE_POLL_MS = 60_000;

type View = Home['view'];
type HomeOf<V extends View> = Extract<Home, { view: V }>;

/** Only the signed-in role's screens are mounted, so each knows which Home it gets. */
export function useHome<V extends View = View>(pollMs = IDLE_POLL_MS): UseQueryResult<HomeOf<V>> {
  return useRead('getHome', {}, { refetchInterval: pollMs }) as UseQueryResult<HomeOf<V>>;
}

/** The last Home that any screen read, with no request of its own. */
export function useKnownHome<V extends View = View>(): HomeOf<V> | undefined {
  const { api } = useRuntime();
  const queryFn = (): Promise<Home> => api.call('getHome', {});
  return useQuery({ queryKey: HOME_KEY, queryFn, enabled: false }).data as HomeOf<V> | undefined;
}

/** Writes a reply into the stored Home, so that it is there even if the connection drops now. */
export function updateHome<V extends View>(client: QueryClient, changes: Partial<HomeOf<V>>): void {
  client.setQueryData<Home>(HOME_KEY, (home) => home && { ...home, ...changes });
}

export const amendHome = updateHome;
