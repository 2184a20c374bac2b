import type { Language } from '@ospiva/contract';
import type { Request } from 'express';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  it: 'Italiano',
  de: 'Deutsch',
};

/** The language in `?language=`, or else the one chosen earlier, or else the browser's. */
export function chooseLanguage(
  request: Request,
  offered: readonly Language[],
  remembered?: unknown,
): Language {
  const wishes = [request.query.language, remembered, request.acceptsLanguages(...offered)];
  return wishes.find((wish): wish is Language => offered.includes(wish as Language)) ?? 'en';
}
