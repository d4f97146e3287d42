import { randomUUID } from 'node:crypto';
import { makePdf } from '@textbook/book-extract/testing';
import { describe, expect, test } from 'vitest';
import { seedClass } from '../../testing/client';
import { HOUR, inMs, outcome, serverForFile } from '../../testing/suite';

const server = await serverForFile();
const { url } = server;
const pdf = await makePdf(['Cells']);
const wall = async (user, group, query?) =>
  (await user.call('listPosts', { params: group, query })).items;

test('a post goes to each chosen wall, to all or none, and once if retried', async () => {
  const { teacher, group } = await seedClass(url, []);
  const [second, third] = [await teacher.createGroup(), await teacher.createGroup()];
  const other = await seedClass(url, []);
  const body = { id: randomUUID(), body: 'Hello', groupIds: [group.id, second.id] };
  const send = (user, change?) => user.call('createPost', { body: { ...body, ...change } });

  expect(await outcome(send(teacher, { groupIds: [third.id, other.group.id] }))).toBe('notFound');
  const [first, retry] = await Promise.all([send(teacher), send(teacher)]);
  expect(retry.items).toEqual(first.items);
  expect(first.items).toMatchObject([{ id: body.id, groupId: group.id }, { batchId: body.id }]);
  expect(await wall(teacher, second)).toHaveLength(1);
  expect(await wall(teacher, third)).toEqual([]);
  expect(await outcome(send(other.teacher, { groupIds: [other.group.id] }))).toBe('idTaken');
});

test('an edit or a deletion applies to one wall or to all, and only new words mark an edit', async () => {
  const { teacher, group } = await seedClass(url, []);
  const second = await teacher.createGroup();
  const post = await teacher.post(group, 'Hello', { groupIds: [group.id, second.id] });
  const edit = async (body, scope) =>
    (await teacher.call('updatePost', { params: post, query: { scope }, body })).items;

  expect(await edit({ pinned: true, body: 'Hello' }, 'group')).toMatchObject([
    { pinned: true, editedAt: null },
  ]);
  expect(await edit({ body: 'Goodbye' }, 'all')).toHaveLength(2);
  expect(await wall(teacher, second)).toMatchObject([
    { body: 'Goodbye', pinned: false, editedAt: expect.any(String) },
  ]);
  await teacher.call('deletePost', { params: post });
  expect(await wall(teacher, group, { since: post.stamp })).toMatchObject([
    { deleted: true, body: '' },
  ]);
  expect(await wall(teacher, second)).toHaveLength(1);
  await teacher.call('deletePost', { params: post, query: { scope: 'all' } });
  expect(await wall(teacher, second)).toEqual([]);
});

test('a wall pages newest first, and what changes meanwhile comes with `since`', async () => {
  const { teacher, group } = await seedClass(url, []);
  for (let number = 0; number < 55; number++) await teacher.post(group, `${number}`);
  const first = await teacher.call('listPosts', { params: group });
  await teacher.post(group, 'new');
  await teacher.comment(first.items[1], 'Hi');
  const second = await teacher.call('listPosts', { params: group, query: { cursor: first.next } });

  expect([...first.items, ...second.items].map(({ body }) => Number(body))).toEqual(
    [...Array(55).keys()].reverse(),
  );
  expect(second.next).toBeNull();
  expect(await wall(teacher, group, { since: second.since })).toMatchObject([
    { body: 'new' },
    { body: '53', commentCount: 1 },
  ]);
});

test('attaching or quoting shares a material without a second post, and only one’s own', async () => {
  const {
    teacher,
    group,
    students: [ana],
  } = await seedClass(url, ['Ana']);
  const [attached, quoted] = await Promise.all([teacher.upload(pdf), teacher.upload(pdf)]);
  const quote = { materialId: quoted.id, version: 1, page: 1, text: 'Cells', rects: [] };
  await teacher.post(group, 'Read', { materialIds: [attached.id], quote });
  expect(await wall(ana, group)).toMatchObject([{ materialIds: [attached.id], quote }]);
  expect((await ana.call('listLibrary')).items).toHaveLength(2);

  const other = await seedClass(url, []);
  await other.teacher.join(group);
  expect(
    await outcome(other.teacher.post(other.group, 'Mine', { materialIds: [attached.id] })),
  ).toBe('forbidden');
});

test('the teacher sees who has seen a post', async () => {
  const {
    teacher,
    group,
    students: [ana, ben],
  } = await seedClass(url);
  const post = await teacher.post(group, 'Hello');
  await ben.call('postViews', { body: { changes: [{ id: post.id, updatedAt: inMs(0) }] } });
  expect(await teacher.call('getPostReaders', { params: post })).toEqual({
    seen: [ben.id],
    unseen: [ana.id],
  });
});

describe('a scheduled post', () => {
  test('is hidden with its attachment, and appears once after a restart', async () => {
    const {
      teacher,
      group,
      students: [ana],
    } = await seedClass(url, ['Ana']);
    const book = await teacher.upload(pdf);
    const post = await teacher.post(group, 'Surprise', {
      materialIds: [book.id],
      scheduledFor: inMs(HOUR),
    });
    const before = await ana.call('getChanges');
    expect(JSON.stringify(before)).not.toMatch(new RegExp(`${post.id}|${book.id}`));
    expect(await outcome(ana.comment(post, 'Hi'))).toBe('notFound');
    expect(await outcome(ana.call('getMaterial', { params: book }))).toBe('notFound');
    expect(await wall(teacher, group)).toHaveLength(1);

    await server.restart();
    await expect.poll(() => outcome(ana.call('health'))).toBe('ok');
    const socket = await ana.listen();
    await server.services.db
      .updateTable('posts')
      .set({ scheduledFor: inMs(0) })
      .where('id', '=', post.id)
      .execute();
    const shown = (await socket.next('post.new')).post;
    expect(shown).toMatchObject({ id: post.id, scheduledFor: null, createdAt: shown.stamp });
    const after = await ana.call('getChanges', { query: { since: before.since } });
    expect(after).toMatchObject({ posts: [shown], materials: [{ id: book.id }] });
  });

  test('waits while its group is archived', async () => {
    const { teacher, group } = await seedClass(url, []);
    const other = await teacher.createGroup();
    const [held, due] = [
      await teacher.post(group, 'Held', { scheduledFor: inMs(HOUR) }),
      await teacher.post(other, 'Due', { scheduledFor: inMs(HOUR) }),
    ];
    await teacher.call('updateGroup', { params: group, body: { archived: true } });
    const socket = await teacher.listen();
    const posts = server.services.db.updateTable('posts').where('id', 'in', [held.id, due.id]);
    await posts.set({ scheduledFor: inMs(0) }).execute();
    expect((await socket.next('post.new')).post.body).toBe('Due');
    await teacher.call('updateGroup', { params: group, body: { archived: false } });
    expect((await socket.next('post.new')).post.body).toBe('Held');
  });

  test('leaves no trace for members if it is deleted first', async () => {
    const {
      teacher,
      group,
      students: [ana],
    } = await seedClass(url, ['Ana']);
    const [socket, { since }] = [await ana.listen(), await ana.call('getChanges')];
    const post = await teacher.post(group, 'Oops', { scheduledFor: inMs(HOUR) });
    await teacher.call('deletePost', { params: post });
    await teacher.post(group, 'Hello');
    await socket.next('post.new');
    const heard = [
      socket.frames,
      await ana.call('getChanges', { query: { since } }),
      await wall(ana, group, { since }),
    ];
    expect(JSON.stringify(heard)).not.toContain(post.id);
  });

  test('can be posted now, without an attachment that has been deleted', async () => {
    const {
      teacher,
      group,
      students: [ana],
    } = await seedClass(url, ['Ana']);
    const book = await teacher.upload(pdf);
    const post = await teacher.post(group, 'Soon', {
      materialIds: [book.id],
      scheduledFor: inMs(HOUR),
    });
    await teacher.call('deleteMaterial', { params: book });
    await teacher.call('updatePost', { params: post, body: { body: 'Now', scheduledFor: null } });
    expect(await wall(ana, group)).toMatchObject([
      { body: 'Now', materialIds: [], editedAt: null },
    ]);
  });
});
