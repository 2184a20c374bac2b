import { Queries } from '../../db/queries';

export class AdministratorQueries extends Queries {
  list(): Promise<string[]> {
    return this.knex('administrators').orderBy('email').pluck('email');
  }

  /** Whether the address is an administrator's. If so, it stays one until the transaction ends. */
  async lockForShare(email: string): Promise<boolean> {
    return (await this.knex('administrators').where({ email }).forShare().first()) !== undefined;
  }

  /** False if the address was there already. */
  async insert(email: string, now: Date): Promise<boolean> {
    const inserted = await this.knex('administrators')
      .insert({ email, added_at: now })
      .onConflict()
      .ignore()
      .returning('email');
    return inserted.length > 0;
  }

  /** Their sessions go with them. False if there was no such administrator. */
  async delete(email: string): Promise<boolean> {
    return (await this.knex('administrators').where({ email }).delete()) > 0;
  }

  async insertSession(tokenHash: string, email: string, expiresAt: Date): Promise<void> {
    await this.knex('administrator_sessions').insert({
      token_hash: tokenHash,
      email,
      expires_at: expiresAt,
    });
  }

  async findBySession(tokenHash: string, now: Date): Promise<string | undefined> {
    const session = await this.knex('administrator_sessions')
      .where({ token_hash: tokenHash })
      .where('expires_at', '>', now)
      .first('email');
    return session?.email;
  }

  async deleteSession(tokenHash: string): Promise<void> {
    await this.knex('administrator_sessions').where({ token_hash: tokenHash }).delete();
  }

  async deleteExpiredSessions(email: string, now: Date): Promise<void> {
    await this.knex('administrator_sessions')
      .where({ email })
      .where('expires_at', '<=', now)
      .delete();
  }
}
