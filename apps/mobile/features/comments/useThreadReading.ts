import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { useAccount, useAccountState } from '@/data';
import { useInForeground } from '@/platform/useInForeground';
import { markCommentsRead, selectUnreadComments } from './discussions';
import type { ThreadRow } from './threadRows';

/** A comment is in view once it is whole on screen, or fills a quarter of it, for a moment. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 25, minimumViewTime: 300 };

interface ThreadReading {
  listProps: Pick<FlashListProps<ThreadRow>, 'viewabilityConfig' | 'onViewableItemsChanged'>;
  /** The comments that are unread, or were during this visit. */
  newIds: ReadonlySet<string>;
  unreadCount: number;
  /** The first unread comment below those in view, or else the thread's first. */
  next?: { id: string; below: boolean };
}

/** Marks comments as read once they have been before the user's eyes. */
export function useThreadReading(postId: string, rows: ThreadRow[]): ThreadReading {
  const account = useAccount();
  const unread = useAccountState((state) => selectUnreadComments(state, postId));
  const unreadIds = useMemo(() => new Set(unread.map(({ id }) => id)), [unread]);
  const [newIds, setNewIds] = useState(unreadIds);
  if (unread.some(({ id }) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  // The list reports positions, and says nothing when another comment moves into one.
  const [inView, setInView] = useState<number[]>([]);
  const [focused, inForeground] = [useIsFocused(), useInForeground()];
  useEffect(() => {
    if (!focused || !inForeground) return;
    const shown = inView.flatMap((index) => rows[index]?.comment ?? []);
    // If that cannot be saved, they stay unread.
    markCommentsRead(account, shown).catch(() => undefined);
  }, [account, focused, inForeground, inView, rows]);

  const next = useMemo(() => {
    const waits = ({ id }: ThreadRow): boolean => unreadIds.has(id);
    const below = rows.slice((inView.at(-1) ?? -1) + 1).find(waits);
    const row = below ?? rows.find(waits);
    return row && { id: row.id, below: below !== undefined };
  }, [rows, inView, unreadIds]);

  return {
    newIds,
    next,
    unreadCount: unread.length,
    listProps: {
      viewabilityConfig,
      onViewableItemsChanged: ({ viewableItems }) =>
        setInView(viewableItems.flatMap(({ index }) => index ?? [])),
    },
  };
}
