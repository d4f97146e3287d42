import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@textbook/contract';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAccount, type Account } from '@/data';
import { reportCrash } from '@/platform/crashReports';
import { useInForeground } from '@/platform/useInForeground';
import { markRead } from './actions';
import { onScreen } from './state';

export interface Reading {
  /** What was unread when the thread last came into view, oldest first. */
  missed: readonly Message[];
  /** Takes the messages that are scrolled into view. It never changes. */
  onShown: (messages: readonly Message[]) => void;
}

const isQueued = ({ store }: Account, id: string): boolean =>
  store.getState().outbox.some((entry) => entry.id === id);

/** While a thread can be seen, its messages do not notify, and are read up to the last one shown. */
export function useReading(threadId: string, unread: readonly Message[]): Reading {
  const account = useAccount();
  const inFront = useInForeground();
  const seen = useIsFocused() && inFront;
  const newestUnread = unread.at(-1)?.id;
  const [missed, setMissed] = useState(unread);
  if (!seen && newestUnread && newestUnread !== missed.at(-1)?.id) setMissed(unread);

  const [shownUpTo, setShownUpTo] = useState('');
  const onShown = useCallback(
    (messages: readonly Message[]) => {
      // An unsent message has the device's time, which may lie after messages yet to come.
      const times = messages
        .filter(({ id }) => !isQueued(account, id))
        .map(({ createdAt }) => createdAt);
      setShownUpTo((before) => times.reduce((a, b) => (a < b ? b : a), before));
    },
    [account],
  );
  const shown = unread.filter(({ createdAt }) => createdAt <= shownUpTo);
  const newestShown = shown.at(-1)?.id;
  const mark = useEffectEvent(() => void markRead(account, shown).catch(reportCrash));

  useEffect(() => {
    if (!seen) return;
    void account.local.set(onScreen, threadId, true);
    return () => void account.local.set(onScreen, threadId, undefined);
  }, [account, threadId, seen]);

  useEffect(() => {
    if (seen && newestShown) mark();
  }, [seen, newestShown]);

  return { missed, onShown };
}
