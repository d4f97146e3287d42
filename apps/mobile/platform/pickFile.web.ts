import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile';

/** A browser reads the file where it is, and makes no copy. */
export function clearPickedFiles(): void {}

export async function pickFiles(type: string, { multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => {
    URL.revokeObjectURL(uri);
    return file ? toPicked(file) : [];
  });
}

export function fileFromBytes(name: string, type: string, bytes: Uint8Array): PickedFile {
  return toPicked(new File([bytes as Uint8Array<ArrayBuffer>], name, { type }));
}

function toPicked(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    firstBytes: async (count) => new Uint8Array(await file.slice(0, count).arrayBuffer()),
    async upload({ fields, onProgress, ...request }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', file);
      const { status, data } = await axios.request<string>({
        ...request,
        data: form,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return { status, body: data };
    },
    release: () => undefined,
  };
}
