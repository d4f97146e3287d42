import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@textbook/contract';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/data';
import { reportCrash } from '@/platform/crashReports';
import { useInForeground } from '@/platform/useInForeground';
import { markRead } from './actions';
import { onScreen } from './state';

/** While a thread can be seen, its messages count as read and do not notify. */
export function useReading(threadId: string, unread: readonly Message[]): void {
  const account = useAccount();
  const inFront = useInForeground();
  const seen = useIsFocused() && inFront;
  const newestUnread = unread.at(-1)?.id;
  const mark = useEffectEvent(() => void markRead(account, unread).catch(reportCrash));

  useEffect(() => {
    if (!seen) return;
    void account.local.set(onScreen, threadId, true);
    return () => void account.local.set(onScreen, threadId, undefined);
  }, [account, threadId, seen]);

  useEffect(() => {
    if (seen && newestUnread) mark();
  }, [seen, newestUnread]);
}
