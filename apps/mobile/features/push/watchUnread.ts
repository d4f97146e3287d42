import type { Message, Thread } from '@textbook/contract';
import { selectOwnRecordsAreWhole, type Account } from '@/data';
import { summaryOf } from '@/features/messages';

export interface UnreadChange {
  thread: Thread;
  unread: Message[];
  /** Those that the device did not have before. What a sign-in first fetches is never among them. */
  arrived: Message[];
}

/**
 * Reports the threads whose unread messages change. Socket, catch-up and background task all end in
 * the device's records, so comparing those with their last state finds each message once.
 */
export function watchUnread(
  { store, userId }: Pick<Account, 'store' | 'userId'>,
  report: (change: UnreadChange) => void,
): () => void {
  const known = new Map<string, Message[]>();
  let seen: unknown;

  function compare(): UnreadChange[] {
    // Without the outbox's previews: withdrawing one would make a read message look new.
    const state = store.getState();
    const { records } = state;
    if (records === seen) return [];
    seen = records;
    const threads = Object.values(records.threads).flatMap(Object.values) as Thread[];
    return threads.flatMap((thread) => {
      const messages = records.messages[thread.id] as Record<string, Message> | undefined;
      const { unread } = summaryOf(thread, messages, userId);
      const before = known.get(thread.id) ?? [];
      known.set(thread.id, unread);
      if (unread === before || unread.length + before.length === 0) return [];
      const had = new Set(before.map(({ id }) => id));
      const arrived = selectOwnRecordsAreWhole(state)
        ? unread.filter(({ id }) => !had.has(id))
        : [];
      return { thread, unread, arrived };
    });
  }

  compare();
  return store.subscribe(() => compare().forEach(report));
}
