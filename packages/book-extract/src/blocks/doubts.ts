import { around, baselineOf, heightOf, middleOf, widthOf, type Box } from '../layout/glyph';
import {
  areaOf,
  areNear,
  cluster,
  holds,
  isRule,
  sharedHeight,
  sharedWidth,
  type Area,
  type Drawing,
} from './block';
import type { Row } from './rows';

/** In ems. A smaller mark is a bullet, an icon or a speck. */
const MIN_MARK = { width: 1.3, height: 0.6 };
/** Ink that glyphs cover more of than this is their own, or their ground. */
const COVERED = 0.15;
/** An image that takes this much of the page lies behind its text, and not among it. */
export const BACKDROP_SHARE = 0.8;
const LONGEST_BAR = 25;

const sharedArea = (a: Box, b: Box): number =>
  Math.max(sharedWidth(a, b), 0) * Math.max(sharedHeight(a, b), 0);

const glyphsAt = (rows: Row[], box: Box, reach: number): Box[] =>
  rows.filter((row) => areNear(row, box, 0, reach)).flatMap(({ lines }) => lines.flat());

/** Whether a paragraph has a fraction that one line of text cannot show. */
function hasFraction({ rows }: Area, bar: Box, em: number): boolean {
  const glyphs = glyphsAt(rows, bar, em).filter(
    (glyph) => middleOf(glyph) > bar.left && middleOf(glyph) < bar.right,
  );
  const side = (from: number, to: number): Box[] =>
    glyphs.filter((glyph) => {
      const drop = (baselineOf(glyph) - bar.top) / em;
      return drop > from && drop < to;
    });
  const halves = [side(-0.75, -0.05), side(0.4, 1.1)];
  const isCentred = (half: Box[]): boolean =>
    half.length > 0 &&
    Math.abs(middleOf(around(half)) - middleOf(bar)) < 0.15 * em &&
    widthOf(around(half)) < widthOf(bar) + 0.1 * em;
  // An underlined word has the next row under it, and its own row level with it.
  const isOnAxis = (row: Row): boolean => Math.abs((row.baseline - bar.top) / em - 0.27) < 0.15;
  return halves.every(isCentred) && rows.some((row) => isOnAxis(row) && holds(row, bar));
}

/** Whether it has small type over small type just inside a bracket, as a binomial or a column has. */
function hasStack({ rows }: Area): boolean {
  const glyphs = rows.flatMap(({ lines }) => lines.flat());
  return glyphs.some((bracket, at) => {
    const upper = glyphs[at + 1];
    if (bracket.text !== '(' || !upper || heightOf(upper) > 0.85 * heightOf(bracket)) return false;
    return glyphs.slice(at + 2, at + 8).some((lower) => {
      const drop = (lower.bottom - upper.bottom) / heightOf(upper);
      return (
        drop > 0.6 &&
        drop < 1.5 &&
        lower.left > bracket.left &&
        lower.left < upper.right + heightOf(upper)
      );
    });
  });
}

const hasSign = ({ rows }: Area, sign: Box): boolean =>
  rows.some(
    (row) =>
      sharedWidth(row, sign) > 0 &&
      sharedHeight(row, sign) > 0.6 * Math.min(heightOf(sign), row.size),
  );

/** Images and ink that no block shows: a formula pasted into a line, a figure with text over it, or what a scan's reading missed. */
function unshownMarks(areas: Area[], drawings: Drawing[], em: number): Box[] {
  const pictures = areas.filter(({ kind }) => kind === 'picture');
  const rows = areas.flatMap((area) => (area.kind === 'picture' ? [] : area.rows));
  const isCovered = (mark: Box): boolean => {
    const covered = glyphsAt(rows, mark, 0).reduce(
      (sum, glyph) => sum + sharedArea(glyph, mark),
      0,
    );
    return covered > COVERED * sharedArea(mark, mark);
  };
  const marks = drawings.filter(
    (mark) =>
      (mark.image || !mark.plain) &&
      !isRule(mark) &&
      !pictures.some((picture) => holds(picture, mark)) &&
      !isCovered(mark),
  );
  return cluster(marks, (a, b) => areNear(a, b, 0.8 * em, 0.1 * em)).filter(
    (mark) => widthOf(mark) > MIN_MARK.width * em && heightOf(mark) > MIN_MARK.height * em,
  );
}

function asPicture(parts: Area[]): Area {
  const rows = parts.flatMap((part) => part.rows).sort((a, b) => a.order - b.order);
  return areaOf('picture', rows, parts);
}

/** Shows as a picture whatever text alone would drop or scramble. */
export function picturesWhereInDoubt(
  areas: Area[],
  drawings: Drawing[],
  page: Box,
  em: number,
): Area[] {
  const bars = drawings.filter((bar) => heightOf(bar) < 1.5 && widthOf(bar) < LONGEST_BAR * em);
  const signs = drawings.filter(({ sign }) => sign);
  const isScrambled = (area: Area): boolean =>
    area.kind !== 'picture' &&
    area.rows.some(({ math, lines }) => math || lines.length > 1) &&
    (bars.some((bar) => areNear(area, bar, 0) && hasFraction(area, bar, em)) ||
      signs.some((sign) => hasSign(area, sign)) ||
      hasStack(area));
  const onPage = drawings.filter(
    (mark) => sharedArea(mark, page) < BACKDROP_SHARE * sharedArea(page, page),
  );
  const marks = unshownMarks(areas, onPage, em).map((mark) => areaOf('picture', [], [mark]));
  let result = [
    ...areas.map((area): Area =>
      isScrambled(area)
        ? areaOf(
            'picture',
            area.rows,
            signs.filter((sign) => hasSign(area, sign)),
          )
        : area,
    ),
    ...marks,
  ];

  const isFormula = ({ rows }: Area): boolean => rows.some(({ math }) => math);
  // A formula or a small picture inside a line is part of that line.
  const isIn = (picture: Area, row: Row): boolean =>
    sharedWidth(picture, row) > (row.math && isFormula(picture) ? -0.5 : 0.5) * em &&
    sharedHeight(picture, row) > 0.6 * Math.min(heightOf(picture), heightOf(row)) &&
    (heightOf(picture) < 4 * em || isFormula(picture));
  for (const text of result.filter(({ kind }) => kind !== 'picture' && kind !== 'caption')) {
    const inside = result.filter(
      (other) => other.kind === 'picture' && text.rows.some((row) => isIn(other, row)),
    );
    if (inside.length === 0) continue;
    const parts = [text, ...inside];
    result = [...result.filter((area) => !parts.includes(area)), asPicture(parts)];
  }
  const pictures = result.filter(({ kind }) => kind === 'picture');
  const whole = cluster(
    pictures,
    (a, b) => areNear(a, b, -0.5 * em, -0.3 * em) || holds(a, b) || holds(b, a),
  );
  return [
    ...result.filter(({ kind }) => kind !== 'picture'),
    ...whole.map(({ parts }) => asPicture(parts)),
  ];
}
