import type { Folded } from '../text/fold';

const WORDS = /[\p{L}\p{M}]{2,}/gu;
const MOST_EDITS = 3;
const OUTER_PUNCTUATION = /^[\p{P} ]+|[\p{P} ]+$/gu;
const SHORTEST_HALF = 3;

/** Edits that turn one word into another, a swap of neighbours being one; `most + 1` if more. */
export function editDistance(a: string, b: string, most: number): number {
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

/** One bit for each letter of a word, roughly. An edit changes at most two bits. */
function letterBits(word: string): number {
  let bits = 0;
  for (let index = 0; index < word.length; index++) bits |= 1 << (word.charCodeAt(index) % 31);
  return bits;
}

function hasMoreBits(bits: number, most: number): boolean {
  let left = bits;
  for (let count = 0; count < most; count++) left &= left - 1;
  return left !== 0;
}

/** The words of a book, to offer in place of one that it lacks. */
export class Vocabulary {
  private readonly uses = new Map<string, number>();
  private readonly byLength: { word: string; bits: number }[][] = [];

  constructor(pages: Folded[]) {
    for (const { text } of pages) {
      for (const word of text.match(WORDS) ?? []) {
        const uses = this.uses.get(word) ?? 0;
        this.uses.set(word, uses + 1);
        if (uses === 0) (this.byLength[word.length] ??= []).push({ word, bits: letterBits(word) });
      }
    }
  }

  /** What else a folded query may mean, likeliest first: other punctuation, then other words. */
  alternatives(query: string): string[] {
    const bare = query.replace(OUTER_PUNCTUATION, '');
    const mended = (mend: (word: string) => string): string =>
      bare.replace(WORDS, (word) => (this.uses.has(word) ? word : mend(word)));
    const all = [
      bare,
      ...[' ', '-', ''].map((joint) => bare.replace(/[- ]+/g, joint)),
      mended((word) => this.split(word)),
      mended((word) => this.nearest(word)),
    ];
    return [...new Set(all)].filter((other) => other !== query && other.length > 1);
  }

  /** Two words of the book that were typed without their space. */
  private split(typed: string): string {
    for (let at = SHORTEST_HALF; at <= typed.length - SHORTEST_HALF; at++) {
      const halves = [typed.slice(0, at), typed.slice(at)];
      if (halves.every((half) => this.uses.has(half))) return halves.join(' ');
    }
    return typed;
  }

  /** Of words equally near, the commonest. A longer word may be more edits away. */
  private nearest(typed: string): string {
    const most = Math.min((typed.length + 1) >> 2, MOST_EDITS);
    const typedBits = letterBits(typed);
    let best = { word: typed, distance: most, uses: 0 };
    for (let length = typed.length - most; length <= typed.length + most; length++) {
      for (const { word, bits } of this.byLength[length] ?? []) {
        if (hasMoreBits(bits ^ typedBits, 2 * best.distance)) continue;
        const distance = editDistance(typed, word, best.distance);
        const uses = this.uses.get(word) ?? 0;
        if (distance < best.distance || (distance === best.distance && uses > best.uses)) {
          best = { word, distance, uses };
        }
      }
    }
    return best.word;
  }
}
