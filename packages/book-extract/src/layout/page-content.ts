import {
  DOUBTFUL_SPACE,
  PAGE_UNITS,
  type Block,
  type PageContent,
  type PageSize,
  type PageStructure,
  type Run,
} from '@textbook/book-text';
import type { LineBlock } from '../blocks/block';
import {
  gapBetween,
  heightOf,
  middleOf,
  rectOf,
  usualHeight,
  type Box,
  type Glyph,
  type Line,
  type Turn,
} from './glyph';
import { StyleWriter } from './styles';

/** A gap wider than this many line heights is between columns or cells, and is never marked. */
const WIDEST_SPACE = 2;
const SPACES = { none: '', drawn: ' ', guessed: ' ', doubtful: DOUBTFUL_SPACE };

/** The band of a line's ordinary letters, which its marks fill whatever is raised or lowered. */
function bandOf(line: Line): Box | undefined {
  const usual = usualHeight(line);
  return line.find((glyph) => heightOf(glyph) === usual);
}

/** A raised or lowered small glyph stays in the band. One of the same size shows a skewed line. */
function fitsBand(glyph: Glyph, band: Box): boolean {
  const ratio = heightOf(glyph) / heightOf(band);
  const shift = Math.abs(glyph.top + glyph.bottom - band.top - band.bottom) / 2 / heightOf(band);
  return ratio < 1.5 && shift < (ratio < 0.9 ? 0.5 : 0.15);
}

interface Written {
  glyph: Glyph;
  band: Box;
  edges: number[];
}

function follows(last: Written, glyph: Glyph): boolean {
  const advance = middleOf(glyph) - middleOf(last.glyph);
  return (
    last.glyph.leftwards === glyph.leftwards &&
    (glyph.leftwards ? advance <= 0 : advance >= 0) &&
    gapBetween(last.glyph, glyph) < WIDEST_SPACE * heightOf(last.band)
  );
}

class ContentWriter {
  text = '';
  readonly runs: Run[] = [];
  readonly styles = new StyleWriter();
  private readonly size: PageSize;

  constructor(size: PageSize) {
    this.size = size;
  }

  writeBlock({ kind, lines, box, parts }: LineBlock): Block {
    const start = this.text.length + Number(this.text !== '' && lines.length > 0);
    for (const line of lines) this.writeLine(line);
    return {
      kind,
      start,
      end: this.text.length,
      rect: rectOf(box, this.size),
      parts: parts?.map((part) => rectOf(part, this.size)),
    };
  }

  private writeLine(line: Line): void {
    const usual = bandOf(line);
    if (!usual) return;
    if (this.text) this.text += '\n';
    let last: Written | undefined;
    for (const glyph of line) {
      const ownBand = last && fitsBand(glyph, last.band) ? last.band : glyph;
      last = this.writeGlyph(glyph, fitsBand(glyph, usual) ? usual : ownBand, last);
      this.styles.add(glyph, usual, this.text.length - glyph.text.length);
    }
  }

  private writeGlyph(glyph: Glyph, band: Box, last: Written | undefined): Written {
    const scale = this.scale(glyph.turn);
    const from = (glyph.leftwards ? glyph.right : glyph.left) * scale;
    const to = (glyph.leftwards ? glyph.left : glyph.right) * scale;
    if (last) this.text += SPACES[glyph.space];
    const before = last && follows(last, glyph) ? last : undefined;
    // The gap goes to the space if there is one, or else to the glyph before.
    if (glyph.space === 'none') before?.edges.pop();
    before?.edges.push(from);
    const edges = before?.band === band ? before.edges : this.startRun(glyph, band, from);
    const { length } = glyph.text;
    for (let unit = 1; unit <= length; unit++) edges.push(from + ((to - from) * unit) / length);
    this.text += glyph.text;
    return { glyph, band, edges };
  }

  private startRun({ turn }: Glyph, band: Box, from: number): number[] {
    const scale = this.scale((turn + 1) % 4);
    const [top, bottom] = [Math.round(band.top * scale), Math.round(band.bottom * scale)];
    const edges = [from];
    this.runs.push({ start: this.text.length, vertical: turn % 2 === 1, top, bottom, edges });
    return edges;
  }

  /** From points along text of this turn to the index's units on the displayed page. */
  private scale(turn: Turn): number {
    const length = turn % 2 === 0 ? this.size.width : this.size.height;
    return (turn < 2 ? PAGE_UNITS : -PAGE_UNITS) / length;
  }
}

/** The text, geometry and styles of blocks that are in reading order. */
export function pageContent(
  found: LineBlock[],
  size: PageSize,
): PageContent & Omit<PageStructure, 'links'> {
  const writer = new ContentWriter(size);
  const blocks = found.map((block) => writer.writeBlock(block));
  const { text, runs, styles } = writer;
  return { text, runs, styles: styles.endAt(text.length), blocks };
}
