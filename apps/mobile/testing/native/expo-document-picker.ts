import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

interface Choice {
  name: string;
  content: Uint8Array | string;
  /** What Android's provider states. A cloud drive may state none, or an old one. */
  size?: number | null;
}

const next: Choice[] = [];

/** What each `content://` URI streams. Only react-native-blob-util's stand-in can read one. */
export const providedContent = new Map<string, Choice['content']>();

/** Adds to what the user will choose. Without it they back out of the picker. */
export function willPick(name: string, content: Choice['content'], size?: Choice['size']) {
  next.push({ name, content, size });
}

function provided({ name, content, size = Buffer.byteLength(content) }: Choice) {
  const uri = `content://provider/document/${randomUUID()}`;
  providedContent.set(uri, content);
  return { name, uri, size };
}

function copied({ name, content }: Choice) {
  if (Platform.OS === 'android') throw new Error('The copy is made on the UI thread');
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const copy = new File(folder, `${randomUUID()}.pdf`);
  copy.write(content);
  return { name, uri: copy.uri, size: copy.size };
}

export async function getDocumentAsync({ multiple = false, copyToCacheDirectory = true } = {}) {
  const chosen = next.splice(0).slice(multiple ? 0 : -1);
  if (chosen.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: chosen.map(copyToCacheDirectory ? copied : provided) };
}
