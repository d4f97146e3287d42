import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { closeModals } from '@/components/modals';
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
  const navigation = useNavigation();
  const openThread = useOpenThread();
  const open = useEffectEvent((threadId: string) => {
    closeModals();
    // The pane beside the list is reached by closing screens, which may hold typed text.
    if (navigation.getState()?.routes[1]) navigation.navigate('Thread', { threadId });
    else openThread(threadId);
  });

  useEffect(() => void notifierOf(account), [account]);
  useEffect(() => notifications.onTap((threadId) => open(threadId)), []);

  useEffect(() => {
    // Browsers take the question only from a press, so there the Messages tab offers a button.
    if (Platform.OS === 'web' || !pushEnabled || account.local.get(asked, '')) return;
    Promise.all([account.local.set(asked, '', true), askPermission(account)]).catch(reportCrash);
  }, [account, pushEnabled]);

  return null;
}
