import { useRef, type RefObject } from 'react';
import { Platform, type FlatList, type ScrollViewProps } from 'react-native';

interface RowInView<Item> {
  list: RefObject<FlatList<Item> | null>;
  /** Props for the list. */
  scrolling: Pick<ScrollViewProps, 'onScroll' | 'onLayout'>;
  /** Scrolls as little as it takes to show this row and its neighbours. */
  reveal(row: number): void;
}

export function useRowInView<Item>(rowHeight: number): RowInView<Item> {
  const list = useRef<FlatList<Item>>(null);
  const view = useRef({ top: 0, height: 0, row: -1 });

  function reveal(row: number): void {
    const { top, height } = view.current;
    const lowest = (row + 2) * rowHeight - height;
    const offset = Math.max(0, Math.min(Math.max(top, lowest), (row - 1) * rowHeight));
    view.current = { top: offset, height, row };
    if (offset !== top) list.current?.scrollToOffset({ offset, animated: false });
  }

  return {
    list,
    reveal,
    scrolling: {
      onScroll: ({ nativeEvent }) => void (view.current.top = nativeEvent.contentOffset.y),
      onLayout({ nativeEvent: { layout } }) {
        const { height, row } = view.current;
        view.current.height = layout.height;
        // A keyboard has opened, perhaps over the cursor.
        if (layout.height < height && row >= 0) reveal(row);
      },
    },
  };
}

const WHEEL_PER_COLUMN = 60;

/** Props for a view, so that a trackpad's sideways swipe moves its columns. */
export function useSidewaysWheel(shift: (columns: number) => void): object {
  const travelled = useRef(0);
  if (Platform.OS !== 'web') return {};
  return {
    style: { overscrollBehaviorX: 'contain', overflow: 'hidden' },
    onWheel({ deltaX, deltaY }: WheelEvent) {
      if (Math.abs(deltaX) <= Math.abs(deltaY)) return;
      travelled.current += deltaX;
      const columns = Math.trunc(travelled.current / WHEEL_PER_COLUMN);
      travelled.current %= WHEEL_PER_COLUMN;
      if (columns !== 0) shift(columns);
    },
  };
}
