import type { PageSize, Point, Rect } from '@textbook/book-text';

// Pure geometry, run on the UI thread too. A worklet can call only those defined above it.

/** How far the centre of the scene's crop is from the viewport's, in points, and its magnification. */
export interface Camera extends Point {
  zoom: number;
}

export interface Scene {
  viewport: PageSize;
  /** The page's box at a zoom of 1. */
  frame: PageSize;
  /** The part of the page that can come into view, if not all. */
  crop?: Rect;
  /** How much of the viewport's foot lies under a sheet. */
  covered: number;
}

export const WHOLE_PAGE: Rect = { x: 0, y: 0, w: 1, h: 1 };
export const MAX_ZOOM = 6;
const MARGIN = 8;
/** Room kept around what is brought into view, enough for a selection's handles. */
const CLEARANCE = 36;

/** The whole page where that is legible. A phone on its side gets the page's width, and scrolls. */
export function fitPage(size: PageSize, viewport: PageSize, byWidth: boolean): PageSize {
  const margin = viewport.width < 600 ? 0 : MARGIN;
  const across = (viewport.width - 2 * margin) / size.width;
  const scale = byWidth ? across : Math.min(across, (viewport.height - 2 * margin) / size.height);
  const whole = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: whole(size.width), height: whole(size.height) };
}

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(Math.max(value, low), high);
}

/** Fits a part of a page. Its crop takes in as much of the margins as there is room for. */
export function fitPart(
  size: PageSize,
  part: Rect,
  viewport: PageSize,
  byWidth: boolean,
): { frame: PageSize; crop: Rect } {
  const fitted = fitPage(
    { width: size.width * part.w, height: size.height * part.h },
    viewport,
    byWidth,
  );
  const width = Math.max(1, Math.floor(fitted.width / part.w));
  const height =
    part.w * part.h === 1 ? fitted.height : Math.floor((width * size.height) / size.width) || 1;
  const w = clamp(viewport.width / width, part.w, 1);
  const h = clamp(viewport.height / height, part.h, 1);
  const x = clamp(part.x + (part.w - w) / 2, 0, 1 - w);
  const y = clamp(part.y + (part.h - h) / 2, 0, 1 - h);
  return { frame: { width, height }, crop: { x, y, w, h } };
}

/** The point of the page that the camera's `x` and `y` place. */
export function centreOf({ crop }: Pick<Scene, 'crop'>): Point {
  'worklet';
  const { x, y, w, h } = crop ?? WHOLE_PAGE;
  return { x: x + w / 2, y: y + h / 2 };
}

/** The ranges of a camera's `x` and `y` that leave no more ground in view than they must. */
export function panLimits(
  zoom: number,
  { viewport, frame, crop, covered }: Scene,
): { x: [number, number]; y: [number, number] } {
  'worklet';
  const { w, h } = crop ?? WHOLE_PAGE;
  const x = Math.max(0, (frame.width * w * zoom - viewport.width) / 2);
  const spare = (frame.height * h * zoom - viewport.height) / 2;
  return { x: [-x, x], y: [-Math.max(0, spare + covered), Math.max(0, spare)] };
}

export function settle(camera: Camera, scene: Scene): Camera {
  'worklet';
  const zoom = clamp(camera.zoom, 1, MAX_ZOOM);
  const { x, y } = panLimits(zoom, scene);
  return { zoom, x: clamp(camera.x, x[0], x[1]), y: clamp(camera.y, y[0], y[1]) };
}

/** Changes the zoom, keeping what is under `focus` (a point of the viewport) where it is. */
export function zoomAbout(camera: Camera, zoom: number, focus: Point, scene: Scene): Camera {
  'worklet';
  const growth = zoom / camera.zoom;
  const x = focus.x - scene.viewport.width / 2;
  const y = focus.y - scene.viewport.height / 2;
  return { zoom, x: x - (x - camera.x) * growth, y: y - (y - camera.y) * growth };
}

/** How large the page is on the screen. */
export function shownSize({ zoom }: Camera, { frame }: Scene): PageSize {
  'worklet';
  return { width: frame.width * zoom, height: frame.height * zoom };
}

/** A point of the viewport, in fractions of the page. */
export function toPage(point: Point, camera: Camera, scene: Scene): Point {
  'worklet';
  const { viewport, frame } = scene;
  const centre = centreOf(scene);
  return {
    x: centre.x + (point.x - viewport.width / 2 - camera.x) / (frame.width * camera.zoom),
    y: centre.y + (point.y - viewport.height / 2 - camera.y) / (frame.height * camera.zoom),
  };
}

export function visibleRegion(camera: Camera, scene: Scene): Rect {
  const near = toPage({ x: 0, y: 0 }, camera, scene);
  const far = toPage({ x: scene.viewport.width, y: scene.viewport.height }, camera, scene);
  const [x, y] = [clamp(near.x, 0, 1), clamp(near.y, 0, 1)];
  return { x, y, w: clamp(far.x, 0, 1) - x, h: clamp(far.y, 0, 1) - y };
}

/** Fills the viewport's width with a column, keeping the line under `focus` where it is. */
export function fitColumn(
  camera: Camera,
  { x, w }: Pick<Rect, 'x' | 'w'>,
  focus: Point,
  scene: Scene,
): Camera {
  const zoom = clamp((scene.viewport.width - 2 * MARGIN) / (w * scene.frame.width), 1, MAX_ZOOM);
  const offCentre = (x + w / 2 - centreOf(scene).x) * scene.frame.width;
  return { ...zoomAbout(camera, zoom, focus, scene), x: -offCentre * zoom };
}

/** The least move that brings the span from `start` to `end` between 0 and `room`, its start first. */
function shiftInto(start: number, end: number, room: number): number {
  const clearance = clamp((room - end + start) / 2, 0, CLEARANCE);
  return Math.max(Math.min(0, room - clearance - end), clearance - start);
}

/** Pans just far enough to show a part of the page above whatever covers the viewport. */
export function reveal(camera: Camera, { x, y, w, h }: Rect, scene: Scene): Camera {
  const { viewport, covered } = scene;
  const { width, height } = shownSize(camera, scene);
  const left = viewport.width / 2 + camera.x + (x - centreOf(scene).x) * width;
  const top = viewport.height / 2 + camera.y + (y - centreOf(scene).y) * height;
  const moved = {
    zoom: camera.zoom,
    x: camera.x + shiftInto(left, left + w * width, viewport.width),
    y: camera.y + shiftInto(top, top + h * height, viewport.height - covered),
  };
  return settle(moved, scene);
}
