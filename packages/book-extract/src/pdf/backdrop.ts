import type { PageSize } from '@textbook/book-text';
import { holds, sharedHeight, sharedWidth, type Drawing, type LineBlock } from '../blocks/block';
import { BACKDROP_SHARE } from '../blocks/doubts';
import { readDrawings } from './drawings';
import { pdfium } from './pdfium';

/** Left and right pages may each have a template of their own. */
const NEIGHBOURS = [-1, 1, -2, 2];

/** Images of the same length are taken for the same image. */
const lengthOf = (image: number): number => pdfium.FPDFImageObj_GetImageDataRaw(image, 0, 0);

function hasImage(document: number, number: number, length: number): boolean {
  const page = pdfium.FPDF_LoadPage(document, number - 1);
  if (!page) return false;
  const found = readDrawings(page).some(({ image }) => image && lengthOf(image) === length);
  pdfium.FPDF_ClosePage(page);
  return found;
}

/**
 * Puts the picture of a page before its text, if that is set over a photograph or a map. An image
 * that a nearby page has too is only paper, a watermark or a slide's template.
 */
export function withBackdrop(
  blocks: LineBlock[],
  drawings: Drawing[],
  { document, number, size }: { document: number; number: number; size: PageSize },
): LineBlock[] {
  const sheet = { left: 0, top: 0, right: size.width, bottom: size.height };
  const isLarge = (drawing: Drawing): boolean =>
    Math.max(sharedWidth(drawing, sheet), 0) * sharedHeight(drawing, sheet) >=
    BACKDROP_SHARE * size.width * size.height;
  const isShown = (drawing: Drawing): boolean =>
    blocks.some(({ kind, box }) => kind === 'picture' && holds(box, drawing));
  const isOwn = ({ image }: Drawing): boolean =>
    !!image && !NEIGHBOURS.some((step) => hasImage(document, number + step, lengthOf(image)));

  return drawings.some((drawing) => isLarge(drawing) && !isShown(drawing) && isOwn(drawing))
    ? [{ kind: 'picture', lines: [], box: sheet }, ...blocks]
    : blocks;
}
