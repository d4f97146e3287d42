import { useFocusEffect } from '@react-navigation/native';
import type { Group, Post, Reply } from '@textbook/contract';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';
import { defineLocal, selectByKey, useAccount } from '@/data';
import { useInForeground } from '@/platform/useInForeground';
import { selectIsUnread } from './selectors';

const READERS_INTERVAL_MS = 10_000;
/** Posts that are only scrolled past cost no request. */
const READERS_DELAY_MS = 300;

/** By post, for its teacher. Views are their owners' records, so these have to be asked for. */
export const postReaders = defineLocal<Reply<'getPostReaders'>>('postReaders', { volatile: true });

/**
 * Acts on the posts that are really before the user's eyes. A member's count as seen, and
 * `onRead` is told which were unread; a teacher learns who has seen theirs.
 */
export function useAttention(group: Group, posts: Post[], onRead?: (ids: string[]) => void): void {
  const account = useAccount();
  const { teaches } = group;
  const inForeground = useInForeground();
  const published = posts.filter((post) => post.scheduledFor === null);
  const inView = inForeground ? published.map(({ id }) => id).join() : '';

  const markSeen = useLatestCallback(() => {
    const state = account.store.getState();
    const views = selectByKey(state, 'postViews');
    const unseen = published.filter(({ id }) => !views[id]);
    if (unseen.length === 0) return;
    onRead?.(unseen.filter((post) => selectIsUnread(state, group, post)).map(({ id }) => id));
    // If that cannot be saved, they stay unread.
    account.save('postViews', ...unseen.map(({ id }) => ({ id }))).catch(() => undefined);
  });

  const askForReaders = useLatestCallback(() => {
    for (const { id } of published) {
      account
        .call('getPostReaders', { params: { id } })
        .then((readers) => account.local.set(postReaders, id, readers))
        // Offline, the last answer stays.
        .catch(() => undefined);
    }
  });

  // `useIsFocused` would render the whole wall again as another screen opens over it.
  useFocusEffect(
    useCallback(() => {
      if (inView === '') return;
      if (!teaches) return markSeen();
      let timer = setTimeout(function ask() {
        askForReaders();
        timer = setTimeout(ask, READERS_INTERVAL_MS);
      }, READERS_DELAY_MS);
      return () => clearTimeout(timer);
    }, [inView, teaches, markSeen, askForReaders]),
  );
}
