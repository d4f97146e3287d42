import { clusterEnd, clusterStart, isUnspaced, type TextRange } from './characters';
import { joinLines } from './join-lines';

/** One line of context. `text.slice(start, end)` is the match, in the source's own spelling. */
export interface Snippet extends TextRange {
  text: string;
}

const CONTEXT_BEFORE = 36;
const CONTEXT_AFTER = 72;

function contextStart(text: string, start: number): number {
  // A Chinese or Japanese character is twice as wide as a letter.
  const from = start - CONTEXT_BEFORE / (isUnspaced(text.charAt(start)) ? 2 : 1);
  if (from <= 0) return 0;
  const space = text.slice(from, start).indexOf(' ');
  return space < 0 ? clusterStart(text, from) : from + space + 1;
}

function contextEnd(text: string, end: number): number {
  const to = end + CONTEXT_AFTER / (isUnspaced(text.charAt(end - 1)) ? 2 : 1);
  if (to >= text.length) return text.length;
  const space = text.slice(end, to).lastIndexOf(' ');
  return space <= 0 ? clusterEnd(text, clusterStart(text, to)) : end + space;
}

/** The words around a match, on one line, with "…" where the text goes on. */
export function snippetAround(text: string, { start, end }: TextRange, query = ''): Snippet {
  const from = contextStart(text, start);
  const to = contextEnd(text, end);
  // Each cut keeps one character of the match, which decides how a line end beside it is joined.
  const before = (from > 0 ? '…' : '') + joinLines(text.slice(from, start + 1), text).slice(0, -1);
  const after = joinLines(text.slice(end - 1, to), text).slice(1) + (to < text.length ? '…' : '');
  // Whoever typed the hyphen of a word broken at a line end sees it in the match.
  const found = text.slice(start, end);
  const match = joinLines(found, query.includes('-') ? found.replaceAll('\n', '') : text);
  return { text: before + match + after, start: before.length, end: before.length + match.length };
}
