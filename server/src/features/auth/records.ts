import type { Tokens } from '@ospiva/contract';

import type { ProfileRecord } from '../profile/records';

/** Who is calling. */
export interface Actor extends ProfileRecord {
  sessionId: string;
}

export interface Admission {
  tokens: Tokens;
  profile: ProfileRecord;
}

export interface SignInCode {
  emailHash: string;
  codeHash: string;
  expiresAt: Date;
}

/** An access token and the refresh token issued with it. */
export interface TokenPair {
  sessionId: string;
  accessHash: string;
  refreshHash: string;
  /** The refresh token that was exchanged for this pair; null for the pair from signing in. */
  parentHash: string | null;
  accessExpiresAt: Date;
  expiresAt: Date;
}

export interface RefreshState {
  sessionId: string;
  parentHash: string | null;
  /** The refresh token that the session exchanged last. */
  lastRefreshHash: string | null;
}
