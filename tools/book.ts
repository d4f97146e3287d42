import { indexFully, openIndex } from '@textbook/book-extract';
import { flowPage, type Book } from '@textbook/book-text';
import { typedPath } from './typed-path';

/** A line of `book blocks`: what the text view makes of one page. */
async function blocksOn(book: Book, position: string): Promise<object> {
  const page = await book.page(Number(position));
  const blocks = flowPage(page, book.header.bodySize).map(({ kind, text, rect }) => ({
    kind,
    text,
    rect,
  }));
  return { page: Number(position), blocks };
}

/** What the app counts as results: the phrase, or where the book lacks it, its words near each other. */
async function allHits(book: Book, query: string): Promise<object[]> {
  const results = (await book.search(query)).leading;
  const hits = [];
  for (let page = 1; page <= book.pageCount; page++) hits.push(...(await results.onPage(page)));
  return hits.map(({ page, snippet, rects }) => ({ page, snippet: snippet.text, rects }));
}

async function bestPages(book: Book, query: string): Promise<number[]> {
  const { passages } = await (await book.search(query)).best();
  return passages.map(({ page }) => page);
}

/** Each gives the line for one query or page. */
const COMMANDS: Record<string, (book: Book, argument: string) => Promise<object>> = {
  search: async (book, query) => ({ query, hits: await allHits(book, query) }),
  best: async (book, query) => ({ query, pages: await bestPages(book, query) }),
  blocks: blocksOn,
};

const [name = '', file, ...rest] = process.argv.slice(2);
const command = COMMANDS[name];
if (!command || !file || rest.length === 0) {
  console.error('Usage: npm run -s book -- search|best FILE.pdf QUERY… | blocks FILE.pdf PAGE…');
  process.exit(2);
}

try {
  const { gzipped } = await indexFully(typedPath(file), { ocrFolder: process.env.OCR_DIR });
  const book = await openIndex(gzipped);
  for (const argument of rest) console.log(JSON.stringify(await command(book, argument)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
