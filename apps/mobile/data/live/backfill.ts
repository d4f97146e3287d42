import { contractVersion, type Group } from '@textbook/contract';
import pLimit from 'p-limit';
import { ApiError } from '../api/ApiError';
import type { HeldGroups } from '../database/accountRows';
import type { Environment } from '../environment';
import type { RunningReplica } from '../records/replica';
import { selectByKey } from '../records/selectors';
import type { AccountStore } from '../store';
import { withSkips, type Page } from './pages';

/** Browsers open six connections to a server, and writes need theirs. */
const MAX_GROUPS_AT_ONCE = 3;

/** In place of a group's id: the account's own records, such as its Library and messages. */
const OWN = '';

/**
 * Fetches what a catch-up never sends: all that existed before `since`. That is the account's own
 * records, each current group, and each archived group that was once opened. They are fetched again
 * under a new contract version, over what is held. Deletions come by catch-up, so none is looked for.
 */
export interface Backfill {
  /** Resolves when nothing is left to fetch. From then on it starts by itself when something is. */
  run(): Promise<void>;
  /** Asks for a group even if it is archived, now or at the next connection. */
  openGroup(groupId: string): void;
  continueOwnRecords(firstPage: Page): void;
}

interface Options {
  store: AccountStore;
  environment: Pick<Environment, 'retryDelay' | 'report'>;
  signal: AbortSignal;
  applyPage: RunningReplica['applyPage'];
  fetchOwnPage(cursor?: string): Promise<Page>;
  fetchGroupPage(groupId: string, cursor?: string): Promise<Page>;
  fetchChanges(): Promise<void>;
  versions(): string | undefined;
}

export function createBackfill(options: Options): Backfill {
  const { store, environment, signal, applyPage, fetchChanges, versions } = options;
  const limit = pLimit(MAX_GROUPS_AT_ONCE);
  const running = new Map<string, Promise<void>>();
  /** By `fetchKey`, so that a failure repeats only one page. After a kill that part starts again. */
  const cursors = new Map<string, string | undefined>();
  let started = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const groups = (): Readonly<Record<string, Group>> => selectByKey(store.getState(), 'groups');

  /** Pages belong to one fetch only while all of this stays the same. */
  const fetchKey = (part: string, epoch = store.getState().sync.epoch): string =>
    [part, epoch, versions(), groups()[part]?.joinedStamp].join();

  function isDue(part: string): boolean {
    const { sync } = store.getState();
    if (sync.since === null || !versions() || signal.aborted) return false;
    if (part === OWN) return sync.ownVersions !== versions();
    const [group, held] = [groups()[part], sync.groups[part]];
    if (!group || (group.archived && !held)) return false;
    return held?.joinedStamp !== group.joinedStamp || held.versions !== versions();
  }

  function withWhole(held: HeldGroups, group: Group, under?: string): HeldGroups {
    // What an older app skipped has now been fetched, or skipped again.
    const skippedBy = held[group.id]?.skippedBy === contractVersion ? contractVersion : undefined;
    return { ...held, [group.id]: { joinedStamp: group.joinedStamp, versions: under, skippedBy } };
  }

  async function fetchNextPage(part: string): Promise<void> {
    if (!isDue(part)) return;
    const [key, under, group] = [fetchKey(part), versions(), groups()[part]];
    let page: Page;
    try {
      const cursor = cursors.get(key);
      page = await (group ? options.fetchGroupPage(part, cursor) : options.fetchOwnPage(cursor));
      if (page.epoch !== store.getState().sync.epoch) throw new ApiError('notFound');
    } catch (error) {
      if (!(error instanceof ApiError) || error.transient) throw error;
      // The user has left the group, or the school was restored. A catch-up tells which.
      cursors.delete(key);
      await fetchChanges();
      if (isDue(part) && fetchKey(part) === key) throw error;
      return;
    }
    await applyPage({
      changes: page.changes,
      replaceEqual: true,
      point(sync) {
        const held = withSkips(sync.groups, page);
        if (page.next !== null) return { groups: held };
        return group ? { groups: withWhole(held, group, under) } : { ownVersions: under };
      },
    });
    cursors.set(key, page.next ?? undefined);
  }

  function fetchPart(part: string): Promise<void> {
    async function fetchAll(): Promise<void> {
      // An archived group is on screen, and the account's own records must not hold up its classes.
      const queues = groups()[part]?.archived === false;
      try {
        do await (queues ? limit(fetchNextPage, part) : fetchNextPage(part));
        while (isDue(part));
      } finally {
        running.delete(part);
      }
    }
    const fetching = running.get(part) ?? fetchAll();
    running.set(part, fetching);
    return fetching;
  }

  async function run(): Promise<void> {
    started = true;
    try {
      await Promise.all([...Object.keys(groups()), OWN].filter(isDue).map(fetchPart));
      failures = 0;
    } catch (error) {
      if (!signal.aborted) retry ??= setTimeout(retryNow, environment.retryDelay(++failures));
      throw error;
    }
  }

  function report(error: unknown): void {
    if (!(error instanceof ApiError) && !signal.aborted) environment.report(error);
  }

  function runInBackground(): void {
    // Without a server, the link runs it on reconnecting.
    const { status } = store.getState().sync;
    if (started && (status === 'live' || status === 'connecting')) run().catch(report);
  }

  function retryNow(): void {
    retry = undefined;
    runInBackground();
  }

  let seen = store.getState();
  store.subscribe(() => {
    const [before, now] = [seen, (seen = store.getState())];
    if (now.records.groups !== before.records.groups || now.sync.groups !== before.sync.groups) {
      runInBackground();
    }
  });
  signal.addEventListener('abort', () => clearTimeout(retry));

  return {
    run,
    openGroup(id) {
      if (store.getState().sync.groups[id]) return;
      applyPage({ point: (sync) => ({ groups: { [id]: {}, ...sync.groups } }) }).catch(report);
    },
    continueOwnRecords: ({ epoch, next }) => cursors.set(fetchKey(OWN, epoch), next ?? undefined),
  };
}
