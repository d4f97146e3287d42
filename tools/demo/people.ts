import type { Role } from '@textbook/contract';
import { call, TestUser } from '@textbook/server/testing/client';

export type Person = TestUser;

export const PASSWORD = 'sample-school';

/** `emailOf` each is how they sign in. Everyone here is invented. */
export const names = {
  teacher: 'Elena Navarro',
  historyTeacher: 'Samuel Okoye',
  student: 'Maya Chen',
};

const classmateNames = [
  'Aarav Patel',
  'Zoë Lindqvist',
  'Mateo Álvarez',
  'Amira Haddad',
  'Liam O’Connor',
  'Hana Kobayashi',
  'Noah Fischer',
  'Chloé Martin',
  'Kwame Mensah',
  'Sofia Rossi',
  'Jakub Nowak',
  'Isabel Costa',
  'Omar Farouk',
  'Grace Williams',
  'Daniel Kim',
  'Lucía Herrera',
  'Ethan Brooks',
];

export interface People {
  /** Teaches both biology groups. */
  teacher: Person;
  historyTeacher: Person;
  /** The student whose sign-in is printed. */
  student: Person;
  /** All the other students. */
  classmates: Person[];
}

export function emailOf(name: string): string {
  const [first = ''] = name.toLowerCase().normalize('NFD').split(' ');
  return `${first.replace(/\p{M}/gu, '')}@school.example`;
}

export async function seedPeople(address: string): Promise<People> {
  const signUp = async (displayName: string, role: Role): Promise<Person> => {
    const body = { displayName, role, email: emailOf(displayName), password: PASSWORD };
    return new TestUser(address, await call(address, 'signUp', { body }));
  };
  return {
    teacher: await signUp(names.teacher, 'teacher'),
    historyTeacher: await signUp(names.historyTeacher, 'teacher'),
    student: await signUp(names.student, 'student'),
    classmates: await Promise.all(classmateNames.map((name) => signUp(name, 'student'))),
  };
}
