import { contractVersion, type Reply } from '@textbook/contract';
import type { AnyCall } from '../api/http';
import type { OnSkipped } from '../api/readReply';
import type { Environment } from '../environment';
import type { RunningReplica } from '../records/replica';
import type { AccountStore } from '../store';
import { createBackfill, type Backfill } from './backfill';
import { createFetchChanges } from './fetchChanges';
import { readPage, type Page } from './pages';

export interface Sync extends Pick<Backfill, 'openGroup'> {
  /** Fetches what has changed, without waiting for the history that is still to come. */
  fetchChanges(): Promise<void>;
  /** Fetches what has changed, and all that the device should hold and does not. */
  catchUp(): Promise<void>;
}

type PageRoute = 'getChanges' | 'getGroupContents';

interface Options {
  store: AccountStore;
  environment: Environment;
  signal: AbortSignal;
  applyPage: RunningReplica['applyPage'];
  send(name: PageRoute, call: AnyCall, onSkipped: OnSkipped): Promise<Reply<PageRoute>>;
  serverVersion(): number | undefined;
  onRestored(): Promise<void>;
}

export function createSync({ send, serverVersion, ...options }: Options): Sync {
  const fetchPage = (name: PageRoute, call: AnyCall): Promise<Page> =>
    readPage((onSkipped) => send(name, call, onSkipped));
  const fetchChangesPage = (query: object): Promise<Page> =>
    fetchPage('getChanges', { query: { backfill: 'false', ...query } });
  const versions = (): string | undefined =>
    serverVersion() === undefined ? undefined : `${contractVersion}/${serverVersion()}`;

  const fetchChanges = createFetchChanges({
    ...options,
    versions,
    deviceTime: options.environment.now,
    fetchPage: fetchChangesPage,
    onFirstPage: (page) => backfill.continueOwnRecords(page),
  });
  const backfill: Backfill = createBackfill({
    ...options,
    versions,
    fetchChanges,
    fetchOwnPage: (cursor) => fetchChangesPage({ cursor }),
    fetchGroupPage: (id, cursor) =>
      fetchPage('getGroupContents', { params: { id }, query: { cursor } }),
  });

  return {
    fetchChanges,
    catchUp: () => fetchChanges().then(backfill.run),
    openGroup: backfill.openGroup,
  };
}
