import type { Language } from '@ospiva/contract';

import { openOfficeSession } from './sessions';
import type { Context } from '../../context';
import { sendMail, type Mail } from '../../mail/mailer';
import { redeemCode, sendCode } from '../auth/codes';
import type { AdminDatabase } from '../queries';

type SignInContext = Context & { db: AdminDatabase };

/**
 * Every address meets the same limits, but only an administrator's gets the email. Nothing waits
 * for it, or the time taken and any failure would tell who the administrators are.
 */
export async function sendOfficeCode(
  context: SignInContext,
  request: { email: string; language: Language },
  ipAddress: string,
): Promise<void> {
  const isAdministrator = (await context.db.administrators.list()).includes(request.email);
  const send = async (mail: Mail): Promise<void> => {
    if (isAdministrator) void sendMail(context, mail);
  };
  await sendCode({ ...context, mailer: { send } }, { purpose: 'office', ...request }, ipAddress);
}

/** Gives the token of a new session. */
export async function signInToOffice(
  context: SignInContext,
  typed: { email: string; code: string },
  ipAddress: string,
): Promise<string> {
  await redeemCode(context, { purpose: 'office', ...typed }, ipAddress);
  return openOfficeSession(context.db, typed.email, context.now);
}
