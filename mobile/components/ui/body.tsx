import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { Awaiting, StaleLine, StaleNotice, type Source } from './load-states';

/** A screen's scrolling content. */
export function Body({ centered, ...props }: ScrollViewProps & { centered?: boolean }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        centered && styles.centered,
        { paddingBottom: useBottomClearance() },
      ]}
      {...props}
    />
  );
}

export function AwaitingBody({ source }: { source: Source }): ReactNode {
  return (
    <Body>
      <Awaiting source={source} />
    </Body>
  );
}

interface LoadedBodyProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Content drawn from one read, with its loading, failed and out-of-date states. */
export function LoadedBody<Data>({ query, children }: LoadedBodyProps<Data>): ReactNode {
  const pull = usePullToRefresh(query.refetch);
  return (
    <Body refreshControl={<RefreshControl {...pull} />}>
      {query.data === undefined ? (
        <Awaiting source={query} />
      ) : (
        <>
          <StaleNotice source={query} />
          {children(query.data)}
          {!query.error && <StaleLine source={query} />}
        </>
      )}
    </Body>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  centered: { justifyContent: 'center' },
});
