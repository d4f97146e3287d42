/** Offsets into a string, in UTF-16 units. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export const overlaps = (a: TextRange, b: TextRange): boolean => a.start < b.end && b.start < a.end;

/** A hair space. It stands for a gap that may or may not part two words, and matches both ways. */
export const DOUBTFUL_SPACE = '\u200a';

/** What belongs to the character before it: marks, half-width voicing, Hangul vowels and finals. */
export const TRAILING = '\\p{M}\\uff9e\\uff9f\\u1160-\\u11ff';

/** Scripts written without spaces between words: Thai, Lao, Myanmar, Khmer, Chinese, Japanese. */
const UNSPACED =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u2e80-\u312f\u3190-\u9fff\uf900-\ufaff\ud840-\ud8bf]/;
const WORD = /[\p{L}\p{N}\p{M}]/u;
const CLUSTER = new RegExp(`[^][${TRAILING}]*`, 'uy');

export const isUnspaced = (character: string): boolean => UNSPACED.test(character);

const continuing = new Map<number, boolean>();

/** Whether the character at `offset` makes one word with a letter beside it. */
export function continuesWord(text: string, offset: number): boolean {
  if (offset < 0 || offset >= text.length) return false;
  const code = text.charCodeAt(offset);
  if (code === 0x20 || (code >= 0x61 && code <= 0x7a)) return code !== 0x20;
  let continues = continuing.get(code);
  if (continues === undefined) {
    const character = text.charAt(offset);
    continues = WORD.test(character) && !isUnspaced(character);
    continuing.set(code, continues);
  }
  return continues;
}

/** Where the character at `offset` ends, with its marks. */
export function clusterEnd(text: string, offset: number): number {
  CLUSTER.lastIndex = offset;
  return CLUSTER.test(text) ? CLUSTER.lastIndex : text.length;
}

const INSIDE_CLUSTER = new RegExp(`[${TRAILING}\\udc00-\\udfff]`, 'u');

/** Where the character that holds `offset` starts. */
export function clusterStart(text: string, offset: number): number {
  let start = offset;
  while (start > 0 && INSIDE_CLUSTER.test(text.charAt(start))) start--;
  return start;
}
