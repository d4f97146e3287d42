import { countCharacters, maxLength, minLength } from '@textbook/contract';

export type Query = { kind: 'empty' | 'short' | 'long' } | { kind: 'valid'; text: string };

export function readQuery(typed: string): Query {
  const text = typed.trim().replace(/\s+/g, ' ');
  const length = countCharacters(text);
  if (length < minLength.search) return { kind: length === 0 ? 'empty' : 'short' };
  return length > maxLength.search ? { kind: 'long' } : { kind: 'valid', text };
}

/** What to search for, or `null` while what is typed is too short or too long. */
export function searchable(typed: string): string | null {
  const query = readQuery(typed);
  return query.kind === 'valid' ? query.text : null;
}
