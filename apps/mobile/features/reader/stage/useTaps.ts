import type { PageSize, Point } from '@textbook/book-text';
import { useEffect, useRef } from 'react';
import { settle, shownSize, toPage, zoomAbout, type Scene } from './camera';
import type { LiveCamera } from './useCamera';

const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_ZOOM = 2.5;
/** The share of the viewport's width, at each side, where a tap turns the page. */
const EDGE = 0.2;

export interface TapHandlers {
  /** Gets every tap first, with the page's size on the screen. Returns whether it was taken. */
  onTap: (point: Point, size: PageSize) => boolean;
  onTurn: (step: number) => void;
  /** A single touch that meant nothing else. */
  onIdleTap: () => void;
}

/** Only a tap in the middle waits to see whether a second follows, so a page turns at once. */
export function useTaps(
  camera: LiveCamera,
  scene: Scene,
  { onTap, onTurn, onIdleTap }: TapHandlers,
): (point: Point, byMouse: boolean) => void {
  const firstTap = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(firstTap.current), []);

  return (point, byMouse) => {
    const now = camera.read();
    const magnified = now.zoom > 1.05;
    if (firstTap.current !== undefined) {
      clearTimeout(firstTap.current);
      firstTap.current = undefined;
      const zoomed = zoomAbout(now, magnified ? 1 : DOUBLE_TAP_ZOOM, point, scene);
      return camera.glideTo(settle(zoomed, scene));
    }
    if (onTap(toPage(point, now, scene), shownSize(now, scene))) return;
    const across = point.x / scene.viewport.width;
    if (!magnified && (across < EDGE || across > 1 - EDGE)) return onTurn(across < EDGE ? -1 : 1);
    firstTap.current = setTimeout(() => {
      firstTap.current = undefined;
      if (!byMouse) onIdleTap();
    }, DOUBLE_TAP_MS);
  };
}
