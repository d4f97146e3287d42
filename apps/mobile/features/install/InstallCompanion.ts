import { useEffect } from 'react';
import { useAccountState } from '@/data';
import { keepStorageOnceInstalled } from '@/platform/homeScreen';
import { checkForUpdate } from '@/platform/offlineCopy';

/** Looks for a release at each new connection, since a server that is upgraded drops them all. */
export function InstallCompanion(): null {
  const status = useAccountState(({ sync }) => sync.status);
  useEffect(() => {
    const required = status === 'appTooOld';
    if (required || status === 'live') checkForUpdate({ required });
  }, [status]);
  useEffect(keepStorageOnceInstalled, []);
  return null;
}
