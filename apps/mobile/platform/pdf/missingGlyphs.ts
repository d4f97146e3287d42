import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { PaintRequest } from './types';

// PDFium in a browser has no fonts for Chinese, Japanese or Korean, and leaves gaps where a PDF
// embeds none. The browser has the system's, offline too, so it draws those characters itself.

const CJK = /[\u2e80-\ud7ff\uf900-\ufaff\uff00-\uffef]/;
/** What PDFium's own fonts have, and so has been drawn already. */
const WESTERN = /[ -\u017f\u2010-\u2122]/;
const SANS_SERIF = /gothic|goth|hei|sans|dotum|gulim|meiryo/i;
const JAPANESE = {
  serif: '"Hiragino Mincho ProN", "Yu Mincho", "Noto Serif CJK JP", ',
  'sans-serif': '"Hiragino Sans", "Yu Gothic", "Noto Sans CJK JP", ',
};
const INVISIBLE = 3;
/** Glyphs are drawn at this size and scaled, as browsers round small sizes. */
const EM = 100;
/** PDFium maps a point to whole pixels, so it is asked about a page this large. */
const FINE = 2 ** 22;
const SCRATCH_BYTES = 128;

export interface Glyph {
  character: string;
  family: 'serif' | 'sans-serif';
  color: string;
  /** From the glyph's own space, `EM` high, to fractions of the displayed page. */
  matrix: DOMMatrix;
}

export interface Memory {
  wasmExports: { malloc(bytes: number): number; free(pointer: number): void };
  HEAPU8: Uint8Array<ArrayBuffer>;
}

export function findMissingGlyphs(
  pdfium: WrappedPdfiumModule,
  memory: Memory,
  page: number,
): Glyph[] {
  const text = pdfium.FPDFText_LoadPage(page);
  const at = memory.wasmExports.malloc(SCRATCH_BYTES);
  const read = (): DataView => new DataView(memory.HEAPU8.buffer, at, SCRATCH_BYTES);

  function displayed(x: number, y: number): [number, number] {
    pdfium.FPDF_PageToDevice(page, 0, 0, FINE, FINE, 0, x, y, at, at + 4);
    return [read().getInt32(0, true) / FINE, read().getInt32(4, true) / FINE];
  }

  function glyphAt(index: number, character: string): Glyph {
    pdfium.FPDFText_GetCharOrigin(text, index, at, at + 8);
    const [x, y] = [read().getFloat64(0, true), read().getFloat64(8, true)];
    pdfium.FPDFText_GetMatrix(text, index, at);
    const size = pdfium.FPDFText_GetFontSize(text, index);
    const [a = 0, b = 0, c = 0, d = 0] = [0, 4, 8, 12].map(
      (byte) => size * read().getFloat32(byte, true),
    );
    const [origin, across, down] = [
      displayed(x, y),
      displayed(x + a, y + b),
      displayed(x - c, y - d),
    ];
    const axes = [across, down].flatMap(([toX, toY]) => [
      (toX - origin[0]) / EM,
      (toY - origin[1]) / EM,
    ]);
    pdfium.FPDFText_GetFillColor(text, index, at, at + 4, at + 8, at + 12);
    const color = `rgb(${[0, 4, 8].map((byte) => read().getUint32(byte, true)).join()})`;
    const length = pdfium.FPDFText_GetFontInfo(text, index, at, SCRATCH_BYTES, 0);
    const name = String.fromCharCode(
      ...memory.HEAPU8.subarray(at, at + Math.min(length, SCRATCH_BYTES)),
    );
    const family = SANS_SERIF.test(name) ? 'sans-serif' : 'serif';
    return { character, family, color, matrix: new DOMMatrix([...axes, ...origin]) };
  }

  const unembedded = [];
  for (let index = 0, count = pdfium.FPDFText_CountChars(text); index < count; index++) {
    const character = String.fromCharCode(pdfium.FPDFText_GetUnicode(text, index));
    const object = WESTERN.test(character) ? 0 : pdfium.FPDFText_GetTextObject(text, index);
    if (!object || pdfium.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE) continue;
    const font = pdfium.FPDFTextObj_GetFont(object);
    if (pdfium.FPDFFont_GetIsEmbedded(font) === 0) unembedded.push({ index, character, font });
  }
  const missing = new Set(
    unembedded.flatMap(({ character, font }) => (CJK.test(character) ? font : [])),
  );
  const glyphs = unembedded
    .filter(({ font }) => missing.has(font))
    .map(({ index, character }) => glyphAt(index, character));
  memory.wasmExports.free(at);
  pdfium.FPDFText_ClosePage(text);
  return glyphs;
}

export function withGlyphs(
  picture: ImageData,
  glyphs: Glyph[],
  request: PaintRequest,
): ImageBitmap {
  const canvas = new OffscreenCanvas(picture.width, picture.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.putImageData(picture, 0, 0);
  const { pageWidth, pageHeight, left, top } = request;
  const window = new DOMMatrix([pageWidth, 0, 0, pageHeight, -left, -top]);
  // Some Chinese characters have other shapes in Japanese, which kana betray.
  const japanese = glyphs.some(({ character }) => /[\u3041-\u30ff]/.test(character));
  for (const { character, family, color, matrix } of glyphs) {
    context.font = `${EM}px ${japanese ? JAPANESE[family] : ''}${family}`;
    context.fillStyle = color;
    context.setTransform(window.multiply(matrix));
    context.fillText(character, 0, 0);
  }
  return canvas.transferToImageBitmap();
}
