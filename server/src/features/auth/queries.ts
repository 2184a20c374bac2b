import type { SignOutReason } from '@ospiva/contract';

import type { Actor, RefreshState, SessionFilter, SessionRecord, TokenPair } from './records';
import { Queries, type PreparedStatement } from '../../db/queries';
import { toProfile, type ProfileRow } from '../profile/queries';

interface ActorRow extends ProfileRow {
  access_hash: string;
  session_id: string;
}

// Hand-written and prepared, because every signed-in request runs it. The subquery hides the
// array's length, for which PostgreSQL would plan the statement afresh on every call.
const FIND_ACTORS: PreparedStatement = {
  name: 'find-actors',
  sql: `
    select token.access_hash, token.session_id,
      to_json(account) as account, to_json(business) as business
    from tokens token
    join sessions session on session.id = token.session_id
    join users account on account.id = session.user_id
    left join businesses business
      on business.owner_id = account.id or business.id = account.employer_id
    where token.access_hash = any(array(select unnest(cast(:accessHashes as text[]))))
      and token.access_expires_at > :now and session.ended_because is null
      and not account.deleted`,
};

export class AuthQueries extends Queries {
  async openSession(userId: string, first: TokenPair, deviceModel?: string): Promise<void> {
    await this.knex('sessions').insert({
      id: first.sessionId,
      user_id: userId,
      device_model: deviceModel,
      expires_at: first.expiresAt,
    });
    await this.#insertTokens(first);
  }

  /** The session that issued a refresh token, found by the token's family once its row has gone. */
  async lockSession(
    { refreshHash, familyHash }: Pick<TokenPair, 'refreshHash' | 'familyHash'>,
    now: Date,
  ): Promise<RefreshState | undefined> {
    const token = await this.knex('tokens').where({ refresh_hash: refreshHash }).first();
    const relative =
      token ?? (await this.knex('tokens').where({ family_hash: familyHash }).first());
    if (!relative) return undefined;

    const session = await this.knex('sessions')
      .where({ id: relative.session_id })
      .where('expires_at', '>', now)
      .forUpdate()
      .first();
    return (
      session && {
        sessionId: session.id,
        userId: session.user_id,
        parentHash: token?.parent_hash,
        lastRefreshHash: session.last_refresh_hash,
        endedBecause: session.ended_because,
      }
    );
  }

  async extendSession(next: TokenPair, deviceModel?: string): Promise<void> {
    await this.knex('sessions').where({ id: next.sessionId }).update({
      last_refresh_hash: next.parentHash,
      device_model: deviceModel,
      expires_at: next.expiresAt,
    });
    await this.#insertTokens(next);
  }

  async keepNewestTokens(familyHash: string, count: number): Promise<void> {
    const older = this.knex('tokens')
      .select('refresh_hash')
      .where({ family_hash: familyHash })
      .orderBy('position', 'desc')
      .offset(count);
    await this.knex('tokens').whereIn('refresh_hash', older).delete();
  }

  /** The user's open sessions, the most recently renewed first. */
  async listSessions(userId: string, now: Date): Promise<SessionRecord[]> {
    const rows = await this.knex('sessions')
      .where({ user_id: userId, ended_because: null })
      .where('expires_at', '>', now)
      .orderBy('expires_at', 'desc')
      .orderBy('id', 'desc');
    return rows.map((row) => ({
      id: row.id,
      deviceModel: row.device_model,
      expiresAt: new Date(row.expires_at),
    }));
  }

  async deleteSession(id: string): Promise<void> {
    await this.knex('sessions').where({ id }).delete();
  }

  /** Ends the open sessions that match, and counts them. */
  async endSessions(
    { id, userId, exceptId }: SessionFilter,
    reason: SignOutReason,
  ): Promise<number> {
    const sessions = this.knex('sessions').where({ ended_because: null, user_id: userId });
    if (id) sessions.where({ id });
    if (exceptId) sessions.whereNot({ id: exceptId });
    return sessions.update({ ended_because: reason, device_model: null });
  }

  /** The holders of those access tokens that are good, by the token's hash. */
  async findActors(accessHashes: string[], now: Date): Promise<Map<string, Actor>> {
    const rows = await this.run<ActorRow>(FIND_ACTORS, { accessHashes, now });
    return new Map(
      rows.map((row) => [row.access_hash, { sessionId: row.session_id, ...toProfile(row) }]),
    );
  }

  async #insertTokens(pair: TokenPair): Promise<void> {
    await this.knex('tokens').insert({
      session_id: pair.sessionId,
      access_hash: pair.accessHash,
      refresh_hash: pair.refreshHash,
      parent_hash: pair.parentHash,
      family_hash: pair.familyHash,
      access_expires_at: pair.accessExpiresAt,
      expires_at: pair.expiresAt,
    });
  }
}
