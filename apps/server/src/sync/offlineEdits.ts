import {
  joinEdits,
  mergeEdit,
  withTimesUpTo,
  type Dated,
  type OfflineCollection,
} from '@textbook/contract';
import type { Write } from '../db/writer';

type Edit<Item> = Partial<Item> & Dated;

/**
 * A record after edits that may have waited offline: `held` itself if they win nothing. A clock that
 * ran ahead, the device's or the server's own, must not win for ever, so no time counts past now.
 */
export function applyEdits<Item extends Dated>(
  { now }: Write,
  collection: OfflineCollection,
  held: Item | undefined,
  [first, ...rest]: [Edit<Item>, ...Edit<Item>[]],
): Item {
  // Among themselves they keep their order, even if all their times are then cut to the same.
  const edit = rest.reduce<Item>(
    (earlier, next) => joinEdits(collection, earlier, next),
    joinEdits(collection, undefined, first),
  );
  const rival = held && withTimesUpTo(held, now, '');
  const merged = mergeEdit(collection, rival, withTimesUpTo(edit, now));
  return held && merged === rival ? held : merged;
}
