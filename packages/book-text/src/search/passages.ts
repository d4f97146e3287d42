import { firstWhere } from '../bisect';
import type { StoredPage } from '../format/page-row';
import type { SearchPage } from '../format/text-part';
import type { Rect } from '../page/types';
import type { TextRange } from '../text/characters';
import { sentenceAround } from '../text/sentence';
import { quote, type Snippet } from '../text/snippet';
import type { BookText } from './book-text';
import { blockAt, type FoldedBlock } from './evidence';
import { rectsOf, wordsIn } from './hits';
import type { Place } from './rank';

const MAX_PASSAGES = 3;

/** One of the best matches. */
export interface Passage {
  page: number;
  /** The title of the section that it is in, where the book has an outline. */
  section: string | null;
  sentence: Snippet;
  /** Comparable between books. */
  score: number;
  /** Where its words are on the page. */
  rects(): Rect[];
}

/** Of the sections that start on the page itself, only those count whose title comes first. */
function sectionAt(
  { headings }: BookText,
  page: number,
  text: string,
  offset: number,
): string | null {
  const next = firstWhere(headings.length, (at) => (headings[at]?.page ?? 0) > page);
  const section = headings
    .slice(0, next)
    .findLast((heading) => heading.page < page || text.indexOf(heading.words) <= offset);
  return section?.title ?? null;
}

/** The first prose after a heading. */
function proseAfter(text: SearchPage, heading: FoldedBlock): FoldedBlock | undefined {
  for (let block = heading; block.end < text.text.length;) {
    block = blockAt(text, block.end);
    if (block.kind === 'paragraph' || block.kind === 'item') return block;
  }
  return undefined;
}

function sentenceAt(page: StoredPage, block: TextRange, found: readonly TextRange[]): Snippet {
  const words = wordsIn(page, found);
  const [bounds = block] = wordsIn(page, [block]);
  const { open, ...sentence } = sentenceAround(page.text, bounds, {
    start: words[0]?.start ?? bounds.start,
    end: words.at(-1)?.end ?? bounds.start + 1,
  });
  return quote(page.text, sentence, words, { open });
}

/** A heading wins a page, but says little. What is shown is then the prose under it. */
function shownOf(
  text: SearchPage,
  best: Place,
  onPage: Place[],
): { block: TextRange; words: TextRange[] } {
  const block = blockAt(text, best.window.start);
  if (block.kind !== 'heading') return { block, words: best.window.words };
  for (const { window } of onPage) {
    const other = blockAt(text, window.start);
    const isProse = other.kind === 'paragraph' || other.kind === 'item';
    if (isProse && window.start >= block.end) return { block: other, words: window.words };
  }
  const prose = proseAfter(text, block);
  return prose ? { block: prose, words: [] } : { block, words: best.window.words };
}

/** The best place of each of the best pages, as passages. `places` come best first. */
export async function passagesAt(book: BookText, places: Place[]): Promise<Passage[]> {
  const pages = [...new Set(places.map(({ page }) => page))].slice(0, MAX_PASSAGES);
  const stored = await book.loadPages(pages);
  return pages.flatMap((page, at) => {
    const onPage = places.filter((place) => place.page === page);
    const [best, text, source] = [onPage[0], book.pages[page - 1], stored[at]];
    if (!best || !text || !source) return [];
    const { block, words } = shownOf(text, best, onPage);
    return {
      page,
      section: sectionAt(book, page, text.text, best.window.start),
      sentence: sentenceAt(source, block, words),
      score: best.score,
      rects: () => rectsOf(source, [...new Set([...best.window.words, ...words])]),
    };
  });
}
