import type { IndexHeader, OutlineEntry } from '../format/header';
import type { StoredPage } from '../format/page-row';
import type { SearchPage } from '../format/text-part';
import { chapters } from '../navigation';
import { foldQuery } from '../text/fold';
import { Language } from './language';
import { listingOf, type Listing } from './listings';
import { inSlices } from './slices';

/** The pages from `page` up to the next stretch: of one chapter, and all lists or none. */
export interface Stretch {
  page: number;
  chapter: OutlineEntry | null;
  listing: boolean;
}

export interface Heading extends OutlineEntry {
  /** Its title without a number, folded. */
  words: string;
}

/** All that a search reads of a book. Lists start with page 1. */
export interface BookText {
  header: IndexHeader;
  language: Language;
  pages: SearchPage[];
  listings: (Listing | undefined)[];
  stretches: Stretch[];
  /** The outline by page. */
  headings: Heading[];
  loadPages(pages: number[]): Promise<StoredPage[]>;
}

export const NUMBERING = /^(?:[a-z]?[\d.]+|[a-z]\.[\d.]*) /;

/** Works out what every search of a book needs, without holding up the screen. */
export async function prepareText(
  header: IndexHeader,
  pages: SearchPage[],
  loadPages: BookText['loadPages'],
): Promise<BookText> {
  const listings: BookText['listings'] = [];
  const stretches: Stretch[] = [];
  const chapterAt = new Map(chapters(header).map((chapter) => [chapter.page, chapter]));
  await inSlices(pages, ({ text }, place) => {
    const page = place + 1;
    listings.push(listingOf(text, page, pages.length));
    const last = stretches.at(-1);
    const chapter = chapterAt.get(page) ?? last?.chapter ?? null;
    const listing = listings[place] !== undefined;
    if (last?.chapter !== chapter || last.listing !== listing) {
      stretches.push({ page, chapter, listing });
    }
  });
  const headings: Heading[] = [];
  await inSlices(header.outline, (entry) =>
    headings.push({ ...entry, words: foldQuery(entry.title).replace(NUMBERING, '') }),
  );
  headings.sort((a, b) => a.page - b.page);
  // Version 1 names no language, and English endings would be wrong for any other.
  const language = new Language(header.language, { forms: header.version > 1 });
  return { header, language, pages, listings, stretches, headings, loadPages };
}
