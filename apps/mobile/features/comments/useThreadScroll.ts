import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ListRef } from '@/components/ui';
import type { ThreadRow } from './threadRows';

const NEAR_END = 60;

type ListHandle = RefObject<ListRef<ThreadRow> | null>;

interface ThreadScroll {
  listProps: {
    ref: ListHandle;
    onLoad: () => void;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  };
  /** Brings a comment into view, as soon as the list has it. */
  reveal: (commentId: string) => void;
}

/** Twice, since the first scroll goes by estimated heights for rows that were not yet drawn. */
async function scrollTo(list: ListHandle, index: number): Promise<void> {
  await list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  await list.current?.scrollToIndex({ index, viewPosition: 0.5 });
}

/** Follows new comments only for someone who is at the end, and leaves other readers in place. */
export function useThreadScroll(rows: ThreadRow[], startAt?: string): ThreadScroll {
  const ref = useRef<ListRef<ThreadRow>>(null);
  const atEnd = useRef(false);
  const [loaded, setLoaded] = useState(false);
  const [wanted, setWanted] = useState({ id: startAt });
  const revealed = useRef<unknown>(null);

  useEffect(() => {
    if (atEnd.current) void scrollTo(ref, rows.length - 1);
  }, [rows.length]);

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
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        atEnd.current = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
      },
    },
  };
}
