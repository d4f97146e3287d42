import type { CharacterBox, TextRange } from '@textbook/book-text';
import bidiFactory from 'bidi-js';

// A phone reports each line of a text, but not where its characters are. So the words are also
// set one to a line, which gives their widths, and laid end to end along the real lines.

export interface Line {
  text: string;
  y: number;
  height: number;
}

const bidi = bidiFactory();

/** Short enough for the ruler's width at the largest size. An ideograph is a word of its own. */
const WORD =
  /[\u2e80-\ud7af\uf900-\ufaff\uff00-\uffef]|[^\s\u2e80-\ud7af\uf900-\ufaff\uff00-\uffef]{1,8}/gu;

export const wordsOf = (text: string): TextRange[] =>
  [...text.matchAll(WORD)].map(({ index, 0: word }) => ({
    start: index,
    end: index + word.length,
  }));

/** The width of each unit of a text. `widths` has that of a space, then one for each of its words. */
export function advancesOf(text: string, [space = 0, ...widths]: readonly number[]): number[] {
  const advances = text.split('').map((unit): number => (unit === ' ' ? space : 0));
  wordsOf(text).forEach(({ start, end }, word) =>
    advances.fill((widths[word] ?? 0) / (end - start), start, end),
  );
  return advances;
}

/** Lines start at the left edge, or from the right at `width`. */
export function placeCharacters(
  lines: readonly Line[],
  advances: readonly number[],
  rtl: boolean,
  width: number,
): (CharacterBox | undefined)[] {
  const text = lines.map((line) => line.text).join('');
  const embedding = bidi.getEmbeddingLevels(text, rtl ? 'rtl' : 'ltr');
  const boxes: (CharacterBox | undefined)[] = [];
  let start = 0;
  for (const line of lines) {
    const end = start + line.text.trimEnd().length;
    const order = bidi.getReorderedIndices(text, embedding, start, end - 1).slice(start, end);
    let left = rtl ? order.reduce((x, index) => x - (advances[index] ?? 0), width) : 0;
    for (const index of order) {
      const right = left + (advances[index] ?? 0);
      const [from, to] = (embedding.levels[index] ?? 0) % 2 ? [right, left] : [left, right];
      boxes[index] = { from, to, top: line.y, bottom: line.y + line.height };
      left = right;
    }
    start += line.text.length;
  }
  return boxes;
}
