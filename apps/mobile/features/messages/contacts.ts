import type { Group, Member } from '@textbook/contract';
import type { Person } from '@/features/people';

/** Someone the user may write to. */
export interface Contact extends Person {
  id: string;
  /** Whether they teach a group that the user is in. */
  teaches: boolean;
  /** The names of the groups that allow it. */
  groups: string[];
}

/**
 * The teachers of the groups that the user is in, and the members of those that the user teaches,
 * by id. Classmates are not among them.
 */
export function contactsOf(
  groups: readonly Group[],
  members: readonly Member[],
  people: ReadonlyMap<string, Person>,
): Map<string, Contact> {
  const contacts = new Map<string, Contact>();
  const add = (id: string, group: Group): void => {
    const person = people.get(id);
    // A deleted account is nobody.
    if (!person) return;
    const contact = contacts.get(id) ?? { ...person, id, teaches: false, groups: [] };
    contact.teaches ||= group.teacherId === id;
    contact.groups.push(group.name);
    contacts.set(id, contact);
  };

  const taught = new Map<string, Group>();
  for (const group of groups) {
    if (group.teaches) taught.set(group.id, group);
    else add(group.teacherId, group);
  }
  for (const member of members) {
    const group = taught.get(member.groupId);
    if (group && member.status === 'active') add(member.userId, group);
  }
  return contacts;
}
