import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useColumnStyle } from './layout';
import { useRefreshControl } from './useRefreshControl';

export type ListRef<Item> = FlashListRef<Item>;

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  /** The space between rows. */
  gap?: number;
  ref?: Ref<ListRef<Item>>;
}

/** A virtual list in the screen's column. Rows are recycled, so keep no state in them. */
export function List<Item>({ onRefresh, gap = 12, ...props }: Props<Item>): ReactNode {
  const Gap = useCallback(() => <View style={{ height: gap }} />, [gap]);
  return (
    <FlashList
      contentContainerStyle={{ ...useColumnStyle(), paddingTop: 4, paddingBottom: 24 }}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // On by default, it would leave a row that arrives at the top scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      {...props}
    />
  );
}
