import type { Message } from '@textbook/contract';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { ListRef } from '@/components/ui';

/** This close to the bottom counts as being there. */
const END_SLACK = 40;

interface Options {
  list: RefObject<ListRef<Message> | null>;
  /** Its place among the messages, or -1. */
  firstUnread: number;
  /** The id of the last message, if it is the user's own. */
  ownLast: string | undefined;
}

type Handlers = Required<Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'>>;

/**
 * Keeps a transcript at its end as messages arrive and the keyboard opens, unless the user has
 * scrolled up. It never scrolls past an unread message. FlashList's own following does, and gives
 * up when the list loses a fifth of its height.
 */
export function useFollow({ list, firstUnread, ownLast }: Options): Handlers {
  const view = useRef({ following: true, answered: false, offset: 0, height: 0, contentHeight: 0 });

  function follow(): void {
    const { following, answered, height, contentHeight } = view.current;
    if (!following || !list.current || !height || !contentHeight) return;
    const end = Math.max(0, contentHeight - height);
    const unread = firstUnread === -1 || answered ? undefined : list.current.getLayout(firstUnread);
    const offset = Math.min(end, unread ? unread.y + list.current.getFirstItemOffset() : end);
    view.current.following = offset === end;
    list.current.scrollToOffset({ offset, animated: false });
  }

  // Sending a message scrolls to the end, even past unread ones.
  const lastSent = useRef(ownLast);
  const onOwnLast = useEffectEvent(() => {
    view.current.answered = ownLast !== undefined && ownLast !== lastSent.current;
    lastSent.current = ownLast;
    if (!view.current.answered) return;
    view.current.following = true;
    follow();
  });
  useEffect(() => onOwnLast(), [ownLast]);

  return {
    onLayout({ nativeEvent }) {
      view.current.height = nativeEvent.layout.height;
      follow();
    },
    onContentSizeChange(_width, height) {
      view.current.contentHeight = height;
      follow();
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const toEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (toEnd <= END_SLACK) view.current.following = true;
      else if (contentOffset.y < view.current.offset) view.current.following = false;
      view.current.offset = contentOffset.y;
    },
  };
}
