import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile';

/** A browser reads the file where it is, and makes no copy. */
export function clearPickedFiles(): void {}

export async function pickFile(mimeType: string): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeType, base64: false });
  if (!assets?.[0]?.file) return null;
  const { file, uri } = assets[0];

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
    release: () => URL.revokeObjectURL(uri),
  };
}
