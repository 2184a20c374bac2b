import { hasSearchWords, searchText, searchWords } from '@ospiva/contract';

// The names of each zone's city and country, from IANA and Unicode's CLDR.
import ZONE_NAMES from './time-zones.json';

const ZONES = Object.entries(ZONE_NAMES).map(([zone, names]) => ({
  zone,
  text: searchText(zone, names),
}));

/** The zones whose city or country has words that begin so. "Roma" puts Rome before Romania. */
export function findTimeZones(query: string | undefined): string[] {
  if (!query) return Object.keys(ZONE_NAMES).sort();
  const starts = searchWords(query).map((word) => ` ${word.trim()}`);
  const wholeWords = starts.map((start) => `${start} `);
  const rank = (text: string): number => (hasSearchWords(`${text} `, wholeWords) ? 0 : 1);
  return ZONES.filter(({ text }) => hasSearchWords(text, starts))
    .sort((a, b) => rank(a.text) - rank(b.text))
    .map(({ zone }) => zone);
}
