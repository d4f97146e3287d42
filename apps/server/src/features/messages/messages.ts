import { randomUUID } from 'node:crypto';
import type { Frame } from '@textbook/contract';
import { readPage } from '../../db/paging';
import type { Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { refuse } from '../../refusal';
import { sharesClass } from '../groups';
import { limitSending } from '../throttles';
import { messages, threads } from './collections';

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

export const sendMessage: Handlers['sendMessage'] = ({
  transact,
  settings,
  viewer,
  params,
  body,
}) =>
  transact(async (write) => {
    const { db, stamp, now } = write;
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
    const people = { senderId: viewer.id, recipientId };
    const row = {
      id,
      threadId: thread.id,
      ...people,
      body: body.body,
      createdAt: now,
      readAt: null,
    };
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
  });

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
