import type { Message, Thread } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../db/schema';
import { userCollection } from '../../sync/userCollection';

type NamedThread = Row<'threads'> & { firstName: string; secondName: string };
type WithPeople = Tables & Record<'first' | 'second', Tables['users']>;

export function selectThreads(
  db: Db,
): SelectQueryBuilder<WithPeople, 'threads' | 'first' | 'second', NamedThread> {
  return db
    .selectFrom('threads')
    .innerJoin('users as first', 'first.id', 'firstId')
    .innerJoin('users as second', 'second.id', 'secondId')
    .selectAll('threads')
    .select(['first.displayName as firstName', 'second.displayName as secondName']);
}

export const threads = userCollection({
  name: 'threads',
  table: 'threads',
  select: selectThreads,
  viewers: ['firstId', 'secondId'],
  view: ({ id, firstId, secondId, firstName, secondName, lastMessageAt, stamp }): Thread => ({
    id,
    participantIds: [firstId, secondId],
    participantNames: [firstName, secondName],
    lastMessageAt,
    stamp,
    deleted: false,
  }),
});

export const messages = userCollection({
  name: 'messages',
  table: 'messages',
  viewers: ['senderId', 'recipientId'],
  view: ({ recipientId, ...message }): Message => ({ ...message, deleted: false }),
});
