import {
  findInText,
  phraseOf,
  snippetAround,
  type MatchOptions,
  type Snippet,
} from '@textbook/book-text';
import type { Annotation } from '@textbook/contract';

export interface NoteHit {
  note: Annotation;
  snippet: Snippet;
}

/** The user's notes that hold the query, by page, each with its first match. */
export function findInNotes(
  annotations: readonly Annotation[],
  query: string,
  options: MatchOptions,
): NoteHit[] {
  return annotations
    .flatMap((note) => {
      const [match] = note.text ? findInText(note.text, phraseOf(query), options) : [];
      return note.text && match ? [{ note, snippet: snippetAround(note.text, match) }] : [];
    })
    .sort((a, b) => a.note.page - b.note.page);
}
