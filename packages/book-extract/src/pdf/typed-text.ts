import { loadPage } from './open';
import { pdfium, readString, runtime } from './pdfium';

const ANNOTATIONS = { freeText: 3, widget: 20 };
/** The flags Hidden and NoView. */
const UNSEEN = 0b100010;
const NORMAL_APPEARANCE = 0;
const SHOWS_TEXT = /T[jJ]\b|\bDo\b/;

const FIELD_TYPE = pdfium.malloc(3);
runtime.HEAPU8.set(Buffer.from('FT\0'), FIELD_TYPE);

const showsText = (annotation: number): boolean =>
  SHOWS_TEXT.test(
    readString((...to) => pdfium.FPDFAnnot_GetAP(annotation, NORMAL_APPEARANCE, ...to)),
  );

function drawsTypedText(annotation: number): boolean {
  const type = pdfium.FPDFAnnot_GetSubtype(annotation);
  if (type !== ANNOTATIONS.freeText && type !== ANNOTATIONS.widget) return false;
  if (pdfium.FPDFAnnot_GetFlags(annotation) & UNSEEN) return false;
  const field = readString((...to) =>
    pdfium.FPDFAnnot_GetStringValue(annotation, FIELD_TYPE, ...to),
  );
  if (field === 'Btn') return false;
  // A file may leave the drawing of a field's value to its viewer.
  if (type === ANNOTATIONS.widget && !showsText(annotation))
    pdfium.EPDFAnnot_GenerateFormFieldAP(annotation);
  return showsText(annotation);
}

/** Loads a page with what was typed into its form fields, or onto it, as part of its content. */
export function loadFilledPage(document: number, number: number): number {
  const page = loadPage(document, number);
  const length = page && pdfium.FPDFPage_GetAnnotCount(page);
  const annotations = Array.from({ length }, (_none, index) =>
    pdfium.FPDFPage_GetAnnot(page, index),
  );
  for (const annotation of annotations.filter(drawsTypedText))
    pdfium.EPDFAnnot_Flatten(page, annotation);
  for (const annotation of annotations) pdfium.FPDFPage_CloseAnnot(annotation);
  return page;
}
