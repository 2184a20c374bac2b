import { LIMITS, type Listing, type Stay } from '@ospiva/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQueries, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';

import type { ListSource } from '@/components/ui/list';
import type { ApiClient } from '@/services/api/client';

import { useKnownHome } from './home';
import { STORED_OFFLINE } from './offline-cache';
import { useRuntime } from './runtime';

/** Of each host's partners, this many have their pictures fetched ahead. Guests pay for roaming. */
const PICTURED_PARTNERS = 30;

export type Partner = Listing & { picturesStored: boolean };

export interface Partners extends ListSource {
  /** The guest's current stays, then the next one. */
  stays: Stay[];
  items: Partner[] | undefined;
}

function partnersQuery(api: ApiClient, hostId: string): FetchQueryOptions<Partner[]> {
  const query = { partnersOf: hostId, limit: LIMITS.maxPageSize };
  return {
    queryKey: ['listBusinesses', 'partners', hostId],
    async queryFn() {
      const { items } = await api.call('listBusinesses', { query });
      const pictures = items
        .slice(0, PICTURED_PARTNERS)
        .flatMap(({ coverUrl, logoUrl }) => [coverUrl, logoUrl].filter((url) => url !== null));
      if (pictures.length > 0) void Image.prefetch(pictures, 'disk');
      return items.map((item, at) => ({ ...item, picturesStored: at < PICTURED_PARTNERS }));
    },
    ...STORED_OFFLINE,
  };
}

function useStays(): { stays: Stay[]; hostIds: string[] } {
  const home = useKnownHome();
  const stays = home?.view === 'customer' ? home.activeStays.concat(home.nextStay ?? []) : [];
  return { stays, hostIds: [...new Set(stays.map((stay) => stay.accommodation.id))] };
}

function combine(results: UseQueryResult<Partner[]>[]): Omit<Partners, 'stays'> {
  const loaded = results.filter(({ data }) => data);
  const byId = new Map(loaded.flatMap(({ data = [] }) => data.map((each) => [each.id, each])));
  return {
    items: byId.size > 0 || loaded.length === results.length ? [...byId.values()] : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    isFetching: results.some(({ isFetching }) => isFetching),
    dataUpdatedAt: loaded[0]?.dataUpdatedAt ?? 0,
    refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
  };
}

/** The partners of the guest's hosts. With `refresh` off, as last stored, with no request. */
export function usePartners({ refresh = true } = {}): Partners {
  const { api } = useRuntime();
  const { stays, hostIds } = useStays();
  const queries = hostIds.map((id) => ({ ...partnersQuery(api, id), enabled: refresh }));
  return { stays, ...useQueries({ queries, combine, subscribed: useIsFocused() }) };
}

/** Stores the partners as soon as a stay is known or begins, whichever screen is in front. */
export function usePrefetchPartners(): void {
  const { api, queryClient } = useRuntime();
  const { stays, hostIds } = useStays();
  const prefetch = useEffectEvent(() => {
    for (const id of hostIds) void queryClient.prefetchQuery(partnersQuery(api, id));
  });
  const stayStates = stays.map(({ id, status }) => id + status).join();
  useEffect(() => prefetch(), [stayStates]);
}
