import type { Book, PageSize, PageStructure, Rect } from '@textbook/book-text';
import { boundsOf } from '../marks/placement';
import { clamp, WHOLE_PAGE } from './camera';

/** Pages measured to find a book's margins, as pairs of a left and a right one. */
const SAMPLED_PAIRS = 12;
/** Kept on each side of the print, as a share of its width and height. */
const PADDING = 0.015;
/** Print that spans less of a page than this says nothing about its margins. */
const MIN_SPAN = 0.5;

/** Where print usually stands on a book's pages. Both boxes are one size, so the type never jumps. */
export interface Margins {
  size: PageSize;
  even: Rect;
  odd: Rect;
}

type Page = Pick<PageStructure, 'blocks'> & { size: PageSize };

const isLike = (a: PageSize, b: PageSize): boolean =>
  Math.abs(a.width / b.width - 1) < 0.03 && Math.abs(a.height / b.height - 1) < 0.03;

/** Running heads count towards its height alone, as some stand in the side margins. */
export function printedArea({ blocks }: Pick<Page, 'blocks'>): Rect | undefined {
  const all = boundsOf(blocks.map(({ rect }) => rect));
  const body = boundsOf(blocks.filter(({ kind }) => kind !== 'margin').map(({ rect }) => rect));
  return all && body && { ...body, y: all.y, h: all.h };
}

/** The box that three of four areas keep inside, on each side. */
function usualBox(areas: Rect[]): Rect | undefined {
  const outer = (values: number[]): number =>
    values.sort((a, b) => a - b)[Math.floor(values.length / 4)] ?? 0;
  if (areas.length === 0) return undefined;
  const [x, y] = [outer(areas.map(({ x }) => x)), outer(areas.map(({ y }) => y))];
  const right = -outer(areas.map(({ x, w }) => -x - w));
  const bottom = -outer(areas.map(({ y, h }) => -y - h));
  return { x, y, w: right - x, h: bottom - y };
}

const hasMargins = (box: Rect | undefined): box is Rect =>
  box !== undefined && box.w >= MIN_SPAN && box.h >= MIN_SPAN / 2;

export async function measureMargins(book: Book): Promise<Margins | null> {
  const { sizes } = book.header;
  const firsts = Array.from({ length: SAMPLED_PAIRS }, (_, index) =>
    Math.ceil(((index + 0.5) / SAMPLED_PAIRS) * sizes.length),
  );
  const numbers = [...new Set(firsts.flatMap((at) => [at, at + 1]))].filter((at) => sizes[at - 1]);
  const pages = await Promise.all(numbers.map(async (at) => ({ at, page: await book.page(at) })));
  const size = pages.map(({ page }) => page.size).sort((a, b) => a.width - b.width)[
    pages.length >> 1
  ];
  if (!size) return null;

  const [even, odd] = [0, 1].map((side) =>
    usualBox(
      pages
        .filter(({ at, page }) => at % 2 === side && isLike(page.size, size))
        .flatMap(({ page }) => printedArea(page) ?? []),
    ),
  );
  const sides = [even, odd].filter(hasMargins);
  const both = boundsOf(sides);
  if (!both) return null;
  const w = Math.max(...sides.map((side) => side.w));
  const boxOf = (side: Rect | undefined): Rect => {
    const { x, w: own } = hasMargins(side) ? side : both;
    return { ...both, x: x + (own - w) / 2, w };
  };
  return { size, even: boxOf(even), odd: boxOf(odd) };
}

/** Pads a stretch, then moves it the least, and lengthens it only if it must, to hold another. */
function holding(start: number, length: number, from: number, span: number): [number, number] {
  const padding = Math.max(length, span) * PADDING;
  // A line that runs a little over uses up some padding, and moves nothing.
  const [first, last] = [from - padding / 2, from + span + padding / 2];
  const grown = Math.min(1, Math.max(length + 2 * padding, last - first));
  return [clamp(clamp(start - padding, last - grown, first), 0, 1 - grown), grown];
}

/**
 * The part of a page to show: the book's usual box, unless this page has print outside it.
 * Without `page`, which may still be on its way, it is the usual box.
 */
export function trimmedBox(margins: Margins | null, number: number, page?: Page): Rect {
  const usual = margins?.[number % 2 === 0 ? 'even' : 'odd'];
  // A page without blocks may be a scan that has not been read yet.
  if (page?.blocks.length === 0) return WHOLE_PAGE;
  const area = page && printedArea(page);
  const box = page && margins && !isLike(page.size, margins.size) ? area : usual;
  if (!hasMargins(box)) return WHOLE_PAGE;
  const print = area ?? box;
  const [x, w] = holding(box.x, box.w, print.x, print.w);
  const [y, h] = holding(box.y, box.h, print.y, print.h);
  return { x, y, w, h };
}
