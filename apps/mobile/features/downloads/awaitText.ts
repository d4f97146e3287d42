import { selectRecord, type Account } from '@/data';
import { copies } from './copies';

/** Enough to extract a textbook. A scan takes minutes, and is not waited for to its end. */
const LONGEST_WAIT_MS = 10_000;

/**
 * A book fetched just after its upload comes without its text, and whoever sees "Downloaded" may
 * leave the network. Resolves once the copy has a better index, or none is about to arrive.
 */
export function awaitText({ store, local }: Account, materialId: string): Promise<void> {
  const fetched = local.get(copies, materialId);

  function isComing(): boolean {
    const state = store.getState();
    const copy = local.get(copies, materialId);
    return (
      copy?.processing === 'pending' &&
      copy.indexName === fetched?.indexName &&
      copy.sha256 === selectRecord(state, 'materials', materialId)?.sha256 &&
      state.sync.status !== 'offline'
    );
  }

  return new Promise((resolve) => {
    if (!isComing()) return resolve();
    const timer = setTimeout(stop, LONGEST_WAIT_MS);
    const unsubscribe = store.subscribe(() => isComing() || stop());
    function stop(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
