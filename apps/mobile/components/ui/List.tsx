import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode, type Ref } from 'react';
import { useColumnStyle } from './layout';
import { ListCell } from './ListCell';
import { Box } from './primitives';
import { useRefreshControl } from './useRefreshControl';

export type ListRef<Item> = FlashListRef<Item>;

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  /** The space between rows. */
  gap?: number;
  ref?: Ref<ListRef<Item>>;
}

/** How far beyond its edges a list draws rows. */
const DRAW_DISTANCE = 250;
/** The first screenful is drawn in batches, and each costs a layout. FlashList's own are of two. */
const firstBatches = { initialDrawBatchSize: 6 };

/** A virtual list in the screen's column. Rows are recycled, so keep no state in them. */
export function List<Item>({ onRefresh, gap = 12, onLoad, ...props }: Props<Item>): ReactNode {
  const [loaded, setLoaded] = useState(false);
  const Gap = useCallback(() => <Box style={{ height: gap }} />, [gap]);
  return (
    <FlashList
      contentContainerStyle={{ ...useColumnStyle(), paddingTop: 4, paddingBottom: 24 }}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // On by default, it would leave a row that arrives at the top scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      // Any early re-render would otherwise draw the rows out of sight before the first frame.
      drawDistance={loaded ? DRAW_DISTANCE : 0}
      overrideProps={firstBatches}
      onLoad={(timing) => {
        setLoaded(true);
        onLoad?.(timing);
      }}
      {...props}
    />
  );
}
