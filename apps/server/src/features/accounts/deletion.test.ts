import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { makePdf } from '@textbook/book-extract/testing';
import { pathOf, routes } from '@textbook/contract';
import { expect, test } from 'vitest';
import { PASSWORD, seedClass, signIn, signUp, uploadForm } from '../../testing/client';
import { inMs, serverForFile } from '../../testing/suite';

const { url, services } = await serverForFile();
const remove = (user) => user.call('deleteAccount', { body: { password: PASSWORD } });

/** Sends all of a request but its last bytes, and gives the function that ends it. */
async function begin(user, name, { params, body }) {
  const encoded = body instanceof FormData ? new Response(body) : Response.json(body);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const sending = request(new URL(pathOf(name, params), url), {
    method: routes[name].method,
    headers: {
      authorization: `Bearer ${user.tokens.accessToken}`,
      'content-type': encoded.headers.get('content-type'),
      'content-length': bytes.length,
    },
  });
  const response = once(sending, 'response');
  const held = Math.min(100, bytes.length - 1);
  await new Promise((resolve) => sending.write(bytes.subarray(0, -held), resolve));
  // By the time that a later request is answered, the server has let this one in.
  await user.call('listGroups');
  return async () => {
    sending.end(bytes.subarray(-held));
    return (await response)[0].resume().statusCode;
  };
}

const rowsOf = (table, column, { id }) =>
  services.db.selectFrom(table).selectAll().where(column, '=', id).execute();

test('what another device is writing while the account is deleted does not come back', async () => {
  const { teacher, group, students } = await seedClass(url, ['Ana']);
  const [ana] = students;
  const post = await teacher.post(group, 'Hello');
  const thread = await ana.call('openThread', { body: { userId: teacher.id } });
  const { joinCode } = await teacher.createGroup();
  const subject = { id: randomUUID(), name: 'Art', color: '#ff0000', updatedAt: inMs(0) };
  const phone = await signIn(url, ana);
  const writes = await Promise.all([
    begin(phone, 'updateProfile', { body: { displayName: 'Ana again' } }),
    begin(phone, 'addComment', { params: post, body: { body: 'Still here' } }),
    begin(phone, 'sendMessage', { params: thread, body: { body: 'Still here' } }),
    begin(phone, 'joinGroup', { body: { code: joinCode } }),
    begin(phone, 'subjects', { body: { changes: [subject] } }),
  ]);
  await remove(ana);

  for (const finish of writes) expect(await finish()).toBe(401);
  expect(await rowsOf('users', 'id', ana)).toMatchObject([{ displayName: '' }]);
  expect(await rowsOf('memberships', 'userId', ana)).toMatchObject([{ displayName: '' }]);
  expect(await rowsOf('comments', 'authorId', ana)).toEqual([]);
  expect(await rowsOf('messages', 'senderId', ana)).toEqual([]);
  expect(await rowsOf('personalRecords', 'userId', ana)).toEqual([]);
});

test('nor does a book that it is uploading', async () => {
  const teacher = await signUp(url, 'teacher');
  const body = uploadForm(await makePdf(['Cells']), { title: 'T', subject: 'S', groupIds: [] });
  const finish = await begin(await signIn(url, teacher), 'uploadMaterial', { body });
  await remove(teacher);
  expect(await finish()).toBe(401);
  expect(await rowsOf('materials', 'ownerId', teacher)).toEqual([]);
});
