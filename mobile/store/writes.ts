import type { ReplyOf, RequestOf, RouteName } from '@ospiva/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { ApiError } from '@/services/api/failure';
import type { CallOptions } from '@/services/api/transport';

import { useRuntime } from './runtime';

type Request<Name extends RouteName> = RequestOf<Name> & CallOptions;

export type Write<Name extends RouteName> = UseMutationResult<
  ReplyOf<Name>,
  Error,
  Request<Name>
> & {
  /** A try went unanswered, and none since has settled whether the server acted on it. */
  unconfirmed: boolean;
};

/**
 * One user action. Sending the same request again is a retry and carries the same idempotency key,
 * until it succeeds. Whatever the server answers, every screen's data is then out of date.
 */
export function useWrite<Name extends RouteName>(
  name: Name,
  onSuccess?: (reply: ReplyOf<Name>) => unknown,
): Write<Name> {
  const { api, queryClient } = useRuntime();
  const action = useRef<{ request: string; key: string }>(null);
  const [unconfirmed, setUnconfirmed] = useState(false);

  const settle = (): void => {
    setUnconfirmed(false);
    void queryClient.invalidateQueries();
  };

  const mutation = useMutation({
    mutationFn(request: Request<Name>) {
      const asText = JSON.stringify(request);
      if (action.current?.request !== asText)
        action.current = { request: asText, key: randomUUID() };
      return api.call(name, { idempotencyKey: action.current.key, ...request });
    },
    async onSuccess(reply) {
      action.current = null;
      await onSuccess?.(reply);
      settle();
    },
    onError(error) {
      const outcome = error instanceof ApiError && error.outcome;
      if (outcome === 'unconfirmed') setUnconfirmed(true);
      if (outcome === 'refused') settle();
    },
  });
  return { ...mutation, unconfirmed };
}
