import { join } from 'node:path';
import type { Settings } from '../settings';
import { folderStore } from './folderStore';
import { openScratch } from './scratch';
import type { FileStore } from './store';

export async function openFileStore({
  dataDir,
  s3,
}: Pick<Settings, 'dataDir' | 's3'>): Promise<FileStore> {
  if (!s3) return folderStore(join(dataDir, 'files'));
  // The SDK is large, and most schools never need it loaded.
  const { s3Store } = await import('./s3Store');
  return s3Store(s3, await openScratch(join(dataDir, 'scratch')));
}
