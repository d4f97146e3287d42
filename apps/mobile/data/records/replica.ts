import {
  changes as changesSchema,
  routes,
  type Changes,
  type Route,
  type RouteName,
} from '@textbook/contract';
import type { Database } from '../database/database';
import { createSerial } from '../serial';
import { recordsWritten, type AccountStore } from '../store';
import { merge, type Tombstones } from './merge';
import { storeWrites } from './recordRows';

/** The one path for server records, whether from a reply, a frame or a catch-up. */
export interface Replica {
  keep(changes: Changes): Promise<void>;
  /** Keeps the records in a route's reply. Says whether the route gives any. */
  keepReply(name: RouteName, reply: unknown): Promise<boolean>;
  /** Hears of each batch once it is stored. A record may be in more than one. */
  onChanges(listener: (changes: Changes) => void): () => void;
}

export function createReplica(database: Database, account: string, store: AccountStore): Replica {
  const serial = createSerial();
  const tombstones: Tombstones = new Map();
  const listeners = new Set<(changes: Changes) => void>();

  const keep: Replica['keep'] = (changes) =>
    serial(async () => {
      const writes = merge(store.getState().records, tombstones, changes);
      if (writes.length > 0) {
        await database.transaction((tx) => storeWrites(tx, account, writes));
        store.dispatch(recordsWritten(writes));
      }
      for (const listener of listeners) listener(changes);
    });

  return {
    keep,
    async keepReply(name, reply) {
      const { keeps }: Route = routes[name];
      if (!keeps) return false;
      const { items = [reply] } = reply as { items?: unknown[] };
      // Parsing drops what only replies carry, such as a post's comment count, which would go stale.
      await keep(changesSchema.parse({ [keeps]: items }));
      return true;
    },
    onChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
