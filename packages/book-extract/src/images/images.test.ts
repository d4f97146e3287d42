import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import decode, { init } from '@jsquash/webp/decode.js';
import { openPack } from '@textbook/book-text';
import { PDFName, PDFString } from 'pdf-lib';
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

test('Japanese, Chinese and Korean are drawn where the file embeds no font for them', async () => {
  // In UTF-16: 木の, 树, 樹 and 나무.
  const cases = [
    ['Japan1', 'UniJIS-UCS2-H', '6728306e'],
    ['GB1', 'UniGB-UCS2-H', '6811'],
    ['CNS1', 'UniCNS-UCS2-H', '6a39'],
    ['Korea1', 'UniKS-UCS2-H', 'b098bb34'],
  ];
  const figure = '100 400 m 150 560 250 560 300 400 c S';
  const contents = cases.map(
    ([name, , codes]) => `${show('A tree')} ${figure} BT /${name} 9 Tf 195 440 Td <${codes}> Tj ET`,
  );
  const pdf = await drawPdf(contents, (document) => {
    for (const [at, [name, Encoding]] of cases.entries()) {
      const [Registry, Ordering] = ['Adobe', name].map((text) => PDFString.of(text));
      const CIDSystemInfo = { Registry, Ordering, Supplement: 2 };
      const FontDescriptor = { FontName: name, Flags: 4, Ascent: 880, Descent: -120 };
      const inner = { Subtype: 'CIDFontType0', BaseFont: name, CIDSystemInfo, FontDescriptor };
      const font = { Subtype: 'Type0', BaseFont: name, Encoding, DescendantFonts: [inner] };
      document.getPage(at).node.setFontDictionary(PDFName.of(name), document.context.obj(font));
    }
  });
  const { pictureOn } = await cut(pdf);
  for (const [at, [name]] of cases.entries()) {
    const picture = await pictureOn(at + 1);
    const middle = Array.from({ length: 40 * 40 }, (_none, dot) =>
      colourAt(picture, 0.4 + (dot % 40) / 200, 0.6 + Math.floor(dot / 40) / 200),
    );
    expect(middle.filter((colour) => colour === '000').length, name).toBeGreaterThan(10);
  }
}, 120_000);
