import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  PDFDocument,
  PDFName,
  setTextRenderingMode,
  StandardFonts,
  TextRenderingMode,
} from 'pdf-lib';
import { expect, test } from 'vitest';
import { createExtractor, indexFully, openIndex } from '..';
import { makeIllustratedPdf, makeIndex, makePdf, makeScannedPdf, withFile } from '../testing';
import { drawPdf } from '../testing/drawing';
import { scanOf } from '../testing/pdfs';

const TEXT =
  'Green leaves make sugar from light and water\nand this is called photosynthesis by biologists';

async function rectsOf(pdf, query, options?) {
  const { gzipped } = await withFile(await pdf, (path) => indexFully(path, options));
  const hits = await (await (await openIndex(gzipped)).search(query)).onPage(1);
  return hits.flatMap(({ rects }) => rects);
}

test.each([0, 90, 180] as const)(
  'a scan turned %i° has its words where they are',
  async (rotation) => {
    const pages = [{ text: TEXT, rotation }];
    const [real] = await rectsOf(makePdf(pages), 'photosynthesis');
    const near = Object.entries(real).map(([key, value]) => [key, expect.closeTo(value, 2)]);
    expect(await rectsOf(makeScannedPdf(pages), 'photosynthesis')).toEqual([
      Object.fromEntries(near),
    ]);
  },
);

test('a scan with a stamp of real text is read, and the stamp only once', async () => {
  const pdf = await PDFDocument.load(await makeScannedPdf([TEXT]));
  pdf.getPage(0).drawText('Scanned under light', { x: 72, y: 40, size: 14 });
  expect(await rectsOf(pdf.save(), 'light')).toHaveLength(2);
});

test('a page whose font does not say what its glyphs mean is read as a scan', async () => {
  // Glyph numbers, as a subset font without a Unicode map has them: 3 is its space.
  const codes = [...TEXT].map((letter) =>
    Math.abs(letter.charCodeAt(0) - 29)
      .toString(16)
      .padStart(4, '0'),
  );
  const pdf = await drawPdf([`BT /G 8 Tf 20 700 Td <${codes.join('')}> Tj ET`], (document) => {
    const font = { Type: 'Font', BaseFont: 'Subset' };
    const DescendantFonts = [{ ...font, Subtype: 'CIDFontType2', DW: 500 }];
    const composite = { ...font, Subtype: 'Type0', Encoding: 'Identity-H', DescendantFonts };
    document.getPage(0).node.setFontDictionary(PDFName.of('G'), document.context.obj(composite));
  });
  const index = await withFile(pdf, createExtractor().extractText);
  expect(index).toMatchObject({ hasText: false, pagesToScan: 1 });
});

test('reading goes on from a stored index, and yields better ones', async () => {
  const pdf = await makeScannedPdf(['First leaf', '', '', '', 'Second leaf']);
  await withFile(pdf, async (path) => {
    const unread = await createExtractor().extractText(path);
    expect(unread).toMatchObject({ hasText: false, pagesToScan: 5 });

    const { value: partial } = await createExtractor().readScans(path, unread.gzipped).next();
    const book = await openIndex(partial.gzipped);
    expect(book.searchState).toEqual({ kind: 'scanning', done: 4, total: 5 });
    expect((await book.search('leaf')).count).toBe(1);

    const counts = [];
    for await (const { gzipped, pagesToScan } of createExtractor().readScans(
      path,
      partial.gzipped,
    )) {
      counts.push([pagesToScan, (await (await openIndex(gzipped)).search('leaf')).count]);
    }
    expect(counts).toEqual([[0, 2]]);
  });
});

test('a scan with nothing to read ends as unavailable', async () => {
  const { gzipped } = await withFile(await makeScannedPdf(['']), indexFully);
  expect((await openIndex(gzipped)).searchState).toEqual({ kind: 'unavailable' });
});

test('more languages come from a folder', async () => {
  const english = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  const model = await readFile(join(english, '4.0.0_best_int/eng.traineddata.gz'));
  await withFile(Buffer.alloc(0), async (file) => {
    const ocrFolder = dirname(file);
    await writeFile(join(ocrFolder, 'spa.traineddata'), model);
    expect(await rectsOf(makeScannedPdf([TEXT]), 'sugar', { ocrFolder })).toHaveLength(1);
    // A wrong setting must not use up the book's pages as unreadable.
    const missing = { ocrFolder: join(ocrFolder, 'missing') };
    await expect(rectsOf(makeScannedPdf([TEXT]), 'sugar', missing)).rejects.toThrow('ENOENT');
  });
});

test('a rebuild keeps a scan’s old text until it has read the page again', async () => {
  const extractor = createExtractor();
  const earlier = await makeIndex(await makePdf(['What version 1 read']));
  const old = earlier.replace(',"writeVersion":2', '');
  const textOf = async ({ gzipped }) => (await (await openIndex(gzipped)).page(1)).text;

  await withFile(await makeScannedPdf([TEXT]), async (path) => {
    const first = await extractor.rebuild(path, gzipSync(old));
    expect([await textOf(first), first.pagesToScan]).toEqual(['What version 1 read', 1]);
    const second = await extractor.rebuild(path, first.gzipped);
    expect([await textOf(second), second.pagesToScan]).toEqual([TEXT, 0]);
  });
});

async function firstPageOf(pdf) {
  return (await openIndex((await withFile(await pdf, indexFully)).gzipped)).page(1);
}

test('a scan has its bold and italic words', async () => {
  const line = (font, word) =>
    `/F 12 Tf (Green leaves make their ) Tj /${font} 12 Tf (${word}) Tj /F 12 Tf ( under strong light) Tj T* `;
  const content = `BT 16 TL 60 700 Td ${line('F', 'sugar')}${line('B', 'glucose')}${line('I', 'protein')} ET`;
  const printed = await drawPdf([content], (pdf) => {
    const fonts = { B: StandardFonts.HelveticaBold, I: StandardFonts.HelveticaOblique };
    for (const [name, font] of Object.entries(fonts))
      pdf.getPage(0).node.setFontDictionary(PDFName.of(name), pdf.embedStandardFont(font).ref);
  });
  const { text, styles } = await firstPageOf(scanOf([printed]));
  const where = (flag) =>
    styles.filter((style) => style[flag]).map(({ start, end }) => text.slice(start, end).trim());
  expect([where('bold'), where('italic')]).toEqual([['glucose'], ['protein']]);
});

test('a scan that brings its own text has its figures too', async () => {
  const text = `${TEXT}\nwho have studied these plants for many years.\nTwo of their cells are drawn below.`;
  const pdf = await PDFDocument.load(await scanOf([await makeIllustratedPdf([text], 60)]));
  pdf.getPage(0).pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
  pdf.getPage(0).drawText(text, { x: 72, y: 756, size: 14, lineHeight: 20 });
  const { blocks } = await firstPageOf(pdf.save());
  const pictures = blocks.filter(({ kind }) => kind === 'picture');
  expect(pictures.map(({ rect }) => rect.w * 595)).toEqual([expect.closeTo(245, -1.5)]);
});

test('a photograph without words is one picture of the whole page', async () => {
  const { blocks } = await firstPageOf(scanOf([await makeIllustratedPdf([''], 100)]));
  expect(blocks).toMatchObject([{ kind: 'picture', rect: { x: 0, y: 0, w: 1, h: 1 } }]);
});
