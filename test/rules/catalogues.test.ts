import { ERRORS } from '@ospiva/contract';
import { describe, expect, test } from 'vitest';

import { de, en, it } from '../../mobile/i18n/catalogues';
import * as server from '../../server/src/i18n/catalogues';

const app = { en, it, de };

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
  test.each(['en', 'it', 'de'])("is in the app's catalogue: %s", (language) => {
    expectComplete(language, { ...app[language], errors: {} }, { ...app.en, errors: {} });
  });

  test.each(['it', 'de'])("is in the app's errors: %s", (language) => {
    expectComplete(language, app[language].errors, englishErrors);
  });

  test.each([
    ['en', server.en, server.en],
    ['it', server.it, server.en],
    // The back office has no German.
    ['de', server.de, { ...server.en, office: {} }],
  ])("is in the server's catalogue: %s", expectComplete);
});
