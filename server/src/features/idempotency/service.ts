import type { IdempotencyKey } from './records';
import type { UserContext } from '../../context';
import { ApiError, orNotFound } from '../../errors';
import type { Stores } from '../queries';

/** The id of the record that was written with this key, if one was. */
export async function findEarlierWrite(
  stores: Stores,
  { userId, key, fingerprint }: IdempotencyKey,
): Promise<string | undefined> {
  const used = await stores.idempotency.find(userId, key);
  if (used && used.fingerprint !== fingerprint) throw new ApiError('idempotency_key_reused');
  return used?.recordId;
}

interface Write<T> {
  /** The record that the write creates or changes. */
  recordId: string;
  /** May return the record, which saves reading it. */
  write(stores: Stores): Promise<NoInfer<T> | void>;
  read(stores: Stores, recordId: string): Promise<T | undefined>;
}

/** Runs a write in a transaction. Repeating its key only reads what the first one wrote. */
export function writeOnce<T>(
  { db, idempotencyKey: key }: UserContext,
  { recordId, write, read }: Write<T>,
): Promise<T> {
  return db.transaction(async (stores) => {
    if (key && !(await stores.idempotency.claim(key, recordId))) {
      const earlierId = orNotFound(await findEarlierWrite(stores, key));
      return orNotFound(await read(stores, earlierId));
    }
    return (await write(stores)) ?? orNotFound(await read(stores, recordId));
  });
}
