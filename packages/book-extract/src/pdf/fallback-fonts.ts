import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pdfium, runtime } from './pdfium';

/** By Windows character set. The Chinese font also has kana, kanji and the traditional forms. */
const FONTS = [
  { charsets: [128, 134, 136], package: '@embedpdf/fonts-sc', file: 'NotoSansHans-Regular.otf' },
  { charsets: [129], package: '@embedpdf/fonts-kr', file: 'NotoSansKR-Regular.otf' },
];

const loaded = new Map<number, Buffer>();

/** A font's handle is its position in the list, from 1. */
const handleFor = (charset: number): number =>
  1 + FONTS.findIndex(({ charsets }) => charsets.includes(charset));

function bytesOf(handle: number): Buffer {
  const font = FONTS[handle - 1];
  if (font && !loaded.has(handle)) {
    const main = createRequire(import.meta.url).resolve(font.package);
    loaded.set(handle, readFileSync(join(main, '../../fonts', font.file)));
  }
  return loaded.get(handle) ?? Buffer.alloc(0);
}

/** PDFium asks first for the length, and then with room for it. */
function handOver(bytes: Buffer, buffer: number, room: number): number {
  if (buffer && room >= bytes.length) runtime.HEAPU8.set(bytes, buffer);
  return bytes.length;
}

/**
 * Chinese, Japanese and Korean PDFs often embed no font, and count on the viewer's. PDFium has
 * none, and would draw nothing. These are read only when a page needs one while they are `wanted`.
 */
export function addFallbackFonts(wanted: () => boolean): void {
  const { addFunction } = runtime;
  // FPDF_SYSFONTINFO, in the order of its fields.
  const fields = Object.values({
    version: 1,
    release: 0,
    enumFonts: 0,
    mapFont: addFunction(
      (_this, _weight, _italic, charset) => (wanted() ? handleFor(charset) : 0),
      'iiiiiiii',
    ),
    getFont: 0,
    getFontData: addFunction(
      (_this, handle, table, buffer, room) => (table ? 0 : handOver(bytesOf(handle), buffer, room)),
      'iiiiii',
    ),
    // PDFium keeps a copy for each name, so all that one font stands in for share its name.
    getFaceName: addFunction(
      (_this, handle, buffer, room) => handOver(Buffer.from(`Fallback${handle}\0`), buffer, room),
      'iiiii',
    ),
    getFontCharset: 0,
    deleteFont: 0,
  });
  const info = pdfium.malloc(4 * fields.length);
  runtime.HEAPU32.set(fields, info / 4);
  pdfium.FPDF_SetSystemFontInfo(info);
}
