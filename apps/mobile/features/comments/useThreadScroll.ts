import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ListRef } from '@/components/ui';
import type { ThreadRow } from './threadRows';

/** How much of the last row may be out of sight for a reader to count as at the end. */
const NEAR_END = 24;

type ListHandle = RefObject<ListRef<ThreadRow> | null>;

interface ThreadScroll {
  listProps: {
    ref: ListHandle;
    onLoad: () => void;
  };
  /** Brings a comment into view, as soon as the list has it. */
  reveal: (commentId: string) => void;
}

/** Twice, since the first scroll goes by estimated heights for rows that were not yet drawn. */
async function scrollTo(list: ListHandle, index: number): Promise<void> {
  await list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  await list.current?.scrollToIndex({ index, viewPosition: 0.5 });
}

function showsEndOf({ current: list }: ListHandle, index: number): boolean {
  const row = list?.getLayout(index);
  if (!list || !row) return false;
  const bottom = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  return list.getFirstItemOffset() + row.y + row.height <= bottom + NEAR_END;
}

/** Follows new comments only for someone who is at the end, and leaves other readers in place. */
export function useThreadScroll(rows: ThreadRow[], startAt?: string): ThreadScroll {
  const ref = useRef<ListRef<ThreadRow>>(null);
  const lastId = useRef<string>(undefined);
  const [loaded, setLoaded] = useState(false);
  const [wanted, setWanted] = useState({ id: startAt });
  const revealed = useRef<unknown>(null);

  useEffect(() => {
    const formerLast = rows.findIndex(({ id }) => id === lastId.current);
    lastId.current = rows.at(-1)?.id;
    const grew = formerLast >= 0 && formerLast < rows.length - 1;
    if (grew && showsEndOf(ref, formerLast))
      void ref.current?.scrollToIndex({ index: rows.length - 1 });
  }, [rows]);

  useEffect(() => {
    const index = rows.findIndex(({ id }) => id === wanted.id);
    if (!loaded || index < 0 || revealed.current === wanted) return;
    revealed.current = wanted;
    void scrollTo(ref, index);
  }, [rows, wanted, loaded]);

  return {
    reveal: (id) => setWanted({ id }),
    listProps: {
      ref,
      onLoad: () => setLoaded(true),
    },
  };
}
