import type { PageSize, Rect } from '@textbook/book-text';
import { heightOf, upright, widthOf, type Box, type Turn } from '../layout/glyph';
import { pdfium, runtime } from './pdfium';

const GREY = 1;
const FOUR_CHANNELS = 4;
const WITH_ANNOTATIONS = 1;
const RED_FIRST = 16;
const WHITE = 0xffffffff;

/** One byte a pixel, row after row. `scale` is pixels a point; `x` and `y` place its corner. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
  scale: number;
  x: number;
  y: number;
}

/** A page as text of the given turn sees it: all of it, or only `part`. */
export function renderGrey(
  page: number,
  size: PageSize,
  scale: number,
  turn: Turn = 0,
  part?: Box,
): Bitmap {
  const sheet = upright({ left: 0, right: size.width, top: 0, bottom: size.height }, turn);
  const shown = part ?? sheet;
  const inPixels = (points: number): number => Math.round(points * scale);
  const [width, height] = [inPixels(widthOf(shown)), inPixels(heightOf(shown))];
  const buffer = pdfium.malloc(width * height);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, GREY, buffer, width);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  const corner = [inPixels(sheet.left - shown.left), inPixels(sheet.top - shown.top)] as const;
  const whole = [inPixels(widthOf(sheet)), inPixels(heightOf(sheet))] as const;
  pdfium.FPDF_RenderPageBitmap(bitmap, page, ...corner, ...whole, (4 - turn) % 4, 0);
  const pixels = runtime.HEAPU8.slice(buffer, buffer + width * height);
  pdfium.FPDFBitmap_Destroy(bitmap);
  pdfium.free(buffer);
  return { pixels, width, height, scale, x: shown.left, y: shown.top };
}

/** Red, green, blue and alpha for each pixel. */
export interface ColourBitmap {
  data: Uint8ClampedArray<ArrayBuffer>;
  width: number;
  height: number;
}

/** A part of the displayed page as a reader sees it, at `scale` pixels a point. */
export function renderColour(
  page: number,
  size: PageSize,
  scale: number,
  part: Rect,
): ColourBitmap {
  const across = (fraction: number): number => Math.round(fraction * size.width * scale);
  const down = (fraction: number): number => Math.round(fraction * size.height * scale);
  const [width, height] = [Math.max(across(part.w), 1), Math.max(down(part.h), 1)];
  const bytes = width * height * 4;
  const buffer = pdfium.malloc(bytes);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FOUR_CHANNELS, buffer, width * 4);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  const sheet = [-across(part.x), -down(part.y), across(1), down(1)] as const;
  pdfium.FPDF_RenderPageBitmap(bitmap, page, ...sheet, 0, WITH_ANNOTATIONS | RED_FIRST);
  const data = new Uint8ClampedArray(runtime.HEAPU8.subarray(buffer, buffer + bytes));
  pdfium.FPDFBitmap_Destroy(bitmap);
  pdfium.free(buffer);
  return { data, width, height };
}
