import { phraseOf } from '@textbook/book-text';
import { countCharacters, maxLength, minLength } from '@textbook/contract';

export type Query =
  { kind: 'empty' | 'short' | 'oneIdeograph' | 'long' } | { kind: 'valid'; text: string };

/** Where one character is often a whole word. */
const CHINESE_OR_JAPANESE = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]/u;

export function readQuery(typed: string): Query {
  const text = typed.trim().replace(/\s+/g, ' ');
  const length = countCharacters(text);
  if (length === 0) return { kind: 'empty' };
  // Quotes around a phrase are no part of it.
  if (Math.min(length, countCharacters(phraseOf(text))) < minLength.search) {
    return { kind: CHINESE_OR_JAPANESE.test(text) ? 'oneIdeograph' : 'short' };
  }
  return length > maxLength.search ? { kind: 'long' } : { kind: 'valid', text };
}

/** What to search for, or `null` while what is typed is too short or too long. */
export function searchable(typed: string): string | null {
  const query = readQuery(typed);
  return query.kind === 'valid' ? query.text : null;
}
