import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { pathOf } from './bookFolder';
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
  /** Known at once. On Android, reading the file may first have to wait for its copy. */
  size: number;
  firstBytes(count: number): Promise<Uint8Array>;
  /** Streams the file from disk as a multipart body. */
  upload(upload: Upload): Promise<TransferReply>;
  /** Deletes the picker's copy of the file. */
  release(): void;
}

const PICKED_FOLDER = 'DocumentPicker';
const MADE_FOLDER = 'made';
/** Where the pickers copy files to, photos are shrunk, and iOS builds a multipart body. */
const COPY_FOLDERS = [PICKED_FOLDER, 'ImagePicker', 'ImageManipulator', 'uploads', MADE_FOLDER];

/** Deletes the copies that a kill kept from being released. For when the app starts. */
export function clearPickedFiles(): void {
  for (const name of COPY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Opens the system's file picker. Gives none if the user backs out. */
export async function pickFiles(type: string, { multiple = false } = {}): Promise<PickedFile[]> {
  // Android's picker would copy on the UI thread, which freezes the app.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory });
  return Promise.all(
    (assets ?? []).map(async (asset) =>
      copyToCacheDirectory
        ? toPicked(new File(asset.uri), asset.name, type)
        : copiedOnFirstUse(asset, type),
    ),
  );
}

function newCacheFile(folderName: string): File {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  return new File(folder, newId());
}

/**
 * A `content://` URI can be a pipe from a cloud drive, which cannot seek and may state no size or an
 * old one. So it is read once, as a stream, into a copy. A file that is refused by size never is.
 */
async function copiedOnFirstUse(asset: DocumentPickerAsset, type: string): Promise<PickedFile> {
  const file = newCacheFile(PICKED_FOLDER);
  let copying: Promise<PickedFile> | undefined;
  let size = asset.size ?? 0;
  // expo-file-system copies as many bytes as the descriptor's size, and a pipe's is 0.
  const copy = (): Promise<PickedFile> =>
    (copying ??= BlobUtil.fs.cp(asset.uri, pathOf(file)).then(
      () => {
        size = file.size;
        return toPicked(file, asset.name, type);
      },
      (error: unknown) => {
        if (file.exists) file.delete();
        throw error;
      },
    ));
  // If that fails, so does the first read, which is where callers expect it.
  if (size === 0) await copy().catch(() => undefined);
  return {
    name: asset.name,
    get size() {
      return size;
    },
    firstBytes: async (count) => (await copy()).firstBytes(count),
    upload: async (upload) => (await copy()).upload(upload),
    release: () => void copying?.then((copied) => copied.release()).catch(() => undefined),
  };
}

/** For what the app has made itself, to be sent as a picked file is. */
export function fileFromBytes(name: string, type: string, bytes: Uint8Array): PickedFile {
  const file = newCacheFile(MADE_FOLDER);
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
