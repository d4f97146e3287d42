import './importMeta';
import { init } from '@embedpdf/pdfium';
import wasmUrl from '@embedpdf/pdfium/pdfium.wasm';
import { openPdfiumBook, type PdfiumBook } from './pdfiumBook';
import type { PaintMessage, PaintReply } from './types';

const engine = init({ locateFile: () => wasmUrl }).then((pdfium) => {
  pdfium.PDFiumExt_Init();
  return pdfium;
});

let book: PdfiumBook | undefined;

async function paint({ file, ...request }: PaintMessage): Promise<ImageBitmap> {
  if (file) {
    book?.close();
    book = openPdfiumBook(await engine, file);
  }
  if (!book) throw new Error('No book is open');
  return book.paint(request);
}

// The page sends one request at a time, and replaces this worker after any error.
self.onmessage = ({ data }: MessageEvent<PaintMessage>) =>
  paint(data).then(
    (bitmap) => self.postMessage({ bitmap } satisfies PaintReply, { transfer: [bitmap] }),
    (error: unknown) => self.postMessage({ error: String(error) } satisfies PaintReply),
  );
