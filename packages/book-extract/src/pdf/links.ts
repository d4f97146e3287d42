import type { Link, PageSize } from '@textbook/book-text';
import { rectOf, type Box } from '../layout/glyph';
import { pdfium, readString, runtime, scratch, scratchFloat } from './pdfium';
import { displayOf } from './text-page';

const ACTIONS = { goTo: 1, uri: 3 };
const MAX_LINKS = 1000;
const MAX_URL_LENGTH = 2000;
/** A file may also ask to run a script or open a program. */
const WEB_ADDRESS = /^(?:https?:\/\/|mailto:)\S+$/i;

type Target = { url: string } | { page: number; y: number };

/** How far down its page a destination lies. The top stands in where it is unknown. */
function depthOf(document: number, destination: number, index: number): number {
  const [hasY, y] = [scratch + 4, scratch + 16];
  const at = [scratch, hasY, scratch + 8, scratch + 12, y, scratch + 20] as const;
  if (!pdfium.FPDFDest_GetLocationInPage(destination, ...at) || !runtime.HEAPU32[hasY / 4])
    return 0;
  const fromBottom = scratchFloat(4);
  if (pdfium.EPDF_GetPageRotationByIndex(document, index) !== 0) return 0;
  if (!pdfium.FPDF_GetPageSizeByIndexF(document, index, scratch)) return 0;
  return Math.min(Math.max(1 - fromBottom / scratchFloat(1), 0), 1) || 0;
}

/** Readers judge an address by its look, so none may pose as another: by a name before "@", or by foreign signs. */
function plainAddress(typed: string): string | undefined {
  if (!WEB_ADDRESS.test(typed) || !URL.canParse(typed)) return undefined;
  const { username, password, href } = new URL(typed);
  const address = /^[!-~]+$/.test(typed) ? typed : href;
  return username || password || address.length > MAX_URL_LENGTH ? undefined : address;
}

function targetOf(document: number, link: number): Target | undefined {
  const action = pdfium.FPDFLink_GetAction(link);
  const type = action ? pdfium.FPDFAction_GetType(action) : ACTIONS.goTo;
  if (type === ACTIONS.uri) {
    const read = (...to: [number, number]): number =>
      pdfium.FPDFAction_GetURIPath(document, action, ...to);
    const typed = readString(read, 'utf8')
      .trim()
      .replace(/^www\./i, 'https://$&')
      .replaceAll(' ', '%20');
    const url = plainAddress(typed);
    return url ? { url } : undefined;
  }
  const destination = type === ACTIONS.goTo && pdfium.FPDFLink_GetDest(document, link);
  if (!destination) return undefined;
  const index = pdfium.FPDFDest_GetDestPageIndex(document, destination);
  if (index < 0 || index >= pdfium.FPDF_GetPageCount(document)) return undefined;
  return { page: index + 1, y: depthOf(document, destination, index) };
}

function boxOf(link: number): Box {
  pdfium.FPDFLink_GetAnnotRect(link, scratch);
  const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = [0, 1, 2, 3].map(scratchFloat);
  const [left, right] = [Math.min(x0, x1), Math.max(x0, x1)];
  return { left, right, top: Math.max(y0, y1), bottom: Math.min(y0, y1) };
}

const cursor = pdfium.malloc(8);

/** A page's links that lead into the book or to the web. */
export function readLinks(document: number, page: number, size: PageSize): Link[] {
  const display = displayOf(page);
  const links: Link[] = [];
  runtime.HEAPU32[cursor / 4] = 0;
  while (links.length < MAX_LINKS && pdfium.FPDFLink_Enumerate(page, cursor, cursor + 4)) {
    const link = runtime.HEAPU32[cursor / 4 + 1] ?? 0;
    const rect = rectOf(display(boxOf(link)), size);
    const target = rect.w > 0 && rect.h > 0 && targetOf(document, link);
    if (target) links.push({ rect, ...target });
  }
  return links;
}
