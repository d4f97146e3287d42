import type { BlockKind } from '@textbook/book-text';
import { heightOf, widthOf, type Box } from '../layout/glyph';
import { isAbove, type Area } from './block';
import { BULLET, CAPTION, ENUMERATOR, NOTE_SIGN, SECTION_NUMBER, SENTENCE_END } from './labels';
import { isContentsLine, isProse, type Row } from './rows';

/** Headings are set at least this large, and footnotes at most this small, against the body. */
export const LARGE_TYPE = 1.12;
const SMALL_TYPE = 0.94;
export const MAX_HEADING_LENGTH = 160;

/** "Figure 2: A cell" and "Figure 2 A cell" are captions, and "Figure 2 shows a cell" is not. */
export function isCaption({ text }: Row): boolean {
  const [label] = CAPTION.exec(text) ?? [];
  return (
    label !== undefined &&
    /^(?:$| ?[:.：|–—-]| ?[\p{Lu}\p{Lo}(](?<![はにのをでがと]))/u.test(text.slice(label.length))
  );
}

function isHeading(rows: Row[], first: Row, bodySize: number): boolean {
  const text = rows.map((row) => row.text).join(' ');
  if (text.length > MAX_HEADING_LENGTH || rows.length > 4 || !/\p{L}{2}/u.test(text)) return false;
  if (first.math && first.words === 0) return false;
  if (first.size > LARGE_TYPE * bodySize) return true;
  if (first.size < 0.85 * bodySize || first.gaps.length > 1) return false;
  if (rows.every(({ bold }) => bold)) return rows.length < 3;
  const alone =
    rows.length === 1 && !SENTENCE_END.test(text) && first.wordShare > 0.25 && !first.math;
  return alone && (SECTION_NUMBER.test(text) || /^[^\p{Ll}\p{Lo}]{6,}$/u.test(text));
}

/** What a paragraph is by its own type and words. */
export function kindOf(rows: Row[], bodySize: number): BlockKind {
  const [first] = rows;
  if (!first) return 'paragraph';
  if (rows.some(isContentsLine) && !first.code) return 'item';
  if (isCaption(first)) return 'caption';
  if (rows.every(({ code }) => code) && first.size < LARGE_TYPE * bodySize) return 'code';
  if (BULLET.test(first.text)) return 'item';
  if (isHeading(rows, first, bodySize)) return 'heading';
  return ENUMERATOR.test(first.text) && first.text.includes(' ') ? 'item' : 'paragraph';
}

/** Marks the small type that ends a column, from a note's sign or a short rule downwards. */
export function markFootnotes(areas: Area[], rules: Box[], bodySize: number): void {
  const isSmall = ({ rows }: Area): boolean =>
    rows.every(({ size }) => size < SMALL_TYPE * bodySize);
  const body = areas.filter((area) => !isSmall(area) && area.rows.some(isProse));
  const notes: Area[] = [];
  for (const area of areas.toSorted((a, b) => a.top - b.top)) {
    const [first] = area.rows;
    if (!first || !isSmall(area) || (area.kind !== 'paragraph' && area.kind !== 'item')) continue;
    if (body.some((other) => isAbove(area, other))) continue;
    const underRule = (rule: Box): boolean =>
      isAbove(rule, area) &&
      area.top - rule.bottom < 1.5 * bodySize &&
      widthOf(rule) > 20 * heightOf(rule) &&
      Math.abs(rule.left - area.left) < 2 * bodySize;
    const signed = first.startsRaised || (NOTE_SIGN.test(first.text) && area.kind !== 'item');
    const opens = (signed || rules.some(underRule)) && body.some((other) => isAbove(other, area));
    if (!opens && !notes.some((note) => isAbove(note, area))) continue;
    area.kind = 'footnote';
    notes.push(area);
  }
}
