import { configureStore, createAction, type Reducer, type Store } from '@reduxjs/toolkit';
import type { Call, Reply, Tokens, User } from '@textbook/contract';
import pLimit from 'p-limit';
import { openAccount, type Account } from './account';
import { mismatchOf } from './api/ApiError';
import { createHttp, type Http } from './api/http';
import {
  addAccountRow,
  clearCachedRecords,
  eraseAccount,
  findAccountRow,
  type AccountRow,
} from './database/accountRows';
import { createDatabase } from './database/database';
import { migrate } from './database/migrations';
import type { Environment } from './environment';
import { createLocalValues, defineLocal, loadLocalValues, type LocalValues } from './localValues';
import { createRevoker } from './revoker';
import { local, type LocalTables } from './store';

export interface DeviceState {
  /** `null` while nobody is signed in. */
  account: Account | null;
  /** Whether it was the server, and not the user, that ended the last sign-in. */
  expired: boolean;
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
  signIn(body: Call<'signIn'>['body']): Promise<void>;
  signUp(body: Call<'signUp'>['body']): Promise<void>;
  /** Works offline. Books and unsent changes wait for the account's return. */
  signOut(): Promise<void>;
  /** Deletes the signed-in account on the server, and then all that the device holds of it. */
  deleteAccount(body: Call<'deleteAccount'>['body']): Promise<void>;
  close(): void;
}

const DEVICE_OWNER = '';
const session = defineLocal<string>('session');

const accountChanged = createAction<Pick<DeviceState, 'account' | 'expired'>>('account/changed');
const account: Reducer<Account | null> = (state = null, action) =>
  accountChanged.match(action) ? action.payload.account : state;
const expired: Reducer<boolean> = (state = false, action) =>
  accountChanged.match(action) ? action.payload.expired : state;

export async function openDevice(environment: Environment): Promise<Device> {
  const { vault } = environment;
  const database = createDatabase(environment.connection);
  await migrate(database);
  const store = configureStore({
    reducer: { account, expired, local },
    preloadedState: { local: await loadLocalValues(database, DEVICE_OWNER) },
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const preferences = createLocalValues(database, DEVICE_OWNER, store);
  const server = (): string => preferences.get(session, 'server') ?? environment.defaultServer;
  const http = (): Http => createHttp(server(), vault.transport);

  // Signing in, signing out and revoking all touch the one vault, so they take turns.
  const serial = pLimit(1);
  const revoker = createRevoker(environment, preferences, serial);
  let lifetime = new AbortController();

  async function enter(row: AccountRow, user?: User): Promise<void> {
    const { signal } = (lifetime = new AbortController());
    const onSignInEnded = (): void =>
      void serial(async () => {
        if (signal.aborted) return;
        leave({ expired: true });
        await forgetSession();
      }).catch(environment.report);
    const opened = await openAccount({ environment, database, row, user, signal, onSignInEnded });
    store.dispatch(accountChanged({ account: opened, expired: false }));
  }

  function leave({ expired }: Pick<DeviceState, 'expired'>): void {
    lifetime.abort();
    store.dispatch(accountChanged({ account: null, expired }));
  }

  const forgetSession = (): Promise<void> => preferences.set(session, 'userId', undefined);

  /** In one turn, so the end of the sign-in that `work` brings about is not taken for an expiry. */
  function whileSignedIn(work: (current: Account) => Promise<unknown>): Promise<void> {
    return serial(async () => {
      const current = store.getState().account;
      if (current) await work(current);
    });
  }

  function authenticate(request: () => Promise<Tokens>): Promise<void> {
    return serial(async () => {
      await revoker.attempt();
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
      await preferences.set(session, 'userId', user.id);
      await enter(row, user);
    });
  }

  const userId = preferences.get(session, 'userId');
  const resumed = userId && (await findAccountRow(database, server(), userId));
  if (resumed) await enter(resumed);

  return {
    store,
    preferences,
    server,
    setServer: (origin) => preferences.set(session, 'server', origin),
    answersAt: (origin) =>
      createHttp(origin, vault.transport)
        .send('health', {})
        .then(
          () => true,
          // Signing in then says which side has to be updated.
          (error: unknown) => mismatchOf(error) !== undefined,
        ),
    call: (name, call) => http().send(name, call),
    signIn: (body) => authenticate(() => http().send('signIn', { body })),
    signUp: (body) => authenticate(() => http().send('signUp', { body })),
    signOut: () =>
      whileSignedIn(async ({ key, server }) => {
        // First, or on a full disk the next start would resume what looked signed out.
        await forgetSession();
        leave({ expired: false });
        await Promise.all([revoker.schedule(server), clearCachedRecords(database, key)]);
      }),
    deleteAccount: (body) =>
      whileSignedIn(async ({ key, server, call }) => {
        await call('deleteAccount', { body });
        leave({ expired: false });
        await Promise.all([
          environment.eraseBooks(key),
          eraseAccount(database, key),
          forgetSession(),
          revoker.schedule(server),
        ]);
      }),
    close() {
      lifetime.abort();
      revoker.stop();
    },
  };
}
