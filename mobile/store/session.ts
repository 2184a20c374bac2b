import type { ReplyOf, User } from '@ospiva/contract';
import { createStore } from 'zustand';

import { STORAGE_KEYS } from '@/constants/storage';
import type { ApiClient } from '@/services/api/client';
import type { Device } from '@/services/device/types';

import type { OfflineCache } from './offline-cache';

/** Signed in with no user means that the role is still to be chosen. */
export interface Identity {
  signedIn: boolean;
  user: User | null;
}

/** Who is using the app. Every way in and out passes through here. */
export class Session {
  readonly identity = createStore<Identity>(() => ({ signedIn: false, user: null }));

  constructor(
    private readonly api: ApiClient,
    private readonly cache: OfflineCache,
    private readonly device: Device,
  ) {
    api.onSessionEnded = () => void this.forget();
    this.identity.subscribe(({ user }, before) => {
      if (user?.id !== before.user?.id) device.crashReporter.identify(user?.id ?? null);
    });
  }

  async restore(): Promise<void> {
    const stored = await this.device.cacheStorage.getItem(STORAGE_KEYS.user);
    // iOS keeps its keychain through an uninstall, so tokens alone do not make a session.
    if (stored === null || !(await this.api.resume())) return this.forget();
    await this.cache.restore();
    this.identity.setState({ signedIn: true, user: JSON.parse(stored) as User | null });
  }

  async begin({ user, ...tokens }: ReplyOf<'signIn'>): Promise<void> {
    await this.cache.clear();
    await this.api.begin(tokens);
    await this.store(user);
  }

  /** Takes the server's latest word on the user, unless it is a late reply for another account. */
  async update(user: User): Promise<void> {
    const { signedIn, user: known } = this.identity.getState();
    const isNews = JSON.stringify(user) !== JSON.stringify(known);
    if (signedIn && isNews && user.id === (known ?? user).id) await this.store(user);
  }

  /** Removes everything about the account from the phone. */
  async forget(): Promise<void> {
    this.identity.setState({ signedIn: false, user: null });
    await Promise.all([
      this.api.end(),
      this.device.cacheStorage.removeItem(STORAGE_KEYS.user),
      this.cache.clear(),
    ]);
  }

  private store(user: User | null): Promise<void> {
    this.identity.setState({ signedIn: true, user });
    return this.device.cacheStorage.setItem(STORAGE_KEYS.user, JSON.stringify(user));
  }
}
