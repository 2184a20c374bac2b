import {
  failure,
  type InputOf,
  type Result,
  type SignOutReason,
  type Tokens,
} from '@ospiva/contract';
import dayjs from 'dayjs';
import { v7 as newId } from 'uuid';

import type { SessionRecord, TokenPair } from './records';
import type { Context } from '../../context';
import { unwrap } from '../../errors';
import { digest, newToken } from '../../secrets';
import type { Stores } from '../queries';

const ACCESS_MINUTES = 15;
const REFRESH_HOURS = 90 * 24;
/** More than one, for requests still under way and for refreshes whose reply was lost. */
const PAIRS_KEPT = 10;

/**
 * A refresh token is `family.secret`, and a session keeps one family. That traces a replayed token
 * to its session with no row kept for it. A token from release 1.0.0 has no family, and starts one.
 */
function familyOf(refreshToken: string): string {
  const [family = '', secret] = refreshToken.split('.');
  return secret === undefined ? digest(`family of ${refreshToken}`) : family;
}

function issueTokens(
  { family, ...origin }: Pick<TokenPair, 'sessionId' | 'parentHash'> & { family: string },
  now: Date,
): { tokens: Tokens; stored: TokenPair } {
  const tokens = { accessToken: newToken(), refreshToken: `${family}.${newToken()}` };
  const stored = {
    ...origin,
    accessHash: digest(tokens.accessToken),
    refreshHash: digest(tokens.refreshToken),
    familyHash: digest(family),
    accessExpiresAt: dayjs(now).add(ACCESS_MINUTES, 'minute').toDate(),
    expiresAt: dayjs(now).add(REFRESH_HOURS, 'hour').toDate(),
  };
  return { tokens, stored };
}

export function lastRefreshOf({ expiresAt }: SessionRecord): Date {
  return dayjs(expiresAt).subtract(REFRESH_HOURS, 'hour').toDate();
}

export async function openSession(
  stores: Stores,
  { userId, deviceModel }: { userId: string; deviceModel?: string },
  now: Date,
): Promise<Tokens> {
  const origin = { sessionId: newId(), family: newToken(), parentHash: null };
  const { tokens, stored } = issueTokens(origin, now);
  await stores.auth.openSession(userId, stored, deviceModel);
  return tokens;
}

const signedOut = (reason: SignOutReason): Result<Tokens> => failure('not_signed_in', { reason });

/**
 * A session accepts the refresh token it exchanged last, whose reply may have been lost, and that
 * token's successors. Any older one means that two parties hold the session, so it ends.
 */
export async function refreshSession(
  { db, now }: Context,
  { refreshToken, deviceModel }: InputOf<'refreshTokens'>['body'],
): Promise<Tokens> {
  const refreshHash = digest(refreshToken);
  const family = familyOf(refreshToken);
  // A refusal is returned and not thrown, since the end of a session must be committed.
  const result = await db.transaction(async ({ auth }): Promise<Result<Tokens>> => {
    const state = await auth.lockSession({ refreshHash, familyHash: digest(family) }, now);
    if (!state) return failure('not_signed_in');
    if (state.endedBecause) return signedOut(state.endedBecause);

    const { sessionId, userId, parentHash, lastRefreshHash } = state;
    if (lastRefreshHash !== refreshHash && lastRefreshHash !== parentHash) {
      await auth.endSessions({ userId, id: sessionId }, 'token_replayed');
      return signedOut('token_replayed');
    }

    const { tokens, stored } = issueTokens({ sessionId, family, parentHash: refreshHash }, now);
    await auth.extendSession(stored, deviceModel);
    await auth.keepNewestTokens(stored.familyHash, PAIRS_KEPT);
    return { value: tokens };
  });
  return unwrap(result);
}
