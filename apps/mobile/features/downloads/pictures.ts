import { openPack, type PicturePack, type Rect } from '@textbook/book-text';
import { fromByteArray } from 'base64-js';
import type { BookFolder } from '@/platform/bookFolder';
import { readBytes } from '@/platform/readBytes';
import type { PackCopy } from './copies';

export const webpUri = (image: Uint8Array): string =>
  `data:image/webp;base64,${fromByteArray(image)}`;

/** The pictures in the packs of one account's books. */
export interface Pictures {
  /** Rejects if the file is not a whole pack. */
  check(pack: PackCopy): Promise<void>;
  /** A URI, or nothing if the pack has no picture for that place. */
  read(pack: PackCopy, page: number, rect: Rect): Promise<string | undefined>;
}

export function openPictures(files: BookFolder): Pictures {
  const opened = new WeakMap<PackCopy, Promise<PicturePack>>();

  async function open({ fileName, bytes }: PackCopy): Promise<PicturePack> {
    const file = await files.open(fileName);
    return openPack((start, end) => readBytes(file, start, end), bytes);
  }

  return {
    check: async (pack) => void (await open(pack)),
    async read(pack, page, rect) {
      const opening = opened.get(pack) ?? open(pack);
      opened.set(pack, opening);
      opening.catch(() => opened.delete(pack));
      const image = await (await opening)(page, rect);
      return image && webpUri(image);
    },
  };
}
