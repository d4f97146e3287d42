import { pdfium, runtime } from './pdfium';

const GREY = 1;
const WHITE = 0xffffffff;

/** A page as displayed, one byte a pixel, row after row. */
export function renderGrey(page: number, width: number, height: number, turn = 0): Uint8Array {
  const pixels = pdfium.malloc(width * height);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, GREY, pixels, width);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, turn, 0);
  const copy = runtime.HEAPU8.slice(pixels, pixels + width * height);
  pdfium.FPDFBitmap_Destroy(bitmap);
  pdfium.free(pixels);
  return copy;
}
