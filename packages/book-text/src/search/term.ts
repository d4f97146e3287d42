import { continuesWord, type TextRange } from '../text/characters';
import type { Folded } from '../text/fold';
import { Matcher, splitsWord } from '../text/match';
import type { Language } from './language';
import type { QueryPart } from './query';

/** How a word of the book fits a word of the query, from the best. */
export const FIT = { same: 0, inflected: 1, derived: 2, begun: 3, inside: 4 } as const;
export type Fit = (typeof FIT)[keyof typeof FIT];

export interface Occurrence extends TextRange {
  fit: Fit;
}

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
  private readonly found = new Map<Folded, Occurrence[]>();

  constructor({ text, literal }: QueryPart, language: Language, worstFit: Fit) {
    this.text = text;
    this.literal = literal;
    this.language = language;
    this.worstFit = worstFit;
    const plain = !literal && isOneWord(text);
    this.hasForms = plain && text.length >= MIN_ROOT;
    this.matcher = plain ? undefined : new Matcher(text);
    const shared = plain ? commonLength(text, language.stem(text)) : 0;
    this.root = text.slice(0, Math.max(shared - 1, MIN_ROOT));
  }

  /** Whether a short folded text has it as a word, in any form. */
  isIn(text: string): boolean {
    if (!this.matcher && !text.includes(this.root)) return false;
    return this.scan({ text, hyphens: [], breaks: [] }).some(({ fit }) => fit <= FIT.derived);
  }

  find(page: Folded): Occurrence[] {
    let found = this.found.get(page);
    if (!found) this.found.set(page, (found = this.scan(page)));
    return found;
  }

  private scan(page: Folded): Occurrence[] {
    const found: Occurrence[] = [];
    if (this.matcher) {
      for (const { start, end } of this.matcher.ranges(page)) {
        const whole = splitsWord(page, end) ? FIT.begun : FIT.same;
        const fit = splitsWord(page, start) ? FIT.inside : whole;
        if (fit <= this.worstFit) found.push({ start, end, fit });
      }
      return found;
    }
    const { text } = page;
    const { root } = this;
    for (let start = text.indexOf(root), end; start >= 0; start = text.indexOf(root, end)) {
      end = start + root.length;
      if (continuesWord(text, start - 1) && !page.breaks.includes(start)) continue;
      while (continuesWord(text, end)) end++;
      // A doubtful space may end the word, as the one before a footnote's number does.
      for (const gap of page.breaks) {
        if (gap < start + root.length || gap >= end) continue;
        if (this.fitOf(text.slice(start, gap)) < this.fitOf(text.slice(start, end))) end = gap;
      }
      const fit = this.fitOf(text.slice(start, end));
      if (fit <= this.worstFit) found.push({ start, end, fit });
    }
    return found;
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
