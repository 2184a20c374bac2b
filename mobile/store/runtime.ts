import type { User } from '@ospiva/contract';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { restoreLanguage } from '@/i18n';
import { ApiClient } from '@/services/api/client';
import { createTransport } from '@/services/api/transport';
import type { Device } from '@/services/device/types';
import { ServerClock } from '@/services/server-clock';

import { Attempts } from './attempts';
import { migrateStorage } from './migrate-storage';
import { OfflineCache } from './offline-cache';
import { createQueryClient } from './query-client';
import { Session, type Identity } from './session';

export interface AppProps {
  apiUrl: string;
  device: Device;
}

/** The app's long-lived parts. */
export interface Runtime extends AppProps {
  api: ApiClient;
  queryClient: QueryClient;
  clock: ServerClock;
  attempts: Attempts;
  session: Session;
  /** Loads what the last launch stored. It never waits on the network. */
  restore(): Promise<unknown>;
  /** Follows the connection and the foreground, and keeps the cache stored, until stopped. */
  follow(): () => void;
}

export function createRuntime({ apiUrl, device }: AppProps): Runtime {
  const clock = new ServerClock(device.cacheStorage);
  const api = new ApiClient(createTransport(apiUrl, clock), device.tokenStore);
  const attempts = new Attempts(device.cacheStorage);
  const queryClient = createQueryClient(attempts);
  const cache = new OfflineCache(queryClient, attempts, device.cacheStorage);
  const session = new Session(api, cache, device);

  const follow = (): (() => void) => {
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stopConnectivity = device.connectivity.subscribe((online) => {
      onlineManager.setOnline(online);
      if (online) attempts.onReconnect();
    });
    const stopStoring = cache.keepStored();
    return () => {
      foreground.remove();
      stopConnectivity();
      stopStoring();
    };
  };
  const restore = async (): Promise<void> => {
    await migrateStorage(device);
    await Promise.all([restoreLanguage(device.cacheStorage), clock.restore(), session.restore()]);
  };

  return { apiUrl, device, api, queryClient, clock, attempts, session, restore, follow };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return use(RuntimeContext) as Runtime;
}

export function useIdentity(): Identity {
  return useStore(useRuntime().session.identity);
}

export const SignedInUser = createContext<User | null>(null);

/** For the screens of a role's navigator, which exist only while there is a user. */
export function useUser(): User {
  return use(SignedInUser) as User;
}
