import { areLevel, type Glyph, type Line } from './glyph';

/** Cuts glyphs, in the order they were drawn, into lines. */
export function intoLines(glyphs: Glyph[]): Line[] {
  const lines: Line[] = [];
  let line: Line = [];
  for (const glyph of glyphs) {
    const last = line.at(-1);
    if (!last || !areLevel(last, glyph)) lines.push((line = []));
    line.push(glyph);
  }
  return lines;
}
