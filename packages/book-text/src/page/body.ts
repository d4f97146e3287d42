import type { TextRange } from '../text/characters';
import { PAGE_UNITS, type PageContent } from './types';

/** Footnotes are set at most this large, as a share of the page's usual type. */
const SMALL_TYPE = 0.92;
/** A running head or foot stands this many line spacings from the rest, and this near an edge. */
const APART = 1.5;
const MARGIN = PAGE_UNITS / 5;

interface Line extends TextRange {
  vertical: boolean;
  middle: number;
  size: number;
}

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** Each line takes its place and size from its longest run. */
function linesOf({ text, runs }: PageContent): Line[] {
  const lines: Line[] = [];
  let longest = 0;
  for (const { start, edges, vertical, top, bottom } of runs) {
    const line = lines.at(-1);
    const shape = { vertical, middle: (top + bottom) / 2, size: Math.abs(bottom - top) };
    if (!line || start > line.end) {
      const end = text.indexOf('\n', start);
      lines.push({ start, end: end < 0 ? text.length : end, ...shape });
      longest = edges.length;
    } else if (edges.length > longest) {
      Object.assign(line, shape);
      longest = edges.length;
    }
  }
  return lines;
}

/** The lines of the outermost row, if it is set apart. `inward` measures from one edge of the page. */
function runningLines(lines: Line[], spacing: number, inward: (line: Line) => number): Line[] {
  const outermost = lines.reduce((least, line) => Math.min(least, inward(line)), Infinity);
  const near = lines.filter((line) => inward(line) - outermost < APART * spacing);
  const oneRow = near.every((line) => inward(line) - outermost < spacing / 2);
  return oneRow && outermost < MARGIN ? near : [];
}

/** The text that goes on from page to page: without running heads, page numbers and footnotes. */
export function bodyOf(page: PageContent): TextRange {
  const all = linesOf(page);
  // Long lines are prose, where short ones may be the labels of a figure or parts of a formula.
  const usualLength = median(all.map(({ start, end }) => end - start));
  const prose = all.filter(({ start, end }) => end - start >= usualLength);
  const vertical = median(prose.map((line) => Number(line.vertical))) === 1;
  const size = median(prose.map((line) => line.size));
  const lines = all.filter((line) => line.vertical === vertical);
  const steps = lines.map((line, at) => Math.abs(line.middle - (lines[at - 1] ?? line).middle));
  const spacing = Math.min(median(steps.filter((step) => step >= size)), 2 * size);
  const running = [
    ...runningLines(lines, spacing, ({ middle }) => middle),
    ...runningLines(lines, spacing, ({ middle }) => PAGE_UNITS - middle),
  ];
  const body = lines.filter((line) => line.size > SMALL_TYPE * size && !running.includes(line));
  return { start: body[0]?.start ?? 0, end: body.at(-1)?.end ?? 0 };
}
