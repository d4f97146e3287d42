import {
  changes as changesSchema,
  routes,
  type Changes,
  type Route,
  type RouteName,
} from '@textbook/contract';
import { applyWrites, merge, removalsOf, type Tables, type Tombstones } from '@textbook/replica';
import pLimit from 'p-limit';
import { saveSyncPoint, type SyncPoint } from '../database/accountRows';
import type { Database } from '../database/database';
import { recordsWritten, syncChanged, type AccountStore } from '../store';
import { createBacklog, type Step } from './backlog';
import { loadMessages, storeWrites } from './recordRows';

/** The one path for server records, whether from a reply, a frame or a catch-up. */
export interface Replica {
  apply(changes: Changes): Promise<void>;
  /** Applies the records in a route's reply. Says whether the route gives any. */
  applyReply(name: RouteName, reply: unknown): Promise<boolean>;
  /** Brings into the store what a start left of this thread on disk. */
  loadThread(threadId: string): Promise<void>;
  /** Hears of each batch once it is stored. A record may be in more than one. */
  onChanges(listener: (changes: Changes) => void): () => void;
}

interface Page {
  changes?: Changes;
  /** How far the device has got once these are stored. */
  point?(before: SyncPoint): Partial<SyncPoint>;
  /** Whether these replace held records of the same stamp, which may lack newer fields. */
  replaceEqual?: boolean;
  /** Earlier tables, whose records go unless they have changed since or come again. */
  outdated?: Tables;
}

export interface RunningReplica extends Replica {
  applyPage(page: Page): Promise<void>;
}

export function createReplica(
  database: Database,
  account: string,
  store: AccountStore,
): RunningReplica {
  const serial = pLimit(1);
  const save = createBacklog(database);
  const tombstones: Tombstones = new Map();
  const listeners = new Set<(changes: Changes) => void>();

  async function loadThreads(threadIds: Iterable<string>): Promise<void> {
    const partly = store.getState().sync.partlyLoadedThreads;
    const wanted = [...new Set(threadIds)].filter((id) => partly.has(id));
    if (wanted.length === 0) return;
    store.dispatch(recordsWritten(await loadMessages(database, account, wanted)));
    const partlyLoadedThreads = new Set(partly);
    for (const id of wanted) partlyLoadedThreads.delete(id);
    store.dispatch(syncChanged({ partlyLoadedThreads }));
  }

  const applyPage: RunningReplica['applyPage'] = ({ changes = {}, outdated, ...page }) =>
    serial(async () => {
      const point = page.point?.(store.getState().sync);
      if (point?.since === null) {
        // A restored server has taken back some deletions, and may lack any message.
        tombstones.clear();
        await loadThreads(store.getState().sync.partlyLoadedThreads);
      }
      // A merge must see all that it could replace or delete.
      const { threads = [], messages = [] } = changes;
      await loadThreads([
        ...threads.map(({ id }) => id),
        ...messages.map(({ threadId }) => threadId),
      ]);

      const { records, sync } = store.getState();
      const removals = outdated ? removalsOf(records, outdated) : [];
      const writes = merge(applyWrites(records, removals), tombstones, changes, page);
      const batches = [removals, writes].filter(({ length }) => length > 0);
      const steps = batches.map(
        (batch): Step =>
          (tx) =>
            storeWrites(tx, account, batch),
      );
      if (point) steps.push((tx) => saveSyncPoint(tx, account, { ...sync, ...point }));

      const diskFull = !(await save(steps));
      if (batches.length > 0) store.dispatch(recordsWritten(batches.flat()));
      if (point || diskFull !== sync.diskFull) store.dispatch(syncChanged({ ...point, diskFull }));
      for (const listener of listeners) listener(changes);
    });

  const apply: Replica['apply'] = (changes) => applyPage({ changes });

  return {
    apply,
    applyPage,
    async applyReply(name, reply) {
      const { collection }: Route = routes[name];
      if (!collection) return false;
      const { items = [reply] } = reply as { items?: unknown[] };
      // Parsing drops what only replies carry, such as a post's comment count, which would go stale.
      await apply(changesSchema.parse({ [collection]: items }));
      return true;
    },
    loadThread: (threadId) => serial(() => loadThreads([threadId])),
    onChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
