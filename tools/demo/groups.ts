import type { Group } from '@textbook/contract';
import type { People, Person } from './people';

export interface SchoolClass extends Group {
  teacher: Person;
  students: Person[];
}

export interface Classes {
  /** Biology 2B: the teacher, and twelve students of whom `student` is the first. */
  biology: SchoolClass;
  /** Biology 2A: the teacher, and the six other students. */
  otherBiology: SchoolClass;
  /** History 2B: the history teacher, and the students of Biology 2B. */
  history: SchoolClass;
}

async function openClass(teacher: Person, name: string, students: Person[]): Promise<SchoolClass> {
  const [subject = name] = name.split(' ');
  const group = await teacher.call('createGroup', { body: { name, subject, term: 'Spring term' } });
  for (const student of students) {
    await student.call('joinGroup', { body: { code: group.joinCode ?? '' } });
  }
  return { ...group, teacher, students };
}

export async function seedGroups(people: People): Promise<Classes> {
  const form2B = [people.student, ...people.classmates.slice(0, 11)];
  return {
    biology: await openClass(people.teacher, 'Biology 2B', form2B),
    otherBiology: await openClass(people.teacher, 'Biology 2A', people.classmates.slice(11)),
    history: await openClass(people.historyTeacher, 'History 2B', form2B),
  };
}
