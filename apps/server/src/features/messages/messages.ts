import { randomUUID } from 'node:crypto';
import type { Frame, Message, Thread } from '@textbook/contract';
import { readPage } from '../../db/paging';
import type { Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { refuse } from '../../refusal';
import { sharesClass } from '../groups';
import { limitSending } from '../throttles';
import { messages, threads } from './collections';
import { threadBetween } from './threads';

const MESSAGES_PER_PAGE = 200;

export const listMessages: Handlers['listMessages'] = async ({ db, viewer, params, query }) => {
  const thread = await threads.find(db, viewer.id, params.id);
  const rows = db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', thread.id)
    .where('stamp', '>', query.since ?? '');
  return pagedList(viewer, { cursor: query.cursor, size: MESSAGES_PER_PAGE }, (range) =>
    readPage(
      rows,
      { table: 'messages', by: ['createdAt', 'id'], direction: 'desc' },
      range,
      messages.view,
    ),
  );
};

async function deliver(
  write: Write,
  thread: Thread,
  content: Pick<Row<'messages'>, 'id' | 'senderId' | 'recipientId' | 'body'>,
): Promise<Message> {
  const { stamp, now } = write;
  const row = { ...content, threadId: thread.id, createdAt: now, readAt: null };
  const message = messages.view({ ...row, stamp });
  // One frame carries both records.
  const event = (): Frame => ({
    type: 'message.new',
    message,
    thread: { ...thread, lastMessageAt: now, stamp },
  });
  await messages.put(write, row, event);
  await threads.update(write, { id: thread.id }, { lastMessageAt: now }, event);
  return message;
}

export const sendMessage: Handlers['sendMessage'] = ({
  transact,
  settings,
  viewer,
  params,
  body,
}) =>
  transact(async (write) => {
    const { db } = write;
    const thread = await threads.find(db, viewer.id, params.id);
    const { id = randomUUID() } = body;
    const sameId = db.selectFrom('messages').selectAll().where('id', '=', id);
    const earlier = await sameId.executeTakeFirst();
    if (earlier) {
      const isRetry = earlier.senderId === viewer.id && earlier.threadId === thread.id;
      return isRetry ? messages.view(earlier) : refuse('idTaken');
    }

    const recipientId = thread.participantIds.find((userId) => userId !== viewer.id);
    if (!recipientId || !(await sharesClass(db, viewer.id, recipientId))) refuse('noSharedGroup');
    // A teacher may write to a whole year at once.
    if (viewer.role !== 'teacher') await limitSending(write, viewer.id, settings.limits);
    return deliver(write, thread, { id, senderId: viewer.id, recipientId, body: body.body });
  });

/** For a message that another feature sends in a teacher's name. */
export async function messageFromTeacher(
  write: Write,
  senderId: string,
  recipientId: string,
  body: string,
): Promise<void> {
  const thread = await threadBetween(write, senderId, recipientId);
  await deliver(write, thread, { id: randomUUID(), senderId, recipientId, body });
}

export const markThreadRead: Handlers['markThreadRead'] = ({ transact, viewer, params, body }) =>
  transact(async (write) => {
    const thread = await threads.find(write.db, viewer.id, params.id);
    await messages.updateAll(
      write,
      (eb) =>
        eb('threadId', '=', thread.id)
          .and('senderId', '!=', viewer.id)
          .and('createdAt', '<=', body.upTo)
          .and('readAt', 'is', null),
      { readAt: write.now },
    );
  });
