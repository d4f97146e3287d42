import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

let next: { name: string; content: Uint8Array | string } | undefined;

/** Sets what the user will choose. Without it they back out of the picker. */
export function willPick(name: string, content: Uint8Array | string) {
  next = { name, content };
}

export async function getDocumentAsync() {
  if (!next) return { canceled: true, assets: null };
  const { name, content } = next;
  next = undefined;
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const copy = new File(folder, `${randomUUID()}.pdf`);
  copy.write(content);
  return { canceled: false, assets: [{ name, uri: copy.uri }] };
}
