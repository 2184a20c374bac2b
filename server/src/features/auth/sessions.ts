import type { Tokens } from '@ospiva/contract';
import dayjs from 'dayjs';
import { v7 as newId } from 'uuid';

import type { TokenPair } from './records';
import type { Context } from '../../context';
import { ApiError } from '../../errors';
import { digest, newToken } from '../../secrets';
import type { Stores } from '../queries';

const ACCESS_MINUTES = 15;
const REFRESH_HOURS = 90 * 24;

function mint(sessionId: string, parentHash: string | null, now: Date): [Tokens, TokenPair] {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  const stored = {
    sessionId,
    parentHash,
    accessHash: digest(tokens.accessToken),
    refreshHash: digest(tokens.refreshToken),
    accessExpiresAt: dayjs(now).add(ACCESS_MINUTES, 'minute').toDate(),
    expiresAt: dayjs(now).add(REFRESH_HOURS, 'hour').toDate(),
  };
  return [tokens, stored];
}

export async function openSession(stores: Stores, userId: string, now: Date): Promise<Tokens> {
  const [tokens, stored] = mint(newId(), null, now);
  await stores.auth.openSession(userId, stored);
  return tokens;
}

/**
 * A session accepts the refresh token it exchanged last, whose reply may have been lost, and that
 * token's successors. Any older one means that two parties hold the session, so it ends.
 */
export async function refreshSession({ db, now }: Context, refreshToken: string): Promise<Tokens> {
  const refreshHash = digest(refreshToken);
  const renewed = await db.transaction(async ({ auth }) => {
    const state = await auth.lockSession(refreshHash, now);
    if (!state) return null;
    if (![refreshHash, state.parentHash].includes(state.lastRefreshHash)) {
      await auth.endSession(state.sessionId);
      return null;
    }
    const [tokens, stored] = mint(state.sessionId, refreshHash, now);
    await auth.extendSession(stored);
    return tokens;
  });
  if (!renewed) throw new ApiError('not_signed_in');
  return renewed;
}
