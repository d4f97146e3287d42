import type { FileType } from './share';

/** Safari reads a blob only once the user has agreed to the download. */
const KEPT_FOR = 60_000;

/** A browser's downloads are the user's own. */
export function clearSharedFiles(): void {}

export async function shareFile(file: FileType & { bytes: Uint8Array }): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file.bytes.slice()], { type: file.mimeType }));
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_FOR);
}
