import { z } from 'zod';
import { id, instant, replicated, text, timestamp } from './fields';
import { maxLength } from './limits';
import { defineRoutes, list, listQuery } from './route';

export const thread = z.object({
  id,
  participantIds: z.array(id).length(2),
  /** In the order of `participantIds`. A deleted account's name is empty. */
  participantNames: z.array(z.string()).length(2),
  /** Likewise. Absent from a thread that a device stored under version 1. */
  participantEmails: z.array(z.string()).length(2).optional(),
  lastMessageAt: timestamp,
  ...replicated,
});
export type Thread = z.infer<typeof thread>;

export const message = z.object({
  id,
  threadId: id,
  senderId: id,
  body: z.string(),
  createdAt: timestamp,
  readAt: timestamp.nullable(),
  ...replicated,
});
export type Message = z.infer<typeof message>;

export const messageRoutes = defineRoutes({
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'Your threads, latest first',
    query: listQuery,
    reply: list(thread),
  },
  openThread: {
    method: 'POST',
    path: '/threads',
    summary: 'Find or start the thread with your teacher, or with a member of your group',
    body: z.object({ userId: id }),
    reply: thread,
    collection: 'threads',
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'A thread’s messages, newest first',
    query: listQuery,
    reply: list(message),
  },
  sendMessage: {
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Send a message',
    body: z.object({ id: id.optional(), body: text(maxLength.message) }),
    reply: message,
    collection: 'messages',
  },
  markThreadRead: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark as read the messages you were sent up to a `createdAt`',
    body: z.object({ upTo: instant }),
  },
});
