import type { Call, Reply, RouteName, User } from '@textbook/contract';
import { personalRoutes, routes } from '@textbook/contract';
import { hasCode } from './api/ApiError';
import { createCredentials } from './api/credentials';
import { createHttp, type AnyCall } from './api/http';
import type { OnSkipped } from './api/readReply';
import { createTransfers, type Transfers } from './api/transfers';
import { createClock, type Clock } from './clock';
import type { AccountRow } from './database/accountRows';
import { until, type Database } from './database/database';
import { createOfflineEdits, type OfflineEdits } from './edits';
import type { Environment } from './environment';
import { runLink } from './live/link';
import { createSync, type Sync } from './live/sync';
import { createLocalValues, loadLocalValues, type LocalValues } from './localValues';
import { watchLostMarks } from './lostMarks/sheets';
import { createQueue, loadOutbox } from './outbox/queue';
import { createOutbox, type Outbox } from './outbox/outbox';
import { loadRecords } from './records/recordRows';
import { createReplica, type Replica } from './records/replica';
import {
  createAccountStore,
  syncChanged,
  unsynced,
  type AccountStore,
  type SyncState,
} from './store';

/** One user on one server, from sign-in to sign-out. */
export interface Account extends OfflineEdits, Replica, Pick<Sync, 'catchUp' | 'openGroup'> {
  /** Names this account's rows and folders on the device. */
  key: string;
  server: string;
  userId: string;
  store: AccountStore;
  database: Database;
  local: LocalValues;
  outbox: Outbox;
  clock: Clock;
  /** Aborted when the account closes. */
  signal: AbortSignal;
  /** Calls the server now, or throws an `ApiError`. A write's effect is in the store on return. */
  call<Name extends RouteName>(name: Name, call: Call<Name>): Promise<Reply<Name>>;
  transfer: Transfers;
}

interface Options {
  environment: Environment;
  database: Database;
  row: AccountRow;
  /** From the reply to a sign-in, when that is what opens the account. */
  user?: User;
  signal: AbortSignal;
  onSignInEnded(): void;
}

export async function openAccount(options: Options): Promise<Account> {
  const { environment, row, user, signal, onSignInEnded } = options;
  const { key, server, userId, ...syncPoint } = row;
  const database = until(signal, options.database);
  // A fetch from nothing replaces all that is held, and so must find it in the store.
  const leaveHistory = syncPoint.ownVersions !== null;
  const { records, partlyLoadedThreads } = await loadRecords(database, key, { leaveHistory });
  const store = createAccountStore({
    records,
    outbox: await loadOutbox(database, key),
    local: await loadLocalValues(database, key),
    sync: { ...unsynced, ...syncPoint, partlyLoadedThreads },
  });
  const sync = (): SyncState => store.getState().sync;

  const { vault } = environment;
  const http = createHttp(server, vault);
  const credentials = createCredentials({ http, vault, userId, signal, onEnded: onSignInEnded });
  const send = <Name extends RouteName>(
    name: Name,
    call: AnyCall,
    onSkipped?: OnSkipped,
  ): Promise<Reply<Name>> =>
    credentials.authorized((token) => http.send(name, call, { token, signal, onSkipped }));

  const { applyPage, ...replica } = createReplica(database, key, store);
  const { fetchChanges, catchUp, openGroup } = createSync({
    store,
    environment,
    signal,
    applyPage,
    send,
    serverVersion: http.serverVersion,
    onRestored: () => setMarksAside().then(resend),
  });

  async function deliver<Name extends RouteName>(name: Name, call: AnyCall): Promise<Reply<Name>> {
    const reply = await send(name, call);
    if (routes[name].method === 'GET') return reply;
    // The write has succeeded, so a failed catch-up is left for the link to repeat.
    const applied = await replica.applyReply(name, reply);
    if (!applied && name !== 'deleteAccount') await fetchChanges().catch(() => undefined);
    return reply;
  }

  let epochChecked = false;
  const clock = createClock(environment.now, () => sync().clockOffset);
  const outbox = createOutbox({
    queue: createQueue(database, key, store),
    environment,
    signal,
    async deliver(name, call) {
      // A restored server's reply would overwrite the records held, before they are given back.
      if (
        (name in personalRoutes || name === 'putGrade' || name === 'putGrades') &&
        !epochChecked
      ) {
        await fetchChanges();
        epochChecked = true;
      }
      await deliver(name, call).catch(async (error: unknown) => {
        // The server has the write, whatever it replied.
        if (!hasCode(error, 'unreadableReply')) throw error;
        await fetchChanges().catch(() => undefined);
      });
    },
    isOnline: () => sync().status !== 'offline',
    since: () => sync().since ?? undefined,
  });
  const { resend, ...edits } = createOfflineEdits({ userId, store, outbox, clock });
  const local = createLocalValues(database, key, store);
  const setMarksAside = watchLostMarks({
    store,
    local,
    outbox,
    report: (error) => signal.aborted || environment.report(error),
  });
  replica.onChanges((changes) => void outbox.confirm(changes).catch(environment.report));

  if (user) await replica.apply({ users: [user] });

  runLink({
    server,
    environment,
    credentials,
    signal,
    apply: replica.apply,
    catchUp,
    onStatus(status) {
      const before = sync().status;
      const syncedAt = before === 'live' ? clock.now().toISOString() : sync().syncedAt;
      store.dispatch(syncChanged({ status, syncedAt }));
      if (before === 'live' || !['connecting', 'live'].includes(status)) return;
      outbox.skipBackoff();
      if (status === 'live') outbox.retryPersonal().catch(environment.report);
    },
  });

  return {
    ...replica,
    ...edits,
    key,
    server,
    userId,
    store,
    database,
    local,
    outbox,
    clock,
    signal,
    call: (name, call) => deliver(name, call as AnyCall),
    catchUp,
    openGroup,
    transfer: createTransfers(http, credentials),
  };
}
