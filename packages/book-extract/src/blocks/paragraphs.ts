import { commonest } from '../commonest';
import { middleOf, widthOf, type Box } from '../layout/glyph';
import { sharedHeight, sharedWidth } from './block';
import { BROKEN_WORD, BULLET, ENUMERATOR, LOWER_CASE_START, SENTENCE_END } from './labels';
import { isContentsLine, isNumberedFormula, isProse, isSameSize, type Row } from './rows';

// In ems.
const INDENT = 0.5;
const USUAL_LEADING = 1.3;
const MAX_LEADING = 3;
/** More room than this above a row, beyond the usual, parts it from the row before. */
const EXTRA_LEADING = 0.22;
/** A fraction in a row may take this much more, and a displayed formula takes more still. */
const FORMULA_LEADING = 0.6;
/** Text that flows around a picture comes this near to it. */
const BESIDE = 3;
/** Such a gap sets off a label at the end of a row, as in a form or a reference. */
const LABEL_GAP = 4;
/** No text is wrapped to less. */
const MIN_MEASURE = 5;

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

const isMidSentence = (above: Row, row: Row): boolean =>
  above.words > 0 &&
  above.wordShare > 0.3 &&
  !above.code &&
  !row.code &&
  /[\p{L},\u2010-]$/u.test(above.text) &&
  /^\p{Ll}+(?![.)\p{L}] )|^\p{Ll}{3}/u.test(row.text);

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
  // One page may have several spacings, and a sentence that goes on shows its own.
  const farthest = above.math || row.math ? leading + FORMULA_LEADING : MAX_LEADING;
  const goesOn = runsOn && isMidSentence(above, row) && step < farthest;
  const close = goesOn || Math.min(step, room) < leading + EXTRA_LEADING;
  return sameType && close && sharedWidth(above, row) > (goesOn ? -BESIDE * size : 0);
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

/** Whether the rows of a page that end in mid-sentence nearly all reach this column's end. */
function isJustified(prose: Row[], end: number, leftwards: boolean): boolean {
  const rooms = prose
    .filter(({ text }) => !SENTENCE_END.test(text))
    .map((row) => (end - endOf(row, leftwards)) / row.size)
    .filter((room) => room > -1 && room < 5);
  return (
    rooms.length >= 4 && rooms.filter((room) => Math.abs(room) < 0.15).length > 0.8 * rooms.length
  );
}

interface Column {
  end: number;
  leftwards: boolean;
  pictures: Box[];
  justified: boolean;
}

const isLevelWith = (picture: Box, row: Row): boolean => sharedHeight(picture, row) > -row.size;

/** How much of its line a row leaves empty. A picture beside it shortens that line. */
function roomAfter(row: Row, { end, leftwards, pictures }: Column): number {
  const own = endOf(row, leftwards);
  const stops = pictures
    .filter((picture) => isLevelWith(picture, row) && startOf(picture, leftwards) >= own)
    .map((picture) => startOf(picture, leftwards) - row.size);
  return Math.min(end, ...stops) - own;
}

/** Whether a row starts where it does because a picture takes the start of its line. */
function isPushedIn(row: Row, { leftwards, pictures }: Column): boolean {
  return pictures.some((picture) => {
    const gap = startOf(row, leftwards) - endOf(picture, leftwards);
    return isLevelWith(picture, row) && gap >= 0 && gap < 2 * BESIDE * row.size;
  });
}

/** Whether `row` starts a new paragraph after `paragraph`. `next` is the row under it. */
function startsAnew(paragraph: Row[], row: Row, next: Row | undefined, column: Column): boolean {
  const [first, above] = [paragraph[0], paragraph.at(-1)];
  if (!first || !above) return true;
  if (first.code && row.code) return false;
  const { size, text } = row;
  const indentOf = (one: Row, from: Row): number =>
    (startOf(one, column.leftwards) - startOf(from, column.leftwards)) / size;
  // Under a picture the rows go back to the margin, and beside one they leave it.
  const offset = indentOf(row, above);
  const shifted = Math.abs(offset) > BESIDE && isPushedIn(offset > 0 ? row : above, column);
  const indent = shifted ? 0 : offset;
  const ended = SENTENCE_END.test(above.text);
  // Justified rows are full or last, unless their paragraph is narrower than the column.
  const isFull = (one?: Row): boolean =>
    one !== undefined && column.end - endOf(one, column.leftwards) < 0.15 * size;
  const isLast = column.justified && ended && [paragraph.at(-2), row].some(isFull);
  const short = roomAfter(above, column) > (isLast ? 0.8 * size : row.firstWordWidth + size);
  const inList = BULLET.test(first.text) || ENUMERATOR.test(first.text);

  if (above.gaps.some((gap) => widthOf(gap) > LABEL_GAP * size) && !row.gaps[0] && !inList)
    return true;
  if (isContentsLine(above) || (first.code && short)) return true;
  if (BULLET.test(text) && (/^[^-–—*∗·]/.test(text) || ended || short || first.text[0] === text[0]))
    return true;
  if (
    ENUMERATOR.test(text) &&
    (ended || short || (inList ? indentOf(row, first) < INDENT : indent > INDENT))
  )
    return true;
  if (row.startsRaised && (ended || short || first.startsRaised)) return true;
  if (BROKEN_WORD.test(above.text) && LOWER_CASE_START.test(text)) return false;
  const endsSentence = isProse(above) && /\p{Ll}$/u.test(above.text) && /[\w)/][.:]$/.test(text);
  if (row.code && endsSentence && indent < INDENT) return false;
  const hangs = inList && paragraph.length === 1 && indent > 0 && indent < BESIDE;
  const introduced = above.text.endsWith(':') && !text.endsWith('.');
  if (row.code && (short || (Math.abs(indent) > INDENT && !hangs) || introduced)) return true;
  if (
    above.bold !== row.bold &&
    (short || (above.bold && paragraph.length === 1 && !isProse(above)))
  )
    return true;
  const centred =
    Math.abs(middleOf(row) - middleOf(above)) < 0.2 * size && Math.abs(indent) > INDENT;
  if (centred && isMidSentence(above, row) && !(row.math && short)) return false;
  if (centred && short && !ended && above.words > 0 && row.words > 0)
    return widthOf(above) < 12 * size;
  if (centred && !short && indent > 3 && row.wordShare > 0.3) return false;
  // A quotation or a box is narrower than its column, and shows its width only by its own rows.
  const widest = Math.max(...[...paragraph, row].map(widthOf));
  const fillsOwnWidth = widthOf(above) + row.firstWordWidth + size > widest;
  const isNarrow = widest > MIN_MEASURE * size && fillsOwnWidth && Math.abs(indent) < INDENT;
  if (isNarrow && isMidSentence(above, row) && !LOWER_CASE_START.test(first.text)) return false;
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
export function intoParagraphs(rows: Row[], pictures: Box[]): Row[][] {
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
    const end = columnEnd(stack, prose, leftwards);
    const column = { leftwards, pictures, end, justified: isJustified(prose, end, leftwards) };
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
export function goesOnInNextColumn(paragraph: Row[], [row, next]: Row[]): boolean {
  const [first, second] = paragraph;
  const last = paragraph.at(-1);
  if (!last || !row || !isSameSize(last.size, row.size)) return false;
  const isText =
    paragraph.slice(-2).some(isProse) || (isMidSentence(last, row) && next && isProse(row));
  if (!isText) return false;
  const beside =
    row.top < last.bottom && startOf(row, last.leftwards) >= endOf(last, last.leftwards);
  const full =
    widthOf(last) + row.firstWordWidth + row.size >
    Math.max(widthOf(row), widthOf(paragraph.at(-2) ?? last));
  if (!beside) return false;
  if (!SENTENCE_END.test(last.text)) return full || isMidSentence(last, row);
  // A sentence may end with its column. Where paragraphs are indented, the next row tells.
  const isIndented = (one: Row, under: Row): boolean =>
    startOf(one, last.leftwards) - startOf(under, last.leftwards) > INDENT * one.size;
  return Boolean(
    full && first && second && next && isIndented(first, second) && !isIndented(row, next),
  );
}
