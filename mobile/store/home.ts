import { addDays, type Day, type Home } from '@ospiva/contract';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { useNow, useServerNow } from '@/hooks/use-now';
import { agedHome } from '@/utils/ageing';

import { HOME_KEY } from './offline-cache';
import { recoveryInterval } from './query-client';
import { useRead } from './reads';
import { useRuntime } from './runtime';

/** A phone left on a counter still learns of a new day or a new invitation. */
const IDLE_POLL_MS = 60_000;

type View = Home['view'];
export type HomeOf<V extends View> = Extract<Home, { view: V }>;

function useAgeing(): (home: Home) => Home {
  const now = useServerNow(IDLE_POLL_MS);
  return (home) => (home.view === 'customer' ? agedHome(home, now) : home);
}

/** Only the signed-in role's screens are mounted, so each knows which Home it gets. */
export function useHome<V extends View = View>(pollMs = IDLE_POLL_MS): UseQueryResult<HomeOf<V>> {
  return useRead(
    'getHome',
    {},
    {
      refetchInterval: (query) => Math.min(pollMs, recoveryInterval(query) || pollMs),
      select: useAgeing(),
    },
  ) as UseQueryResult<HomeOf<V>>;
}

/** The last Home that any screen read, with no request of its own. */
export function useKnownHome<V extends View = View>(): HomeOf<V> | undefined {
  const { api } = useRuntime();
  return useQuery({
    queryKey: HOME_KEY,
    queryFn: () => api.call('getHome', {}),
    select: useAgeing(),
    enabled: false,
  }).data as HomeOf<V> | undefined;
}

/** The day at the accommodation. While Home cannot be read, it moves on with the phone's calendar. */
export function useToday(): { today: Day | undefined; home: UseQueryResult } {
  const home = useHome<'accommodation' | 'accommodationStaff'>();
  const now = useNow(IDLE_POLL_MS);
  const daysOffline = home.error
    ? dayjs(now).diff(dayjs(home.dataUpdatedAt).startOf('day'), 'day')
    : 0;
  return { today: home.data && addDays(home.data.today, daysOffline), home };
}

/** Writes a reply into the stored Home, so that it is there even if the connection drops now. */
export function updateHome<V extends View>(client: QueryClient, changes: Partial<HomeOf<V>>): void {
  client.setQueryData<Home>(HOME_KEY, (home) => home && { ...home, ...changes });
}
