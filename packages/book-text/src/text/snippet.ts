import { clusterEnd, clusterStart, isUnspaced, type TextRange } from './characters';
import { joinLines } from './join-lines';

/** Text on one line, in the source's own spelling. Its range runs from the first mark to the last. */
export interface Snippet extends TextRange {
  text: string;
  /** The words that were found. */
  marks: TextRange[];
}

const CONTEXT_BEFORE = 36;
const CONTEXT_AFTER = 72;
/** What is kept on each side of a cut between two words that stand far apart. */
const CONTEXT_BETWEEN = 14;
/** The dots that lead to a page number, or that a pupil is to write on. */
const LEADER = /\s*(?:[.·․…_]\s?){4,}\s*/g;

function contextStart(text: string, start: number, length: number): number {
  // A Chinese or Japanese character is twice as wide as a letter.
  const from = start - length / (isUnspaced(text.charAt(start)) ? 2 : 1);
  if (from <= 0) return 0;
  const space = text.slice(from, start).indexOf(' ');
  return space < 0 ? clusterStart(text, from) : from + space + 1;
}

function contextEnd(text: string, end: number, length: number): number {
  const to = end + length / (isUnspaced(text.charAt(end - 1)) ? 2 : 1);
  if (to >= text.length) return text.length;
  const space = text.slice(end, to).lastIndexOf(' ');
  return space <= 0 ? clusterEnd(text, clusterStart(text, to)) : end + space;
}

function shortened(between: string): string {
  const head = contextEnd(between, 0, CONTEXT_BETWEEN);
  const reach = contextStart(between, between.length - 1, CONTEXT_BETWEEN);
  // One long word is kept whole.
  const tail = between.lastIndexOf(' ', reach) + 1 || reach;
  return tail - head > CONTEXT_BETWEEN
    ? `${between.slice(0, head)} … ${between.slice(tail)}`
    : between;
}

interface Quoting {
  /** Whoever typed the hyphen of a word broken at a line end sees it in the match. */
  query?: string;
  /** Cuts what stands between words that are far apart. */
  short?: boolean;
  /** Whether the text goes on, before and after the range. */
  open?: [boolean, boolean];
  /** A text whose hyphenated words keep their hyphen at a line end. */
  compounds?: string;
}

/** A range of a text on one line and without leaders, with these words marked. */
export function quote(
  text: string,
  range: TextRange,
  words: readonly TextRange[],
  { query = '', short = false, open = [false, false], compounds = text }: Quoting = {},
): Snippet {
  /** Each cut keeps one character of the word beside it, which decides how a line end is joined. */
  function context(from: number, to: number, afterWord: boolean, beforeWord: boolean): string {
    if (from >= to) return '';
    const joined = joinLines(
      text.slice(from - Number(afterWord), to + Number(beforeWord)),
      compounds,
    );
    const own = joined.slice(Number(afterWord), joined.length - Number(beforeWord));
    return own.replace(LEADER, ' ');
  }

  const marks: TextRange[] = [];
  let line = open[0] ? '…' : '';
  let at = range.start;
  for (const { start, end } of words) {
    const before = context(at, start, marks.length > 0, true);
    line += marks.length === 0 ? before.trimStart() : short ? shortened(before) : before;
    const found = text.slice(start, end);
    const word = joinLines(found, query.includes('-') ? found.replaceAll('\n', '') : compounds);
    marks.push({ start: line.length, end: (line += word).length });
    at = end;
  }
  line += context(at, range.end, marks.length > 0, false).trimEnd() + (open[1] ? '…' : '');
  return { text: line, start: marks[0]?.start ?? 0, end: marks.at(-1)?.end ?? 0, marks };
}

/** In a table of contents, the lines around a hit are other entries. */
function entryAround(text: string, { start, end }: TextRange): TextRange | undefined {
  const from = text.lastIndexOf('\n', start) + 1;
  const lineEnd = text.indexOf('\n', end);
  const to = lineEnd < 0 ? text.length : lineEnd;
  return text.slice(end, to).search(LEADER) < 0 ? undefined : { start: from, end: to };
}

/** The words around those that were found, with "…" where the text goes on. */
export function snippetOfWords(text: string, words: readonly TextRange[], query = ''): Snippet {
  const found = { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
  const entry = entryAround(text, found) ?? { start: 0, end: text.length };
  const lead = words.length > 1 ? CONTEXT_BETWEEN : CONTEXT_BEFORE;
  const start = Math.max(entry.start, contextStart(text, found.start, lead));
  const end = entry.end < text.length ? entry.end : contextEnd(text, found.end, CONTEXT_AFTER);
  const open: Quoting['open'] = [start > entry.start, end < entry.end];
  return quote(text, { start, end }, words, { query, short: true, open });
}

export const snippetAround = (text: string, match: TextRange, query = ''): Snippet =>
  snippetOfWords(text, [match], query);
