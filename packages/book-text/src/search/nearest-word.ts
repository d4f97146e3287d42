import type { Folded } from '../text/fold';

const WORDS = /[\p{L}\p{M}]+/gu;
const SHORTEST = 4;

/** Edits that turn one word into another, a swap of neighbours being one; `most + 1` if more. */
function editDistance(a: string, b: string, most: number): number {
  if (Math.abs(a.length - b.length) > most) return most + 1;
  let older: number[] = [];
  let above = Array.from({ length: b.length + 1 }, (_none, column) => column);
  for (let i = 1; i <= a.length; i++) {
    const row = [i];
    for (let j = 1; j <= b.length; j++) {
      const swapped = a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      row[j] = Math.min(
        (above[j] ?? Infinity) + 1,
        (row[j - 1] ?? Infinity) + 1,
        (above[j - 1] ?? Infinity) + (a[i - 1] === b[j - 1] ? 0 : 1),
        swapped ? (older[j - 2] ?? Infinity) + 1 : Infinity,
      );
    }
    if (Math.min(...row) > most) return most + 1;
    [older, above] = [above, row];
  }
  return above[b.length] ?? most + 1;
}

function nearestWord(vocabulary: Map<string, number>, word: string): string {
  if (word.length < SHORTEST || vocabulary.has(word)) return word;
  let best = { word, distance: word.length < 7 ? 1 : 2, uses: 0 };
  vocabulary.forEach((uses, candidate) => {
    const distance = editDistance(word, candidate, best.distance);
    if (distance < best.distance || (distance === best.distance && uses > best.uses)) {
      best = { word: candidate, distance, uses };
    }
  });
  return best.word;
}

/** How often each word occurs. */
export function countWords(pages: Folded[]): Map<string, number> {
  const vocabulary = new Map<string, number>();
  for (const { text } of pages) {
    for (const word of text.match(WORDS) ?? []) {
      vocabulary.set(word, (vocabulary.get(word) ?? 0) + 1);
    }
  }
  return vocabulary;
}

/** A folded query with each word that the book lacks replaced by the nearest one it has. */
export function respell(vocabulary: Map<string, number>, query: string): string {
  return query.replace(WORDS, (word) => nearestWord(vocabulary, word));
}
