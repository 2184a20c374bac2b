import { ERRORS, type ErrorInfo } from '@ospiva/contract';
import type { TFunction } from 'i18next';

/** An error in the reader's language. The English is the contract's own. */
export function errorText(t: TFunction, { code, details }: ErrorInfo): string {
  const [, english]: readonly [number, string] = ERRORS[code];
  return t(`errors.${code}` as string, english, { replace: details });
}
