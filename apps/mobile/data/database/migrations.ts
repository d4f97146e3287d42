import type { Database } from './database';

/** Append only: a released step never changes. `user_version` counts the steps taken. */
const migrations: string[][] = [
  [
    `create table accounts (
      key text primary key,
      server text not null,
      user_id text not null,
      epoch text,
      since text,
      synced_at text,
      clock_offset integer not null default 0,
      unique (server, user_id)
    )`,
    `create table records (
      account text not null,
      collection text not null,
      parent text not null,
      key text not null,
      json text not null,
      primary key (account, collection, parent, key)
    ) without rowid`,
    `create table outbox (
      account text not null,
      id text not null,
      json text not null,
      primary key (account, id)
    )`,
    `create table local_values (
      account text not null,
      name text not null,
      key text not null,
      json text not null,
      primary key (account, name, key)
    )`,
    `create table book_rows (
      account text not null,
      book text not null,
      position integer not null,
      row text not null,
      primary key (account, book, position)
    )`,
  ],
  [
    `alter table accounts add column own_versions text`,
    `alter table accounts add column held_groups text not null default '{}'`,
    // Under the first contract `joinedAt` was a stamp.
    `update records set json = json_set(json,
      '$.joinedStamp', json ->> 'joinedAt',
      '$.teaches', json(iif(
        json ->> 'teacherId' = (select user_id from accounts where key = records.account),
        'true', 'false')))
    where collection = 'groups'`,
    `update records set json = json_insert(json, '$.title', '', '$.dueAt', null, '$.assessmentId', null)
    where collection = 'posts'`,
    // A finished catch-up brought every group that had been joined by then, whole.
    `update accounts set own_versions = '1/1', held_groups = (
      select json_group_object(
        records.key, json_object('joinedStamp', json ->> 'joinedStamp', 'versions', '1/1'))
      from records
      where account = accounts.key and collection = 'groups' and json ->> 'joinedStamp' <= since)
    where since is not null`,
  ],
  [
    `create table covers (
      account text not null,
      name text not null,
      uri text not null,
      primary key (account, name)
    )`,
  ],
  [
    `create index messages_by_time
     on records (account, parent, json ->> 'createdAt', json ->> 'stamp')
     where collection = 'messages'`,
    `create index unread_messages on records (account)
     where collection = 'messages' and json ->> 'readAt' is null`,
  ],
];

export function migrate(database: Database): Promise<void> {
  return database.transaction(async (tx) => {
    const [state] = await tx.all<{ user_version: number }>('pragma user_version');
    const taken = state?.user_version ?? 0;
    if (taken > migrations.length) throw new Error('The data is from a newer version of the app');
    if (taken === migrations.length) return;
    for (const statement of migrations.slice(taken).flat()) await tx.run(statement);
    await tx.run(`pragma user_version = ${migrations.length}`);
  });
}
