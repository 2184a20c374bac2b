import type { IdempotencyKey, UsedKey } from './records';
import { Queries, type PreparedStatement } from '../../db/queries';

/** Names the advisory lock that every write takes before it stores this key. */
export function keyLockName({ userId, key }: IdempotencyKey): string {
  return `${userId} ${key}`;
}

// Hand-written, to lock and insert in the one round trip that every write begins with.
const CLAIM: PreparedStatement = {
  name: 'claim-idempotency-key',
  sql: `
    insert into idempotency_keys (user_id, key, fingerprint, expires_at, record_id)
    select :userId, :key, :fingerprint, :expiresAt, :recordId
    from pg_advisory_xact_lock(hashtextextended(:keyLock, 0))
    on conflict do nothing
    returning record_id`,
};

export class IdempotencyQueries extends Queries {
  /** Takes the key, after any transaction that holds it has ended. False if that one committed. */
  async claim(key: IdempotencyKey, recordId: string): Promise<boolean> {
    return (await this.run(CLAIM, { keyLock: keyLockName(key), recordId, ...key })).length > 0;
  }

  async find(userId: string, key: string): Promise<UsedKey | undefined> {
    const row = await this.knex('idempotency_keys').where({ user_id: userId, key }).first();
    return row && { fingerprint: row.fingerprint, recordId: row.record_id };
  }
}
