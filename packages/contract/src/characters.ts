import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Hermes has no Intl.Segmenter, and one library on both sides keeps form and server in step.

/** Characters as people see them: a flag or a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Spaces, controls, joiners, direction marks, fillers and the blank Braille cell draw nothing. */
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffc\u{1d159}]/u;

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

/** Its size in UTF-8. */
export const countBytes = (text: string): number => new TextEncoder().encode(text).length;

/** The first `count` characters, never part of one. */
export function firstCharacters(text: string, count: number): string {
  let kept = '';
  let left = count;
  for (const character of splitGraphemes(text)) {
    if (left-- === 0) break;
    kept += character;
  }
  return kept;
}
