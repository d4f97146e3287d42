import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { newId } from './ids';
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

const MADE_FOLDER = 'made';
/** Where the pickers copy files to, photos are shrunk, and iOS builds a multipart body. */
const COPY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'uploads', MADE_FOLDER];

/** Deletes the copies that a kill kept from being released. For when the app starts. */
export function clearPickedFiles(): void {
  for (const name of COPY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Opens the system's file picker. Gives none if the user backs out. */
export async function pickFiles(type: string, { multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name }) => toPicked(new File(uri), name, type));
}

/** For what the app has made itself, to be sent as a picked file is. */
export function fileFromBytes(name: string, type: string, bytes: Uint8Array): PickedFile {
  const folder = new Directory(Paths.cache, MADE_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, newId());
  file.write(bytes);
  return toPicked(file, name, type);
}

function toPicked(file: File, name: string, mimeType: string): PickedFile {
  return {
    name,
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
