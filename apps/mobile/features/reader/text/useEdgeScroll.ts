import type { Point } from '@textbook/book-text';
import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { TextSelector } from './useTextGestures';
import type { TextScroll } from './useTextScroll';

/** In points. A drag this near the top or foot of the view scrolls it, and faster the nearer. */
const EDGE = 48;
/** A finger that only rests on a word there does not. */
const MIN_TRAVEL = 12;
const MAX_POINTS_PER_MS = 0.6;

/** A selector whose drag scrolls the text at the view's edges, and selects what comes into view. */
export function useEdgeScroll(
  selector: TextSelector,
  scroll: TextScroll,
  covered: number,
): TextSelector {
  /** Its points are the view's. */
  const drag = useRef<{ from: Point; at: Point; frame?: number }>(undefined);
  const inView = ({ x, y }: Point): Point => ({ x, y: y - scroll.top() });

  const scrollFor = useLatestCallback((ms: number, from: Point, at: Point): void => {
    const direction = Math.sign(at.y - from.y);
    const depth = EDGE - (direction < 0 ? at.y : scroll.height() - covered - at.y);
    if (depth <= 0 || Math.abs(at.y - from.y) < MIN_TRAVEL) return;
    scroll.shift(direction * Math.min(depth / EDGE, 1) * MAX_POINTS_PER_MS * ms);
    selector.extend({ x: at.x, y: at.y + scroll.top() });
  });

  function follow(before?: number): void {
    const held = drag.current;
    if (!held) return;
    held.frame = requestAnimationFrame((now) => {
      scrollFor(now - (before ?? now), held.from, held.at);
      follow(now);
    });
  }

  const stop = useLatestCallback(() => {
    if (drag.current?.frame) cancelAnimationFrame(drag.current.frame);
    drag.current = undefined;
  });
  useEffect(() => stop, [stop]);

  return {
    begin(point, hold) {
      stop();
      drag.current = { from: inView(point), at: inView(point) };
      follow();
      selector.begin(point, hold);
    },
    extend(point) {
      if (drag.current) drag.current.at = inView(point);
      selector.extend(point);
    },
    finish() {
      stop();
      selector.finish();
    },
  };
}
