import { fstatSync, openSync, readSync } from 'node:fs';
import { PdfRefusal } from '../refusal';
import { addFallbackFonts } from './fallback-fonts';
import { pdfium, runtime } from './pdfium';

const PASSWORD_ERROR = 4;
const SECURITY_HANDLER_ERROR = 5;

let openPage = 0;
let drawing = false;

function startsAsPdf(file: number): boolean {
  const head = Buffer.alloc(1024);
  readSync(file, head, 0, head.length, 0);
  return head.includes('%PDF-');
}

/** Opens a PDF for the life of the process. PDFium reads from the disk only the blocks it needs. */
export function openPdf(path: string): number {
  const file = openSync(path, 'r');
  if (!startsAsPdf(file)) throw new PdfRefusal('not-pdf');
  addFallbackFonts(() => drawing);
  const readBlock = runtime.addFunction(
    (_context, position, buffer, bytes) =>
      Number(readSync(file, runtime.HEAPU8, buffer, bytes, position) === bytes),
    'iiiii',
  );
  const fileAccess = pdfium.malloc(12);
  runtime.HEAPU32.set([fstatSync(file).size, readBlock, 0], fileAccess / 4);
  const document = pdfium.FPDF_LoadCustomDocument(fileAccess, '');
  if (document) return document;
  const locked = [PASSWORD_ERROR, SECURITY_HANDLER_ERROR].includes(pdfium.FPDF_GetLastError());
  throw new PdfRefusal(locked ? 'password' : 'damaged');
}

/** Text is read the same without the fallback fonts, and sooner. A page's fonts go when it is closed. */
export function setDrawing(wanted: boolean): void {
  if (wanted === drawing) return;
  if (openPage) pdfium.FPDF_ClosePage(openPage);
  [openPage, drawing] = [0, wanted];
}

/** A page's handle, or 0 if it is missing. The page before is closed last, so that its fonts stay. */
export function loadPage(document: number, page: number): number {
  const previous = openPage;
  openPage = pdfium.FPDF_LoadPage(document, page - 1);
  if (previous) pdfium.FPDF_ClosePage(previous);

  return openPage;
}
