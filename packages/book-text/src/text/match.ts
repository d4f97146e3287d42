import { continuesWord, type TextRange } from './characters';
import { foldQuery, foldText, sourceRange, type Folded } from './fold';

export interface MatchOptions {
  /** Leaves out matches that start or end inside a word. */
  wholeWord?: boolean;
}

/** Where `needle` ends if it starts at `start`, its hyphens and spaces standing for line ends too. */
export function endAcrossLines(
  { text, hyphens, breaks }: Folded,
  needle: string,
  start: number,
): number {
  let at = start;
  for (let index = 0; index < needle.length; index++) {
    const wanted = needle.charAt(index);
    if (text.charAt(at) === wanted) at++;
    else if (wanted === '-' && hyphens.includes(at)) index += needle[index + 1] === ' ' ? 1 : 0;
    else if (wanted !== ' ' || !breaks.includes(at)) return -1;
  }
  return at;
}

/** Finds one folded query in any number of folded texts. Matches never overlap. */
export class Matcher {
  /** The folded query. */
  readonly needle: string;
  readonly wholeWord: boolean;
  /** What the query has before each of its hyphens, and before each of its spaces. */
  private readonly beforeHyphens: string[] = [];
  private readonly beforeSpaces: string[] = [];

  constructor(query: string, { wholeWord = false }: MatchOptions = {}) {
    this.needle = foldQuery(query);
    this.wholeWord = wholeWord;
    for (let index = 0; index < this.needle.length; index++) {
      if (this.needle[index] === '-') this.beforeHyphens.push(this.needle.slice(0, index));
      if (this.needle[index] === ' ') this.beforeSpaces.push(this.needle.slice(0, index));
    }
  }

  count(folded: Folded): number {
    const brokenMatches = this.brokenMatches(folded);
    return brokenMatches ? this.merged(folded, brokenMatches).length : this.scan(folded);
  }

  ranges(folded: Folded): TextRange[] {
    return this.merged(folded, this.brokenMatches(folded) ?? []);
  }

  /** Counts the matches that are spelt exactly as the query. This is the hot loop of a search. */
  private scan(folded: Folded, found?: TextRange[]): number {
    const { text } = folded;
    const { needle, wholeWord } = this;
    const { length } = needle;
    let count = 0;
    let start = length === 0 ? -1 : text.indexOf(needle);
    while (start >= 0) {
      if (wholeWord && !isWhole(folded, start, start + length)) {
        start = text.indexOf(needle, start + 1);
        continue;
      }
      count++;
      found?.push({ start, end: start + length });
      start = text.indexOf(needle, start + length);
    }
    return count;
  }

  /** The matches in which a hyphen or space of the query falls on a line end that was left out. */
  private brokenMatches(folded: Folded): TextRange[] | undefined {
    const atHyphens = this.matchesAt(folded, folded.hyphens, this.beforeHyphens);
    return this.matchesAt(folded, folded.breaks, this.beforeSpaces, atHyphens);
  }

  private matchesAt(
    folded: Folded,
    joints: number[],
    prefixes: string[],
    found?: TextRange[],
  ): TextRange[] | undefined {
    if (joints.length === 0 || prefixes.length === 0) return found;
    for (const prefix of prefixes) {
      for (const joint of joints) {
        const start = joint - prefix.length;
        if (start < 0 || !folded.text.startsWith(prefix, start)) continue;
        const end = endAcrossLines(folded, this.needle, start);
        if (end <= start || (this.wholeWord && !isWhole(folded, start, end))) continue;
        (found ??= []).push({ start, end });
      }
    }
    return found;
  }

  private merged(folded: Folded, found: TextRange[]): TextRange[] {
    this.scan(folded, found);
    let taken = 0;
    return found
      .sort((a, b) => a.start - b.start)
      .filter(({ start, end }) => {
        if (start < taken) return false;
        taken = end;
        return true;
      });
  }
}

export function splitsWord({ text, breaks }: Folded, offset: number): boolean {
  return continuesWord(text, offset - 1) && continuesWord(text, offset) && !breaks.includes(offset);
}

const isWhole = (folded: Folded, start: number, end: number): boolean =>
  !splitsWord(folded, start) && !splitsWord(folded, end);

/** Every place where `query` occurs in a plain string, compared as book search compares. */
export function findInText(text: string, query: string, options?: MatchOptions): TextRange[] {
  const folded = foldText(text);
  return new Matcher(query, options)
    .ranges(folded)
    .map((range) => sourceRange(text, folded.anchors, range));
}
