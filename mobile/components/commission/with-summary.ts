import type { UseQueryResult } from '@tanstack/react-query';

import type { ListSource } from '@/components/ui';

/** A list under a summary that is read apart: they fail, and are refreshed, as one. */
export function withSummary(list: ListSource, summary: UseQueryResult): ListSource {
  return {
    ...list,
    error: summary.error ?? list.error,
    dataUpdatedAt: Math.min(summary.dataUpdatedAt, list.dataUpdatedAt),
    refetch: () => Promise.all([summary.refetch(), list.refetch()]),
  };
}
