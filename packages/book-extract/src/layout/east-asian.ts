import {
  gapBetween,
  heightOf,
  middleOf,
  startsWithin,
  upright,
  usualHeight,
  type Glyph,
  type Line,
} from './glyph';

const isKana = (glyph: Glyph): boolean => startsWithin(glyph, 0x3041, 0x3130);
const isIdeograph = (glyph: Glyph): boolean => startsWithin(glyph, 0x3400, 0xa000);
const isFullWidth = (glyph: Glyph): boolean => startsWithin(glyph, 0x2e80, Infinity);

/** How many glyphs away from its word a reading may be drawn. */
const RUBY_REACH = 60;

function isRubyOf(glyph: Glyph, base: Glyph): boolean {
  const size = heightOf(base);
  const over = base.top - glyph.top > 0.25 * size && base.top - glyph.bottom < 0.3 * size;
  const beside =
    Math.abs(glyph.left - base.right) < 0.3 * size && Math.abs(glyph.top - base.top) < size;
  const near = (over && gapBetween(glyph, base) < 0.6 * size) || beside;
  return near && heightOf(glyph) < 0.65 * size && isIdeograph(base);
}

/** Takes out the small readings set over or beside characters, which would split their words. */
export function setRubyAside(glyphs: Glyph[]): { text: Glyph[]; ruby: Glyph[] } {
  const [text, ruby]: [Glyph[], Glyph[]] = [[], []];
  const usualSize = usualHeight(glyphs.filter(isIdeograph));
  glyphs.forEach((glyph, index) => {
    const isRuby =
      heightOf(glyph) < 0.9 * usualSize &&
      isKana(glyph) &&
      glyphs
        .slice(Math.max(0, index - RUBY_REACH), index + RUBY_REACH)
        .some((base) => isRubyOf(glyph, base));
    if (isRuby) ruby.push({ ...glyph, ruby: true });
    else text.push(glyph);
  });
  return { text, ruby };
}

function isBelow(above: Glyph, glyph: Glyph): boolean {
  const size = heightOf(above);
  const drop = glyph.top - above.top;
  const inColumn = Math.abs(middleOf(glyph) - middleOf(above)) < 0.5 * size;
  return glyph.turn === above.turn && inColumn && drop > 0 && drop < 1.25 * size;
}

/** Text that runs down the page comes as lines of one character. Makes each column one line. */
export function joinColumns(lines: Line[]): Line[] {
  const groups: Line[][] = [];
  let above: Glyph | undefined;
  for (const line of lines) {
    const glyph = line.length === 1 && line.every(isFullWidth) ? line[0] : undefined;
    if (above && glyph && isBelow(above, glyph)) groups.at(-1)?.push(line);
    else groups.push([line]);
    above = glyph;
  }
  return groups.flatMap((group) => (group.length === 1 ? group : [group.flat().map(turnedDown)]));
}

function turnedDown(glyph: Glyph): Glyph {
  const { text, face, ruby, turn } = glyph;
  return { ...upright(glyph, 1), text, face, ruby, turn: (turn + 1) % 4, space: 'none' };
}
