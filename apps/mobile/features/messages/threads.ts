import { compareText, type Message } from '@textbook/contract';

export const oldestFirst = (a: Message, b: Message): number =>
  compareText(a.createdAt, b.createdAt) || compareText(a.stamp, b.stamp);

export interface Digest {
  last: Message | undefined;
  /** What the user was sent and has not read, oldest first. */
  unread: Message[];
}

export function digestOf(messages: Iterable<Message>, userId: string): Digest {
  let last: Message | undefined;
  const unread: Message[] = [];
  for (const message of messages) {
    if (!last || oldestFirst(last, message) <= 0) last = message;
    if (message.senderId !== userId && message.readAt === null) unread.push(message);
  }
  return { last, unread: unread.sort(oldestFirst) };
}
