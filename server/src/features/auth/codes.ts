import { LIMITS, type Language } from '@ospiva/contract';
import dayjs from 'dayjs';

import { codeEmail, type CodeWording } from './email';
import { codeRequestUsages, wrongTryUsages } from './limits';
import type { CodePurpose, HashedCode } from './records';
import type { Context } from '../../context';
import { ApiError, throwIfError } from '../../errors';
import { sendMail } from '../../mail/mailer';
import { codeFromSeed, digest, newToken } from '../../secrets';
import type { Stores } from '../queries';

/** However often it is sent again, a code lasts no longer than this. */
const LONGEST_MINUTES = 30;

interface CodeRequest {
  purpose: CodePurpose;
  email: string;
  language?: Language;
  wording?: CodeWording;
}

interface TypedCode {
  purpose: CodePurpose;
  email: string;
  code: string;
}

export class WrongCodeError extends ApiError {
  constructor(readonly email: string) {
    super('wrong_sign_in_code');
  }
}

function hashCode({ purpose, email, code }: TypedCode): HashedCode {
  return { purpose, emailHash: digest(email), codeHash: digest(email + code) };
}

/**
 * Asking again gives the same code more time. A new one in its place would kill the code that is
 * on its way, and one more beside it would make guessing easier.
 */
async function issueCode({ db, now }: Context, { purpose, email }: CodeRequest): Promise<string> {
  const inMinutes = (minutes: number): Date => dayjs(now).add(minutes, 'minute').toDate();
  const newSeed = newToken();
  const fresh = hashCode({ purpose, email, code: codeFromSeed(newSeed, email) });
  await db.codes.stopResendingOld(fresh, now);
  const seed = await db.codes.insertOrExtend({
    ...fresh,
    seed: newSeed,
    resendUntil: inMinutes(LONGEST_MINUTES - LIMITS.signInCodeMinutes),
    expiresAt: inMinutes(LIMITS.signInCodeMinutes),
  });
  return codeFromSeed(seed, email);
}

export async function sendCode(
  context: Context,
  request: CodeRequest,
  ipAddress: string,
): Promise<void> {
  const { purpose, email, language = 'en', wording = purpose } = request;
  const usages = codeRequestUsages(email, ipAddress);
  throwIfError(await context.rateLimiter.consume(usages));

  const code = await issueCode(context, request);
  const outcome = await sendMail(context, codeEmail(email, language, wording, code));
  if (outcome === 'rejected') throw ApiError.from({ code: 'email_rejected', field: 'email' });
  if (outcome === 'failed') {
    await context.rateLimiter.refund(usages);
    throw new ApiError('sign_in_code_not_sent');
  }
}

/** Uses a code up, or throws. Call it only inside `limitWrongTries`. */
export async function consumeCode({ codes }: Stores, typed: TypedCode, now: Date): Promise<void> {
  if (!(await codes.consume(hashCode(typed), now))) throw new WrongCodeError(typed.email);
}

/**
 * Runs `attempt` if the address has tries left. The try is counted first, so that guesses which
 * arrive together all count, and is given back unless this address's code was wrong.
 */
export async function limitWrongTries<T>(
  { rateLimiter }: Context,
  { email, ipAddress }: { email: string; ipAddress: string },
  attempt: () => Promise<T>,
): Promise<T> {
  const usages = wrongTryUsages(email, ipAddress);
  throwIfError(await rateLimiter.consume(usages));
  let wasWrong = false;
  try {
    return await attempt();
  } catch (error) {
    wasWrong = error instanceof WrongCodeError && error.email === email;
    throw error;
  } finally {
    if (!wasWrong) await rateLimiter.refund(usages);
  }
}

/** Proves that the caller reads the address's mail, or throws. */
export function redeemCode(context: Context, typed: TypedCode, ipAddress: string): Promise<void> {
  return limitWrongTries(context, { email: typed.email, ipAddress }, () =>
    consumeCode(context.db, typed, context.now),
  );
}

/** The same, but it leaves the code good, for a page that asks once more before it acts. */
export function checkCode(context: Context, typed: TypedCode, ipAddress: string): Promise<void> {
  const { db, now } = context;
  return limitWrongTries(context, { email: typed.email, ipAddress }, async () => {
    if (!(await db.codes.isGood(hashCode(typed), now))) throw new WrongCodeError(typed.email);
  });
}
