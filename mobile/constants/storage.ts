/** What the app keeps on the phone. To change a stored shape, raise its version and migrate. */
export const STORAGE_KEYS = {
  user: 'ospiva.v2.user',
  cache: 'ospiva.v2.cache',
  writes: 'ospiva.v2.writes',
  clockOffset: 'ospiva.v2.clockOffset',
  codeRequest: 'ospiva.v2.codeRequest',
  language: 'ospiva.v1.language',
} as const;
