import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { keepingAwake } from './keepAwake';
import type { Transfer, TransferReply } from './transfer';

export interface Upload extends Transfer {
  method: 'POST' | 'PUT';
  /** Sent ahead of the file, which is the part named `file`. */
  fields: Record<string, string>;
}

export interface PickedFile {
  name: string;
  size: number;
  firstBytes(count: number): Promise<Uint8Array>;
  /** Streams the file from disk as a multipart body. */
  upload(upload: Upload): Promise<TransferReply>;
  /** Deletes the picker's copy of the file. */
  release(): void;
}

/** Where the picker copies a file to, and where iOS copies it again as a multipart body. */
const COPY_FOLDERS = ['DocumentPicker', 'uploads'];

/** Deletes the copies that a kill kept from being released. For when the app starts. */
export function clearPickedFiles(): void {
  for (const name of COPY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Opens the system's file picker. Gives `null` if the user backs out. */
export async function pickFile(mimeType: string): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);

  return {
    name: assets[0].name,
    size: file.size,
    async firstBytes(count) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(count);
      } finally {
        handle.close();
      }
    },
    upload: ({ url, method, headers, fields, signal, onProgress }) =>
      keepingAwake(
        file.upload(url, {
          httpMethod: method,
          uploadType: UploadType.MULTIPART,
          // A background session on iOS waits days for a connection, and so never reports its loss.
          sessionType: 'foreground',
          fieldName: 'file',
          parameters: fields,
          mimeType,
          headers,
          signal,
          onProgress: ({ bytesSent }) => onProgress(bytesSent),
        }),
      ),
    release() {
      if (file.exists) file.delete();
    },
  };
}
