import type { PageSize } from '@textbook/book-text';
import { commonest } from '../commonest';
import {
  around,
  asDisplayed,
  heightOf,
  upright,
  type Box,
  type Line,
  type Turn,
} from '../layout/glyph';
import { areaOf, areNear, isRule, type Area, type Drawing, type LineBlock } from './block';
import { picturesWhereInDoubt } from './doubts';
import { findFigures, thinOut } from './figures';
import { kindOf, markFootnotes } from './kinds';
import { marginRows } from './margins';
import { inReadingOrder } from './order';
import { goesOnInNextColumn, intoParagraphs } from './paragraphs';
import { fillPictures, gatherPictures } from './pictures';
import { bodySizeOf, intoRows, isProse, type Row } from './rows';
import { findTables } from './tables';
import { markWrapped } from './wrapping';

/** Turned text beside the body is a printer's stamp, unless it has more glyphs than this. */
const LONGEST_STAMP = 80;

/** A page with more is a map or a chart, and would take too long to sort. */
const MAX_ROWS = 1500;

/** In points. */
const PADDING = 2;

const turnOf = (line: Line): Turn => line[0]?.turn ?? 0;

/** A typescript is monospaced throughout, and is prose all the same. */
function unmarkTypescript(rows: Row[]): void {
  const typed = rows.filter(
    (row) => row.code && isProse(row) && !/[=_{}<>]|\w\(|\)\)/.test(row.text),
  );
  if (typed.length > 0.6 * rows.length) for (const row of rows) row.code = false;
}

/** Makes one block of a paragraph that goes on in the next column, past any figure in between. */
function joinColumns(areas: Area[]): Area[] {
  const joined: Area[] = [];
  for (const area of areas) {
    const last = joined.findLast(({ kind }) => kind !== 'picture' && kind !== 'caption');
    const flows = area.kind === 'footnote' || (area.kind === 'paragraph' && last?.kind !== 'code');
    if (last && flows && goesOnInNextColumn(last.rows, area.rows)) {
      const columns = [...(last.columns ?? [around(last.rows)]), area];
      Object.assign(last, areaOf(last.kind, [...last.rows, ...area.rows]), { columns });
    } else {
      joined.push(area);
    }
  }
  return joined;
}

/** The blocks of the text that is upright on `page`, with the pictures among it. */
function findAreas(lines: Line[], drawings: Drawing[], page: Box): Area[] {
  const rows = intoRows(lines);
  if (rows.length > MAX_ROWS) return [areaOf('picture', rows, drawings)];
  unmarkTypescript(rows);
  markWrapped(rows);
  const em = bodySizeOf(rows);
  const margins = marginRows(rows, page, em);
  const inner = rows.filter((row) => !margins.includes(row));
  const marks = drawings.filter(
    (drawing) => heightOf(drawing) > em || !margins.some((row) => areNear(row, drawing, 0, em)),
  );
  const rules = marks.filter(isRule);
  const drawn = [...findFigures(marks, inner, em), ...findTables(inner, rules, em)];
  const { pictures, rest } = fillPictures(drawn, inner);
  const texts = intoParagraphs(rest, pictures).map((paragraph) =>
    areaOf(kindOf(paragraph, em), paragraph),
  );
  const small = marks.filter(
    (mark) => isRule(mark) || !inner.some((row) => row.words > 0 && areNear(row, mark, 0)),
  );
  const gathered = gatherPictures(pictures, texts, small, em);
  const body = inReadingOrder(picturesWhereInDoubt(gathered, marks, page, em));
  markFootnotes(body, rules, em);

  const edges = margins.map((row) => areaOf('margin', [row]));
  const middle = (page.top + page.bottom) / 2;
  return [
    ...edges.filter(({ top }) => top < middle),
    ...joinColumns(body.filter(({ kind }) => kind !== 'footnote')),
    ...joinColumns(body.filter(({ kind }) => kind === 'footnote')),
    ...edges.filter(({ top }) => top >= middle),
  ];
}

/** Text across the page's own is a picture's label, a stamp in the margin, or a block by itself. */
function addTurned(blocks: LineBlock[], lines: Line[]): void {
  const body = around(blocks.filter(({ kind }) => kind !== 'margin').map(({ box }) => box));
  for (const line of lines) {
    const box = asDisplayed(around(line), turnOf(line));
    const reach = 2 * Math.min(box.right - box.left, box.bottom - box.top);
    const picture = blocks.find(
      (block) => block.kind === 'picture' && areNear(block.box, box, reach),
    );
    picture?.lines.push(line);
    if (picture) picture.box = around([picture.box, box]);
    else
      blocks.push({
        kind: areNear(body, box, 0) || line.length > LONGEST_STAMP ? 'paragraph' : 'margin',
        lines: [line],
        box,
      });
  }
}

/** All that a picture must show. Slanted letters, accents and strokes reach beyond their boxes. */
function frameOf(area: Area): Box {
  const glyphs = area.rows.flatMap(({ lines }) => lines.flat());
  const { left, right, top, bottom } = around([
    area,
    ...glyphs.flatMap(({ printed }) => printed ?? []),
  ]);
  return {
    left: left - PADDING,
    right: right + PADDING,
    top: top - PADDING / 2,
    bottom: bottom + PADDING / 2,
  };
}

/** Sorts all of a page's lines into blocks, in reading order. */
export function findBlocks(lines: Line[], drawings: Drawing[], size: PageSize): LineBlock[] {
  const sheet = { left: 0, top: 0, right: size.width, bottom: size.height };
  const text = lines.filter((line) => !line[0]?.ruby);
  const turn = commonest(text, (line) => [turnOf(line), line.length]) ?? 0;
  const areas = findAreas(
    text.filter((line) => turnOf(line) === turn),
    thinOut(drawings.filter((drawing) => areNear(drawing, sheet, 0))).map((drawing) =>
      turn === 0 ? drawing : { ...drawing, ...upright(drawing, turn) },
    ),
    upright(sheet, turn),
  );
  const blocks = areas.map((area) => ({
    kind: area.kind,
    lines: area.rows.flatMap((row) => row.lines),
    box: asDisplayed(area.kind === 'picture' ? frameOf(area) : area, turn),
    parts: area.columns?.map((column) => asDisplayed(column, turn)),
  }));
  addTurned(
    blocks,
    text.filter((line) => turnOf(line) !== turn),
  );

  const ruby = lines.filter((line) => line[0]?.ruby);
  const rubyBox = around(ruby.map((line) => asDisplayed(around(line), turnOf(line))));
  return ruby.length > 0 ? [...blocks, { kind: 'footnote', lines: ruby, box: rubyBox }] : blocks;
}
