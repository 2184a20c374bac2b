import type { Tokens } from '@ospiva/contract';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from './types';

const KEY = 'ospiva.tokens';
// Not carried to a new phone by a backup: two phones with one refresh token would end the session.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: async () => JSON.parse((await getItemAsync(KEY, OPTIONS)) ?? 'null') as Tokens | null,
  write: (tokens) => setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
