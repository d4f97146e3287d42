import { firstCharacters } from '@textbook/contract';
import { splitAtLinks } from './links';

const SHOWN_CHARACTERS = 320;
const SHOWN_LINES = 6;
/** "Show more" is not worth a tap for less than this. */
const LEAST_HIDDEN = { characters: 80, lines: 3 };
const LONGEST_WORD = 30;

/** The start of a long post, never ending inside a word or a link; `null` for a short one. */
export function foldedStart(text: string): string | null {
  const lines = text.split('\n', SHOWN_LINES).join('\n');
  if (lines === text && text.length <= SHOWN_CHARACTERS) return null;
  const start = firstCharacters(lines, SHOWN_CHARACTERS);
  const cut = pastLink(text, atWordEnd(text, start.length));
  const hidden = text.slice(cut);
  const worthFolding =
    hidden.length >= LEAST_HIDDEN.characters || hidden.split('\n').length > LEAST_HIDDEN.lines;
  return worthFolding ? text.slice(0, cut).trimEnd() : null;
}

/** Chinese and Japanese have no spaces to wait for. */
function atWordEnd(text: string, cut: number): number {
  return cut + Math.max(0, text.slice(cut, cut + LONGEST_WORD).search(/\s/));
}

/** Half a link would lead somewhere else. */
function pastLink(text: string, cut: number): number {
  let end = 0;
  for (const span of splitAtLinks(text)) {
    end += span.text.length;
    if (end >= cut) return span.url ? end : cut;
  }
  return cut;
}
