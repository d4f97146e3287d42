import {
  findNamesakes,
  nameKey,
  nameOf,
  type Group,
  type Member,
  type Named,
} from '@textbook/contract';

/** Someone, as the user is to see them everywhere. */
export interface Person {
  name: string;
  /** Sets them apart, where the name could be taken for someone else's. */
  hint?: string;
  /** Both, for a title or a sentence. */
  label: string;
  /** Set if they have handed the group to its present teacher. */
  taught?: true;
}

export function toPerson(name: string, hint?: string): Person {
  return hint ? { name, hint, label: `${name} (${hint})` } : { name, label: name };
}

/** A shorter name, such as "Li", is part of many others by chance. */
const MIN_TELLING_LENGTH = 6;

/** Also as "Ms Marta Ruiz" or "Marta Ruiz (Teacher)". */
function borrowsName(name: string, teacherKey: string): boolean {
  const key = nameKey(name);
  return teacherKey.length < MIN_TELLING_LENGTH ? key === teacherKey : key.includes(teacherKey);
}

/**
 * The teachers and members of these groups, by id. A teacher sees her own members under their
 * register names, with the address where names clash. Classmates get no address, so to them a
 * member who goes by the teacher's name carries `studentHint`. Deleted accounts are left out.
 */
export function peopleOf(
  groups: readonly Group[],
  members: readonly Member[],
  studentHint: string,
): Map<string, Person> {
  const known = new Map<string, Named & { email?: string; isTeacher?: true; taught?: true }>();
  for (const member of members) {
    // Of several memberships, one with a register name says most, and a past one least.
    const held = known.get(member.userId);
    const better = !held?.registerName && (member.registerName || member.status === 'active');
    if (member.displayName && (!held || better)) known.set(member.userId, member);
  }
  for (const { teacherId, teacherName: displayName, teacherEmail: email } of groups) {
    if (displayName) known.set(teacherId, { displayName, email, isTeacher: true });
  }

  const namesakes = findNamesakes([...known.values()].filter(({ email }) => email));
  const teacherKeys = [...new Set(groups.map(({ teacherName }) => teacherName))].map(nameKey);
  return new Map(
    [...known].map(([id, someone]) => {
      const name = nameOf(someone);
      const teaches = someone.isTeacher ?? someone.taught;
      const poses = !teaches && teacherKeys.some((key) => borrowsName(name, key));
      const hint = someone.email || studentHint;
      const person = toPerson(name, poses || namesakes.has(someone) ? hint : undefined);
      return [id, someone.taught ? { ...person, taught: true } : person];
    }),
  );
}
