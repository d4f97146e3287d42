import {
  offsetAt,
  rangeRects,
  wordAt,
  type PageText,
  type Point,
  type TextRange,
} from '@textbook/book-text';

export interface Selection {
  /** What stays selected however the drag moves. `null` after a press away from any word. */
  anchor: TextRange | null;
  range: TextRange | null;
  dragging: boolean;
  /** Whether the sheet is up. It waits for the first drag to end, and stays through later ones. */
  offered: boolean;
}

export type SelectionEvent =
  | { type: 'begin'; point: Point; unit: 'word' | 'caret' }
  | { type: 'grab'; handle: 'start' | 'end' }
  | { type: 'extend'; point: Point }
  | { type: 'finish' }
  | { type: 'clear' };

export const NO_SELECTION: Selection = {
  anchor: null,
  range: null,
  dragging: false,
  offered: false,
};

const caret = (offset: number | null): TextRange | null =>
  offset === null ? null : { start: offset, end: offset };

function extend(page: PageText, selection: Selection, point: Point): Selection {
  const { anchor } = selection;
  const offset = offsetAt(page, point);
  if (!anchor || offset === null) return selection;
  // A drag that began on a word grows by words, as a finger hides the letter that it is on.
  const reached = (anchor.end > anchor.start && wordAt(page, point)) || {
    start: offset,
    end: offset,
  };
  const range = {
    start: Math.min(anchor.start, reached.start),
    end: Math.max(anchor.end, reached.end),
  };
  const same = range.start === selection.range?.start && range.end === selection.range.end;
  return same || rangeRects(page, range).length === 0 ? selection : { ...selection, range };
}

export function nextSelection(
  page: PageText,
  selection: Selection,
  event: SelectionEvent,
): Selection {
  switch (event.type) {
    case 'begin': {
      const word = event.unit === 'word' ? wordAt(page, event.point) : null;
      const anchor = event.unit === 'word' ? word : caret(offsetAt(page, event.point));
      return { ...selection, anchor, range: word, dragging: true };
    }
    case 'grab': {
      const other = selection.range?.[event.handle === 'start' ? 'end' : 'start'];
      return { ...selection, anchor: caret(other ?? null), dragging: true };
    }
    case 'extend':
      return selection.dragging ? extend(page, selection, event.point) : selection;
    case 'finish':
      return selection.range ? { ...selection, dragging: false, offered: true } : NO_SELECTION;
    case 'clear':
      return NO_SELECTION;
  }
}
