import { configureStore, createAction, type Reducer, type Store } from '@reduxjs/toolkit';
import type { Call, Reply, Tokens, User } from '@textbook/contract';
import pLimit from 'p-limit';
import { openAccount, type Account } from './account';
import { mismatchOf } from './api/ApiError';
import { createHttp, type Http } from './api/http';
import {
  addAccountRow,
  clearCachedRecords,
  findAccountRow,
  listAccounts,
  type AccountRow,
} from './database/accountRows';
import { createDatabase } from './database/database';
import { replay } from './database/journal';
import { migrate } from './database/migrations';
import { eraseFromDevice, findDeleted } from './deletedAccounts';
import type { Environment } from './environment';
import { createLocalValues, defineLocal, loadLocalValues, type LocalValues } from './localValues';
import { createRevoker } from './revoker';
import { local, type LocalTables } from './store';

export interface DeviceState {
  /** `null` while nobody is signed in. */
  account: Account | null;
  /** Why the last sign-in ended, if the server and not the user ended it. */
  ended: 'expired' | 'deleted' | null;
  local: LocalTables;
}

type OpenRoute = 'contactSupport';

/** What the app is before and between sign-ins. */
export interface Device {
  store: Store<DeviceState>;
  /** Values for whoever holds the device, such as the theme. Nothing personal belongs here. */
  preferences: LocalValues;
  /** The origin to sign in at. Empty until a phone is told. */
  server(): string;
  setServer(origin: string): Promise<void>;
  /** Whether one of our servers is there. */
  answersAt(origin: string): Promise<boolean>;
  /** For the routes that need no sign-in. */
  call<Name extends OpenRoute>(name: Name, call: Call<Name>): Promise<Reply<Name>>;
  /** Whether a sign-in ends when the browser closes, unless the user asks to `stay`. */
  asksToStaySignedIn: boolean;
  signIn(body: Call<'signIn'>['body'], options?: { stay: boolean }): Promise<void>;
  signUp(body: Call<'signUp'>['body'], options?: { stay: boolean }): Promise<void>;
  setStaySignedIn(stay: boolean): Promise<void>;
  /** Works offline. Books and unsent changes wait for the account's return. */
  signOut(): Promise<void>;
  /** Deletes the signed-in account on the server, and then all that the device holds of it. */
  deleteAccount(body: Call<'deleteAccount'>['body']): Promise<void>;
  close(): void;
}

const DEVICE_OWNER = '';
const session = defineLocal<string>('session');

/** By key, the accounts whose sign-in and cached records last only until the browser closes. */
export const untilBrowserCloses = defineLocal<true>('untilBrowserCloses');

const accountChanged = createAction<Pick<DeviceState, 'account' | 'ended'>>('account/changed');
const account: Reducer<Account | null> = (state = null, action) =>
  accountChanged.match(action) ? action.payload.account : state;
const ended: Reducer<DeviceState['ended']> = (state = null, action) =>
  accountChanged.match(action) ? action.payload.ended : state;

export async function openDevice(environment: Environment): Promise<Device> {
  const { vault, journal, report } = environment;
  const { browserSession } = vault;
  const asksToStaySignedIn = browserSession?.offered ?? false;
  const database = createDatabase(environment.connection, journal);
  if (journal) await replay(database, journal).catch(report);
  await migrate(database);
  const store = configureStore({
    reducer: { account, ended, local },
    preloadedState: { local: await loadLocalValues(database, DEVICE_OWNER) },
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const preferences = createLocalValues(database, DEVICE_OWNER, store);
  const server = (): string => preferences.get(session, 'server') ?? environment.defaultServer;
  const http = (): Http => createHttp(server(), vault);

  // Signing in, signing out and revoking all touch the one vault, so they take turns.
  const serial = pLimit(1);
  const revoker = createRevoker(environment, preferences, serial);
  let lifetime = new AbortController();

  async function enter(row: AccountRow, user?: User): Promise<void> {
    const { signal } = (lifetime = new AbortController());
    const onSignInEnded = (): void =>
      void serial(async () => {
        if (signal.aborted) return;
        const [deleted] = await findDeleted(environment, [row]);
        leave(deleted ? 'deleted' : 'expired');
        await forgetSession();
        if (deleted) await eraseFromDevice(environment, database, row.key);
      }).catch(report);
    const opened = await openAccount({ environment, database, row, user, signal, onSignInEnded });
    store.dispatch(accountChanged({ account: opened, ended: null }));
  }

  function leave(ended: DeviceState['ended'] = null): void {
    lifetime.abort();
    store.dispatch(accountChanged({ account: null, ended }));
  }

  const forgetSession = (): Promise<void> => preferences.set(session, 'userId', undefined);

  const runBrowserSession = (stay: boolean): void =>
    stay ? browserSession?.stop() : browserSession?.start();
  const noteStay = (key: string, stay: boolean): Promise<void> =>
    preferences.set(untilBrowserCloses, key, stay ? undefined : true);

  /** In one turn, so the end of the sign-in that `work` brings about is not taken for an expiry. */
  function whileSignedIn(work: (current: Account) => Promise<unknown>): Promise<void> {
    return serial(async () => {
      const current = store.getState().account;
      if (current) await work(current);
    });
  }

  function authenticate(request: () => Promise<Tokens>, wantsToStay = false): Promise<void> {
    const stay = wantsToStay || !asksToStaySignedIn;
    return serial(async () => {
      await revoker.attempt();
      runBrowserSession(stay);
      const { user, ...tokens } = await request();
      await revoker.cancel();
      await vault.write(tokens);
      const row =
        (await findAccountRow(database, server(), user.id)) ??
        (await addAccountRow(database, {
          key: environment.newId(),
          server: server(),
          userId: user.id,
        }));
      await noteStay(row.key, stay);
      await preferences.set(session, 'userId', user.id);
      await enter(row, user);
    });
  }

  async function changeStay(key: string, stay: boolean): Promise<void> {
    await noteStay(key, stay);
    runBrowserSession(stay);
    // This gives the cookie its new life. Offline, the next refresh does.
    await http()
      .send('refresh', { body: {} })
      .catch(() => undefined);
  }

  /** Signs out whoever left by closing the browser. It needs no connection. */
  async function endBrowserSession(resumed: AccountRow | undefined): Promise<void> {
    for (const key of Object.keys(preferences.all(untilBrowserCloses))) {
      if (key === resumed?.key) await Promise.all([forgetSession(), revoker.schedule(server())]);
      await clearCachedRecords(database, key);
      await preferences.set(untilBrowserCloses, key, undefined);
    }
  }

  async function findResumed(): Promise<AccountRow | undefined> {
    const userId = preferences.get(session, 'userId');
    return userId ? findAccountRow(database, server(), userId) : undefined;
  }

  /** An account that is signed out here has no sign-in whose end would tell of its deletion. */
  async function eraseDeletedAccounts(): Promise<void> {
    const held = await listAccounts(database, server());
    const away = held.filter(({ userId }) => userId !== preferences.get(session, 'userId'));
    for (const { key } of await findDeleted(environment, away)) {
      await serial(() => eraseFromDevice(environment, database, key));
    }
  }

  if (browserSession && !browserSession.isOpen()) await endBrowserSession(await findResumed());
  const resumed = await findResumed();
  if (resumed && preferences.get(untilBrowserCloses, resumed.key)) {
    // The app may have been installed since, and then it stays signed in.
    if (asksToStaySignedIn) runBrowserSession(false);
    else serial(() => changeStay(resumed.key, true)).catch(report);
  }
  if (resumed) await enter(resumed);
  const stopWatching = environment.watchNetwork((connected) => {
    if (connected) eraseDeletedAccounts().catch(report);
  });

  return {
    store,
    preferences,
    server,
    setServer: (origin) => preferences.set(session, 'server', origin),
    answersAt: (origin) =>
      createHttp(origin, vault)
        .send('health', {})
        .then(
          () => true,
          // Signing in then says which side has to be updated.
          (error: unknown) => mismatchOf(error) !== undefined,
        ),
    async call(name, call) {
      // A token is not needed, but one that is still good counts the request as this user's.
      const tokens = store.getState().account ? await vault.read() : {};
      return http().send(name, call, { token: tokens.accessToken });
    },
    asksToStaySignedIn,
    signIn: (body, options) => authenticate(() => http().send('signIn', { body }), options?.stay),
    signUp: (body, options) => authenticate(() => http().send('signUp', { body }), options?.stay),
    setStaySignedIn: (stay) => whileSignedIn(({ key }) => changeStay(key, stay)),
    signOut: () =>
      whileSignedIn(async ({ key, server }) => {
        // First, or on a full disk the next start would resume what looked signed out.
        await forgetSession();
        leave();
        await Promise.all([revoker.schedule(server), clearCachedRecords(database, key)]);
      }),
    deleteAccount: (body) =>
      whileSignedIn(async ({ key, server, call }) => {
        await call('deleteAccount', { body });
        leave();
        await Promise.all([
          eraseFromDevice(environment, database, key),
          forgetSession(),
          revoker.schedule(server),
        ]);
      }),
    close() {
      lifetime.abort();
      revoker.stop();
      stopWatching();
    },
  };
}
