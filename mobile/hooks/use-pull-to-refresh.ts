import { useState } from 'react';

/** Spins for a pull only, and not for the refetches that happen by themselves. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    // RefreshControl stops the native spinner unless this is true by its very next render.
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
