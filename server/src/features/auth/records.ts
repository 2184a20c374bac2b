import type { SignOutReason, Tokens } from '@ospiva/contract';

import type { ProfileRecord } from '../profile/records';

/** Who is calling. */
export interface Actor extends ProfileRecord {
  sessionId: string;
}

export interface SignInResult {
  tokens: Tokens;
  profile: ProfileRecord;
}

/** What an emailed code opens: the app, the back office, or the page that deletes an account. */
export type CodePurpose = 'app' | 'office' | 'deletion';

export interface CodeOwner {
  emailHash: string;
  purpose: CodePurpose;
}

export interface HashedCode extends CodeOwner {
  codeHash: string;
}

export interface StoredCode extends HashedCode {
  seed: string;
  resendUntil: Date;
  expiresAt: Date;
}

/** An access token and the refresh token issued with it. */
export interface TokenPair {
  sessionId: string;
  accessHash: string;
  refreshHash: string;
  /** The refresh token that was exchanged for this pair; null for the pair from signing in. */
  parentHash: string | null;
  /** Of the part that all of a session's refresh tokens share. */
  familyHash: string;
  accessExpiresAt: Date;
  expiresAt: Date;
}

export interface RefreshState {
  sessionId: string;
  userId: string;
  /** Undefined for a token so old that its row has gone. */
  parentHash: string | null | undefined;
  /** The refresh token that the session exchanged last. */
  lastRefreshHash: string | null;
  endedBecause: SignOutReason | null;
}

export interface SessionRecord {
  id: string;
  deviceModel: string | null;
  expiresAt: Date;
}

/** All of a user's sessions, one of them, or all but one. */
export interface SessionFilter {
  userId: string;
  id?: string;
  exceptId?: string;
}
