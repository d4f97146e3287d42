import {
  findPassage,
  rangeRects,
  rangeText,
  type PageSize,
  type PageText,
  type Point,
  type Rect,
  type TextRange,
} from '@textbook/book-text';
import { countCharacters, firstCharacters, maxLength, type Annotation } from '@textbook/contract';

/** Words of a page, as a mark or a quote keeps them. */
export interface Passage {
  passage: string | null;
  rects: Rect[];
}

export function passageOf(page: PageText, range: TextRange): Passage {
  const text = rangeText(page, range);
  const fits = countCharacters(text) <= maxLength.passage;
  const passage = fits ? text : `${firstCharacters(text, maxLength.passage - 1)}…`;
  return { passage, rects: rangeRects(page, range) };
}

export function boundsOf(rects: readonly Rect[]): Rect | undefined {
  if (rects.length === 0) return undefined;
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const w = Math.max(...rects.map((rect) => rect.x + rect.w)) - x;
  const h = Math.max(...rects.map((rect) => rect.y + rect.h)) - y;
  return { x, y, w, h };
}

/** A new version of a book can move a mark's words on their page. The mark goes with them. */
export function followWords(mark: Annotation, page: PageText): Annotation {
  const range = mark.passage && findPassage(page, mark.passage, mark.rects[0]);
  return range && mark.rects.length > 0 ? { ...mark, rects: rangeRects(page, range) } : mark;
}

/** A pin's distance from the page's edge, and from the next, in fractions of the page's width. */
const PIN_INSET = 0.04;
const PIN_SPACING = 0.065;

export interface Pin {
  note: Annotation;
  at: Point;
}

/** A pin in the right margin for each note, level with its words where the others leave room. */
export function placePins(marks: readonly Annotation[], size: PageSize): Pin[] {
  const aspect = size.width / size.height;
  const [inset, spacing] = [PIN_INSET * aspect, PIN_SPACING * aspect];
  const notes = marks
    .filter(({ text }) => text)
    .map((note) => ({ note, y: note.rects[0] ? note.rects[0].y + note.rects[0].h / 2 : 0 }))
    .sort((a, b) => a.y - b.y);
  let free = inset;
  return notes.map(({ note, y }, index) => {
    const lowest = 1 - inset - (notes.length - 1 - index) * spacing;
    const placed = Math.min(Math.max(Math.min(y, lowest), free), 1 - inset);
    free = placed + spacing;
    return { note, at: { x: 1 - PIN_INSET, y: placed } };
  });
}

/** How far, in points on the screen, a tap may miss. */
const PIN_REACH = 22;
const MARK_REACH = 8;

/** The mark that a tap means, on a page that is `shown` this large. Of several, the smallest. */
export function markAt(
  marks: readonly Annotation[],
  point: Point,
  shown: PageSize,
): Annotation | undefined {
  const distanceTo = ({ x, y, w, h }: Rect): number =>
    Math.hypot(
      Math.max(0, x - point.x, point.x - x - w) * shown.width,
      Math.max(0, y - point.y, point.y - y - h) * shown.height,
    );
  const area = ({ rects }: Annotation): number => rects.reduce((sum, { w, h }) => sum + w * h, 0);
  const candidates = [
    ...placePins(marks, shown).map(({ note, at }) => ({
      mark: note,
      miss: distanceTo({ ...at, w: 0, h: 0 }) / PIN_REACH,
    })),
    ...marks.map((mark) => ({ mark, miss: Math.min(...mark.rects.map(distanceTo)) / MARK_REACH })),
  ];
  return candidates
    .filter(({ miss }) => miss <= 1)
    .sort((a, b) => a.miss - b.miss || area(a.mark) - area(b.mark))[0]?.mark;
}
