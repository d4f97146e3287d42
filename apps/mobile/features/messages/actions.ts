import type { Message } from '@textbook/contract';
import type { Account } from '@/data';
import { newId } from '@/platform/ids';
import { drafts } from './state';

/** Queues a message under an id of the device's making, so that a retry cannot send it twice. */
export async function sendMessage(account: Account, threadId: string, body: string): Promise<void> {
  const { outbox, local, clock, userId: senderId } = account;
  const id = newId();
  const createdAt = clock.editTime();
  const message = { id, threadId, senderId, body, createdAt, readAt: null };
  const queued = outbox.add({
    id,
    kind: 'create',
    lane: threadId,
    route: 'sendMessage',
    params: { id: threadId },
    body: { id, body },
    preview: { messages: [{ ...message, stamp: createdAt, deleted: false }] },
  });
  try {
    await Promise.all([queued, local.set(drafts, threadId, undefined)]);
  } catch (error) {
    await queued.catch(() => local.set(drafts, threadId, body));
    throw error;
  }
}

/** Takes the unread messages of one thread, oldest first. Their badge clears at once, offline too. */
export async function markRead(account: Account, unread: readonly Message[]): Promise<void> {
  const newest = unread.at(-1);
  if (!newest) return;
  const readAt = account.clock.now().toISOString();
  await account.outbox.add({
    id: `read/${newest.id}`,
    kind: 'edit',
    lane: `read/${newest.threadId}`,
    route: 'markThreadRead',
    params: { id: newest.threadId },
    body: { upTo: newest.createdAt },
    preview: { messages: unread.map((message) => ({ ...message, readAt })) },
  });
}
