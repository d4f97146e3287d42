import { useEffect } from 'react';
import { defineLocal, useAccount, useLocal, type Account } from '@/data';
import { reportCrash } from '@/platform/crashReports';
import { watchResume } from '@/platform/lifecycle';
import { notifications, type Permission } from '@/platform/notifications';

const lastKnown = defineLocal<Permission>('notificationPermission', { volatile: true });

export async function askPermission({ local }: Account): Promise<void> {
  await local.set(lastKnown, '', await notifications.askPermission());
}

/** What the system allows, read again on each return from its settings. */
export function usePermission(): Permission | undefined {
  const { local } = useAccount();
  useEffect(() => {
    const read = (): void =>
      void notifications
        .permission()
        .then((permission) => local.set(lastKnown, '', permission), reportCrash);
    read();
    return watchResume(read);
  }, [local]);
  return useLocal(lastKnown, '');
}
