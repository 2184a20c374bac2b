import type { Actor, RefreshState, SignInCode, TokenPair } from './records';
import { jsonOf, Queries } from '../../db/queries';
import { PROFILE_FIELDS } from '../profile/queries';

const ACTOR = jsonOf<Actor>({
  ...PROFILE_FIELDS,
  sessionId: 's.id',
  commissionCents: '(select commission_cents from settings)',
  currency: '(select currency from settings)',
});

const FIND_ACTORS = `select (
    select ${ACTOR} from tokens t
    join sessions s on s.id = t.session_id join users u on u.id = s.user_id
    where t.access_hash = hash and t.access_expires_at > :now and not u.deleted
  ) from string_to_table(:accessHashes, ',') hash`;

const LOCK_SESSION = `select ${jsonOf<RefreshState>({
  sessionId: 's.id',
  parentHash: 't.parent_hash',
  lastRefreshHash: 's.last_refresh_hash',
})}
  from tokens t join sessions s on s.id = t.session_id
  where t.refresh_hash = :refreshHash and t.expires_at > :now
  for update of s`;

export class AuthQueries extends Queries {
  /** Stores a code in place of any earlier one for the address. */
  async saveCode({ emailHash, codeHash, expiresAt }: SignInCode): Promise<void> {
    await this.knex('sign_in_codes')
      .insert({ email_hash: emailHash, code_hash: codeHash, expires_at: expiresAt, tries: 0 })
      .onConflict('email_hash')
      .merge();
  }

  /** Spends one try at the address's code and returns its hash, while it has tries and time left. */
  spendTry(emailHash: string, maxTries: number, now: Date): Promise<string | undefined> {
    return this.first(
      `update sign_in_codes set tries = tries + 1
       where email_hash = :emailHash and tries < :maxTries and expires_at > :now
       returning code_hash`,
      { emailHash, maxTries, now },
    );
  }

  /** True for the one caller that removes the code. */
  async consumeCode(emailHash: string, codeHash: string): Promise<boolean> {
    const where = { email_hash: emailHash, code_hash: codeHash };
    return (await this.knex('sign_in_codes').where(where).delete()) > 0;
  }

  async openSession(userId: string, first: TokenPair): Promise<void> {
    const { sessionId: id, expiresAt } = first;
    await this.knex('sessions').insert({ id, user_id: userId, expires_at: expiresAt });
    await this.insertTokens(first);
  }

  lockSession(refreshHash: string, now: Date): Promise<RefreshState | undefined> {
    return this.first(LOCK_SESSION, { refreshHash, now });
  }

  async extendSession(next: TokenPair): Promise<void> {
    await this.knex('sessions')
      .where({ id: next.sessionId })
      .update({ last_refresh_hash: next.parentHash, expires_at: next.expiresAt });
    await this.insertTokens(next);
  }

  async endSession(id: string): Promise<void> {
    await this.knex('sessions').where({ id }).delete();
  }

  async endSessionsOf(userId: string): Promise<void> {
    await this.knex('sessions').where({ user_id: userId }).delete();
  }

  /** The holder of each access token, in order. */
  findActors(accessHashes: string[], now: Date): Promise<(Actor | null)[]> {
    return this.all(FIND_ACTORS, { accessHashes: accessHashes.join(), now });
  }

  private async insertTokens(pair: TokenPair): Promise<void> {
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
