import { inSlices } from './slices';

export const WORDS = /[\p{L}\p{M}]{2,}/gu;
const MAX_EDITS = 3;
const ALMOST_ONE = 0.99;
const MIN_HALF = 3;
/** From this length, a word may be the misspelt start of a longer one. */
const MIN_BEGUN = 5;

/**
 * Edits that turn `a` into `b`, a swap of neighbours being one; `max + 1` if more.
 * With `begun`, into the nearest start of `b`.
 */
export function editDistance(a: string, b: string, max: number, begun = false): number {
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
    if (Math.min(...row) > max) return max + 1;
    [older, above] = [above, row];
  }
  return Math.min(...(begun ? above : above.slice(-1)), max + 1);
}

/** One bit for each letter of a word, roughly. An edit loses at most one of them. */
function letterBits(word: string): number {
  let bits = 0;
  for (let index = 0; index < word.length; index++) bits |= 1 << (word.charCodeAt(index) % 31);
  return bits;
}

function hasMoreBits(bits: number, max: number): boolean {
  let left = bits;
  for (let count = 0; count < max; count++) left &= left - 1;
  return left !== 0;
}

interface Entry {
  word: string;
  bits: number;
  uses: number;
}

/** How many words are compared before checking whether to let the screen draw. */
const SHELF = 500;

/** The words of some folded texts, to offer in place of one that they lack. */
export class Vocabulary {
  private readonly entries = new Map<string, Entry>();
  private readonly shelves: Entry[][] = [];

  static async of(texts: readonly string[]): Promise<Vocabulary> {
    const vocabulary = new Vocabulary();
    await inSlices(texts, (text) => text.match(WORDS)?.forEach((word) => vocabulary.add(word)));
    return vocabulary;
  }

  uses(word: string): number {
    return this.entries.get(word)?.uses ?? 0;
  }

  /** Two words that were typed without their space. */
  split(typed: string): string | undefined {
    for (let at = MIN_HALF; at <= typed.length - MIN_HALF; at++) {
      const halves = [typed.slice(0, at), typed.slice(at)];
      if (halves.every((half) => this.entries.has(half))) return halves.join(' ');
    }
    return undefined;
  }

  /**
   * The nearest other word with at least `minUses`, and of those equally near, the commonest.
   * A longer word may be more edits away. One that only starts alike counts the rest as part of an edit.
   */
  async nearest(typed: string, minUses: number, maxEdits = MAX_EDITS): Promise<string | undefined> {
    const max = Math.min((typed.length + 1) >> 2, maxEdits);
    const typedBits = letterBits(typed);
    let best: { word?: string; distance: number; uses: number } = {
      distance: max + ALMOST_ONE,
      uses: 0,
    };
    await inSlices(this.shelves, (shelf) => {
      for (const { word, bits, uses } of shelf) {
        const limit = Math.floor(best.distance);
        const longer = word.length - typed.length;
        if (uses < minUses || longer < -limit || hasMoreBits(typedBits & ~bits, limit)) continue;
        const begun = longer > 0 && typed.length >= MIN_BEGUN && word[0] === typed[0];
        if (word === typed || (!begun && (longer > limit || hasMoreBits(bits & ~typedBits, limit))))
          continue;
        const distance = Math.min(
          longer <= limit ? editDistance(typed, word, limit) : Infinity,
          begun
            ? editDistance(typed, word.slice(0, typed.length + limit), limit, true) +
                longer / word.length
            : Infinity,
        );
        if (distance < best.distance || (distance === best.distance && uses > best.uses)) {
          best = { word, distance, uses };
        }
      }
    });
    return best.word;
  }

  private add(word: string): void {
    const known = this.entries.get(word);
    if (known) return void known.uses++;
    const entry = { word, bits: letterBits(word), uses: 1 };
    (this.shelves[Math.floor(this.entries.size / SHELF)] ??= []).push(entry);
    this.entries.set(word, entry);
  }
}
