import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@textbook/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '@/data';
import { reportCrash } from '@/platform/crashReports';
import { useInForeground } from '@/platform/useInForeground';
import { markRead } from './actions';
import { onScreen } from './state';

/**
 * While a thread can be seen, its messages count as read and do not notify. Gives those that were
 * unread when it last came into view.
 */
export function useReading(threadId: string, unread: readonly Message[]): readonly Message[] {
  const account = useAccount();
  const inFront = useInForeground();
  const seen = useIsFocused() && inFront;
  const newestUnread = unread.at(-1)?.id;
  const [missed, setMissed] = useState(unread);
  if (!seen && newestUnread && newestUnread !== missed.at(-1)?.id) setMissed(unread);
  const mark = useEffectEvent(() => void markRead(account, unread).catch(reportCrash));

  useEffect(() => {
    if (!seen) return;
    void account.local.set(onScreen, threadId, true);
    return () => void account.local.set(onScreen, threadId, undefined);
  }, [account, threadId, seen]);

  useEffect(() => {
    if (seen && newestUnread) mark();
  }, [seen, newestUnread]);

  return missed;
}
