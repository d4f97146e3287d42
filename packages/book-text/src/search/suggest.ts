import type { Book } from '../book';
import { lowest } from '../lowest';
import { foldQuery } from '../text/fold';
import type { MatchOptions } from '../text/match';
import { editDistance } from './nearest-word';

/** Of what these books suggest for a query without hits, the nearest to it, or `null`. */
export async function suggestAmong(
  books: readonly Book[],
  query: string,
  options?: MatchOptions,
): Promise<string | null> {
  const typed = foldQuery(query);
  const distance = (offer: string): number => editDistance(typed, foldQuery(offer), typed.length);
  const offers: string[] = [];
  for (const book of books) {
    const offer = await book.suggest(query, options);
    // None can be nearer, and asking a book costs a count of all its words.
    if (offer && distance(offer) <= 1) return offer;
    if (offer) offers.push(offer);
  }
  return lowest(offers, distance) ?? null;
}
