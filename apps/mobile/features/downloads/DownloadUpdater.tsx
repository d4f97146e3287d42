import { useEffect } from 'react';
import { useAccountState, useAllLocal, useRecords } from '@/data';
import { copies } from './copies';
import { useDownloads } from './downloads';

/** While signed in: clears stray files, fetches better indexes and resumes downloads. */
export function DownloadUpdater(): null {
  const downloads = useDownloads();
  const materials = useRecords('materials');
  const downloaded = useAllLocal(copies);
  const live = useAccountState(({ sync }) => sync.status === 'live');

  useEffect(() => {
    const { store } = downloads;
    // A folder that cannot be listed is no proof that its books are lost.
    store.forgetLost().then(store.sweep, () => undefined);
  }, [downloads]);

  useEffect(() => {
    if (live) void downloads.refresh();
  }, [downloads, live, materials, downloaded]);

  useEffect(() => {
    if (live) downloads.resume();
  }, [downloads, live]);

  return null;
}
