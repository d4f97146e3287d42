import type { TextRange } from '../text/characters';
import type { Occurrence, Term } from './term';

/** About two lines of print, and half a line more for each word past the second. */
const REACH = 200;
const REACH_PER_TERM = 50;

/** A stretch of folded text that holds every term. `words` are in the order of the text. */
export interface Window extends TextRange {
  words: Occurrence[];
  /** Whether that is the order of the query too. */
  inOrder: boolean;
}

const NONE: readonly Window[] = [];

/** Gives for a page every stretch within reach that holds all the terms, and no shorter such stretch. */
export function windowsOf(terms: readonly Term[]): (page: number) => readonly Window[] {
  // The longest word is likely the rarest, and rules out most pages.
  const byLength = [...terms].sort((a, b) => b.text.length - a.text.length);
  return (page) => {
    for (let at = 0; at < byLength.length; at++) {
      if (byLength[at]?.on(page).length === 0) return NONE;
    }
    return windowsAmong(terms.map((term) => term.on(page)));
  };
}

/** `terms` has the occurrences of each term on one page. */
function windowsAmong(terms: (readonly Occurrence[])[]): Window[] {
  const [only] = terms;
  if (only && terms.length === 1) {
    return only.map((word) => ({ start: word.start, end: word.end, words: [word], inOrder: true }));
  }
  const all = terms.flatMap((words, term) => words.map((word) => ({ word, term })));
  all.sort((a, b) => a.word.start - b.word.start || a.word.fit - b.word.fit);

  const reach = REACH + REACH_PER_TERM * (terms.length - 2);
  const windows: Window[] = [];
  const latest: Occurrence[] = [];
  let [seen, taken] = [0, 0];
  for (const { word, term } of all) {
    // One word does not stand for two terms.
    if (word.start < taken) continue;
    taken = word.end;
    if (!latest[term]) seen++;
    latest[term] = word;
    if (seen < terms.length) continue;
    let { start } = word;
    for (const other of latest) start = Math.min(start, other.start);
    if (word.end - start > reach || windows.at(-1)?.start === start) continue;
    const words = [...latest].sort((a, b) => a.start - b.start);
    const inOrder = words.every((other, place) => other === latest[place]);
    windows.push({ start, end: word.end, words, inOrder });
  }
  return windows;
}

export const overlap = (a: TextRange, b: TextRange): boolean => a.start < b.end && b.start < a.end;

/** The windows that overlap none of the `taken` ranges. Of two that overlap, the shorter stays. */
export function apart(windows: readonly Window[], taken: readonly TextRange[]): Window[] {
  const kept: Window[] = [];
  for (const window of windows) {
    if (taken.some((range) => overlap(range, window))) continue;
    const last = kept.at(-1);
    if (!last || !overlap(last, window)) kept.push(window);
    else if (window.end - window.start < last.end - last.start) kept[kept.length - 1] = window;
  }
  return kept;
}
