import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { blockReader } from './blockReader';
import { findMissingGlyphs, withGlyphs, type Memory } from './missingGlyphs';
import type { PaintRequest } from './types';

/** The package's types rest on Emscripten's, which it does not ship, and leave the memory out. */
interface Runtime extends Memory {
  addFunction(callback: (...numbers: number[]) => number, signature: string): number;
  removeFunction(pointer: number): void;
  HEAPU32: Uint32Array;
}

const FOUR_CHANNELS = 4;
const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
/** PDFium drops a font with the last page that uses it, and parsing fonts is most of its work. */
const PAGES_KEPT_OPEN = 5;

export interface PdfiumBook {
  paint(request: PaintRequest): Promise<ImageBitmap>;
  close(): void;
}

export function openPdfiumBook(pdfium: WrappedPdfiumModule, file: Blob): PdfiumBook {
  const runtime = pdfium.pdfium as unknown as Runtime;
  const { malloc, free } = runtime.wasmExports;
  const read = blockReader(file);
  const readBlock = runtime.addFunction((_context, position, buffer, bytes) => {
    read(position, runtime.HEAPU8.subarray(buffer, buffer + bytes));
    return 1;
  }, 'iiiii');
  const fileAccess = malloc(12);
  runtime.HEAPU32.set([file.size, readBlock, 0], fileAccess / 4);
  const document = pdfium.FPDF_LoadCustomDocument(fileAccess, '');
  if (!document) throw new Error(`PDFium cannot open the book (${pdfium.FPDF_GetLastError()})`);
  const openPages = new Map<number, number>();

  function loadPage(page: number): number {
    const handle = openPages.get(page) ?? pdfium.FPDF_LoadPage(document, page - 1);
    if (!handle) throw new Error(`PDFium cannot load page ${page}`);
    openPages.delete(page);
    openPages.set(page, handle);
    const [oldest] = openPages;
    if (oldest && openPages.size > PAGES_KEPT_OPEN) {
      openPages.delete(oldest[0]);
      pdfium.FPDF_ClosePage(oldest[1]);
    }
    return handle;
  }

  return {
    async paint(request) {
      const { page, pageWidth, pageHeight, left, top, width, height } = request;
      const handle = loadPage(page);
      const glyphs = findMissingGlyphs(pdfium, runtime, handle);
      const bytes = width * height * 4;
      const pixels = malloc(bytes);
      const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FOUR_CHANNELS, pixels, width * 4);
      const flags = WITH_ANNOTATIONS | RED_FIRST;
      pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
      pdfium.FPDF_RenderPageBitmap(bitmap, handle, -left, -top, pageWidth, pageHeight, 0, flags);
      const painted = new Uint8ClampedArray(runtime.HEAPU8.buffer, pixels, bytes);
      const picture = new ImageData(painted, width, height);
      try {
        return glyphs.length > 0
          ? withGlyphs(picture, glyphs, request)
          : await createImageBitmap(picture);
      } finally {
        pdfium.FPDFBitmap_Destroy(bitmap);
        free(pixels);
      }
    },
    close() {
      openPages.forEach((handle) => pdfium.FPDF_ClosePage(handle));
      pdfium.FPDF_CloseDocument(document);
      runtime.removeFunction(readBlock);
      free(fileAccess);
    },
  };
}
