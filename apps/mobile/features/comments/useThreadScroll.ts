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

/** Scrolls a row to the middle unless it is in view, and says whether it was. */
function bringIntoView(list: Handle, index: number): boolean {
  const place = placeOf(list, index);
  if (!place) return false;
  const spare = Math.max(0, list.getWindowSize().height - place.height);
  if (place.top >= -1 && place.top <= spare + 1) return true;
  const offset = list.getAbsoluteLastScrollOffset() + place.top - spare / 2;
  list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  return false;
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

  // Rows that were never drawn have estimated heights, so a row moves as those before it are
  // measured. It is brought back on each frame until it stays, or until the user scrolls.
  const frame = useRef(0);
  const stop = (): void => cancelAnimationFrame(frame.current);
  const loaded = useRef(false);
  const isInView = useEffectEvent(() => !!ref.current && bringIntoView(ref.current, index));
  const listed = index >= 0;
  useEffect(() => {
    if (!listed) return;
    let [frames, settled] = [0, 0];
    function step(): void {
      if (loaded.current) [frames, settled] = [frames + 1, isInView() ? settled + 1 : 0];
      if (settled < FRAMES.toSettle && frames < FRAMES.max) {
        frame.current = requestAnimationFrame(step);
      }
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
      onWheel: stop,
    },
  };
}
