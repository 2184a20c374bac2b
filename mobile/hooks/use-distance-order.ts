import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { findPosition, type PositionResult } from '@/services/location';

const POSITION_KEY = ['position'];

/** Has a `position` while the list is nearest first, and a `failure` if asking for that found none. */
export interface DistanceOrder extends PositionResult {
  locating: boolean;
  /** Switches between distance and name order, asking for the permission if need be. */
  toggle(): void;
}

/** A list starts nearest first if location is already allowed. */
export function useDistanceOrder(): DistanceOrder {
  const queryClient = useQueryClient();
  const [byName, setByName] = useState(false);
  const { data } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => findPosition('ifAllowed'),
    staleTime: 60_000,
    enabled: !byName,
    subscribed: useIsFocused(),
  });
  const asking = useMutation({
    mutationFn: () => findPosition('ask'),
    onSuccess: (result) => queryClient.setQueryData(POSITION_KEY, result),
  });

  const position = byName ? undefined : data?.position;
  return {
    position,
    failure: data?.position ? undefined : asking.data?.failure,
    locating: asking.isPending,
    toggle() {
      setByName(position !== undefined);
      if (!data?.position) asking.mutate();
    },
  };
}
