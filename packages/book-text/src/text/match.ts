import { continuesWord, isUnspaced, type TextRange } from './characters';
import { foldQuery, foldText, sourceRange, type Folded } from './fold';

export interface MatchOptions {
  /** Leaves out matches that start or end inside a word. */
  wholeWord?: boolean;
}

/** What a text may have between two pieces of a query. */
type Joint = readonly string[];

const BESIDE_SIGN: Joint = [' ', ''];
const BESIDE_DIGIT: Joint = ['-', ' ', ''];
const SPACE: Joint = ['- ', '-', ' '];
const HYPHEN: Joint = [' - ', ' -', '- ', '-', ' '];

/** A shorter piece is too common to look for alone. */
const MIN_SEED = 3;

type Kind = 'letter' | 'digit' | 'unspaced' | 'sign';

function kindAt(text: string, offset: number): Kind {
  const character = text.charAt(offset);
  if (character >= '0' && character <= '9') return 'digit';
  if (continuesWord(text, offset) || /[\ud800-\udfff]/.test(character)) return 'letter';
  return isUnspaced(character) ? 'unspaced' : 'sign';
}

/** `typed` is the space or hyphen that the query has between two characters, if any. */
function jointBetween(last: Kind, typed: string, next: Kind): Joint | undefined {
  if (typed === '-') return HYPHEN;
  if (last === 'unspaced' || next === 'unspaced') return undefined;
  if (last === 'sign' || next === 'sign') return BESIDE_SIGN;
  if (typed === ' ') return last === next ? SPACE : BESIDE_DIGIT;
  return last === next ? undefined : BESIDE_SIGN;
}

/** A hyphen as in "x-ray" or "pre- and". Elsewhere it is a sign like any other. */
const joinsWords = (text: string, at: number): boolean =>
  text[at] === '-' &&
  kindAt(text, at - 1) !== 'sign' &&
  kindAt(text, text[at + 1] === ' ' ? at + 2 : at + 1) !== 'sign';

/** Cuts a folded query wherever a text may space it otherwise. */
function cut(needle: string): { pieces: string[]; joints: Joint[] } {
  const pieces: string[] = [];
  const joints: Joint[] = [];
  let [piece, typed] = ['', ''];
  let last: Kind | undefined;
  for (let at = 0; at < needle.length; at++) {
    const character = needle.charAt(at);
    if (character === ' ' || joinsWords(needle, at)) {
      typed ||= character;
      continue;
    }
    const kind = kindAt(needle, at);
    const joint = last && jointBetween(last, typed, kind);
    if (joint) {
      pieces.push(piece);
      joints.push(joint);
      piece = '';
    }
    piece += character;
    [last, typed] = [kind, ''];
  }
  return { pieces: piece ? [...pieces, piece] : [], joints };
}

/** Whether folding left out a line end or a doubtful space here. It fits any joint. */
const isSeam = ({ hyphens, breaks }: Folded, offset: number): boolean =>
  hyphens.includes(offset) || breaks.includes(offset);

/** Finds one query in any number of folded texts. Matches never overlap. */
export class Matcher {
  /** The folded query. */
  readonly needle: string;
  readonly wholeWord: boolean;
  /** Whether a match may hold white space. */
  readonly isPhrase: boolean;
  private readonly pieces: string[];
  private readonly joints: Joint[];
  /** Every match holds one of these strings, which start with the piece at `anchor`. */
  private readonly seeds: string[];
  private readonly anchor: number;
  /** A search asks for a page's matches to count them, to rank them and to show them. */
  private readonly found = new WeakMap<Folded, readonly TextRange[]>();

  constructor(query: string, { wholeWord = false }: MatchOptions = {}) {
    this.needle = foldQuery(query);
    this.wholeWord = wholeWord;
    const { pieces, joints } = cut(this.needle);
    this.pieces = pieces;
    this.joints = joints;
    const [first = '', second = ''] = pieces;
    const longest = pieces.reduce((a, b) => (b.length > a.length ? b : a), first);
    const [joint] = joints;
    const paired = joint !== undefined && longest.length < MIN_SEED;
    this.isPhrase = joint !== undefined;
    this.anchor = paired ? 0 : pieces.indexOf(longest);
    this.seeds = paired
      ? [...new Set([...joint, ''])].map((between) => first + between + second)
      : pieces.slice(this.anchor, this.anchor + 1);
  }

  count(folded: Folded): number {
    if (this.isPhrase || this.wholeWord) return this.ranges(folded).length;
    // This is the hot loop of a search.
    const { text } = folded;
    const { needle } = this;
    const { length } = needle;
    let count = 0;
    let at = length === 0 ? -1 : text.indexOf(needle);
    for (; at >= 0; at = text.indexOf(needle, at + length)) count++;
    return count;
  }

  ranges(folded: Folded): readonly TextRange[] {
    let ranges = this.found.get(folded);
    if (!ranges) this.found.set(folded, (ranges = this.scan(folded)));
    return ranges;
  }

  private scan(folded: Folded): TextRange[] {
    const { text } = folded;
    const { seeds, wholeWord } = this;
    const found: TextRange[] = [];
    for (let index = 0; index < seeds.length; index++) {
      const seed = seeds[index] ?? '';
      for (let at = text.indexOf(seed); at >= 0; at = text.indexOf(seed, at + 1)) {
        const start = this.startBefore(folded, at);
        const end = start < 0 ? -1 : this.endAfter(folded, at);
        if (end < 0 || (wholeWord && (splitsWord(folded, start) || splitsWord(folded, end)))) {
          continue;
        }
        found.push({ start, end });
      }
    }
    if (found.length < 2) return found;
    if (seeds.length > 1) found.sort((a, b) => a.start - b.start);
    let taken = 0;
    return found.filter(({ start, end }) => {
      if (start < taken) return false;
      taken = end;
      return true;
    });
  }

  /** Where the match starts whose anchor is at `offset`, or -1. */
  private startBefore(folded: Folded, offset: number): number {
    let at = offset;
    for (let index = this.anchor - 1; index >= 0 && at >= 0; index--) {
      const piece = this.pieces[index] ?? '';
      const gap = this.gapBeside(folded, at, index, piece, -1);
      at = gap < 0 ? -1 : at - gap - piece.length;
    }
    return at;
  }

  private endAfter(folded: Folded, offset: number): number {
    let at = offset + (this.pieces[this.anchor]?.length ?? 0);
    for (let index = this.anchor; index < this.joints.length && at >= 0; index++) {
      const piece = this.pieces[index + 1] ?? '';
      const gap = this.gapBeside(folded, at, index, piece, 1);
      at = gap < 0 ? -1 : at + gap + piece.length;
    }
    return at;
  }

  /** The length of a joint at `offset` that has `piece` beyond it on the given side, or -1. */
  private gapBeside(
    folded: Folded,
    offset: number,
    joint: number,
    piece: string,
    side: 1 | -1,
  ): number {
    const { text } = folded;
    const beside = text[side > 0 ? offset : offset - 1];
    const farEnd = side > 0 ? offset + 1 : offset - 2;
    // Most places fail at the first letter past a space.
    if (beside === ' ' && text[farEnd] !== '-' && text[farEnd] !== piece.at(side > 0 ? 0 : -1))
      return -1;
    let gap = 0;
    for (
      let at = side > 0 ? offset : offset - 1;
      text[at] === ' ' || text[at] === '-';
      at += side
    ) {
      gap++;
    }
    // A piece may itself start or end with a hyphen, so shorter gaps are tried too.
    for (; gap >= 0; gap--) {
      const from = side > 0 ? offset : offset - gap;
      const start = side > 0 ? offset + gap : from - piece.length;
      if (start < 0 || !text.startsWith(piece, start)) continue;
      if (this.joints[joint]?.includes(text.slice(from, from + gap))) return gap;
      if (gap === 0 && isSeam(folded, offset)) return 0;
    }
    return -1;
  }
}

export function splitsWord({ text, breaks }: Folded, offset: number): boolean {
  return continuesWord(text, offset - 1) && continuesWord(text, offset) && !breaks.includes(offset);
}

/** Every place where `query` occurs in a plain string, compared as book search compares. */
export function findInText(text: string, query: string, options?: MatchOptions): TextRange[] {
  const folded = foldText(text);
  return new Matcher(query, options)
    .ranges(folded)
    .map((range) => sourceRange(text, folded.anchors, range));
}
