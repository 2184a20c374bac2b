import {
  businessSearchText,
  hasSearchWords,
  searchWords,
  type BusinessRole,
  type Category,
  type Listing,
  type ReplyOf,
} from '@ospiva/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ListSource } from '@/components/ui/list';
import type { ApiClient } from '@/services/api/client';
import { failedWith, localFailure } from '@/services/api/failure';
import type { Position } from '@/services/location';
import {
  listingRow,
  nearbyPartnerRow,
  placeRow,
  type BusinessRef,
  type DirectoryRow,
} from '@/utils/directory-rows';
import { nearestFirst, type Located } from '@/utils/distance';

import { usePartners, type Partner, type Partners } from './partners';
import { itemsOf, readKey, usePages } from './reads';
import { useRuntime } from './runtime';

interface DirectoryFilter {
  type: BusinessRole | undefined;
  q: string | undefined;
  category: Category | undefined;
  partnersOnly: boolean;
  /** Sorts nearest first. It is never sent. */
  position: Position | undefined;
}

interface Directory {
  source: ListSource;
  rows: Located<DirectoryRow>[] | undefined;
  /** The server could not be read, so the rows are only those of the stored partners. */
  partial?: boolean;
}

/** Everything that matches, in brief. It is downloaded again only if it has changed. */
function usePlaces(
  { type, q }: DirectoryFilter,
  enabled: boolean,
): UseQueryResult<ReplyOf<'listPlaces'>> {
  const { api, queryClient } = useRuntime();
  const queryKey = readKey('listPlaces', { query: { type, q } });
  return useQuery({
    queryKey,
    async queryFn({ signal }) {
      const held = queryClient.getQueryData(queryKey);
      const query = { type, q, version: held?.version };
      const { version, items } = await api.call('listPlaces', { query, signal });
      return { version, items: items ?? held?.items ?? null };
    },
    placeholderData: keepPreviousData,
    // Unsubscribing, unlike disabling, also drops a download that is under way.
    subscribed: useIsFocused() && enabled,
    enabled,
  });
}

function partnerRows(
  partners: Partner[],
  { type, q = '', category, position }: DirectoryFilter,
): Located<DirectoryRow>[] {
  const words = searchWords(q);
  const matching = partners.filter(
    (partner) =>
      partner.type === (type ?? partner.type) &&
      partner.category === (category ?? partner.category) &&
      (!q || hasSearchWords(businessSearchText(partner), words)),
  );
  return position
    ? nearestFirst(matching.map(nearbyPartnerRow), position)
    : matching.map(listingRow);
}

export function useDirectory(filter: DirectoryFilter, partners: Partners): Directory {
  const { type, q, category, partnersOnly, position } = filter;
  const query = { type, q, category };
  const pages = usePages('listBusinesses', { query }, { enabled: !partnersOnly && !position });
  const places = usePlaces(filter, !partnersOnly && position !== undefined);

  const everyPlace = places.data?.items;
  const nearest = useMemo(() => {
    if (!position || !everyPlace) return undefined;
    const known = new Map(partners.items?.map((each) => [each.number, nearbyPartnerRow(each)]));
    const rows = everyPlace.map((place) => placeRow(place, known));
    return nearestFirst(
      category ? rows.filter((row) => row.category === category) : rows,
      position,
    );
  }, [everyPlace, partners.items, category, position]);

  if (partnersOnly) {
    return { source: partners, rows: partners.items && partnerRows(partners.items, filter) };
  }
  const source = position ? places : pages;
  const rows = position ? nearest : itemsOf(pages)?.map(listingRow);
  const stored = !rows && source.error ? partnerRows(partners.items ?? [], filter) : [];
  return stored.length > 0 ? { source, rows: stored, partial: true } : { source, rows };
}

async function readBusiness(api: ApiClient, business: BusinessRef): Promise<Listing> {
  if ('id' in business) return api.call('getBusiness', { params: business });
  const [listing] = (await api.call('listBusinesses', { query: business })).items;
  if (!listing) throw localFailure('not_found', 'refused');
  return listing;
}

/** A business's page. A partner's opens at once, and offline, from what is stored. */
export function useBusiness(business: BusinessRef): UseQueryResult<Listing> {
  const { api } = useRuntime();
  const { items, dataUpdatedAt } = usePartners({ refresh: false });
  const query = useQuery({
    queryKey: ['getBusiness', { params: business }],
    queryFn: () => readBusiness(api, business),
    subscribed: useIsFocused(),
  });
  const stored = items?.find(({ id }) => 'id' in business && id === business.id);
  const isNewer = dataUpdatedAt > query.dataUpdatedAt && !failedWith(query.error, 'not_found');
  return stored && isNewer
    ? ({ ...query, data: stored, dataUpdatedAt } as UseQueryResult<Listing>)
    : query;
}
