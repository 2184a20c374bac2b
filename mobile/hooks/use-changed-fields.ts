import { useState } from 'react';

import type { WriteState } from '@/store/use-write';

/**
 * Makes the function that picks the values which differ from what the form opened with, or has
 * saved since. Sending only those leaves alone whatever another phone changed meanwhile.
 */
export function useChangedFields(
  record: object | null | undefined,
  { status, request }: WriteState & { request?: { body: object } },
): <Values extends object>(values: Values) => Partial<Values> {
  const [saved, setSaved] = useState<{ fields: Record<string, unknown>; by?: object }>();
  if (record && !saved) setSaved({ fields: { ...record } });
  if (saved && status === 'done' && saved.by !== request) {
    setSaved({ fields: { ...saved.fields, ...request?.body }, by: request });
  }

  return <Values extends object>(values: Values) =>
    Object.fromEntries(
      Object.entries(values).filter(([name, value]) => value !== saved?.fields[name]),
    ) as Partial<Values>;
}
