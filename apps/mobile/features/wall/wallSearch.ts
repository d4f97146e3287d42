import { findInText, foldQuery, snippetAround, type Snippet } from '@textbook/book-text';
import type { Comment, Post } from '@textbook/contract';

export type Entry = Post | Comment;

/** Gives a material's title, or nothing if it is gone. */
type TitleOf = (materialId: string) => string | undefined;

const wordsOf = (query: string): string[] => query.split(/\s+/).filter(foldQuery);

const titlesOf = (entry: Entry, titleOf: TitleOf): string[] =>
  'materialIds' in entry ? entry.materialIds.flatMap((id) => titleOf(id) ?? []) : [];

const ownTexts = (entry: Entry): string[] => [
  entry.body,
  'title' in entry ? entry.title : '',
  entry.quote?.text ?? '',
];

/** A record never changes, so each is folded once and not at every keystroke. */
const foldedTexts = new WeakMap<Entry, string>();

function foldedText(entry: Entry, titleOf: TitleOf): string {
  const folded = foldedTexts.get(entry) ?? foldQuery(ownTexts(entry).join(' '));
  foldedTexts.set(entry, folded);
  return [folded, ...titlesOf(entry, titleOf).map(foldQuery)].join(' ');
}

/** The entries that hold every word of the query, whatever the case, accents and order. */
export function searchWall(entries: readonly Entry[], query: string, titleOf: TitleOf): Entry[] {
  const words = wordsOf(query).map(foldQuery);
  if (words.length === 0) return [];
  return entries.filter((entry) => {
    const text = foldedText(entry, titleOf);
    return words.every((word) => text.includes(word));
  });
}

/** The text around the whole query if the entry has it, or else around one of its words. */
export function snippetOf(entry: Entry, query: string, titleOf: TitleOf): Snippet {
  const texts = [...ownTexts(entry), ...titlesOf(entry, titleOf)].map((text) =>
    text.replace(/\s+/g, ' '),
  );
  for (const wanted of [query.trim(), ...wordsOf(query)]) {
    for (const text of texts) {
      const [range] = findInText(text, wanted);
      if (range) return snippetAround(text, range);
    }
  }
  return { text: entry.body, start: 0, end: 0, marks: [] };
}
