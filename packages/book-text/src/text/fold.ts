import { firstWhere } from '../bisect';
import { clusterEnd, DOUBTFUL_SPACE, isUnspaced, TRAILING, type TextRange } from './characters';
import { foldCharacter } from './fold-character';

/** Text as search compares it. Both lists hold rising offsets into `text`. */
export interface Folded {
  text: string;
  /** Where a hyphen and a line end were left out. A query may have the hyphen or not. */
  hyphens: number[];
  /** Where a doubtful space or line end was left out. A query may have a space or not. */
  breaks: number[];
}

/** A page's folded text. Its range is the body, which a phrase may leave for the next page's. */
export interface FoldedPage extends Folded, TextRange {
  /** Whether the body ends inside a word. Its hyphen is then outside the range. */
  hyphenated: boolean;
}

/** Pairs of a folded offset and its source offset, wherever the two stop keeping step. */
export type Anchors = number[];

// Plain ASCII words, which need only lower case; or white space; or one character with its marks.
const TOKEN = new RegExp(
  `([!-_a-~]+(?: [!-_a-~]+)*(?![${TRAILING}]))|(\\s+)|[^][${TRAILING}]*`,
  'gu',
);
const LETTER = /[\p{L}\p{M}]/u;
const HYPHEN = /[-\u2010\u2011\u00ad]/;
const HANGUL = /[\uac00-\ud7af]/;
const TIE = /[-/]/;
const BROKEN_WORD = new RegExp(`${LETTER.source}${HYPHEN.source}$`, 'u');

/** What white space between two folded characters is to a query. */
export function spacingAt(
  last: string,
  next: string,
  endsLine: boolean,
): 'none' | 'either' | 'space' {
  if (isUnspaced(last) || isUnspaced(next)) return 'none';
  const tied = endsLine && (TIE.test(last) || (HANGUL.test(last) && HANGUL.test(next)));
  return tied ? 'either' : 'space';
}

/** Folds case, accents and spacing away, and records how to get back to the source. */
export function foldText(source: string): Folded & { anchors: Anchors } {
  const pieces: string[] = [];
  const hyphens: number[] = [];
  const breaks: number[] = [];
  const anchors: Anchors = [];
  let length = 0;
  let lead = 0;
  let tail = '';
  let gap: { offset: number; spaces: string } | null = null;

  function append(piece: string, offset: number): void {
    if (offset - length !== lead) anchors.push(length, offset);
    lead = offset - length;
    pieces.push(piece);
    length += piece.length;
    tail = (tail + piece.slice(-2)).slice(-2);
  }

  function bridge(offset: number, spaces: string, next: string): void {
    const endsLine = spaces.includes('\n');
    const last = tail.slice(-1);
    const hyphenated = endsLine && HYPHEN.test(source.charAt(offset - 1)) && LETTER.test(next);
    if (hyphenated && last !== '-') {
      hyphens.push(length);
    } else if (hyphenated && tail.length === 2 && LETTER.test(tail.charAt(0))) {
      pieces.push((pieces.pop() ?? '').slice(0, -1));
      hyphens.push(--length);
      if (anchors[anchors.length - 2] === length) {
        anchors.length -= 2;
        lead = NaN;
      }
    } else {
      const spacing = spacingAt(last, next, endsLine);
      if (spacing === 'none') return;
      if (spacing === 'either' || spaces.replaceAll(DOUBTFUL_SPACE, '') === '') breaks.push(length);
      else append(' ', offset);
    }
  }

  TOKEN.lastIndex = 0;
  for (let token = TOKEN.exec(source); token; token = TOKEN.exec(source)) {
    const [text, ascii, space] = token;
    if (space) {
      gap ??= { offset: token.index, spaces: '' };
      gap.spaces += space;
      continue;
    }
    const folded = ascii ? ascii.toLowerCase() : foldCharacter(text);
    if (folded === '') continue;
    if (gap && length > 0) bridge(gap.offset, gap.spaces, folded.charAt(0));
    gap = null;
    if (ascii) append(folded, token.index);
    else for (let unit = 0; unit < folded.length; unit++) append(folded.charAt(unit), token.index);
  }
  return { text: pieces.join(''), hyphens, breaks, anchors };
}

/** What someone typed, as search compares it. A pasted line end is only a space. */
export const foldQuery = (query: string): string => foldText(query.replace(/\s+/g, ' ')).text;

function sourceOffset(anchors: Anchors, offset: number): number {
  const next = 2 * firstWhere(anchors.length >> 1, (pair) => (anchors[2 * pair] ?? 0) > offset);
  return offset + (anchors[next - 1] ?? 0) - (anchors[next - 2] ?? 0);
}

/** Leads from offsets in the source to those in its folded text, which is `length` long. */
export function foldedOffsets(anchors: Anchors, length: number): (offset: number) => number {
  return (offset) => {
    const next =
      2 * firstWhere(anchors.length >> 1, (pair) => (anchors[2 * pair + 1] ?? 0) >= offset);
    const lead = (anchors[next - 1] ?? 0) - (anchors[next - 2] ?? 0);
    return Math.max(0, Math.min(offset - lead, anchors[next] ?? length));
  };
}

/** Folds a page whose `body` is this range of `source`. */
export function foldPage(source: string, body: TextRange): FoldedPage & { anchors: Anchors } {
  const folded = foldText(source);
  const hyphenated = BROKEN_WORD.test(source.slice(body.start, body.end).slice(-2));
  const foldedOffset = foldedOffsets(folded.anchors, folded.text.length);
  const [start, end] = [foldedOffset(body.start), foldedOffset(body.end - Number(hyphenated))];
  return { ...folded, start, end, hyphenated };
}

/** The whole source characters that a range of folded text came from. */
export function sourceRange(source: string, anchors: Anchors, folded: TextRange): TextRange {
  return {
    start: sourceOffset(anchors, folded.start),
    end: clusterEnd(source, sourceOffset(anchors, folded.end - 1)),
  };
}
