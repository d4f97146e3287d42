import { firstWhere } from '@textbook/book-text';
import { heightOf, type Glyph, type Line } from './glyph';
import { spaceByGap } from './spaces';

/** How far, in line heights, a glyph may reach over its neighbours or stand off their baseline. */
const SLACK = 0.1;

/** A glyph in its line. The hole after it reaches to the next one. */
interface Link {
  glyph: Glyph;
  next?: Link;
}

function fitsAfter(glyph: Glyph, { glyph: before, next }: Link): boolean {
  const slack = SLACK * heightOf(glyph);
  return (
    next !== undefined &&
    next.glyph.left - before.right > slack &&
    glyph.right < next.glyph.left + slack &&
    Math.abs(glyph.bottom - before.bottom) < slack
  );
}

/**
 * Some programs draw a line font by font, and leave holes for the letters that its main font lacks.
 * Puts each such letter into its hole.
 */
export function mergeLayers(line: Line): Line {
  const [glyph, ...rest] = line;
  if (!glyph || rest.every(({ left }, at) => left >= (line[at]?.left ?? 0))) return line;
  const first: Link = { glyph };
  /** The links that have a hole after them, from the left. */
  const holes: Link[] = [];
  const holesLeftOf = (edge: number): number =>
    firstWhere(holes.length, (at) => (holes[at]?.glyph.right ?? 0) >= edge);
  function noteHole(link: Link): void {
    const { right } = link.glyph;
    if (link.next && link.next.glyph.left > right) holes.splice(holesLeftOf(right), 0, link);
  }

  let last = first;
  let afterMoved = false;
  for (const glyph of rest) {
    const behind = glyph.left < last.glyph.left;
    const hole = behind ? holes[holesLeftOf(glyph.left + SLACK * heightOf(glyph)) - 1] : undefined;
    if (hole?.next && fitsAfter(glyph, hole)) {
      glyph.space = spaceByGap(hole.glyph, glyph);
      hole.next.glyph.space = spaceByGap(glyph, hole.next.glyph);
      noteHole((hole.next = { glyph, next: hole.next }));
      afterMoved = true;
    } else {
      if (afterMoved) glyph.space = spaceByGap(last.glyph, glyph);
      last.next = { glyph };
      noteHole(last);
      last = last.next;
      afterMoved = false;
    }
  }
  const merged: Line = [];
  for (let link: Link | undefined = first; link; link = link.next) merged.push(link.glyph);
  return merged;
}
