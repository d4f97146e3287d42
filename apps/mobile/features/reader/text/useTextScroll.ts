import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Room kept around what is brought into view, enough for a selection's handles. */
const CLEARANCE = 24;
/** What stays in view of the last screenful, to find one's place by. */
const OVERLAP = 56;

export interface TextScroll {
  props: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** How far it is scrolled, and how much is in view. */
  top: () => number;
  height: () => number;
  /** Moves at once, as far as it can. */
  shift: (distance: number) => void;
  /** Moves up or down by a distance, or else a screenful. False if it was at that end already. */
  step: (direction: number, distance?: number) => boolean;
  /** Shows a stretch of the text above what covers the view's foot, unless it is in sight. */
  reveal: (top: number, bottom: number, covered: number) => void;
}

/** When `setting` or the width changes the text's length, the same words stay at the top. */
export function useTextScroll(setting: unknown, onResize: () => void): TextScroll {
  const ref = useRef<ScrollView>(null);
  const now = useRef({ y: 0, view: 0, width: 0, height: 0, setting });

  function scrollTo(wanted: number, animated: boolean): void {
    const { view, height } = now.current;
    now.current.y = Math.max(0, Math.min(wanted, height - view));
    ref.current?.scrollTo({ y: now.current.y, animated });
  }

  return {
    props: {
      ref,
      scrollEventThrottle: 50,
      onScroll({ nativeEvent }) {
        now.current.y = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        const first = now.current.view === 0;
        now.current.view = nativeEvent.layout.height;
        if (first) onResize();
      },
      onContentSizeChange(width, height) {
        const before = now.current;
        now.current = { ...before, width, height, setting };
        const reset = before.setting !== setting || before.width !== width;
        if (reset && before.y > 0) scrollTo((before.y * height) / before.height, false);
        onResize();
      },
    },
    top: () => now.current.y,
    height: () => now.current.view,
    shift: (distance) => scrollTo(now.current.y + distance, false),
    step(direction, distance = now.current.view - OVERLAP) {
      const { y, view, height } = now.current;
      const room = direction < 0 ? y : height - view - y;
      if (room < 2) return false;
      scrollTo(y + direction * distance, true);
      return true;
    },
    reveal(top, bottom, covered) {
      const { y, view } = now.current;
      const [from, to] = [y + CLEARANCE, y + view - covered - CLEARANCE];
      const spare = to - from - (bottom - top);
      const inSight = spare < 0 ? top < to && bottom > from : top >= from && bottom <= to;
      // It goes a third of the way down, where the eye looks first.
      if (view > 0 && !inSight) scrollTo(top - CLEARANCE - Math.max(0, spare / 3), covered > 0);
    },
  };
}
