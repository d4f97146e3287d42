import { randomUUID } from 'node:crypto';
import type { Message } from '@textbook/contract';
import { readPage, type Page, type Range } from '../../db/paging';
import type { Db, Row } from '../../db/schema';
import type { Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { stale } from '../../realtime/announcements';
import { refuse } from '../../refusal';
import { sharesClass } from '../groups';
import { ownThread, tellBoth } from './threads';

/** More than this in one frame could fill a slow socket, so devices fetch them. */
const MOST_IN_A_FRAME = 20;

function toMessage({ recipientId, ...message }: Row<'messages'>): Message {
  return { ...message, deleted: false };
}

export const listMessages: Handlers['listMessages'] = async ({ db, viewer, params, query }) => {
  const thread = await ownThread(db, viewer.id, params.id);
  const messages = db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', thread.id)
    .where('stamp', '>', query.since ?? '');
  return pagedList(viewer, query, (range) =>
    readPage(
      messages,
      { table: 'messages', by: ['createdAt', 'id'], direction: 'desc' },
      range,
      toMessage,
    ),
  );
};

export const sendMessage: Handlers['sendMessage'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const { db, stamp } = write;
    const thread = await ownThread(db, viewer.id, params.id);
    const { id = randomUUID() } = body;
    const sameId = db.selectFrom('messages').selectAll().where('id', '=', id);
    const earlier = await sameId.executeTakeFirst();
    if (earlier) {
      const isRetry = earlier.senderId === viewer.id && earlier.threadId === thread.id;
      return isRetry ? toMessage(earlier) : refuse('idTaken');
    }

    const recipientId = thread.participantIds.find((userId) => userId !== viewer.id);
    if (!recipientId || !(await sharesClass(db, viewer.id, recipientId))) refuse('noSharedGroup');
    const people = { senderId: viewer.id, recipientId };
    const times = { createdAt: stamp, readAt: null, stamp };
    const row = { id, threadId: thread.id, ...people, body: body.body, ...times };
    await db.insertInto('messages').values(row).execute();
    const moved = { lastMessageAt: stamp, stamp };
    await db.updateTable('threads').set(moved).where('id', '=', thread.id).execute();

    const message = toMessage(row);
    tellBoth(write, thread, { type: 'message.new', message, thread: { ...thread, ...moved } });
    return message;
  });

export const markThreadRead: Handlers['markThreadRead'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const thread = await ownThread(write.db, viewer.id, params.id);
    const read = await write.db
      .updateTable('messages')
      .set({ readAt: write.stamp, stamp: write.stamp })
      .where('threadId', '=', thread.id)
      .where('senderId', '!=', viewer.id)
      .where('createdAt', '<=', body.upTo)
      .where('readAt', 'is', null)
      .returningAll()
      .execute();
    if (read.length > MOST_IN_A_FRAME) tellBoth(write, thread, stale);
    else if (read.length > 0) {
      tellBoth(write, thread, { type: 'changed', changes: { messages: read.map(toMessage) } });
    }
  });

export function readMessageChanges(
  db: Db,
  { userId, as }: { userId: string; as: 'senderId' | 'recipientId' },
  since: string | undefined,
  range: Range,
): Promise<Page<Message>> {
  const own = db.selectFrom('messages').selectAll().where(as, '=', userId);
  const messages = own.where('stamp', '>', since ?? '');
  return readPage(messages, { table: 'messages', by: ['stamp', 'id'] }, range, toMessage);
}
