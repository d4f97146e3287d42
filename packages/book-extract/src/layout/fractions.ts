import { around, baselineOf, heightOf, middleOf, sizeOf, widthOf } from './glyph';
import type { Box, Glyph } from './glyph';

/** In points. A page with more bars is a chart or a table. */
const BAR = { thickness: 1.5, length: 200, count: 150 };
/** In ems of the line: how far a fraction's bar is over the baseline, and to what accuracy. */
const AXIS = { height: 0.25, slack: 0.12 };
/** A fraction in running text is set at most this large. */
const SMALL = 0.85;
const OVERLINE = '\u0305';
const SIGN = /[-+−±∓·×/=,]/;

const levelOf = (bar: Box): number => (bar.top + bar.bottom) / 2;

/** The glyphs, drawn one after another, that stand right over or under a bar. */
function runAt(glyphs: Glyph[], bar: Box): [start: number, end: number] {
  const isAt = (glyph: Glyph | undefined): boolean => {
    if (!glyph || middleOf(glyph) < bar.left || middleOf(glyph) > bar.right) return false;
    const drop = (baselineOf(glyph) - levelOf(bar)) / sizeOf(glyph);
    return glyph.turn === 0 && drop > -1.3 && drop < 1.6;
  };
  const isUnder = (glyph: Glyph): boolean =>
    isAt(glyph) && baselineOf(glyph) - levelOf(bar) > 0.3 * sizeOf(glyph);
  let start = glyphs.findIndex(isUnder);
  let end = start;
  while (isAt(glyphs[start - 1])) start--;
  while (isAt(glyphs[end])) end++;
  return [start, end];
}

const spans = (glyphs: Glyph[], bar: Box): boolean =>
  widthOf(bar) - widthOf(around(glyphs)) < 0.35 * heightOf(around(glyphs));

const signLike = (glyph: Glyph, text: string): Glyph => ({ ...glyph, text, space: 'none' });

/** Puts one half of a fraction on the line's baseline, in brackets if it would be misread without. */
function onBaseline(half: Glyph[], line: Glyph, bracketed: (main: Glyph[]) => boolean): Glyph[] {
  const largest = half.reduce((most, glyph) => (sizeOf(glyph) > sizeOf(most) ? glyph : most));
  const scale = heightOf(line) / heightOf(largest);
  const place = (edge: number): number => line.bottom + (edge - largest.bottom) * scale;
  const moved = half.map((glyph) => ({
    ...signLike(glyph, glyph.text),
    top: glyph.top === largest.top ? line.top : place(glyph.top),
    bottom: place(glyph.bottom),
  }));
  const main = moved.filter(({ top }) => top === line.top);
  return bracketed(main) ? [signLike(line, '('), ...moved, signLike(line, ')')] : moved;
}

const isSum = (main: Glyph[]): boolean => main.slice(1).some(({ text }) => SIGN.test(text));
const isProduct = (main: Glyph[]): boolean =>
  main.length > 1 && !main.every(({ text }) => /[\d.,]/.test(text));

/** A small fraction as one line, "(a+b)/2", in the room of its bar. */
function asLine(run: Glyph[], bar: Box, beside: (Glyph | undefined)[]): Glyph[] | undefined {
  const over = run.filter((glyph) => baselineOf(glyph) < levelOf(bar));
  const under = run.filter((glyph) => !over.includes(glyph));
  const line = beside.find(
    (glyph) =>
      glyph &&
      Math.abs((baselineOf(glyph) - levelOf(bar)) / sizeOf(glyph) - AXIS.height) < AXIS.slack &&
      run.every((own) => sizeOf(own) < SMALL * sizeOf(glyph)),
  );
  if (!line || over.length === 0 || !(spans(over, bar) || spans(under, bar))) return undefined;
  const written = [
    ...onBaseline(over, line, isSum),
    signLike(line, '/'),
    ...onBaseline(under, line, isProduct),
  ];
  const step = widthOf(bar) / written.length;
  // "2 1/2" must not become "21/2".
  const parted = /\d/.test(beside[0]?.text ?? '') && /\d/.test(written[0]?.text ?? '');
  return written.map((glyph, at) => ({
    ...glyph,
    printed: around(run),
    left: bar.left + at * step,
    right: bar.left + (at + 1) * step,
    space: at === 0 && parted ? 'drawn' : 'none',
  }));
}

/** A bar with nothing over it is the roof of a root, or marks a mean or a segment. */
function withRoof(run: Glyph[], bar: Box, before: Glyph | undefined): Glyph[] | undefined {
  const [first, last] = [run[0], run.at(-1)];
  if (!first || !last || !spans(run, bar) || run.some((glyph) => baselineOf(glyph) < bar.bottom))
    return undefined;
  if (before?.text !== '√') {
    const marks = run.length <= 3 && run.every(({ face }) => face.math);
    return marks ? run.map((glyph) => ({ ...glyph, text: glyph.text + OVERLINE })) : undefined;
  }
  // The sign hangs from its roof, so its own baseline is the roof's.
  Object.assign(before, { top: first.top, bottom: first.bottom });
  first.space = 'none';
  if (!isProduct(run)) return run;
  const opening = { ...signLike(first, '('), right: first.left };
  return [opening, ...run, { ...signLike(first, ')'), left: last.right, right: last.right }];
}

/** Writes out what the bars of formulas say, since text has no bars. Gives those that are left. */
export function readBars<Bar extends Box>(
  drawn: Glyph[],
  drawings: Bar[],
): { glyphs: Glyph[]; drawings: Bar[] } {
  const bars = drawings.filter((bar) => heightOf(bar) < BAR.thickness && widthOf(bar) < BAR.length);
  if (bars.length > BAR.count || !drawn.some(({ face }) => face.math))
    return { glyphs: drawn, drawings };
  const glyphs = [...drawn];
  const fractions = new Set<Bar>();
  // A fraction inside another has the shorter bar.
  for (const bar of bars.sort((a, b) => widthOf(a) - widthOf(b))) {
    const [start, end] = runAt(glyphs, bar);
    if (start < 0) continue;
    const run = glyphs.slice(start, end);
    const fraction = asLine(run, bar, [glyphs[start - 1], glyphs[end]]);
    if (fraction) fractions.add(bar);
    glyphs.splice(start, run.length, ...(fraction ?? withRoof(run, bar, glyphs[start - 1]) ?? run));
  }
  return { glyphs, drawings: drawings.filter((drawing) => !fractions.has(drawing)) };
}
