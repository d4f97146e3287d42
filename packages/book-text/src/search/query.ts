import { foldQuery } from '../text/fold';
import type { Language } from './language';

/** Folding leaves every quote as `"` or `'`, but for those of Chinese and Japanese. */
const QUOTED = `["「『] ?([^"」』]*?) ?(?:["」』]|$)|' ?(.*?) ?'(?= |$)`;
const ALL_QUOTED = new RegExp(`^(?:${QUOTED})[?.]?$`);
const PARTS = new RegExp(`${QUOTED}|[^ ]+`, 'g');
/** Of a sentence, where "c++", "#include" and "100%" keep their signs. */
const PUNCTUATION = /^[¿¡(]+|[?!.,;:)？。]+$/g;
const JOINING_HYPHEN = /(?<=[\p{L}\p{M}])-(?=\p{L})/u;

/** The folded phrase that a query asks for. Quotes around all of it are no part of that. */
export function phraseOf(query: string): string {
  const folded = foldQuery(query);
  const [, double, single] = ALL_QUOTED.exec(folded) ?? [];
  return double || single || folded;
}

export interface QueryPart {
  text: string;
  /** Whether it must stand as it was typed, with no other form. */
  literal: boolean;
}

export interface Query {
  phrase: string;
  /** What a passage must hold: the words that carry the meaning, and whatever is in quotes. */
  parts: QueryPart[];
  /** The book's own wording of a question is no answer to it. */
  isQuestion: boolean;
}

/** "l'équation" and "Benedict's" each hold one word that counts. */
function wordsIn(token: string, language: Language): string[] {
  return token
    .replace(PUNCTUATION, '')
    .split(JOINING_HYPHEN)
    .flatMap((word) =>
      word.includes("'") && !language.isStopWord(word)
        ? word.split("'").filter(({ length }) => length > 1)
        : word,
    )
    .filter((word) => /[\p{L}\p{N}]/u.test(word));
}

export function parseQuery(query: string, language: Language): Query {
  const phrase = phraseOf(query);
  const folded = foldQuery(query);
  const all = [...folded.matchAll(PARTS)].flatMap(([token, double, single]): QueryPart[] => {
    const quoted = double ?? single;
    if (quoted !== undefined) return quoted ? [{ text: quoted, literal: true }] : [];
    return wordsIn(token, language).map((text) => ({ text, literal: false }));
  });
  const parts = all.filter(
    ({ text, literal }, place) =>
      all.findIndex((other) => other.text === text) === place &&
      (literal || !language.isStopWord(text)),
  );
  // Single letters are everywhere, so they tell nothing unless they stand together.
  const telling = phrase === folded && parts.some(({ text }) => text.length > 1);
  if (!telling) return { phrase, parts: [{ text: phrase, literal: true }], isQuestion: false };
  return {
    phrase,
    parts,
    isQuestion: /[?？]$/.test(phrase) || language.isAsking(all[0]?.text ?? ''),
  };
}
