import type { Logger } from 'pino';

import type { Actor } from './features/auth/records';
import type { BusinessRecord } from './features/businesses/records';
import type { IdempotencyKey } from './features/idempotency/records';
import type { RedrawPicture } from './features/pictures/child-process';
import type { AdminDatabase, Database } from './features/queries';
import type { Mailer } from './mail/mailer';
import type { RateLimiter } from './rate-limits';

/** What a service works with during one request. */
export interface Context {
  db: Database;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  redrawPicture: RedrawPicture;
  log: Logger;
  publicUrl: string;
  now: Date;
}

export interface UserContext extends Context, Actor {
  /** Set on a write that came with an Idempotency-Key. */
  idempotencyKey: IdempotencyKey | null;
}

/** The caller owns this business, or works for it. */
export interface BusinessContext extends UserContext {
  business: BusinessRecord;
}

/** What an administrator's action works with, whether it comes from a page or the command. */
export interface AdminContext {
  db: AdminDatabase;
  now: Date;
  /** Their email address; null for the command. */
  administrator: string | null;
}
