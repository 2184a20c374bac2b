import { ERRORS, LANGUAGES } from '@ospiva/contract';
import { describe, expect, test } from 'vitest';

import * as appCatalogues from '../../mobile/i18n/catalogues';
import * as serverCatalogues from '../../server/src/i18n/catalogues';

const app = { ...appCatalogues };
const server = { ...serverCatalogues };
const TRANSLATIONS = LANGUAGES.filter((language) => language !== 'en');

// i18next reads `_zero` in any language, so that one is compared like an ordinary key.
const PLURAL_FORM = /_(one|two|few|many|other)$/;

/** A catalogue's texts by their dotted keys. */
function flatten(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** A line for each text, such as "stay.nights_one {{count}}". */
function outline(texts) {
  const lines = texts.map(([key, text]) => [key, ...new Set(text.match(/{{.*?}}/g)?.sort())]);
  return [...new Set(lines.map((line) => line.join(' ')))];
}

/** The English texts, under the plural forms that the language has. */
function inFormsOf(language, english) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const texts = new Map(english);
  return english.flatMap(([key, text]) => {
    if (!PLURAL_FORM.test(key)) return [[key, text]];
    const stem = key.replace(PLURAL_FORM, '');
    const other = texts.get(`${stem}_other`) ?? text;
    return forms.map((form) => [`${stem}_${form}`, texts.get(`${stem}_${form}`) ?? other]);
  });
}

function expectComplete(language, catalogue, english) {
  const texts = flatten(catalogue);
  const found = outline(texts);
  const wanted = outline(inFormsOf(language, flatten(english)));
  expect({
    missing: wanted.filter((line) => !found.includes(line)),
    extra: found.filter((line) => !wanted.includes(line)),
    blank: texts.filter(([, text]) => !text.trim()),
  }).toEqual({ missing: [], extra: [], blank: [] });
}

const englishErrors = Object.fromEntries(
  // A reason is itself English, so the other languages leave it out.
  Object.entries(ERRORS).map(([code, [, sentence]]) => [code, sentence.replace('{{reason}}', '')]),
);

describe('every key, placeholder and plural form', () => {
  // English errors are in the contract.
  const apartFromErrors = (catalogue) => ({ ...catalogue, errors: {} });

  test.each(LANGUAGES)("is in the app's catalogue: %s", (language) => {
    expectComplete(language, apartFromErrors(app[language]), apartFromErrors(app.en));
  });

  test.each(TRANSLATIONS)("is in the app's errors: %s", (language) => {
    expectComplete(language, app[language].errors, englishErrors);
  });

  test.each(LANGUAGES)("is in the server's catalogue: %s", (language) => {
    // The back office has no German.
    const english = language === 'de' ? { ...server.en, office: {} } : server.en;
    expectComplete(language, apartFromErrors(server[language]), apartFromErrors(english));
  });

  test.each(TRANSLATIONS)("is in the errors that the server's pages show: %s", (language) => {
    const { errors = {} } = server[language];
    const shown = Object.entries(englishErrors).filter(([code]) => code in errors);
    expectComplete(language, errors, Object.fromEntries(shown));
  });
});
