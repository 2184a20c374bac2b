/** One user action, however many times its request is sent. */
export interface IdempotencyKey {
  userId: string;
  key: string;
  /** A hash of the route and its input. */
  fingerprint: string;
  expiresAt: Date;
}

/** A key whose write succeeded. It holds an id and no reply, so it outlives no deleted name. */
export interface UsedKey {
  fingerprint: string;
  recordId: string;
}
