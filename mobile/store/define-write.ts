import type { ReplyOf, RequestOf, RouteName } from '@ospiva/contract';

import type { ApiClient } from '@/services/api/client';
import type { CallOptions } from '@/services/api/transport';

import type { Runtime } from './runtime';

export type WriteRequest<Name extends RouteName> = RequestOf<Name> & CallOptions;

/** How to find out, by reading, what became of a write whose reply was lost. */
type Recovery<Name extends RouteName> =
  | {
      /** The server has the write's idempotency key. Reads what the reply would have held. */
      readResult(
        api: ApiClient,
        recordId: string,
        request: RequestOf<Name>,
      ): Promise<ReplyOf<Name>>;
    }
  | {
      /**
       * For a route that records no key. Resolves to null if the write did not happen.
       * `false` where no read can tell, so that only a retry settles it.
       */
      verify: ((api: ApiClient, request: RequestOf<Name>) => Promise<ReplyOf<Name> | null>) | false;
    };

export type WriteDefinition<Name extends RouteName> = Recovery<NoInfer<Name>> & {
  route: Name;
  /** The reads that it puts out of date. */
  changes: RouteName[];
  /** Puts the reply into the cache or the session, whether or not a screen still waits for it. */
  onSuccess?(reply: ReplyOf<Name>, runtime: Runtime, request: RequestOf<Name>): unknown;
  /** How long it is stored on the phone, to survive a restart. */
  stored?: 'whileUnconfirmed' | 'untilDismissed';
};

export function defineWrite<Name extends RouteName>(
  definition: WriteDefinition<Name>,
): WriteDefinition<Name> {
  return definition;
}
