// Fonts differ between phones and cannot be measured from here. These widths, in ems, are those
// of bold Helvetica rounded up, so that text takes at most the room that it was given.
const WIDTHS: [RegExp, number][] = [
  [/[\u0300-\u036f]|[\u200b-\u200f]|[\ufe00-\ufe0f]/, 0],
  [/[ .,:;'!|/()ijlIft-]/, 0.34],
  [/[mwMW@%æœÆŒ]/, 1],
  [/\d/, 0.58],
  [/[a-z\u00df-\u00ff]/, 0.62],
  [/[ -~\u00a0-\u06ff\u1e00-\u1eff–‘-”]/, 0.8],
  [/[\u0900-\u0aff\u0e00-\u0eff\u3000-\ud7af\uff00-\uffef]/, 1.02],
];
/** Emoji, and the scripts whose letters are wider than a Chinese character. */
const WIDEST = 1.4;

const known = new Map<string, number>();

function emsOf(character: string): number {
  let ems = known.get(character);
  if (ems === undefined) {
    ems = WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST;
    known.set(character, ems);
  }
  return ems;
}

/** The most that this text can measure on one line, in points. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * fontSize;
}

export function widest(texts: readonly string[], fontSize: number): number {
  return texts.reduce((most, text) => Math.max(most, textWidth(text, fontSize)), 0);
}

/** The most lines that this text can take, when words too long for a line are broken. */
export function lineCount(text: string, fontSize: number, width: number): number {
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = Infinity;
    for (const word of paragraph.split(' ')) {
      used += textWidth(` ${word}`, fontSize);
      if (used <= width) continue;
      lines += 1;
      used = 0;
      for (const character of word) {
        const advance = emsOf(character) * fontSize;
        if (used + advance > width) [lines, used] = [lines + 1, 0];
        used += advance;
      }
    }
  }
  return lines;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}
