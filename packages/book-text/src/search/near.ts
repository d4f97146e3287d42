import { overlaps, type TextRange } from '../text/characters';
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

const byStart = (a: TextRange, b: TextRange): number => a.start - b.start;

/** The term that occurs next when so many occurrences of each have been `passed`, or -1. */
function nextTerm(terms: (readonly Occurrence[])[], passed: number[]): number {
  let next = -1;
  let first: Occurrence | undefined;
  for (let term = 0; term < terms.length; term++) {
    const word = terms[term]?.[passed[term] ?? 0];
    if (word && (!first || (word.start - first.start || word.fit - first.fit) < 0)) {
      first = word;
      next = term;
    }
  }
  return next;
}

/** `terms` has the occurrences of each term on one page. */
function windowsAmong(terms: (readonly Occurrence[])[]): Window[] {
  const [only] = terms;
  if (only && terms.length === 1) {
    return only.map((word) => ({ start: word.start, end: word.end, words: [word], inOrder: true }));
  }

  const reach = REACH + REACH_PER_TERM * (terms.length - 2);
  const windows: Window[] = [];
  const latest: Occurrence[] = [];
  const passed = terms.map(() => 0);
  let seen = 0;
  let taken = 0;
  let lastStart = -1;
  for (let term = nextTerm(terms, passed); term >= 0; term = nextTerm(terms, passed)) {
    const at = passed[term] ?? 0;
    const word = terms[term]?.[at];
    passed[term] = at + 1;
    // One word does not stand for two terms.
    if (!word || word.start < taken) continue;
    taken = word.end;
    if (!latest[term]) seen++;
    latest[term] = word;
    if (seen < terms.length) continue;
    let { start } = word;
    let inOrder = true;
    for (let other = 0, previous = -1; other < latest.length; other++) {
      const own = latest[other]?.start ?? start;
      if (own < start) start = own;
      if (own < previous) inOrder = false;
      previous = own;
    }
    if (word.end - start > reach || start === lastStart) continue;
    lastStart = start;
    const words = inOrder ? latest.slice() : latest.slice().sort(byStart);
    windows.push({ start, end: word.end, words, inOrder });
  }
  return windows;
}

/** The windows that overlap none of the `taken` ranges. Of two that overlap, the shorter stays. */
export function apart(windows: readonly Window[], taken: readonly TextRange[]): Window[] {
  const kept: Window[] = [];
  for (const window of windows) {
    if (taken.some((range) => overlaps(range, window))) continue;
    const last = kept.at(-1);
    if (!last || !overlaps(last, window)) kept.push(window);
    else if (window.end - window.start < last.end - last.start) kept[kept.length - 1] = window;
  }
  return kept;
}
