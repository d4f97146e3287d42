import {
  gapBetween,
  heightOf,
  isLetter,
  joinsNext,
  startsWithin,
  type Glyph,
  type Line,
  type Space,
} from './glyph';

// Gaps, as shares of the height of the line.
const TRACKING = 0.025;
const NARROWEST_SPACE = 0.1;
const THIN_SPACE = 0.14;
const WORD_GAP = 0.2;
const WIDEST_TRACKING = 0.38;
const WIDEST_CLUSTER = 2;

const LIGATURE = /^(f[fijlt]+|Th|[\ufb00-\ufb06])$/;

const isHangul = (glyph: Glyph): boolean => startsWithin(glyph, 0xac00, 0xd7b0);
const isHanOrKana = (glyph: Glyph): boolean => startsWithin(glyph, 0x3040, 0xa000);
const isThai = (glyph: Glyph): boolean => startsWithin(glyph, 0x0e00, 0x0e80);

const gapShare = (a: Glyph, b: Glyph): number =>
  gapBetween(a, b) / Math.max(heightOf(a), heightOf(b));

/** What a reader sees between two glyphs that were not drawn one after the other. */
export const spaceByGap = (a: Glyph, b: Glyph): Space =>
  gapShare(a, b) > NARROWEST_SPACE ? 'guessed' : 'none';

/** Some programs draw every space. Others, TeX among them, only leave a gap. */
export function drawsSpaces(glyphs: Glyph[]): boolean {
  let balance = 0;
  glyphs.forEach(({ space }, index) => {
    if (space === 'drawn') balance += 4;
    else if (space === 'guessed' && !glyphs[index - 1]?.rough) balance--;
  });
  return balance >= 0;
}

/** A letter that follows a letter, and the gap between them. */
interface Step {
  glyph: Glyph;
  gap: number;
}

/** Where all letters are spread out, as in a heading or a listing, only a wider gap is a space. */
function doubtSpreadLetters(steps: Step[]): void {
  const spread = steps.filter(({ gap }) => gap > TRACKING).map(({ gap }) => gap);
  if (spread.length < 2 || spread.length < 0.7 * steps.length) return;
  const widest = (spread.sort((a, b) => a - b)[spread.length >> 1] ?? 0) + WORD_GAP;
  for (const { glyph, gap } of steps) {
    if (glyph.space === 'guessed' && gap < widest) glyph.space = 'doubtful';
  }
}

function spaceBetween(last: Glyph, glyph: Glyph, gap: number, spacesAreDrawn: boolean): Space {
  const { space } = glyph;
  if (last.rough || (glyph.rough && glyph.left < last.left)) {
    return space === 'guessed' && spacesAreDrawn && gap < WIDEST_CLUSTER ? 'doubtful' : space;
  }
  if (space === 'none' && gap <= NARROWEST_SPACE) return 'none';
  // Page layout programs hide a space under a ligature, to keep their count of characters.
  // Persian keeps two letters from joining by a space that takes no room.
  if (gap < TRACKING && (LIGATURE.test(last.text) || joinsNext(last))) return 'doubtful';
  if (space === 'drawn') return space;
  // TeX leaves room after a slanted letter.
  const followsClosely =
    ',.)'.includes(glyph.text) || (glyph.face.math && isLetter(glyph) && last.face.math);
  if (gap < WORD_GAP && followsClosely && isLetter(last) && (last.face.italic || last.face.math))
    return 'doubtful';
  // Chinese and Japanese are set a little apart from Latin letters and figures, with no space typed.
  const isMixed = (a: Glyph, b: Glyph): boolean => isHanOrKana(a) && /^[\p{L}\d]/u.test(b.text);
  if (gap < WIDEST_TRACKING && (isMixed(last, glyph) || isMixed(glyph, last))) return 'doubtful';
  // Korean is set a little apart from other letters and signs, and Thai is spread to fill its line.
  const setApart = isHangul(last) !== isHangul(glyph) || isThai(last);
  if (setApart && spacesAreDrawn && gap < WIDEST_TRACKING) return 'doubtful';
  return space === 'guessed' || gap > THIN_SPACE ? 'guessed' : 'doubtful';
}

/** Whether a raised digit touches a word of three letters or more, on the side that `step` leads to. */
function isNoteNumber(line: Line, index: number, step: 1 | -1): boolean {
  const [digit, letter] = [line[index], line[index + step]];
  if (!digit || !letter || letter.bottom - digit.bottom < 0.2 * heightOf(letter)) return false;
  if (!/^\d$/.test(digit.text)) return false;
  const first = step > 0 ? index + 1 : Math.max(0, index - 3);
  const word = line.slice(first, step > 0 ? index + 4 : index);
  return (
    word.length === 3 &&
    word.every((glyph, place) => isLetter(glyph) && (place === 0 || glyph.space === 'none'))
  );
}

/** Corrects PDFium's view of where the words of a line part. */
export function settleSpaces(line: Line, spacesAreDrawn: boolean): void {
  let steps: Step[] = [];
  line.forEach((glyph, index) => {
    const last = line[index - 1];
    if (!last || glyph.staysInLine) return;
    const gap = gapShare(last, glyph);
    glyph.space = spaceBetween(last, glyph, gap, spacesAreDrawn);
    if (glyph.space === 'none' && glyph.bottom !== last.bottom) {
      if (isNoteNumber(line, index, -1) || isNoteNumber(line, index - 1, 1))
        glyph.space = 'doubtful';
    }
    if (glyph.space === 'drawn' || gap > WIDEST_TRACKING) {
      doubtSpreadLetters(steps);
      steps = [];
    } else if (isLetter(glyph) && isLetter(last)) {
      steps.push({ glyph, gap });
    }
  });
  doubtSpreadLetters(steps);
}
