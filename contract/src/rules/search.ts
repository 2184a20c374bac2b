import deburr from 'lodash.deburr';

import { CATEGORY_NAMES } from '../category-names';
import { stripInvisible } from './text';
import type { Business } from '../records/business';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** A letter of "B & B" or "s.r.l.", and what parts it from the next. */
const INITIAL = /\b([a-z])(?: ?[&+] ?|\.)/g;
const INITIAL_BEFORE_ANOTHER = new RegExp(`${INITIAL.source}(?=[a-z]\\b)`, 'g');

/** Text with no case, accents or typographic punctuation. */
export function foldText(text: string): string {
  return deburr(
    stripInvisible(text)
      .replace(/[‘’‚‛ʼ′´`]/g, "'")
      .replace(/[“”„«»″]/g, '"')
      .normalize('NFKD')
      .toLowerCase(),
  )
    .replace(/ς/g, 'σ')
    .replace(/[\u2010-\u2015\u2212-]+/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

const wordsOf = (folded: string): string[] => folded.match(WORD) ?? [];

/** Folding makes König "konig". This brings Koenig to the same. */
const shortenUmlauts = (word: string): string => word.replace(/([aou])e+/g, '$1');

/** The parts of a search. A record matches when its `searchText` contains every one of them. */
export function searchWords(query: string): string[] {
  const folded = foldText(query);
  const words = wordsOf(folded.replace(INITIAL_BEFORE_ANOTHER, '$1'));
  // Punctuation alone finds nothing, where no words at all would find everything.
  if (folded && words.length === 0) return [folded];
  return words.map((word) =>
    shortenUmlauts(word)
      // The zeros that are dialled before a phone number are not stored with it.
      .replace(/^0+(?=\d*$)/, '')
      // One or two letters must begin a word, or "b&b" would find all of Gubbio.
      .replace(/^[a-z]{1,2}$/, ' $&'),
  );
}

/** What a search is compared with: each distinct word of these texts, after a space. */
export function searchText(...texts: (string | null)[]): string {
  const spellings = texts.flatMap((text) => {
    const folded = foldText(text ?? '');
    const closedUp = folded
      .replace(/ ?['&+] ?/g, '')
      .split(/[ ,/]/)
      .map((part) => wordsOf(part).join(''));
    const words = [...wordsOf(folded), ...wordsOf(folded.replace(INITIAL, '$1')), ...closedUp];
    return [...words, ...words.map(shortenUmlauts)];
  });
  // Once sorted, a word that begins the next one adds nothing: "santandrea" holds "sant".
  return spellings
    .sort()
    .filter((word, at) => word && !spellings[at + 1]?.startsWith(word))
    .map((word) => ` ${word}`)
    .join('');
}

/** The search rule, for records that are in memory. */
export function hasSearchWords(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}

export function businessSearchText(
  business: Pick<Business, 'name' | 'address' | 'city' | 'description' | 'category'>,
): string {
  const { name, address, city, description, category } = business;
  const categoryNames = category ? Object.values(CATEGORY_NAMES[category]) : [];
  return searchText(name, address, city, description, ...categoryNames);
}
