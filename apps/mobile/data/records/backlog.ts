import { StorageError } from '@/platform/transfer';
import type { Database, Queries } from '../database/database';

export type Step = (tx: Queries) => Promise<void>;

/**
 * Saves steps as one transaction, and says whether all is now on disk. On a full disk they wait in
 * memory and go ahead of the next call's, so the disk always holds a consistent earlier state.
 * Calls must not overlap.
 */
export function createBacklog(database: Database): (steps: Step[]) => Promise<boolean> {
  let waiting: Step[] = [];
  return async (steps) => {
    const all = [...waiting, ...steps];
    if (all.length === 0) return true;
    try {
      await database.transaction(async (tx) => {
        for (const step of all) await step(tx);
      });
      waiting = [];
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      waiting = all;
    }
    return waiting.length === 0;
  };
}
