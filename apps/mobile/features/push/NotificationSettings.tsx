import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Box, Notice, RowGroup, Switch } from '@/components/ui';
import { useAccount, useMe } from '@/data';
import { toastError } from '@/features/errors';
import { notifications } from '@/platform/notifications';
import { askPermission, usePermission } from './permission';

/** The part of Settings with the toggle, and with what to do if the system stands in the way. */
export function NotificationSettings(): ReactNode {
  const { t } = useTranslation('messages');
  const account = useAccount();
  const me = useMe();
  const permission = usePermission();
  const blocked = permission === 'denied' || permission === 'unsupported';

  function choose(pushEnabled: boolean): void {
    if (pushEnabled && permission === 'askable') askPermission(account).catch(toastError);
    account.outbox
      .add({
        id: 'pushEnabled',
        kind: 'edit',
        lane: 'me',
        route: 'updateProfile',
        body: { pushEnabled },
        preview: { users: [{ ...me, pushEnabled }] },
        fields: ['pushEnabled'],
      })
      .catch(toastError);
  }

  return (
    <Box className="gap-2">
      <RowGroup title={t('push.title')}>
        <Switch
          icon="notifications"
          label={t('push.toggle')}
          detail={t(Platform.OS === 'web' ? 'push.lateBrowser' : 'push.latePhone')}
          value={me.pushEnabled && !blocked && permission !== 'askable'}
          disabled={blocked}
          onChange={choose}
        />
      </RowGroup>
      {(me.pushEnabled || blocked) && <PermissionNotice />}
    </Box>
  );
}

/** For the Messages tab: shown until the system's question has had an answer. */
export function PermissionInvitation(): ReactNode {
  const { pushEnabled } = useMe();
  if (usePermission() !== 'askable' || !pushEnabled) return null;
  return (
    <Box className="pb-3">
      <PermissionNotice />
    </Box>
  );
}

function PermissionNotice(): ReactNode {
  const { t } = useTranslation('messages');
  const account = useAccount();
  const permission = usePermission();
  const { openSystemSettings } = notifications;
  if (permission === undefined || permission === 'granted') return null;

  const advice = {
    askable: {
      tone: 'accent',
      message: t('push.askable'),
      action: { label: t('push.allow'), onPress: () => askPermission(account).catch(toastError) },
    } as const,
    denied: openSystemSettings
      ? {
          message: t('push.deniedPhone'),
          action: {
            label: t('push.openSettings'),
            onPress: () => openSystemSettings().catch(toastError),
          },
        }
      : { message: t('push.deniedBrowser') },
    unsupported: { message: t('push.unsupported') },
  };
  return (
    <Notice tone="caution" icon="notifications-off" title={t('push.off')} {...advice[permission]} />
  );
}
