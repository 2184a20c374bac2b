import { hasSearchWords, searchText, searchWords } from '@ospiva/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const finds = (query, text) => hasSearchWords(searchText(text), searchWords(query));

/** In each group, every spelling must find every other. */
const SPELLINGS = [
  ['Sant’Andrea', "sant'andrea", "Sant' Andrea", 'SANT-ANDREA'],
  ['Caffè', "caffe'", 'CAFFE', 'Caffe\u0300'],
  ['B & B', 'b&b', 'B+B', 'B.B.'],
  ['König', 'Koenig', 'konig'],
  ['Bäckerei', 'BAECKEREI'],
  ['Süßes', 'Suesses'],
  ['Forlì', 'For\u00adli\u200b'],
  ['Київ', 'КИЇВ'],
];

test.each([
  ['santandrea', 'Sant’Andrea'],
  ['santandrea', "Sant' Andrea"],
  ['obrien', "O'Brien"],
  ['jean-luc', 'Jean Luc'],
  ['jeanluc', 'Jean-Luc'],
  ['srl', 'Rossi S.r.l.'],
  ['eis', 'Schokoeis'],
  ['伟', '李伟'],
])('%j finds %j', (query, text) => expect(finds(query, text)).toBe(true));

test.each([
  ['b&b', 'Abbazia di Gubbio'],
  ['roma', 'Centro Massaggi'],
  ['pizza todi', 'Pizza Orvieto'],
  ['%', 'Anything'],
])('%j does not find %j', (query, text) => expect(finds(query, text)).toBe(false));

test('accents, case, punctuation, spelled-out umlauts and word order make no difference', () => {
  const twoSpellings = fc
    .constantFrom(...SPELLINGS)
    .chain((group) => fc.tuple(fc.constantFrom(...group), fc.constantFrom(...group)));
  fc.assert(
    fc.property(fc.array(twoSpellings, { minLength: 1 }), (pairs) => {
      const query = pairs
        .map(([typed]) => typed)
        .toReversed()
        .join(' ');
      expect(finds(query, pairs.map(([, stored]) => stored).join(', '))).toBe(true);
    }),
  );
});

test('a name is found at every keystroke of typing it', () => {
  const names = fc
    .string({ unit: fc.constantFrom(..."abeouöÈ01 '&-.,") })
    .map((rest) => `B${rest}`);
  fc.assert(
    fc.property(names, fc.nat(), (name, cut) => {
      expect(finds(name.slice(0, 1 + (cut % name.length)), name)).toBe(true);
    }),
    { numRuns: 5000 },
  );
});

test('the stored text holds each word once', () => {
  expect(searchText('Pizza, pizza e pizzaiolo!', null, 'Sant’Andrea')).toBe(
    ' andrea e pizzaiolo santandrea',
  );
});
