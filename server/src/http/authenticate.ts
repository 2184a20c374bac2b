import { can, type Permission } from '@ospiva/contract';
import DataLoader from 'dataloader';
import type { Request } from 'express';

import type { Context } from '../context';
import { ApiError } from '../errors';
import type { Actor } from '../features/auth/records';
import { digest } from '../secrets';

/** Finds who holds a request's access token, and refuses them unless they have the permission. */
type Authenticate = (request: Request, permission: Permission) => Promise<Actor>;

export function createAuthenticator(newContext: () => Context): Authenticate {
  // Requests that arrive together share one query. Nothing is cached, so a sign-out acts at once.
  const actors = new DataLoader(
    async (accessHashes: readonly string[]) => {
      const { db, now } = newContext();
      const byHash = await db.auth.findActors([...accessHashes], now);
      return accessHashes.map((hash) => byHash.get(hash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (request, permission) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token && (await actors.load(digest(token)));
    if (!actor) throw new ApiError('not_signed_in');
    if (can(actor.user, permission)) return actor;
    throw new ApiError(actor.user.role ? 'wrong_role' : 'profile_required');
  };
}
