import { useEffect, useState } from 'react';
import {
  ApiError,
  selectGroupIsWhole,
  selectRecords,
  useAccount,
  useAccountState,
  useIsLive,
} from '@/data';

const RETRY_MS = 5000;

/**
 * A link names only its post. Where that may be in an archived group that the device does not hold,
 * the server is asked which. `undefined` until that is known, and `null` for none.
 */
export function useArchivedGroupOf(postId: string, missing: boolean): string | null | undefined {
  const account = useAccount();
  const [groupId, setGroupId] = useState<string | null>();
  const live = useIsLive();
  const lacksGroups = useAccountState((state) =>
    selectRecords(state, 'groups').some(
      ({ id, archived }) => archived && !selectGroupIsWhole(state, id),
    ),
  );
  const asks = missing && lacksGroups && groupId === undefined;

  useEffect(() => {
    if (!asks || !live) return;
    const ask = (): void =>
      void account.call('getPost', { params: { id: postId } }).then(
        (post) => setGroupId(post.groupId),
        (error: unknown) => error instanceof ApiError && !error.transient && setGroupId(null),
      );
    ask();
    const timer = setInterval(ask, RETRY_MS);
    return () => clearInterval(timer);
  }, [account, postId, asks, live]);

  return asks ? undefined : (groupId ?? null);
}
