import type { Language } from '@ospiva/contract';
import { createInstance, type TFunction } from 'i18next';

import { de, en, it } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, it: { translation: it }, de: { translation: de } },
  fallbackLng: 'en',
  // Texts are plain. The email template and the pages escape them.
  interpolation: { escapeValue: false },
});

/** The texts of emails and pages, in one language. */
export function translator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
