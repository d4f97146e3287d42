import { useEffect } from 'react';
import { useAccount, useAllLocal, useIsLive, useOwnRecordsAreWhole, useRecords } from '@/data';
import { copies } from './copies';
import { sweepCovers } from './covers';
import { useDownloads } from './downloads';

/** While signed in: clears stray files, fetches better indexes and pictures, and resumes downloads. */
export function DownloadUpdater(): null {
  const account = useAccount();
  const whole = useOwnRecordsAreWhole();
  const downloads = useDownloads();
  const materials = useRecords('materials');
  const downloaded = useAllLocal(copies);
  const live = useIsLive();

  useEffect(() => {
    const { store } = downloads;
    // A folder that cannot be listed is no proof that its books are lost.
    store.forgetLost().then(store.sweep, () => undefined);
  }, [downloads]);

  useEffect(() => {
    if (live) void downloads.refresh();
  }, [downloads, live, materials, downloaded]);

  useEffect(() => {
    if (whole) downloads.resume({ connected: live });
  }, [downloads, whole, live]);

  useEffect(() => {
    if (whole) sweepCovers(account).catch(() => undefined);
  }, [account, whole, materials, downloaded]);

  return null;
}
