import { attachAccents } from './accents';
import { joinColumns, setRubyAside } from './east-asian';
import { areLevel, heightOf, type Glyph, type Line } from './glyph';
import { mergeLayers } from './layers';
import { intoReadingOrder } from './right-to-left';
import { drawsSpaces, settleSpaces } from './spaces';
import { attachVowelSigns } from './vowel-signs';

function cutIntoLines(glyphs: Glyph[]): Line[] {
  const lines: Line[] = [];
  let line: Line = [];
  for (const glyph of glyphs) {
    const last = line.at(-1);
    if (!last || !(glyph.staysInLine || areLevel(last, glyph))) lines.push((line = []));
    line.push(glyph);
  }
  return lines;
}

function opens(capital: Glyph, [first]: Line): boolean {
  if (!first || !areLevel(capital, first)) return false;
  const size = heightOf(first);
  return heightOf(capital) > 1.8 * size && Math.abs(first.left - capital.right) < size;
}

/** A chapter's large first letter is often drawn apart from the word that it begins. */
function joinDropCapitals(lines: Line[]): Line[] {
  return lines.filter(([capital, more]) => {
    if (more || !capital || !/^\p{Lu}$/u.test(capital.text)) return true;
    const opened = lines.find((line) => opens(capital, line));
    if (opened?.[0]) opened[0].space = 'doubtful';
    opened?.unshift(capital);
    return !opened;
  });
}

/** Lines keep the order they were drawn in, which follows a page's columns. */
export function intoLines(glyphs: Glyph[]): Line[] {
  const { text, ruby } = setRubyAside(attachVowelSigns(attachAccents(glyphs)));
  const lines = [text, ruby].flatMap((part) => joinColumns(cutIntoLines(part).map(mergeLayers)));
  const spacesAreDrawn = drawsSpaces(glyphs);
  for (const line of lines) settleSpaces(line, spacesAreDrawn);
  return intoReadingOrder(joinDropCapitals(lines));
}
