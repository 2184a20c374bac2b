import type { Tokens } from '@ospiva/contract';
import { TextInput } from 'react-native';

import type { Device } from '@/services/device/types';

import { DayPicker } from './day-picker';

const TOKENS_KEY = 'tokens';
const CONNECTION_EVENTS = ['online', 'offline'];

/** Stand-ins for what a browser cannot do. Session storage gives each tab a login of its own. */
export const browserDevice: Device = {
  tokenStore: {
    read: async () => JSON.parse(sessionStorage.getItem(TOKENS_KEY) ?? 'null') as Tokens | null,
    write: async (tokens) => sessionStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clear: async () => sessionStorage.removeItem(TOKENS_KEY),
  },
  cacheStorage: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
  },
  connectivity: {
    // Changes only: with no network a browser says "offline", though loopback still answers.
    subscribe(listener) {
      const report = ({ type }: Event): void => listener(type === 'online');
      CONNECTION_EVENTS.forEach((type) => addEventListener(type, report));
      return () => CONNECTION_EVENTS.forEach((type) => removeEventListener(type, report));
    },
  },
  display: {
    spotlight() {
      document.title = 'Ospiva ☀';
      return () => void (document.title = 'Ospiva');
    },
  },
  crashReporter: { identify: () => undefined, report: (error) => console.error(error) },
  DayPicker,
  SheetTextInput: TextInput,
  attachImage: async (form, field, uri) => form.append(field, await (await fetch(uri)).blob()),
  share: async (message) => alert(`A phone would offer to share this:\n\n${message}`),
  openSettings: async () => alert("Change this site's permissions in the browser's address bar."),
};
