import { NewerIndexError } from '@textbook/book-text';
import type { Material } from '@textbook/contract';
import { coalesce, selectRecord, useAccount, type Account } from '@/data';
import { newId } from '@/platform/ids';
import { keepingAwake } from '@/platform/keepAwake';
import { awaitText } from './awaitText';
import { openBookStore, type BookStore } from './bookStore';
import {
  attempts,
  copies,
  downloadBytes,
  stateOf,
  unfinished,
  type Attempt,
  type BookCopy,
  type PackCopy,
} from './copies';
import { keepCover } from './covers';
import { failureOf, fetchFile, fetchIndex, fetchPack, isTransient, type Job } from './fetchParts';

export interface Downloads {
  store: BookStore;
  /** Downloads a material, or its update. It never rejects: a failure becomes the item's state. */
  start(materialId: string): Promise<void>;
  /**
   * For each new connection. Starts again what a kill or a sign-out cut short, but only once: it
   * may be what crashed. Also tries again the updates that failed for want of a server.
   */
  resume(): void;
  cancel(materialId: string): void;
  /** Annotations stay. */
  remove(materialIds: string[]): Promise<void>;
  /** Brings every copy's details, index and pictures up to date, without fetching a book. */
  refresh(): Promise<void>;
}

const toFetch = (packs: Material['packs'] = []): PackCopy[] =>
  packs.map((pack) => ({ ...pack, fileName: `${newId()}.pictures` }));

function createDownloads(account: Account): Downloads {
  const { local } = account;
  const store = openBookStore(account);
  const running = new Map<string, AbortController>();
  /** Their index was fetched but not recorded. Undoing that asks for a refresh, which must end. */
  const unrecorded = new WeakSet<Material>();
  const materialOf = (id: string): Material | undefined =>
    selectRecord(account.store.getState(), 'materials', id);
  const show = (id: string, attempt?: Attempt): void => void local.set(attempts, id, attempt);
  // If this cannot be saved, the download goes on all the same.
  const note = (id: string, value?: true): void =>
    void local.set(unfinished, id, value).catch(() => undefined);

  /** The copy that it replaces is kept until this one is on disk. */
  async function record(copy: BookCopy): Promise<void> {
    const before = local.get(copies, copy.materialId);
    const release = store.hold(before);
    try {
      await local.set(copies, copy.materialId, copy);
    } catch (error) {
      await local.set(copies, copy.materialId, before).catch(() => undefined);
      throw error;
    } finally {
      await release();
    }
  }

  async function download(job: Job): Promise<void> {
    const { id, title, subject, createdAt, version, indexVersion } = job.material;
    const { processing, pageCount, sizeBytes, sha256, ownerId, cover } = job.material;
    const names = {
      fileName: `${newId()}.pdf`,
      indexName: newId(),
      packs: toFetch(job.material.packs),
    };
    const release = store.hold(names);
    const total = downloadBytes(job.material);
    let [shown, fetched] = [0, 0];
    const report = (bytes: number): void => {
      const progress = Math.min(99, Math.floor((100 * (fetched + bytes)) / total)) / 100;
      if (progress > shown && !job.signal.aborted) show(id, { progress: (shown = progress) });
    };
    try {
      await fetchFile(job, names.fileName, report);
      fetched = sizeBytes;
      for (const pack of names.packs) {
        await fetchPack(job, pack, report);
        fetched += pack.bytes;
      }
      const indexBytes = await fetchIndex(job, names.indexName);
      if (job.signal.aborted) return;
      const details = { title, subject, createdAt, version, indexVersion, processing, pageCount };
      await record({
        materialId: id,
        ...details,
        ...names,
        sizeBytes,
        sha256,
        ownerId,
        cover,
        indexBytes,
      });
    } finally {
      await release();
    }
    await awaitText(account, id);
  }

  async function run(id: string, { resumable }: { resumable: boolean }): Promise<void> {
    const material = materialOf(id);
    if (!material || running.has(id)) return;
    const controller = new AbortController();
    running.set(id, controller);
    note(id, resumable || undefined);
    show(id, { progress: 0 });
    const failure = await keepingAwake(
      download({ account, store, material, signal: controller.signal }),
    ).then(() => undefined, failureOf);
    // The device's record is behind, and a retry with it would fail the same way.
    if (failure === 'notFound' || failure === 'versionChanged') {
      await account.catchUp().catch(() => undefined);
    }
    if (controller.signal.aborted) return;
    running.delete(id);
    note(id);
    show(id, failure && { failure });
  }

  function resume(): void {
    for (const id of Object.keys(local.all(unfinished))) {
      const state = stateOf(materialOf(id), local.get(copies, id), undefined);
      if (materialOf(id) && state !== 'downloaded') void run(id, { resumable: false });
      else note(id);
    }
    for (const [id, { failure }] of Object.entries(local.all(attempts))) {
      if (local.get(copies, id) && isTransient(failure)) void start(id);
    }
  }

  function cancel(id: string): void {
    running.get(id)?.abort();
    running.delete(id);
    note(id);
    show(id, undefined);
  }

  async function remove(ids: string[]): Promise<void> {
    for (const id of ids) {
      cancel(id);
      const copy = local.get(copies, id);
      // The file goes first, since on a full disk the database cannot even record a deletion.
      if (copy) await store.files.remove(copy.fileName);
      await local.set(copies, id, undefined);
    }
    await store.sweep();
  }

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
    await (changes.indexName ? record(amended) : local.set(copies, materialId, amended));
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
    for (const pack of changedAt < 0 ? [] : toFetch(offered.slice(changedAt))) {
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
  const refresh = (): Promise<void> => allCopies().then(allPictures);

  account.signal.addEventListener('abort', () => running.forEach((each) => each.abort()));
  const start = (id: string): Promise<void> => run(id, { resumable: true });
  return { store, start, resume, cancel, remove, refresh };
}

const byAccount = new WeakMap<Account, Downloads>();

export function downloadsOf(account: Account): Downloads {
  const downloads = byAccount.get(account) ?? createDownloads(account);
  byAccount.set(account, downloads);
  return downloads;
}

/** Downloads go on when the screen that started them closes. */
export const useDownloads = (): Downloads => downloadsOf(useAccount());
