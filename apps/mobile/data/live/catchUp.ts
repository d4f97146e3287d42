import type { Reply } from '@textbook/contract';
import { saveSyncPoint } from '../database/accountRows';
import type { Database } from '../database/database';
import type { Replica } from '../records/replica';
import { coalesce } from '../serial';
import { syncChanged, type AccountStore } from '../store';

interface Options {
  database: Database;
  account: string;
  store: AccountStore;
  replica: Replica;
  deviceTime(): number;
  fetchPage(query: { since?: string; cursor?: string }): Promise<Reply<'getChanges'>>;
}

/** Fetches what changed. `since` moves only after the last page, so a kill just repeats some. */
export function createCatchUp(options: Options): () => Promise<void> {
  const { database, account, store, replica, deviceTime, fetchPage } = options;
  return coalesce(async () => {
    const from = store.getState().sync.since ?? undefined;
    let cursor: string | undefined;
    for (;;) {
      const { since, next, now, epoch, ...changes } = await fetchPage({ since: from, cursor });
      const point = { since, syncedAt: now, clockOffset: Date.parse(now) - deviceTime() };
      await replica.keep(changes);
      if (next === null) {
        await saveSyncPoint(database, account, point);
        store.dispatch(syncChanged(point));
        return;
      }
      cursor = next;
    }
  });
}
