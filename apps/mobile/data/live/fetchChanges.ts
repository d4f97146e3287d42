import { coalesce } from '../coalesce';
import type { RunningReplica } from '../records/replica';
import type { AccountStore } from '../store';
import { withSkips, type Page } from './pages';

interface Options {
  store: AccountStore;
  applyPage: RunningReplica['applyPage'];
  deviceTime(): number;
  fetchPage(query: { since?: string; cursor?: string }): Promise<Page>;
  /** The contract versions of the app and the server, once the server has answered. */
  versions(): string | undefined;
  /** Hands the rest of a fetch from nothing to the backfill. */
  onFirstPage(page: Page): void;
  /** The server has gone back to a backup, and the records held are about to be replaced. */
  onRestored(): Promise<void>;
}

/** Fetches what changed. `since` moves only after the last page, so a kill just repeats some. */
export function createFetchChanges(options: Options): () => Promise<void> {
  const { store, applyPage, deviceTime, fetchPage, versions, onFirstPage, onRestored } = options;

  async function startAfresh(epoch: string): Promise<void> {
    await onRestored();
    await applyPage({
      point: ({ groups }) => ({
        epoch,
        since: null,
        ownVersions: null,
        // Still listed, so that archived ones are fetched again.
        groups: Object.fromEntries(Object.keys(groups).map((id) => [id, {}])),
      }),
    });
  }

  async function fetchChanges(): Promise<void> {
    const { records, sync } = store.getState();
    let cursor: string | undefined;
    do {
      const page = await fetchPage({ since: sync.since ?? undefined, cursor });
      const { epoch, since, next, now, changes } = page;
      if (epoch !== (store.getState().sync.epoch ?? epoch)) {
        await startAfresh(epoch);
        return fetchChanges();
      }
      const heard = { epoch, clockOffset: Date.parse(now) - deviceTime() };
      const reached = { since, syncedAt: now };
      if (sync.since === null) {
        // Whatever is fetched after this page is at least as new as its `since`.
        const ownVersions = next === null ? versions() : null;
        onFirstPage(page);
        // A fetch from nothing names no deletions, so what was held before it has to go.
        return applyPage({
          changes,
          outdated: records,
          point: () => ({ ...heard, ...reached, ownVersions }),
        });
      }
      await applyPage({
        changes,
        point: ({ groups }) => ({
          ...heard,
          ...(next === null && reached),
          groups: withSkips(groups, page),
        }),
      });
      cursor = next ?? undefined;
    } while (cursor);
  }

  return coalesce(fetchChanges);
}
