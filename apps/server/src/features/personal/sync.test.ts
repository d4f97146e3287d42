import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signIn, signUp } from '../../testing/client';
import { Replica } from '../../testing/replica';
import { HOUR, inMs, serverForFile } from '../../testing/suite';

const { url } = await serverForFile({ limits: { personalRecordsPerUser: 2150 } });
const note = (change = {}) => ({
  id: randomUUID(),
  materialId: randomUUID(),
  page: 12,
  kind: 'note',
  text: 'Revise',
  updatedAt: inMs(-HOUR),
  ...change,
});
const sync = (user, changes, since?) => user.call('annotations', { body: { changes, since } });
const winner = async (user, ...changes) => (await sync(user, changes)).items[0];

test('the later edit wins, and an older one never revives a deletion', async () => {
  const user = await signUp(url, 'student');
  const first = note();
  const later = { ...first, text: 'Later', updatedAt: inMs(-2000) };
  expect(await winner(user, later, first)).toMatchObject({ text: 'Later' });
  expect(await winner(user, first)).toMatchObject({ text: 'Later' });
  const tombstone = await winner(user, { ...later, deleted: true, updatedAt: inMs(-1000) });
  expect(tombstone).toMatchObject({ deleted: true, text: null });
  expect(await winner(user, later)).toEqual(tombstone);
  expect((await sync(user, [])).items).toEqual([]);
});

test('a time from the future is clamped, so the next edit can win', async () => {
  const user = await signUp(url, 'student');
  const ahead = await winner(user, note({ updatedAt: inMs(24 * HOUR) }));
  expect(ahead.updatedAt).toBe(ahead.stamp);
  const updatedAt = new Date(Date.parse(ahead.updatedAt) + 1).toISOString();
  expect(await winner(user, { ...ahead, text: 'Next', updatedAt })).toMatchObject({ text: 'Next' });
});

test('a record reaches the user’s other device, and another user’s same id is another record', async () => {
  const [ana, ben] = [await signUp(url, 'student'), await signUp(url, 'student')];
  const socket = await (await signIn(url, ana)).listen();
  const hers = await winner(ana, note());
  await winner(ben, { ...hers, text: 'His', updatedAt: inMs(0) });
  expect((await socket.next('changed')).changes).toEqual({ annotations: [hers] });
  expect((await sync(ana, [])).items).toEqual([hers]);
});

test('thousands of records come in pages, with none lost to edits in between', async () => {
  const user = await signUp(url, 'student');
  const notes = Array.from({ length: 2100 }, () => note());
  let since;
  for (let from = 0; from < notes.length; from += 70) {
    ({ since } = await sync(user, notes.slice(from, from + 70), since));
  }
  const first = await sync(user, []);
  const second = await sync(user, [], first.since);
  expect([first.next, second.next]).toEqual([first.since, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(2100);

  const replica = new Replica(user);
  const edits = [
    { ...notes[0], deleted: true },
    { ...notes[2099], text: 'Edited' },
  ];
  await replica.catchUp(() =>
    sync(
      user,
      edits.map((edit) => ({ ...edit, updatedAt: inMs(0) })),
    ),
  );
  expect(replica.pages).toBe(2);
  const { annotations } = (await replica.catchUp()).state();
  expect(Object.keys(annotations)).toHaveLength(2099);
  expect(annotations[notes[2099].id].text).toBe('Edited');

  await expect(
    sync(
      user,
      Array.from({ length: 51 }, () => note()),
    ),
  ).rejects.toThrow('at most 2150 annotations');
});
