import type { InputOf } from '@ospiva/contract';
import { v7 as newId } from 'uuid';

import { consumeCode, limitWrongTries } from './codes';
import type { SignInResult } from './records';
import { openSession } from './tokens';
import type { Context } from '../../context';
import { orNotFound } from '../../errors';
import type { Stores } from '../queries';

export function signIn(
  context: Context,
  { email, code, deviceModel }: InputOf<'signIn'>['body'],
  ipAddress: string,
): Promise<SignInResult> {
  const { db, now } = context;
  return limitWrongTries(context, { email, ipAddress }, () =>
    db.transaction(async (stores) => {
      await consumeCode(stores, { purpose: 'app', email, code }, now);
      return signInVerifiedEmail(stores, email, now, deviceModel);
    }),
  );
}

/** Opens a session for an address that has been proved, and an account if it has none. */
export async function signInVerifiedEmail(
  stores: Stores,
  email: string,
  now: Date,
  deviceModel?: string,
): Promise<SignInResult> {
  const userId = await stores.users.findOrCreate({ id: newId(), email, createdAt: now });
  return {
    tokens: await openSession(stores, { userId, deviceModel }, now),
    profile: orNotFound(await stores.users.findProfile(userId)),
  };
}
