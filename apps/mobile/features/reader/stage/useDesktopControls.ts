import type { Rect } from '@textbook/book-text';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useShortcuts } from '@/platform/useShortcuts';
import { useWheel } from '@/platform/useWheel';
import { clamp, MAX_ZOOM, panLimits, reveal, settle, zoomAbout, type Scene } from './camera';
import type { LiveCamera } from './useCamera';

const ZOOM_STEP = 1.5;
const ARROW_STEP = 120;
/** A trackpad keeps scrolling by itself. Only a pause this long starts a new stroke. */
const STROKE_GAP_MS = 160;
const TURN_DISTANCE = 40;

interface Options {
  view: RefObject<View | null>;
  camera: LiveCamera;
  scene: Scene;
  /** A part of the page that the zoom keys keep in view. */
  focus?: Rect;
  inFront: boolean;
  onTurn: (step: number) => void;
}

/** The wheel, the trackpad and the keys that move the page. Gives the zoom buttons' action. */
export function useDesktopControls(options: Options): (steps: number) => void {
  const { view, camera, scene, focus, inFront, onTurn } = options;
  const stroke = useRef({ at: 0, distance: 0, spent: false });

  function zoomBy(steps: number): void {
    const now = camera.read();
    const centre = { x: scene.viewport.width / 2, y: scene.viewport.height / 2 };
    const zoom = clamp(now.zoom * ZOOM_STEP ** steps, 1, MAX_ZOOM);
    const zoomed = settle(zoomAbout(now, zoom, centre, scene), scene);
    camera.glideTo(focus ? reveal(zoomed, focus, scene) : zoomed);
  }

  function scroll(step: number): void {
    const now = camera.read();
    const next = settle({ ...now, y: now.y - step * ARROW_STEP }, scene);
    if (Math.abs(next.y - now.y) < 1) onTurn(step);
    else camera.glideTo(next);
  }

  useWheel(view, ({ deltaX, deltaY, zooming, ...point }) => {
    const now = camera.read();
    if (zooming) {
      const zoom = clamp(now.zoom * Math.exp(-clamp(deltaY, -30, 30) / 100), 1, MAX_ZOOM);
      return camera.jumpTo(settle(zoomAbout(now, zoom, point, scene), scene));
    }
    const fresh = Date.now() - stroke.current.at > STROKE_GAP_MS;
    const { distance, spent } = fresh ? { distance: 0, spent: false } : stroke.current;
    const next = settle({ ...now, x: now.x - deltaX, y: now.y - deltaY }, scene);
    const panned = next.x !== now.x || next.y !== now.y;
    const sideways = Math.abs(deltaX) > Math.abs(deltaY);
    const fits = panLimits(now.zoom, scene).x[1] === 0;
    const total = distance + (sideways ? (fits ? deltaX : 0) : deltaY);
    const turns = !spent && !panned && Math.abs(total) >= TURN_DISTANCE;
    stroke.current = { at: Date.now(), distance: total, spent: spent || panned || turns };
    if (panned) camera.jumpTo(next);
    if (turns) onTurn(Math.sign(total));
  });

  useShortcuts(
    inFront
      ? {
          ArrowRight: () => onTurn(1),
          ArrowLeft: () => onTurn(-1),
          PageDown: () => onTurn(1),
          PageUp: () => onTurn(-1),
          ArrowDown: () => scroll(1),
          ArrowUp: () => scroll(-1),
          '+': () => zoomBy(1),
          '=': () => zoomBy(1),
          '-': () => zoomBy(-1),
          '0': () => zoomBy(-Infinity),
        }
      : {},
  );

  return zoomBy;
}
