import type { User } from '@ospiva/contract';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { restoreLanguage } from '@/i18n';
import { ApiClient } from '@/services/api/client';
import { failedWith } from '@/services/api/failure';
import { createTransport } from '@/services/api/transport';
import type { Device } from '@/services/device/types';

import { OfflineCache } from './offline-cache';
import { Session, type Identity } from './session';

export interface Surroundings {
  apiUrl: string;
  device: Device;
}

/** The app's long-lived parts. */
interface Runtime extends Surroundings {
  api: ApiClient;
  queryClient: QueryClient;
  session: Session;
  /** Loads what the last launch stored. It never waits on the network. */
  restore(): Promise<unknown>;
  /** Follows the connection and the foreground, and keeps the cache stored, until stopped. */
  follow(): () => void;
}

/** A read rides out a restart of the server. Any other failure is shown at once. */
function retry(retries: number, error: Error): boolean {
  return retries < 1 && failedWith(error, 'service_unavailable');
}

export function createRuntime({ apiUrl, device }: Surroundings): Runtime {
  const queryClient = new QueryClient({
    // In its default network mode, react-query would hold an offline action and send it later.
    defaultOptions: {
      queries: { networkMode: 'always', retry, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const api = new ApiClient(createTransport(apiUrl), device.tokenStore);
  const cache = new OfflineCache(queryClient, device.cacheStorage);
  const session = new Session(api, cache, device);

  const follow = (): (() => void) => {
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stopConnectivity = device.connectivity.subscribe((online) =>
      onlineManager.setOnline(online),
    );
    const stopStoring = cache.keepStored();
    return () => {
      foreground.remove();
      stopConnectivity();
      stopStoring();
    };
  };
  const restore = (): Promise<unknown> =>
    Promise.all([restoreLanguage(device.cacheStorage), session.restore()]);

  return { apiUrl, device, api, queryClient, session, restore, follow };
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
