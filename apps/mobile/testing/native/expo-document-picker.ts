import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

const next: { name: string; content: Uint8Array | string }[] = [];

/** Adds to what the user will choose. Without it they back out of the picker. */
export function willPick(name: string, content: Uint8Array | string) {
  next.push({ name, content });
}

export async function getDocumentAsync({ multiple = false } = {}) {
  const chosen = next.splice(0).slice(multiple ? 0 : -1);
  if (chosen.length === 0) return { canceled: true, assets: null };
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const assets = chosen.map(({ name, content }) => {
    const copy = new File(folder, `${randomUUID()}.pdf`);
    copy.write(content);
    return { name, uri: copy.uri };
  });
  return { canceled: false, assets };
}
