import { lowest } from '../lowest';
import type { Matcher } from '../text/match';
import type { BookText } from './book-text';
import { passagesAt, type Passage } from './passages';
import type { Query } from './query';
import { rank, type Place } from './rank';
import { FIT, Term } from './term';

/** In the scores of `rank`: a passage that lacks a word must be this much better. */
const LACKING = 5;
/** A passage from this score up is a good enough answer. */
const CONVINCING = 1;
/** Trying each word's absence costs a ranking, so a long text is not taken for a question. */
const MAX_TERMS = 6;

export interface BestMatches {
  /** Up to three, each on another page. */
  passages: Passage[];
  /** The folded words of the query that were left out to find them. */
  without: string[];
}

interface Ranking {
  terms: readonly Term[];
  places: Place[];
}

const scoreOf = ({ places }: Ranking): number => places[0]?.score ?? -Infinity;

/**
 * "How do enzymes work" has a word that its answer lacks. The subject is what remains of the query
 * when that gives the best passage. Words that the book lacks go first, and half of them stay.
 */
function withFewerWords(book: BookText, terms: readonly Term[]): Ranking | undefined {
  const known = terms.filter(
    (term) => term.literal || book.pages.some((_text, at) => term.on(at + 1).length > 0),
  );
  const rankings = (all: Term[][]): Ranking[] =>
    all
      .filter(({ length }) => 2 * length >= terms.length)
      .map((fewer) => ({ terms: fewer, places: rank(book, fewer) }))
      .filter(({ places }) => places.length > 0);
  const [ofKnown] = known.length < terms.length ? rankings([known]) : [];
  if (ofKnown) return ofKnown;
  const optional = known.filter(({ literal }) => !literal);
  const shorter = optional.map((left) => known.filter((term) => term !== left));
  return lowest(rankings(shorter), (ranking) => -scoreOf(ranking));
}

/** `typed` finds the query's phrase, and `hasHits` says whether it did. */
export async function bestMatches(
  book: BookText,
  query: Query,
  terms: readonly Term[],
  typed: Matcher,
  hasHits: boolean,
): Promise<BestMatches> {
  const phrase = terms[0]?.text !== query.phrase && !query.isQuestion ? typed : undefined;
  let best: Ranking = { terms, places: rank(book, terms, phrase) };
  if (best.places.length === 0 && hasHits && !typed.wholeWord) {
    // A word may stand only inside longer ones, as in German.
    const inside = new Term({ text: query.phrase, literal: true }, book, FIT.inside, typed);
    best.places = rank(book, [inside]);
  }
  const unanswered = query.isQuestion ? scoreOf(best) < CONVINCING : best.places.length === 0;
  if (unanswered && terms.length > 1 && terms.length <= MAX_TERMS) {
    const fewer = withFewerWords(book, terms);
    if (fewer && scoreOf(fewer) - LACKING > scoreOf(best)) best = fewer;
  }
  const without = terms.filter((term) => !best.terms.includes(term)).map(({ text }) => text);
  return { passages: await passagesAt(book, best.places), without };
}
