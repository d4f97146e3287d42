import { blockText, finishPage, readPage, type IndexContent } from '@textbook/book-text';
import { EMPTY_PAGE } from './built-index';
import { commonest } from './commonest';
import { languageOf } from './language';

/** Adds to an index what only the whole book shows. It runs again whenever more scans are read. */
export function finishIndex(index: IndexContent): IndexContent {
  const pages = index.sizes.flatMap((size, at) => {
    const page = index.pages[at];
    return page ? readPage(page, size) : [];
  });
  const styles = pages.flatMap((page) => page.styles).filter(({ code }) => !code);
  const bodySize = commonest(styles, ({ size, start, end }) => [size, end - start]) ?? 0;
  const paragraphs = pages.flatMap((page) =>
    page.blocks.filter(({ kind }) => kind === 'paragraph').map((block) => blockText(page, block)),
  );
  const finished = pages.map(({ size }, at) =>
    finishPage(index.pages[at] ?? EMPTY_PAGE, size, bodySize),
  );
  return { ...index, pages: finished, bodySize, language: languageOf(paragraphs) };
}
