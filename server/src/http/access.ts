import type { Caller } from '@ospiva/contract';
import type { Request } from 'express';

import type { Context } from '../context';
import type { Actor } from '../features/auth/records';
import { refused } from '../refusal';
import { digest } from '../secrets';

/** Finds who holds the request's access token, and refuses anyone whom the route does not admit. */
export async function admit(
  { db, now }: Context,
  request: Request,
  admitted: readonly Caller[],
): Promise<Actor> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const actor = token && (await db.auth.findActor(digest(token), now));
  if (!actor) throw refused('not_signed_in');

  const caller = actor.user.role ?? 'new';
  if (admitted.includes(caller)) return actor;
  throw refused(caller === 'new' ? 'profile_required' : 'wrong_role');
}
