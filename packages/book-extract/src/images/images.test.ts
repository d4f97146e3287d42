import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import decode, { init } from '@jsquash/webp/decode.js';
import { openPack } from '@textbook/book-text';
import { PDFName } from 'pdf-lib';
import { expect, test } from 'vitest';
import { openIndex } from '../built-index';
import { createExtractor } from '../extractor';
import { makeIllustratedPdf, withFile } from '../testing';
import { drawPdf, show } from '../testing/drawing';
import { PICTURE_BYTES_PER_PAGE } from './packs';

const wasm = createRequire(import.meta.url).resolve('@jsquash/webp/codec/dec/webp_dec.wasm');
await init(await WebAssembly.compile(await readFile(wasm)));
const extractor = createExtractor();

async function cut(pdf: Uint8Array) {
  return withFile(pdf, async (path) => {
    const { gzipped, cover } = await extractor.extractText(path);
    const { content } = await extractor.cutPictures(path, gzipped, { lastPage: 0, bytes: 0 });
    const pack = await openPack(async (start, end) => content.slice(start, end), content.length);
    const book = await openIndex(gzipped);
    const pictureOn = async (page: number) => {
      const { rect } = (await book.page(page)).blocks.find(({ kind }) => kind === 'picture');
      return decode((await pack(page, rect)).buffer);
    };
    return { cover, content, pictureOn };
  });
}

function colourAt({ data, width, height }, x: number, y: number) {
  const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return [...data.subarray(at, at + 3)].map((level) => Math.round(level / 255)).join('');
}

test('a picture shows its block as it is displayed, also on a turned page', async () => {
  const text = 'Two cells are drawn below.';
  const { cover, pictureOn } = await cut(
    await makeIllustratedPdf([text, { text, rotation: 90 }], 100),
  );
  const [upright, turned] = [await pictureOn(1), await pictureOn(2)];
  expect(upright.width / upright.height).toBeCloseTo(2, 1);
  expect(upright.width).toBeGreaterThan(1000);
  expect([0.25, 0.75].map((x) => colourAt(upright, x, 0.5))).toEqual(['100', '001']);
  expect(colourAt(upright, 0.02, 0.02)).toBe('111');
  expect([0.25, 0.75].map((y) => colourAt(turned, 0.5, y))).toEqual(['100', '001']);

  const large = await decode(new Uint8Array(cover.large).buffer);
  expect(large.height).toBe(1440);
  expect(colourAt(large, 200 / 595, 342 / 842)).toBe('100');
}, 120_000);

test('a book that is all photographs keeps to its budget', async () => {
  let seed = 1;
  const noise = Buffer.from({ length: 150 * 150 * 3 }).map(
    () => (seed = (seed * 16807) % 2147483647),
  );
  const content = `${show('A photograph of sand')} q 400 0 0 400 100 200 cm /Sand Do Q`;
  const pdf = await drawPdf([content, content], (document) => {
    const format = { Subtype: 'Image', ColorSpace: 'DeviceRGB', BitsPerComponent: 8 };
    const sand = document.context.flateStream(noise, { ...format, Width: 150, Height: 150 });
    const image = document.context.register(sand);
    for (const page of document.getPages()) page.node.setXObject(PDFName.of('Sand'), image);
  });
  const { content: pack, pictureOn } = await cut(pdf);
  expect(pack.length).toBeLessThanOrEqual(2 * PICTURE_BYTES_PER_PAGE);
  expect((await pictureOn(2)).width).toBeGreaterThanOrEqual(200);
}, 120_000);
