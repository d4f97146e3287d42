import { PAGE_UNITS, type PageContent, type PageSize, type Run } from '@textbook/book-text';
import { gapBetween, heightOf, type Box, type Glyph, type Line } from './glyph';

/** A gap wider than this many line heights is between columns or cells, and is never marked. */
const WIDEST_SPACE = 2;

/** The band of a line's ordinary letters, which its marks fill whatever is raised or lowered. */
function bandOf(line: Line): Box | undefined {
  const heights = Float64Array.from(line, heightOf).sort();
  const usual = heights[heights.length >> 1];
  return line.find((glyph) => heightOf(glyph) === usual);
}

function fitsBand(glyph: Glyph, band: Box): boolean {
  const slack = heightOf(band) * 0.5;
  return glyph.top > band.top - slack && glyph.bottom < band.bottom + slack;
}

class ContentWriter {
  text = '';
  readonly runs: Run[] = [];
  private readonly size: PageSize;

  constructor(size: PageSize) {
    this.size = size;
  }

  writeLine(line: Line): void {
    const usual = bandOf(line);
    if (!usual) return;
    if (this.text) this.text += '\n';
    let last: { glyph: Glyph; band: Box; edges: number[] } | undefined;
    for (const glyph of line) {
      const band = fitsBand(glyph, usual) ? usual : glyph;
      const scale = this.scale(glyph.turn);
      const [from, to] = [scale(glyph.left), scale(glyph.right)];
      const spaced = last !== undefined && glyph.spaceBefore;
      if (spaced) this.text += ' ';
      let edges: number[];
      if (last && continues(last, glyph, band)) {
        edges = last.edges;
        if (!spaced) edges.pop();
        edges.push(from);
      } else {
        edges = this.startRun(glyph.turn, band, from);
      }
      const { length } = glyph.text;
      for (let unit = 1; unit <= length; unit++) edges.push(from + ((to - from) * unit) / length);
      this.text += glyph.text;
      last = { glyph, band, edges };
    }
  }

  private startRun(turn: number, band: Box, from: number): number[] {
    const across = this.scale((turn + 1) % 4);
    const [top, bottom] = [Math.round(across(band.top)), Math.round(across(band.bottom))];
    const edges = [from];
    this.runs.push({ start: this.text.length, vertical: turn % 2 === 1, top, bottom, edges });
    return edges;
  }

  /** From points along text of this turn to the index's units on the displayed page. */
  private scale(turn: number): (points: number) => number {
    const length = turn % 2 === 0 ? this.size.width : this.size.height;
    const factor = (turn < 2 ? PAGE_UNITS : -PAGE_UNITS) / length;
    return (points) => points * factor;
  }
}

function continues(last: { glyph: Glyph; band: Box }, glyph: Glyph, band: Box): boolean {
  return (
    last.band.top === band.top &&
    last.band.bottom === band.bottom &&
    glyph.left >= last.glyph.left &&
    gapBetween(last.glyph, glyph) < WIDEST_SPACE * heightOf(band)
  );
}

/** The text and geometry of lines that are in reading order. */
export function pageContent(lines: Line[], size: PageSize): PageContent {
  const writer = new ContentWriter(size);
  for (const line of lines) writer.writeLine(line);
  return { text: writer.text, runs: writer.runs };
}
