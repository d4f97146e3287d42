import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

type Calls = Omit<WrappedPdfiumModule, 'pdfium'>;

interface Runtime {
  wasmExports: Calls & { malloc(bytes: number): number; free(pointer: number): void };
  addFunction(callback: (...numbers: number[]) => number, signature: string): number;
  // Growing the memory replaces these views, so they are never kept.
  HEAPU8: Uint8Array;
  HEAPU32: Uint32Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
}

// The package's types rest on Emscripten's, which it does not ship, and leave the memory out.
export const runtime = (await init({})).pdfium as unknown as Runtime;

/** PDFium's C functions. The package's wrappers cost more than the calls made per character. */
export const pdfium = runtime.wasmExports;
pdfium.PDFiumExt_Init();

/** Room for what a call hands back through pointers. */
export const scratch = pdfium.malloc(64);

export const scratchFloat = (index: number): number => runtime.HEAPF32[scratch / 4 + index] ?? 0;
export const scratchDouble = (index: number): number => runtime.HEAPF64[scratch / 8 + index] ?? 0;

/** Reads a string from a call that says how many bytes it needs, and then fills them. */
export function readString(fill: (buffer: number, bytes: number) => number): string {
  const bytes = fill(0, 0);
  if (bytes <= 2) return '';
  const buffer = pdfium.malloc(bytes);
  fill(buffer, bytes);
  const text = Buffer.from(runtime.HEAPU8.buffer, buffer, bytes - 2).toString('utf16le');
  pdfium.free(buffer);
  return text;
}
