import { firstWhere } from '../bisect';
import type { StoredPage } from '../format/page-row';
import type { SearchPage } from '../format/text-part';
import type { Block } from '../page/structure';
import type { Rect } from '../page/types';
import { overlaps, type TextRange } from '../text/characters';
import { sourceRange } from '../text/fold';
import { findInText } from '../text/match';
import { compoundsOf } from '../text/join-lines';
import { sentenceAround } from '../text/sentence';
import { quote, type Snippet } from '../text/snippet';
import type { BookText } from './book-text';
import { blockAt } from './evidence';
import { rectsOf, wordsIn } from './hits';
import type { Place } from './rank';

const MAX_PASSAGES = 3;
const STARTS_MIDWAY = /^\p{Ll}/u;
const ENDS_MIDWAY = /[\p{L},-]$/u;

/** One of the best matches. */
export interface Passage {
  page: number;
  /** The title of the section that it is in, where the book has an outline. */
  section: Snippet | null;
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
  text: SearchPage,
  offset: number,
): string | null {
  const next = firstWhere(headings.length, (at) => (headings[at]?.page ?? 0) > page);
  const section = headings
    .slice(0, next)
    .findLast(
      (heading) => heading.page < page || text.text.indexOf(heading.words, text.start) <= offset,
    );
  return section?.title ?? null;
}

const isProse = ({ kind }: Pick<Block, 'kind'>): boolean => kind === 'paragraph' || kind === 'item';

/** A heading wins a page, but says little. What is shown is then the prose under it. */
function shownOf(
  text: SearchPage,
  best: Place,
  onPage: Place[],
): { from: number; words: TextRange[] } {
  const heading = blockAt(text, best.window.start);
  if (heading.kind === 'heading') {
    const under = onPage.find(
      ({ window }) => window.start >= heading.end && isProse(blockAt(text, window.start)),
    );
    if (under) return { from: under.window.start, words: under.window.words };
    for (let block = heading; block.end < text.text.length;) {
      block = blockAt(text, block.end);
      if (isProse(block)) return { from: block.start, words: [] };
    }
  }
  return { from: best.window.start, words: best.window.words };
}

/** The page's text with raised and lowered digits written so, as in "cell¹" and "CO₂". */
function withSmallDigits({ text, styles }: StoredPage): string {
  let written = '';
  for (const { start, end, raised, lowered } of styles) {
    const digits = raised ? '⁰¹²³⁴⁵⁶⁷⁸⁹' : lowered ? '₀₁₂₃₄₅₆₇₈₉' : undefined;
    if (!digits) continue;
    written += text.slice(written.length, start);
    written += text.slice(start, end).replace(/\d/g, (digit) => digits.charAt(Number(digit)));
  }
  return written + text.slice(written.length);
}

const bodyBlocks = ({ blocks }: StoredPage): Block[] =>
  blocks.filter(({ kind }) => kind !== 'margin' && kind !== 'footnote');

/** The prose that a sentence runs on from or into: the next block on that side, or on the next page. */
async function overhang(
  book: BookText,
  page: number,
  stored: StoredPage,
  own: TextRange,
  side: 1 | -1,
): Promise<string> {
  const body = bodyBlocks(stored);
  const beside =
    side > 0
      ? body.find(({ start }) => start >= own.end)
      : body.findLast(({ end }) => end <= own.start);
  const [source] = beside ? [stored] : await book.loadPages([page + side]);
  const block = beside ?? (source && bodyBlocks(source).at(side > 0 ? 0 : -1));
  if (!source || !block || !isProse(block)) return '';
  const prose = withSmallDigits(source).slice(block.start, block.end);
  return (side > 0 ? STARTS_MIDWAY : ENDS_MIDWAY).test(prose) ? prose : '';
}

async function sentenceAt(
  book: BookText,
  page: number,
  stored: StoredPage,
  blocks: TextRange,
  found: TextRange[],
): Promise<Snippet> {
  const { start, end } = sourceRange(stored.text, stored.anchors, blocks);
  const own = withSmallDigits(stored).slice(start, end).trimEnd();
  const range = { start, end: start + own.length };
  const inBody = bodyBlocks(stored).some((block) => isProse(block) && overlaps(block, range));
  const before =
    inBody && STARTS_MIDWAY.test(own) ? await overhang(book, page, stored, range, -1) : '';
  const after = inBody && ENDS_MIDWAY.test(own) ? await overhang(book, page, stored, range, 1) : '';
  const text = [before, own, after].filter(Boolean).join('\n');
  const shift = (before ? before.length + 1 : 0) - start;
  const words = wordsIn(stored, found).map((word) => ({
    start: word.start + shift,
    end: word.end + shift,
  }));
  const { open, ...sentence } = sentenceAround(text, words);
  return quote(text, sentence, words, { open, compounds: compoundsOf(stored) });
}

/** Where the sentence lacks the words, the title shows why it was chosen. */
function marked(title: string, { text }: SearchPage, words: readonly TextRange[]): Snippet {
  const marks = words
    .flatMap(({ start, end }) =>
      findInText(title, text.slice(start, end), { wholeWord: true }).slice(0, 1),
    )
    .sort((a, b) => a.start - b.start);
  return quote(title, { start: 0, end: title.length }, marks);
}

/** A review question, or words of two sentences, is shown only for want of anything else. */
const isAnswer = ({ evidence }: Place): boolean => evidence.question + evidence.split === 0;

/** The best place of each of the best pages, as passages. `places` come best first. */
export async function passagesAt(book: BookText, places: Place[]): Promise<Passage[]> {
  const answers = places.filter((place, at) => at === 0 || isAnswer(place));
  const pages = [...new Set(answers.map(({ page }) => page))].slice(0, MAX_PASSAGES);
  const stored = await book.loadPages(pages);
  const passages: Passage[] = [];
  for (const [at, page] of pages.entries()) {
    const onPage = answers.filter((place) => place.page === page);
    const [best, text, source] = [onPage[0], book.pages[page - 1], stored[at]];
    if (!best || !text || !source) continue;
    const { from, words } = shownOf(text, best, onPage);
    const blocks = {
      start: blockAt(text, from).start,
      end: blockAt(text, (words.at(-1)?.end ?? from + 1) - 1).end,
    };
    const sentence = await sentenceAt(book, page, source, blocks, words);
    const repeated = passages.some((other) => other.sentence.text === sentence.text);
    if (repeated && words.length > 0) continue;
    const title = sectionAt(book, page, text, best.window.start);
    passages.push({
      page,
      section:
        title === null ? null : marked(title, text, words.length > 0 ? [] : best.window.words),
      sentence,
      score: best.score,
      rects: () => rectsOf(source, [...new Set([...best.window.words, ...words])]),
    });
  }
  return passages;
}
