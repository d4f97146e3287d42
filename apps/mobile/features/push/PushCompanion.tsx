import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { defineLocal, useAccount, useMe } from '@/data';
import { useOpenThread } from '@/features/messages';
import { reportCrash } from '@/platform/crashReports';
import { notifications } from '@/platform/notifications';
import { notifierOf } from './notifier';
import { askPermission } from './permission';

const asked = defineLocal<true>('askedToNotify');

/** Starts notifications for whoever is signed in, and opens the thread of one that is tapped. */
export function PushCompanion(): ReactNode {
  const account = useAccount();
  const { pushEnabled } = useMe();
  const open = useEffectEvent(useOpenThread());

  useEffect(() => void notifierOf(account), [account]);
  useEffect(() => notifications.onTap((threadId) => open(threadId)), []);

  useEffect(() => {
    // Browsers take the question only from a press, so there the Messages tab offers a button.
    if (Platform.OS === 'web' || !pushEnabled || account.local.get(asked, '')) return;
    Promise.all([account.local.set(asked, '', true), askPermission(account)]).catch(reportCrash);
  }, [account, pushEnabled]);

  return null;
}
