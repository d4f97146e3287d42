import { useEffect } from 'react';
import { clearSharedFiles } from '@/platform/share';

/** Takes exported grades out of the cache at sign-out. Mounted for as long as someone is signed in. */
export function ExportCleaner(): null {
  useEffect(() => () => clearSharedFiles(), []);
  return null;
}
