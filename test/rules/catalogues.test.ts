import { ERRORS } from '@ospiva/contract';
import { expect, test } from 'vitest';

import { en, it } from '../../mobile/i18n/catalogues';

/** A catalogue with each text replaced by its placeholders. */
function shapeOf(catalogue) {
  if (typeof catalogue === 'string') return (catalogue.match(/{{.*?}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(catalogue).map(([key, value]) => [key, shapeOf(value)]));
}

test('Italian has every key and placeholder that English has', () => {
  expect(shapeOf({ ...it, errors: {} })).toEqual(shapeOf({ ...en, errors: {} }));
});

test('and every refusal', () => {
  const sentences = Object.entries(ERRORS).map(([code, [, sentence]]) => [
    code,
    // A reason is itself English, so Italian leaves it out.
    sentence.replace('{{reason}}', ''),
  ]);
  expect(shapeOf(it.errors)).toEqual(shapeOf(Object.fromEntries(sentences)));
});
