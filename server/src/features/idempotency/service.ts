import type { Attempt } from './records';
import type { UserContext } from '../../context';
import type { Stores } from '../../db/database';
import { ApiError, orNotFound } from '../../errors';

/** The id of the record that this attempt has already written, if it has. */
export async function earlierSuccess(
  stores: Stores,
  attempt: Attempt | null,
): Promise<string | undefined> {
  if (!attempt) return undefined;
  const success = await stores.idempotency.find(attempt);
  if (success && success.fingerprint !== attempt.fingerprint) {
    throw new ApiError('idempotency_key_reused');
  }
  return success?.recordId;
}

interface Write<T> {
  /** The record that the write creates or changes. */
  recordId: string;
  /** May return the record, which saves reading it. */
  write(stores: Stores): Promise<NoInfer<T> | void>;
  read(stores: Stores, recordId: string): Promise<T | undefined>;
}

/** Runs a write in a transaction. Repeating its attempt only reads what the first one wrote. */
export function writeOnce<T>(
  { db, attempt }: UserContext,
  { recordId, write, read }: Write<T>,
): Promise<T> {
  return db.transaction(async (stores) => {
    if (attempt && !(await stores.idempotency.claim(attempt, recordId))) {
      return orNotFound(await read(stores, orNotFound(await earlierSuccess(stores, attempt))));
    }
    return (await write(stores)) ?? orNotFound(await read(stores, recordId));
  });
}
