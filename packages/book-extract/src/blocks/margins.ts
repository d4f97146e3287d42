import { around, heightOf, widthOf, type Box } from '../layout/glyph';
import { sharedHeight } from './block';
import { PAGE_NUMBER, SENTENCE_END } from './labels';
import type { Row } from './rows';

/** Running heads and feet lie within this share of the page from its edge. */
export const MARGIN = 0.2;
/** Body text seldom comes this near. */
const OUTER_MARGIN = 0.07;
/** In ems. */
const APART = 0.5;
const SENTENCE = /\p{Ll}{3}[.?!]$/u;

/** Whether a row is a number, or has one set far apart: at either end, or in its middle. */
function hasPageNumber({ text, gaps, left, right, size }: Row): boolean {
  const isAtEnd = (gap: Box): boolean =>
    widthOf(gap) > 3 * size && Math.min(gap.left - left, right - gap.right) < 3 * size;
  const [first, second, third] = gaps.toSorted((a, b) => a.left - b.left);
  const isBetween =
    first &&
    second &&
    !third &&
    second.left - first.right < 3 * size &&
    Math.min(widthOf(first), widthOf(second)) > 5 * size &&
    / \p{Nd}{1,5} /u.test(text);
  return (
    isBetween ||
    PAGE_NUMBER.test(text) ||
    (/^\p{Nd}{1,5} | \p{Nd}{1,5}$/u.test(text) && gaps.some(isAtEnd))
  );
}

/** The rows nearest one edge, if they stand apart. `depth` is a box's distance from that edge. */
function outermost(rows: Row[], depth: (box: Box) => number): Row[] {
  const [first] = rows.toSorted((a, b) => depth(a) - depth(b));
  if (!first) return [];
  const level = rows.filter((row) => sharedHeight(row, first) > 0.3 * heightOf(first));
  const band = around(level);
  const end = depth(band) + heightOf(band) + APART * first.size;
  return rows.every((row) => level.includes(row) || depth(row) > end) ? level : [];
}

/** The running heads and page numbers that one page shows by itself. The whole book shows more. */
export function marginRows(rows: Row[], page: Box, bodySize: number): Row[] {
  const depths = [(box: Box) => box.top - page.top, (box: Box) => page.bottom - box.bottom];
  return depths.flatMap((depth) => {
    const level = outermost(rows, depth);
    const inward = depth(around(level)) / heightOf(page);
    if (inward > MARGIN || level.some(({ size }) => size > 1.25 * bodySize)) return [];
    // An exercise has its number set apart too, but is a sentence.
    const numbered = level.some(hasPageNumber) && !level.some(({ text }) => SENTENCE.test(text));
    const plain = level.every(
      ({ text, size, bold, startsRaised }) =>
        size < 0.95 * bodySize && !bold && !startsRaised && !SENTENCE_END.test(text),
    );
    return numbered || (plain && inward < OUTER_MARGIN) ? level : [];
  });
}
