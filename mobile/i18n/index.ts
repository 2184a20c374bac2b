// Hermes has no Intl.PluralRules, which i18next chooses plural forms with.
import 'intl-pluralrules';

import { LANGUAGES, ERRORS, type Language } from '@ospiva/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { STORAGE_KEYS } from '@/constants/storage';
import type { CacheStorage } from '@/services/device/types';

import { de, en, it } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; errors: Record<string, string> };
  }
}

const englishErrors = Object.fromEntries(
  Object.entries(ERRORS).map(([code, [, sentence]]) => [code, sentence]),
);

const resources = {
  en: { translation: en, errors: englishErrors },
  it: { translation: it, errors: it.errors },
  de: { translation: de, errors: de.errors },
};

function firstSupported(codes: (string | null)[]): Language {
  return codes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}

function phoneLanguages(): (string | null)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, resources[language]])),
  lng: firstSupported(phoneLanguages()),
  fallbackLng: 'en',
  // React draws every string as text.
  interpolation: { escapeValue: false },
});

/** Follows the phone until the user chooses for themselves. */
export async function restoreLanguage(storage: CacheStorage): Promise<void> {
  const chosen = await storage.getItem(STORAGE_KEYS.language);
  await i18n.changeLanguage(firstSupported([chosen, ...phoneLanguages()]));
}

export async function chooseLanguage(storage: CacheStorage, language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await storage.setItem(STORAGE_KEYS.language, language);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
