import type { Block } from '@textbook/book-text';
import { useEffect, useState } from 'react';
import { useLocal } from '@/data';
import { copies } from './copies';
import { useDownloads } from './downloads';

export type BlockPicture =
  /** Being read from the disk, which takes a moment. */
  | { status: 'loading' }
  /** Not on this device, as yet or for good. Say so, and offer the page. */
  | { status: 'missing' }
  /** For an `Image`. It shows exactly the block's rectangle, on white paper. */
  | { status: 'ready'; uri: string };

const LOADING: BlockPicture = { status: 'loading' };
const MISSING: BlockPicture = { status: 'missing' };

/** A `picture` block of a downloaded book, without a connection. One that arrives later shows then. */
export function useBlockPicture(
  materialId: string,
  page: number,
  { rect: { x, y, w, h } }: Pick<Block, 'rect'>,
): BlockPicture {
  const { store } = useDownloads();
  const pack = useLocal(copies, materialId)?.packs?.find(({ lastPage }) => lastPage >= page);
  const place = [pack?.fileName, page, x, y, w, h].join();
  const [read, setRead] = useState<{ place: string; picture: BlockPicture }>();

  useEffect(() => {
    if (!pack) return;
    let wanted = true;
    void store.pictures
      .read(pack, page, { x, y, w, h })
      .catch(() => undefined)
      .then(
        (uri) => wanted && setRead({ place, picture: uri ? { status: 'ready', uri } : MISSING }),
      );
    return () => {
      wanted = false;
    };
  }, [store, pack, place, page, x, y, w, h]);

  if (!pack) return MISSING;
  return read?.place === place ? read.picture : LOADING;
}
