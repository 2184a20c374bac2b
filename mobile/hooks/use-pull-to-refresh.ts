import { useMutation } from '@tanstack/react-query';

/** Spins for a pull only, and not for the refetches that happen by themselves. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const { isPending, mutate } = useMutation({ mutationFn: () => refetch() });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
