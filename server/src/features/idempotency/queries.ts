import type { Attempt, Success } from './records';
import { jsonOf, Queries } from '../../db/queries';

export const INSERT_KEY =
  'insert into idempotency_keys (user_id, key, fingerprint, expires_at, record_id)';

const CLAIM = `${INSERT_KEY} values (:userId, :key, :fingerprint, :expiresAt, :recordId)
  on conflict do nothing returning true`;

const FIND = `select ${jsonOf<Success>({ fingerprint: 'fingerprint', recordId: 'record_id' })}
  from idempotency_keys where user_id = :userId and key = :key`;

export class IdempotencyQueries extends Queries {
  /** Takes the key, after any transaction that holds it has ended. False if that one committed. */
  async claim(attempt: Attempt, recordId: string): Promise<boolean> {
    return (await this.first<boolean>(CLAIM, { ...attempt, recordId })) ?? false;
  }

  find({ userId, key }: Attempt): Promise<Success | undefined> {
    return this.first(FIND, { userId, key });
  }
}
