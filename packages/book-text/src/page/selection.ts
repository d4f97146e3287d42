import { clusterEnd, clusterStart, continuesWord, type TextRange } from '../text/characters';
import { compoundsOf, joinLines } from '../text/join-lines';
import { lowest } from '../lowest';
import { alongRun, edgeAt, nearestRun, outside, runEnd } from './runs';
import type { PageContent, PageText, Point } from './types';

/** How far from a word, in PDF points, a finger may land and still mean it. */
const REACH = 12;
/** Between letters, an apostrophe, a doubtful space or a line-end hyphen is inside a word. */
const TIE_BEFORE = /[\p{L}\p{M}](['’\u200a]|[-\u2010\u00ad]\n)$/u;
const TIE_AFTER = /^(['’\u200a]|[-\u2010\u00ad]\n)\p{L}/u;

function wordAround(text: string, offset: number): TextRange {
  let start = clusterStart(text, offset);
  let end = clusterEnd(text, start);
  if (!continuesWord(text, start)) return { start, end };
  for (let tie = 0; tie >= 0;) {
    for (start -= tie; continuesWord(text, start - 1);) start--;
    tie = TIE_BEFORE.exec(text.slice(Math.max(0, start - 3), start))?.[1]?.length ?? -1;
  }
  for (let tie = 0; tie >= 0;) {
    for (end += tie; continuesWord(text, end);) end++;
    tie = TIE_AFTER.exec(text.slice(end, end + 3))?.[1]?.length ?? -1;
  }
  return { start, end };
}

/** The word under a long press, or `null` away from text. In Chinese or Japanese, one character. */
export function wordAt(page: PageText, point: Point): TextRange | null {
  const nearest = nearestRun(page, point);
  if (!nearest || nearest.distance > REACH) return null;
  const { run } = nearest;
  const along = alongRun(run, point);
  const letters = run.edges
    .map((_edge, index) => run.start + index)
    .filter((offset) => offset < runEnd(run) && page.text.charAt(offset).trim() !== '');
  const offset = lowest(letters, (at) => outside(along, edgeAt(run, at), edgeAt(run, at + 1)));
  return offset === undefined ? null : wordAround(page.text, offset);
}

/** The caret position nearest to a dragged handle, or `null` on a page without text. */
export function offsetAt(page: PageText, point: Point): number | null {
  const run = nearestRun(page, point)?.run;
  if (!run) return null;
  const along = alongRun(run, point);
  const carets = run.edges
    .map((_edge, index) => run.start + index)
    .filter((offset) => clusterStart(page.text, offset) === offset);
  return lowest(carets, (offset) => Math.abs(edgeAt(run, offset) - along)) ?? run.start;
}

/** A range's text on one line, to copy or to keep with a mark. */
export function rangeText(page: PageContent, { start, end }: TextRange): string {
  return joinLines(page.text.slice(start, end).trim(), compoundsOf(page));
}
