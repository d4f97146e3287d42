import { around, heightOf, middleOf, widthOf, type Box } from '../layout/glyph';
import {
  areaOf,
  areNear,
  cluster,
  holds,
  isRule,
  sharedHeight,
  sharedWidth,
  type Area,
} from './block';
import { isCaption } from './kinds';
import { OPERATOR } from './labels';
import { isNumberedFormula, isProse, type Row } from './rows';

/** How far apart, in ems, two pieces of one picture may be. */
const REACH = { across: 2.5, down: 0.8 };
/** A longer rule, in ems, belongs to the page and not to a formula. */
const LONGEST_BAR = 25;

/** Takes out the rows that lie in one of `boxes`, as the text of those pictures. */
export function fillPictures(boxes: Box[], rows: Row[]): { pictures: Area[]; rest: Row[] } {
  let rest = rows;
  const pictures = cluster(boxes, (a, b) => areNear(a, b, 0)).map((box) => {
    const isInside = (row: Row): boolean => holds(box, row) && !isCaption(row);
    const inside = rest.filter(isInside);
    rest = rest.filter((row) => !isInside(row));
    return areaOf('picture', inside, [box]);
  });
  return { pictures, rest };
}

/** Whether a paragraph starts where some running text does, and is not just centred as that is. */
function isFlush(area: Area, prose: Row[]): boolean {
  return prose.some((row) => {
    const offset = row.leftwards ? row.right - area.right : row.left - area.left;
    return Math.abs(offset) < 0.3 * row.size && Math.abs(middleOf(row) - middleOf(area)) > row.size;
  });
}

const isWordless = ({ rows }: Area): boolean => rows.every(({ words }) => words === 0);

/** Its names may be long, as in "size = front.size() + back.size()", but hardly any stands alone. */
const isEquation = ({ math, text }: Row): boolean =>
  math && OPERATOR.test(text) && !/[\u2e80-\u9fff]|(?:^| )\p{L}{2,} \p{L}{2,}/u.test(text);

/** Whether a paragraph is a formula on lines of its own. */
function isFormula(area: Area, prose: Row[]): boolean {
  const { kind, rows } = area;
  if (kind === 'item') return isWordless(area) && rows.some(({ lines }) => lines.length > 1);
  if (kind !== 'paragraph') return false;
  if (rows.every(isNumberedFormula)) return true;
  if (!rows.some(({ math, text }) => math || OPERATOR.test(text))) return false;
  if (rows.every(isEquation) && !isFlush(area, prose)) return true;
  if (rows.some((row) => row.wordShare > 0.45 || (isProse(row) && row.words > 4))) return false;
  return isWordless(area) || !isFlush(area, prose);
}

/** Whether a paragraph may be the label of a figure, or a piece of a formula. */
function isLabel(area: Area, prose: Row[], em: number): boolean {
  const { kind, rows } = area;
  if (kind === 'caption' || (kind === 'code' && rows.length > 1) || rows.some(isProse))
    return false;
  if (rows.every(({ size, text }) => size < 0.9 * em || text.length <= 2)) return true;
  return !isFlush(area, prose) && (isWordless(area) || kind === 'paragraph');
}

/** Gives a formula the words on its own line, which its picture would cut. Returns the other texts. */
function takeInWords(pictures: Area[], texts: Area[], em: number): Area[] {
  return texts.filter((text) => {
    const touches = (picture: Area): boolean =>
      picture.rows.some(({ math }) => math) &&
      sharedWidth(picture, text) > -em &&
      sharedHeight(picture, text) > 0.7 * heightOf(text);
    const picture = text.rows.length === 1 && text.kind !== 'caption' && pictures.find(touches);
    if (picture)
      Object.assign(picture, areaOf('picture', [...picture.rows, ...text.rows], [picture]));
    return !picture;
  });
}

/** Makes pictures of formulas, and gives each picture the labels, rules and signs that it touches. */
export function gatherPictures(pictures: Area[], texts: Area[], marks: Box[], em: number): Area[] {
  const prose = texts.flatMap(({ rows }) => rows).filter(isProse);
  const formulas = texts.filter((area) => isFormula(area, prose));
  const loose = new Set([...formulas, ...texts.filter((area) => isLabel(area, prose, em))]);
  const fixed = texts.filter((area) => !loose.has(area));
  const fixedRows = fixed.flatMap(({ rows }) => rows);
  const seeds = new Set<Box>([...pictures, ...formulas]);
  if (seeds.size === 0) return texts;

  const cuts = (box: Box, row: Row): boolean => areNear(box, row, -em, -0.3 * em);
  function belongTogether(a: Box, b: Box): boolean {
    const spans = (row: Row): boolean =>
      row.gaps.length === 0 && sharedWidth(row, a) > 0 && sharedWidth(row, b) > 0;
    const near =
      areNear(a, b, REACH.across * em, REACH.down * em) ||
      (sharedHeight(a, b) > 0.3 * em && prose.some(spans));
    if (!near) return false;
    const both = around([a, b]);
    return !fixedRows.some((row) => cuts(both, row) && !cuts(a, row) && !cuts(b, row));
  }
  const isFree = (mark: Box): boolean =>
    !(isRule(mark) && Math.max(widthOf(mark), heightOf(mark)) > LONGEST_BAR * em) &&
    !fixedRows.some((row) => areNear(row, mark, 0, -0.1 * em));

  const pieces: (Area | Box)[] = [...pictures, ...loose, ...marks.filter(isFree)];
  const gathered: Area[] = [];
  for (const { parts } of cluster(pieces, belongTogether)) {
    const areas = parts.filter((part) => 'rows' in part);
    if (!parts.some((part) => seeds.has(part))) fixed.push(...areas);
    else
      gathered.push(
        areaOf(
          'picture',
          areas.flatMap(({ rows }) => rows),
          parts,
        ),
      );
  }
  return [...takeInWords(gathered, fixed, em), ...gathered];
}
