const LEADING_PUNCTUATION = /^[!-/:-@[-`{-~«»‘’“”]+/;

/** The first letters of a name's first and last words: "Trattoria del Ponte" is "TP". */
export function initialsOf(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap((word) => Array.from(word.replace(LEADING_PUNCTUATION, '')).slice(0, 1));
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
