import type { Group, Member } from '@textbook/contract';
import { expect, test } from 'vitest';
import { peopleOf } from './people';

const group = (teacherId: string, teacherName: string) =>
  ({ teacherId, teacherName, teacherEmail: `${teacherId}@school` }) as Group;
const biology = group('marta', 'Marta Ruiz');
const classmate = (userId: string, displayName: string) => ({ userId, displayName }) as Member;
const pupil = (userId: string, displayName: string, more: Partial<Member> = {}): Member => ({
  ...classmate(userId, displayName),
  email: `${userId}@school`,
  status: 'active',
  ...more,
});
const labels = (groups: Group[], members: Member[]) =>
  Object.fromEntries(
    [...peopleOf(groups, members, 'student')].map(([id, { label }]) => [id, label]),
  );

test('a teacher sees register names, and the address where names clash', () => {
  const members = [
    pupil('ana', 'Ana Díaz'),
    pupil('ben', 'аna diaz', { status: 'removed' }),
    pupil('cai', 'Marta Ruiz', { registerName: 'Wu, Cai' }),
    pupil('dan', 'Ms Marta Ruiz'),
    pupil('eva', 'Eva'),
    pupil('gone', '', { registerName: 'Eva', email: '' }),
  ];
  expect(labels([biology], members)).toMatchObject({
    ana: 'Ana Díaz (ana@school)',
    ben: 'аna diaz (ben@school)',
    cai: 'Wu, Cai',
    dan: 'Ms Marta Ruiz (dan@school)',
    eva: 'Eva',
  });
  expect(labels([biology], members)).not.toHaveProperty('gone');
});

test('classmates can tell a pupil from the teacher', () => {
  const members = [
    classmate('ana', 'Ana'),
    classmate('ben', 'Мarta  Ruíz'),
    classmate('cai', 'Marta Ruiz (Teacher)'),
  ];
  expect(labels([biology], members)).toEqual({
    marta: 'Marta Ruiz',
    ana: 'Ana',
    ben: 'Мarta  Ruíz (student)',
    cai: 'Marta Ruiz (Teacher) (student)',
  });
  expect(labels([group('li', 'Li')], [classmate('lily', 'Lily')]).lily).toBe('Lily');
});

test('someone in two groups is one person, under the register name that either has', () => {
  const memberships = [pupil('ana', 'Ana', { registerName: 'Díaz, Ana' }), pupil('ana', 'Ana')];
  expect(labels([biology, biology], memberships)).toEqual({
    marta: 'Marta Ruiz',
    ana: 'Díaz, Ana',
  });
  expect(labels([biology], memberships.toReversed()).ana).toBe('Díaz, Ana');
});

test('a student sees the addresses of two teachers who share a name', () => {
  expect(labels([biology, group('other', 'Marta Ruiz')], [])).toEqual({
    marta: 'Marta Ruiz (marta@school)',
    other: 'Marta Ruiz (other@school)',
  });
});
