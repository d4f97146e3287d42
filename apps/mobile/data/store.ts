import {
  configureStore,
  createAction,
  type Reducer,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { VersionMismatch } from './api/ApiError';
import { neverSynced, type SyncPoint } from './database/accountRows';
import type { OutboxEntry } from './outbox/entry';
import { applyWrites, emptyTables, type Tables, type Write } from '@textbook/replica';

// The reducers copy by hand: Immer would walk and freeze tens of thousands of records at start-up.

export type LocalTables = Readonly<Record<string, Readonly<Record<string, unknown>>>>;

/**
 * `offline`: no network. `unreachable`: a network, but no server. `live`: up to date.
 * A mismatch: a server, but one side has to be updated.
 */
export type LinkStatus = 'connecting' | 'live' | 'unreachable' | 'offline' | VersionMismatch;

export interface SyncState extends SyncPoint {
  status: LinkStatus;
  /** Records have arrived that there is no room to save. They show, and are saved when there is. */
  diskFull: boolean;
  /** The store has only their last message and the unread ones. The rest wait on disk. */
  partlyLoadedThreads: ReadonlySet<string>;
}

export interface AccountState {
  records: Tables;
  outbox: readonly OutboxEntry[];
  local: LocalTables;
  sync: SyncState;
}

export type AccountStore = Store<AccountState>;

export const recordsWritten = createAction<Write[]>('records/written');
export const outboxChanged = createAction<OutboxEntry[]>('outbox/changed');
export const syncChanged = createAction<Partial<SyncState>>('sync/changed');
export const localValueSet = createAction<{ name: string; key: string; value: unknown }>(
  'local/set',
);

export const unsynced: SyncState = {
  ...neverSynced,
  status: 'connecting',
  diskFull: false,
  partlyLoadedThreads: new Set(),
};

const records: Reducer<Tables> = (state = emptyTables, action) =>
  recordsWritten.match(action) ? applyWrites(state, action.payload) : state;

const outbox: Reducer<readonly OutboxEntry[]> = (state = [], action) =>
  outboxChanged.match(action) ? action.payload : state;

const sync: Reducer<SyncState> = (state = unsynced, action) =>
  syncChanged.match(action) ? { ...state, ...action.payload } : state;

export function local(state: LocalTables = {}, action: UnknownAction): LocalTables {
  if (!localValueSet.match(action)) return state;
  const { name, key, value } = action.payload;
  const values = { ...state[name], [key]: value };
  if (value === undefined) delete values[key];
  return { ...state, [name]: values };
}

/** Each sign-in gets its own store, so late work of one account cannot show in the next. */
export function createAccountStore(preloadedState: AccountState): AccountStore {
  return configureStore({
    reducer: { records, outbox, local, sync },
    preloadedState,
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
