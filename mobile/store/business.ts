import type { Listing, Page, RouteName } from '@ospiva/contract';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/client';

import { defineWrite } from './define-write';
import { updateHome } from './home';
import { useRead } from './reads';
import { useWrite, type Write } from './use-write';

/** What every write to the owner's listing has in common. */
export const LISTING_WRITE = {
  changes: ['getHome', 'getBusiness', 'listBusinesses'] satisfies RouteName[],
  readResult: (api: ApiClient, id: string): Promise<Listing> =>
    api.call('getBusiness', { params: { id } }),
};

const updateBusiness = defineWrite({
  ...LISTING_WRITE,
  route: 'updateBusiness',
  onSuccess: (business, { queryClient }) => updateHome<'merchant'>(queryClient, { business }),
});

export function useUpdateBusiness(): Write<'updateBusiness'> {
  return useWrite(updateBusiness);
}

export function useTimeZones(q: string | undefined): UseQueryResult<Page<string>> {
  const options = {
    enabled: q !== undefined,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  };
  return useRead('listTimeZones', { query: { q } }, options);
}
