import { PROBLEMS } from '@ospiva/contract';
import { expect, test } from 'vitest';

import en from '../../mobile/i18n/en.json';
import it from '../../mobile/i18n/it.json';
import italianProblems from '../../mobile/i18n/it.problems.json';

/** A catalogue with each text replaced by its placeholders. */
function shapeOf(catalogue) {
  if (typeof catalogue === 'string') return (catalogue.match(/{{.*?}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(catalogue).map(([key, value]) => [key, shapeOf(value)]));
}

test('Italian has every key and placeholder that English has', () => {
  expect(shapeOf(it)).toEqual(shapeOf(en));
});

test('and every refusal', () => {
  const sentences = Object.entries(PROBLEMS).map(([code, [, sentence]]) => [
    code,
    // A reason is itself English, so Italian leaves it out.
    sentence.replace('{{reason}}', ''),
  ]);
  expect(shapeOf(italianProblems)).toEqual(shapeOf(Object.fromEntries(sentences)));
});
