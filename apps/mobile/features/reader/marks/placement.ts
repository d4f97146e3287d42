import {
  findPassage,
  foldQuery,
  rangeRects,
  rangesIn,
  rangeText,
  type Book,
  type PageSize,
  type PageText,
  type Point,
  type Rect,
  type TextRange,
} from '@textbook/book-text';
import {
  countCharacters,
  firstCharacters,
  maxLength,
  pageWordsOf,
  type Annotation,
} from '@textbook/contract';
import { clamp, WHOLE_PAGE } from '../stage/camera';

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

const overlap = (a: Rect, b: Rect): boolean =>
  Math.abs(a.x + a.w / 2 - b.x - b.w / 2) < (a.w + b.w) / 2 &&
  // The boxes of neighbouring lines may touch.
  Math.abs(a.y + a.h / 2 - b.y - b.h / 2) < Math.max(a.h, b.h) / 2;

export const sharePlace = (a: readonly Rect[], b: readonly Rect[]): boolean =>
  a.some((one) => b.some((other) => overlap(one, other)));

/** All the words under a mark, where its passage holds only the first 2,000 characters. */
export const wordsUnder = (page: PageText, rects: readonly Rect[]): string =>
  rangesIn(page, rects)
    .map((range) => rangeText(page, range))
    .join(' ');

const LETTERS_COMPARED = 120;
const MIN_LETTERS_KEPT = 0.8;
/** A passage of fewer letters has to keep them all. */
const SHORT_PASSAGE = 20;

const lettersOf = (text: string): string[] => foldQuery(text).match(/[\p{L}\p{N}]/gu) ?? [];

/** The length of the longest sequence that is in both, in order. */
function lettersInCommon(a: string[], b: string[]): number {
  let row = new Array<number>(b.length + 1).fill(0);
  for (const letter of a) {
    const next = [0];
    b.forEach((other, at) =>
      next.push(letter === other ? (row[at] ?? 0) + 1 : Math.max(row[at + 1] ?? 0, next[at] ?? 0)),
    );
    row = next;
  }
  return row[b.length] ?? 0;
}

const digitsIn = (letters: string[]): string[] => letters.filter((one) => /\p{N}/u.test(one));

/**
 * A rebuilt index reads the same print better: it has ligatures that a passage lacks, or another
 * order. But one letter makes "mitosis" of "meiosis", and one digit another exercise.
 */
function liesOnItsWords({ passage, rects }: Annotation, page: PageText, strict: boolean): boolean {
  const stored = lettersOf(passage ?? '').slice(0, LETTERS_COMPARED);
  const lines = rects.slice(0, LETTERS_COMPARED).map((rect) => wordsUnder(page, [rect]));
  const present = lettersOf(lines.join(' ')).slice(0, 1.5 * LETTERS_COMPARED);
  const keeps = (letters: string[], share: number): boolean =>
    lettersInCommon(letters, present) >= share * letters.length;
  const share = strict || stored.length < SHORT_PASSAGE ? 1 : MIN_LETTERS_KEPT;
  return keeps(stored, share) && keeps(digitsIn(stored), 1);
}

/** A mark on the nearest place where a page has its words. */
function onItsWords(mark: Annotation, page: PageText): Annotation | null {
  if (!mark.passage || mark.rects.length === 0) return mark;
  const range = findPassage(page, mark.passage, mark.rects[0]);
  return range && { ...mark, rects: rangeRects(page, range) };
}

/** In the file that it was made in, a mark keeps its place, however a later index reads the print. */
export function refitWords(mark: Annotation, page: PageText): Annotation {
  const found = onItsWords(mark, page);
  return found && sharePlace(found.rects, mark.rects) ? found : mark;
}

/** A new version of a book can move a mark's words on their page. `null` if they have left it. */
export function followWords(mark: Annotation, page: PageText): Annotation | null {
  const pageWords = pageWordsOf(mark);
  if (pageWords) return findPassage(page, pageWords) && mark;
  const found = onItsWords(mark, page);
  if (found === mark || (found && sharePlace(found.rects, mark.rects))) return found;
  return liesOnItsWords(mark, page, found !== null) ? mark : found;
}

/** How many pages a new version is expected to have added or dropped before a mark. */
const MAX_PAGES_MOVED = 20;

/** The nearest page that has a mark's words, and their place there unless it is on a whole page. */
export async function findNearby(
  book: Book,
  mark: Annotation,
): Promise<{ page: number; rects: Rect[] } | undefined> {
  const { rects, page: from } = mark;
  const passage = pageWordsOf(mark) ?? mark.passage;
  if (!passage) return undefined;
  const start = Math.min(from, book.pageCount);
  for (let distance = 0; distance <= MAX_PAGES_MOVED; distance++) {
    for (const page of new Set([start + distance, start - distance])) {
      if (page < 1 || page > book.pageCount) continue;
      const text = await book.page(page);
      const range = findPassage(text, passage, rects[0]);
      if (range) return { page, rects: rects.length > 0 ? rangeRects(text, range) : [] };
    }
  }
  return undefined;
}

/** A pin's distance from the edge of what is shown, and from the next, in fractions of that width. */
const PIN_INSET = 0.03;
const PIN_SPACING = 0.065;

/** A trimmed page with enough of its right margin that pins cover no words. */
export const withRoomForPins = (part: Rect): Rect => ({
  ...part,
  w: Math.min(1 - part.x, part.w * (1 + 1.5 * PIN_INSET)),
});

export interface Pin {
  note: Annotation;
  at: Point;
}

/** A pin in the right margin for each note, level with its words where the others leave room. */
export function placePins(marks: readonly Annotation[], size: PageSize, crop = WHOLE_PAGE): Pin[] {
  const aspect = (crop.w * size.width) / size.height;
  const [inset, spacing] = [PIN_INSET * aspect, PIN_SPACING * aspect];
  const notes = marks
    .filter(({ text }) => text)
    .map((note) => ({ note, y: note.rects[0] ? note.rects[0].y + note.rects[0].h / 2 : 0 }))
    .sort((a, b) => a.y - b.y);
  const foot = crop.y + crop.h - inset;
  let free = crop.y + inset;
  return notes.map(({ note, y }, index) => {
    const lowest = foot - (notes.length - 1 - index) * spacing;
    const placed = Math.min(Math.max(Math.min(y, lowest), free), foot);
    free = placed + spacing;
    return { note, at: { x: crop.x + crop.w * (1 - PIN_INSET), y: placed } };
  });
}

/** A place in that margin for one more pin: the free one nearest to these words. */
export function placeBeside(
  rects: readonly Rect[],
  taken: Point[],
  size: PageSize,
  crop: Rect,
): Point {
  const aspect = (crop.w * size.width) / size.height;
  const [inset, spacing] = [PIN_INSET * aspect, PIN_SPACING * aspect];
  const [top, foot] = [crop.y + inset, crop.y + crop.h - inset];
  const level = clamp(rects[0] ? rects[0].y + rects[0].h / 2 : 0, top, foot);
  const [free = level] = [level, ...taken.flatMap(({ y }) => [y + spacing, y - spacing])]
    .filter((y) => y >= top && y <= foot)
    .filter((y) => taken.every((pin) => Math.abs(pin.y - y) > 0.99 * spacing))
    .sort((a, b) => Math.abs(a - level) - Math.abs(b - level));
  return { x: crop.x + crop.w * (1 - PIN_INSET), y: free };
}

/** How far, in points on the screen, a tap may miss. */
export const PIN_REACH = 22;
const MARK_REACH = 8;

/** In points on the screen, on a page that is `shown` this large. */
export const distanceTo = ({ x, y, w, h }: Rect, point: Point, shown: PageSize): number =>
  Math.hypot(
    Math.max(0, x - point.x, point.x - x - w) * shown.width,
    Math.max(0, y - point.y, point.y - y - h) * shown.height,
  );

/** The mark that a tap means, on a page that is `shown` this large. Of several, the smallest. */
export function markAt(
  marks: readonly Annotation[],
  point: Point,
  shown: PageSize,
  crop = WHOLE_PAGE,
): Annotation | undefined {
  const missOf = (rect: Rect): number => distanceTo(rect, point, shown);
  const area = ({ rects }: Annotation): number => rects.reduce((sum, { w, h }) => sum + w * h, 0);
  const candidates = [
    ...placePins(marks, shown, crop).map(({ note, at }) => ({
      mark: note,
      miss: missOf({ ...at, w: 0, h: 0 }) / PIN_REACH,
    })),
    ...marks.map((mark) => ({ mark, miss: Math.min(...mark.rects.map(missOf)) / MARK_REACH })),
  ];
  return candidates
    .filter(({ miss }) => miss <= 1)
    .sort((a, b) => a.miss - b.miss || area(a.mark) - area(b.mark))[0]?.mark;
}

/** The next of the marks that lie on the same words as this one, round and round. */
export function markBeneath(
  marks: readonly Annotation[],
  mark: Annotation,
): Annotation | undefined {
  const at = marks.indexOf(mark);
  return [...marks.slice(at + 1), ...marks.slice(0, at)].find(({ rects }) =>
    sharePlace(rects, mark.rects),
  );
}
