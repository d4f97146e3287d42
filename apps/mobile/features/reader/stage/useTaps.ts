import type { PageSize, Point, Rect } from '@textbook/book-text';
import { useEffect, useRef } from 'react';
import {
  fitColumn,
  settle,
  shownSize,
  toPage,
  WHOLE_PAGE,
  zoomAbout,
  type Camera,
  type Scene,
} from './camera';
import type { Column } from './column';
import type { LiveCamera } from './useCamera';

const DOUBLE_TAP_MS = 280;
/** How far apart, in points, the two taps of a double tap may land. */
const DOUBLE_TAP_REACH = 48;
/** For a double tap away from text, or on a column that already fills the width. */
const DOUBLE_TAP_ZOOM = 2.5;
const MIN_COLUMN_ZOOM = 1.2;
/** The share of the viewport's width, at each side, where a tap turns the page. */
const EDGE = 0.2;

export interface TapHandlers {
  /**
   * Gets every tap first, with the page's size on the screen and its part that is shown.
   * Returns whether it was taken.
   */
  onTap: (point: Point, size: PageSize, crop: Rect) => boolean;
  onTurn: (step: number) => void;
  /** A single touch that meant nothing else. */
  onIdleTap: () => void;
  columnAt?: (point: Point) => Column | undefined;
}

interface FirstTap {
  point: Point;
  timeout: ReturnType<typeof setTimeout>;
  /** Where a second tap leads. Without it the first has acted, and a second does nothing. */
  zoomed?: Camera;
}

/** A tap at the edge turns the page at once, unless it is on a column that a second tap would fit. */
export function useTaps(
  camera: LiveCamera,
  scene: Scene,
  { onTap, onTurn, onIdleTap, columnAt }: TapHandlers,
): (point: Point, byMouse: boolean) => void {
  const first = useRef<FirstTap>(undefined);
  useEffect(() => () => clearTimeout(first.current?.timeout), []);

  function awaitSecond(point: Point, zoomed?: Camera, onSingle?: () => void): void {
    const timeout = setTimeout(() => {
      if (first.current?.timeout === timeout) first.current = undefined;
      onSingle?.();
    }, DOUBLE_TAP_MS);
    first.current = { point, timeout, zoomed };
  }

  return (point, byMouse) => {
    const last = first.current;
    first.current = undefined;
    if (last && Math.hypot(point.x - last.point.x, point.y - last.point.y) <= DOUBLE_TAP_REACH) {
      clearTimeout(last.timeout);
      return last.zoomed && camera.glideTo(settle(last.zoomed, scene));
    }

    const now = camera.read();
    const onPage = toPage(point, now, scene);
    if (onTap(onPage, shownSize(now, scene), scene.crop ?? WHOLE_PAGE)) return awaitSecond(point);
    const idle = byMouse ? undefined : onIdleTap;
    if (now.zoom > 1.05) return awaitSecond(point, zoomAbout(now, 1, point, scene), idle);

    const column = columnAt?.(onPage);
    const fitted = column && fitColumn(now, column, point, scene);
    const zoomed = fitted && fitted.zoom >= MIN_COLUMN_ZOOM ? fitted : undefined;
    const across = point.x / scene.viewport.width;
    if (across >= EDGE && across <= 1 - EDGE) {
      return awaitSecond(point, zoomed ?? zoomAbout(now, DOUBLE_TAP_ZOOM, point, scene), idle);
    }
    const turn = (): void => onTurn(across < EDGE ? -1 : 1);
    if (zoomed) return awaitSecond(point, zoomed, turn);
    awaitSecond(point);
    turn();
  };
}
