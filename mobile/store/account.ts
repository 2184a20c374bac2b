import { useCallback, useEffect, useEffectEvent } from 'react';

import { useLanguage } from '@/i18n';

import { amendHome, useKnownHome } from './home';
import { useRuntime } from './runtime';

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
      .then((profile) => amendHome(queryClient, { user: profile.user }))
      // The two still differ at the next launch, which tries again.
      .catch(() => undefined);
  });
  useEffect(() => sendLanguage(), [user?.id, language]);
}

export function useAccountExits(): Record<'signOut' | 'deleteAccount', () => Promise<void>> {
  const { api, session } = useRuntime();
  return {
    async signOut() {
      // With no connection the phone still forgets the tokens, which exist nowhere else.
      await api.call('signOut', {}).catch(() => undefined);
      await session.forget();
    },
    async deleteAccount() {
      await api.call('deleteAccount', {});
      await session.forget();
    },
  };
}

/** For a new user whose profile may exist after all: made on another phone, or its reply lost. */
export function useProfileRecovery(): () => void {
  const { api, session } = useRuntime();
  return useCallback(() => {
    api.call('getProfile', {}).then(
      ({ user }) => session.update(user),
      () => undefined,
    );
  }, [api, session]);
}
