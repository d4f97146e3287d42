import { heightOf, type Glyph, type Line } from './glyph';
import { spaceByGap } from './spaces';

/** How far, in line heights, a glyph may reach over its neighbours or stand off their baseline. */
const SLACK = 0.1;

function fitsBetween(glyph: Glyph, before: Glyph | undefined, after: Glyph): before is Glyph {
  const slack = SLACK * heightOf(glyph);
  return (
    before !== undefined &&
    after.left - before.right > slack &&
    before.right - slack < glyph.left &&
    glyph.right < after.left + slack &&
    Math.abs(glyph.bottom - before.bottom) < slack
  );
}

/**
 * Some programs draw a line font by font, and leave holes for the letters that its main font lacks.
 * Puts each such letter into its hole.
 */
export function mergeLayers(line: Line): Line {
  const merged: Line = [];
  let afterMoved = false;
  for (const glyph of line) {
    const last = merged.at(-1);
    const hole =
      last && glyph.left < last.left
        ? merged.findIndex((after, index) => fitsBetween(glyph, merged[index - 1], after))
        : -1;
    const [before, after] = hole < 0 ? [] : [merged[hole - 1], merged[hole]];
    if (before && after) {
      glyph.space = spaceByGap(before, glyph);
      after.space = spaceByGap(glyph, after);
      merged.splice(hole, 0, glyph);
    } else {
      if (afterMoved && last) glyph.space = spaceByGap(last, glyph);
      merged.push(glyph);
    }
    afterMoved = hole >= 0;
  }
  return merged;
}
