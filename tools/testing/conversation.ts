import type { Person, School } from './school';

/** A teacher and a student who share a group, and the thread between them. */
export async function conversationIn(school: School) {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const { id } = await student.call('openThread', { body: { userId: teacher.id } });
  const params = { id };
  return {
    teacher,
    student,
    threadId: id,
    say: (person: Person, body: string) => person.call('sendMessage', { params, body: { body } }),
    /** What the server holds, oldest first. */
    stored: async () => (await teacher.call('listMessages', { params })).items.reverse(),
    removeStudent: () =>
      teacher.call('removeMember', { params: { id: group.id, userId: student.id } }),
  };
}
