import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ListRef } from '@/components/ui';
import type { ThreadRow } from './threadRows';

/** How much of the last row may be out of sight for a reader to count as at the end. */
const NEAR_END = 24;
/** More new comments than this may not fit on the screen, so it stops at the first. */
const MAX_FOLLOWED = 3;
/** A row this near the top is scrolled to, so that the post stays in view if it can. */
const FIRST_ROWS = 4;
const FRAMES = { toSettle: 15, max: 180 };

/** FlashList's default, which `List` turns off: a change above the reader moves nothing. */
const KEEP_POSITION = {};

type Handle = ListRef<ThreadRow>;

interface ThreadScroll {
  listProps: {
    ref: RefObject<Handle | null>;
    initialScrollIndex?: number;
    maintainVisibleContentPosition: object;
    onLoad: () => void;
    onScrollBeginDrag: () => void;
    onTouchMove: () => void;
    onWheel: () => void;
  };
  /** Brings a comment into view, as soon as the list has it. */
  reveal: (commentId: string) => void;
}

/** Where a row is, from the top of what shows. */
function placeOf(list: Handle, index: number): { top: number; height: number } | undefined {
  const row = list.getLayout(index);
  const origin = list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return row && { top: origin + row.y, height: row.height };
}

function isInView(list: Handle, index: number): boolean {
  const place = placeOf(list, index);
  const spare = Math.max(0, list.getWindowSize().height - (place?.height ?? 0));
  return !!place && place.top >= -1 && place.top <= spare + 1;
}

/**
 * With `initialScrollIndex`, FlashList 2.0 places the rows up to that one anew, and leaves the later
 * ones where they were. Those can then lie at the same offset, and be drawn in its place.
 */
function drawsOtherRows(list: Handle, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return isInView(list, index) && (index < startIndex || index > endIndex);
}

function scrollToMiddle(list: Handle, index: number): void {
  const place = placeOf(list, index);
  if (!place) return;
  const spare = Math.max(0, list.getWindowSize().height - place.height);
  const offset = list.getAbsoluteLastScrollOffset() + place.top - spare / 2;
  list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
}

function showsEndOf(list: Handle, index: number): boolean {
  const place = placeOf(list, index);
  return !!place && place.top + place.height <= list.getWindowSize().height + NEAR_END;
}

/** Follows new comments only for someone who is at the end, and leaves other readers in place. */
export function useThreadScroll(rows: ThreadRow[], startAt?: string): ThreadScroll {
  const ref = useRef<Handle>(null);
  const [wanted, setWanted] = useState<{ id?: string }>({ id: startAt });
  const index = wanted.id ? rows.findIndex(({ id }) => id === wanted.id) : -1;
  const [initialScrollIndex] = useState(index > FIRST_ROWS ? index : undefined);

  const lastId = useRef<string>(undefined);
  useEffect(() => {
    const formerLast = rows.findLastIndex(({ id }) => id === lastId.current);
    lastId.current = rows.at(-1)?.id;
    const added = rows.slice(formerLast + 1);
    if (formerLast < 0 || added.length === 0) return;
    if (!ref.current || !showsEndOf(ref.current, formerLast)) return;
    setWanted({ id: added.at(added.length > MAX_FOLLOWED ? 0 : -1)?.id });
  }, [rows]);

  // Rows that were never drawn have estimated heights, and any render can revise those and move
  // the wanted row. So for a while it is brought back on each frame, unless the user scrolls.
  const frame = useRef(0);
  const stop = (): void => cancelAnimationFrame(frame.current);
  const loaded = useRef(false);
  const relaid = useRef(false);
  const currentIndex = useEffectEvent(() => index);
  const listed = index >= 0;
  useEffect(() => {
    if (!listed) return;
    let [frames, settled] = [0, 0];
    let lastY: number | undefined;
    function step(): void {
      const [list, at] = [ref.current, currentIndex()];
      if (list && loaded.current) {
        if (!relaid.current && drawsOtherRows(list, at)) {
          relaid.current = true;
          list.clearLayoutCacheOnUpdate();
          // It lays the rows out at its next render, and this starts again.
          return setWanted({ ...wanted });
        }
        const y = list.getLayout(at)?.y;
        if (y !== lastY) settled = 0;
        lastY = y;
        frames++;
        if (isInView(list, at)) settled++;
        // It has not moved in the list, so a scroll bar or a key has moved the list.
        else if (settled >= FRAMES.toSettle) return;
        else {
          settled = 0;
          scrollToMiddle(list, at);
        }
      }
      if (frames < FRAMES.max) frame.current = requestAnimationFrame(step);
    }
    step();
    return () => cancelAnimationFrame(frame.current);
  }, [wanted, listed]);

  return {
    reveal: (id) => setWanted({ id }),
    listProps: {
      ref,
      initialScrollIndex,
      maintainVisibleContentPosition: KEEP_POSITION,
      onLoad() {
        loaded.current = true;
      },
      onScrollBeginDrag: stop,
      onTouchMove: stop,
      onWheel: stop,
    },
  };
}
