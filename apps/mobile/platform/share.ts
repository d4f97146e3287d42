import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileType {
  name: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
}

/** The app that a file went to may read it well after the share sheet has closed. */
const KEPT_FOR = 60 * 60_000;

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Deletes the files that were handed to other apps at least this many milliseconds ago. */
export function clearSharedFiles(age = 0): void {
  const folder = sharedFolder();
  for (const entry of folder.exists ? folder.list() : []) {
    if (Number(entry.name) <= Date.now() - age) entry.delete();
  }
}

/** Opens the share sheet on the file that `fill` puts in place, under the name that others will see. */
export async function shareFilled(type: FileType, fill: (file: File) => unknown): Promise<void> {
  clearSharedFiles(KEPT_FOR);
  const folder = new Directory(sharedFolder(), String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, type.name);
  await fill(file);
  await shareAsync(file.uri, { mimeType: type.mimeType, UTI: type.uti, dialogTitle: type.name });
}

/** Resolves once the sheet has closed. The system does not say whether the file was sent. */
export function shareFile({ bytes, ...type }: FileType & { bytes: Uint8Array }): Promise<void> {
  return shareFilled(type, (file) => file.write(bytes));
}
