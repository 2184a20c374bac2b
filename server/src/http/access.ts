import type { Caller } from '@ospiva/contract';
import DataLoader from 'dataloader';
import type { Request } from 'express';

import type { Context } from '../context';
import { ApiError } from '../errors';
import type { Actor } from '../features/auth/records';
import { digest } from '../secrets';

/** Finds who holds a request's access token, and refuses anyone whom the route does not admit. */
type Gate = (request: Request, admitted: readonly Caller[]) => Promise<Actor>;

export function createGate(newContext: () => Context): Gate {
  // Requests that arrive together share one query. Nothing is cached, so a sign-out acts at once.
  const actors = new DataLoader(
    (tokens: readonly string[]) => {
      const { db, now } = newContext();
      return db.auth.findActors(tokens.map(digest), now);
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (request, admitted) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token && (await actors.load(token));
    if (!actor) throw new ApiError('not_signed_in');

    const caller = actor.user.role ?? 'new';
    if (admitted.includes(caller)) return actor;
    throw new ApiError(caller === 'new' ? 'profile_required' : 'wrong_role');
  };
}
