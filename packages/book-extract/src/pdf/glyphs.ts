import type { PageSize } from '@textbook/book-text';
import { isLoneAccent } from '../layout/accents';
import {
  ASCENT,
  DESCENT,
  gapBetween,
  heightOf,
  joinsNext,
  sizeOf,
  upright,
  widthOf,
  type Box,
  type Glyph,
  type Space,
} from '../layout/glyph';
import { isStretch, ligatureAsTyped, TATWEEL } from './arabic';
import { characterAt, LINE_END, SOFT_HYPHEN, UNREADABLE } from './characters';
import { findMonospaced, fontName, PageFonts } from './fonts';
import { pdfium } from './pdfium';
import {
  displayOf,
  inkBox,
  loadTextPage,
  looseBox,
  origin,
  settingAt,
  type Setting,
} from './text-page';
import { DOUBLE_STRUCK, HANGING_SIGN, lowerToLine, withNegations } from './tex-signs';

/** The most room that a letter leaves before its ink. */
const BEARING = 0.15;
/** In ems. What has less ink is a stop, an accent or nothing. */
const LOWEST_LETTER = 0.3;

const isOnPage = (box: Box, { width, height }: PageSize): boolean =>
  box.right > 0 && box.bottom > 0 && box.left < width && box.top < height;

/** A glyph, with what PDFium said of its first character. */
interface Drawn {
  glyph: Glyph;
  object: number;
  setting: Setting;
  box: Box;
  pen: Box;
}

/** The characters of one glyph start at the same place, and have the same width. */
function isPartOf(first: Drawn, text: string, box: Box, pen: Box): boolean {
  return (
    first.pen.left === pen.left &&
    first.pen.top === pen.top &&
    Math.abs(widthOf(first.box) - widthOf(box)) < 0.01 &&
    !isLoneAccent(first.glyph.text) &&
    !isLoneAccent(text)
  );
}

/** Takes in one more character of a ligature, or of a cluster that the file spells out itself. */
function extend(glyph: Glyph, text: string, { left, right }: Box): void {
  glyph.rough ||= left !== glyph.left;
  // Such a spelling is in reading order already, yet PDFium reverses it with the rest of its line.
  const reversed = glyph.rough && /^[\u0590-\u08ff]/.test(text);
  glyph.text = reversed ? text + glyph.text : glyph.text + text;
  glyph.left = Math.min(glyph.left, left);
  glyph.right = Math.max(glyph.right, right);
}

/** A cluster that is drawn in two pieces comes with its whole spelling twice. */
function withoutRepeats(glyphs: Glyph[]): Glyph[] {
  const repeats = (glyph: Glyph, earlier: Glyph): boolean =>
    earlier.text === glyph.text &&
    gapBetween(earlier, glyph) < 0 &&
    Math.abs(earlier.top - glyph.top) < heightOf(glyph) / 2;
  return glyphs.filter(
    (glyph, index) =>
      !glyph.rough || !glyphs.slice(Math.max(0, index - 3), index).some((at) => repeats(glyph, at)),
  );
}

/** The glyphs that show on a page, in PDFium's order. */
export function readGlyphs(page: number, size: PageSize): Glyph[] {
  const rotation = pdfium.FPDFPage_GetRotation(page);
  const display = displayOf(page);
  const textPage = loadTextPage(page);
  const fonts = new PageFonts();
  const glyphs: Glyph[] = [];
  let previous: Drawn | undefined;
  let space: Space = 'none';
  let lineEnded = false;

  function stretches({ glyph, setting }: Drawn, index: number): boolean {
    if (!joinsNext(glyph)) return false;
    const ink = upright(display(inkBox(textPage, index)), glyph.turn);
    return isStretch(ink, upright(display(origin(textPage, index)), glyph.turn), setting.em);
  }

  function readSign(glyph: Glyph, signs: Record<string, string>, index: number): void {
    if (signs === DOUBLE_STRUCK || pdfium.FPDFText_HasUnicodeMapError(textPage, index) === 1) {
      const code = String.fromCharCode(pdfium.FPDFText_GetUnicode(textPage, index));
      glyph.text = signs[code] ?? glyph.text;
    }
    if (glyph.text !== UNREADABLE && !HANGING_SIGN.test(glyph.text)) return;
    const ink = upright(display(inkBox(textPage, index)), glyph.turn);
    if (glyph.text !== UNREADABLE) lowerToLine(glyph, ink);
    // A large bracket hangs too, and only its picture will show it.
    else if (heightOf(ink) > 0) Object.assign(glyph, { top: ink.top, bottom: ink.bottom });
  }

  function identify(glyph: Glyph, object: number, index: number): string | undefined {
    const inkHeight =
      heightOf(upright(display(inkBox(textPage, index)), glyph.turn)) / sizeOf(glyph);
    // Some files give all such glyphs the same code.
    const shape = [inkHeight, widthOf(glyph) / sizeOf(glyph)].map((ems) => ems.toFixed(2));
    const code = pdfium.FPDFText_GetUnicode(textPage, index);
    const key = [fontName(pdfium.FPDFTextObj_GetFont(object)), code, ...shape].join();
    return inkHeight > LOWEST_LETTER ? key : undefined;
  }

  for (let index = 0, count = pdfium.FPDFText_CountChars(textPage); index < count; index++) {
    const character =
      previous && stretches(previous, index) ? TATWEEL : characterAt(textPage, index);
    lineEnded ||= character === LINE_END;
    if (character === LINE_END || character === '') continue;
    const shown = display(looseBox(textPage, index));
    const drawn = shown.right > shown.left && shown.bottom > shown.top;
    if (character === ' ' && space !== 'drawn') space = drawn ? 'drawn' : 'guessed';
    if (character === ' ' || (character === SOFT_HYPHEN && !drawn)) continue;
    if (!isOnPage(shown, size)) continue;

    const text = character === SOFT_HYPHEN ? '-' : character;
    const object = pdfium.FPDFText_GetTextObject(textPage, index);
    const sibling = previous?.object === object ? previous : undefined;
    const setting = sibling?.setting ?? settingAt(textPage, index);
    const turn = (setting.turn + rotation) % 4;
    const box = upright(shown, turn);
    const pen = upright(display(origin(textPage, index)), turn);
    if (sibling && isPartOf(sibling, text, box, pen)) {
      extend(sibling.glyph, space === 'none' ? text : ` ${text}`, box);
    } else {
      const { em, slanted } = setting;
      // The size of a Type 3 font says nothing, and shows itself by glyphs that dwarf it.
      const measured = !slanted && heightOf(box) < 4 * em;
      // Of a character that the file spells out, PDFium gives only the ink.
      const inked = measured && box.left > pen.left && box.left - pen.left < BEARING * em;
      const isAscii = text.charCodeAt(0) < 0x7f;
      const glyph: Glyph = {
        text,
        turn,
        space,
        face: sibling?.glyph.face ?? fonts.faceOf(object, setting),
        left: inked ? pen.left : box.left,
        right: box.right,
        // Fonts state their heights so loosely that marks would overlap the next line.
        top: measured ? pen.top - ASCENT * em : box.top,
        bottom: measured ? pen.top + DESCENT * em : box.bottom,
        staysInLine: slanted && !lineEnded && previous?.setting.slanted === true,
        rough: false,
        unmapped:
          sibling && isAscii && !sibling.glyph.unknown
            ? sibling.glyph.unmapped
            : pdfium.FPDFText_HasUnicodeMapError(textPage, index) === 1,
        unknown: undefined,
      };
      if (glyph.face.signs) readSign(glyph, glyph.face.signs, index);
      if (!glyph.face.math && (glyph.text === UNREADABLE || (glyph.unmapped && !isAscii)))
        glyph.unknown = identify(glyph, object, index);
      glyphs.push(glyph);
      previous = { glyph, object, setting, box, pen };
    }
    space = 'none';
    lineEnded = false;
  }
  pdfium.FPDFText_ClosePage(textPage);
  for (const glyph of glyphs) {
    if (glyph.text.length > 1 && !glyph.rough) glyph.text = ligatureAsTyped(glyph.text);
  }
  findMonospaced(glyphs);
  return withNegations(withoutRepeats(glyphs));
}
