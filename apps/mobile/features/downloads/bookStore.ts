import { coalesce, type Account } from '@/data';
import { openBookFolder, type BookFolder } from '@/platform/bookFolder';
import { copies, type BookCopy } from './copies';
import { openIndexRows, type IndexRows } from './indexRows';
import { openPictures, type Pictures } from './pictures';

type Parts = Partial<Pick<BookCopy, 'fileName' | 'indexName' | 'packs'>>;

/**
 * The files and indexes of one account. A name is used only once, and whatever no copy refers to
 * is deleted. That one rule clears up after a failure, a cancel, an update and a kill.
 */
export interface BookStore {
  files: BookFolder;
  indexes: IndexRows;
  pictures: Pictures;
  /** Keeps the parts of a book that no copy may refer to, until the result is called. */
  hold(parts: Parts | undefined): () => Promise<void>;
  /** Deletes what nothing refers to. What it cannot delete now waits for the next time. */
  sweep(): Promise<void>;
  /** Forgets the copies whose files the system has deleted, so that they can be fetched again. */
  forgetLost(): Promise<void>;
}

export function openBookStore(account: Account): BookStore {
  const files = openBookFolder(account.key);
  const indexes = openIndexRows(account);
  const held = new Set<Parts>();
  const allCopies = (): BookCopy[] => Object.values(account.local.all(copies));

  async function sweepStorage(storage: BookFolder | IndexRows): Promise<void> {
    const names = await storage.list();
    // After a sign-out, new names may belong to the same account's next sign-in.
    if (account.signal.aborted) return;
    const wanted = [...allCopies(), ...held].flatMap((one) => [
      one.fileName,
      one.indexName,
      ...(one.packs ?? []).map(({ fileName }) => fileName),
    ]);
    const strays = names.filter((name) => !wanted.includes(name));
    await Promise.allSettled(strays.map((name) => storage.remove(name)));
  }

  const sweep = coalesce(async () => {
    await Promise.allSettled([files, indexes].map(sweepStorage));
  });

  return {
    files,
    indexes,
    pictures: openPictures(files),
    sweep,
    hold(parts) {
      const hold = { ...parts };
      held.add(hold);
      return () => {
        held.delete(hold);
        return sweep();
      };
    },
    async forgetLost() {
      const recorded = allCopies();
      const present = new Set(await files.list());
      for (const { materialId, fileName, packs = [] } of recorded) {
        const copy = account.local.get(copies, materialId);
        if (copy?.fileName !== fileName) continue;
        if (!present.has(fileName)) await account.local.set(copies, materialId, undefined);
        else if (packs.some((pack) => !present.has(pack.fileName)))
          await account.local.set(copies, materialId, { ...copy, packs: [] });
      }
    },
  };
}
