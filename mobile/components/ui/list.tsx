import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { Button } from './button';
import { Awaiting, StaleNotice, type Source } from './load-states';
import { Message, type MessageProps } from './message';

export interface ListSource extends Source {
  hasNextPage?: boolean;
  isFetching: boolean;
  fetchNextPage?(): Promise<unknown>;
}

interface ListProps<Item> {
  source: ListSource;
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  renderItem(item: Item, previous: Item | undefined): ReactElement;
  /** What no rows mean under the present filters, when nothing is searched for. */
  empty: MessageProps;
  search?: string;
  /** A change of these, or of the search, scrolls back to the top. */
  filters?: (string | undefined)[];
  header?: ReactNode;
}

/** Every list in the app: recycled rows, paging, pull to refresh and all the states without rows. */
export function List<Item extends { id: string }>({
  source,
  items,
  renderItem,
  empty,
  search,
  filters = [],
  header,
}: ListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { error, hasNextPage, isFetching } = source;
  const list = useRef<FlashListRef<Item>>(null);
  const filter = filters.join('');
  useEffect(() => list.current?.scrollToTop(), [search, filter]);

  const loadMore = (): void => {
    if (hasNextPage && !isFetching) void source.fetchNextPage?.();
  };
  const noMatch: MessageProps = {
    icon: 'noResults',
    title: t('common.noMatch'),
    detail: t('common.noMatchHint'),
  };
  const stale = items && error;
  const more = isFetching ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  ) : (
    <Button variant="text" label={t('common.showMore')} onPress={loadMore} />
  );

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={styles.block}>{renderItem(item, items?.[index - 1])}</View>
      )}
      ListHeaderComponent={
        header || stale ? (
          <View style={styles.block}>
            {stale && <StaleNotice source={source} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        items ? <Message {...(search ? noMatch : empty)} /> : <Awaiting source={source} />
      }
      ListFooterComponent={hasNextPage ? more : null}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // Otherwise a new first row arrives out of sight, above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        padding: space.lg,
        paddingTop: space.md,
        paddingBottom: useBottomClearance(),
      }}
      {...usePullToRefresh(source.refetch)}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md, paddingBottom: space.md },
});
