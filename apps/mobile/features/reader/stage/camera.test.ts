import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitPage, MAX_ZOOM, reveal, settle, toPage, visibleRegion, zoomAbout } from './camera';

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
