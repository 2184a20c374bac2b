/** What the app keeps on the phone. To change a stored shape, raise its version and migrate. */
export const STORAGE_KEYS = {
  user: 'ospiva.v1.user',
  cache: 'ospiva.v1.cache',
  writes: 'ospiva.v1.writes',
  clockOffset: 'ospiva.v1.clockOffset',
  language: 'ospiva.v1.language',
} as const;
