import { Matcher, type MatchOptions } from '../text/match';
import type { BookText } from './book-text';
import { Hits, spelling, type Match } from './hits';
import { apart, windowsOn, type Window } from './near';
import { findCrossing, type Crossing } from './page-end';
import { passagesAt, type Passage } from './passages';
import { parseQuery, type Query, type QueryPart } from './query';
import { rank, type Sought } from './rank';
import { FIT, Term, type Fit } from './term';

const MAX_FORMS = 3;

export interface WordForm {
  /** As the book spells it. */
  word: string;
  count: number;
}

export interface BestMatches {
  /** Up to three, each on another page. */
  passages: Passage[];
  /** Folded words of the query that no passage has beside the others. */
  without: string[];
}

/** The hits of the phrase as it was typed, and on demand, all else that answers the query. */
export class SearchResults extends Hits {
  private readonly query: Query;
  private readonly matcher: Matcher;
  private readonly sought: Sought;
  private nearHits?: Hits;

  constructor(book: BookText, typed: string, options?: MatchOptions) {
    const query = parseQuery(typed, book.language);
    const matcher = new Matcher(query.phrase, options);
    const crossings = new Map<number, Crossing>();
    super(book, {
      needle: matcher.needle,
      countOn(page) {
        const [own, next] = [book.pages[page - 1], book.pages[page]];
        const crossing = own && next && findCrossing(matcher, own, next);
        if (crossing) crossings.set(page, crossing);
        return (own ? matcher.count(own) : 0) + (crossing ? 1 : 0);
      },
      matchesOn(page) {
        const [own, crossing] = [book.pages[page - 1], crossings.get(page)];
        const matches: Match[] = own ? matcher.ranges(own).map((word) => ({ words: [word] })) : [];
        return crossing
          ? [...matches, { words: [crossing.before], rest: crossing.after }]
          : matches;
      },
    });
    this.query = query;
    this.matcher = matcher;
    this.sought = this.seek(query.parts, matcher.wholeWord ? FIT.derived : FIT.begun);
  }

  /** Where the words that count stand near each other, in any order and form, but not as typed. */
  get near(): Hits {
    if (this.nearHits) return this.nearHits;
    const { book, matcher, query, sought } = this;
    const matches: Match[][] = [];
    if (query.parts[0]?.text !== query.phrase) {
      book.pages.forEach((text, at) => {
        const page = at + 1;
        const windows = sought.windowsOn(page);
        if (windows.length === 0) return;
        const typed = this.firstFrom(page) < this.firstFrom(page + 1) ? matcher.ranges(text) : [];
        matches[page] = apart(windows, typed);
      });
    }
    return (this.nearHits = new Hits(book, {
      needle: matcher.needle,
      countOn: (page) => matches[page]?.length ?? 0,
      matchesOn: (page) => matches[page] ?? [],
    }));
  }

  /** The first of the two lists that has hits. */
  get leading(): Hits {
    return this.count > 0 ? this : this.near;
  }

  /** The passages where the book is likeliest to teach what the query asks for. */
  async best(): Promise<BestMatches> {
    const { book, query, matcher } = this;
    let places = rank(book, this.sought);
    // A word may stand only inside longer ones, as in German.
    if (places.length === 0 && this.count > 0 && !matcher.wholeWord) {
      places = rank(book, this.seek([{ text: query.phrase, literal: true }], FIT.inside));
    }
    let parts = query.parts;
    if (places.length === 0 && parts.length > 1) {
      // A question has words that its answer lacks. The rarest are likeliest to be its subject.
      const spread = this.sought.terms.map(
        (term) => book.pages.filter(({ text }) => term.isIn(text)).length || Infinity,
      );
      const spreadOf = (part: QueryPart): number => spread[query.parts.indexOf(part)] ?? 0;
      const optional = parts.filter(({ literal }) => !literal);
      const dropped = optional.sort((a, b) => spreadOf(b) - spreadOf(a) || 0);
      for (const part of dropped.slice(0, parts.length >> 1)) {
        parts = parts.filter((other) => other !== part);
        places = rank(book, this.seek(parts, FIT.derived));
        if (places.length > 0) break;
      }
    }
    const without = query.parts.filter((part) => !parts.includes(part)).map(({ text }) => text);
    const passages = await passagesAt(book, places);
    return { passages, without: passages.length > 0 ? without : [] };
  }

  /** For a single word: its commonest other forms that are not among the hits. */
  async forms(): Promise<WordForm[]> {
    const { book, query, matcher, sought } = this;
    const [part] = query.parts;
    if (part?.text !== query.phrase || part.literal) return [];
    const forms = new Map<string, { page: number; window: Window; count: number }>();
    book.pages.forEach(({ text }, at) => {
      for (const window of sought.windowsOn(at + 1)) {
        const fit = window.words[0]?.fit;
        if (fit !== FIT.inflected && fit !== FIT.derived) continue;
        const word = text.slice(window.start, window.end);
        if (!matcher.wholeWord && word.includes(query.phrase)) continue;
        // The last use is less likely than the first to be in a title's capitals.
        forms.set(word, { page: at + 1, window, count: (forms.get(word)?.count ?? 0) + 1 });
      }
    });
    const commonest = [...forms.values()].sort((a, b) => b.count - a.count).slice(0, MAX_FORMS);
    const pages = await book.loadPages(commonest.map(({ page }) => page));
    return commonest.flatMap(({ window, count }, place) => {
      const page = pages[place];
      return page ? { word: spelling(page, window), count } : [];
    });
  }

  /** Only the last word may be unfinished, as it is while someone types. */
  private seek(parts: readonly QueryPart[], lastFit: Fit): Sought {
    const { book, matcher } = this;
    const terms = parts.map(
      (part, place) =>
        new Term(part, book.language, place === parts.length - 1 ? lastFit : FIT.derived),
    );
    const found: Window[][] = [];
    return {
      terms,
      phrase: matcher,
      windowsOn(page) {
        const text = book.pages[page - 1];
        return (found[page] ??= text ? windowsOn(text, terms) : []);
      },
    };
  }
}
