import {
  offsetAt,
  rangeHandles,
  rangeText,
  wordAt,
  type PageText,
  type Point,
  type TextRange,
} from '@textbook/book-text';
import type { Grip } from '../stage/grips';

/** What a drag starts from: the word or the caret position under it, or a handle. */
type Hold = 'word' | 'caret' | Grip['end'];

export interface Selection {
  range: TextRange | null;
  drag: {
    /** What stays selected however it moves. `null` after a press away from any word. */
    anchor: TextRange | null;
    /** From the finger to the middle of the handle that it holds. */
    lead: Point;
  } | null;
  /** Whether the sheet is up. It waits for the first drag to end, and stays through later ones. */
  offered: boolean;
}

export type SelectionEvent =
  | { type: 'begin'; point: Point; hold: Hold }
  | { type: 'extend'; point: Point }
  | { type: 'finish' }
  | { type: 'clear' };

export const NO_SELECTION: Selection = { range: null, drag: null, offered: false };

/** A line across the text at one end of a selection, from `root` to its knob. */
export type Handle = Grip & { root: Point };

export function handlesOf(page: PageText, range: TextRange | null): Handle[] {
  const carets = range && rangeHandles(page, range);
  if (!carets) return [];
  return [
    { end: 'start' as const, tip: carets.start.top, root: carets.start.bottom },
    { end: 'end' as const, tip: carets.end.bottom, root: carets.end.top },
  ].map(({ end, tip, root }) => {
    const outward = { x: Math.sign(tip.x - root.x), y: Math.sign(tip.y - root.y) };
    return { end, tip, root, outward };
  });
}

const caret = (offset: number): TextRange => ({ start: offset, end: offset });

function begin(page: PageText, selection: Selection, point: Point, hold: Hold): Selection {
  const { range } = selection;
  const handle = handlesOf(page, range).find(({ end }) => end === hold);
  if (handle && range) {
    const { tip, root } = handle;
    const lead = { x: (tip.x + root.x) / 2 - point.x, y: (tip.y + root.y) / 2 - point.y };
    return {
      ...selection,
      drag: { lead, anchor: caret(hold === 'start' ? range.end : range.start) },
    };
  }
  const word = hold === 'word' ? wordAt(page, point) : null;
  const offset = hold === 'caret' ? offsetAt(page, point) : null;
  const anchor = offset === null ? word : caret(offset);
  return { ...selection, range: word, drag: { anchor, lead: { x: 0, y: 0 } } };
}

function extend(page: PageText, selection: Selection, finger: Point): Selection {
  if (!selection.drag?.anchor) return selection;
  const { anchor, lead } = selection.drag;
  const point = { x: finger.x + lead.x, y: finger.y + lead.y };
  // A drag that began on a word grows by words, as a finger hides the letter that it is on.
  const word = anchor.end > anchor.start ? wordAt(page, point) : null;
  const { start, end } = word ?? caret(offsetAt(page, point) ?? anchor.start);
  const range = { start: Math.min(anchor.start, start), end: Math.max(anchor.end, end) };
  const same = range.start === selection.range?.start && range.end === selection.range.end;
  return same || rangeText(page, range) === '' ? selection : { ...selection, range };
}

export function nextSelection(
  page: PageText,
  selection: Selection,
  event: SelectionEvent,
): Selection {
  switch (event.type) {
    case 'begin':
      return begin(page, selection, event.point, event.hold);
    case 'extend':
      return extend(page, selection, event.point);
    case 'finish':
      return selection.range ? { ...selection, drag: null, offered: true } : NO_SELECTION;
    case 'clear':
      return NO_SELECTION;
  }
}
