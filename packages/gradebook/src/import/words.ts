/** Unicode does not take these apart into a letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss' };
const UNSPOKEN = /[\u0300-\u036f'’`´\u200b-\u200f\ufeff]/g;
const BREAKS = /[\s!-/:-@[-_{-~¡¿·•°«»“”–—]+/;

/** Lower case, without accents. */
export function fold(text: string): string {
  // On phones `normalize` is a call into native code, which most cells do not need.
  const decomposed = /[^ -~]/.test(text) ? text.normalize('NFKD') : text;
  return decomposed
    .toLowerCase()
    .replace(UNSPOKEN, '')
    .replace(/[łøđıß]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export const wordsOf = (text: string): string[] => fold(text).split(BREAKS).filter(Boolean);

/** What two spellings of a heading share: "QUIZ#01" and "Quiz 1" are both "quiz 1". */
export const keyOf = (text: string): string =>
  wordsOf(text.replace(/0*(\d+)/g, ' $1 ').replace(/%/g, ' percent ')).join(' ');
