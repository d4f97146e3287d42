import { indexFully, openIndex } from '@textbook/book-extract';
import type { Book } from '@textbook/book-text';
import { typedPath } from './typed-path';

async function allHits(book: Book, query: string): Promise<object[]> {
  const results = await book.search(query);
  const hits = [];
  for (let page = 1; page <= book.pageCount; page++) hits.push(...(await results.onPage(page)));
  return hits.map(({ page, snippet, rects }) => ({ page, snippet: snippet.text, rects }));
}

const [command, file, ...queries] = process.argv.slice(2);
if (command !== 'search' || !file || queries.length === 0) {
  console.error('Usage: npm run -s book -- search FILE.pdf QUERY…');
  process.exit(2);
}

try {
  const { gzipped } = await indexFully(typedPath(file), { ocrFolder: process.env.OCR_DIR });
  const book = await openIndex(gzipped);
  for (const query of queries) {
    console.log(JSON.stringify({ query, hits: await allHits(book, query) }));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
