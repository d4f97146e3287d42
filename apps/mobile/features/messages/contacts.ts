import type { Group, Member } from '@textbook/contract';

/** Someone the user may write to. */
export interface Contact {
  id: string;
  name: string;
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
): Map<string, Contact> {
  const contacts = new Map<string, Contact>();
  const add = (id: string, name: string, group: Group): void => {
    const contact = contacts.get(id) ?? { id, name, teaches: false, groups: [] };
    contact.teaches ||= group.teacherId === id;
    contact.groups.push(group.name);
    // A deleted account has no name.
    if (name) contacts.set(id, contact);
  };

  const taught = new Map<string, Group>();
  for (const group of groups) {
    if (group.teaches) taught.set(group.id, group);
    else add(group.teacherId, group.teacherName, group);
  }
  for (const member of members) {
    const group = taught.get(member.groupId);
    if (group && member.status === 'active') add(member.userId, member.displayName, group);
  }
  return contacts;
}
