import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Hermes has no Intl.Segmenter, and one library on both sides keeps form and server in step.

/** Characters as people see them: a flag or a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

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
