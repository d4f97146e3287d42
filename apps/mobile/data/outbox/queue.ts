import type { Database, Queries } from '../database/database';
import { outboxChanged, type AccountStore } from '../store';
import type { OutboxEntry } from './entry';

/** The outbox's entries, in the database and the store alike. Screens see a change before it is written. */
export interface Queue {
  entries(): readonly OutboxEntry[];
  /** Adds or replaces by id. If that cannot be saved, it is undone and the error thrown. */
  put(entries: OutboxEntry[]): Promise<void>;
  remove(entries: OutboxEntry[]): Promise<void>;
  /** Those of `entries` that have been neither removed nor replaced by a later write. */
  current(entries: readonly OutboxEntry[]): OutboxEntry[];
}

export async function loadOutbox(database: Queries, account: string): Promise<OutboxEntry[]> {
  const rows = await database.all<{ json: string }>(
    `select json from outbox where account = ? order by json ->> 'position'`,
    account,
  );
  return rows.map(({ json }) => JSON.parse(json) as OutboxEntry);
}

export function createQueue(database: Database, account: string, store: AccountStore): Queue {
  const entries: Queue['entries'] = () => store.getState().outbox;

  function replace(old: readonly OutboxEntry[], fresh: readonly OutboxEntry[]): OutboxEntry[] {
    const ids = new Set(old.map(({ id }) => id));
    const displaced = entries().filter(({ id }) => ids.has(id));
    const next = [...entries().filter(({ id }) => !ids.has(id)), ...fresh];
    store.dispatch(outboxChanged(next.sort((a, b) => a.position - b.position)));
    return displaced;
  }

  return {
    entries,
    async put(fresh) {
      if (fresh.length === 0) return;
      const displaced = replace(fresh, fresh);
      try {
        await database.save(
          `insert or replace into outbox select ?, value ->> 'id', value from json_each(?)`,
          account,
          JSON.stringify(fresh),
        );
      } catch (error) {
        replace(fresh, displaced);
        throw error;
      }
    },
    async remove(done) {
      if (done.length === 0) return;
      replace(done, []);
      await database.save(
        'delete from outbox where account = ? and id in (select value from json_each(?))',
        account,
        JSON.stringify(done.map(({ id }) => id)),
      );
    },
    current(wanted) {
      const positions = new Set(wanted.map(({ position }) => position));
      return entries().filter(({ position }) => positions.has(position));
    },
  };
}
