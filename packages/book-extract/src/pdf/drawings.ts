import type { Drawing } from '../blocks/block';
import type { Box } from '../layout/glyph';
import { pdfium, runtime, scratch, scratchFloat } from './pdfium';
import { displayOf } from './text-page';

const OBJECTS = { text: 1, path: 2, image: 3, form: 5 };
/** A box with round corners has this many, at most. */
const MAX_FRAME_SEGMENTS = 20;
/** A form with more objects than this is a figure, whose parts do not matter. */
const MAX_FORM_OBJECTS = 2000;
const NEARLY_WHITE = 250;

type Place = (box: Box) => Box;

function boundsOf(object: number): Box {
  pdfium.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
  const [left, bottom, right, top] = [
    scratchFloat(0),
    scratchFloat(1),
    scratchFloat(2),
    scratchFloat(3),
  ];
  return { left, right, top, bottom };
}

/** From a form's own coordinates to those around it. */
function placeOf(form: number): Place {
  pdfium.FPDFPageObj_GetMatrix(form, scratch);
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = [0, 1, 2, 3, 4, 5].map(scratchFloat);
  return ({ left, right, top, bottom }) => ({
    left: e + Math.min(a * left, a * right) + Math.min(c * top, c * bottom),
    right: e + Math.max(a * left, a * right) + Math.max(c * top, c * bottom),
    top: f + Math.max(b * left, b * right) + Math.max(d * top, d * bottom),
    bottom: f + Math.min(b * left, b * right) + Math.min(d * top, d * bottom),
  });
}

/** Programs put white boxes behind figures and text. */
function isBlank(path: number): boolean {
  const word = (index: number): number => runtime.HEAPU32[scratch / 4 + index] ?? 0;
  pdfium.FPDFPath_GetDrawMode(path, scratch, scratch + 4);
  if (word(1)) return false;
  const known = pdfium.FPDFPageObj_GetFillColor(
    path,
    scratch,
    scratch + 4,
    scratch + 8,
    scratch + 12,
  );
  return Boolean(known) && (Math.min(word(0), word(1), word(2)) >= NEARLY_WHITE || word(3) === 0);
}

/** An object's box, cut to its clipping paths: a cropped photograph is larger than what shows. */
function visibleBounds(object: number): Box {
  const box = boundsOf(object);
  const clip = pdfium.FPDFPageObj_GetClipPath(object);
  for (let path = pdfium.FPDFClipPath_CountPaths(clip) - 1; path >= 0; path--) {
    const count = pdfium.FPDFClipPath_CountPathSegments(clip, path);
    if (count < 1 || count > MAX_FRAME_SEGMENTS) continue;
    const [xs, ys]: [number[], number[]] = [[], []];
    for (let segment = 0; segment < count; segment++) {
      const point = pdfium.FPDFClipPath_GetPathSegment(clip, path, segment);
      pdfium.FPDFPathSegment_GetPoint(point, scratch, scratch + 4);
      xs.push(scratchFloat(0));
      ys.push(scratchFloat(1));
    }
    box.left = Math.max(box.left, Math.min(...xs));
    box.right = Math.min(box.right, Math.max(...xs));
    box.bottom = Math.max(box.bottom, Math.min(...ys));
    box.top = Math.min(box.top, Math.max(...ys));
  }
  return box;
}

/** All that a page draws besides its text, on the displayed page. */
export function readDrawings(page: number): Drawing[] {
  const drawings: Drawing[] = [];

  function read(object: number, place: Place): void {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type === OBJECTS.text || (type === OBJECTS.path && isBlank(object))) return;
    const parts = type === OBJECTS.form ? pdfium.FPDFFormObj_CountObjects(object) : Infinity;
    if (parts <= MAX_FORM_OBJECTS) {
      const outward = placeOf(object);
      const within: Place = (box) => place(outward(box));
      for (let part = 0; part < parts; part++)
        read(pdfium.FPDFFormObj_GetObject(object, part), within);
      return;
    }
    const box = visibleBounds(object);
    if (box.right < box.left || box.top < box.bottom) return;
    const plain =
      type !== OBJECTS.path || pdfium.FPDFPath_CountSegments(object) <= MAX_FRAME_SEGMENTS;
    const { left, right, top, bottom } = place(box);
    drawings.push({
      left,
      right,
      top,
      bottom,
      plain,
      image: type === OBJECTS.image ? object : undefined,
    });
  }

  const display = displayOf(page);
  for (let index = 0, count = pdfium.FPDFPage_CountObjects(page); index < count; index++) {
    read(pdfium.FPDFPage_GetObject(page, index), display);
  }
  return drawings;
}
