import type { Tables } from './tables';

export function officeStores(t: Tables) {
  return {
    settings: { get: async () => ({ ...t.settings }) },
  };
}
