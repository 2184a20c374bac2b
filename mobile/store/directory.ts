import { LIMITS, type Listing, type RequestOf } from '@ospiva/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ListSource } from '@/components/ui/list';
import type { ApiClient } from '@/services/api/client';
import { findPosition, type Position } from '@/services/location';
import { nearestFirst, type Located } from '@/utils/distance';

import { useKnownHome } from './home';
import { itemsOf, usePages } from './reads';
import { useRuntime } from './runtime';

const POSITION_KEY = ['position'];
const WHOLE_DIRECTORY_FRESH_MS = 5 * 60_000;

type DirectoryQuery = RequestOf<'listBusinesses'>['query'];

export interface Whereabouts {
  position: Position | null;
  /** Asks for the permission, if need be, and finds the position. */
  locate(): void;
  locating: boolean;
  /** The user asked, and no position came. */
  unavailable: boolean;
}

export function useWhereabouts(): Whereabouts {
  const { queryClient } = useRuntime();
  const { data: position = null } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => findPosition('ifAllowed'),
    staleTime: 60_000,
    subscribed: useIsFocused(),
  });
  const asking = useMutation({
    mutationFn: () => findPosition('ask'),
    onSuccess: (found) => queryClient.setQueryData(POSITION_KEY, found),
  });
  return {
    position,
    locate: () => asking.mutate(),
    locating: asking.isPending,
    unavailable: asking.isSuccess && !position,
  };
}

async function fetchWhole(api: ApiClient, filter: DirectoryQuery): Promise<Listing[]> {
  const listings: Listing[] = [];
  let cursor: string | undefined;
  do {
    const query = { ...filter, cursor, limit: LIMITS.maxPageSize };
    const page = await api.call('listBusinesses', { query });
    listings.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return listings;
}

/**
 * By name, a page at a time. Given a position, by distance: the server is never told where the
 * guest is, so the phone fetches the whole result and sorts that.
 */
export function useDirectory(
  query: DirectoryQuery,
  position: Position | null,
): { source: ListSource; rows: Located<Listing>[] | undefined } {
  const { api } = useRuntime();
  const stayIds = useKnownHome<'customer'>()?.activeStays.map(({ id }) => id);

  const paged = usePages('listBusinesses', { query }, { enabled: !position });
  const whole = useQuery({
    queryKey: ['listBusinesses', query, 'whole', stayIds],
    queryFn: () => fetchWhole(api, query),
    enabled: position !== null,
    staleTime: WHOLE_DIRECTORY_FRESH_MS,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const sorted = useMemo(
    () => (position && whole.data ? nearestFirst(whole.data, position) : undefined),
    [whole.data, position],
  );
  return position ? { source: whole, rows: sorted } : { source: paged, rows: itemsOf(paged) };
}
