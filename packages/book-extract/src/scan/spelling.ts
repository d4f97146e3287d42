import type { PageSize } from '@textbook/book-text';
import { commonest } from '../commonest';
import { areLevel, around, gapBetween, sizeOf, type Glyph } from '../layout/glyph';
import { renderGrey } from '../pdf/render';
import type { Recogniser } from './recogniser';

/** Tesseract reads best at about this many pixels to the em. */
const EM_PIXELS = 40;
/** A word is read with up to this many glyphs on each side, which show its size and its baseline. */
const CONTEXT = 12;
const MIN_CONFIDENCE = 75;
/** A glyph's text is settled once this many words agree on it, or this many have been tried. */
const AGREEING = 2;
const MAX_TRIES = 16;
/** Each takes about 50 ms, and a page has a time limit. */
const MAX_WORDS_ON_A_PAGE = 60;

/** Glyphs in one font with no space between them, and their neighbours on the line. */
interface Word {
  glyphs: Glyph[];
  context: Glyph[];
}

const isAlphanumeric = ({ text }: Glyph): boolean => /^[\p{Script=Latin}\d]+$/u.test(text);

function wordsWithUnknown(glyphs: Glyph[]): Word[] {
  const joins = (at: number): boolean => {
    const [last, glyph] = [glyphs[at - 1], glyphs[at]];
    if (!last || !glyph || glyph.face !== last.face || !areLevel(last, glyph)) return false;
    const inWord = [last, glyph].every((each) => each.unknown ?? isAlphanumeric(each));
    return inWord && gapBetween(last, glyph) < 0.15 * sizeOf(glyph);
  };
  // A font that has no readable letter at all is one of symbols, unless its glyphs make words.
  const textFaces = new Set(
    glyphs
      .filter((glyph) => !glyph.unknown && !glyph.unmapped && isAlphanumeric(glyph))
      .map(({ face }) => face),
  );
  const words: Word[] = [];
  let end = 0;
  glyphs.forEach((glyph, at) => {
    if (!glyph.unknown || at < end) return;
    let start = at;
    while (joins(start)) start--;
    for (end = at + 1; joins(end);) end++;
    if (!textFaces.has(glyph.face) && (glyph.unmapped || end - start < 3)) return;
    const near = glyphs.slice(Math.max(0, start - CONTEXT), end + CONTEXT);
    const context = near.filter((each) => areLevel(each, glyph));
    words.push({ glyphs: glyphs.slice(start, end), context });
  });
  return words;
}

/**
 * Finds the text of glyphs that a PDF gives a private code, a control code or none: ligatures, small
 * capitals and old-style figures. Embedded fonts seldom keep the names or tables that would tell,
 * so a few words with each such glyph are drawn and read.
 */
export class Speller {
  private readonly recogniser: Recogniser;
  /** For each unknown glyph, what each try made of it; "" where that failed. */
  private readonly readings = new Map<string, string[]>();

  constructor(recogniser: Recogniser) {
    this.recogniser = recogniser;
  }

  /** Gives the unknown glyphs of a page their text, where that can be found. */
  async spell(glyphs: Glyph[], page: number, size: PageSize): Promise<void> {
    const unknown = glyphs.filter((glyph) => glyph.unknown);
    if (unknown.length === 0) return;
    const isOpen = (glyph: Glyph): boolean => this.isOpen(glyph);
    const words = unknown.some(isOpen) ? wordsWithUnknown(glyphs) : [];
    let read = 0;
    // A longer word is read more surely.
    for (const word of words.sort((a, b) => b.glyphs.length - a.glyphs.length)) {
      if (!word.glyphs.some(isOpen) || read++ >= MAX_WORDS_ON_A_PAGE) continue;
      // By itself, a small capital I is a figure 1.
      if (word.glyphs.length === 1 && word.glyphs.every((glyph) => this.textOf(glyph))) continue;
      this.learn(word.glyphs, await this.read(word, page, size));
    }
    for (const glyph of unknown) glyph.text = this.textOf(glyph) ?? glyph.text;
  }

  private readingsOf({ unknown }: Glyph): string[] {
    return this.readings.get(unknown ?? '') ?? [];
  }

  private textOf(glyph: Glyph): string | undefined {
    return commonest(this.readingsOf(glyph).filter(Boolean), (text) => [text, 1]);
  }

  private isOpen(glyph: Glyph): boolean {
    if (!glyph.unknown) return false;
    const [readings, best] = [this.readingsOf(glyph), this.textOf(glyph)];
    return (
      readings.length < MAX_TRIES && readings.filter((text) => text === best).length < AGREEING
    );
  }

  private async read({ glyphs, context }: Word, page: number, size: PageSize): Promise<string> {
    const [word, line] = [around(glyphs), around(context)];
    const em = sizeOf(word);
    const part = { ...word, left: line.left - em / 8, right: line.right + em / 8 };
    const bitmap = renderGrey(page, size, EM_PIXELS / em, glyphs[0]?.turn, part);
    const seen = (await this.recogniser.read(bitmap, 'line')).flatMap(({ words }) => words);
    const [from, to] = [
      (word.left - bitmap.x) * bitmap.scale,
      (word.right - bitmap.x) * bitmap.scale,
    ];
    const own = seen.filter(
      ({ bbox }) => Math.min(bbox.x1, to) - Math.max(bbox.x0, from) > EM_PIXELS / 5,
    );
    const sure = own.every(({ confidence }) => confidence >= MIN_CONFIDENCE);
    return sure ? own.map(({ text }) => text).join('') : '';
  }

  /** What is left of `reading` between the word's known letters is the text of the others. */
  private learn(glyphs: Glyph[], reading: string): void {
    const open = glyphs.filter((glyph) => this.isOpen(glyph));
    const pieces = glyphs.map((glyph, at) => {
      if (!open.includes(glyph)) return glyph.unknown ? (this.textOf(glyph) ?? '.') : glyph.text;
      // Of two unknown glyphs side by side, there is no telling which is a ligature.
      const alone = ![glyphs[at - 1], glyphs[at + 1]].some(
        (other) => other && open.includes(other),
      );
      return `([\\p{L}\\d]${alone ? '{1,3}' : ''})`;
    });
    const pattern = new RegExp(`(?<![\\p{L}\\d])${pieces.join('')}(?![\\p{L}\\d])`, 'iu');
    const found = pattern.exec(reading) ?? [];
    // Some small capitals look like lower case, so the whole word decides.
    const [word = ''] = found;
    const capitals = word.replace(/\P{Lu}/gu, '').length > word.length / 2;
    open.forEach((glyph, at) => {
      const text = found[at + 1] ?? '';
      const readings = [
        ...this.readingsOf(glyph),
        capitals && text.length === 1 ? text.toUpperCase() : text,
      ];
      this.readings.set(glyph.unknown ?? '', readings);
    });
  }
}
