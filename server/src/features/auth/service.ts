import { LIMITS, type Language } from '@ospiva/contract';
import dayjs from 'dayjs';
import { v7 as newId } from 'uuid';

import { signInLetter } from './letter';
import type { Admission } from './records';
import { openSession } from './sessions';
import type { Context } from '../../context';
import type { Stores } from '../../db/database';
import { ApiError, orNotFound, throwIfError } from '../../errors';
import { compose } from '../../mail/letter';
import { trySending } from '../../mail/mailer';
import type { Charge } from '../../quotas';
import { digest, newSignInCode } from '../../secrets';

const TRIES_PER_CODE = 5;

export async function sendSignInCode(
  context: Context,
  { email, language = 'en' }: { email: string; language?: Language },
  ipAddress: string,
): Promise<void> {
  const { db, quotas, now } = context;
  const emailHash = digest(email);
  const charges: Charge[] = [
    ['codesPerNetwork', digest(ipAddress)],
    ['codesPerAddress', emailHash],
    ['codesPerAddressDaily', emailHash],
  ];
  throwIfError(await quotas.charge(charges));

  const code = newSignInCode();
  const expiresAt = dayjs(now).add(LIMITS.signInCodeMinutes, 'minute').toDate();
  await db.auth.saveCode({ emailHash, codeHash: digest(email + code), expiresAt });
  if (!(await trySending(context, compose(email, language, signInLetter[language](code))))) {
    await quotas.refund(charges);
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
