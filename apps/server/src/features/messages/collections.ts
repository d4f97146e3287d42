import type { Message, Thread } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../db/schema';
import { userCollection } from '../../sync/userCollection';

type NamedThread = Row<'threads'> &
  Record<'firstName' | 'secondName', string> &
  Record<'firstEmail' | 'secondEmail', string | null>;
type WithPeople = Tables & Record<'first' | 'second', Tables['users']>;

export function selectThreads(
  db: Db,
): SelectQueryBuilder<WithPeople, 'threads' | 'first' | 'second', NamedThread> {
  return db
    .selectFrom('threads')
    .innerJoin('users as first', 'first.id', 'firstId')
    .innerJoin('users as second', 'second.id', 'secondId')
    .selectAll('threads')
    .select(['first.displayName as firstName', 'second.displayName as secondName'])
    .select(['first.email as firstEmail', 'second.email as secondEmail']);
}

export const threads = userCollection({
  name: 'threads',
  table: 'threads',
  select: selectThreads,
  viewers: ['firstId', 'secondId'],
  view: (row): Thread => ({
    id: row.id,
    participantIds: [row.firstId, row.secondId],
    participantNames: [row.firstName, row.secondName],
    participantEmails: [row.firstEmail ?? '', row.secondEmail ?? ''],
    lastMessageAt: row.lastMessageAt,
    stamp: row.stamp,
    deleted: false,
  }),
});

export const messages = userCollection({
  name: 'messages',
  table: 'messages',
  viewers: ['senderId', 'recipientId'],
  view: ({ recipientId, ...message }): Message => ({ ...message, deleted: false }),
});
