import { NewerIndexError } from '@textbook/book-text';
import type { Material } from '@textbook/contract';
import { coalesce, selectRecord, type Account } from '@/data';
import { newId } from '@/platform/ids';
import type { BookStore } from './bookStore';
import { copies, packsOf, type BookCopy } from './copies';
import { keepCover } from './covers';
import { fetchIndex, fetchPack } from './fetchParts';

/** The result brings every copy's details, index and pictures up to date, without fetching a book. */
export function createRefresh(account: Account, store: BookStore): () => Promise<void> {
  const { local } = account;
  /** Their index was fetched but not recorded. Undoing that asks for a refresh, which must end. */
  const unrecorded = new WeakSet<Material>();
  const materialOf = (id: string): Material | undefined =>
    selectRecord(account.store.getState(), 'materials', id);

  /** Changes a copy, unless it was removed or replaced meanwhile. */
  async function amend(
    { materialId, fileName }: BookCopy,
    changes: Partial<BookCopy>,
  ): Promise<void> {
    const copy = local.get(copies, materialId);
    if (copy?.fileName !== fileName) return;
    const differs = Object.entries(changes).some(([key, to]) => copy[key as keyof BookCopy] !== to);
    if (!differs) return;
    // Only a new index is undone if it cannot be saved, since the saved copy needs the old one.
    const amended = { ...copy, ...changes };
    await (changes.indexName ? store.record(amended) : local.set(copies, materialId, amended));
  }

  async function refreshIndex(copy: BookCopy, material: Material): Promise<void> {
    const { indexVersion, processing } = material;
    if (indexVersion <= copy.indexVersion) return amend(copy, { processing });
    const indexName = newId();
    const release = store.hold({ indexName });
    await fetchIndex({ account, store, material, signal: account.signal }, indexName)
      .then((indexBytes) =>
        amend(copy, { indexName, indexBytes, indexVersion, processing }).catch(
          () => void unrecorded.add(material),
        ),
      )
      .catch((error: unknown) => {
        // The copy keeps the index that it has, until the app is updated.
        if (!(error instanceof NewerIndexError)) throw error;
        unrecorded.add(material);
      })
      .finally(release);
  }

  async function refreshPictures(copy: BookCopy): Promise<void> {
    const material = materialOf(copy.materialId);
    if (material?.sha256 !== copy.sha256) return;
    const { cover, packs: offered = [] } = material;
    // A server restored from a backup may have cut them again, under other keys.
    const changedAt = offered.findIndex(({ key }, at) => key !== copy.packs?.[at]?.key);
    let packs = copy.packs?.slice(0, changedAt) ?? [];
    for (const pack of changedAt < 0 ? [] : packsOf(copy.fileName, material).slice(changedAt)) {
      if (local.get(copies, copy.materialId)?.fileName !== copy.fileName) return;
      const release = store.hold({ packs: [pack] });
      try {
        await fetchPack({ account, store, material, signal: account.signal }, pack);
        packs = [...packs, pack];
        await amend(copy, { packs });
      } finally {
        await release();
      }
    }
    if (!cover) return;
    if (cover.small.key !== copy.cover?.small.key) await amend(copy, { cover });
    await keepCover(account, material.id, cover.small);
  }

  async function refreshCopy(copy: BookCopy): Promise<void> {
    const material = materialOf(copy.materialId);
    if (!material) return;
    const { title, subject, ownerId, sha256 } = material;
    await amend(copy, { title, subject, ownerId });
    if (sha256 === copy.sha256 && !unrecorded.has(material)) await refreshIndex(copy, material);
  }

  // Nobody asked for this, so a failure is quiet. The next change or connection tries again.
  const forEachCopy = (step: (copy: BookCopy) => Promise<void>): (() => Promise<void>) =>
    coalesce(async () => {
      for (const copy of Object.values(local.all(copies))) await step(copy).catch(() => undefined);
    });
  // Apart, so that no book's text waits for another's pictures.
  const [allCopies, allPictures] = [forEachCopy(refreshCopy), forEachCopy(refreshPictures)];
  return () => allCopies().then(allPictures);
}
