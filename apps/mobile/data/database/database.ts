import pLimit from 'p-limit';
import type { Journal } from '@/platform/journal';
import { StorageError } from '@/platform/transfer';
import { journaled } from './journal';

type Value = string | number | null;

/** The part of expo-sqlite that we use. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: Value[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: Value[]): Promise<Row[]>;
}

export interface Queries {
  all<Row>(sql: string, ...params: Value[]): Promise<Row[]>;
  run(sql: string, ...params: Value[]): Promise<void>;
}

export interface Database extends Queries {
  /** `run` for what screens already show. It outlives a reload, so it must be safe to repeat. */
  save: Queries['run'];
  /** Inside, query through `tx` alone: the database itself waits for the transaction to end. */
  transaction<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
}

/** SQLite's words. In a browser, a spent quota reaches it as an I/O error. */
const FULL = /disk is full|disk I\/O error/;

/** expo-sqlite lets other queries slip into an open transaction, so all of them take turns. */
export function createDatabase(connection: Connection, journal?: Journal): Database {
  const inTurn = pLimit(1);
  const serial = <T>(work: () => Promise<T>): Promise<T> =>
    inTurn(work).catch((error: unknown) => {
      throw FULL.test(String(error)) ? new StorageError('noSpace') : error;
    });
  const direct: Queries = {
    all: (sql, ...params) => connection.getAllAsync(sql, params),
    async run(sql, ...params) {
      await connection.runAsync(sql, params);
    },
  };
  const run: Queries['run'] = (sql, ...params) => serial(() => direct.run(sql, ...params));
  return {
    all: (sql, ...params) => serial(() => direct.all(sql, ...params)),
    run,
    save: journal ? journaled(run, journal) : run,
    transaction: (work) =>
      serial(async () => {
        await connection.execAsync('begin');
        try {
          const result = await work(direct);
          await connection.execAsync('commit');
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and saying so would hide the cause.
          await connection.execAsync('rollback').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** The same database, refusing work once `signal` is aborted. Work already queued completes. */
export function until(signal: AbortSignal, database: Database): Database {
  const guarded = <T>(work: () => Promise<T>): Promise<T> =>
    signal.aborted ? Promise.reject(new Error('The account is closed')) : work();
  return {
    all: (sql, ...params) => guarded(() => database.all(sql, ...params)),
    run: (sql, ...params) => guarded(() => database.run(sql, ...params)),
    save: (sql, ...params) => guarded(() => database.save(sql, ...params)),
    transaction: (work) => guarded(() => database.transaction(work)),
  };
}
