import type { MatchOptions } from '@textbook/book-text';
import { useMemo, useState } from 'react';
import { searchable } from './query';

export interface QueryInput {
  typed: string;
  setTyped: (typed: string) => void;
  /** `null` while what is typed is too short or too long. */
  query: string | null;
  options: Required<MatchOptions>;
  setWholeWord: (wholeWord: boolean) => void;
}

export function useQueryInput(first: { query?: string; wholeWord?: boolean } = {}): QueryInput {
  const [typed, setTyped] = useState(first.query ?? '');
  const [wholeWord, setWholeWord] = useState(first.wholeWord ?? false);
  const options = useMemo(() => ({ wholeWord }), [wholeWord]);
  return { typed, setTyped, query: searchable(typed), options, setWholeWord };
}
