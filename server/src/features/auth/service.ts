import { LIMITS, type Language } from '@ospiva/contract';
import dayjs from 'dayjs';
import { v7 as newId } from 'uuid';

import { signInEmail } from './email';
import type { Admission } from './records';
import { openSession } from './sessions';
import type { Context } from '../../context';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { trySending } from '../../mail/mailer';
import { MINUTES_PER_DAY, type RateLimit, type Usage } from '../../rate-limits';
import { digest, newSignInCode } from '../../secrets';
import type { Stores } from '../queries';

const TRIES_PER_CODE = 5;
const CODES_PER_ADDRESS: RateLimit = {
  name: 'codesPerAddress',
  limit: 5,
  minutes: 15,
  code: 'too_many_sign_in_codes',
};
const CODES_PER_ADDRESS_DAILY: RateLimit = {
  name: 'codesPerAddressDaily',
  limit: 20,
  minutes: MINUTES_PER_DAY,
  code: 'too_many_sign_in_codes_today',
};
// High, because a coach party shares one Wi-Fi.
const CODES_PER_NETWORK: RateLimit = {
  name: 'codesPerNetwork',
  limit: 300,
  minutes: 15,
  code: 'too_many_sign_in_codes',
};

export async function sendSignInCode(
  context: Context,
  { email, language = 'en' }: { email: string; language?: Language },
  ipAddress: string,
): Promise<void> {
  const { db, rateLimiter, now } = context;
  const emailHash = digest(email);
  const usages: Usage[] = [
    [CODES_PER_NETWORK, digest(ipAddress)],
    [CODES_PER_ADDRESS, emailHash],
    [CODES_PER_ADDRESS_DAILY, emailHash],
  ];
  throwIfError(await rateLimiter.consume(usages));

  const code = newSignInCode();
  const expiresAt = dayjs(now).add(LIMITS.signInCodeMinutes, 'minute').toDate();
  await db.auth.saveCode({ emailHash, codeHash: digest(email + code), expiresAt });
  if (!(await trySending(context, signInEmail(email, language, code)))) {
    await rateLimiter.refund(usages);
    throw new ApiError('sign_in_code_not_sent');
  }
}

export async function signIn(
  { db, now }: Context,
  { email, code }: { email: string; code: string },
): Promise<Admission> {
  const emailHash = digest(email);
  // The try is spent before the code is compared, so guesses that arrive together all count.
  const codeHash = await db.auth.spendTry(emailHash, TRIES_PER_CODE, now);
  if (codeHash !== digest(email + code)) throw new ApiError('wrong_sign_in_code');

  return db.transaction(async (stores) => {
    if (!(await stores.auth.consumeCode(emailHash, codeHash)))
      throw new ApiError('wrong_sign_in_code');
    return admitAddress(stores, email, now);
  });
}

/** Opens a session for an address that has been proved, and an account if it has none. */
export async function admitAddress(stores: Stores, email: string, now: Date): Promise<Admission> {
  const userId = await stores.users.findOrCreate({ id: newId(), email, createdAt: now });
  return {
    tokens: await openSession(stores, userId, now),
    profile: orNotFound(await stores.users.findProfile(userId)),
  };
}
