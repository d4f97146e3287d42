import type { Material } from '@textbook/contract';
import { backoff, selectRecord, useAccount, type Account } from '@/data';
import { newId } from '@/platform/ids';
import { keepingAwake } from '@/platform/keepAwake';
import { awaitText } from './awaitText';
import { openBookStore, type BookStore } from './bookStore';
import {
  attempts,
  copies,
  parts,
  type Attempt,
  type DownloadFailure,
  type Part,
  type Progress,
} from './copies';
import { downloadBook } from './downloadBook';
import { failureOf, isInterruption, isTransient } from './fetchParts';
import { createRefresh } from './refresh';

/** A download that has gained nothing for this long fails at its next interruption. */
const MAX_WAIT_MS = 7 * 24 * 60 * 60 * 1000;
/** After so many, storing the book is taken to be what crashes the app. */
const MAX_KILLS = 3;

export interface Downloads {
  store: BookStore;
  /**
   * Downloads a material or its update, or has a waiting download try now. It never rejects: a
   * failure becomes the item's state.
   */
  start(materialId: string): Promise<void>;
  /**
   * For the app's start and each new connection, once the materials are known. Continues every
   * unfinished download, and tries again the updates that failed for want of a server.
   */
  resume(link: { connected: boolean }): void;
  cancel(materialId: string): void;
  /** Also cancels their downloads. Annotations stay. */
  remove(materialIds: string[]): Promise<void>;
  /** Brings every copy's details, index and pictures up to date, without fetching a book. */
  refresh(): Promise<void>;
}

interface Run {
  controller: AbortController;
  shown: Progress;
  /** Ends the pause between two tries. */
  wake?: () => void;
}

function createDownloads(account: Account): Downloads {
  const { local } = account;
  const store = openBookStore(account);
  const running = new Map<string, Run>();
  const materialOf = (id: string): Material | undefined =>
    selectRecord(account.store.getState(), 'materials', id);
  const show = (id: string, attempt?: Attempt): void => void local.set(attempts, id, attempt);
  // If this cannot be saved, the download goes on all the same.
  const savePart = (id: string, part?: Part): Promise<void> =>
    local.set(parts, id, part).catch(() => undefined);

  /** Forgets a part, and deletes its files unless they have become a copy's. */
  async function dropPart(id: string): Promise<void> {
    const saved = await local.set(parts, id, undefined).then(
      () => true,
      () => false,
    );
    await store.sweep();
    // A full disk has room only now. Left unsaved, the download would come back at every start.
    if (!saved && !local.get(parts, id)) await savePart(id);
  }

  /** The part to continue. That of a version which has been replaced is given up. */
  function partFor({ id, sha256 }: Material): Part {
    const saved = local.get(parts, id);
    if (saved?.sha256 === sha256) return saved;
    const part = { fileName: `${newId()}.pdf`, sha256, activeAt: Date.now(), kills: 0 };
    void savePart(id, part).then(store.sweep);
    return part;
  }

  /** Gives why it did not finish, and whether it gained anything. */
  async function tryOnce(
    run: Run,
    material: Material,
  ): Promise<{ failure: DownloadFailure | undefined; gained: boolean }> {
    const { id } = material;
    const { signal } = run.controller;
    const part = partFor(material);
    if (part.kills >= MAX_KILLS) return { failure: 'diskFailed', gained: false };
    const note = async (changes: Partial<Part>): Promise<void> => {
      if (!signal.aborted) await savePart(id, { ...part, ...changes });
    };
    let before: number | undefined;
    let gained = false;

    function onProgress(bytes: number, total: number): void {
      gained = bytes > (before ??= bytes);
      const { shown } = run;
      const progress = Math.min(99, Math.floor((100 * bytes) / total)) / 100;
      const interruption = gained ? undefined : shown.interruption;
      run.shown = { progress, bytes, interruption };
      const changed = progress !== shown.progress || interruption !== shown.interruption;
      if (changed && !signal.aborted) show(id, run.shown);
    }

    const download = downloadBook({ account, store, material, signal }, part.fileName, {
      onProgress,
      onWhole: () => note({ kills: part.kills + 1 }),
      onReadable: () => void note({ kills: 0 }),
    });
    const failure = await keepingAwake(download).then(() => undefined, failureOf);
    if (isInterruption(failure))
      await note({ kills: 0, activeAt: gained ? Date.now() : part.activeAt });
    return { failure, gained };
  }

  function pause(run: Run, milliseconds: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, milliseconds);
      run.wake = () => resolve(clearTimeout(timer));
    });
  }

  /** Tries until the book is here, the run is cancelled, or it fails for good. */
  async function persist(
    id: string,
    run: Run,
    asked: boolean,
  ): Promise<DownloadFailure | undefined> {
    const { signal } = run.controller;
    for (let tries = 1; !signal.aborted; tries++) {
      const material = materialOf(id);
      if (!material) return 'notFound';
      const { failure, gained } = await tryOnce(run, material);
      if (signal.aborted) return;
      if (failure === 'notFound' || failure === 'versionChanged') {
        // The device's record is behind, and another try with it would end the same way.
        await account.catchUp().catch(() => undefined);
        if (materialOf(id)?.fileKey !== material.fileKey) continue;
      }
      if (!isInterruption(failure)) return failure;
      // With nothing to keep, whoever has just asked is told that it failed.
      if (asked && run.shown.bytes === 0) return failure;
      if (Date.now() - partFor(material).activeAt > MAX_WAIT_MS) return failure;
      show(id, (run.shown = { ...run.shown, interruption: failure }));
      if (gained) tries = 1;
      await pause(run, backoff(tries));
    }
  }

  async function download(id: string, { asked }: { asked: boolean }): Promise<void> {
    const waiting = running.get(id);
    if (waiting) {
      show(id, (waiting.shown = { ...waiting.shown, interruption: undefined }));
      return waiting.wake?.();
    }
    if (!materialOf(id)) return;
    const run: Run = { controller: new AbortController(), shown: { progress: 0, bytes: 0 } };
    const { signal } = run.controller;
    running.set(id, run);
    show(id, run.shown);
    const failure = await persist(id, run, asked);
    if (signal.aborted) return;
    await dropPart(id);
    if (!failure && !signal.aborted) {
      // Its bytes now count as the copy's.
      show(id, (run.shown = { progress: run.shown.progress, bytes: 0 }));
      await awaitText(account, id);
    }
    if (signal.aborted) return;
    running.delete(id);
    show(id, failure && { failure });
  }

  function stop({ controller, wake }: Run): void {
    controller.abort();
    wake?.();
  }

  function cancel(id: string): void {
    const run = running.get(id);
    if (run) stop(run);
    running.delete(id);
    show(id, undefined);
    void dropPart(id);
  }

  function resume({ connected }: { connected: boolean }): void {
    for (const [id, { fileName }] of Object.entries(local.all(parts))) {
      // A kill can come between recording the copy and forgetting its part.
      const finished = local.get(copies, id)?.fileName === fileName;
      if (running.has(id) && !connected) continue;
      if (running.has(id) || (materialOf(id) && !finished)) void download(id, { asked: false });
      else cancel(id);
    }
    if (!connected) return;
    for (const [id, { failure }] of Object.entries(local.all(attempts))) {
      if (local.get(copies, id) && isTransient(failure)) void start(id);
    }
  }

  async function remove(ids: string[]): Promise<void> {
    for (const id of ids) {
      const files = [local.get(copies, id), local.get(parts, id)];
      cancel(id);
      // The files go first, since on a full disk the database cannot even record a deletion.
      for (const file of files) if (file) await store.files.remove(file.fileName);
      await local.set(copies, id, undefined);
    }
    await store.sweep();
  }

  account.signal.addEventListener('abort', () => running.forEach(stop));
  const start = (id: string): Promise<void> => download(id, { asked: true });
  return { store, start, resume, cancel, remove, refresh: createRefresh(account, store) };
}

const byAccount = new WeakMap<Account, Downloads>();

export function downloadsOf(account: Account): Downloads {
  const downloads = byAccount.get(account) ?? createDownloads(account);
  byAccount.set(account, downloads);
  return downloads;
}

/** Downloads go on when the screen that started them closes. */
export const useDownloads = (): Downloads => downloadsOf(useAccount());
