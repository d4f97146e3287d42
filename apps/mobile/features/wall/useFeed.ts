import { useFocusEffect } from '@react-navigation/native';
import type { Group, Post } from '@textbook/contract';
import { useCallback, useMemo, useRef, useState, type ComponentProps } from 'react';
import type { List, ListRef } from '@/components/ui';
import { useAccount, useAccountState, useOwnRecordsAreWhole, useRecordsByKey } from '@/data';
import { selectDiscussions } from '@/features/comments';
import { countNewer, isUnread } from './feed';
import { selectFeed } from './selectors';
import { useAttention } from './useAttention';

/** Scrolled less than this, a reader is at the top and sees new posts come in. */
const NEAR_TOP = 40;

/** A post is in view once it is whole on screen, or fills a quarter of it, for a moment. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 25, minimumViewTime: 300 };

const NO_IDS: string[] = [];

interface FeedState {
  listProps: Omit<ComponentProps<typeof List<Post>>, 'renderItem'>;
  /** Posts that were unread when they came into view on this visit. */
  justRead: readonly string[];
  /** New posts that wait above, so that the list does not move under the reader. */
  heldBack: number;
  showNewest: () => void;
  /** Posts further down that are unread, or have unread comments. */
  unreadBelow: number;
  showUnread: () => void;
}

export function useFeed(group: Group): FeedState {
  const { userId } = useAccount();
  const { published } = useAccountState((state) => selectFeed(state, group.id));
  const ref = useRef<ListRef<Post>>(null);
  const [heldAt, setHeldAt] = useState<string | null>(null);
  const heldBack = heldAt === null ? 0 : countNewer(published, heldAt);
  const data = useMemo(() => published.slice(heldBack), [published, heldBack]);

  // The list reports positions, and says nothing when another post moves into one.
  const [inView, setInView] = useState<number[]>([]);
  const [justRead, setJustRead] = useState(NO_IDS);
  useFocusEffect(useCallback(() => () => setJustRead(NO_IDS), []));
  useAttention(
    group,
    inView.flatMap((index) => data[index] ?? []),
    (ids) => setJustRead((earlier) => [...earlier, ...ids]),
  );
  const views = useRecordsByKey('postViews');
  const knowsViews = useOwnRecordsAreWhole();
  const discussions = useAccountState(selectDiscussions);
  const lastInView = inView.at(-1) ?? data.length;
  const unreadBelow = useMemo(
    () =>
      data
        .slice(lastInView + 1)
        .filter(
          (post) => isUnread(post, group, userId, views) || discussions.get(post.id)?.unread.length,
        ),
    [data, lastInView, userId, group, views, discussions],
  );

  return {
    justRead,
    heldBack,
    showNewest() {
      setHeldAt(null);
      ref.current?.scrollToOffset({ offset: 0, animated: false });
    },
    unreadBelow: knowsViews ? unreadBelow.length : 0,
    showUnread() {
      const [item] = unreadBelow;
      if (item) ref.current?.scrollToItem({ item, animated: true });
    },
    listProps: {
      ref,
      data,
      keyExtractor: ({ id }) => id,
      viewabilityConfig,
      onViewableItemsChanged: ({ viewableItems }) =>
        setInView(viewableItems.flatMap(({ index }) => index ?? [])),
      onScroll({ nativeEvent }) {
        // A teacher posts from the list's header, and expects to come back to that post.
        const header = group.teaches ? (ref.current?.getFirstItemOffset() ?? 0) : 0;
        const atTop = nativeEvent.contentOffset.y < header + NEAR_TOP;
        setHeldAt(atTop ? null : (data[0]?.createdAt ?? null));
      },
    },
  };
}
