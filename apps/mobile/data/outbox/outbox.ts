import type { Changes } from '@textbook/contract';
import { listChanges } from '@textbook/replica';
import { createSender, type SenderOptions } from './sender';
import { isPersonal, type OutboxEntry, type QueuedWrite } from './entry';

/** Writes that wait for the server, across restarts. */
export interface Outbox {
  /** Shows the previews at once, and resolves when the writes are saved on the device. */
  add(...writes: QueuedWrite[]): Promise<void>;
  /** Tries a failed or refused write again, with the failed ones in its lane, in order. */
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

export interface RunningOutbox extends Outbox {
  skipBackoff(): void;
  /** Offers refused personal records again. No screen has a Retry for them. */
  retryPersonal(): Promise<void>;
  /** Ends `create`s whose records have arrived: the server had them, though no reply said so. */
  confirm(changes: Changes): Promise<void>;
}

export function createOutbox(options: Omit<SenderOptions, 'isSaved'>): RunningOutbox {
  const { queue } = options;
  const unsaved = new Set<number>();
  const sender = createSender({ ...options, isSaved: ({ position }) => !unsaved.has(position) });
  let lastPosition = queue.entries().at(-1)?.position ?? 0;

  function restarted(entry: OutboxEntry): OutboxEntry {
    return { ...entry, state: 'sending', attempts: 0, refusal: undefined };
  }

  function failedIn(lanes: string[]): OutboxEntry[] {
    return queue.entries().filter(({ lane, state }) => state === 'failed' && lanes.includes(lane));
  }

  return {
    async add(...writes) {
      const entries = writes.map((write): OutboxEntry => ({
        ...write,
        position: ++lastPosition,
        attempts: 0,
        state: 'sending',
      }));
      const earlier = failedIn(writes.map(({ lane }) => lane)).map(restarted);
      const byId = new Map([...earlier, ...entries].map((entry) => [entry.id, entry]));
      for (const { position } of entries) unsaved.add(position);
      try {
        await queue.put([...byId.values()]);
      } finally {
        for (const { position } of entries) unsaved.delete(position);
        for (const { lane } of earlier) sender.skipBackoff(lane);
        sender.start();
      }
    },
    async retry(id) {
      const entry = queue.entries().find((each) => each.id === id);
      if (!entry) return;
      await queue.put([...new Set([entry, ...failedIn([entry.lane])])].map(restarted));
      sender.skipBackoff(entry.lane);
    },
    async discard(id) {
      const discarded = queue.entries().filter((entry) => entry.id === id);
      await queue.remove(discarded);
      for (const { lane } of discarded) sender.skipBackoff(lane);
    },
    skipBackoff: () => sender.skipBackoff(),
    async retryPersonal() {
      const refused = queue
        .entries()
        .filter((each) => each.state === 'refused' && isPersonal(each));
      await queue.put(refused.map(restarted));
      sender.start();
    },
    async confirm(changes) {
      const creates = queue.entries().filter(({ kind }) => kind === 'create');
      if (creates.length === 0) return;
      const arrived = new Set(
        listChanges(changes).map(([, record]) => 'id' in record && record.id),
      );
      const confirmed = creates.filter(({ id }) => arrived.has(id));
      await queue.remove(confirmed);
      for (const { lane } of confirmed) sender.skipBackoff(lane);
    },
  };
}
