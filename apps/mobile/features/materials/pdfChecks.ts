import { firstCharacters, maxLength, maxUploadBytes } from '@textbook/contract';
import type { PickedFile } from '@/platform/pickFile';

/** PDF readers allow this much before the signature, and some scanners and mailers use it. */
const HEADER_BYTES = 1024;
const SIGNATURE = '%PDF-';
const OTHER_KIND = /\.(?!pdf$)[a-z]\w{1,3}$/i;

/** Why the server would refuse a file, as far as the device can tell. No name gets one accepted. */
export async function refusalOf(
  file: Pick<PickedFile, 'name' | 'size' | 'firstBytes'>,
): Promise<'notPdf' | 'fileTooLarge' | null> {
  // Unread, since on Android reading begins with a copy.
  if (file.size > maxUploadBytes) return OTHER_KIND.test(file.name) ? 'notPdf' : 'fileTooLarge';
  const header = String.fromCharCode(...(await file.firstBytes(HEADER_BYTES + SIGNATURE.length)));
  if (!header.includes(SIGNATURE)) return 'notPdf';
  // Reading has put right a size that a cloud drive misstated.
  return file.size > maxUploadBytes ? 'fileTooLarge' : null;
}

/** `Cell_biology.PDF` gives `Cell biology`. */
export function titleFrom(fileName: string): string {
  const name = fileName.replace(/\.pdf$/i, '');
  // Hyphens stand for spaces in "cell-biology-notes", but not in "X-rays" or "2027-01-04".
  const isSlug = /^[^\s\d_-]+(-[^\s\d_-]+){2,}$/.test(name);
  const words = name.replace(isSlug ? /-/g : /[_\s]+/g, ' ');
  return firstCharacters(words.trim() || fileName, maxLength.materialTitle);
}
