import { firstWhere } from '../bisect';
import { continuesWord, type TextRange } from '../text/characters';
import type { Folded } from '../text/fold';
import { Matcher, splitsWord } from '../text/match';
import type { BookText } from './book-text';
import type { Language } from './language';
import type { QueryPart } from './query';

/** How a word of the book fits a word of the query, from the best. */
export const FIT = { same: 0, inflected: 1, derived: 2, begun: 3, inside: 4 } as const;
export type Fit = (typeof FIT)[keyof typeof FIT];

export interface Occurrence extends TextRange {
  fit: Fit;
}

const NONE: readonly Occurrence[] = [];
const MIN_ROOT = 3;
/** Forms whose lengths differ by more than this are other words of one family. */
const INFLECTION = 2;
const MAX_ENDING = 6;

function commonLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

const isOneWord = (text: string): boolean =>
  !/\d/.test(text) && [...text].every((character) => continuesWord(character, 0));

/** The last of some rising offsets that lies from `start` up to `end`. */
function gapWithin(offsets: number[], start: number, end: number): number | undefined {
  if (offsets.length === 0) return undefined;
  const gap = offsets[firstWhere(offsets.length, (at) => (offsets[at] ?? 0) >= end) - 1];
  return gap !== undefined && gap >= start ? gap : undefined;
}

/** A part of a query, found in all its forms. */
export class Term {
  readonly text: string;
  readonly literal: boolean;
  readonly hasForms: boolean;
  private readonly language: Language;
  private readonly worstFit: Fit;
  /** Finds what is not one plain word. */
  private readonly matcher: Matcher | undefined;
  /** What all its forms start with. A stem's last letter may not be theirs, as in "studi". */
  private readonly root: string;
  private readonly fits = new Map<string, Fit>();
  private readonly found: (readonly Occurrence[])[] = [];
  private readonly pages: readonly Folded[];

  /** `typed` finds the whole query. A term that is all of it shares what that has found. */
  constructor(
    { text, literal }: QueryPart,
    { language, pages }: BookText,
    worstFit: Fit,
    typed: Matcher,
  ) {
    this.pages = pages;
    this.text = text;
    this.literal = literal;
    this.language = language;
    this.worstFit = worstFit;
    const plain = !literal && isOneWord(text);
    this.hasForms = plain && text.length >= MIN_ROOT;
    if (!plain) this.matcher = typed.needle === text ? typed : new Matcher(text);
    const shared = plain ? commonLength(text, language.stem(text)) : 0;
    this.root = text.slice(0, Math.max(shared - 1, MIN_ROOT));
  }

  /** Whether a short folded text has it as a word, in any form. */
  isIn(text: string): boolean {
    if (!this.matcher && !text.includes(this.root)) return false;
    return this.scan({ text, hyphens: [], breaks: [] }).some(({ fit }) => fit <= FIT.derived);
  }

  /** Its occurrences on a page of the book. */
  on(page: number): readonly Occurrence[] {
    const text = this.pages[page - 1];
    return (this.found[page] ??= text ? this.scan(text) : NONE);
  }

  private scan(page: Folded): readonly Occurrence[] {
    if (this.matcher) {
      return this.matcher.ranges(page).flatMap(({ start, end }) => {
        const ending = splitsWord(page, end) ? FIT.begun : FIT.same;
        const fit = splitsWord(page, start) ? FIT.inside : ending;
        return fit <= this.worstFit ? { start, end, fit } : [];
      });
    }
    const { text, breaks } = page;
    const { root } = this;
    let found: Occurrence[] | undefined;
    for (let start = text.indexOf(root), end; start >= 0; start = text.indexOf(root, end)) {
      end = start + root.length;
      if (continuesWord(text, start - 1) && !breaks.includes(start)) continue;
      while (continuesWord(text, end)) end++;
      let fit = this.fitOf(text.slice(start, end));
      // A doubtful space may end the word, as the one before a footnote's number does.
      const gap = fit === FIT.same ? undefined : gapWithin(breaks, start + root.length, end);
      const shorter = gap === undefined ? fit : this.fitOf(text.slice(start, gap));
      if (gap !== undefined && shorter < fit) [end, fit] = [gap, shorter];
      if (fit <= this.worstFit) (found ??= []).push({ start, end, fit });
    }
    return found ?? NONE;
  }

  private fitOf(word: string): Fit {
    let fit = this.fits.get(word);
    if (fit === undefined) this.fits.set(word, (fit = this.compare(word)));
    return fit;
  }

  private compare(word: string): Fit {
    const { text, language } = this;
    if (word === text) return FIT.same;
    const ending = Math.abs(word.length - text.length);
    const related =
      this.hasForms &&
      ending <= Math.min(MAX_ENDING, text.length - 1) &&
      language.stem(word) === language.stem(text);
    if (related) return ending <= INFLECTION ? FIT.inflected : FIT.derived;
    return word.startsWith(text) && text.length > 1 ? FIT.begun : FIT.inside;
  }
}
