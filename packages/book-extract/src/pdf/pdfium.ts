import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

// The package's types are those of its wrappers, which take a string where C takes a pointer.
type Calls = Omit<WrappedPdfiumModule, 'pdfium' | 'FPDFAnnot_GetStringValue'> & {
  FPDFAnnot_GetStringValue(annotation: number, key: number, buffer: number, bytes: number): number;
};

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

/** Reads bytes from a call that says how many it needs, and then fills them. */
function readBytes(fill: (buffer: number, bytes: number) => number): Buffer {
  const bytes = fill(0, 0);
  const buffer = pdfium.malloc(bytes);
  fill(buffer, bytes);
  const copy = Buffer.from(runtime.HEAPU8.subarray(buffer, buffer + bytes));
  pdfium.free(buffer);
  return copy;
}

/** The same for a string that ends in a zero. */
export function readString(
  fill: (buffer: number, bytes: number) => number,
  encoding: 'utf16le' | 'utf8' = 'utf16le',
): string {
  return readBytes(fill).toString(encoding).slice(0, -1);
}
