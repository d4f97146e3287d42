import type { Link, PageSize, Point } from '@textbook/book-text';
import { distanceTo } from '../marks/placement';

/** How far, in points on the screen, a tap may miss. */
const REACH = 8;

/** The link that a tap means, on a page that is `shown` this large. */
export function linkAt(links: readonly Link[], point: Point, shown: PageSize): Link | undefined {
  return links
    .map((link) => ({ link, miss: distanceTo(link.rect, point, shown) }))
    .filter(({ miss }) => miss <= REACH)
    .sort((a, b) => a.miss - b.miss)[0]?.link;
}
