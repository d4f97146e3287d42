import { Matcher, type MatchOptions } from '../text/match';
import { bestMatches, type BestMatches } from './best';
import type { BookText } from './book-text';
import { Hits, spelling, type Match } from './hits';
import { apart, windowsOf } from './near';
import { findCrossing, type Crossing } from './page-end';
import { parseQuery, type Query } from './query';
import { FIT, Term, type Occurrence } from './term';

const MAX_FORMS = 3;

export interface WordForm {
  /** As the book spells it. */
  word: string;
  count: number;
}

/** The hits of the phrase as it was typed, and on demand, all else that answers the query. */
export class SearchResults extends Hits {
  private readonly query: Query;
  private readonly matcher: Matcher;
  private readonly terms: Term[];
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
    // The last word may be unfinished, as it is while someone types.
    const unfinished = matcher.wholeWord ? undefined : query.parts.at(-1);
    this.terms = query.parts.map(
      (part) => new Term(part, book, part === unfinished ? FIT.begun : FIT.derived, matcher),
    );
  }

  /** Where the words that count stand near each other, in any order and form, but not as typed. */
  get near(): Hits {
    if (this.nearHits) return this.nearHits;
    const { book, matcher, query, terms } = this;
    const windowsOn = windowsOf(terms);
    const matches: Match[][] = [];
    // Beside the hits of "not linear", those of "linear" alone would only mislead.
    const alone = terms.length === 1 && this.count > 0 && !query.isQuestion;
    if (!alone && terms[0]?.text !== query.phrase) {
      book.pages.forEach((text, at) => {
        const page = at + 1;
        const windows = windowsOn(page);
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
  best(): Promise<BestMatches> {
    return bestMatches(this.book, this.query, this.terms, this.matcher, this.count > 0);
  }

  /** For a single word: its commonest other forms that are not among the hits. */
  async forms(): Promise<WordForm[]> {
    const { book, query, matcher } = this;
    const [term] = this.terms;
    if (term?.text !== query.phrase || !term.hasForms) return [];
    const forms = new Map<string, { page: number; word: Occurrence; count: number }>();
    book.pages.forEach((text, at) => {
      const words = term.on(at + 1);
      if (words.length === 0) return;
      for (const word of words) {
        if (word.fit !== FIT.inflected && word.fit !== FIT.derived) continue;
        const form = text.text.slice(word.start, word.end);
        if (!matcher.wholeWord && form.includes(query.phrase)) continue;
        // The last use is less likely than the first to be in a title's capitals.
        forms.set(form, { page: at + 1, word, count: (forms.get(form)?.count ?? 0) + 1 });
      }
    });
    const commonest = [...forms.values()].sort((a, b) => b.count - a.count).slice(0, MAX_FORMS);
    const pages = await book.loadPages(commonest.map(({ page }) => page));
    return commonest.flatMap(({ word, count }, place) => {
      const page = pages[place];
      return page ? { word: spelling(page, word), count } : [];
    });
  }
}
