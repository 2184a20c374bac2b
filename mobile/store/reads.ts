import type { ReplyOf, RequestOf, RouteName } from '@ospiva/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type DataTag,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useRuntime } from './runtime';

/** How often a screen that shows a QR asks whether it has been scanned. */
export const SCAN_POLL_MS = 2000;

export type ReadOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** A read's query key. It starts with the route, which is how a write names what it changes. */
export function readKey<Name extends RouteName>(
  name: Name,
  request: RequestOf<Name>,
): DataTag<QueryKey, ReplyOf<Name>> {
  return [name, request] as QueryKey as DataTag<QueryKey, ReplyOf<Name>>;
}

/** Reads a route while the screen is in front, and again each time it comes back. */
export function useRead<Name extends RouteName>(
  name: Name,
  request: RequestOf<Name>,
  options?: ReadOptions<ReplyOf<Name>>,
): UseQueryResult<ReplyOf<Name>> {
  const { api } = useRuntime();
  return useQuery<ReplyOf<Name>>({
    queryKey: readKey(name, request),
    queryFn: () => api.call(name, request),
    subscribed: useIsFocused(),
    ...options,
  });
}

type Cursored = { nextCursor: string | null };
type PagedRoute = { [Name in RouteName]: ReplyOf<Name> extends Cursored ? Name : never }[RouteName];
export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** The same for a paged route. The old rows stay while a changed search loads. */
export function usePages<Name extends PagedRoute>(
  name: Name,
  request: RequestOf<Name> & { query: object },
  options?: { enabled?: boolean } & Pick<UseQueryOptions, 'meta' | 'gcTime'>,
): Pages<ReplyOf<Name>> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: [...readKey(name, request), 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call(name, { ...request, query: { ...request.query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as Cursored).nextCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    ...options,
  });
}

export function itemsOf<Item>({ data }: Pages<{ items: Item[] }>): Item[] | undefined {
  return data?.pages.flatMap((page) => page.items);
}

function withRecord(data: unknown, record: { id: string }): unknown {
  if (Array.isArray(data)) return data.map((item) => withRecord(item, record));
  if (typeof data !== 'object' || data === null) return data;
  if ('id' in data && data.id === record.id) return { ...data, ...record };
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [name, withRecord(value, record)]),
  );
}

/** Puts a changed record wherever these reads hold it, so that no screen shows the old one again. */
export function updateRecord(
  client: QueryClient,
  reads: RouteName[],
  record: { id: string },
): void {
  for (const name of reads) {
    for (const { queryKey, state } of client.getQueryCache().findAll({ queryKey: [name] })) {
      client.setQueryData(queryKey, withRecord(state.data, record), {
        updatedAt: state.dataUpdatedAt,
      });
    }
  }
}
