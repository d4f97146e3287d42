import type { Message } from '@textbook/contract';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { List, type ListRef } from '@/components/ui';
import { useAccount, useRecords } from '@/data';
import { Bubble } from './Bubble';
import { oldestFirst } from './threads';

/** Opens at the newest message, and follows new ones unless the user has scrolled up to read. */
const FROM_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface Props {
  threadId: string;
  /** What was unread when the thread came into view, oldest first. */
  missed: readonly Message[];
  partnerName: string;
  canWrite: boolean;
}

export function Transcript({ threadId, missed, ...thread }: Props): ReactNode {
  const { userId } = useAccount();
  const unordered = useRecords('messages', threadId);
  const messages = useMemo(() => [...unordered].sort(oldestFirst), [unordered]);
  const list = useRef<ListRef<Message>>(null);

  const last = messages.at(-1);
  const justSent = last?.senderId === userId && last.id;
  useEffect(() => {
    if (justSent) list.current?.scrollToEnd();
  }, [justSent]);

  return (
    <List
      ref={list}
      data={messages}
      gap={3}
      // Bubbles take no focus, so this is what lets a keyboard scroll.
      tabIndex={0}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={FROM_BOTTOM}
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
