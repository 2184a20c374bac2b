import { foldText } from '@ospiva/contract';

/** A key that sorts bytewise as people alphabetise: "Bar 2" before "Bar 10", "Èco" among the Es. */
export function sortName(name: string): string {
  return foldText(name)
    .replace(/[^\p{L}\p{N} ]/gu, '')
    .replace(/ +/g, ' ')
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'))
    .trim();
}
