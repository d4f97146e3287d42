import type { Dispatch } from '@reduxjs/toolkit';
import type { Database, Queries } from './database/database';
import { localValueSet, type LocalTables } from './store';

/** A kind of value that never leaves the device, stored as JSON under keys of your choice. */
export interface Local<Value> {
  name: string;
  /** Kept in memory only, like a download's progress. */
  volatile: boolean;
  /** Never set: it carries the type. */
  value?: Value;
}

/** The name and the value's shape are a stored format: changing either takes a migration. */
export function defineLocal<Value>(name: string, { volatile = false } = {}): Local<Value> {
  return { name, volatile };
}

export interface LocalValues {
  get<Value>(local: Local<Value>, key: string): Value | undefined;
  all<Value>(local: Local<Value>): Readonly<Record<string, Value>>;
  /**
   * Shows at once, and resolves when written. `undefined` deletes. If the write fails
   * the value stays until the app closes, so that a full disk does not take typed text away.
   */
  set<Value>(local: Local<Value>, key: string, value: Value | undefined): Promise<void>;
}

const none = {};

export function selectLocal<Value>(
  state: { local: LocalTables },
  { name }: Local<Value>,
): Readonly<Record<string, Value>> {
  return (state.local[name] ?? none) as Record<string, Value>;
}

export async function loadLocalValues(database: Queries, owner: string): Promise<LocalTables> {
  const rows = await database.all<{ name: string; values: string }>(
    `select name, json_group_object(key, json(json)) as "values"
     from local_values where account = ? group by name`,
    owner,
  );
  return Object.fromEntries(rows.map(({ name, values }) => [name, JSON.parse(values)]));
}

export function createLocalValues(
  database: Database,
  owner: string,
  store: { getState(): { local: LocalTables }; dispatch: Dispatch },
): LocalValues {
  const all: LocalValues['all'] = (local) => selectLocal(store.getState(), local);

  function write(name: string, key: string, value: unknown): Promise<void> {
    const address = [owner, name, key];
    return value === undefined
      ? database.save('delete from local_values where (account, name, key) = (?, ?, ?)', ...address)
      : database.save(
          'insert or replace into local_values values (?, ?, ?, ?)',
          ...address,
          JSON.stringify(value),
        );
  }

  return {
    all,
    get: (local, key) => all(local)[key],
    async set({ name, volatile }, key, value) {
      store.dispatch(localValueSet({ name, key, value }));
      if (!volatile) await write(name, key, value);
    },
  };
}
