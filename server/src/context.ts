import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { Actor } from './features/auth/records';
import type { BusinessRecord } from './features/businesses/records';
import type { Attempt } from './features/idempotency/records';
import type { Mailer } from './mail/mailer';
import type { Quotas } from './quotas';

/** What a service works with during one request. */
export interface Context {
  db: Database;
  mailer: Mailer;
  quotas: Quotas;
  log: Logger;
  publicUrl: string;
  now: Date;
}

export interface UserContext extends Context, Actor {
  /** Set on a write that came with an Idempotency-Key. */
  attempt: Attempt | null;
}

export interface BusinessContext extends UserContext {
  business: BusinessRecord;
}
