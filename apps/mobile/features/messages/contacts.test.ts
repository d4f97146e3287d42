import type { Group, Member } from '@textbook/contract';
import { expect, test } from 'vitest';
import { contactsOf } from './contacts';

const group = (id: string, teacherId: string) =>
  ({ id, name: id, teacherId, teaches: teacherId === 'me', teacherName: teacherId }) as Group;
const member = (groupId: string, userId: string, more: Partial<Member> = {}) =>
  ({ groupId, userId, displayName: userId, status: 'active', ...more }) as Member;

const people = new Map(
  ['nurse', 'ana', 'classmate', 'removed', 'moved'].map((id) => [id, { name: id }]),
);
const groups = [group('Biology', 'me'), group('Botany', 'me'), group('First aid', 'nurse')];

test('a teacher in another teacher’s group is an ordinary member there', () => {
  const members = [
    member('Biology', 'ana'),
    member('Botany', 'ana'),
    member('First aid', 'me'),
    member('First aid', 'classmate'),
  ];
  expect([...contactsOf(groups, members, people).values()]).toEqual([
    { id: 'nurse', name: 'nurse', teaches: true, groups: ['First aid'] },
    { id: 'ana', name: 'ana', teaches: false, groups: ['Biology', 'Botany'] },
  ]);
});

test('removed members and deleted accounts cannot be written to', () => {
  const members = [
    member('Biology', 'removed', { status: 'removed' }),
    member('Biology', 'deleted', { displayName: '' }),
    member('Biology', 'moved', { status: 'removed' }),
    member('Botany', 'moved'),
  ];
  expect([...contactsOf(groups, members, people).keys()]).toEqual(['nurse', 'moved']);
});
