import { lowest } from '../lowest';
import { foldQuery } from '../text/fold';
import { findInText, type MatchOptions } from '../text/match';
import { phraseOf } from './query';
import type { SearchResults } from './results';
import { pause } from './slices';
import { editDistance, Vocabulary, WORDS } from './vocabulary';

const OUTER_PUNCTUATION = /^[\p{P} ]+|[\p{P} ]+$/gu;
const SPELLINGS_SEEN = 20;
/** A query with this few hits may have found only the book's own misprint. */
export const FEW_HITS = 2;
/** What is then offered is one edit away, and this many times commoner. */
const COMMONER = 8;

/** A text that a suggestion can come from. */
export interface Corpus {
  vocabulary: Vocabulary;
  isStopWord(word: string): boolean;
  /** How often a folded query is found, and how the first of its hits are spelt. */
  lookUp(query: string): Promise<{ count: number; spellings: string[] }>;
}

export async function lookUpIn(results: SearchResults): ReturnType<Corpus['lookUp']> {
  const hits = await results.hits(0, SPELLINGS_SEEN);
  return {
    count: results.leading.count,
    spellings: hits.map(({ snippet }) => snippet.text.slice(snippet.start, snippet.end)),
  };
}

async function replaceWords(
  text: string,
  replace: (word: string) => Promise<string | undefined> | string | undefined,
): Promise<string> {
  const replaced = new Map<string, string | undefined>();
  for (const word of new Set(text.match(WORDS))) replaced.set(word, await replace(word));
  return text.replace(WORDS, (word) => replaced.get(word) ?? word);
}

/** What else a query without hits may mean, likeliest first: other punctuation, then other words. */
async function alternatives({ vocabulary, isStopWord }: Corpus, bare: string): Promise<string[]> {
  const isKnown = (word: string): boolean => vocabulary.uses(word) > 0 || isStopWord(word);
  return [
    bare,
    bare.replace(/[- ]+/g, ''),
    await replaceWords(bare, (word) => (isKnown(word) ? word : vocabulary.split(word))),
    await replaceWords(bare, (word) => (isKnown(word) ? word : vocabulary.nearest(word, 1))),
  ];
}

/** The same words, but for rare ones that look like a misprint of a common one. */
function withoutMisprints({ vocabulary, isStopWord }: Corpus, bare: string): Promise<string> {
  return replaceWords(bare, async (word) => {
    const uses = vocabulary.uses(word);
    if (uses > FEW_HITS || word.length < 4) return word;
    const other = await vocabulary.nearest(word, COMMONER * Math.max(uses, 1), 1);
    const isForm = other?.startsWith(word) || word.startsWith(other ?? '');
    return other && other[0] === word[0] && !isForm && !isStopWord(other) ? other : word;
  });
}

/** The first hits are often in headings. */
const plainest = (spellings: string[]): string | undefined =>
  spellings.find((text) => text === text.toLowerCase()) ??
  spellings.find((text) => text !== text.toUpperCase()) ??
  spellings[0];

/** For a query with few hits or none: the nearest one that has more, as the text spells it. */
export async function suggestFrom(corpus: Corpus, query: string): Promise<string | null> {
  const phrase = phraseOf(query);
  const bare = phrase.replace(OUTER_PUNCTUATION, '');
  const { count } = await corpus.lookUp(foldQuery(query));
  if (count > FEW_HITS) return null;
  const tried = new Set([foldQuery(query)]);

  async function offer(other: string): Promise<string | null> {
    if (other.length < 2 || tried.has(other)) return null;
    tried.add(other);
    await pause();
    const found = await corpus.lookUp(other);
    if (found.count === 0 || found.count < COMMONER * count) return null;
    // Words that only stand near each other are spelt one by one.
    const spell = async (word: string): Promise<string | undefined> =>
      bare.includes(word) ? word : plainest((await corpus.lookUp(word)).spellings);
    return plainest(found.spellings) ?? replaceWords(other, spell);
  }

  if (count > 0) return offer(await withoutMisprints(corpus, bare));
  for (const other of await alternatives(corpus, bare)) {
    const offered = await offer(other);
    if (offered) return offered;
  }
  return null;
}

async function notesAsCorpus(notes: readonly string[], options?: MatchOptions): Promise<Corpus> {
  return {
    vocabulary: await Vocabulary.of(notes.map(foldQuery)),
    isStopWord: () => false,
    async lookUp(query) {
      const spellings = notes.flatMap((note) =>
        findInText(note, phraseOf(query), options).map(({ start, end }) => note.slice(start, end)),
      );
      return { count: spellings.length, spellings };
    },
  };
}

interface Suggesting {
  suggest(query: string, options?: MatchOptions): Promise<string | null>;
}

/** Of what these books and the user's notes suggest for a query, the nearest to it, or `null`. */
export async function suggestAmong(
  books: readonly Suggesting[],
  query: string,
  options?: MatchOptions,
  notes: readonly string[] = [],
): Promise<string | null> {
  const typed = phraseOf(query);
  const distance = (offer: string): number => editDistance(typed, foldQuery(offer), typed.length);
  const ofNotes = { suggest: async () => suggestFrom(await notesAsCorpus(notes, options), query) };
  const offers: string[] = [];
  for (const source of [...books, ofNotes]) {
    await pause();
    const offer = await source.suggest(query, options);
    // None can be nearer, and asking a book costs a count of all its words.
    if (offer && distance(offer) <= 1) return offer;
    if (offer) offers.push(offer);
  }
  return lowest(offers, distance) ?? null;
}
