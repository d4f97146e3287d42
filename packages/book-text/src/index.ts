/**
 * Search and selection in a book, from its index alone. Pages count from 1. Points and rectangles
 * are fractions of the displayed page, from its top left. docs/book-index.md has the format.
 *
 *   const rows = splitIndex(downloadedText);            // store each under its position
 *   const book = await openBook(readStoredRows);
 *   const results = await book.search('chlorophyll');   // .count, .groups(), .pageOf(index)
 *   await results.best();                               // up to three passages
 *   await results.hits(0, 20);                          // snippets for the rows in view
 *   await results.onPage(57);                           // rectangles for the page in view
 *
 *   const page = await book.page(57);
 *   const word = wordAt(page, point);                   // then rangeRects, rangeHandles, rangeText
 */

// Storing and opening an index
export { openBook, openRows, type Book, type SearchState } from './book';
export { splitIndex } from './format/document';
export type { BookLayout, IndexHeader, OutlineEntry } from './format/header';
export { IndexFormatError, NewerIndexError } from './format/read';

// Search results, and page labels and chapters (pass these `book.header`)
export type { Hit, HitGroup, Hits, Mark } from './search/hits';
export type { Passage } from './search/passages';
export { phraseOf } from './search/query';
export type { BestMatches } from './search/best';
export type { SearchResults, WordForm } from './search/results';
export { inSlices } from './search/slices';
export { FEW_HITS, suggestAmong } from './search/suggest';
export { chapterOf, chapters, findPage, printedLabel, printedNumber } from './navigation';

// The same matching for plain strings, such as notes and wall posts
export { overlaps, type TextRange } from './text/characters';
export { foldQuery } from './text/fold';
export { findInText, type MatchOptions } from './text/match';
export { SimilarTexts } from './search/similar';
export { snippetAround, type Snippet } from './text/snippet';

// Selection
export type { PageSize, PageText, Point, Rect } from './page/types';
export { rangeHandles, rangeRects, underlineSide, type Side } from './page/rects';
export { findPassage } from './page/passage';
export { offsetAt, rangeText, wordAt } from './page/selection';

// Styles, blocks and links
export { blockText } from './page/structure';
export type { Block, BlockKind, Link, PageStructure, Style, Typeface } from './page/structure';

// The pictures that the server cuts from the pages
export { openPack, writePack, type Picture, type PicturePack } from './format/pictures';

// The text view
export { flowPage, sliceShown, type FlowBlock, type ShownText } from './flow/flow';
export { flowedPage, fromFlowed, toFlowed, type CharacterBox } from './flow/layout';
export { rangesIn } from './flow/ranges';
export { spansOf, type Span } from './flow/spans';

// Building an index
export { firstWhere } from './bisect';
export { INDEX_VERSION } from './format/header';
export { hasText, readIndex, writeIndex, type IndexContent } from './format/document';
export { DOUBTFUL_SPACE } from './text/characters';
export { finishPage, indexPage, readPage, type IndexedPage } from './format/page-row';
export { PAGE_UNITS, type PageContent, type Run } from './page/types';
