import { ROUTES, type ReplyOf, type SignOutReason, type User } from '@ospiva/contract';
import { createStore } from 'zustand';

import { STORAGE_KEYS } from '@/constants/storage';
import { restoreLanguage } from '@/i18n';
import type { ApiClient } from '@/services/api/client';
import type { Device } from '@/services/device/types';

import type { OfflineCache } from './offline-cache';

const storedUser = ROUTES.signIn.reply.shape.user;

/** Signed in with no user means that the role is still to be chosen. */
export interface Identity {
  signedIn: boolean;
  user: User | null;
  /** Why the last session ended, unless the user signed out on this phone. */
  signedOutBecause?: SignOutReason | 'expired';
}

/** Who is using the app. Every way in and out passes through here. */
export class Session {
  readonly identity = createStore<Identity>(() => ({ signedIn: false, user: null }));

  constructor(
    private readonly api: ApiClient,
    private readonly cache: OfflineCache,
    private readonly device: Device,
  ) {
    api.onSessionEnded = (reason) => void this.end(reason ?? 'expired');
    api.onKeystoreError = (error) => device.crashReporter.report(error);
    this.identity.subscribe(({ user }, before) => {
      if (user?.id !== before.user?.id) device.crashReporter.identify(user?.id ?? null);
    });
  }

  async restore(): Promise<void> {
    const user = await this.readUser();
    // iOS keeps its keychain through an uninstall, so tokens alone do not make a session.
    if (user === undefined || !(await this.api.restoreTokens())) return this.clearAccountData();
    await this.cache.restore();
    this.identity.setState({ signedIn: true, user });
  }

  async start({ user, ...tokens }: ReplyOf<'signIn'>): Promise<void> {
    await this.cache.clear();
    await this.api.startSession(tokens);
    await this.saveUser(user);
  }

  /** Takes the server's latest word on the user, unless it is a late reply for another account. */
  async update(user: User): Promise<void> {
    const { signedIn, user: known } = this.identity.getState();
    const hasChanged = JSON.stringify(user) !== JSON.stringify(known);
    if (signedIn && hasChanged && user.id === (known ?? user).id) await this.saveUser(user);
  }

  signOut(): Promise<void> {
    // If the server never hears of it, the tokens are still gone: they exist nowhere else.
    this.api.revokeSession().catch(() => undefined);
    return this.end();
  }

  /** Removes everything about the account from the phone, its choice of language included. */
  async end(signedOutBecause?: Identity['signedOutBecause']): Promise<void> {
    const { cacheStorage } = this.device;
    this.identity.setState({ signedIn: false, user: null, signedOutBecause });
    await Promise.all([this.clearAccountData(), cacheStorage.removeItem(STORAGE_KEYS.language)]);
    await restoreLanguage(cacheStorage);
  }

  /** Undefined if none is stored, or if it cannot be read, which would fail again at every launch. */
  private async readUser(): Promise<User | null | undefined> {
    try {
      const stored = await this.device.cacheStorage.getItem(STORAGE_KEYS.user);
      return stored === null ? undefined : storedUser.parse(JSON.parse(stored));
    } catch (error) {
      // The parser's own message may quote the user's details.
      this.device.crashReporter.report(
        new Error(`Stored user unreadable: ${(error as Error).name}`),
      );
      return undefined;
    }
  }

  private saveUser(user: User | null): Promise<void> {
    this.identity.setState({ signedIn: true, user, signedOutBecause: undefined });
    return this.device.cacheStorage.setItem(STORAGE_KEYS.user, JSON.stringify(user));
  }

  private async clearAccountData(): Promise<void> {
    await Promise.all([
      this.api.clearTokens(),
      this.device.cacheStorage.removeItem(STORAGE_KEYS.user),
      this.cache.clear(),
    ]);
  }
}
