import deburr from 'lodash.deburr';

/** Text reduced to what a search compares: no case, accents or typographic punctuation. */
export function foldText(text: string): string {
  return deburr(
    text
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

/** The words of a search. A record matches when its folded text contains every one of them. */
export function searchWords(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}
