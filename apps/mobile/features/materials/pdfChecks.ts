import { firstCharacters, maxLength, maxUploadBytes } from '@textbook/contract';
import type { PickedFile } from '@/platform/pickFile';

/** PDF readers allow this much before the signature, and some scanners and mailers use it. */
const HEADER_BYTES = 1024;
const SIGNATURE = '%PDF-';

/** Why the server would refuse a file, as far as the device can tell. Its name is not trusted. */
export async function refusalOf(
  file: Pick<PickedFile, 'size' | 'firstBytes'>,
): Promise<'notPdf' | 'fileTooLarge' | null> {
  const header = String.fromCharCode(...(await file.firstBytes(HEADER_BYTES + SIGNATURE.length)));
  if (!header.includes(SIGNATURE)) return 'notPdf';
  return file.size > maxUploadBytes ? 'fileTooLarge' : null;
}

/** `Cell_biology.PDF` gives `Cell biology`. */
export function titleFrom(fileName: string): string {
  const words = fileName.replace(/\.pdf$/i, '').replace(/[_\s]+/g, ' ');
  return firstCharacters(words.trim() || fileName, maxLength.materialTitle);
}
