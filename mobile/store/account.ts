import type { Profile, Role, User } from '@ospiva/contract';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useLanguage } from '@/i18n';
import type { ApiClient } from '@/services/api/client';

import { defineWrite } from './define-write';
import { updateHome, useKnownHome } from './home';
import { useRead } from './reads';
import { useRuntime, type Runtime } from './runtime';
import { useWrite, type Write } from './use-write';

export const readProfile = (api: ApiClient): Promise<Profile> => api.call('getProfile', {});

async function showUser({ user }: Profile, { queryClient, session }: Runtime): Promise<void> {
  updateHome(queryClient, { user });
  // During set-up it is the form that decides when to enter the app.
  if (session.identity.getState().user) await session.update(user);
}

/** Keeps the stored user as Home last described them, and their emails in the app's language. */
export function useAccountSync(): void {
  const { api, queryClient, session } = useRuntime();
  const user = useKnownHome()?.user;
  const language = useLanguage();

  useEffect(() => {
    if (user) void session.update(user);
  }, [session, user]);

  // Once for each launch or choice, so that two phones on one account do not keep undoing each other.
  const sendLanguage = useEffectEvent(() => {
    if (!user || user.language === language) return;
    api
      .call('updateProfile', { body: { language } })
      .then((profile) => updateHome(queryClient, { user: profile.user }))
      // The two still differ at the next launch, which tries again.
      .catch(() => undefined);
  });
  useEffect(() => sendLanguage(), [user?.id, language]);
}

const createProfile = defineWrite({ route: 'createProfile', changes: [], readResult: readProfile });

/** A save that got no reply is still there when the same role is chosen again. */
export function useCreateProfile(role: Role): Write<'createProfile'> {
  return useWrite(createProfile, { subject: role });
}

/** Takes a new user from set-up to their Home. */
export function useEnterApp(): (user: User) => void {
  const { session } = useRuntime();
  return (user) => void session.update(user);
}

/** For a new user whose profile may exist after all: made on another phone, or its reply lost. */
export function useEnterAppIfSetUp(enabled = true): void {
  const { session } = useRuntime();
  const user = useRead('getProfile', {}, { enabled }).data?.user;
  useEffect(() => {
    if (enabled && user) void session.update(user);
  }, [enabled, session, user]);
}

const updateProfile = defineWrite({
  route: 'updateProfile',
  changes: ['getHome', 'getProfile'],
  readResult: readProfile,
  onSuccess: showUser,
});

export function useUpdateProfile(): Write<'updateProfile'> {
  return useWrite(updateProfile);
}

const changeEmail = defineWrite({
  route: 'changeEmail',
  changes: ['getHome', 'getProfile'],
  readResult: readProfile,
  onSuccess: showUser,
});

export function useChangeEmail(): Write<'changeEmail'> {
  return useWrite(changeEmail);
}

const deleteAccount = defineWrite({
  route: 'deleteAccount',
  changes: [],
  stored: 'whileUnconfirmed',
  // If the account has gone, this read ends the session, and the server gives that as the reason.
  verify: (api) => readProfile(api).then(() => null),
  onSuccess: (_reply, { session }) => session.end('account_deleted'),
});

export function useDeleteAccount(): Write<'deleteAccount'> {
  return useWrite(deleteAccount, { subject: 'account' });
}

export function useSignOut(): () => Promise<void> {
  const { session } = useRuntime();
  return () => session.signOut();
}

/** Whether a sale or a check-in waits on Home, which signing out would discard. */
export function useHasUnfinishedWork(): boolean {
  return useStore(useRuntime().attempts.store, (attempts) =>
    attempts.some(
      ({ stored, status }) =>
        stored === 'untilDismissed' && status !== 'done' && status !== 'refused',
    ),
  );
}
