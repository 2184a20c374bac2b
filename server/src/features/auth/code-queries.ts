import type { Knex } from 'knex';

import type { CodeOwner, HashedCode, StoredCode } from './records';
import { Queries } from '../../db/queries';

export class CodeQueries extends Queries {
  /** A code that is too old to send again stays good until it expires. */
  async stopResendingOld({ emailHash, purpose }: CodeOwner, now: Date): Promise<void> {
    await this.knex('sign_in_codes')
      .where({ email_hash: emailHash, purpose })
      .whereNotNull('seed')
      .where((old) => old.where('resend_until', '<', now).orWhere('expires_at', '<=', now))
      .update({ seed: null });
  }

  /** Stores the code, or gives its expiry to one that can be sent again. Returns the seed in use. */
  async insertOrExtend(code: StoredCode): Promise<string> {
    const [row] = await this.knex('sign_in_codes')
      .insert({
        email_hash: code.emailHash,
        purpose: code.purpose,
        code_hash: code.codeHash,
        seed: code.seed,
        resend_until: code.resendUntil,
        expires_at: code.expiresAt,
      })
      .onConflict(this.knex.raw('(email_hash, purpose) where seed is not null'))
      .merge(['expires_at'])
      .returning('seed');
    return (row as { seed: string }).seed;
  }

  async isGood(code: HashedCode, now: Date): Promise<boolean> {
    return (await this.#good(code, now).first('code_hash')) !== undefined;
  }

  /** True for the one caller that removes the code while it is good. */
  async consume(code: HashedCode, now: Date): Promise<boolean> {
    return (await this.#good(code, now).delete()) > 0;
  }

  #good({ emailHash, purpose, codeHash }: HashedCode, now: Date): Knex.QueryBuilder {
    return this.knex('sign_in_codes')
      .where({ email_hash: emailHash, purpose, code_hash: codeHash })
      .where('expires_at', '>', now);
  }
}
