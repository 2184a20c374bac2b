/** One user action, however many times its request is sent. */
export interface Attempt {
  userId: string;
  key: string;
  /** A hash of the route and its input. */
  fingerprint: string;
  expiresAt: Date;
}

/** An attempt that succeeded. It holds an id and no reply, so it outlives no deleted name. */
export interface Success {
  fingerprint: string;
  recordId: string;
}
