import type { ViewToken } from '@shopify/flash-list';
import type { Message } from '@textbook/contract';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { List, type ListRef } from '@/components/ui';
import { useAccount, useRecords } from '@/data';
import { Bubble } from './Bubble';
import { oldestFirst } from './threads';
import { useFollow } from './useFollow';
import type { Reading } from './useReading';

const FROM_BOTTOM = { startRenderingFromBottom: true };

/** A message is shown once most of it is in view or, if it is too long for that, it fills the view. */
const SHOWN = [{ itemVisiblePercentThreshold: 60 }, { viewAreaCoveragePercentThreshold: 50 }];

interface Props extends Reading {
  threadId: string;
  /** Oldest first. */
  unread: readonly Message[];
  partnerName: string;
  canWrite: boolean;
}

/** Opens at the first unread message, or else at the newest. */
export function Transcript({ threadId, unread, missed, onShown, ...thread }: Props): ReactNode {
  const { userId } = useAccount();
  const unordered = useRecords('messages', threadId);
  const messages = useMemo(() => [...unordered].sort(oldestFirst), [unordered]);
  const list = useRef<ListRef<Message>>(null);

  const firstUnread = messages.findIndex(({ id }) => id === unread[0]?.id);
  const last = messages.at(-1);
  const ownLast = last?.senderId === userId ? last.id : undefined;
  const following = useFollow({ list, firstUnread, ownLast });
  const [openedAt] = useState(firstUnread === -1 ? undefined : firstUnread);
  // FlashList takes these once.
  const [viewability] = useState(() =>
    SHOWN.map((viewabilityConfig) => ({
      viewabilityConfig,
      onViewableItemsChanged: ({ viewableItems }: { viewableItems: ViewToken<Message>[] }) =>
        onShown(viewableItems.map(({ item }) => item)),
    })),
  );

  return (
    <List
      ref={list}
      data={messages}
      gap={3}
      // Bubbles take no focus, so this is what lets a keyboard scroll.
      tabIndex={0}
      keyExtractor={({ id }) => id}
      initialScrollIndex={openedAt}
      maintainVisibleContentPosition={FROM_BOTTOM}
      viewabilityConfigCallbackPairs={viewability}
      {...following}
      renderItem={({ item, index }) => (
        <Bubble
          message={item}
          previous={messages[index - 1]}
          next={messages[index + 1]}
          unreadFromHere={item.id === missed[0]?.id ? missed.length : 0}
          {...thread}
        />
      )}
    />
  );
}
