import { coalesce, type Account } from '@/data';
import { openBookFolder, type BookFolder } from '@/platform/bookFolder';
import { copies, type BookCopy } from './copies';
import { openIndexRows, type IndexRows } from './indexRows';

/**
 * The files and indexes of one account. A name is used only once, and whatever no copy refers to
 * is deleted. That one rule clears up after a failure, a cancel, an update and a kill.
 */
export interface BookStore {
  files: BookFolder;
  indexes: IndexRows;
  /** Keeps a file and an index that no copy may refer to, until the result is called. */
  hold(parts: Partial<Pick<BookCopy, 'fileName' | 'indexName'>> | undefined): () => Promise<void>;
  /** Deletes what nothing refers to. What it cannot delete now waits for the next time. */
  sweep(): Promise<void>;
  /** Forgets the copies whose files the system has deleted, so that they can be fetched again. */
  forgetLost(): Promise<void>;
}

export function openBookStore(account: Account): BookStore {
  const files = openBookFolder(account.key);
  const indexes = openIndexRows(account);
  const held = new Set<Partial<BookCopy>>();
  const allCopies = (): BookCopy[] => Object.values(account.local.all(copies));

  async function sweepStorage(storage: BookFolder | IndexRows): Promise<void> {
    const names = await storage.list();
    // After a sign-out, new names may belong to the same account's next sign-in.
    if (account.signal.aborted) return;
    const wanted = [...allCopies(), ...held].flatMap((one) => [one.fileName, one.indexName]);
    const strays = names.filter((name) => !wanted.includes(name));
    await Promise.allSettled(strays.map((name) => storage.remove(name)));
  }

  const sweep = coalesce(async () => {
    await Promise.allSettled([files, indexes].map(sweepStorage));
  });

  return {
    files,
    indexes,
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
      for (const { materialId, fileName } of recorded) {
        const unchanged = account.local.get(copies, materialId)?.fileName === fileName;
        if (unchanged && !present.has(fileName)) {
          await account.local.set(copies, materialId, undefined);
        }
      }
    },
  };
}
