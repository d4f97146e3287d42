import { commonest } from '../commonest';
import { middleOf, widthOf, type Box } from '../layout/glyph';
import { sharedWidth } from './block';
import { BROKEN_WORD, BULLET, ENUMERATOR, LOWER_CASE_START, SENTENCE_END } from './labels';
import { isContentsLine, isNumberedFormula, isProse, isSameSize, type Row } from './rows';

// In ems.
const INDENT = 0.5;
const USUAL_LEADING = 1.3;
const MAX_LEADING = 2.5;
/** More room than this above a row, beyond the usual, parts it from the row before. */
const EXTRA_LEADING = 0.22;

/** A row's place along its line, growing in the direction that it is read in. */
const startOf = (box: Box, leftwards: boolean): number => (leftwards ? -box.right : box.left);
const endOf = (box: Box, leftwards: boolean): number => (leftwards ? -box.left : box.right);

/** The usual step from baseline to baseline in ems, for each size of type. */
function leadingsOf(rows: Row[]): (size: number) => number {
  const steps = rows.flatMap((above, at) => {
    const row = rows[at + 1];
    if (!row || !isProse(above) || !isSameSize(row.size, above.size)) return [];
    const step = (row.baseline - above.baseline) / row.size;
    const wraps = !SENTENCE_END.test(above.text) && !isContentsLine(above);
    return wraps && step > 0.8 && step < MAX_LEADING ? { size: row.size, step } : [];
  });
  const known = new Map<number, number>();
  return (size) => {
    const key = Math.round(size);
    if (!known.has(key)) {
      const alike = steps.filter((each) => isSameSize(each.size, size));
      const usual = commonest(alike, ({ step }) => [Math.round(step * 20) / 20, 1]);
      known.set(key, usual ?? USUAL_LEADING);
    }
    return known.get(key) ?? USUAL_LEADING;
  };
}

/** Whether a row stands right under another, in the same type. */
function isStacked(above: Row, row: Row, leading: number): boolean {
  const size = Math.max(above.size, row.size);
  const step = (row.baseline - above.baseline) / size;
  if (step < 0.5 || isNumberedFormula(above) || isNumberedFormula(row)) return false;
  if (above.code && row.code) return step < 2.3 * leading && sharedWidth(above, row) > -8 * size;
  const runsOn = isProse(above) && !SENTENCE_END.test(above.text);
  // A row of formulas or of code type has no size of its own to go by.
  const sameType = isSameSize(above.size, row.size) || (runsOn && (row.math || row.code));
  // A tall formula pushes its rows apart.
  const room = (above.math || row.math) && runsOn ? (row.top - above.bottom) / size + 1.1 : step;
  return sameType && sharedWidth(above, row) > 0 && Math.min(step, room) < leading + EXTRA_LEADING;
}

/** Where the column that holds a stack of rows ends. */
function columnEnd(stack: Row[], prose: Row[], leftwards: boolean): number {
  const ends = stack.map((row) => endOf(row, leftwards));
  const [first] = stack;
  const end = ends.reduce((most, each) => Math.max(most, each));
  if (!first || stack.some((row) => isProse(row) && BROKEN_WORD.test(row.text))) return end;
  if (ends.filter((each) => end - each < 0.2 * first.size).length >= 3) return end;
  const column = prose.filter(
    (row) => Math.abs(startOf(row, leftwards) - startOf(first, leftwards)) < 4 * first.size,
  );
  const others = column.map((row) => endOf(row, leftwards)).sort((a, b) => a - b);
  return Math.max(end, others[Math.floor(others.length * 0.75)] ?? end);
}

interface Column {
  end: number;
  leftwards: boolean;
}

/** Whether `row` starts a new paragraph after `paragraph`. `next` is the row under it. */
function startsAnew(paragraph: Row[], row: Row, next: Row | undefined, column: Column): boolean {
  const [first, above] = [paragraph[0], paragraph.at(-1)];
  if (!first || !above) return true;
  if (first.code && row.code) return false;
  const { size, text } = row;
  const indentOf = (one: Row, from: Row): number =>
    (startOf(one, column.leftwards) - startOf(from, column.leftwards)) / size;
  const indent = indentOf(row, above);
  const ended = SENTENCE_END.test(above.text);
  const short = column.end - endOf(above, column.leftwards) > row.firstWordWidth + size;
  const inList = BULLET.test(first.text) || ENUMERATOR.test(first.text);

  if (isContentsLine(above) || (first.code && short)) return true;
  if (BULLET.test(text) && (/^[^-–*∗·]/.test(text) || ended || short || inList)) return true;
  if (
    ENUMERATOR.test(text) &&
    (ended || short || (inList ? indentOf(row, first) < INDENT : indent > INDENT))
  )
    return true;
  if (row.startsRaised && (ended || short || first.startsRaised)) return true;
  if (BROKEN_WORD.test(above.text) && LOWER_CASE_START.test(text)) return false;
  if (row.code && (short || Math.abs(indent) > INDENT || above.text.endsWith(':'))) return true;
  if (
    above.bold !== row.bold &&
    (short || (above.bold && paragraph.length === 1 && !isProse(above)))
  )
    return true;
  const centred =
    Math.abs(middleOf(row) - middleOf(above)) < 0.2 * size && Math.abs(indent) > INDENT;
  if (centred && short && !ended && above.words > 0 && row.words > 0)
    return widthOf(above) < 12 * size;
  if (centred && !short && indent > 3 && row.wordShare > 0.3) return false;
  // A row may be cut short by a figure beside it.
  const runsOn = isProse(above) && /[\p{L},]$/u.test(above.text) && LOWER_CASE_START.test(text);
  if (
    runsOn &&
    row.words > 0 &&
    indent < INDENT &&
    (paragraph.length === 1 || indent > -INDENT || !short)
  )
    return false;
  if (
    short &&
    !(above.bold && row.bold && !ended && widthOf(above) > widthOf(row) && isProse(above))
  )
    return true;
  // The first row may be indented or hang out, and the rest start level.
  if (paragraph.length > 1)
    return Math.abs(indent) > INDENT && (ended || !isProse(row) || indent < 0);
  if (indent > INDENT)
    return (
      indent > 8 ||
      (ended &&
        !inList &&
        next !== undefined &&
        indentOf(next, row) < -INDENT &&
        !ENUMERATOR.test(next.text))
    );
  return (
    ended &&
    indent > -INDENT &&
    next !== undefined &&
    indentOf(next, row) < -INDENT &&
    LOWER_CASE_START.test(next.text)
  );
}

/** Cuts rows, in the order that they are drawn in, into paragraphs. */
export function intoParagraphs(rows: Row[]): Row[][] {
  const leadingOf = leadingsOf(rows);
  const stacks: Row[][] = [];
  rows.forEach((row, at) => {
    const above = rows[at - 1];
    if (above && isStacked(above, row, leadingOf(above.size))) stacks.at(-1)?.push(row);
    else stacks.push([row]);
  });

  const prose = rows.filter(isProse);
  return stacks.flatMap((stack) => {
    if (stack.length === 1) return [stack];
    const leftwards = stack.filter((row) => row.leftwards).length >= stack.length / 2;
    const column = { leftwards, end: columnEnd(stack, prose, leftwards) };
    const paragraphs: Row[][] = [];
    stack.forEach((row, at) => {
      const paragraph = paragraphs.at(-1);
      if (paragraph && !startsAnew(paragraph, row, stack[at + 1], column)) paragraph.push(row);
      else paragraphs.push([row]);
    });
    return paragraphs;
  });
}

/** Whether a paragraph that ends one column goes on at the head of the next. */
export function goesOnInNextColumn(paragraph: Row[], [row]: Row[]): boolean {
  const last = paragraph.at(-1);
  if (!last || !row || !isProse(last) || !isSameSize(last.size, row.size)) return false;
  const beside = row.top < last.top && startOf(row, last.leftwards) >= endOf(last, last.leftwards);
  const full =
    widthOf(last) + row.firstWordWidth + row.size >
    Math.max(widthOf(row), widthOf(paragraph.at(-2) ?? last));
  return beside && full && !SENTENCE_END.test(last.text);
}
