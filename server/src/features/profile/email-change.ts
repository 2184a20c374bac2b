import type { InputOf } from '@ospiva/contract';

import { eraseUser } from './deletion';
import { addressChangedEmail } from './email';
import type { ProfileRecord, UserRecord } from './records';
import { writeProfile } from './service';
import type { AdminContext, Context, UserContext } from '../../context';
import { ApiError } from '../../errors';
import { sendMail } from '../../mail/mailer';
import { recordAction } from '../audit/service';
import { consumeCode, limitWrongTries, WrongCodeError } from '../auth/codes';
import type { Stores } from '../queries';
import { rememberSuspensionOf } from '../suspensions/service';

type EmailChange = InputOf<'changeEmail'>['body'];

async function lockByEmail({ users }: Stores, email: string): Promise<UserRecord | undefined> {
  const profile = await users.findByEmail(email);
  const user = profile && (await users.lockForUpdate(profile.user.id));
  return user?.email === email ? user : undefined;
}

function assertDifferent(user: UserRecord, email: string): void {
  if (user.email === email) throw ApiError.from({ code: 'email_unchanged', field: 'email' });
}

/** Signing in and never choosing a role does not make an account, or hold its address. */
async function eraseUnfinishedSignUp(stores: Stores, email: string): Promise<void> {
  // Real accounts are left unlocked: two that asked for each other's address would deadlock.
  if ((await stores.users.findByEmail(email))?.user.role) return;
  const holder = await lockByEmail(stores, email);
  if (holder && !holder.role) await eraseUser(stores, holder.id, 'signed_out_elsewhere');
}

async function moveAccount(stores: Stores, user: UserRecord, email: string): Promise<void> {
  await eraseUnfinishedSignUp(stores, email);
  await rememberSuspensionOf(stores, user.id);
  if (!(await stores.users.setEmail(user.id, email))) {
    throw ApiError.from({ code: 'email_taken', field: 'email' });
  }
}

/** Takes a code from each address. If either is wrong, neither is used up. */
export async function changeEmail(
  context: UserContext,
  { email, code, currentCode }: EmailChange,
  ipAddress: string,
): Promise<ProfileRecord> {
  const { user: before, now } = context;
  // In order of address, so that two changes cannot each hold a code that the other needs.
  const codes = [
    { email: before.email, code: currentCode },
    { email, code },
  ].sort((a, b) => (a.email < b.email ? -1 : 1));
  let isChanged = false;
  const change = (): Promise<ProfileRecord> =>
    writeProfile(context, async (stores, user) => {
      assertDifferent(user, email);
      // The account has just moved to a third address, so the old one proves nothing.
      if (user.email !== before.email) throw new WrongCodeError(before.email);
      for (const typed of codes) await consumeCode(stores, { purpose: 'app', ...typed }, now);
      await moveAccount(stores, user, email);
      isChanged = true;
    });

  const profile = await limitWrongTries(context, { email: before.email, ipAddress }, () =>
    limitWrongTries(context, { email, ipAddress }, change),
  ).catch((error: unknown) => {
    if (!(error instanceof WrongCodeError)) throw error;
    const field = error.email === email ? 'code' : 'currentCode';
    throw ApiError.from({ code: 'wrong_email_code', field });
  });
  if (isChanged) await sendMail(context, addressChangedEmail(before, 'holder'));
  return profile;
}

/** For a lost mailbox. Whoever has it may have signed in, so every phone is signed out. */
export async function changeEmailAsAdministrator(
  context: AdminContext & Pick<Context, 'mailer' | 'log'>,
  { from, to }: { from: string; to: string },
): Promise<{ oldAddressTold: boolean }> {
  const before = await context.db.transaction(async (stores) => {
    const user = await lockByEmail(stores, from);
    if (!user?.role) throw new ApiError('unknown_account', { email: from });
    assertDifferent(user, to);
    await moveAccount(stores, user, to);
    await stores.auth.endSessions({ userId: user.id }, 'email_changed');
    await recordAction(stores, context, {
      action: 'email_changed',
      userId: user.id,
      before: from,
      after: to,
    });
    return user;
  });
  const outcome = await sendMail(context, addressChangedEmail(before, 'administrator'));
  return { oldAddressTold: outcome === 'sent' };
}
