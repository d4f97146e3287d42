import { coalesce, selectRecord, type Account } from '@/data';
import { openBookFolder, type BookFolder } from '@/platform/bookFolder';
import { copies, packsOf, parts, type BookCopy } from './copies';
import { openIndexRows, type IndexRows } from './indexRows';
import { openPictures, type Pictures } from './pictures';

type Names = Partial<Pick<BookCopy, 'fileName' | 'indexName' | 'packs'>>;

/**
 * The files and indexes of one account. A name is used only once, and whatever no copy and no
 * unfinished download refers to is deleted. That one rule clears up after a failure, a cancel,
 * an update and a kill.
 */
export interface BookStore {
  files: BookFolder;
  indexes: IndexRows;
  pictures: Pictures;
  /** Keeps files and an index that nothing else may refer to, until the result is called. */
  hold(names: Names | undefined): () => Promise<void>;
  /** Saves a copy. The one that it replaces is kept until this one is on disk. */
  record(copy: BookCopy): Promise<void>;
  /** Deletes what nothing refers to. What it cannot delete now waits for the next time. */
  sweep(): Promise<void>;
  /** Forgets the copies whose files the system has deleted, so that they can be fetched again. */
  forgetLost(): Promise<void>;
}

export function openBookStore(account: Account): BookStore {
  const files = openBookFolder(account.key);
  const indexes = openIndexRows(account);
  const held = new Set<Names>();
  const allCopies = (): BookCopy[] => Object.values(account.local.all(copies));

  /** A book's file, and the packs that are still to be fetched for it. */
  const growing = (): Names[] =>
    [copies, parts].flatMap((kind) =>
      Object.entries(account.local.all<Pick<BookCopy, 'fileName' | 'sha256'>>(kind)).map(
        ([id, { fileName, sha256 }]) => {
          const material = selectRecord(account.store.getState(), 'materials', id);
          return {
            fileName,
            packs: material?.sha256 === sha256 ? packsOf(fileName, material) : [],
          };
        },
      ),
    );

  async function sweepStorage(storage: BookFolder | IndexRows): Promise<void> {
    const names = await storage.list();
    // After a sign-out, new names may belong to the same account's next sign-in.
    if (account.signal.aborted) return;
    const wanted = [...allCopies(), ...growing(), ...held].flatMap((one) => [
      one.fileName,
      one.indexName,
      ...(one.packs ?? []).map(({ fileName }) => fileName),
    ]);
    const strays = names.filter((name) => !wanted.includes(name));
    await Promise.allSettled(strays.map((name) => storage.remove(name)));
  }

  const sweep = coalesce(async () => {
    if (!account.signal.aborted) await Promise.allSettled([files, indexes].map(sweepStorage));
  });

  const hold: BookStore['hold'] = (names) => {
    const own = { ...names };
    held.add(own);
    return () => {
      held.delete(own);
      return sweep();
    };
  };

  return {
    files,
    indexes,
    pictures: openPictures(files),
    sweep,
    hold,
    async record(copy) {
      const before = account.local.get(copies, copy.materialId);
      const release = hold(before);
      try {
        await account.local.set(copies, copy.materialId, copy);
      } catch (error) {
        await account.local.set(copies, copy.materialId, before).catch(() => undefined);
        throw error;
      } finally {
        await release();
      }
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
