import type { Reply } from '@textbook/contract';
import type { RunningReplica } from '../records/replica';
import { coalesce } from '../coalesce';
import type { AccountStore } from '../store';

interface Options {
  store: AccountStore;
  applyPage: RunningReplica['applyPage'];
  deviceTime(): number;
  fetchPage(query: { since?: string; cursor?: string }): Promise<Reply<'getChanges'>>;
  /** The server has gone back to a backup, and the records held are about to be replaced. */
  onRestored(): Promise<void>;
}

/** Fetches what changed. `since` moves only after the last page, so a kill just repeats some. */
export function createCatchUp(options: Options): () => Promise<void> {
  const { store, applyPage, deviceTime, fetchPage, onRestored } = options;

  async function catchUp(): Promise<void> {
    const { records, sync } = store.getState();
    let cursor: string | undefined;
    do {
      const page = await fetchPage({ since: sync.since ?? undefined, cursor });
      const { epoch, since, next, now, ...changes } = page;
      if (epoch !== (store.getState().sync.epoch ?? epoch)) {
        await onRestored();
        await applyPage({ point: { epoch, since: null } });
        return catchUp();
      }
      const clockOffset = Date.parse(now) - deviceTime();
      await applyPage({
        changes,
        point: { epoch, clockOffset, ...(next === null && { since, syncedAt: now }) },
        // A fetch from nothing names no deletions, so what was held before it has to go.
        outdated: sync.since === null && !cursor ? records : undefined,
      });
      cursor = next ?? undefined;
    } while (cursor);
  }

  return coalesce(catchUp);
}
