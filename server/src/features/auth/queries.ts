import type { Actor, RefreshState, SignInCode, TokenPair } from './records';
import { Queries, type PreparedStatement } from '../../db/queries';
import { toProfile, type ProfileRow } from '../profile/queries';

interface ActorRow extends ProfileRow {
  access_hash: string;
  session_id: string;
}

// Hand-written and prepared, because every signed-in request runs it.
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
    where token.access_hash = any(:accessHashes)
      and token.access_expires_at > :now and not account.deleted`,
};

export class AuthQueries extends Queries {
  /** Stores a code in place of any earlier one for the address. */
  async saveCode({ emailHash, codeHash, expiresAt }: SignInCode): Promise<void> {
    await this.knex('sign_in_codes')
      .insert({ email_hash: emailHash, code_hash: codeHash, expires_at: expiresAt, tries: 0 })
      .onConflict('email_hash')
      .merge();
  }

  /** Spends one try at the address's code and returns its hash, while it has tries and time left. */
  async spendTry(emailHash: string, maxTries: number, now: Date): Promise<string | undefined> {
    const [row] = await this.knex('sign_in_codes')
      .where({ email_hash: emailHash })
      .where('tries', '<', maxTries)
      .where('expires_at', '>', now)
      .increment('tries')
      .returning('code_hash');
    return row?.code_hash;
  }

  /** True for the one caller that removes the code. */
  async consumeCode(emailHash: string, codeHash: string): Promise<boolean> {
    const where = { email_hash: emailHash, code_hash: codeHash };
    return (await this.knex('sign_in_codes').where(where).delete()) > 0;
  }

  async openSession(userId: string, first: TokenPair): Promise<void> {
    const { sessionId: id, expiresAt } = first;
    await this.knex('sessions').insert({ id, user_id: userId, expires_at: expiresAt });
    await this.#insertTokens(first);
  }

  lockSession(refreshHash: string, now: Date): Promise<RefreshState | undefined> {
    return this.knex('tokens')
      .join('sessions', 'sessions.id', 'tokens.session_id')
      .where({ refresh_hash: refreshHash })
      .where('tokens.expires_at', '>', now)
      .forUpdate('sessions')
      .first({
        sessionId: 'session_id',
        parentHash: 'parent_hash',
        lastRefreshHash: 'last_refresh_hash',
      });
  }

  async extendSession(next: TokenPair): Promise<void> {
    await this.knex('sessions')
      .where({ id: next.sessionId })
      .update({ last_refresh_hash: next.parentHash, expires_at: next.expiresAt });
    await this.#insertTokens(next);
  }

  async endSession(id: string): Promise<void> {
    await this.knex('sessions').where({ id }).delete();
  }

  async endSessionsOf(userId: string): Promise<void> {
    await this.knex('sessions').where({ user_id: userId }).delete();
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
      access_expires_at: pair.accessExpiresAt,
      expires_at: pair.expiresAt,
    });
  }
}
