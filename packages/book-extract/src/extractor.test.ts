import { chapterOf, findPage } from '@textbook/book-text';
import { PDFName, PDFString } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { createExtractor, openIndex } from '.';
import { makeDamagedPdf, makeLockedPdf, makePdf, makePdfWithAttachment, withFile } from './testing';
import { addBomb, drawPdf, show } from './testing/drawing';

const extractor = createExtractor();
const bookFrom = async (pdf, step = extractor.extractText) =>
  openIndex((await withFile(await pdf, step)).gzipped);

describe('inspection', () => {
  test.each([
    ['not-pdf', async () => Buffer.from('<html>')],
    ['not-pdf', async () => Buffer.alloc(0)],
    ['damaged', makeDamagedPdf],
    ['password', makeLockedPdf],
    ['portfolio', () => makePdfWithAttachment({ portfolio: true })],
    ['too-many-pages', () => makePdf(['1', '2', '3'])],
  ])('refuses a file as %s', async (reason, make) => {
    const { inspect } = createExtractor({ limits: { pages: 2 } });
    await expect(withFile(await make(), inspect)).rejects.toMatchObject({
      name: 'PdfRefusal',
      reason,
    });
  });

  test('accepts a file with an attachment', async () => {
    const pdf = await makePdfWithAttachment({ portfolio: false });
    expect((await withFile(pdf, extractor.inspect)).pageCount).toBe(1);
  });

  test('does not blame the file for a path that is missing', async () => {
    await expect(extractor.inspect('missing.pdf')).rejects.toMatchObject({
      name: 'Error',
      message: expect.stringContaining('ENOENT'),
    });
  });

  test('gives the displayed page sizes before there is any text', async () => {
    const pdf = makePdf(['one', { text: 'two', size: [300, 400], rotation: 90 }]);
    const book = await bookFrom(pdf, extractor.inspect);
    expect(book.header.sizes).toEqual([
      { width: 595, height: 842 },
      { width: 400, height: 300 },
    ]);
    expect(book.searchState).toEqual({ kind: 'indexing' });
  });

  test('gets out of an outline that loops', async () => {
    const pdf = drawPdf(['', ''], ({ context, catalog }) => {
      const item = context.nextRef();
      const Dest = [1, 'Fit'];
      context.assign(
        item,
        context.obj({ Title: PDFString.of(' One\r'), Dest, Next: item, First: item }),
      );
      catalog.set(PDFName.of('Outlines'), context.obj({ First: item }));
    });
    const { header } = await bookFrom(pdf, extractor.inspect);
    expect(header.outline).toEqual([{ title: 'One', page: 2, depth: 0 }]);
    expect(chapterOf(header, 1)).toBeNull();
  });
});

describe('extraction', () => {
  test('keeps each page in its place when several workers share a book', async () => {
    const texts = Array.from(
      { length: 250 },
      (_, index) => `This is leaf ${index + 1} of the book`,
    );
    const book = await bookFrom(makePdf(texts));
    const hits = await (await book.search('leaf')).hits(0, Infinity);
    expect(hits.map(({ snippet }) => snippet.text)).toEqual(texts);
    expect(book.header.labels).toEqual([]);
  });

  test('reads printed page numbers from the margins where the PDF states none', async () => {
    const body = Array.from({ length: 12 }, (_, index) => `In 1859\nChapter 2\n${index + 1}`);
    const { header } = await bookFrom(makePdf(['Cover', 'Contents', ...body]));
    expect(findPage(header, '10')).toBe(12);
  });

  test('a book of blank pages has no text, and nothing to scan', async () => {
    const index = await withFile(await makePdf(['', '']), extractor.extractText);
    expect(index).toMatchObject({ pageCount: 2, hasText: false, pagesToScan: 0 });
  });
});

describe('a page that never ends', () => {
  const withBombs = (count) =>
    drawPdf([show('before'), ...Array(count).fill('/Bomb Do'), show('after')], addBomb);

  test('is stopped by the limit on memory, and costs only itself', async () => {
    const limits = { stepMs: 600_000, memoryBytes: 300e6 };
    const book = await bookFrom(withBombs(1), createExtractor({ limits }).extractText);
    const texts = await Promise.all([1, 2, 3].map(async (page) => (await book.page(page)).text));
    expect(texts).toEqual(['before', '', 'after']);
  });

  test('costs the book its index when there are many', async () => {
    const { extractText } = createExtractor({ limits: { memoryBytes: 200e6 } });
    await expect(bookFrom(withBombs(5), extractText)).rejects.toMatchObject({ reason: 'damaged' });
  });

  test('holds up no other book, and can be aborted while it runs or waits', async () => {
    const abort = new AbortController();
    await withFile(await withBombs(3), async (path) => {
      const start = () => extractor.extractText(path, abort.signal).catch((error) => error);
      const stuck = [start()];
      expect((await bookFrom(makePdf(['fine']))).searchState).toEqual({ kind: 'ready' });
      stuck.push(start(), start(), start());
      abort.abort('deleted');
      expect(await Promise.all(stuck)).toEqual(Array(4).fill('deleted'));
    });
    expect((await bookFrom(makePdf(['fine']))).pageCount).toBe(1);
  });
});
