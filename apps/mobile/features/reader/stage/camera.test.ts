import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  fitColumn,
  fitPage,
  fitPart,
  MAX_ZOOM,
  reveal,
  settle,
  toPage,
  visibleRegion,
  zoomAbout,
} from './camera';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const size = (min: number, max: number) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const scenes = fc
  .record({ page: size(100, 3000), viewport: size(320, 2000), covered: fc.constantFrom(0, 190) })
  .map(({ page, viewport, covered }) => ({
    viewport,
    covered,
    frame: fitPage(page, viewport, false),
  }));
const cameras = fc.record({
  x: between(-9000, 9000),
  y: between(-9000, 9000),
  zoom: between(1, MAX_ZOOM),
});
const fractions = fc.record({ x: between(0, 1), y: between(0, 1) });
const check = (property: fc.IProperty<never>) => fc.assert(property, { seed: 1 });

test('a page keeps its shape and fits, or on a phone on its side fills the width', () => {
  const a4 = { width: 595, height: 842 };
  expect(fitPage(a4, { width: 390, height: 680 }, false)).toEqual({ width: 390, height: 552 });
  expect(fitPage(a4, { width: 1280, height: 680 }, false)).toEqual({ width: 469, height: 664 });
  expect(fitPage(a4, { width: 844, height: 260 }, true)).toEqual({ width: 828, height: 1172 });
});

test('zooming keeps the word under the fingers where it is', () => {
  check(
    fc.property(scenes, cameras, fractions, between(1, MAX_ZOOM), (scene, camera, at, zoom) => {
      const focus = { x: at.x * scene.viewport.width, y: at.y * scene.viewport.height };
      const before = toPage(focus, camera, scene);
      const after = toPage(focus, zoomAbout(camera, zoom, focus, scene), scene);
      expect(after.x).toBeCloseTo(before.x);
      expect(after.y).toBeCloseTo(before.y);
    }),
  );
});

test('unmagnified and uncovered, the whole page is in view', () => {
  check(
    fc.property(scenes, cameras, (covered, camera) => {
      const scene = { ...covered, covered: 0 };
      const region = visibleRegion(settle({ ...camera, zoom: 1 }, scene), scene);
      expect(region).toEqual({ x: 0, y: 0, w: 1, h: 1 });
    }),
  );
});

test('any point of a page can be brought into view above the sheet, at any zoom', () => {
  check(
    fc.property(scenes, cameras, fractions, (scene, camera, point) => {
      const moved = reveal(settle(camera, scene), { ...point, w: 0, h: 0 }, scene);
      const { width, height } = scene.viewport;
      const near = toPage({ x: -1, y: -1 }, moved, scene);
      const far = toPage({ x: width + 1, y: height - scene.covered + 1 }, moved, scene);
      return near.x <= point.x && point.x <= far.x && near.y <= point.y && point.y <= far.y;
    }),
  );
});

const parts = fc.record({
  x: between(0, 0.2),
  y: between(0, 0.2),
  w: between(0.5, 0.8),
  h: between(0.5, 0.8),
});
const trimmed = fc
  .record({ page: size(300, 1000), viewport: size(320, 2000), part: parts })
  .map(({ page, viewport, part }) => ({
    part,
    viewport,
    covered: 0,
    ...fitPart(page, part, viewport, false),
  }));

test('a trimmed page shows all of its print, as large as it fits', () => {
  check(
    fc.property(trimmed, cameras, (scene, camera) => {
      const { part, frame, viewport } = scene;
      const seen = visibleRegion(settle({ ...camera, zoom: 1 }, scene), scene);
      const cut = [
        seen.x - part.x,
        seen.y - part.y,
        part.x + part.w - seen.x - seen.w,
        part.y + part.h - seen.y - seen.h,
      ];
      expect(Math.max(...cut)).toBeLessThan(0.004);
      const spare = [
        viewport.width - frame.width * part.w,
        viewport.height - frame.height * part.h,
      ];
      expect(Math.min(...spare)).toBeLessThan(22);
    }),
  );
});

test('a column fills the width, and the line under the finger stays there', () => {
  const viewport = { width: 390, height: 680 };
  const part = { x: 0.06, y: 0.04, w: 0.88, h: 0.94 };
  const scene = {
    viewport,
    covered: 0,
    ...fitPart({ width: 612, height: 792 }, part, viewport, false),
  };
  const [rest, finger] = [
    { x: 0, y: 0, zoom: 1 },
    { x: 40, y: 300 },
  ];
  const fitted = settle(fitColumn(rest, { x: 0.073, w: 0.275 }, finger, scene), scene);
  expect(toPage({ x: 8, y: 0 }, fitted, scene).x).toBeCloseTo(0.073, 3);
  expect(toPage({ x: 382, y: 0 }, fitted, scene).x).toBeCloseTo(0.348, 3);
  expect(toPage(finger, fitted, scene).y).toBeCloseTo(toPage(finger, rest, scene).y);
});
